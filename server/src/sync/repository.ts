import { and, eq, gt, inArray, ne, or, sql } from 'drizzle-orm';

import { equalsAny, memoize, type Queryable } from '../database/connection';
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

const prepareChangeList = memoize((database: Queryable) => {
  const types = sql`${sql.placeholder('types')}::text[]`;
  return database
    .select({ record: syncRecord.record, changedAt: syncRecord.changedAt })
    .from(syncRecord)
    .where(
      and(
        eq(syncRecord.userId, sql.placeholder('userId')),
        gt(syncRecord.changedAt, sql.placeholder('since')),
        sql`(${types} IS NULL OR ${syncRecord.type} = ANY(${types}))`,
      ),
    )
    .orderBy(syncRecord.changedAt)
    .limit(sql.placeholder('limit'))
    .prepare('list_changed_records');
});

export function createPageSource(database: Queryable, userId: string): PageSource {
  return {
    listChanged: (since, limit, types) =>
      prepareChangeList(database).execute({ userId, since, limit, types: types ?? null }),
    listByKeys: (keys) => listRecords(database, userId, { keys }),
  };
}

/**
 * Upserts records and updates their account's counters. Each column of `syncRecord`, in the
 * schema's order, is one array parameter, so the statement is the same for any number of rows.
 */
const prepareRecordWrite = memoize((database: Queryable) => {
  const userId = sql.placeholder('userId');
  const upsert = database
    .insert(syncRecord)
    .select(
      sql`SELECT ${userId}::uuid, * FROM ROWS FROM (
        unnest(${sql.placeholder('keys')}::text[]),
        unnest(${sql.placeholder('types')}::text[]),
        unnest(${sql.placeholder('storyIds')}::text[]),
        unnest(${sql.placeholder('changeTimes')}::bigint[]),
        unnest(${sql.placeholder('activityTimes')}::bigint[]),
        json_array_elements(${sql.placeholder('records')}::json),
        json_array_elements(${sql.placeholder('mergeStates')}::json),
        json_array_elements(${sql.placeholder('fandomLists')}::json))`,
    )
    .onConflictDoUpdate({
      target: [syncRecord.userId, syncRecord.key],
      set: {
        storyId: sql`excluded.story_id`,
        changedAt: sql`excluded.changed_at`,
        activityAt: sql`excluded.activity_at`,
        record: sql`excluded.record`,
        mergeState: sql`excluded.merge_state`,
        fandoms: sql`excluded.fandoms`,
      },
    });
  return database
    .with(database.$with('upsert').as(upsert))
    .update(account)
    .set({
      clock: sql`${sql.placeholder('clock')}`,
      syncedStoryCount: sql`${sql.placeholder('syncedStoryCount')}`,
      suspendedStoryCount: sql`${sql.placeholder('suspendedStoryCount')}`,
      recordCount: sql`${sql.placeholder('recordCount')}`,
    })
    .where(eq(account.userId, userId))
    .prepare('write_records');
});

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
  const records = writes.map(({ record }) => record);
  await prepareRecordWrite(transaction).execute({
    ...counters,
    recordCount: counters.recordCount - deletedCount,
    userId,
    keys: records.map(getKey),
    types: records.map(getRecordType),
    storyIds: records.map(getStoryId),
    changeTimes: writes.map(({ changedAt }) => changedAt),
    activityTimes: records.map(getActivityTime),
    records: JSON.stringify(records),
    mergeStates: JSON.stringify(writes.map(({ mergeState }) => mergeState)),
    fandomLists: JSON.stringify(records.map(getFandoms)),
  });
}
