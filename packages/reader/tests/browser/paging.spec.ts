import { expect, test } from './support/fixtures';
import { createStory, generateProse, generateStory, loadFixture } from './support/stories';

const LEFTWARD_SWIPE = { x: 150, y: 600, translationX: -180, velocityX: 0 };
const RIGHTWARD_SWIPE = { x: 240, y: 600, translationX: 180, velocityX: 0 };

test('pages stay full across segment boundaries', async ({ reader }) => {
  const story = await createStory(generateProse(10_000));
  await reader.open(story);

  const pages = await reader.readPages('forward', story.getPosition(0).sectionIndex);

  const fillRatios = pages.slice(0, -1).map((page) => page.fillRatio);
  expect(story.chapters[0].segments.length).toBeGreaterThan(2);
  expect(Math.min(...fillRatios)).toBeGreaterThan(0.9);
  expect(Math.max(...fillRatios)).toBeLessThanOrEqual(1);
});

test('the page count becomes exact while the first page is displayed', async ({ reader }) => {
  const story = await createStory(generateProse(10_000));
  await reader.open(story);
  const pages = await reader.readPages('forward', story.getPosition(0).sectionIndex);

  await reader.open(story);

  await expect.poll(() => reader.getLocation().page).toEqual({ number: 1, count: pages.length });
});

test('turning back from a chapter returns to the page before it', async ({ reader }) => {
  const story = await generateStory({ chapterCount: 2, wordCount: 1_500 });
  await reader.open(story);
  const pages = await reader.readPages('forward', story.getPosition(0).sectionIndex);

  expect((await reader.turnPage('forward')).position).toEqual(story.getPosition(1));
  expect((await reader.turnPage('backward')).position).toEqual(pages.at(-1).location.position);
});

test('a tap on a side turns the page, and one in the center is reported', async ({
  reader,
  page,
}) => {
  await reader.open(await createStory(generateProse(1_000)));

  const forward = await reader.waitForMove('turn', () => page.touchscreen.tap(370, 400));
  const backward = await reader.waitForMove('turn', () => page.touchscreen.tap(20, 400));
  await page.touchscreen.tap(195, 400);

  expect([forward.page.number, backward.page.number]).toEqual([2, 1]);
  await expect.poll(() => reader.received.centerPressCount).toBe(1);
});

test('a right-to-left story turns forward from the left', async ({ reader, page }) => {
  await reader.open(await loadFixture('arabic.epub'), { fontSize: 32, textScale: 2 });

  const tapped = await reader.waitForMove('turn', () => page.touchscreen.tap(20, 400));
  const swiped = await reader.waitForMove('turn', () =>
    reader.sendAction({ type: 'endSwipe', swipe: RIGHTWARD_SWIPE, isCancelled: false }),
  );

  expect([tapped.page.number, swiped.page.number]).toEqual([2, 3]);
});

test('the edge of the curling page follows the finger', async ({ reader, page }) => {
  await reader.open(await createStory(generateProse(1_000)));

  for (const x of [250, 120]) {
    reader.sendAction({ type: 'moveSwipe', swipe: { ...LEFTWARD_SWIPE, x, y: 422 } });
    await expect
      .poll(async () => (await page.locator('.curl-back').boundingBox()).x)
      .toBeCloseTo(x);
  }
});

for (const [description, swipe, isCancelled] of [
  ['a short swipe', { ...LEFTWARD_SWIPE, translationX: -20 }, false],
  ['a swipe that is flicked back', { ...LEFTWARD_SWIPE, velocityX: 900 }, false],
  ['a swipe that the system cancels', LEFTWARD_SWIPE, true],
]) {
  test(`${description} leaves the page as it was`, async ({ reader, page }) => {
    await reader.open(await createStory(generateProse(1_000)));
    const visibleText = await reader.getVisibleText();

    reader.sendAction({ type: 'moveSwipe', swipe });
    await expect(page.locator('.curl-back')).toBeAttached();
    reader.sendAction({ type: 'endSwipe', swipe, isCancelled });
    await expect(page.locator('.curl-back')).not.toBeAttached();

    expect(await reader.getVisibleText()).toBe(visibleText);
    expect(reader.getLocation().page.number).toBe(1);
  });
}

test('reduced motion replaces the curl with a fade', async ({ reader, page }) => {
  await reader.open(await createStory(generateProse(1_000)), { isMotionReduced: true });

  reader.sendAction({ type: 'moveSwipe', swipe: LEFTWARD_SWIPE });

  await expect(page.locator('.fading')).toHaveCSS('opacity', /^0\.\d+$/);
  await expect(page.locator('.curl-back')).not.toBeAttached();
});

test('the turning page shows a highlight that was added while it was displayed', async ({
  reader,
  page,
}) => {
  const story = await createStory(`<p>Marked words.</p>${generateProse(1_000)}`);
  const highlights = [{ ...story.findRange('Marked'), id: 'a', color: 'blue' }];
  await reader.open(story);
  await expect(page.locator('.prepared')).toBeAttached();

  reader.setState({ type: 'setHighlights', highlights });
  reader.sendAction({ type: 'moveSwipe', swipe: LEFTWARD_SWIPE });

  await expect(page.locator('.curl-front mark')).toHaveText('Marked');
});

test('a swipe does not turn the page while text is selected', async ({ reader }) => {
  await reader.open(await createStory(`<p>Selected words.</p>${generateProse(1_000)}`));
  await reader.selectText('Selected');

  reader.sendAction({ type: 'moveSwipe', swipe: LEFTWARD_SWIPE });
  reader.sendAction({ type: 'endSwipe', swipe: LEFTWARD_SWIPE, isCancelled: false });
  await reader.restyle({ isJustified: true });

  expect(reader.getLocation().page.number).toBe(1);
});

test('a whole book in one file opens without laying out most of it', async ({ reader, page }) => {
  const story = await createStory(generateProse(65_000));
  await reader.open(story, { position: story.getPosition(0, 200_000) });

  await reader.turnPage();

  expect((await page.locator('main').textContent()).length).toBeLessThan(30_000);
});
