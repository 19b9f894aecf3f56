import type { EnumFacet, Facet } from '@tuckleaf/domain/filters';
import sql, { type Sql } from 'sql-template-tag';

import type { SqlReader } from '../database/database';
import { querySql } from '../database/sql-fragments';
import { ENUM_FACET_EXPRESSIONS } from './filter-repository';

/** Below this share of the library, seeking each key is cheaper than scanning an index. */
const KEY_SEEK_MAX_SHARE = 0.25;

export interface MatchingStories {
  /** A subquery of their keys. */
  keyList: Sql;
  /** Character N, counted from 1, tells with `1` or `0` whether the story with key N matches. */
  keyFlags: string;
  storyCount: number;
  /** Their share of the rows of `story`, from 0 to 1. */
  share: number;
}

interface MatchingStoriesRow {
  keysJson: string;
  highestKey: number;
  storyCount: number;
  share: number;
}

const NO_MATCHES: MatchingStoriesRow = { keysJson: '[]', highestKey: 0, storyCount: 0, share: 0 };

function buildKeyFlags({ keysJson, highestKey, share }: MatchingStoriesRow): string {
  if (share === 1) return '1'.repeat(highestKey);
  const flags = new Array<string>(highestKey).fill('0');
  for (const key of JSON.parse(keysJson) as number[]) flags[key - 1] = '1';
  return flags.join('');
}

/** Tests `storyKey` in constant time, where `IN` would build and search a temporary index. */
export function buildMembershipTest({ keyFlags }: MatchingStories, storyKey: Sql): Sql {
  return sql`substr(CAST(${keyFlags} AS BLOB), ${storyKey}, 1) = CAST('1' AS BLOB)`;
}

/** Evaluates `condition` once for the several statements that count its stories' values. */
export async function selectMatchingStories(
  reader: SqlReader,
  condition: Sql,
  superset?: MatchingStories,
): Promise<MatchingStories> {
  const [row = NO_MATCHES] = await querySql<MatchingStoriesRow>(
    reader,
    sql`SELECT json_group_array(key) AS keysJson, (SELECT max(key) FROM story) AS highestKey,
        count(*) AS storyCount, 1.0 * count(*) / (SELECT count(*) FROM story) AS share
      FROM story WHERE ${condition} AND ${superset ? buildKeyCondition(superset) : sql`true`}
      HAVING storyCount > 0`,
  );
  return {
    keyList: sql`(SELECT value FROM json_each(${row.keysJson}))`,
    keyFlags: buildKeyFlags(row),
    storyCount: row.storyCount,
    share: row.share,
  };
}

function buildKeyCondition(matching: MatchingStories): Sql {
  if (matching.share === 1) return sql`true`;
  return matching.share < KEY_SEEK_MAX_SHARE
    ? sql`story.key IN ${matching.keyList}`
    : buildMembershipTest(matching, sql`story.key`);
}

type EnumCombinationCount = Record<EnumFacet, string> & { storyCount: number };

/** Counts the matching stories for each combination of enum values, in one scan. */
export function selectEnumCounts(
  reader: SqlReader,
  matching: MatchingStories,
): Promise<EnumCombinationCount[]> {
  const { status, completion, crossover, userRating } = ENUM_FACET_EXPRESSIONS;
  return querySql(
    reader,
    sql`SELECT ${status} AS status, ${completion} AS completion, ${crossover} AS crossover,
        ${userRating} AS userRating, count(*) AS storyCount
      FROM story WHERE ${buildKeyCondition(matching)}
      GROUP BY story.status, is_complete, user_rating, fandom_count`,
  );
}

export function selectPersonalTagCounts(
  reader: SqlReader,
  matching: MatchingStories,
): Promise<{ name: string; storyCount: number }[]> {
  return querySql(
    reader,
    sql`SELECT name, coalesce(story_count, 0) AS storyCount FROM personal_tag LEFT JOIN (
        SELECT personal_tag_id, count(*) AS story_count
        FROM story JOIN story_personal_tag ON story_id = story.id
        WHERE ${buildKeyCondition(matching)} GROUP BY personal_tag_id
      ) ON personal_tag_id = personal_tag.id`,
  );
}

/** Counts the values that the whole library has for each tag facet and for personal tags. */
export function selectValueCounts(
  reader: SqlReader,
): Promise<{ facet: Facet; valueCount: number }[]> {
  return reader.query(
    `SELECT kind AS facet, count(*) AS valueCount FROM tag GROUP BY kind
     UNION ALL SELECT 'personalTag', count(*) FROM personal_tag`,
  );
}
