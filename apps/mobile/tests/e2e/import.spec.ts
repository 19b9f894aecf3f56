import { DEMO_STORIES } from '../support/test-files';
import { expect, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { name });
const openResults = (page, summary) => getButton(page, `Import finished, ${summary}`).click();

test('a fresh install offers both ways to import', async ({ app, page }) => {
  await expect(page.getByRole('heading', { name: 'No stories yet' })).toBeVisible();
  await expect(getButton(page, 'Import files')).toBeVisible();
  await expect(getButton(page, 'Choose folder')).toBeVisible();
  await app.expectAccessible();
});

test('the Import menu leads to the results', async ({ app, page }) => {
  await getButton(page, /^Import$/).click();
  await app.expectAccessible();

  await getButton(page, 'Import Results').click();

  await expect(page.getByRole('heading', { name: 'No recent imports' })).toBeVisible();
});

test('an archive EPUB is New, and its card shows the fandom, Saved and 0%', async ({
  app,
  page,
}) => {
  await app.pickFiles(getButton(page, 'Import files'), 'one-shot.epub');

  await expect(getButton(page, /^The Borrowed Inheritance, by/)).toHaveText(
    /Bellwether Observatory.*Saved.*0%/,
  );
  await openResults(page, '1 new');
  await expect(getButton(page, /^The Borrowed Inheritance, New/)).toBeVisible();
});

test('the identical file is Unchanged and creates no version', async ({ app, page }) => {
  await app.importFiles('one-shot.epub');

  await app.importFiles('one-shot.epub');

  await openResults(page, '1 unchanged');
  await expect(getButton(page, /^The Borrowed Inheritance, Unchanged/)).toBeVisible();
  expect(await app.queryDatabase('SELECT id FROM epub_version')).toHaveLength(1);
});

test('each bad file gets its reason, and the queue continues', async ({ app, page }) => {
  await app.importFiles('bad-html-error-page.epub', 'bad-drm-adept.epub', 'one-shot.epub');
  await app.expectAccessible();

  await openResults(page, '1 new · 2 failed');

  await expect(page.getByText('Not a readable EPUB')).toBeVisible();
  await expect(page.getByText('Protected file')).toBeVisible();
  await app.expectAccessible();
});

test('a pick that a kill interrupts is finished by the next launch', async ({ app, page }) => {
  await app.pickFiles(getButton(page, 'Import files'), '100000-words.epub', ...DEMO_STORIES);
  await getButton(page, /^(Importing \d+ of 15|Import finished)/).waitFor();

  await app.restart();
  await app.waitForImports();

  await expect(getButton(page, 'Import finished, 15 new')).toBeVisible();
});

test('a file opened with Tuckleaf is added', async ({ app, page }) => {
  await app.openWith('one-shot.epub');

  await expect(page.getByText('Added “The Borrowed Inheritance” to your library')).toBeVisible();
  await expect(getButton(page, /^The Borrowed Inheritance, by/)).toBeVisible();
});
