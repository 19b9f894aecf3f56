import fs from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { ReaderPage } from './support/reader-page';

const STORY_CARD = { name: /^The Borrowed Inheritance, by/ };

async function pressInSettings(page, ...names) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  for (const name of names) await page.getByRole('button', { name }).click();
}

async function returnToLibrary(page) {
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('tab', { name: 'Library' }).click();
}

test.beforeEach(async ({ app, page }) => {
  await app.importFiles('one-shot.epub');
  await page.getByRole('button', STORY_CARD).click();
  await page.getByRole('tab', { name: 'Your record' }).click();
  await page.getByRole('radio', { name: 'Paused' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
});

test('a backup gives a second phone the story, its status and its text', async ({
  app,
  page,
  openDevice,
}) => {
  await pressInSettings(page, 'Back up library');
  await app.pickDirectory('Backups');
  await expect(page.getByRole('heading', { name: 'Library backed up' })).toBeVisible();
  await app.expectAccessible();
  const second = await openDevice('second');
  for (const path of await app.listSharedFiles('Backups')) {
    const bytes = await app.readSharedFile(path);
    await second.writeSharedFile(path, { name: path, bytes });
  }

  await pressInSettings(second.page, 'Restore library', 'From a backup folder');
  await second.pickDirectory('Backups');

  await expect(second.page.getByText('Added 1 story and 1 EPUB.', { exact: true })).toBeVisible();
  await returnToLibrary(second.page);
  await expect(second.page.getByRole('button', STORY_CARD)).toContainText('Paused');
  const reader = new ReaderPage(second);
  await reader.openStory('The Borrowed Inheritance');
  await expect.poll(() => reader.getVisibleText()).not.toBe('');
});

test('an export restores records that wait for their file', async ({ page, openDevice }) => {
  const download = page.waitForEvent('download');
  await pressInSettings(page, 'Export records');
  const bytes = await fs.readFile(await (await download).path());
  const second = await openDevice('second');
  await pressInSettings(second.page, 'Restore library');
  const fileButton = second.page.getByRole('button', { name: 'From an export file' });
  await expect(fileButton).toBeVisible();
  await second.expectAccessible();

  await second.pickFiles(fileButton, { name: 'export.json', bytes });

  await expect(second.page.getByRole('heading', { name: 'Library restored' })).toBeVisible();
  await second.expectAccessible();
  await returnToLibrary(second.page);
  await expect(second.page.getByRole('button', STORY_CARD)).toContainText(
    'File not on this device',
  );
});

test('a library that cannot be opened can still be saved to a directory', async ({ app, page }) => {
  await app.queryDatabase('PRAGMA user_version = 999');
  await page.reload();
  const saveButton = page.getByRole('button', { name: 'Save my data to a folder' });
  await expect(saveButton).toBeVisible();
  await app.expectAccessible();

  await saveButton.click();
  await app.pickDirectory('Backups');

  await expect(page.getByRole('heading', { name: 'Data saved' })).toBeVisible();
  expect(await app.listSharedFiles('Backups')).toEqual([expect.stringMatching(/\.epub$/)]);
});
