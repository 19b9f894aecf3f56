import type { Timestamp } from '@tuckleaf/domain';
import type { NotebookFacet, NotebookFacetValue, NotebookQuery } from '@tuckleaf/domain/notebook';
import sql, { empty, join, type Sql } from 'sql-template-tag';

import type { SqlReader } from '../database/database';
import { buildValueList, querySql } from '../database/sql-fragments';
import { buildMatchExpression } from '../library';

/** The id and time of an entry's highlight or note. */
export interface NotebookCursor {
  id: string;
  timestamp: Timestamp;
}

export interface NotebookOption extends NotebookFacetValue {
  entryCount: number;
}

/** A note on an existing highlight is part of that highlight's entry. */
const ENTRIES = sql`
  SELECT id, story_id, color, created_at AS timestamp, id AS document_id FROM highlight
  UNION ALL
  SELECT id, story_id, CAST(NULL AS TEXT), updated_at, CAST(coalesce(highlight_id, id) AS TEXT)
  FROM note WHERE NOT EXISTS (SELECT 1 FROM highlight WHERE highlight.id = highlight_id)`;

/** Builds the `FROM` and `WHERE` clauses of the entries that match `query`. */
function buildEntrySource({ filter: { story, fandom, color }, searchText }: NotebookQuery): Sql {
  const conditions = [sql`story_id NOT IN (SELECT id FROM story WHERE deleted_at IS NOT NULL)`];
  if (story) conditions.push(sql`story_id = ${story.value}`);
  if (color) conditions.push(sql`color = ${color.value}`);
  if (fandom) {
    conditions.push(sql`story_id IN (SELECT story.id FROM tag
      JOIN story_tag ON tag_id = tag.id JOIN story ON story.key = story_key
      WHERE tag.kind = 'fandom' AND tag.name = ${fandom.value})`);
  }
  const matchExpression = buildMatchExpression(searchText);
  if (matchExpression !== null) {
    conditions.push(sql`document_id IN (SELECT id FROM notebook_search(${matchExpression})
      CROSS JOIN notebook_document ON key = notebook_search.rowid)`);
  }
  return sql`FROM (${ENTRIES}) WHERE ${join(conditions, ' AND ')}`;
}

export function selectEntryKeys(
  reader: SqlReader,
  query: NotebookQuery,
  cursor: NotebookCursor | null,
  limit: number,
): Promise<(NotebookCursor & { storyId: string })[]> {
  return querySql(
    reader,
    sql`SELECT id, timestamp, story_id AS storyId ${buildEntrySource(query)}
      ${cursor ? sql`AND (timestamp, id) < (${cursor.timestamp}, ${cursor.id})` : empty}
      ORDER BY timestamp DESC, id DESC LIMIT ${limit}`,
  );
}

export async function selectNoteIds(
  reader: SqlReader,
  entryIds: readonly string[],
): Promise<string[]> {
  const idList = buildValueList(entryIds);
  const rows = await querySql<{ id: string }>(
    reader,
    sql`SELECT id FROM note WHERE id IN ${idList} OR highlight_id IN ${idList}`,
  );
  return rows.map((row) => row.id);
}

export async function selectEntryCount(reader: SqlReader, query: NotebookQuery): Promise<number> {
  const [row] = await querySql<{ entryCount: number }>(
    reader,
    sql`SELECT count(*) AS entryCount ${buildEntrySource(query)}`,
  );
  return row?.entryCount ?? 0;
}

export function selectOptions(
  reader: SqlReader,
  query: NotebookQuery,
  facet: NotebookFacet,
): Promise<NotebookOption[]> {
  const entrySource = buildEntrySource(query);
  const storyCounts = sql`(SELECT story_id, count(*) AS entry_count ${entrySource} GROUP BY story_id)
    CROSS JOIN story ON story.id = story_id`;
  const statements: Record<NotebookFacet, Sql> = {
    story: sql`SELECT story.id AS value, title AS label, entry_count AS entryCount
      FROM ${storyCounts} ORDER BY sort_title, story.key`,
    fandom: sql`SELECT tag.name AS value, tag.name AS label, sum(entry_count) AS entryCount
      FROM ${storyCounts}
      CROSS JOIN story_tag ON story_key = story.key AND tag_kind = 'fandom'
      CROSS JOIN tag ON tag.id = tag_id
      GROUP BY tag.id ORDER BY entryCount DESC, tag.name`,
    color: sql`SELECT color AS value, color AS label, count(*) AS entryCount ${entrySource}
      AND color IS NOT NULL GROUP BY color ORDER BY entryCount DESC, color`,
  };
  return querySql(reader, statements[facet]);
}

/** Returns the chapters of the current versions of `storyIds`, each story's in order. */
export function selectChapterTitles(
  reader: SqlReader,
  storyIds: readonly string[],
): Promise<{ storyId: string; title: string }[]> {
  return querySql(
    reader,
    sql`SELECT story.id AS storyId, chapter.title FROM story
      JOIN chapter ON version_id = current_version_id
      WHERE story.id IN ${buildValueList(storyIds)} ORDER BY story.id, chapter_index`,
  );
}
