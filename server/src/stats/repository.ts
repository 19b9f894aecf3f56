import { and, eq, gte } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { syncRecord } from '../database/schema';
import { getMissingParentKeys, type SyncRecord } from '../sync/records';
import { listRecords } from '../sync/repository';

/** Returns the sessions ended and stories finished from `start` on, and the sessions' stories. */
export async function listActivity(
  database: Queryable,
  userId: string,
  start: number,
): Promise<SyncRecord[]> {
  const rows = await database
    .select({ record: syncRecord.record })
    .from(syncRecord)
    .where(and(eq(syncRecord.userId, userId), gte(syncRecord.activityAt, start)));
  const records = rows.map(({ record }) => record);
  const parents = await listRecords(database, userId, { keys: getMissingParentKeys(records) });
  return [...records, ...parents.map(({ record }) => record)];
}
