import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';

import { expect, test } from './support/fixtures';
import { LibraryPage } from './support/library-page';
import { DEMO_STORIES } from '../support/test-files';

const TITLE = 'A Light Left On';

async function addTag(library: LibraryPage, name: string) {
  await library.sheet.getByRole('textbox', { name: 'Tag name' }).fill(name);
  await library.getButton('Add').click();
  await expect(library.getButton(`${name}, remove`)).toBeVisible();
}

test('swipes from Story to Your record', async ({ app, page }) => {
  await app.importFiles(DEMO_STORIES[0]);
  await new LibraryPage(app).getCard(TITLE).click();
  await expect(page.getByText('4,633')).toBeVisible();
  await app.expectAccessible();

  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await dispatchTouch('touchStart', [{ x: 360, y: 400 }]);
  for (let x = 330; x > 0; x -= 30) await dispatchTouch('touchMove', [{ x, y: 400 }]);
  await dispatchTouch('touchEnd', []);

  await expect(page.getByRole('tab', { name: 'Your record', selected: true })).toBeVisible();
});

test('keeps the status, rating and personal tags after a restart', async ({ app, page }) => {
  const library = new LibraryPage(app);
  await app.importFiles(DEMO_STORIES[0]);
  await library.openRecord(TITLE);
  await page.getByRole('radio', { name: 'Paused' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await library.getButton('Add tag').click();
  await addTag(library, 'comfort read');
  await app.expectAccessible();

  await app.restart();
  await library.openRecord(TITLE);

  await expect(page.getByRole('radio', { name: 'Paused' })).toBeChecked();
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
  await expect(library.getButton('comfort read, show in library')).toBeVisible();
  await app.expectAccessible();
});

test('merges two personal tags from Settings', async ({ app, page }) => {
  const library = new LibraryPage(app);
  await app.importFiles(DEMO_STORIES[0]);
  await library.openRecord(TITLE);
  await library.getButton('Add tag').click();
  await addTag(library, 'cosy');
  await addTag(library, 'cozy');
  await library.closeSheetWith('Done');
  await library.getButton('Back').click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await library.getButton(/^Personal tags/).click();
  await library.getButton('cozy, 1 story').click();
  await page.getByRole('textbox', { name: 'Tag name' }).fill('Cosy');
  await app.expectAccessible();
  await library.closeSheetWith('Merge into “cosy”');

  await expect(library.getButton(/, 1 story$/)).toHaveText([/^cosy/]);
  await app.expectAccessible();
});

test('reaches the last of 2,000 chapters in landscape at 200% text', async ({ app, page }) => {
  const library = new LibraryPage(app);
  const title = 'Long title '.repeat(23).slice(0, 250);
  const freeformTags = Array.from({ length: 200 }, (_, index) => `Tag ${index + 1}`);
  const chapters = Array.from({ length: 2_000 }, (_, index) => ({
    title: `Day ${index + 1}`,
    html: `<p>Entry ${index + 1}.</p>`,
  }));
  const bytes = await generateEpub({ chapters, metadata: { title, freeformTags } });
  await app.importFiles({ name: 'long.epub', bytes });
  await library.getCard(title).click();
  await page.setViewportSize({ width: 844, height: 390 });
  await app.setSystem({ fontScale: 2 });

  await library.getButton('Read').click({ trial: true });
  await library.getButton('Show all 200, Additional tags').click();
  await library.getButton('Tag 200, show in library').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(library.getButton(/Day 2000, /)).toBeInViewport({ timeout: 1_000 });
  }).toPass();

  expect(await library.getButton(/Day \d+, /).count()).toBeLessThan(50);
});
