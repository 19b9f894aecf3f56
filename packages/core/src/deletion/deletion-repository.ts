import sql from 'sql-template-tag';

import type { SqlReader, Transaction } from '../database/database';
import { buildValueList, querySql, queryValues } from '../database/sql-fragments';
import { applyTagDecrements } from '../stories';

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
export function listDeletedStoryIds(
  reader: SqlReader,
  storyIds?: readonly string[],
): Promise<string[]> {
  // The unary plus keeps SQLite from scanning every deleted story for a few `storyIds`.
  const condition = storyIds
    ? sql`id IN ${buildValueList(storyIds)} AND +deleted_at IS NOT NULL`
    : sql`deleted_at IS NOT NULL`;
  return queryValues(
    reader,
    sql`SELECT id AS value FROM story WHERE ${condition} ORDER BY deleted_at, key`,
  );
}

/** Like `removeStories`, but leaves `applyTagDecrements` to the caller. */
export async function removeStoryRows(
  transaction: Transaction,
  storyIds: readonly string[],
): Promise<void> {
  const stories = sql`FROM story WHERE id IN ${buildValueList(storyIds)}`;
  // The cascade would take longer for these, which are most of the rows.
  await querySql(
    transaction,
    sql`DELETE FROM story_tag WHERE story_key IN (SELECT key ${stories})`,
  );
  await querySql(transaction, sql`DELETE ${stories}`);
  transaction.markChanged('stories', 'versions', 'annotations', 'progress', 'sessions', 'imports');
}

/** Removes the stories, every row that refers to them, and the tags that no other story has. */
export async function removeStories(
  transaction: Transaction,
  storyIds: readonly string[],
): Promise<void> {
  await removeStoryRows(transaction, storyIds);
  await applyTagDecrements(transaction);
}
