import type { Timestamp } from '@tuckleaf/domain';

import type { Transaction } from '../database/database';
import type { RecordEdit } from './record-edit';

function isStoryCreation(edit: RecordEdit): boolean {
  return (
    edit.recordType === 'story' &&
    edit.fields.includes('metadata') &&
    edit.fields.includes('isDeleted')
  );
}

/** Turns sync on for as many of `storyIds` as fit, if the account includes new imports. */
function includeNewStories(transaction: Transaction, storyIds: readonly string[]): Promise<void> {
  return transaction.execute(
    `UPDATE story SET sync_enabled = 1 WHERE id IN (
       SELECT value FROM sync_account, json_each(?) WHERE includes_new_imports
       LIMIT coalesce((
         SELECT max(0, story_limit - (SELECT count(*) FROM story WHERE sync_enabled = 1))
         FROM sync_account WHERE story_limit IS NOT NULL), -1))`,
    [JSON.stringify(storyIds)],
  );
}

/** Moves `edit_clock` to a timestamp later than any that this device has issued or received. */
export function advanceEditClock(transaction: Transaction): Promise<void> {
  return transaction.execute(
    'UPDATE edit_clock SET latest_timestamp = max(latest_timestamp + 1, ?)',
    [transaction.startedAt],
  );
}

export function observeTimestamp(transaction: Transaction, timestamp: Timestamp): Promise<void> {
  return transaction.execute('UPDATE edit_clock SET latest_timestamp = max(latest_timestamp, ?)', [
    timestamp,
  ]);
}

/**
 * Stamps each edited field with a timestamp later than any that this device has seen, and puts it
 * in the outbox if its record syncs. Call it in the transaction that writes the records.
 *
 * Values from a backup pass its time as `savedAt`. A field that was never edited here gets that
 * timestamp instead, so an old backup does not overwrite what the account has stored since.
 */
export async function recordEdits(
  transaction: Transaction,
  edits: readonly RecordEdit[],
  savedAt: Timestamp | null = null,
): Promise<void> {
  if (edits.length === 0) return;
  const createdStoryIds = edits.filter(isStoryCreation).map((edit) => edit.recordId);
  if (createdStoryIds.length > 0) await includeNewStories(transaction, createdStoryIds);

  await advanceEditClock(transaction);
  // An excluded story receives changes until the server has removed it. Its edits are never sent,
  // and are queued only so that those changes do not replace them.
  await transaction.execute(
    `WITH edit AS MATERIALIZED (
       SELECT value ->> 'recordType' AS record_type, value ->> 'recordId' AS record_id,
         value ->> 'storyId' AS story_id, value -> 'fields' AS fields
       FROM json_each(?))
     INSERT OR REPLACE INTO field_timestamp
       (record_type, record_id, field, story_id, updated_at, outbox_state)
     SELECT record_type, record_id, field.value, story_id,
       iif(saved_at < latest_timestamp AND NOT EXISTS (
         SELECT 1 FROM field_timestamp AS stored WHERE stored.updated_at > 0
           AND (stored.record_type, stored.record_id, stored.field)
             = (edit.record_type, edit.record_id, field.value)
       ), saved_at, latest_timestamp),
       CASE WHEN (SELECT sync_enabled FROM story WHERE story.id = edit.story_id)
         OR EXISTS (SELECT 1 FROM sync_removal
           WHERE story_id = edit.story_id AND kind = 'exclusion')
         OR EXISTS (SELECT 1 FROM sync_tag WHERE sync_tag.id = edit.record_id)
       THEN 'queued' END
     FROM (SELECT ? AS saved_at), edit_clock, edit, json_each(edit.fields) AS field`,
    [JSON.stringify(edits), savedAt],
  );
  transaction.markChanged('sync');
}

/** Records a rename or a merge, so that links which only other devices hold move with it. */
export async function recordTagReplacement(
  transaction: Transaction,
  oldTagId: string,
  newTagId: string,
): Promise<void> {
  await transaction.execute('UPDATE sync_tag SET replaced_by = ? WHERE ? IN (id, replaced_by)', [
    newTagId,
    oldTagId,
  ]);
}
