import type { RecordOf, SyncRecord } from '../sync/records';

/** What stats need of an account's records for one period. */
export interface Activity {
  /** Includes every session that overlaps the period. */
  sessions: RecordOf<'session'>[];
  /** Includes the story of each of `sessions`. */
  fandomsByStoryId: Map<string | null, string[] | null>;
  finishedStoryCount: number;
}

/** Returns when a reading session ended or a story was finished, and `null` for other records. */
export function getActivityTime(record: SyncRecord): number | null {
  if (record.type === 'session') return record.session.value.endedAt;
  if (record.type !== 'story' || record.status.value.status !== 'Finished') return null;
  return record.status.value.finishedAt ?? record.status.updatedAt;
}

export function getFandoms(record: SyncRecord): string[] | null {
  return record.type === 'story' ? (record.metadata.value.fandoms ?? null) : null;
}
