import type { Highlight } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';

type HighlightRow = Omit<Highlight, 'orphaned'> & { orphaned: number };

async function queryHighlights(
  reader: SqlReader,
  column: 'id' | 'story_id',
  values: readonly string[],
): Promise<Highlight[]> {
  const rows = await reader.query<HighlightRow>(
    `SELECT id, story_id AS storyId, chapter_index AS chapterIndex, start_offset AS startOffset,
       end_offset AS endOffset, quote, prefix, suffix, color, orphaned, created_at AS createdAt
     FROM highlight WHERE ${column} IN (SELECT value FROM json_each(?))
     ORDER BY story_id, chapter_index, start_offset, id`,
    [JSON.stringify(values)],
  );
  return rows.map((row) => ({ ...row, orphaned: row.orphaned === 1 }));
}

/** Returns the highlights of `storyIds`, each story's in reading order. */
export function listHighlights(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<Highlight[]> {
  return queryHighlights(reader, 'story_id', storyIds);
}

export function listHighlightsByIds(
  reader: SqlReader,
  highlightIds: readonly string[],
): Promise<Highlight[]> {
  return queryHighlights(reader, 'id', highlightIds);
}

/** Returns the id of a placed highlight with exactly the given range. */
export async function findHighlightIdAt(
  reader: SqlReader,
  { storyId, chapterIndex, startOffset, endOffset }: Highlight,
): Promise<string | null> {
  const [row] = await reader.query<{ id: string }>(
    `SELECT id FROM highlight WHERE story_id = ? AND chapter_index = ? AND start_offset = ?
       AND end_offset = ? AND NOT orphaned`,
    [storyId, chapterIndex, startOffset, endOffset],
  );
  return row?.id ?? null;
}

/** Inserts `highlights`, or updates the location and colour of those that exist. */
export async function saveHighlights(
  transaction: Transaction,
  highlights: readonly Highlight[],
): Promise<void> {
  await transaction.execute(
    `INSERT INTO highlight (id, story_id, chapter_index, start_offset, end_offset, quote, prefix,
       suffix, color, orphaned, created_at)
     SELECT value ->> 'id', value ->> 'storyId', value ->> 'chapterIndex', value ->> 'startOffset',
       value ->> 'endOffset', value ->> 'quote', value ->> 'prefix', value ->> 'suffix',
       value ->> 'color', value ->> 'orphaned', value ->> 'createdAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET chapter_index = excluded.chapter_index,
       start_offset = excluded.start_offset, end_offset = excluded.end_offset,
       color = excluded.color, orphaned = excluded.orphaned`,
    [JSON.stringify(highlights)],
  );
  transaction.markChanged('annotations');
}

export async function removeHighlights(
  transaction: Transaction,
  highlightIds: readonly string[],
): Promise<void> {
  await transaction.execute('DELETE FROM highlight WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(highlightIds),
  ]);
  transaction.markChanged('annotations');
}
