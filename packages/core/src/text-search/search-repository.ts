import type { SearchPhrase } from '@tuckleaf/domain/text-search';
import sql, { type Sql } from 'sql-template-tag';

import type { SqlReader } from '../database/database';
import { querySql } from '../database/sql-fragments';

export interface TextIndexCoverage {
  storyCount: number;
  /** Stories that wait to be indexed. */
  pendingCount: number;
  /** Stories that cannot be indexed, because their file is absent or damaged. */
  unavailableCount: number;
}

interface StoryMatchRow {
  storyKey: number;
  storyId: string;
  versionId: string;
  chapterIndexesJson: string;
  /** The number of matching stories on all pages. */
  storyCount: number;
}

/** A word contains no ASCII punctuation, so it cannot end the quoted string. */
function buildPhraseExpression({ words, isLastWordPrefix }: SearchPhrase): string {
  return `"${words.join(' ')}"${isLastWordPrefix ? '*' : ''}`;
}

/** Returns the chapters of a version, except those that are indexed and lack `phrase`. */
export async function selectCandidateChapters(
  reader: SqlReader,
  versionId: string,
  phrase: SearchPhrase | null,
): Promise<number[]> {
  const isExcluded = phrase
    ? sql`key NOT IN (SELECT rowid FROM text_search(${buildPhraseExpression(phrase)})
        WHERE rowid BETWEEN (SELECT min(key) FROM story_text) AND (SELECT max(key) FROM story_text))`
    : sql`false`;
  const rows = await querySql<{ chapterIndex: number }>(
    reader,
    sql`WITH story_text AS (
        SELECT indexed_text.key, text_hash FROM epub_version
        JOIN story ON story.id = story_id JOIN indexed_text ON story_key = story.key
        WHERE epub_version.id = ${versionId})
      SELECT chapter_index AS chapterIndex FROM chapter WHERE version_id = ${versionId}
        AND text_hash NOT IN (SELECT text_hash FROM story_text WHERE ${isExcluded})
      ORDER BY chapter_index`,
  );
  return rows.map((row) => row.chapterIndex);
}

/** The join on `chapter` rejects the indexed texts that are not in the current version. */
export function selectStoryMatches(
  reader: SqlReader,
  phrase: SearchPhrase,
  storyCondition: Sql,
  { beforeKey, limit }: { beforeKey: number | null; limit: number },
): Promise<StoryMatchRow[]> {
  return querySql(
    reader,
    sql`SELECT * FROM (
        SELECT story.key AS storyKey, story.id AS storyId, version_id AS versionId,
          json_group_array(chapter_index ORDER BY chapter_index) AS chapterIndexesJson,
          count(*) OVER () AS storyCount
        FROM text_search(${buildPhraseExpression(phrase)})
        CROSS JOIN indexed_text ON indexed_text.key = text_search.rowid
        CROSS JOIN story ON story.key = indexed_text.story_key
        CROSS JOIN chapter ON version_id = story.current_version_id
          AND chapter.text_hash = indexed_text.text_hash
        WHERE ${storyCondition} GROUP BY indexed_text.story_key)
      WHERE ${beforeKey} IS NULL OR storyKey < ${beforeKey}
      ORDER BY storyKey DESC LIMIT ${limit}`,
  );
}

export async function selectCoverage(
  reader: SqlReader,
  storyCondition: Sql,
): Promise<TextIndexCoverage> {
  const [coverage] = await querySql<TextIndexCoverage>(
    reader,
    sql`SELECT count(*) AS storyCount,
        count(*) FILTER (WHERE current_version_id IS NOT NULL AND NOT is_unreadable) AS pendingCount,
        count(*) FILTER (WHERE current_version_id IS NULL OR is_unreadable) AS unavailableCount
      FROM story LEFT JOIN text_index_queue AS queue ON queue.story_key = story.key
      WHERE ${storyCondition}`,
  );
  return coverage ?? { storyCount: 0, pendingCount: 0, unavailableCount: 0 };
}
