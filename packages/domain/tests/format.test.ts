import { expect, it } from 'vitest';

import {
  formatCalendarDate,
  formatChapterCounts,
  formatCompactNumber,
  formatFileSize,
  formatMinutes,
  formatPercent,
  formatStoryCount,
  formatTimeAgo,
} from '../src/format';

it.each([
  [879, '879'],
  [5530, '5.5k'],
  [84_210, '84k'],
  [999_700, '1M'],
  [1_250_000, '1.3M'],
])('abbreviates %d as %s', (value, expected) => {
  expect(formatCompactNumber(value)).toBe(expected);
});

it.each([
  [1, '1 story'],
  [1_204_000, '1,204,000 stories'],
])('formats a count of %d as %s', (count, expected) => {
  expect(formatStoryCount(count)).toBe(expected);
});

it('does not round an unfinished story up to 100%', () => {
  expect(formatPercent(99.9)).toBe('99%');
});

it.each([
  [200, '1 KB'],
  [1_485_043, '1.5 MB'],
  [2_000_000_000, '2 GB'],
])('formats %d bytes as %s', (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

it.each([
  [24, '24 min'],
  [119.7, '2 h'],
  [125, '2 h 5 min'],
])('formats %d minutes as %s', (minuteCount, expected) => {
  expect(formatMinutes(minuteCount)).toBe(expected);
});

it('formats a calendar date with the name of its month', () => {
  expect(formatCalendarDate('2027-01-03')).toBe('3 Jan 2027');
});

it.each([
  [-5_000, 'just now'],
  [330_000, '5 minutes ago'],
])('formats an age of %d ms as %s', (ageMs, expected) => {
  expect(formatTimeAgo(1_000_000 - ageMs, 1_000_000)).toBe(expected);
});

it.each([
  [{ chaptersTotal: 20, isComplete: false }, '12/20'],
  [{ chaptersTotal: null, isComplete: false }, '12/?'],
  [{ chaptersTotal: null, isComplete: null }, '12'],
])('formats the chapters of %j as %s', (fields, expected) => {
  expect(formatChapterCounts({ chaptersPublished: 12, ...fields })).toBe(expected);
});
