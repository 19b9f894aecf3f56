import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';

import { READER_FONTS, READER_MODES } from '../../src';
import { expect, test } from './support/fixtures';
import { createStory, generateProse, joinTexts } from './support/stories';

const SPECIAL_STRINGS = [...'"\'`\\\n\u2028\u202e&<é🦊', '\ud83e', '</script>', '${name}', '$&'];

function generateString(random) {
  return Array.from({ length: 8 }, () => random.pickItem(SPECIAL_STRINGS)).join('');
}

/** Offsets may lie past the end of their section, as those from another version of the story do. */
function sendRandomCommand(reader, story, random) {
  const sectionIndex = random.nextInteger(0, story.sections.length - 1);
  const startOffset = random.nextInteger(0, story.sections[sectionIndex].text.length + 500);
  const range = { sectionIndex, startOffset, endOffset: startOffset + random.nextInteger(1, 900) };
  const [x, y, translationX] = [0, 0, -400].map((minimum) => random.nextInteger(minimum, 400));
  const swipe = { x, y, translationX, velocityX: 0 };

  if (random.nextBoolean(0.15)) {
    reader.setPresentation({
      mode: random.pickItem(READER_MODES),
      font: random.pickItem(READER_FONTS),
      fontSize: random.nextInteger(12, 32),
    });
  } else if (random.nextBoolean(0.3)) {
    reader.setState(
      random.pickItem([
        { type: 'setHighlights', highlights: [{ id: 'a', color: 'blue', ...range }] },
        { type: 'setTransientMark', range },
      ]),
    );
  } else {
    reader.sendAction(
      random.pickItem([
        { type: 'goTo', position: { sectionIndex, textOffset: startOffset } },
        { type: 'revealRange', range },
        { type: 'turnPage', direction: random.pickItem(['forward', 'backward']) },
        { type: 'moveSwipe', swipe },
        { type: 'endSwipe', swipe, isCancelled: random.nextBoolean() },
        { type: 'focusText' },
      ]),
    );
  }
}

for (const seed of [1, 2, 3]) {
  test(`the text is intact after random commands with seed ${seed}`, async ({ reader, page }) => {
    const random = createSeededRandom(seed);
    const story = await createStory(
      generateProse(900),
      generateProse(40),
      `<p>Z</p>${generateProse(1_500)}`,
    );
    const position = story.getPosition(2);
    await reader.open(story);

    for (let count = 0; count < 150; count++) {
      sendRandomCommand(reader, story, random);
      // A round trip lets the document start some commands before later ones supersede them.
      if (random.nextBoolean()) await page.evaluate(() => undefined);
    }
    reader.setPresentation({ mode: 'paged', fontSize: 18, margin: 'small' });
    reader.sendAction({ type: 'goTo', position });
    // Commands run in order, so the others have finished once this mark is displayed.
    reader.setState({ type: 'setTransientMark', range: story.findRange('Z', 2) });
    await expect(page.locator('main [data-transient]')).toHaveText(['Z']);
    await expect.poll(() => reader.getLocation().position).toEqual(position);

    const pages = await reader.readPages('forward', position.sectionIndex);
    expect(joinTexts(pages)).toBe(joinTexts([story.chapters[2]]));
  });
}

test('random names arrive in the document unchanged', async ({ reader }) => {
  const random = createSeededRandom(4);
  const replacements = Array.from({ length: 100 }, (_, index) => ({
    placeholder: `name${index}`,
    name: generateString(random),
  }));
  const story = await createStory(`<p>${replacements.map((item) => item.placeholder)}</p>`);

  await reader.open(story, { stateCommands: [{ type: 'setNameReplacements', replacements }] });

  const namesJson = await reader.text
    .locator('[data-placeholder]')
    .evaluateAll((names) => JSON.stringify(names.map((name) => name.textContent)));
  expect(JSON.parse(namesJson)).toEqual(replacements.map(({ name }) => name));
});

test('truncated and unknown messages are ignored', async ({ reader }) => {
  const random = createSeededRandom(5);
  const message = JSON.stringify({ type: 'turnPage', direction: 'forward' });
  await reader.open(await createStory(generateProse(1_000)));

  for (let length = 0; length < message.length; length++) {
    const type = generateString(random);
    reader.postMessage(message.slice(0, length));
    reader.postMessage(JSON.stringify(random.pickItem([null, 7, type, [], { type }])));
  }

  expect((await reader.turnPage()).page.number).toBe(2);
});
