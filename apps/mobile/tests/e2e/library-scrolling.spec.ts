import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';

import { expect, test } from './support/fixtures';
import { LibraryPage } from './support/library-page';
import { ReaderPage } from './support/reader-page';

/** More than one page. */
const TITLES = Array.from({ length: 70 }, (_, index) => `Story ${index + 1}`);

let library: LibraryPage;

test.beforeEach(async ({ app, page }) => {
  // On a slow disk, importing these takes over a minute.
  test.slow();
  library = new LibraryPage(app);
  const files = TITLES.map(async (title, index) => ({
    name: `${title}.epub`,
    bytes: await generateEpub({ seed: index + 1, wordCount: 50, metadata: { title } }),
  }));
  await app.importFiles(...(await Promise.all(files)));
  await library.expectCount('70 stories');
  await page.mouse.move(200, 500);
});

test('scrolls through every story across pages', async ({ app, page }) => {
  const seenTitles = new Set<string>();

  await expect(async () => {
    await app.waitForStableScreen();
    for (const title of await library.listVisibleTitles()) seenTitles.add(title);
    await page.mouse.wheel(0, 700);
    expect(seenTitles).toContain('Story 1');
  }).toPass({ intervals: [0] });

  expect([...seenTitles]).toEqual([...TITLES].reverse());
});

test('keeps the scroll position after reading a story', async ({ app, page }) => {
  await page.mouse.wheel(0, 3_000);
  await expect.poll(() => library.listVisibleTitles()).not.toContain('Story 70');
  await app.waitForStableScreen();
  const [, , openedTitle, ...followingTitles] = await library.listVisibleTitles();

  await new ReaderPage(app).openStory(openedTitle);
  await library.getButton('Back').click();
  await expect(page.getByRole('tab', { name: 'Your record' })).toBeVisible();
  await library.getButton('Back').click();

  await expect.poll(() => library.listVisibleTitles()).not.toContain(openedTitle);
  await expect.poll(() => library.listVisibleTitles()).toContain(followingTitles[0]);
});
