import { expect, it } from 'vitest';

import { findPlaceholders } from '../../src/name-replacement';

it('lists each placeholder once, the most frequent first', () => {
  expect(findPlaceholders('Miss Y/L/N? Y/N! Oh, y/n.')).toEqual(['Y/N', 'Y/L/N']);
});

it('includes the brackets, so that they are replaced too', () => {
  expect(findPlaceholders('(Y/N) and [Name]')).toEqual(['(Y/N)', '[Name]']);
});

it('ignores ordinary abbreviations', () => {
  expect(findPlaceholders('A/N: tea w/o milk and/or sugar')).toEqual([]);
});
