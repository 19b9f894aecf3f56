import { expect, test } from './support/fixtures';
import { generateStory } from './support/stories';

/** Scrolls by screens until `sectionIndex` is at the top, and returns the peak segment count. */
function scrollToSection(page, direction: string, sectionIndex: number) {
  return page.evaluate(
    async ([direction, sectionIndex]) => {
      let peakSegmentCount = 0;
      while ((await window.tools.turnPage(direction)).position.sectionIndex !== sectionIndex) {
        peakSegmentCount = Math.max(peakSegmentCount, document.querySelectorAll('.segment').length);
      }
      return peakSegmentCount;
    },
    [direction, sectionIndex],
  );
}

for (const [direction, firstChapter, lastChapter] of [
  ['forward', 0, 29],
  ['backward', 29, 0],
] as const) {
  test(`scrolling ${direction} through chapters keeps few mounted`, async ({ reader, page }) => {
    const story = await generateStory({ chapterCount: 30, wordCount: 15_000 });
    await reader.open(story, { mode: 'scroll', position: story.getPosition(firstChapter) });

    const { sectionIndex } = story.getPosition(lastChapter);
    const peakSegmentCount = await scrollToSection(page, direction, sectionIndex);

    expect(peakSegmentCount).toBeLessThan(10);
  });
}

test('a scroll by the user reports the new position', async ({ reader, page }) => {
  const story = await generateStory({ chapterCount: 2, wordCount: 4_000 });
  await reader.open(story, { mode: 'scroll' });
  await page.mouse.move(195, 400);

  await reader.waitForMove('scroll', () => page.mouse.wheel(0, 1_500));

  await expect(async () => {
    const { textOffset } = reader.getLocation().position;
    const textAtPosition = story.chapters[0].text.slice(textOffset).trimStart();
    expect(textAtPosition.slice(0, 40)).toBe((await reader.getVisibleText()).slice(0, 40));
  }).toPass();
});

test('mounting an earlier chapter moves neither the text nor scrollTop', async ({
  reader,
  page,
}) => {
  const story = await generateStory({ chapterCount: 6, wordCount: 12_000 });
  const position = story.getPosition(4);
  let releaseSections;
  const released = new Promise((resolve) => (releaseSections = resolve));
  async function loadSection(index) {
    if (index < position.sectionIndex) await released;
    return story.loadSection(index);
  }
  const readScrollState = async () => ({
    scrollTop: await page.locator('.text-area').evaluate((area) => area.scrollTop),
    visibleText: await reader.getVisibleText(),
  });
  await reader.open({ ...story, loadSection }, { mode: 'scroll', position });
  const scrollState = await readScrollState();

  releaseSections();
  const earlierSegments = page.locator(`[data-section-index="${position.sectionIndex - 1}"]`);
  await expect(earlierSegments.first()).toBeAttached();

  expect(await readScrollState()).toEqual(scrollState);
});

test('scrolling far up stops at the start of the story', async ({ reader, page }) => {
  const story = await generateStory({ chapterCount: 3 });
  await reader.open(story, { mode: 'scroll', position: story.getPosition(2) });

  await page.locator('.text-area').evaluate((area) => area.scrollTo(0, 0));

  await expect
    .poll(() => reader.getLocation().position)
    .toEqual({ sectionIndex: 0, textOffset: 0 });
  await expect(page.locator('.segment').first()).toBeInViewport();
});
