import { expect, test } from 'vitest';

import { alignChapters } from '../../src';
import { createFingerprints, writeChapterText } from './support/fingerprints';

const [FIRST, SECOND, THIRD, FOURTH] = [1, 2, 3, 4].map((seed) => writeChapterText(seed));

const alignTexts = (previous, next) =>
  alignChapters(createFingerprints(previous), createFingerprints(next));
const listPreviousIndexes = async (previous, next) =>
  (await alignTexts(previous, next)).map((match) => match.previousIndex);

test.each([
  ['appended', [FIRST, SECOND, THIRD, FOURTH], [0, 1, 2, null]],
  ['inserted', [FIRST, FOURTH, SECOND, THIRD], [0, null, 1, 2]],
  ['removed', [FIRST, THIRD], [0, 2]],
  ['moved', [THIRD, FIRST, SECOND], [2, 0, 1]],
])('chapters keep their identity when one is %s', async (_change, next, expected) => {
  expect(await listPreviousIndexes([FIRST, SECOND, THIRD], next)).toEqual(expected);
});

test('an edited chapter is matched by its text, not by its index', async () => {
  const edited = SECOND.replaceAll('Gideon', 'Marcus').replaceAll('"', '”');

  expect(await listPreviousIndexes([FIRST, SECOND], [FIRST, THIRD, edited])).toEqual([0, null, 1]);
});

test('a rewritten chapter is matched by its title under another number', async () => {
  const matches = await alignTexts(
    [{ title: 'Storm', text: FIRST }],
    [THIRD, { title: 'Storm', text: SECOND }],
  );

  expect(matches[1]).toEqual({ previousIndex: 0, basis: 'heading', isNew: false });
});

test('a rewritten untitled chapter is matched by the chapter before it', async () => {
  expect(await listPreviousIndexes([FIRST, SECOND], [FOURTH, FIRST, THIRD])).toEqual([null, 0, 1]);
});

test('chapters with different titles and texts are not matched by index', async () => {
  expect(
    await listPreviousIndexes([{ title: 'Storm', text: FIRST }], [{ title: 'Calm', text: SECOND }]),
  ).toEqual([null]);
});

test('identical chapters are matched in order', async () => {
  expect(await listPreviousIndexes([FIRST, FIRST], [FIRST, FIRST, FIRST])).toEqual([0, 1, null]);
});

test('both chapters that replace an announcement are new', async () => {
  const matches = await alignTexts(
    [FIRST, 'On hiatus until spring, sorry!'],
    [FIRST, SECOND, THIRD],
  );

  expect(matches.map((match) => match.isNew)).toEqual([false, true, true]);
});

test('neither half of a split chapter is new', async () => {
  const matches = await alignTexts([`${FIRST}\n${SECOND}`], [FIRST, SECOND]);

  expect(matches.map((match) => match.isNew)).toEqual([false, false]);
});
