import { expect, test } from './support/fixtures';
import { openSecondChapter, SECOND_CHAPTER, STORY_TITLE } from './support/reader-page';

const QUOTE = SECOND_CHAPTER.opening;

async function highlightQuote(app) {
  const reader = await openSecondChapter(app);
  await reader.selectText(QUOTE);
  await reader.getButton(/^Green highlight/).click();
  const getMark = (color) => reader.text.locator(`mark[data-color="${color}"]`);
  await expect(getMark('green')).toHaveText(QUOTE);
  return { reader, getMark };
}

test('keeps a highlight after a restart', async ({ app }) => {
  const { reader, getMark } = await highlightQuote(app);

  await app.restart();
  await reader.openStory(STORY_TITLE);

  await expect(getMark('green')).toHaveText(QUOTE);
});

test('recolours a tapped highlight', async ({ app, page }) => {
  const { getMark } = await highlightQuote(app);

  await getMark('green').tap();
  await page.getByRole('radio', { name: 'Pink highlight' }).click();

  await expect(getMark('pink')).toHaveText(QUOTE);
  await app.expectAccessible();
});

test('deletes a tapped highlight, with Undo', async ({ app }) => {
  const { reader, getMark } = await highlightQuote(app);

  await getMark('green').tap();
  await reader.getButton('Delete highlight').click();
  await expect(getMark('green')).toHaveCount(0);

  await reader.getButton('Undo').click();
  await expect(getMark('green')).toHaveText(QUOTE);
});

test('adds a note to a selection, and shows its markup as text', async ({ app, page }) => {
  const body = '<img src=x onerror=alert(1)> <b>foreshadowing</b>';
  const reader = await openSecondChapter(app);
  await reader.selectText(QUOTE);
  await app.expectAccessible();

  await reader.getButton('Add note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill(body);
  await app.expectAccessible();
  await reader.getButton('Save note').click();

  await expect((await reader.openSheet('Notes')).getByText(body)).toBeVisible();
  await app.expectAccessible();
});

test('keeps the draft of a chapter note when the app is closed', async ({ app, page }) => {
  const reader = await openSecondChapter(app);
  await reader.openSheet('Notes');
  await reader.getButton('Add chapter 2 note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('Half a thought');

  await app.restart();
  await reader.openStory(STORY_TITLE);
  await reader.openSheet('Notes');
  await reader.getButton('Draft · Chapter 2 note, Half a thought').click();
  await reader.getButton('Save note').click();

  await expect(reader.getButton('Half a thought, Chapter 2')).toBeVisible();
  await expect(page.getByText('Not saved yet')).toBeHidden();
});

test('shows a highlight from the Notes sheet without moving the saved position', async ({
  app,
  page,
}) => {
  const { reader } = await highlightQuote(app);
  await reader.goToChapter('Chapter 4');

  await reader.openSheet('Notes');
  await reader.getButton(`${QUOTE}, Chapter 2, Green`).click();
  await reader.expectVisibleText(QUOTE);
  expect(await reader.getProgress()).toMatchObject({ chapterIndex: 3 });

  await reader.getButton('Return to my place').click();
  await expect(page.getByRole('heading', { name: 'Chapter 4' })).toBeVisible();
});
