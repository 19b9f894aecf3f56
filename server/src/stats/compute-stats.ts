import { MINUTE_MS } from '../limits';
import type { RecordOf, SyncRecord } from '../sync/records';
import type { Interval, Period } from './period';
import type { Stats } from './schemas';

const TOP_FANDOM_COUNT = 5;

type Session = RecordOf<'session'>;

/** Returns when a reading session ended or a story was finished, and `null` for other records. */
export function getActivityTime(record: SyncRecord): number | null {
  if (record.type === 'session') return record.session.value.endedAt;
  if (record.type !== 'story' || record.status.value.status !== 'Finished') return null;
  return record.status.value.finishedAt ?? record.status.updatedAt;
}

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
  sessions: Session[],
  stories: RecordOf<'story'>[],
  period: Period,
): Stats['topFandoms'] {
  const fandomsByStoryId = new Map(stories.map(({ id, metadata }) => [id, metadata.value.fandoms]));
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
export function computeStats(records: SyncRecord[], period: Period): Stats {
  const sessions = records.filter((record) => record.type === 'session');
  const stories = records.filter((record) => record.type === 'story');
  const isInPeriod = (record: SyncRecord) => {
    const time = getActivityTime(record);
    return time !== null && time >= period.start && time < period.end;
  };
  const days = period.days.map((day) => {
    const durationMs = sessions.reduce((total, session) => total + getOverlapMs(session, day), 0);
    return { ...day, minutes: Math.round(durationMs / MINUTE_MS) };
  });
  const weeks = sumByKey(days.map(({ weekStartDate, minutes }) => [weekStartDate, minutes]));

  return {
    minutes: sumValues(days.map(({ minutes }) => minutes)),
    wordsRead: sumValues(sessions.filter(isInPeriod).map(({ session }) => session.value.wordsRead)),
    storiesFinished: stories.filter(isInPeriod).length,
    days: days.map(({ date, minutes }) => ({ date, minutes })),
    weeks: weeks.map(([startDate, minutes]) => ({ startDate, minutes })),
    topFandoms: rankFandoms(sessions, stories, period),
  };
}
