import { expect, test } from './support/fixtures';
import { openSecondChapter, SECOND_CHAPTER, STORY_TITLE } from './support/reader-page';

const getSpokenText = (page) => page.evaluate(() => window.deviceControls.speech.getCurrentText());

/** Finishes `count` utterances, and returns the text of the next one. */
async function finishUtterances(page, count) {
  const waitForSpeech = () =>
    page.waitForFunction(() => window.deviceControls.speech.getCurrentText());
  for (let index = 0; index < count; index += 1) {
    await waitForSpeech();
    await page.evaluate(() => window.deviceControls.speech.finishUtterance());
  }
  return (await waitForSpeech()).jsonValue();
}

async function startReadAloud(app) {
  const reader = await openSecondChapter(app);
  await app.page.evaluate(() => (window.deviceControls.speech.isTimed = false));
  await reader.pressAction('Read aloud');
  return reader;
}

test('marks each sentence, turns the pages and saves the position', async ({ app, page }) => {
  const reader = await startReadAloud(app);
  const mark = reader.text.locator('[data-transient]').first();

  await finishUtterances(page, 1);
  await expect(mark).toContainText(SECOND_CHAPTER.opening);
  await app.expectAccessible();

  const laterOpening = (await finishUtterances(page, 25)).slice(0, 12);
  await reader.expectVisibleText(laterOpening);
  await expect(mark).toBeInViewport();
  await expect.poll(async () => (await reader.getProgress()).textOffset).toBeGreaterThan(1_000);

  await reader.getButton('Back').click();
  await expect.poll(() => getSpokenText(page)).toBeNull();
  await app.restart();
  await reader.openStory(STORY_TITLE);
  await reader.expectVisibleText(laterOpening);
});

test('pauses, skips by sentence and stops', async ({ app, page }) => {
  const reader = await startReadAloud(app);
  const mark = reader.text.locator('[data-transient]');
  await finishUtterances(page, 2);

  await reader.getButton('Pause').click();
  await reader.getButton('Previous sentence').click();
  await expect(mark.first()).toContainText(SECOND_CHAPTER.opening);
  expect(await getSpokenText(page)).toBeNull();

  await reader.getButton('Play').click();
  await reader.getButton('Next sentence').click();
  await expect.poll(() => getSpokenText(page)).toMatch(/^There was fondness/);

  await reader.getButton('Stop reading aloud').click();
  await expect(mark).toHaveCount(0);
});

test('changes the speed, the voice and the sleep timer', async ({ app, page }) => {
  const reader = await startReadAloud(app);

  await reader.getButton(/speed, voice and sleep timer$/).click();
  for (const name of ['1.5×', 'Miles', '30 min']) await page.getByRole('radio', { name }).click();
  await app.expectAccessible();
  await reader.closeSheet();

  await expect(reader.getButton(/^30 min, speed/)).toBeVisible();
  expect(await page.evaluate(() => window.deviceControls.speech.utterances.at(-1))).toMatchObject({
    voiceId: 'miles',
    speed: 1.5,
  });
});
