import { expect, test } from './support/fixtures';
import { EMAIL, SALT_ROAD } from './support/sample-library';

/** Each path, with a text that appears once its content has loaded. */
const PAGES = [
  ['/?relationship=Kael/Irin&not.warning=Major+Character+Death', SALT_ROAD.title],
  ['/?group=fandom&layout=grid', SALT_ROAD.title],
  ['/?q=nothing', 'No stories match'],
  [`/story/${SALT_ROAD.id}`, 'Chapter notes'],
  ['/story/unknown', 'Story not found'],
  ['/reading-stats?range=month', 'Top fandoms'],
  ['/settings', 'Export your records'],
  ['/unknown', 'Page not found'],
];

const LAYOUTS = [
  { name: 'in a desktop window', width: 1440, fontSize: 16 },
  { name: '320 pixels wide with 200% text', width: 320, fontSize: 32 },
];

for (const { name, width, fontSize } of LAYOUTS) {
  test(`every page passes axe and fits ${name}`, async ({ library, page, server, context }) => {
    test.slow();
    await server.setTier(EMAIL, 'unlimited');
    await page.setViewportSize({ width, height: 900 });
    const session = await context.newCDPSession(page);
    await session.send('Page.setFontSizes', { fontSizes: { standard: fontSize } });

    for (const [path, loadedText] of PAGES) {
      await test.step(path, async () => {
        await library.openPath(path);
        await expect(library.getText(loadedText)).toBeVisible();
        await library.expectAccessible();
        expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(
          width,
        );
      });
    }
  });
}

test('sign-in and the pages of a new account pass axe', async ({ visitor }) => {
  await visitor.openPath('/');
  await expect(visitor.getField('Email')).toBeVisible();
  await visitor.expectAccessible();

  await visitor.submitEmail(EMAIL);
  await visitor.expectAccessible();

  await visitor.submitCode(EMAIL);
  await expect(visitor.getHeading('No synced stories yet')).toBeVisible();
  await visitor.expectAccessible();

  await visitor.openPage('Stats');
  await expect(visitor.getHeading('Stats come with Unlimited')).toBeVisible();
  await visitor.expectAccessible();
});

test('the note editor, a toast and a confirmation pass axe', async ({ library }) => {
  await library.openStory(SALT_ROAD.title);
  await library.addStoryNote('Reread in winter');
  await library.getButton('Add note').click();
  await library.addPersonalTag('comfort read');
  await library.expectAccessible();

  await library.getButton('Delete story').click();
  await library.expectAccessible();
});

test('the filter sheet passes axe, and Escape returns the focus to its button', async ({
  library,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await library.getButton('Filter').click();
  await library.getButton(/^Include Starfall/).click();
  await expect(library.getButton('Show 2 stories')).toBeVisible();
  await library.expectAccessible();

  await page.keyboard.press('Escape');

  await expect(library.getButton('Filter · 1')).toBeFocused();
});
