import { expect, test } from './support/fixtures';
import { createStory, generateProse, generateStory } from './support/stories';

function createComic() {
  const panels = Array.from(
    { length: 12 },
    (_, index) => `<p><img src="panel.svg" alt="Panel ${index + 1}"/></p>`,
  );
  return generateStory({
    chapters: [{ html: panels.join('') }, { html: '<p>The end.</p>' }],
    files: { 'panel.svg': '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="500"/>' },
  });
}

function createStoryWithLongNote(field: 'notes' | 'endNotes') {
  return generateStory({
    chapters: [{ html: '<p>One.</p>', [field]: generateProse(3_000) }, { html: '<p>Two.</p>' }],
  });
}

/** Runs inside the page. Returns the markup of the first paragraph that is on the screen. */
function readFirstVisibleParagraph() {
  const { top } = document.querySelector('.text-area').getBoundingClientRect();
  return [...document.querySelectorAll('main p')].find((paragraph) => {
    const rect = paragraph.getBoundingClientRect();
    const halfLineHeight = parseFloat(getComputedStyle(paragraph).lineHeight) / 2;
    return rect.bottom > top + halfLineHeight && rect.top < innerHeight;
  }).outerHTML;
}

for (const [description, createContent] of [
  ['a chapter of only images', createComic],
  ['a long note before the text', () => createStoryWithLongNote('notes')],
  ['a long note after the text', () => createStoryWithLongNote('endNotes')],
] as const) {
  for (const mode of ['paged', 'scroll'] as const) {
    test(`a page in ${description} reopens in ${mode} mode`, async ({ reader, page }) => {
      const story = await createContent();
      await reader.open(story, { isMotionReduced: true });
      for (let count = 0; count < 5; count++) await reader.turnPage();
      const paragraph = await page.evaluate(readFirstVisibleParagraph);

      await reader.open(story, { mode, position: reader.getLocation().position });

      expect(await page.evaluate(readFirstVisibleParagraph)).toBe(paragraph);
    });
  }
}

for (const [description, segmentIndex] of [
  ['whose segment is gone', 99],
  ['that is now story text', 1],
] as const) {
  test(`a point ${description} opens at its text offset`, async ({ reader }) => {
    const story = await createStory(generateProse(2_000));
    const textPosition = story.getPosition(0, 6_000);
    const position = { ...textPosition, nonTextPoint: { segmentIndex, contentOffset: 5 } };

    const location = await reader.open(story, { position });

    expect(location.position).toEqual(textPosition);
  });
}
