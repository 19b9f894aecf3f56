import { and, eq, gt, inArray, ne, or, sql } from 'drizzle-orm';

import { equalsAny, type Queryable } from '../database/connection';
import { account, syncRecord } from '../database/schema';
import { getActivityTime, getFandoms } from '../stats/activity';
import type { RecordSelection } from './merge/plan-push';
import type { WritePlan } from './merge/record-set';
import type { PageSource } from './pages';
import { getKey, getRecordType, getStoryId, type StoredRecord } from './records';

export function listRecords(
  database: Queryable,
  userId: string,
  { keys = [], types = [], storyIds = [] }: RecordSelection,
): Promise<StoredRecord[]> {
  const isSelected = or(
    equalsAny(syncRecord.key, keys),
    types.length > 0 ? inArray(syncRecord.type, types) : undefined,
    storyIds.length > 0 ? equalsAny(syncRecord.storyId, storyIds) : undefined,
  );
  const { record, mergeState, changedAt } = syncRecord;
  return database
    .select({ record, mergeState, changedAt })
    .from(syncRecord)
    .where(and(eq(syncRecord.userId, userId), isSelected));
}

export function createPageSource(database: Queryable, userId: string): PageSource {
  return {
    listChanged: (since, limit, types) =>
      database
        .select({ record: syncRecord.record, changedAt: syncRecord.changedAt })
        .from(syncRecord)
        .where(
          and(
            eq(syncRecord.userId, userId),
            gt(syncRecord.changedAt, since),
            types && inArray(syncRecord.type, types),
          ),
        )
        .orderBy(syncRecord.changedAt)
        .limit(limit),
    listByKeys: (keys) => listRecords(database, userId, { keys }),
  };
}

/** One array parameter per column keeps the statement the same size for any number of rows. */
async function upsertRecords(
  database: Queryable,
  userId: string,
  writes: StoredRecord[],
): Promise<void> {
  const toColumn = (getValue: (stored: StoredRecord) => unknown) => sql.param(writes.map(getValue));
  const toJsonColumn = (getValue: (stored: StoredRecord) => unknown) =>
    JSON.stringify(writes.map(getValue));
  await database.execute(sql`
    INSERT INTO ${syncRecord}
      (user_id, key, type, story_id, changed_at, activity_at, record, merge_state, fandoms)
    SELECT ${userId}::uuid, * FROM ROWS FROM (
      unnest(${toColumn(({ record }) => getKey(record))}::text[]),
      unnest(${toColumn(({ record }) => getRecordType(record))}::text[]),
      unnest(${toColumn(({ record }) => getStoryId(record))}::text[]),
      unnest(${toColumn(({ changedAt }) => changedAt)}::bigint[]),
      unnest(${toColumn(({ record }) => getActivityTime(record))}::bigint[]),
      json_array_elements(${toJsonColumn(({ record }) => record)}::json),
      json_array_elements(${toJsonColumn(({ mergeState }) => mergeState)}::json),
      json_array_elements(${toJsonColumn(({ record }) => getFandoms(record))}::json)
    )
    ON CONFLICT (user_id, key) DO UPDATE SET
      story_id = excluded.story_id, changed_at = excluded.changed_at,
      activity_at = excluded.activity_at, record = excluded.record,
      merge_state = excluded.merge_state, fandoms = excluded.fandoms`);
}

/** Returns the number of deleted records. */
async function deleteChildren(
  database: Queryable,
  userId: string,
  storyIds: string[],
): Promise<number> {
  if (storyIds.length === 0) return 0;
  const { rowCount } = await database
    .delete(syncRecord)
    .where(
      and(
        eq(syncRecord.userId, userId),
        equalsAny(syncRecord.storyId, storyIds),
        ne(syncRecord.type, 'story'),
      ),
    );
  return rowCount ?? 0;
}

export async function executeWritePlan(
  transaction: Queryable,
  userId: string,
  { purgedStoryIds, writes, counters }: WritePlan,
): Promise<void> {
  if (writes.length === 0) return;
  const deletedCount = await deleteChildren(transaction, userId, purgedStoryIds);
  await upsertRecords(transaction, userId, writes);
  await transaction
    .update(account)
    .set({ ...counters, recordCount: counters.recordCount - deletedCount })
    .where(eq(account.userId, userId));
}
