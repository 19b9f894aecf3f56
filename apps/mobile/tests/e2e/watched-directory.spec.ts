import { expect, test } from './support/fixtures';

const STORY_CARD = { name: /^The Borrowed Inheritance, by/ };

test.beforeEach(async ({ app, page }) => {
  await page.getByRole('button', { name: 'Choose folder' }).click();
  await app.pickDirectory('Downloads');
  await expect(page.getByText('New EPUBs in “Downloads” are added for you.')).toBeVisible();
  await app.writeSharedFile('Downloads/Fic/story.epub', 'one-shot.epub');
});

test('a new file is imported on return to the foreground', async ({ app, page }) => {
  await app.returnToForeground();

  await expect(page.getByRole('button', STORY_CARD)).toBeVisible();
});

test('a new file is imported at launch', async ({ app, page }) => {
  await app.restart();

  await expect(page.getByRole('button', STORY_CARD)).toBeVisible();
});

test('lost access shows a banner until the directory is chosen again', async ({ app, page }) => {
  const banner = page.getByRole('button', { name: 'Folder access lost — choose again' });
  await app.revokeAccess('Downloads');
  await app.returnToForeground();
  await expect(banner).toBeVisible();
  await app.expectAccessible();

  await banner.click();
  await app.pickDirectory('Downloads');

  await expect(page.getByRole('button', STORY_CARD)).toBeVisible();
  await expect(banner).toBeHidden();
});

test('Settings changes the directory', async ({ app, page }) => {
  await page.getByRole('tab', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Change folder' }).click();
  await app.pickDirectory('Backups');

  await expect(
    page.getByRole('button', { name: 'Change folder, Watching “Backups”' }),
  ).toBeVisible();
  await app.expectAccessible();
});
