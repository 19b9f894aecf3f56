import type { Transaction } from '../database/database';
import type { RecordEdit } from './record-edit';

/**
 * Stamps each edited field with a timestamp later than any that this device has seen. Call it in
 * the transaction that writes the records.
 */
export async function recordEdits(
  transaction: Transaction,
  edits: readonly RecordEdit[],
): Promise<void> {
  if (edits.length === 0) return;
  await transaction.execute(
    'UPDATE edit_clock SET latest_timestamp = max(latest_timestamp + 1, ?)',
    [transaction.startedAt],
  );
  await transaction.execute(
    `INSERT OR REPLACE INTO field_timestamp (record_type, record_id, field, story_id, updated_at)
     SELECT edit.value ->> 'recordType', edit.value ->> 'recordId', field.value,
       edit.value ->> 'storyId', (SELECT latest_timestamp FROM edit_clock)
     FROM json_each(?) AS edit, json_each(edit.value, '$.fields') AS field`,
    [JSON.stringify(edits)],
  );
}
