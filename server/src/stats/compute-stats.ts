import { MINUTE_MS } from '../limits';
import type { RecordOf } from '../sync/records';
import type { Activity } from './activity';
import { isWithin, listNearbyDays, type Interval, type Period } from './period';
import type { Stats } from './schemas';

const TOP_FANDOM_COUNT = 5;

type Session = RecordOf<'session'>;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function sumByKey(entries: (readonly [string, number])[]): [string, number][] {
  const totals = new Map<string, number>();
  for (const [key, value] of entries) totals.set(key, (totals.get(key) ?? 0) + value);
  return [...totals];
}

function getOverlapMs({ session }: Session, { start, end }: Interval): number {
  return Math.max(
    0,
    Math.min(session.value.endedAt, end) - Math.max(session.value.startedAt, start),
  );
}

function rankFandoms(
  { sessions, fandomsByStoryId }: Activity,
  period: Period,
): Stats['topFandoms'] {
  const storyDurations = sumByKey(
    sessions.map((session) => [session.storyId, getOverlapMs(session, period)]),
  );
  const fandomDurations = storyDurations.flatMap(([storyId, durationMs]) =>
    [...new Set(fandomsByStoryId.get(storyId))].map((name) => [name, durationMs] as const),
  );
  return sumByKey(fandomDurations)
    .map(([name, durationMs]) => ({ name, minutes: Math.round(durationMs / MINUTE_MS) }))
    .filter(({ minutes }) => minutes > 0)
    .sort((first, second) => second.minutes - first.minutes || (first.name < second.name ? -1 : 1))
    .slice(0, TOP_FANDOM_COUNT);
}

/** A session's minutes are split at midnight. Its words count when it ends. */
export function computeStats(activity: Activity, period: Period): Stats {
  const durationsByDate = new Map<string, number>();
  let wordsRead = 0;
  for (const record of activity.sessions) {
    const session = record.session.value;
    for (const day of listNearbyDays(period, { start: session.startedAt, end: session.endedAt })) {
      durationsByDate.set(
        day.date,
        (durationsByDate.get(day.date) ?? 0) + getOverlapMs(record, day),
      );
    }
    if (isWithin(session.endedAt, period)) wordsRead += session.wordsRead;
  }
  const days = period.days.map((day) => ({
    ...day,
    minutes: Math.round((durationsByDate.get(day.date) ?? 0) / MINUTE_MS),
  }));
  const weeks = sumByKey(days.map(({ weekStartDate, minutes }) => [weekStartDate, minutes]));

  return {
    minutes: sumValues(days.map(({ minutes }) => minutes)),
    wordsRead,
    storiesFinished: activity.finishedStoryCount,
    days: days.map(({ date, minutes }) => ({ date, minutes })),
    weeks: weeks.map(([startDate, minutes]) => ({ startDate, minutes })),
    topFandoms: rankFandoms(activity, period),
  };
}
