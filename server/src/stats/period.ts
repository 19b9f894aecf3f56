import { DateTime } from 'luxon';

import { DAY_MS } from '../limits';
import type { StatsQuery } from './schemas';

const DAY_COUNTS = { week: 7, month: 30, year: 365 };

/** A half-open interval of timestamps. */
export interface Interval {
  start: number;
  end: number;
}

export interface Period extends Interval {
  days: (Interval & { date: string; weekStartDate: string })[];
}

function formatUtcDate(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Returns the calendar days of `range` in `timeZone`. A day is not always 24 hours long. */
export function getPeriod({ range, timeZone }: StatsQuery, now: number): Period {
  const days: Period['days'] = [];
  const today = DateTime.fromMillis(now, { zone: timeZone });
  const end = today.endOf('day').toMillis() + 1;
  let start = end;
  while (days.length < DAY_COUNTS[range]) {
    const day = DateTime.fromMillis(start - 1, { zone: today.zone }).startOf('day');
    const utcMidnight = Date.UTC(day.year, day.month - 1, day.day);
    days.unshift({
      start: day.toMillis(),
      end: start,
      date: formatUtcDate(utcMidnight),
      weekStartDate: formatUtcDate(utcMidnight - (day.weekday - 1) * DAY_MS),
    });
    start = day.toMillis();
  }
  return { start, end, days };
}

export function isWithin(timestamp: number | null, { start, end }: Interval): boolean {
  return timestamp !== null && timestamp >= start && timestamp < end;
}

/** Returns the days that `interval` overlaps, with a margin of one day for clock changes. */
export function listNearbyDays(period: Period, interval: Interval): Period['days'] {
  const estimateIndex = (timestamp: number) =>
    Math.max(Math.floor((timestamp - period.start) / DAY_MS), 0);
  return period.days.slice(
    estimateIndex(interval.start - DAY_MS),
    estimateIndex(interval.end + DAY_MS) + 1,
  );
}
