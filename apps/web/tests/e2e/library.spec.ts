import { suspendReplies } from '../../dev/suspend-replies';
import { expect, test } from './support/fixtures';
import {
  ALL_TITLES,
  createStoryChange,
  EMAIL,
  KETTLE,
  ORBIT,
  SALT_ROAD,
} from './support/sample-library';

test('the sidebar includes one value and excludes another, with live counts', async ({
  library,
}) => {
  await library.getButton('Include Kael/Irin, 2 stories').click();
  await library.getButton('Exclude Major Character Death').click();

  await expect(library.storyLinks).toHaveText([SALT_ROAD.title]);
  await expect(library.getText('1 story')).toBeVisible();
  await expect(library.getButton('Include Starfall Chronicles, 1 story')).toBeVisible();
});

test('Back and Forward step through the filters', async ({ library, page }) => {
  await library.getButton(/^Include Starfall/).click();
  await library.getButton('Exclude Reading').click();
  await expect(library.storyLinks).toHaveText([ORBIT.title]);

  await page.goBack();
  await expect(library.storyLinks).toHaveText([SALT_ROAD.title, ORBIT.title]);

  await page.goForward();
  await expect(library.storyLinks).toHaveText([ORBIT.title]);
});

test('a typed search is one history entry', async ({ library, page }) => {
  await page.keyboard.press('/');
  await page.keyboard.type('cafe au');
  await expect(library.storyLinks).toHaveText([KETTLE.title]);
  await expect(page).toHaveURL('/?q=cafe+au');

  await page.goBack();

  await expect(library.storyLinks).toHaveText(ALL_TITLES);
  await expect(page.getByRole('searchbox', { name: 'Search library' })).toHaveValue('');
});

test('sort, grouping and layout survive a reload', async ({ library, page }) => {
  await page.getByLabel('Sort by').selectOption('Title');
  await page.getByLabel('Group by').selectOption('By fandom');
  await library.getButton('Show as grid').click();

  await page.reload();
  await library.getButton('Harbour Street, 1 story').click();

  await expect(library.storyLinks).toHaveText([ORBIT.title, SALT_ROAD.title, KETTLE.title]);
  await expect(library.getButton('Show as list')).toBeVisible();
});

test('a bookmark opens its view after sign-in', async ({ visitor, remote: _remote }) => {
  await visitor.signIn(EMAIL, '/?author=inkandember&sort=words&order=ascending');

  await expect(visitor.storyLinks).toHaveText([ORBIT.title, SALT_ROAD.title]);
});

test('an address with invalid parameters shows the library', async ({ library }) => {
  await library.openPath('/?sort=colour&status=Unread&minWords=many&group=%E0%A4%A');

  await expect(library.storyLinks).toHaveText(ALL_TITLES);
});

test('a word limit shows its error until it is a number', async ({ library }) => {
  await library.getField('At least').fill('lots');
  await library.getField('At least').press('Enter');
  await expect(library.getField('At least')).toHaveAccessibleDescription(/Enter a number/);

  await library.getField('At least').fill('50k');
  await library.getField('At least').press('Enter');

  await expect(library.storyLinks).toHaveText([SALT_ROAD.title]);
});

test('a rare tag is found by its name', async ({ library, page }) => {
  await page.getByRole('searchbox', { name: 'Find a tag' }).fill('cafe');
  await library.getButton(/^Include Café AU/).click();

  await expect(library.storyLinks).toHaveText([KETTLE.title]);
});

test('a series link lists its stories in part order', async ({ library, page }) => {
  await library.openStory(SALT_ROAD.title);
  await page.getByRole('link', { name: 'Part 2 of The Long Way Round' }).click();

  await expect(library.storyLinks).toHaveText([ORBIT.title, SALT_ROAD.title]);
});

test('the keyboard skips the filters, moves between stories and opens one', async ({
  library,
  page,
}) => {
  await expect(library.storyLinks).toHaveCount(3);
  for (const key of ['/', 'Tab', 'Enter', 'Tab', 'ArrowRight', 'Enter']) {
    await page.keyboard.press(key);
  }

  await expect(library.getHeading(KETTLE.title)).toBeFocused();
  await expect(page).toHaveTitle(`${KETTLE.title} · Tuckleaf`);
});

test('a second visit shows the library without a connection', async ({
  library,
  page,
  context,
}) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
  await context.setOffline(true);

  await library.openPath('/?fandom=Harbour+Street');

  await expect(library.storyLinks).toHaveText([KETTLE.title]);
  await expect(library.syncButton).toHaveText('Offline');
});

test('a second visit shows rows before any request finishes', async ({ library, page, server }) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const requestedPaths = [];
  suspendReplies(server.app.server);
  server.app.server.on('request', ({ url }) => requestedPaths.push(url));

  await library.openPath('/');

  await expect(library.storyLinks).toHaveText(ALL_TITLES);
  expect(requestedPaths.filter((path) => /^\/assets\/.*\.(js|wasm)/.test(path))).toEqual([]);
});

test('the stored page keeps its content security policy', async ({ library, page }) => {
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const response = await library.page.reload();

  expect(response.fromServiceWorker()).toBe(true);
  expect(response.headers()['content-security-policy']).toContain("default-src 'self'");
});

test.describe('with 300 more stories', () => {
  test.beforeEach(async ({ server, remote }) => {
    await server.setTier(EMAIL, 'unlimited');
    const stories = Array.from({ length: 300 }, (_, index) =>
      createStoryChange({ title: `Story ${index}`, fandoms: [`Fandom ${index % 20}`] }, index + 3),
    );
    await remote.sync.pushChanges(stories);
  });

  async function scrollToStory(library, title) {
    await expect(async () => {
      await library.page.evaluate(() => scrollBy(0, innerHeight));
      await expect(library.getStoryLink(title)).toBeVisible({ timeout: 100 });
    }).toPass({ intervals: [50] });
  }

  test('scrolling reaches the last story while few cards are rendered', async ({ library }) => {
    await scrollToStory(library, 'Story 299');

    expect(await library.storyLinks.count()).toBeLessThan(60);
  });

  test('Back from a story returns the scroll position and the focus to its card', async ({
    library,
    page,
  }) => {
    await scrollToStory(library, 'Story 299');
    await library.openStory('Story 299');

    await page.goBack();

    await expect(library.getStoryLink('Story 299')).toBeInViewport();
    await expect(library.getStoryLink('Story 299')).toBeFocused();
  });

  test('Show more lists the less frequent values of a facet', async ({ library, page }) => {
    await library.getButton('Show more fandoms').click();

    await expect(page.getByRole('group', { name: 'Fandoms' }).getByRole('listitem')).toHaveCount(
      22,
    );
  });
});
