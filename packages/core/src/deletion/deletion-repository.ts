import type { SqlReader, Transaction } from '../database/database';

/** What deleting some stories removes with them. */
export interface DeletionCounts {
  versionCount: number;
  highlightCount: number;
  noteCount: number;
  /** The number of the stories that have a record on the server. */
  syncedCount: number;
}

export async function countStoryRecords(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<DeletionCounts> {
  const [counts] = await reader.query<DeletionCounts>(
    `WITH selected AS (SELECT value FROM json_each(?))
     SELECT (SELECT count(*) FROM epub_version WHERE story_id IN selected) AS versionCount,
       (SELECT count(*) FROM highlight WHERE story_id IN selected) AS highlightCount,
       (SELECT count(*) FROM note WHERE story_id IN selected) AS noteCount,
       (SELECT count(*) FROM story WHERE id IN selected AND sync_enabled) AS syncedCount`,
    [JSON.stringify(storyIds)],
  );
  return counts ?? { versionCount: 0, highlightCount: 0, noteCount: 0, syncedCount: 0 };
}

/** Lists the stories that have `deleted_at`: those among `storyIds`, or all of them. */
export async function listDeletedStoryIds(
  reader: SqlReader,
  storyIds?: readonly string[],
): Promise<string[]> {
  const rows = await reader.query<{ id: string }>(
    `SELECT id FROM story WHERE deleted_at IS NOT NULL
     ${storyIds ? 'AND id IN (SELECT value FROM json_each(?))' : ''}`,
    storyIds ? [JSON.stringify(storyIds)] : [],
  );
  return rows.map((row) => row.id);
}

/** Removes the stories and, by cascade, every row that refers to them. */
export async function removeStories(
  transaction: Transaction,
  storyIds: readonly string[],
): Promise<void> {
  await transaction.execute('DELETE FROM story WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(storyIds),
  ]);
  transaction.markChanged('stories', 'versions', 'annotations', 'progress', 'sessions', 'imports');
}
