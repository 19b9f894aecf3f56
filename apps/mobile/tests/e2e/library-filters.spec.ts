import { expect, test } from './support/fixtures';
import { LibraryPage } from './support/library-page';

let library: LibraryPage;

test.beforeEach(async ({ app }) => {
  library = new LibraryPage(app);
  await app.loadDemoStories();
  await library.expectCount('14 stories');
});

test('includes a relationship and excludes a warning', async ({ app, page }) => {
  await library.getButton('Filter').click();
  await page.getByRole('checkbox', { name: 'Joren Vale/Caspian Okoro 4' }).click();
  await page.getByRole('radio', { name: 'Exclude' }).click();
  await page.getByRole('checkbox', { name: 'Major Character Death 1' }).click();
  await app.expectAccessible();
  await library.closeSheetWith('Apply · 3 stories');

  await library.expectCount('3 stories');
  await library.expectTitles([
    'Two Sugars, No Gravity',
    "Five Repairs and One Thing That Wasn't Broken",
    'the long way round to morning',
  ]);
  await app.expectAccessible();
});

test("finds a value in a facet's full list", async ({ app, page }) => {
  await library.getButton('Filter').click();
  await library.getButton(/^All \d+, Relationships$/).click();
  await page.getByRole('textbox', { name: 'Search relationships' }).fill('mugi');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: 'Sayo Kirino & Mugi' }).click();
  await app.expectAccessible();
  await library.closeSheetWith('Apply · 1 story');

  await library.expectTitles(['Forecast: Scattered Kindness']);
});

test('searches while the user types', async ({ app, page }) => {
  const searchField = page.getByRole('textbox', { name: 'Search library' });

  await searchField.pressSequentially('SANDORE tra');
  await library.expectTitles(['Night Train to Greywater']);

  await searchField.pressSequentially(' "OR*');
  await expect(page.getByRole('heading', { name: 'No stories match' })).toBeVisible();
  await expect(searchField).toBeFocused();
  await app.expectAccessible();
});

test('keeps the filter, sort, grouping and layout after a restart', async ({ app, page }) => {
  await library.getButton('Filter').click();
  await page.getByRole('textbox', { name: 'Minimum words' }).fill('4.5k');
  await library.closeSheetWith('Apply · 3 stories');
  await library.getButton('Recently read, Sort').click();
  await page.getByRole('radio', { name: 'Words' }).click();
  await page.getByRole('radio', { name: 'Shortest first' }).click();
  await app.expectAccessible();
  await library.closeSheetWith('Done');
  await library.getButton('Show as grid').click();
  await library.getButton('Group by').click();
  await app.expectAccessible();
  await page.getByRole('radio', { name: 'Status' }).click();
  await expect(library.getButton('Saved, 3 stories')).toBeVisible();

  await app.restart();

  await library.expectTitles(['A Light Left On', 'Marginalia', 'the long way round to morning']);
  await expect(library.getButton('Saved, 3 stories')).toBeVisible();
  await expect(library.getButton('Show as list')).toBeVisible();
  await app.expectAccessible();
});

test('applies a saved filter after a restart', async ({ app, page }) => {
  await library.getButton('Filter').click();
  await page.getByRole('checkbox', { name: 'Work in progress 5' }).click();
  await library.closeSheetWith('Apply · 5 stories');
  await library.getButton('Save filter').click();
  await page.getByRole('textbox', { name: 'Filter name' }).fill('Waiting');
  await app.expectAccessible();
  await library.closeSheetWith('Save');
  await library.getButton('Work in progress, remove filter').click();
  await library.expectCount('14 stories');

  await app.restart();
  await library.getButton('Saved filters').click();
  await app.expectAccessible();
  await library.closeSheetWith('Waiting, Work in progress');

  await library.expectCount('5 stories');
});

test('sets the status of every search result, and undoes it', async ({ app, page }) => {
  await page.getByRole('textbox', { name: 'Search library' }).fill('mossbutton');
  await library.expectCount('2 stories');
  await library.getButton('Select stories').click();
  await library.getButton('Select all').click();
  await app.expectAccessible();
  await library.getButton('Status').click();
  await app.expectAccessible();
  await library.closeSheetWith('Paused');
  await expect(library.getButton(/, Paused, /)).toHaveCount(2);

  await library.getButton('Undo').click();

  await expect(library.getButton(/, Saved, /)).toHaveCount(2);
});

test('opens a series from a story, in part order', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Search library' }).fill('errata');
  await library.expectCount('1 story');
  await library.getCard('Errata').click();
  await library.getButton('Part 2 of Overdue').click();

  await library.expectTitles(['Marginalia', 'Errata']);
});
