import { TAG_FACETS, type FacetCount, type TagFacet } from '@tuckleaf/domain/filters';
import sql, { type Sql } from 'sql-template-tag';

import type { SqlReader } from '../database/database';
import { buildValueList, querySql } from '../database/sql-fragments';
import { buildMembershipTest, type MatchingStories } from './facet-repository';
import { buildMatchExpression } from './search-syntax';

/** Below this share of the library, reading the matching stories' tags is the faster plan. */
const BY_STORY_MAX_SHARE = 0.08;
/** A filter removes some of the library's popular tags, so more than `limit` are counted first. */
const EXTRA_POPULAR_COUNT = 16;

/** The order of the index `tag_by_link_count`, which also breaks ties between equal counts. */
const POPULARITY_ORDER = sql`link_count DESC, name COLLATE NOCASE, id`;

/** Seeking one link costs as much as scanning about this many. */
const SEEK_COST = 6;

interface TagCountRequest {
  facets: readonly TagFacet[];
  /** Selects tags by name; `''` selects all. */
  nameText: string;
  /** The most values to return for each facet. */
  limit: number;
}

/** Counts a tag's links to the matching stories, by one seek for each story or by one scan. */
function buildLinkCount(matching: MatchingStories): Sql {
  const isMatching = buildMembershipTest(matching, sql`story_key`);
  return sql`iif(tag.link_count > ${matching.storyCount * SEEK_COST},
    (SELECT count(*) FROM story_tag WHERE tag_id = tag.id AND story_key IN matching),
    (SELECT count(*) FROM story_tag WHERE tag_id = tag.id AND ${isMatching}))`;
}

/**
 * Counts every tag of the matching stories, and adds the popular tags that none of them has. Most
 * tags occur once, and those are looked up only for a kind that has fewer than `limit` without them.
 */
function buildCountsByStory({ facets, limit }: TagCountRequest, nameCondition: Sql): Sql {
  // Without a condition on the kind, each story takes one seek instead of one for each kind.
  const kindCondition = facets.length === TAG_FACETS.length ? sql`true` : sql`tag_kind IN facet`;
  return sql`WITH linked AS MATERIALIZED (
        SELECT tag_id, count(*) AS story_count FROM story_tag
        WHERE story_key IN matching AND ${kindCondition}
        GROUP BY tag_id HAVING story_count > 1 OR tag_id IN (SELECT id FROM popular)),
      frequent AS MATERIALIZED (
        SELECT tag.*, story_count FROM linked CROSS JOIN tag ON tag.id = tag_id
          WHERE ${nameCondition}
        UNION ALL SELECT *, 0 FROM popular WHERE id NOT IN (SELECT tag_id FROM linked))
    SELECT * FROM frequent
    UNION ALL SELECT tag.*, 1 FROM story_tag CROSS JOIN tag ON tag.id = tag_id
      WHERE story_key IN matching
        AND tag_kind IN (SELECT kind FROM frequent GROUP BY kind
          HAVING sum(story_count > 0) < ${limit} AND count(*) >= ${limit + EXTRA_POPULAR_COUNT})
        AND tag_id NOT IN (SELECT id FROM frequent) AND ${nameCondition}`;
}

/**
 * Counts the popular tags first. The count at rank `limit` is a threshold that any other tag of
 * the kind must exceed, and a tag cannot match more stories than it has links. That usually leaves
 * few tags to count. Where it leaves many, the kind is counted from the matching stories instead.
 */
function buildCountsByThreshold(matching: MatchingStories, nameCondition: Sql, limit: number): Sql {
  const linkCount = buildLinkCount(matching);
  const isCandidate = sql`${nameCondition} AND tag.id NOT IN (SELECT id FROM popular)`;
  return sql`WITH popular_counted AS MATERIALIZED (
        SELECT tag.*, ${linkCount} AS story_count FROM popular AS tag),
      lowest AS MATERIALIZED (
        SELECT kind, (SELECT story_count FROM popular_counted WHERE +kind = facet.kind
          ORDER BY story_count DESC LIMIT 1 OFFSET ${limit - 1}) AS threshold FROM facet),
      bound AS MATERIALIZED (
        SELECT *, (SELECT 1 FROM tag WHERE tag.kind = lowest.kind AND link_count > threshold
          LIMIT 1 OFFSET ${matching.storyCount}) IS NOT NULL AS has_many_candidates
        FROM lowest)
    SELECT * FROM popular_counted
    UNION ALL SELECT tag.*, ${linkCount}
      FROM bound CROSS JOIN tag ON tag.kind = bound.kind AND tag.link_count > threshold
      WHERE NOT has_many_candidates AND ${isCandidate}
    UNION ALL SELECT tag.*, story_count FROM (
        SELECT tag_id, count(*) AS story_count
        FROM bound CROSS JOIN story_tag ON story_key IN matching AND tag_kind = bound.kind
        WHERE has_many_candidates GROUP BY +tag_id HAVING story_count > threshold
      ) CROSS JOIN tag ON tag.id = tag_id WHERE ${isCandidate}`;
}

function buildCounts(matching: MatchingStories, request: TagCountRequest, nameCondition: Sql): Sql {
  if (matching.share === 1) return sql`SELECT *, link_count AS story_count FROM popular`;
  if (matching.share < BY_STORY_MAX_SHARE) return buildCountsByStory(request, nameCondition);
  return buildCountsByThreshold(matching, nameCondition, request.limit);
}

/** Returns the most frequent tags of each facet among the matching stories, zero counts last. */
export function selectTagCounts(
  reader: SqlReader,
  matching: MatchingStories,
  request: TagCountRequest,
): Promise<FacetCount[]> {
  const { facets, nameText, limit } = request;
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
            ORDER BY ${POPULARITY_ORDER} LIMIT ${limit + EXTRA_POPULAR_COUNT})),
        counted AS MATERIALIZED (${buildCounts(matching, request, nameCondition)})
      SELECT facet.kind AS facet, entry.value ->> 0 AS value, entry.value ->> 1 AS storyCount
      FROM facet CROSS JOIN json_each((
        SELECT json_group_array(json_array(name, story_count)) FROM (
          SELECT name, story_count FROM counted WHERE +counted.kind = facet.kind
          ORDER BY story_count DESC, ${POPULARITY_ORDER} LIMIT ${limit}))) AS entry
      ORDER BY entry.key`,
  );
}
