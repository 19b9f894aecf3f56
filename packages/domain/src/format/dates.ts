import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Timestamp } from '../story';

const DATE_PATTERN = 'd MMM yyyy';
const MINUTE_MS = 60_000;

/** `2027-01-03` becomes `3 Jan 2027` in every time zone. A date that does not exist is unchanged. */
export function formatCalendarDate(date: CalendarDate): string {
  const localMidnight = parseISO(date);
  return isValid(localMidnight) ? format(localMidnight, DATE_PATTERN) : date;
}

/** Returns the day of `timestamp` in the device's time zone, as `3 Jan 2027`. */
export function formatDate(timestamp: Timestamp): string {
  return format(timestamp, DATE_PATTERN);
}

/** Returns the day of `timestamp` in the device's time zone. */
export function getLocalCalendarDate(timestamp: Timestamp): CalendarDate {
  return format(timestamp, 'yyyy-MM-dd');
}

/** Returns `just now`, `5 minutes ago` or `2 days ago`. */
export function formatTimeAgo(timestamp: Timestamp, now: Timestamp): string {
  if (now - timestamp < MINUTE_MS) return 'just now';
  return formatDistanceStrict(timestamp, now, { addSuffix: true, roundingMethod: 'floor' });
}
