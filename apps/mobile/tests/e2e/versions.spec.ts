import fs from 'node:fs/promises';

import { readFixture } from '@tuckleaf/epub/dev/fixtures';

import { expect, test } from './support/fixtures';
import { openSecondChapter, ReaderPage, SECOND_CHAPTER, STORY_TITLE } from './support/reader-page';

const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });
const getStoryCard = (page) => page.getByRole('button', { name: `${STORY_TITLE}, by` });

async function openRecord(page) {
  await getStoryCard(page).click();
  await page.getByRole('tab', { name: 'Your record' }).click();
}

async function openVersions(page) {
  await openRecord(page);
  await getButton(page, /^Versions/).click();
}

async function importInTurn(app, ...fileNames) {
  for (const fileName of fileNames) await app.importFiles(fileName);
}

async function confirmSheet(app, label) {
  const button = getButton(app.page.getByRole('dialog'), label);
  await expect(button).toBeVisible();
  await app.expectAccessible();
  await button.click();
}

/** Highlights the opening of the second chapter, and returns to the Library. */
async function highlightSecondChapter(app) {
  const reader = await openSecondChapter(app);
  await reader.selectText(SECOND_CHAPTER.opening);
  await reader.getButton(/^Yellow highlight/).click();
  await expect(reader.text.locator('mark')).toBeVisible();
  await app.restart();
  return reader;
}

test('an update adds a version and keeps a highlight in its chapter', async ({ app, page }) => {
  const reader = await highlightSecondChapter(app);
  await app.importFiles('wip-6-chapters.epub');

  await getButton(page, /^Import finished/).click();
  await expect(getButton(page, /Updated.*1 new chapter.*1 highlight kept/)).toBeVisible();
  await getButton(page, 'Back').click();
  await openVersions(page);
  await expect(page.getByRole('heading', { name: /^Imported / })).toHaveCount(2);
  await app.expectAccessible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Continue · Chapter 2').click();
  await expect(reader.text.locator('mark')).toHaveText(SECOND_CHAPTER.opening);
});

test("Restore reverts the chapters and lists an orphaned highlight under Couldn't place", async ({
  app,
  page,
}) => {
  await app.importFiles('wip-1-chapter-layout-2021.epub');
  await highlightSecondChapter(app);
  await openVersions(page);

  await getButton(page, /^Restore, .* 1 chapter$/).click();
  await confirmSheet(app, 'Restore');
  await expect(page.getByText("Version restored · 1 highlight couldn't be placed")).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: /^Couldn.t place/ })).toBeVisible();
  await page.getByRole('tab', { name: 'Story' }).click();
  await expect(page.getByText('1/?', { exact: true })).toBeVisible();
});

test('an update with more chapters moves Caught up to Reading', async ({ app, page }) => {
  await app.importFiles('wip-5-chapters.epub');
  await openRecord(page);
  await page.getByRole('radio', { name: 'Caught up' }).click();
  await getButton(page, 'Back').click();
  await expect(getStoryCard(page)).toContainText('Caught up');

  await app.importFiles('wip-6-chapters.epub');

  await expect(getStoryCard(page)).toContainText('Reading');
});

test('an earlier version is saved out byte for byte', async ({ app, page }) => {
  await importInTurn(app, 'wip-5-chapters.epub', 'wip-6-chapters.epub');
  await openVersions(page);
  await getButton(page, /^More actions, .* 5 chapters$/).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    confirmSheet(app, /^Save EPUB/),
  ]);

  expect(download.suggestedFilename()).toMatch(/^The Distant Harbour - .*\(5 ch, [\d-]+\)\.epub$/);
  const bytes = await fs.readFile(await download.path());
  expect(bytes.equals(readFixture('wip-5-chapters.epub'))).toBe(true);
});

test.describe('a deleted story', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.importFiles('wip-5-chapters.epub');
    await getStoryCard(page).click();
    await getButton(page, 'More actions').click();
    await getButton(page, 'Delete story').click();
    await confirmSheet(app, 'Delete');
    await expect(page.getByText('No stories yet')).toBeVisible();
  });

  test('returns with Undo', async ({ app, page }) => {
    await getButton(page, 'Undo').click();

    const reader = new ReaderPage(app);
    await reader.openStory(STORY_TITLE);
    await expect(reader.text).toContainText(STORY_TITLE);
  });

  test('is removed with its versions by the next launch', async ({ app }) => {
    await app.restart();

    await expect.poll(() => app.queryDatabase('SELECT id FROM epub_version')).toEqual([]);
  });
});

test.describe('What changed', () => {
  test("leads from an update's row to the edited words", async ({ app, page }) => {
    await importInTurn(app, 'wip-5-chapters.epub', 'wip-chapter-edited.epub');
    await getButton(page, /^Import finished/).click();
    await getButton(page, /^What changed/).click();
    const editedChapter = getButton(page, /^Chapter 2.*Edited/);
    await expect(editedChapter).toBeVisible();
    await app.expectAccessible();

    await editedChapter.click();

    await expect(page.getByText('recieve', { exact: true })).toHaveCSS(
      'text-decoration-line',
      'line-through',
    );
    await expect(page.getByText('receive', { exact: true })).toHaveCSS(
      'text-decoration-line',
      'underline',
    );
    await app.expectAccessible();
  });

  test('opens a removed chapter without a Restore or a saved position', async ({ app, page }) => {
    await importInTurn(app, 'wip-5-chapters.epub', 'wip-gutted.epub');
    await openVersions(page);
    await getButton(page, /^What changed/).click();

    await getButton(page, /^Chapter 2.*Removed/).click();

    const reader = new ReaderPage(app);
    await reader.expectVisibleText(SECOND_CHAPTER.opening);
    expect(await reader.getProgress()).toBeUndefined();
  });
});
