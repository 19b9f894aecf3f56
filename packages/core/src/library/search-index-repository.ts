import type { SqlReader, Transaction } from '../database/database';
import type { BatchRunner } from '../database/run-batches';
import type { SqlValue } from '../ports/sql-connection';
import { buildSearchDocument } from './search-syntax';

const STORY_BATCH_SIZE = 200;
const TAG_BATCH_SIZE = 1_000;

/** An FTS5 table that is updated after its source, because tokens are made in JavaScript. */
export interface SearchIndex {
  /** The `FROM` and `WHERE` clauses of the rows that wait to be indexed. */
  pendingRows: string;
  indexBatch: BatchRunner;
}

export async function isIndexStale(reader: SqlReader, index: SearchIndex): Promise<boolean> {
  return (await reader.query(`SELECT 1 ${index.pendingRows} LIMIT 1`)).length > 0;
}

/** `target` is a table with its key and token columns. */
function saveDocuments(
  transaction: Transaction,
  target: string,
  documents: readonly [key: SqlValue, tokens: string][],
): Promise<void> {
  return transaction.execute(
    `INSERT OR REPLACE INTO ${target} SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [JSON.stringify(documents)],
  );
}

const QUEUED_STORY_KEYS = `(SELECT story_key FROM story_search_queue
  ORDER BY story_key LIMIT ${STORY_BATCH_SIZE})`;

/** The title, summary, archive tags and notes of each story. */
export const STORY_INDEX: SearchIndex = {
  pendingRows: 'FROM story_search_queue',
  async indexBatch(transaction) {
    const rows = await transaction.query<{ key: number; fieldsJson: string }>(
      `SELECT key, (
         SELECT json_group_array(field) FROM (
           SELECT story.title AS field
           UNION ALL SELECT summary FROM story_details WHERE story_key = story.key
           UNION ALL SELECT name FROM story_tag JOIN tag ON tag.id = tag_id
             WHERE story_key = story.key
           UNION ALL SELECT body FROM note WHERE story_id = story.id
         )) AS fieldsJson
       FROM story WHERE key IN ${QUEUED_STORY_KEYS} ORDER BY key`,
    );
    await saveDocuments(
      transaction,
      'story_search (rowid, tokens)',
      rows.map((row) => [row.key, buildSearchDocument(JSON.parse(row.fieldsJson) as string[])]),
    );
    await transaction.execute(
      `DELETE FROM story_search_queue WHERE story_key IN ${QUEUED_STORY_KEYS}`,
    );
    return rows.length === STORY_BATCH_SIZE;
  },
};

function createNameIndex(target: string, pendingRows: string): SearchIndex {
  return {
    pendingRows,
    async indexBatch(transaction) {
      const rows = await transaction.query<{ id: SqlValue; name: string }>(
        `SELECT id, name ${pendingRows} ORDER BY id LIMIT ${TAG_BATCH_SIZE}`,
      );
      await saveDocuments(
        transaction,
        target,
        rows.map((row) => [row.id, buildSearchDocument([row.name])]),
      );
      return rows.length === TAG_BATCH_SIZE;
    },
  };
}

export const TAG_INDEX = createNameIndex(
  'tag_search (rowid, tokens)',
  'FROM tag WHERE id > coalesce((SELECT rowid FROM tag_search ORDER BY rowid DESC LIMIT 1), 0)',
);

export const PERSONAL_TAG_INDEX = createNameIndex(
  'personal_tag_search (id, tokens)',
  'FROM personal_tag WHERE id NOT IN (SELECT id FROM personal_tag_search)',
);
