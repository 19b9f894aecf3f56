import { expect, test } from './support/fixtures';
import { createStory, generateProse, joinTexts } from './support/stories';

function listSentences(story) {
  return story.chapters.flatMap(({ text }, chapterIndex) =>
    [...text.matchAll(/\S[^.\n]*\.?/g)].map((match) => ({
      text: match[0],
      range: {
        sectionIndex: story.getPosition(chapterIndex).sectionIndex,
        startOffset: match.index,
        endOffset: match.index + match[0].length,
      },
    })),
  );
}

/** Reveals and marks each sentence, and returns what was on the screen while it was marked. */
function followSentences(page, sentences) {
  return page.evaluate(async (sentences) => {
    const screens = [];
    for (const { text, range } of sentences) {
      window.tools.sendCommand({ type: 'revealRange', range });
      await window.tools.markRange(range, text);
      screens.push(window.tools.getVisibleText());
    }
    return screens;
  }, sentences);
}

test('following sentences in paged mode turns through every page of every chapter', async ({
  reader,
  page,
}) => {
  const story = await createStory(
    `${generateProse(700)}<p>End.</p>`,
    `${generateProse(500)}<p>End.</p>`,
  );
  await reader.open(story);

  const screens = await followSentences(page, listSentences(story));

  const pageTexts = new Set(screens.map((text) => joinTexts([{ text }])));
  expect([...pageTexts].join('')).toBe(joinTexts(story.chapters));
});

test('following sentences in scroll mode keeps each whole on the screen', async ({
  reader,
  page,
}) => {
  const story = await createStory(generateProse(700), generateProse(500));
  const sentences = listSentences(story);
  await reader.open(story, { mode: 'scroll' });

  const screens = await followSentences(page, sentences);

  expect(sentences.filter(({ text }, index) => !screens[index].includes(text))).toEqual([]);
});

test("revealing a chapter's first words shows its heading", async ({ reader }) => {
  const story = await createStory(generateProse(700), `<p>Zephyrine.</p>${generateProse(500)}`);
  await reader.open(story);

  const location = await reader.waitForMove('reveal', () =>
    reader.sendAction({ type: 'revealRange', range: story.findRange('Zephyrine', 1) }),
  );

  expect(location).toMatchObject({ position: story.getPosition(1), page: { number: 1 } });
});
