import type { SqlReader, Transaction } from '../database/database';

const BATCH_SIZE = 200;

interface StaleDocument {
  key: number;
  /** The quote and the note bodies; empty if all of them have been deleted. */
  fields: string[];
}

export async function hasStaleDocuments(reader: SqlReader): Promise<boolean> {
  return (await reader.query('SELECT 1 FROM notebook_document WHERE is_stale LIMIT 1')).length > 0;
}

export async function listStaleDocuments(reader: SqlReader): Promise<StaleDocument[]> {
  const rows = await reader.query<{ key: number; fieldsJson: string }>(
    `SELECT key, (
       SELECT json_group_array(field) FROM (
         SELECT quote AS field FROM highlight WHERE highlight.id = stale.id
         UNION ALL SELECT body FROM note WHERE highlight_id = stale.id
         UNION ALL SELECT body FROM note WHERE note.id = stale.id
       )) AS fieldsJson
     FROM notebook_document AS stale WHERE is_stale ORDER BY key LIMIT ?`,
    [BATCH_SIZE],
  );
  return rows.map(({ key, fieldsJson }) => ({ key, fields: JSON.parse(fieldsJson) as string[] }));
}

/** A document without tokens is removed. */
export async function saveDocumentTokens(
  transaction: Transaction,
  documents: readonly { key: number; tokens: string }[],
): Promise<void> {
  const parameters = [JSON.stringify(documents)];
  await transaction.execute(
    `INSERT OR REPLACE INTO notebook_search (rowid, tokens)
     SELECT value ->> 'key', value ->> 'tokens' FROM json_each(?) WHERE value ->> 'tokens' <> ''`,
    parameters,
  );
  await transaction.execute(
    `DELETE FROM notebook_document
     WHERE key IN (SELECT value ->> 'key' FROM json_each(?) WHERE value ->> 'tokens' = '')`,
    parameters,
  );
  await transaction.execute(
    `UPDATE notebook_document SET is_stale = 0
     WHERE key IN (SELECT value ->> 'key' FROM json_each(?))`,
    parameters,
  );
}
