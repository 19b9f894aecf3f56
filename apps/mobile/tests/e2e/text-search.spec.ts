import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';

import { generateSearchableStories } from '../support/searchable-stories';
import { expect, test } from './support/fixtures';
import { LibraryPage } from './support/library-page';
import { ReaderPage } from './support/reader-page';

test.beforeEach(async ({ app }) => app.importFiles(...(await generateSearchableStories())));

async function startReading(app) {
  const reader = new ReaderPage(app);
  await reader.openStory('Salt Road');
  await reader.goToChapter('Chapter 4');
  await expect.poll(() => reader.getProgress()).toMatchObject({ chapterIndex: 3 });
  return { reader, progress: await reader.getProgress() };
}

async function searchLibraryText(page, searchText) {
  await page.getByRole('textbox', { name: 'Search library' }).fill(searchText);
  await page.getByRole('button', { name: 'Search inside stories' }).click();
}

test('steps through the hits in a story, and returns to the position', async ({ app }) => {
  const { reader, progress } = await startReading(app);
  const sheet = await reader.openSheet('Search');
  await sheet.getByRole('textbox', { name: 'Search this story' }).fill('zebra');
  await expect(sheet.getByText('4 matches', { exact: true })).toBeVisible();
  await app.expectAccessible();

  await sheet.getByRole('button', { name: 'A zebra came' }).click();
  await reader.expectVisibleText('zebra came');
  await reader.getButton('Next match').click();
  await reader.expectVisibleText('feed the zebra');
  await app.expectAccessible();
  expect(await reader.getProgress()).toEqual(progress);

  await reader.getButton('Return to my place').click();
  await expect(app.page.getByRole('heading', { name: 'Chapter 4' })).toBeVisible();
});

test('opens a line found in the library without moving the position', async ({ app, page }) => {
  const { reader, progress } = await startReading(app);
  await app.restart();

  await searchLibraryText(page, "don't feed the zebra");
  await reader.getButton('“Don’t feed the zebra,” Kael said., Chapter 2').click();
  await reader.expectVisibleText('Don’t feed');
  await reader.getButton('Back').click();

  await expect(page.getByText('Found in 1 story')).toBeVisible();
  await app.expectAccessible();
  expect(await reader.getProgress()).toEqual(progress);
});

test('lists all matches of one story', async ({ app, page }) => {
  await searchLibraryText(page, 'zebra');

  await page.getByRole('button', { name: 'All matches' }).click();
  const lastHit = page.getByRole('dialog').getByRole('button', { name: 'Nobody missed' });
  await expect(lastHit).toBeVisible();
  await app.expectAccessible();
  await lastHit.click();

  await new ReaderPage(app).expectVisibleText('missed the zebra');
});

test("searches within the Library's filter", async ({ app, page }) => {
  const library = new LibraryPage(app);
  await searchLibraryText(page, 'marzipan');
  await library.expectCount('Found in 2 stories');

  await library.getButton('Filter').click();
  await library.sheet.getByLabel(/^Harbour Street/).click();
  await library.closeSheetWith(/^Apply/);

  await library.expectCount('Found in 1 story');
  await expect(library.getButton(/^They ran out of marzipan/)).toBeVisible();
});

test('finds Chinese text', async ({ page }) => {
  await searchLibraryText(page, '盐路');

  await expect(page.getByRole('button', { name: '他们沿着盐路回家了' })).toBeVisible();
});

test('scrolls past the first page of stories', async ({ app, page }) => {
  const files = Array.from({ length: 20 }, async (_, index) => ({
    name: `${index}.epub`,
    bytes: await generateEpub({ seed: 10 + index, chapters: [{ html: '<p>More marzipan.</p>' }] }),
  }));
  await app.importFiles(...(await Promise.all(files)));
  await searchLibraryText(page, 'marzipan');
  await page.getByText('Found in 22 stories').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    expect(await page.getByRole('button', { name: 'A zebra came' }).isVisible()).toBe(true);
  }).toPass();
});

test('a failed search is not repeated until Try again', async ({ app, page }) => {
  await searchLibraryText(page, 'marzipan');
  await expect(page.getByText('Found in 2 stories')).toBeVisible();
  await app.queryDatabase('ALTER TABLE indexed_text RENAME TO unavailable');
  await page.getByRole('textbox', { name: 'Search story text' }).fill('zebra');
  await expect(page.getByText("Couldn't search your stories")).toBeVisible();
  await app.queryDatabase('ALTER TABLE unavailable RENAME TO indexed_text');
  await app.waitForStableScreen();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Found in 1 story')).toBeVisible();
});
