import { DEMO_STORIES } from '../support/test-files';
import { expect, test } from './support/fixtures';
import { openSecondChapter, SECOND_CHAPTER, STORY_TITLE } from './support/reader-page';

const getOpeningWords = async (reader) =>
  (await reader.getVisibleText()).split(' ').slice(0, 3).join(' ');

/** After a reflow, a page can end within the passage. */
function createPassagePattern(passage) {
  const words = passage.replace(/[^\w ]/g, '.').split(' ');
  const prefixes = words.map((_, index) => words.slice(0, index + 1).join(' '));
  return new RegExp(`${words.join(' ')}|(${prefixes.join('|')})$`);
}

async function readIntoSecondChapter(app) {
  const reader = await openSecondChapter(app);
  await reader.turnPages(3);
  return { reader, passage: await getOpeningWords(reader) };
}

test('continues at the same page after a restart', async ({ app }) => {
  const { reader } = await readIntoSecondChapter(app);
  const expectedText = await reader.getVisibleText();
  expect(expectedText).not.toContain(SECOND_CHAPTER.opening);

  await app.restart();
  await reader.openStory(STORY_TITLE);

  await expect.poll(() => reader.getVisibleText()).toBe(expectedText);
});

test('keeps the passage through changes of size, font, mode and orientation', async ({
  app,
  page,
}) => {
  const { reader, passage } = await readIntoSecondChapter(app);
  const expectedProgress = await reader.getProgress();
  const expectedText = await reader.getVisibleText();
  await reader.openSheet('Display');
  const chooseOption = (name) => page.getByRole('radio', { name, exact: true }).click();

  for (const changeLayout of [
    () => reader.setSlider('Size', 0.6),
    () => chooseOption('OpenDyslexic'),
    () => chooseOption('Scroll'),
    () => page.setViewportSize({ width: 844, height: 390 }),
    () => page.setViewportSize({ width: 390, height: 844 }),
    () => chooseOption('Paged'),
    () => chooseOption('Serif'),
    () => reader.setSlider('Size', 0.3),
  ]) {
    await changeLayout();
    await app.waitForStableScreen();
    await expect.poll(() => reader.getVisibleText()).toMatch(createPassagePattern(passage));
  }

  await expect.poll(() => reader.getVisibleText()).toBe(expectedText);
  expect(await reader.getProgress()).toEqual(expectedProgress);
});

test('returns to the passage when the reader document is lost and loaded again', async ({
  app,
  page,
}) => {
  const { reader, passage } = await readIntoSecondChapter(app);

  await Promise.all([
    page.waitForEvent('framenavigated'),
    reader.text.evaluate(() => location.reload()),
  ]);

  await reader.expectVisibleText(passage);
});

test('saves a scrolled position on going to the background', async ({ app, page }) => {
  const reader = await openSecondChapter(app);
  await (await reader.openSheet('Display')).getByRole('radio', { name: 'Scroll' }).click();
  await reader.closeSheet();
  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 1_500);
  await expect(reader.getButton(/show controls$/)).toBeVisible();

  await app.setSystem({ isForeground: false });

  await expect.poll(async () => (await reader.getProgress()).textOffset).toBeGreaterThan(0);
});

test('reads on without interruption while ten files import', async ({ app, page }) => {
  const reader = await openSecondChapter(app);

  await app.openWith(...DEMO_STORIES.slice(0, 10));
  await reader.turnPages(2);
  const expectedText = await reader.getVisibleText();
  await app.waitForImports();

  expect(await reader.getVisibleText()).toBe(expectedText);
  await reader.getButton('Back').click();
  await expect(page.getByRole('tab', { name: 'Your record' })).toBeVisible();
  await reader.getButton('Back').click();
  await expect(reader.getButton(/^Import finished/)).toBeVisible();
  await expect(page.getByText('11 stories')).toBeVisible();
});

test('offers a new version without moving the page, and opens it at the same passage', async ({
  app,
  page,
}) => {
  const { reader, passage } = await readIntoSecondChapter(app);
  const expectedText = await reader.getVisibleText();

  await app.openWith('wip-chapter-inserted.epub');
  await expect(page.getByText('This story was updated')).toBeVisible();
  expect(await reader.getVisibleText()).toBe(expectedText);
  await app.expectAccessible();

  await reader.getButton('Open new version').click();
  await expect(
    page.getByRole('heading', { name: 'Chapter 3: The Northern Compass' }),
  ).toBeVisible();
  await reader.expectVisibleText(passage);
});

test('offers the way back after the scrubber moves', async ({ app }) => {
  const { reader, passage } = await readIntoSecondChapter(app);

  await reader.setSlider('Position in chapter', 0.9);
  await expect.poll(async () => (await reader.getProgress()).textOffset).toBeGreaterThan(5_000);
  await reader.getButton('Return to my place').click();

  await reader.expectVisibleText(passage);
});

test('marks an unfinished work as Caught up at its end', async ({ app, page }) => {
  const reader = await openSecondChapter(app);
  await reader.goToChapter('Chapter 5');
  await reader.showControls();
  await reader.setSlider('Position in chapter', 1);
  await expect(page.getByText('End of story')).toBeVisible();

  await reader.getButton('Next page').click();

  await expect(page.getByText('Marked as Caught up')).toBeVisible();
});
