import type { Story } from '@tuckleaf/domain';
import type { SortField, StoryOrder } from '@tuckleaf/domain/filters';
import sql, { empty, join, raw, type Sql } from 'sql-template-tag';

import type { SqlReader } from '../database/database';
import { querySql, queryValues } from '../database/sql-fragments';
import { NEW_CHAPTER_COUNT_SQL } from '../versions/chapter-repository';
import { UPDATE_DATE } from './filter-repository';

/** What a card in the library shows of a story. */
export interface StorySummary extends Pick<
  Story,
  | 'id'
  | 'title'
  | 'authors'
  | 'fandoms'
  | 'words'
  | 'chaptersPublished'
  | 'chaptersTotal'
  | 'isComplete'
  | 'status'
  | 'hasUpdate'
  | 'syncEnabled'
> {
  /** The chapter of the saved position; `null` if there is none. */
  chapterIndex: number | null;
  overallPercent: number;
  /** The chapters that came with an update and have not been reached. */
  newChapterCount: number;
  hasFile: boolean;
  /** Relative to the library's `FileStore`. */
  coverPath: string | null;
}

/** The sort values of the last story of a page. */
export type StoryCursor = (string | number)[];

export interface StoryPage {
  stories: StorySummary[];
  nextCursor: StoryCursor | null;
}

type SummaryRow = Omit<
  StorySummary,
  'authors' | 'fandoms' | 'isComplete' | 'hasUpdate' | 'syncEnabled' | 'hasFile'
> & {
  authorsJson: string;
  fandomsJson: string;
  cursorJson: string;
  isComplete: number | null;
  hasUpdate: number;
  syncEnabled: number;
  isFileMissing: number | null;
};

/** Each list is the columns of an index on `story`. */
const SORT_EXPRESSIONS: Record<SortField, Sql[]> = {
  recentlyRead: [sql`coalesce(story.last_opened_at, 0)`, sql`story.added_at`],
  added: [sql`story.added_at`],
  updated: [UPDATE_DATE, sql`story.added_at`],
  title: [sql`story.sort_title`, sql`story.added_at`],
  words: [sql`story.words`, sql`story.added_at`],
};

/** Sorts a story whose part is unknown after the numbered parts. */
const UNKNOWN_PART = 1e9;

/** The last expression is unique, so that the order is total and a cursor is unambiguous. */
function listSortExpressions(order: StoryOrder): Sql[] {
  if (order.field !== 'seriesPart') return [...SORT_EXPRESSIONS[order.field], sql`story.key`];
  const seriesPart = sql`(SELECT series_part FROM story_tag CROSS JOIN tag ON tag.id = tag_id
    WHERE story_key = story.key AND tag_kind = 'series' AND tag.name = ${order.seriesName})`;
  return [sql`coalesce(${seriesPart}, ${UNKNOWN_PART})`, sql`story.key`];
}

function buildTagNames(kind: 'author' | 'fandom'): Sql {
  return sql`(SELECT json_group_array(tag.name ORDER BY position)
    FROM story_tag CROSS JOIN tag ON tag.id = tag_id
    WHERE story_key = story.key AND tag_kind = ${kind})`;
}

function parseSummaryRow(row: SummaryRow): StorySummary {
  const { authorsJson, fandomsJson, cursorJson: _cursorJson, isFileMissing, ...fields } = row;
  return {
    ...fields,
    authors: JSON.parse(authorsJson) as string[],
    fandoms: JSON.parse(fandomsJson) as string[],
    isComplete: row.isComplete === null ? null : row.isComplete === 1,
    hasUpdate: row.hasUpdate === 1,
    syncEnabled: row.syncEnabled === 1,
    hasFile: isFileMissing === 0,
  };
}

/** Selects the `limit` stories that follow `cursor`, so inserts and deletions shift no page. */
export async function selectStoryPage(
  reader: SqlReader,
  condition: Sql,
  order: StoryOrder,
  cursor: StoryCursor | null,
  limit: number,
): Promise<StoryPage> {
  const expressions = listSortExpressions(order);
  const isAscending = order.field === 'seriesPart' || order.direction === 'ascending';
  const orderBy = join(expressions.map((term) => (isAscending ? term : sql`${term} DESC`)));
  const afterCursor =
    cursor === null
      ? empty
      : sql`AND (${join(expressions)}) ${raw(isAscending ? '>' : '<')} (${join(cursor)})`;

  // The subquery sorts bare keys, so tags and progress are read only for the page's stories.
  const rows = await querySql<SummaryRow>(
    reader,
    sql`SELECT story.id, story.title, story.words, story.status, story.has_update AS hasUpdate,
        story.chapters_published AS chaptersPublished, story.chapters_total AS chaptersTotal,
        story.sync_enabled AS syncEnabled,
        story.is_complete AS isComplete, progress.chapter_index AS chapterIndex,
        coalesce(progress.overall_percent, 0) AS overallPercent,
        ${raw(NEW_CHAPTER_COUNT_SQL)} AS newChapterCount,
        version.is_file_missing AS isFileMissing, version.cover_path AS coverPath,
        ${buildTagNames('author')} AS authorsJson, ${buildTagNames('fandom')} AS fandomsJson,
        json_array(${join(expressions)}) AS cursorJson
      FROM (SELECT story.key FROM story WHERE ${condition} ${afterCursor}
        ORDER BY ${orderBy} LIMIT ${limit + 1}) AS page
      CROSS JOIN story ON story.key = page.key
      LEFT JOIN progress ON progress.story_id = story.id
      LEFT JOIN epub_version AS version ON version.id = story.current_version_id
      ORDER BY ${orderBy}`,
  );
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    stories: rows.slice(0, limit).map(parseSummaryRow),
    nextCursor: lastRow === undefined ? null : (JSON.parse(lastRow.cursorJson) as StoryCursor),
  };
}

async function selectLastReadSummary(
  reader: SqlReader,
  condition: Sql,
): Promise<StorySummary | null> {
  const order: StoryOrder = { field: 'recentlyRead', direction: 'descending' };
  const visibleCondition = sql`story.deleted_at IS NULL AND ${condition}`;
  const page = await selectStoryPage(reader, visibleCondition, order, null, 1);
  return page.stories[0] ?? null;
}

export function selectSummary(reader: SqlReader, storyId: string): Promise<StorySummary | null> {
  return selectLastReadSummary(reader, sql`story.id = ${storyId}`);
}

export function selectSummaryToContinue(reader: SqlReader): Promise<StorySummary | null> {
  return selectLastReadSummary(
    reader,
    sql`story.status = 'Reading' AND story.last_opened_at IS NOT NULL
      AND story.current_version_id IS NOT NULL
      AND NOT (SELECT is_file_missing FROM epub_version WHERE id = story.current_version_id)`,
  );
}

export async function selectStoryCount(reader: SqlReader, condition: Sql): Promise<number> {
  const [row] = await querySql<{ storyCount: number }>(
    reader,
    sql`SELECT count(*) AS storyCount FROM story WHERE ${condition}`,
  );
  return row?.storyCount ?? 0;
}

/** Counts every story that is not deleted. A `count(*)` without a condition visits no row. */
export async function selectLibrarySize(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ storyCount: number }>(
    `SELECT (SELECT count(*) FROM story) - count(*) AS storyCount
     FROM story WHERE deleted_at IS NOT NULL`,
  );
  return row?.storyCount ?? 0;
}

export function selectStoryIds(reader: SqlReader, condition: Sql): Promise<string[]> {
  return queryValues(reader, sql`SELECT id AS value FROM story WHERE ${condition}`);
}
