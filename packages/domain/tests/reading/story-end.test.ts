import { expect, it } from 'vitest';

import { getEndState } from '../../src/reading';
import { SECTIONS } from './sections';

const moveToEnd = (sectionIndex, textOffset, isJump) => ({
  position: { sectionIndex, textOffset },
  isAtStoryEnd: true,
  isJump,
});

it.each([
  ['turning to the last page', 'before', moveToEnd(2, 9_500, false), 'reached'],
  ['jumping to the last page', 'before', moveToEnd(2, 9_500, true), 'before'],
  ['jumping to the end notes of the last chapter', 'before', moveToEnd(2, 10_000, true), 'skipped'],
  ['jumping to the afterword', 'before', moveToEnd(3, 0, true), 'skipped'],
  [
    'turning pages in an afterword that was jumped to',
    'skipped',
    moveToEnd(3, 100, false),
    'skipped',
  ],
  ['jumping to the afterword from the last page', 'reached', moveToEnd(3, 0, true), 'reached'],
  [
    'turning back from the last page',
    'reached',
    { ...moveToEnd(2, 9_000, false), isAtStoryEnd: false },
    'before',
  ],
])('gives the end state after %s', (_name, previousState, movement, expectedState) => {
  expect(getEndState(SECTIONS, previousState, movement)).toBe(expectedState);
});

it('reaches the end of a final section that fits on one screen', () => {
  expect(getEndState(SECTIONS.slice(0, 3), 'before', moveToEnd(2, 0, true))).toBe('reached');
});
