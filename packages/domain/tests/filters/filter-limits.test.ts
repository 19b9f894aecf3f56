import { expect, it } from 'vitest';

import {
  formatFilterLimits,
  parseDateLimit,
  parseFilterLimits,
  parseWordLimit,
} from '../../src/filters';

const BLANK_TEXTS = { minWords: '', maxWords: ' ', updatedFrom: '', updatedTo: '' };

it.each([
  '50000',
  '50,000',
  '50 000',
  '50\u202f000',
  '50.000',
  "50'000",
  '50k',
  ' 50 K ',
  '５００００',
  '0.05m',
])('reads %j as 50,000 words', (text) => {
  expect(parseWordLimit(text)).toBe(50_000);
});

it.each([
  ['1.5k', 1_500],
  ['1,5k', 1_500],
  ['1,00,000', 100_000],
  ['0', 0],
])('reads %s as %i words', (text, expected) => {
  expect(parseWordLimit(text)).toBe(expected);
});

it.each(['lots', '-5', '1.5', '50,00', '1e5', 'k', '9'.repeat(30)])(
  'refuses the word limit %j',
  (text) => {
    expect(parseWordLimit(text)).toBeNull();
  },
);

it.each([
  ['2024', '2024-01-01', '2024-12-31'],
  ['2024-2', '2024-02-01', '2024-02-29'],
  ['2024/03/5', '2024-03-05', '2024-03-05'],
])('reads %s as the dates from %s to %s', (text, firstDate, lastDate) => {
  expect([parseDateLimit(text, 'first'), parseDateLimit(text, 'last')]).toEqual([
    firstDate,
    lastDate,
  ]);
});

it.each(['2023-02-29', '2024-13', '03/04/2024', 'soon'])('refuses the date %s', (text) => {
  expect(parseDateLimit(text, 'first')).toBeNull();
});

it('accepts blank fields as no limits', () => {
  expect(parseFilterLimits(BLANK_TEXTS)).toEqual({
    limits: { minWords: null, maxWords: null, updatedFrom: null, updatedTo: null },
    errors: {},
  });
});

it.each([
  [{ minWords: '50k', maxWords: '10k' }, { maxWords: 'The minimum is above the maximum' }],
  [{ updatedFrom: '2025', updatedTo: '2024' }, { updatedTo: 'The first date is after the second' }],
  [{ minWords: 'many' }, { minWords: 'Enter a number, like 50,000 or 50k' }],
])('reports an error for %j', (texts, errors) => {
  expect(parseFilterLimits({ ...BLANK_TEXTS, ...texts }).errors).toEqual(errors);
});

it('parses the limits that it formatted', () => {
  const limits = { minWords: 0, maxWords: 1_250_000, updatedFrom: '2020-05-01', updatedTo: null };

  expect(parseFilterLimits(formatFilterLimits(limits)).limits).toEqual(limits);
});
