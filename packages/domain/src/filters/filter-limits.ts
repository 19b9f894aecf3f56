import { z } from 'zod';

import { formatNumber, getLocalCalendarDate } from '../format';
import type { CalendarDate, Timestamp } from '../story';
import type { StoryFilter } from './story-filter';

const DAY_MS = 86_400_000;
/** `50000`, or groups of digits such as `50,000`, `50.000`, `50'000` and `1,00,000`. */
const WHOLE_NUMBER = /^(\d{1,12}|\d{1,3}([,.'’]\d{2,3}){0,2}[,.'’]\d{3})$/;
/** `50k`, `1.5m` and `1,5k`. */
const ABBREVIATED_NUMBER = /^(\d{1,6}(?:[.,]\d+)?)([km])$/;
/** `2024`, `2024-3` and `2024-03-15`. */
const PARTIAL_DATE = /^(\d{4})(?:[-/. ](\d{1,2})(?:[-/. ](\d{1,2}))?)?$/;

/** Parses a word count as people type it. Returns `null` if `text` is not one. */
export function parseWordLimit(text: string): number | null {
  const compactText = text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
  if (WHOLE_NUMBER.test(compactText)) return Number(compactText.replace(/\D/g, ''));
  const [, digits, suffix] = ABBREVIATED_NUMBER.exec(compactText) ?? [];
  if (digits === undefined) return null;
  return Math.round(Number(digits.replace(',', '.')) * (suffix === 'k' ? 1e3 : 1e6));
}

/** Parses a year, month or day into its first or last date. Returns `null` if `text` is not one. */
export function parseDateLimit(text: string, edge: 'first' | 'last'): CalendarDate | null {
  const match = PARTIAL_DATE.exec(text.normalize('NFKC').trim());
  if (match === null) return null;
  const [, year, month = edge === 'first' ? '1' : '12'] = match;
  const lastDay = new Date(Date.UTC(Number(year), Number(month), 0)).getUTCDate();
  const day = match[3] ?? (edge === 'first' ? '1' : String(lastDay));
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.iso.date().safeParse(date).data ?? null;
}

export type FilterLimits = Omit<StoryFilter, 'selections'>;
export type LimitName = keyof FilterLimits;
export type LimitTexts = Record<LimitName, string>;

const WORDS_MESSAGE = 'Enter a number, like 50,000 or 50k';
const DATE_MESSAGE = 'Enter a date, like 2024 or 2024-03-15';

function isReversed<Limit extends number | string>(
  lower: Limit | null,
  upper: Limit | null,
): boolean {
  return lower !== null && upper !== null && lower > upper;
}

/** Parses the text fields of a filter form. A field that is blank or unreadable is no limit. */
export function parseFilterLimits(texts: LimitTexts): {
  limits: FilterLimits;
  errors: Partial<LimitTexts>;
} {
  const limits: FilterLimits = {
    minWords: parseWordLimit(texts.minWords),
    maxWords: parseWordLimit(texts.maxWords),
    updatedFrom: parseDateLimit(texts.updatedFrom, 'first'),
    updatedTo: parseDateLimit(texts.updatedTo, 'last'),
  };
  const isUnreadable = (name: LimitName) => limits[name] === null && texts[name].trim() !== '';

  const errors: Partial<LimitTexts> = {};
  if (isUnreadable('minWords')) errors.minWords = WORDS_MESSAGE;
  if (isUnreadable('maxWords')) errors.maxWords = WORDS_MESSAGE;
  if (isUnreadable('updatedFrom')) errors.updatedFrom = DATE_MESSAGE;
  if (isUnreadable('updatedTo')) errors.updatedTo = DATE_MESSAGE;
  if (isReversed(limits.minWords, limits.maxWords)) {
    errors.maxWords = 'The minimum is above the maximum';
  }
  if (isReversed(limits.updatedFrom, limits.updatedTo)) {
    errors.updatedTo = 'The first date is after the second';
  }
  return { limits, errors };
}

/** The inverse of `parseFilterLimits`. */
export function formatFilterLimits(filter: FilterLimits): LimitTexts {
  return {
    minWords: filter.minWords === null ? '' : formatNumber(filter.minWords),
    maxWords: filter.maxWords === null ? '' : formatNumber(filter.maxWords),
    updatedFrom: filter.updatedFrom ?? '',
    updatedTo: filter.updatedTo ?? '',
  };
}

const DATE_PRESETS = [
  { label: 'Past week', dayCount: 7 },
  { label: 'Past month', dayCount: 31 },
  { label: 'Past year', dayCount: 365 },
];

export function listDatePresets(now: Timestamp): { label: string; updatedFrom: CalendarDate }[] {
  return DATE_PRESETS.map(({ label, dayCount }) => ({
    label,
    updatedFrom: getLocalCalendarDate(now - dayCount * DAY_MS),
  }));
}
