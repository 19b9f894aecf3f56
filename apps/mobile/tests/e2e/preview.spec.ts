import { expect, test } from './support/fixtures';

test('the database has FTS5 and survives a restart', async ({ app }) => {
  await app.queryDatabase('CREATE VIRTUAL TABLE sample USING fts5 (body)');
  await app.queryDatabase("INSERT INTO sample VALUES ('salt road')");

  await app.restart();

  const rows = await app.queryDatabase("SELECT body FROM sample WHERE sample MATCH 'sal*'");
  expect(rows).toEqual([{ body: 'salt road' }]);
});

test('a second device has storage of its own', async ({ app, openDevice }) => {
  await app.writeSharedFile('Downloads/Story.epub', 'one-shot.epub');

  const secondDevice = await openDevice('second');

  expect(await app.listSharedFiles('Downloads')).toEqual(['Downloads/Story.epub']);
  expect(await secondDevice.listSharedFiles('Downloads')).toEqual([]);
});

test('a story is imported and read after the browser goes offline', async ({ app, page }) => {
  await page.context().setOffline(true);
  await app.importFiles('one-shot.epub');
  const [{ title }] = await app.queryDatabase('SELECT title FROM story');

  await page.getByRole('button', { name: title }).first().click();
  await page.getByRole('button', { name: 'Read', exact: true }).click();

  await expect(page.frameLocator('iframe[title="Story text"]').locator('p').first()).toBeAttached();
});

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the controls beside the phone load the demo stories', async ({ page }) => {
    await page.goto('/');

    await page.getByRole('button', { name: 'Load demo stories' }).click();

    const phone = page.frameLocator('iframe[title="Phone"]');
    await expect(phone.getByText('14 stories', { exact: true })).toBeAttached({ timeout: 60_000 });
  });
});
