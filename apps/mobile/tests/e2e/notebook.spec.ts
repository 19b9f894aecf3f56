import fs from 'node:fs/promises';

import { expect, test } from './support/fixtures';
import { openSecondChapter, SECOND_CHAPTER } from './support/reader-page';

const QUOTE = SECOND_CHAPTER.opening;

/** Annotates a passage, reads on to the next page and opens the Notebook. */
async function openNotebook(app) {
  const reader = await openSecondChapter(app);
  await reader.selectText(QUOTE);
  await reader.getButton('Add note').click();
  await app.page.getByRole('textbox', { name: 'Your note' }).fill('# *Foreshadowing*');
  await reader.getButton('Save note').click();
  await expect(reader.getButton('Save note')).toBeHidden();
  await reader.turnPages(1);
  await app.restart();
  await app.page.getByRole('tab', { name: 'Notebook' }).click();
  return reader;
}

test('finds a note, and opens its passage without moving the position', async ({ app, page }) => {
  const reader = await openNotebook(app);
  const progress = await reader.getProgress();
  const searchField = page.getByRole('textbox', { name: 'Search notebook' });
  await searchField.fill('zebra');
  await expect(page.getByRole('heading', { name: 'Nothing matches' })).toBeVisible();

  await searchField.fill('foresh');
  await expect(page.getByText('1 entry')).toBeVisible();
  await app.expectAccessible();
  await reader.getButton(/^It would have been strange/).click();

  await reader.expectVisibleText(QUOTE);
  expect(await reader.getProgress()).toEqual(progress);
});

test('filters by story and colour', async ({ app, page }) => {
  const reader = await openNotebook(app);

  for (const [facetLabel, value] of [
    ['Story', 'The Distant Harbour'],
    ['Colour', 'Yellow'],
  ]) {
    await reader.getButton(`${facetLabel}, filter`).click();
    const option = page.getByRole('dialog').getByRole('button', { name: value });
    await expect(option).toBeVisible();
    await app.expectAccessible();
    await option.click();
    await expect(reader.getButton(`${value}, remove filter`)).toBeVisible();
  }

  await expect(page.getByText('1 entry')).toBeVisible();
});

test('exports the Notebook as Markdown', async ({ app, page }) => {
  const reader = await openNotebook(app);
  const download = page.waitForEvent('download');

  await reader.getButton('Export all as Markdown').click();

  expect(await fs.readFile(await (await download).path(), 'utf8')).toContain(
    `> ${QUOTE}\n\n*Highlighted in yellow*\n\n\\# \\*Foreshadowing\\*`,
  );
});
