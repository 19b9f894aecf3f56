import type { SqlReader, Transaction } from '../database/database';
import { buildSearchDocument } from './search-syntax';

const STORY_BATCH_SIZE = 100;
const TAG_BATCH_SIZE = 1_000;
const LAST_INDEXED_TAG_ID =
  'coalesce((SELECT rowid FROM tag_search ORDER BY rowid DESC LIMIT 1), 0)';

export async function isSearchIndexStale(reader: SqlReader): Promise<boolean> {
  const rows = await reader.query(
    `SELECT 1 FROM story_search_queue
     UNION ALL SELECT 1 FROM tag WHERE id > ${LAST_INDEXED_TAG_ID}
     LIMIT 1`,
  );
  return rows.length > 0;
}

function saveDocuments(
  transaction: Transaction,
  table: 'story_search' | 'tag_search',
  documents: readonly [rowId: number, tokens: string][],
): Promise<void> {
  return transaction.execute(
    `INSERT OR REPLACE INTO ${table} (rowid, tokens)
     SELECT value ->> 0, value ->> 1 FROM json_each(?)`,
    [JSON.stringify(documents)],
  );
}

export async function indexStoryBatch(transaction: Transaction): Promise<void> {
  const rows = await transaction.query<{ storyKey: number; fieldsJson: string }>(
    `SELECT story.key AS storyKey, (
       SELECT json_group_array(field) FROM (
         SELECT story.title AS field
         UNION ALL SELECT summary FROM story_details WHERE story_details.story_key = story.key
         UNION ALL SELECT name FROM story_tag JOIN tag ON tag.id = tag_id
           WHERE story_tag.story_key = story.key
         UNION ALL SELECT name FROM story_personal_tag
           JOIN personal_tag ON personal_tag.id = personal_tag_id WHERE story_id = story.id
         UNION ALL SELECT body FROM note WHERE story_id = story.id
       )) AS fieldsJson
     FROM story_search_queue AS queue CROSS JOIN story ON story.key = queue.story_key
     ORDER BY queue.story_key LIMIT ?`,
    [STORY_BATCH_SIZE],
  );
  await saveDocuments(
    transaction,
    'story_search',
    rows.map((row) => [row.storyKey, buildSearchDocument(JSON.parse(row.fieldsJson) as string[])]),
  );
  await transaction.execute(
    `DELETE FROM story_search_queue
     WHERE story_key IN (SELECT story_key FROM story_search_queue ORDER BY story_key LIMIT ?)`,
    [STORY_BATCH_SIZE],
  );
}

export async function indexTagBatch(transaction: Transaction): Promise<void> {
  const tags = await transaction.query<{ id: number; name: string }>(
    `SELECT id, name FROM tag WHERE id > ${LAST_INDEXED_TAG_ID} ORDER BY id LIMIT ?`,
    [TAG_BATCH_SIZE],
  );
  await saveDocuments(
    transaction,
    'tag_search',
    tags.map((tag) => [tag.id, buildSearchDocument([tag.name])]),
  );
}
