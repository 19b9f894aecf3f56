import { expect, test } from './support/fixtures';
import { createStory, generateProse } from './support/stories';

const SWIPE = { x: 150, y: 600, translationX: -180, velocityX: 0 };
const TURN = { type: 'turnPage', direction: 'forward' };

async function openLastPage(reader, mode) {
  const story = await createStory(generateProse(600));
  const position = { sectionIndex: story.sections.length - 1, textOffset: 0 };
  await reader.open(story, { mode, position });
}

for (const [description, mode, action, expectedCount] of [
  ['a turn past the last page is reported', 'paged', TURN, 1],
  ['a turn past the last screen is reported', 'scroll', TURN, 1],
  [
    'a swipe past the last page is reported',
    'paged',
    { type: 'endSwipe', swipe: SWIPE, isCancelled: false },
    1,
  ],
  [
    'a cancelled swipe on the last page is not reported',
    'paged',
    { type: 'endSwipe', swipe: SWIPE, isCancelled: true },
    0,
  ],
]) {
  test(description, async ({ reader }) => {
    await openLastPage(reader, mode);

    reader.sendAction(action);
    await reader.restyle({ isJustified: true });

    expect(reader.received.turnPastEndCount).toBe(expectedCount);
  });
}

test('a turn from the last chapter into the afterword is not past the end', async ({ reader }) => {
  await reader.open(await createStory('<p>A drabble.</p>'));

  await reader.turnPage();

  expect(reader.received.turnPastEndCount).toBe(0);
});
