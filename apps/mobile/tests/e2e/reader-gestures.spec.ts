import { expect, test } from './support/fixtures';
import { openSecondChapter } from './support/reader-page';

const STEP_COUNT = 8;

/** Drags a finger between two points, and returns the function that lifts it. */
async function dragTouch(page, [startX, startY], [endX, endY]) {
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', { x: startX, y: startY });
  for (let step = 1; step <= STEP_COUNT; step++) {
    const ratio = step / STEP_COUNT;
    await sendTouch('touchMove', {
      x: startX + (endX - startX) * ratio,
      y: startY + (endY - startY) * ratio,
    });
  }
  return () => sendTouch('touchEnd');
}

test('a swipe curls the page under the finger and turns it on release', async ({ app, page }) => {
  const reader = await openSecondChapter(app);

  const endTouch = await dragTouch(page, [330, 450], [110, 450]);
  await expect(reader.frame.locator('.curl-back')).toBeVisible();
  await endTouch();

  await expect.poll(async () => (await reader.getProgress()).textOffset).toBeGreaterThan(100);
});

test('a swipe from the edge of the screen is left to the system', async ({ app, page }) => {
  const reader = await openSecondChapter(app);

  // If the forward swipe from the edge counted, the backward swipe would only undo it.
  for (const [startX, endX] of [
    [385, 110],
    [60, 300],
  ]) {
    const endTouch = await dragTouch(page, [startX, 450], [endX, 450]);
    await endTouch();
  }

  await expect.poll(async () => (await reader.getProgress()).chapterIndex).toBe(0);
});

test('a vertical drag scrolls the text in scroll mode', async ({ app, page }) => {
  const reader = await openSecondChapter(app);
  await (await reader.openSheet('Display')).getByText('Scroll', { exact: true }).click();
  await reader.closeSheet();

  const endTouch = await dragTouch(page, [200, 600], [200, 200]);
  await endTouch();

  await expect.poll(async () => (await reader.getProgress()).textOffset).toBeGreaterThan(100);
});
