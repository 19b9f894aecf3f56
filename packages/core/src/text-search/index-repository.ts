import type { SqlReader, Transaction } from '../database/database';

/** Matches no row once the version is replaced or deleted, which makes a late write a no-op. */
const STORY_KEY_OF_VERSION = '(SELECT key FROM story WHERE current_version_id = ?)';

/** Well below the 64 deleted rows for which FTS5 rewrites a few hundred pages. */
const REMOVAL_BATCH_SIZE = 16;

export interface TextDocument {
  textHash: string;
  foldedText: string;
}

/** Returns the current version of the newest story that waits to be indexed. */
export async function findQueuedVersionId(reader: SqlReader): Promise<string | null> {
  const [row] = await reader.query<{ versionId: string }>(
    `SELECT current_version_id AS versionId
     FROM text_index_queue CROSS JOIN story ON story.key = story_key
     WHERE NOT is_unreadable AND current_version_id IS NOT NULL
     ORDER BY story_key DESC LIMIT 1`,
  );
  return row?.versionId ?? null;
}

/** Returns one chapter for each text of the version that the index lacks. */
export function listUnindexedChapters(
  reader: SqlReader,
  versionId: string,
): Promise<{ chapterIndex: number; textHash: string }[]> {
  return reader.query(
    `SELECT min(chapter_index) AS chapterIndex, text_hash AS textHash FROM chapter
     WHERE version_id = ? AND text_hash NOT IN
       (SELECT text_hash FROM indexed_text WHERE story_key = ${STORY_KEY_OF_VERSION})
     GROUP BY text_hash ORDER BY chapterIndex`,
    [versionId, versionId],
  );
}

export async function saveTextDocuments(
  transaction: Transaction,
  versionId: string,
  documents: readonly TextDocument[],
): Promise<void> {
  await transaction.execute(
    `INSERT INTO indexed_text (story_key, text_hash)
     SELECT story.key, value FROM story, json_each(?) WHERE current_version_id = ?
     ON CONFLICT DO NOTHING`,
    [JSON.stringify(documents.map(({ textHash }) => textHash)), versionId],
  );
  await transaction.execute(
    `INSERT OR REPLACE INTO text_search (rowid, tokens)
     SELECT indexed_text.key, value ->> 'foldedText' FROM json_each(?) CROSS JOIN indexed_text
     WHERE story_key = ${STORY_KEY_OF_VERSION} AND text_hash = value ->> 'textHash'`,
    [JSON.stringify(documents), versionId],
  );
}

/** Removes the texts of other versions, and dequeues the story if no text is missing. */
export async function finishVersion(transaction: Transaction, versionId: string): Promise<void> {
  // An update and a Restore during indexing make the writes between them no-ops.
  if ((await listUnindexedChapters(transaction, versionId)).length > 0) return;
  await transaction.execute(
    `DELETE FROM indexed_text WHERE story_key = ${STORY_KEY_OF_VERSION}
     AND text_hash NOT IN (SELECT text_hash FROM chapter WHERE version_id = ?)`,
    [versionId, versionId],
  );
  await transaction.execute(
    `DELETE FROM text_index_queue WHERE story_key = ${STORY_KEY_OF_VERSION}`,
    [versionId],
  );
  transaction.markChanged('textIndex');
}

/** Deletes a batch of removed texts from the index, and returns whether more may remain. */
export async function deleteRemovedTexts(transaction: Transaction): Promise<boolean> {
  const textKeys = `SELECT text_key FROM text_removal_queue ORDER BY text_key LIMIT ${REMOVAL_BATCH_SIZE}`;
  // A key that a new text has reused already has that text's row.
  await transaction.execute(
    `DELETE FROM text_search WHERE rowid IN (${textKeys})
     AND rowid NOT IN (SELECT key FROM indexed_text)`,
  );
  const rows = await transaction.query(
    `DELETE FROM text_removal_queue WHERE text_key IN (${textKeys}) RETURNING text_key`,
  );
  return rows.length === REMOVAL_BATCH_SIZE;
}

export async function markUnreadable(transaction: Transaction, versionId: string): Promise<void> {
  await transaction.execute(
    `UPDATE text_index_queue SET is_unreadable = 1 WHERE story_key = ${STORY_KEY_OF_VERSION}`,
    [versionId],
  );
  transaction.markChanged('textIndex');
}

export async function requeueUnreadableStories(transaction: Transaction): Promise<void> {
  const rows = await transaction.query(
    'UPDATE text_index_queue SET is_unreadable = 0 WHERE is_unreadable RETURNING story_key',
  );
  if (rows.length > 0) transaction.markChanged('textIndex');
}
