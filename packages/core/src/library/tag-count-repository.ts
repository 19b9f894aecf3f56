import type { FacetCount, TagFacet } from '@tuckleaf/domain/filters';
import sql, { type Sql } from 'sql-template-tag';

import type { SqlReader } from '../database/database';
import type { MatchingStories } from './facet-repository';
import { buildValueList, querySql } from './fragment-sql';
import { buildMatchExpression } from './search-syntax';

/** Below this share of the library, reading the matching stories' tags is the faster plan. */
const BY_STORY_MAX_SHARE = 0.02;
/** A filter removes some of the library's popular tags, so more than `limit` are counted first. */
const SPARE_POPULAR_COUNT = 16;

/** The order of the index `tag_by_link_count`, which also breaks ties between equal counts. */
const POPULARITY_ORDER = sql`link_count DESC, name COLLATE NOCASE, id`;

/** The unary plus makes SQLite scan the tag's links instead of seeking each matching story. */
const MATCHING_LINK_COUNT = sql`(SELECT count(*) FROM story_tag
  WHERE tag_id = tag.id AND +story_key IN matching)`;

interface TagCountRequest {
  facets: readonly TagFacet[];
  /** Selects tags by name; `''` selects all. */
  nameText: string;
  /** The most values to return for each facet. */
  limit: number;
}

/** Counts every tag of the matching stories, and adds the popular tags that none of them has. */
function buildCountsByStory(nameCondition: Sql): Sql {
  return sql`SELECT tag.*, story_count FROM (
      SELECT tag_id, sum(weight) AS story_count FROM (
        SELECT tag_id, 1 AS weight FROM matching CROSS JOIN story_tag ON story_key = matching.key
        WHERE +tag_kind IN facet
        UNION ALL SELECT id, 0 FROM popular
      ) GROUP BY tag_id
    ) CROSS JOIN tag ON tag.id = tag_id WHERE ${nameCondition}`;
}

/**
 * Counts the popular tags, then only those others that could be among the first `limit`. A tag
 * cannot match more stories than it has links, so the long tail is never read.
 */
function buildCountsByTag(nameCondition: Sql, limit: number): Sql {
  return sql`WITH popular_counted AS MATERIALIZED (
        SELECT tag.*, ${MATCHING_LINK_COUNT} AS story_count FROM popular AS tag),
      bound AS MATERIALIZED (
        SELECT kind, (SELECT story_count FROM popular_counted WHERE +kind = facet.kind
          ORDER BY story_count DESC LIMIT 1 OFFSET ${limit - 1}) AS threshold FROM facet)
    SELECT * FROM popular_counted
    UNION ALL SELECT tag.*, ${MATCHING_LINK_COUNT}
    FROM bound CROSS JOIN tag ON tag.kind = bound.kind AND tag.link_count > bound.threshold
    WHERE ${nameCondition} AND tag.id NOT IN (SELECT id FROM popular)`;
}

function buildCounts({ share }: MatchingStories, nameCondition: Sql, limit: number): Sql {
  if (share === 1) return sql`SELECT *, link_count AS story_count FROM popular`;
  if (share < BY_STORY_MAX_SHARE) return buildCountsByStory(nameCondition);
  return buildCountsByTag(nameCondition, limit);
}

/** Returns the most frequent tags of each facet among the matching stories, zero counts last. */
export function selectTagCounts(
  reader: SqlReader,
  matching: MatchingStories,
  { facets, nameText, limit }: TagCountRequest,
): Promise<FacetCount[]> {
  const matchExpression = buildMatchExpression(nameText);
  const nameCondition =
    matchExpression === null
      ? sql`true`
      : sql`+tag.id IN (SELECT rowid FROM tag_search(${matchExpression}))`;

  return querySql<FacetCount>(
    reader,
    sql`WITH matching (key) AS NOT MATERIALIZED ${matching.keyList},
        facet (kind) AS ${buildValueList(facets)},
        popular AS MATERIALIZED (
          SELECT chosen.* FROM facet CROSS JOIN tag AS chosen ON chosen.id IN (
            SELECT id FROM tag WHERE tag.kind = facet.kind AND ${nameCondition}
            ORDER BY ${POPULARITY_ORDER} LIMIT ${limit + SPARE_POPULAR_COUNT})),
        counted AS MATERIALIZED (${buildCounts(matching, nameCondition, limit)})
      SELECT facet.kind AS facet, entry.value ->> 0 AS value, entry.value ->> 1 AS storyCount
      FROM facet CROSS JOIN json_each((
        SELECT json_group_array(json_array(name, story_count)) FROM (
          SELECT name, story_count FROM counted WHERE +counted.kind = facet.kind
          ORDER BY story_count DESC, ${POPULARITY_ORDER} LIMIT ${limit}))) AS entry
      ORDER BY entry.key`,
  );
}
