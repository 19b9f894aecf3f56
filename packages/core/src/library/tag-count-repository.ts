import type { FacetCount, TagFacet } from '@tuckleaf/domain/filters';
import sql, { type Sql } from 'sql-template-tag';

import type { SqlReader } from '../database/database';
import { querySql } from './fragment-sql';
import { buildMatchExpression } from './search-syntax';

/** Below this share of the library, reading the matching stories' tags is the faster plan. */
const NARROW_SHARE = 0.1;

export interface TagCountRequest {
  facets: readonly TagFacet[];
  /** Selects the stories to count. */
  condition: Sql;
  /** Selects tags by name; `''` selects all. */
  nameText: string;
  /** The most values to return for each facet. */
  limit: number;
}

/** The order of the index `tag_by_link_count`, which also breaks ties between equal counts. */
const POPULARITY_ORDER = sql`link_count DESC, name COLLATE NOCASE, id`;

/** The unary plus makes SQLite scan the tag's links instead of seeking each matching story. */
const MATCHING_LINK_COUNT = sql`(SELECT count(*) FROM story_tag
  WHERE tag_id = tag.id AND +story_key IN matching)`;

/** Counts every tag of the matching stories, and adds the popular tags that none of them has. */
function buildCountsByStory(nameCondition: Sql): Sql {
  return sql`counted AS MATERIALIZED (
    SELECT tag.*, story_count FROM (
      SELECT tag_id, sum(weight) AS story_count FROM (
        SELECT tag_id, 1 AS weight FROM matching CROSS JOIN story_tag ON story_key = matching.key
        WHERE +tag_kind IN facet
        UNION ALL SELECT id, 0 FROM popular
      ) GROUP BY tag_id
    ) CROSS JOIN tag ON tag.id = tag_id WHERE ${nameCondition})`;
}

/**
 * Counts the popular tags, then only those others that could outrank one of them: a tag cannot
 * match more stories than it has links, which rules out the long tail without reading it.
 */
function buildCountsByTag(nameCondition: Sql): Sql {
  return sql`popular_counted AS MATERIALIZED (
      SELECT tag.*, ${MATCHING_LINK_COUNT} AS story_count FROM popular AS tag),
    counted AS MATERIALIZED (
      SELECT * FROM popular_counted
      UNION ALL SELECT tag.*, ${MATCHING_LINK_COUNT}
      FROM (SELECT kind, min(story_count) AS threshold FROM popular_counted GROUP BY kind) AS bound
      CROSS JOIN tag ON tag.kind = bound.kind AND tag.link_count > bound.threshold
      WHERE ${nameCondition} AND tag.id NOT IN (SELECT id FROM popular))`;
}

/** Returns the most frequent tags of each facet among the matching stories, zero counts last. */
export async function selectTagCounts(
  reader: SqlReader,
  { facets, condition, nameText, limit }: TagCountRequest,
): Promise<FacetCount[]> {
  const matchExpression = buildMatchExpression(nameText);
  const nameCondition =
    matchExpression === null
      ? sql`true`
      : sql`+tag.id IN (SELECT rowid FROM tag_search(${matchExpression}))`;
  const [matching] = await querySql<{ keysJson: string; isNarrow: number }>(
    reader,
    sql`SELECT json_group_array(key) AS keysJson,
        count(*) < ${NARROW_SHARE} * (SELECT count(*) FROM story) AS isNarrow
      FROM story WHERE ${condition}`,
  );
  if (matching === undefined) return [];

  return querySql<FacetCount>(
    reader,
    sql`WITH matching (key) AS (SELECT value FROM json_each(${matching.keysJson})),
        facet (kind) AS (SELECT value FROM json_each(${JSON.stringify(facets)})),
        popular AS MATERIALIZED (
          SELECT chosen.* FROM facet CROSS JOIN tag AS chosen ON chosen.id IN (
            SELECT id FROM tag WHERE tag.kind = facet.kind AND ${nameCondition}
            ORDER BY ${POPULARITY_ORDER} LIMIT ${limit})),
        ${(matching.isNarrow ? buildCountsByStory : buildCountsByTag)(nameCondition)}
      SELECT facet.kind AS facet, entry.value ->> 0 AS value, entry.value ->> 1 AS storyCount
      FROM facet CROSS JOIN json_each((
        SELECT json_group_array(json_array(name, story_count)) FROM (
          SELECT name, story_count FROM counted WHERE +counted.kind = facet.kind
          ORDER BY story_count DESC, ${POPULARITY_ORDER} LIMIT ${limit}))) AS entry
      ORDER BY entry.key`,
  );
}
