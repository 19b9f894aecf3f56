import { expect, it } from 'vitest';

import { getStatusAfterOpening, getStatusAfterUpdate, getStatusAtEnd } from '../src';

it('moves Saved to Reading on opening', () => {
  expect(getStatusAfterOpening('Saved')).toBe('Reading');
});

it.each([
  [true, 'Finished'],
  [null, 'Finished'],
  [false, 'CaughtUp'],
])('at the end of a story with isComplete %s, moves Reading to %s', (isComplete, expected) => {
  expect(getStatusAtEnd('Reading', isComplete)).toBe(expected);
});

it('moves Caught up to Reading when chapters are added', () => {
  expect(getStatusAfterUpdate('CaughtUp', true)).toBe('Reading');
});

it('keeps Caught up when an update adds no chapter', () => {
  expect(getStatusAfterUpdate('CaughtUp', false)).toBe('CaughtUp');
});

it.each(['Paused', 'Dropped', 'Finished'])('never changes %s automatically', (status) => {
  expect(getStatusAfterOpening(status)).toBe(status);
  expect(getStatusAtEnd(status, false)).toBe(status);
  expect(getStatusAfterUpdate(status, true)).toBe(status);
});
