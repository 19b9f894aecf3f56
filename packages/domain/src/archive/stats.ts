import type { CalendarDate, StoryMetadata } from '../story';

/** The largest signed 32-bit integer. A larger count is corrupt data. */
const MAX_COUNT = 2 ** 31 - 1;

export type ChapterCounts = Pick<
  StoryMetadata,
  'chaptersPublished' | 'chaptersTotal' | 'isComplete'
>;

/** Parses the first integer in `text`, which may have thousands separators. */
export function parseCount(text: string): number | null {
  const digits = /\d+(?:[,.\u00a0\u202f]\d{3})*/.exec(text)?.[0].replace(/\D/g, '');
  return digits === undefined || Number(digits) > MAX_COUNT ? null : Number(digits);
}

/** Returns the first `YYYY-MM-DD` in `text` if it is a valid date. Time zones are ignored. */
export function parseCalendarDate(text: string): CalendarDate | null {
  // Calibre writes the year 0101 for an unknown date.
  const date = /\b[12]\d{3}-\d\d-\d\d/.exec(text)?.[0];
  if (date === undefined) return null;
  const timestamp = Date.parse(date);
  return !Number.isNaN(timestamp) && new Date(timestamp).toISOString().startsWith(date)
    ? date
    : null;
}

/** Parses `3/10` or `3/?`. A work is complete when both counts are equal. */
export function parseChapterCounts(text: string): ChapterCounts | null {
  const [, published = '', total = ''] = /([\d,]{1,13})\s*\/\s*([\d,]+|\?)/.exec(text) ?? [];
  const chaptersPublished = parseCount(published);
  if (chaptersPublished === null) return null;
  const chaptersTotal = parseCount(total);
  return { chaptersPublished, chaptersTotal, isComplete: chaptersPublished === chaptersTotal };
}

/** Parses the labelled values of a work's stats, in any order. Returns only the keys it finds. */
export function parseStats(text: string): Partial<StoryMetadata> {
  const getValue = (label: string) =>
    new RegExp(`(?:${label}):\\s*([\\d,/?-]+)`).exec(text)?.[1] ?? '';
  const publishedAt = parseCalendarDate(getValue('Published'));
  const updatedAt = parseCalendarDate(getValue('Updated|Completed'));
  const words = parseCount(getValue('Words'));
  return {
    ...(publishedAt !== null && { publishedAt }),
    ...(updatedAt !== null && { updatedAt }),
    ...(words !== null && { words }),
    ...parseChapterCounts(getValue('Chapters')),
  };
}
