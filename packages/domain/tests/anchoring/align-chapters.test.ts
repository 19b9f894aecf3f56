import { expect, test } from 'vitest';

import { alignChapters } from '../../src';
import { createFingerprints, writeChapterText } from './support/fingerprints';

const [FIRST, SECOND, THIRD, FOURTH] = [1, 2, 3, 4].map((seed) => writeChapterText(seed));

const alignTexts = (previous, next) =>
  alignChapters(createFingerprints(previous), createFingerprints(next));
const listPreviousIndexes = (previous, next) =>
  alignTexts(previous, next).map((match) => match.previousIndex);

test.each([
  ['appended', [FIRST, SECOND, THIRD, FOURTH], [0, 1, 2, null]],
  ['inserted', [FIRST, FOURTH, SECOND, THIRD], [0, null, 1, 2]],
  ['removed', [FIRST, THIRD], [0, 2]],
  ['moved', [THIRD, FIRST, SECOND], [2, 0, 1]],
])('chapters keep their identity when one is %s', (_change, next, expected) => {
  expect(listPreviousIndexes([FIRST, SECOND, THIRD], next)).toEqual(expected);
});

test('an edited chapter is matched by its text, not by its index', () => {
  const edited = SECOND.replaceAll('Gideon', 'Marcus').replaceAll('"', '”');

  expect(listPreviousIndexes([FIRST, SECOND], [FIRST, THIRD, edited])).toEqual([0, null, 1]);
});

test('a rewritten chapter is matched by its title under another number', () => {
  const matches = alignTexts(
    [{ title: 'Storm', text: FIRST }],
    [THIRD, { title: 'Storm', text: SECOND }],
  );

  expect(matches[1]).toEqual({ previousIndex: 0, basis: 'heading', isNew: false });
});

test('a rewritten untitled chapter is matched by the chapter before it', () => {
  expect(listPreviousIndexes([FIRST, SECOND], [FOURTH, FIRST, THIRD])).toEqual([null, 0, 1]);
});

test('chapters with different titles and texts are not matched by index', () => {
  expect(
    listPreviousIndexes([{ title: 'Storm', text: FIRST }], [{ title: 'Calm', text: SECOND }]),
  ).toEqual([null]);
});

test('identical chapters are matched in order', () => {
  expect(listPreviousIndexes([FIRST, FIRST], [FIRST, FIRST, FIRST])).toEqual([0, 1, null]);
});

test('both chapters that replace an announcement are new', () => {
  const matches = alignTexts([FIRST, 'On hiatus until spring, sorry!'], [FIRST, SECOND, THIRD]);

  expect(matches.map((match) => match.isNew)).toEqual([false, true, true]);
});

test('neither half of a split chapter is new', () => {
  const matches = alignTexts([`${FIRST}\n${SECOND}`], [FIRST, SECOND]);

  expect(matches.map((match) => match.isNew)).toEqual([false, false]);
});
