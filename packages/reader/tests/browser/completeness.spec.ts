import { listReadableFixtures } from '@tuckleaf/epub/dev/fixtures';

import { expect, test } from './support/fixtures';
import { createStory, generateProse, joinTexts, loadFixture } from './support/stories';

for (const name of listReadableFixtures()) {
  test(`${name} displays its exact text, each word on one page`, async ({ reader, page }) => {
    test.slow(name === '100000-words.epub');
    const story = await loadFixture(name);

    for (const fontSize of [12, 32]) {
      const position = { sectionIndex: 0, textOffset: 0 };
      await reader.open(story, { position, fontSize, isMotionReduced: true });
      const pages = await reader.readPages('forward', story.sections.length - 1);
      expect(joinTexts(pages), `at ${fontSize} pt`).toBe(joinTexts(story.sections));
    }

    const expectedTexts = story.sections.flatMap(({ text, segments }) =>
      segments.map((segment) => text.slice(segment.startOffset, segment.endOffset)),
    );
    const displayedTexts = await page.evaluate(() => [...window.tools.segmentTexts]);
    expect(new Set(displayedTexts)).toEqual(new Set(expectedTexts));
  });
}

for (const font of ['serif', 'sans', 'dyslexic', 'legible', 'system'] as const) {
  test(`the tightest spacing in the ${font} font breaks pages between lines`, async ({
    reader,
  }) => {
    const story = await createStory(generateProse(2_000));
    await reader.open(story, { font, lineSpacing: 1, paragraphSpacing: 0 });

    const pages = await reader.readPages('forward', story.getPosition(0).sectionIndex);

    expect(joinTexts(pages)).toBe(joinTexts(story.chapters));
  });
}

test('paging backward from the end of a chapter skips and repeats nothing', async ({ reader }) => {
  const story = await createStory(generateProse(8_000));
  const position = story.getPosition(0, story.chapters[0].text.length);
  await reader.open(story, { position });

  const [firstPage, ...laterPages] = (
    await reader.readPages('backward', position.sectionIndex)
  ).reverse();

  const chapterText = joinTexts(story.chapters);
  const laterText = joinTexts(laterPages);
  expect(chapterText.endsWith(laterText)).toBe(true);
  // The first page is filled from the heading, so it alone may overlap its successor.
  expect(joinTexts([firstPage])).toContain(chapterText.slice(0, -laterText.length));
});

test('a table that is taller than a page continues on the next', async ({ reader }) => {
  const rows = `<tr><td>${generateProse(400)}</td></tr>`.repeat(2);
  const story = await createStory(`<table>${rows}</table>`);
  await reader.open(story);

  const pages = await reader.readPages('forward', story.getPosition(0).sectionIndex);

  expect(joinTexts(pages)).toBe(joinTexts(story.chapters));
});
