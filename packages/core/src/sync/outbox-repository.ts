import type { Timestamp } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';
import type { RecordType } from '../edits';

export interface RecordKey {
  type: RecordType;
  id: string;
  storyId: string | null;
}

export interface FieldTimestamp extends RecordKey {
  field: string;
  updatedAt: Timestamp;
}

export type OutboxState = 'queued' | 'refused' | null;

export interface FieldState extends FieldTimestamp {
  outboxState: OutboxState;
}

/** Lists queued records, apart from those of a story that is being deleted or excluded. */
export function listQueuedRecords(
  reader: SqlReader,
  query: { types: readonly RecordType[]; limit: number },
): Promise<RecordKey[]> {
  return reader.query(
    `SELECT DISTINCT record_type AS type, record_id AS id, story_id AS storyId
     FROM field_timestamp INDEXED BY outbox
     WHERE outbox_state = 'queued' AND record_type IN (SELECT value FROM json_each(?))
       AND (SELECT deleted_at FROM story WHERE story.id = story_id) IS NULL
       AND NOT EXISTS (SELECT 1 FROM sync_removal
         WHERE sync_removal.story_id = field_timestamp.story_id)
     LIMIT ?`,
    [JSON.stringify(query.types), query.limit],
  );
}

export function listFieldStates(
  reader: SqlReader,
  keys: readonly RecordKey[],
): Promise<FieldState[]> {
  return reader.query(
    `SELECT record_type AS type, record_id AS id, story_id AS storyId, field,
       updated_at AS updatedAt, outbox_state AS outboxState
     FROM json_each(?) CROSS JOIN field_timestamp
       ON record_type = value ->> 0 AND record_id = value ->> 1`,
    [JSON.stringify(keys.map(({ type, id }) => [type, id]))],
  );
}

function serializeFields(fields: readonly FieldTimestamp[]): string {
  return JSON.stringify(
    fields.map(({ type, id, field, updatedAt, storyId }) => [type, id, field, updatedAt, storyId]),
  );
}

export function saveReceivedTimestamps(
  transaction: Transaction,
  fields: readonly FieldTimestamp[],
): Promise<void> {
  return transaction.execute(
    `INSERT OR REPLACE INTO field_timestamp (record_type, record_id, field, updated_at, story_id)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM json_each(?)`,
    [serializeFields(fields)],
  );
}

/** Sets the state of the `sentFields` that have not been edited again since they were read. */
export async function settleFields(
  transaction: Transaction,
  sentFields: readonly FieldTimestamp[],
  outboxState: OutboxState,
): Promise<void> {
  if (sentFields.length === 0) return;
  await transaction.execute(
    `UPDATE field_timestamp SET outbox_state = ?
     WHERE (record_type, record_id, field, updated_at) IN
       (SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?))
       AND +outbox_state IS NOT NULL`,
    [outboxState, serializeFields(sentFields)],
  );
  transaction.markChanged('sync');
}

/** Returns the number of records that the server has refused, and that wait in the outbox. */
export async function countRefusedRecords(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ recordCount: number }>(
    `SELECT count(DISTINCT record_type || record_id) AS recordCount
     FROM field_timestamp INDEXED BY outbox WHERE outbox_state = 'refused'`,
  );
  return row?.recordCount ?? 0;
}

/** Returns the number of synced stories whose inclusion the server has accepted. */
export async function countUploadedStories(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ storyCount: number }>(
    `SELECT (SELECT count(*) FROM story WHERE sync_enabled = 1) - count(*) AS storyCount
     FROM field_timestamp INDEXED BY outbox
     WHERE outbox_state IS NOT NULL AND record_type = 'story' AND field = 'isDeleted'`,
  );
  return row?.storyCount ?? 0;
}

/** Queues the `story` record of every synced story, without its other records. */
export function queueStoryRecords(transaction: Transaction): Promise<void> {
  return transaction.execute(
    `UPDATE field_timestamp SET outbox_state = 'queued'
     WHERE record_type = 'story' AND field = 'isDeleted'
       AND record_id IN (SELECT id FROM story WHERE sync_enabled = 1)`,
  );
}

export function queueRefusedFields(transaction: Transaction): Promise<void> {
  return transaction.execute(
    `UPDATE field_timestamp SET outbox_state = 'queued' WHERE outbox_state = 'refused'`,
  );
}

async function setOutboxState(
  transaction: Transaction,
  storyIds: readonly string[],
  outboxState: OutboxState,
): Promise<void> {
  await transaction.execute(
    'UPDATE field_timestamp SET outbox_state = ? WHERE story_id IN (SELECT value FROM json_each(?))',
    [outboxState, JSON.stringify(storyIds)],
  );
  transaction.markChanged('sync');
}

/** Queues every record and tombstone of `storyIds`, with the timestamps that they already have. */
export async function queueStories(
  transaction: Transaction,
  storyIds: readonly string[],
): Promise<void> {
  if (storyIds.length === 0) return;
  await transaction.execute(
    `WITH selected AS (SELECT value FROM json_each(?))
     INSERT OR IGNORE INTO field_timestamp (record_type, record_id, field, story_id, updated_at)
     SELECT 'story', value, 'isDeleted', value, 0 FROM selected
     UNION ALL SELECT 'progress', story_id, 'position', story_id, 0
       FROM progress WHERE story_id IN selected
     UNION ALL SELECT 'highlight', id, 'isDeleted', story_id, 0
       FROM highlight WHERE story_id IN selected
     UNION ALL SELECT 'note', id, 'body', story_id, 0 FROM note WHERE story_id IN selected
     UNION ALL SELECT 'storyTag', story_id || ':' || personal_tag_id, 'isDeleted', story_id, 0
       FROM story_personal_tag WHERE story_id IN selected
     UNION ALL SELECT 'session', id, 'session', story_id, 0
       FROM reading_session WHERE story_id IN selected`,
    [JSON.stringify(storyIds)],
  );
  await setOutboxState(transaction, storyIds, 'queued');
}

export function dequeueStories(
  transaction: Transaction,
  storyIds: readonly string[],
): Promise<void> {
  return setOutboxState(transaction, storyIds, null);
}
