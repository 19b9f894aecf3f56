import { TAG_FACETS, type FacetCount, type TagFacet } from '@tuckleaf/domain/filters';
import sql, { join, raw, type Sql } from 'sql-template-tag';

import type { SqlReader } from '../database/database';
import { buildValueList, querySql, queryValues } from '../database/sql-fragments';
import { hasTagDecrements } from '../stories';
import { buildMembershipTest, type MatchingStories } from './facet-repository';
import { buildMatchExpression } from './search-syntax';
import { KIND_BIT_COUNT, listMostLinkedTags } from './tag-histogram';

/** Below this share of the library, reading the matching stories' tags is the faster plan. */
const BY_STORY_MAX_SHARE = 0.12;
/** A filter removes some of the library's popular tags, so more than `limit` are counted first. */
const EXTRA_POPULAR_COUNT = 16;

/** The order of the index `tag_by_link_count`, which also breaks ties between equal counts. */
const POPULARITY_ORDER = sql`link_count DESC, name COLLATE NOCASE, id`;

/** Seeking one link costs as much as scanning about this many. */
const SEEK_COST = 6;

/** `CASE` compares in order, so the kinds that have most of the links come first. */
const KINDS = [...new Set<TagFacet>(['freeform', 'character', 'relationship', ...TAG_FACETS])];
const KIND_INDEX = raw(
  `CASE tag_kind ${KINDS.map((kind, index) => `WHEN '${kind}' THEN ${index}`).join(' ')} END`,
);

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

function buildNameCondition(nameText: string, tagId: Sql = sql`tag.id`): Sql {
  const matchExpression = buildMatchExpression(nameText);
  return matchExpression === null
    ? sql`true`
    : sql`+${tagId} IN (SELECT rowid FROM tag_search(${matchExpression}))`;
}

function selectEncodedLinks(
  reader: SqlReader,
  matching: MatchingStories,
  { facets, nameText }: TagCountRequest,
): Promise<number[]> {
  // Without a condition on the kind, each story takes one seek instead of one for each kind.
  const kindCondition =
    facets.length > TAG_FACETS.length / 2 ? sql`true` : sql`tag_kind IN (${join(facets)})`;
  return queryValues(
    reader,
    sql`SELECT tag_id << ${KIND_BIT_COUNT} | ${KIND_INDEX} AS value FROM story_tag
      WHERE story_key IN ${matching.keyList} AND ${kindCondition}
        AND ${buildNameCondition(nameText, sql`tag_id`)}`,
  );
}

/**
 * Counts every tag of the matching stories, and adds the popular tags as zeros for a kind that has
 * fewer than `limit`. The links are counted in JavaScript, because `GROUP BY` would sort them.
 */
async function resolveCountsByStory(
  reader: SqlReader,
  matching: MatchingStories,
  request: TagCountRequest,
): Promise<Sql> {
  const links = await selectEncodedLinks(reader, matching, request);
  const countsJson = JSON.stringify(listMostLinkedTags(links, request.limit));
  return sql`WITH linked (tag_id, story_count) AS MATERIALIZED (
      SELECT value ->> 0, value ->> 1 FROM json_each(${countsJson}))
    SELECT tag.*, story_count FROM linked CROSS JOIN tag ON tag.id = tag_id
    UNION ALL SELECT *, 0 FROM popular WHERE id NOT IN (SELECT tag_id FROM linked)`;
}

/**
 * Counts the popular tags first. The count at rank `limit` is a threshold that any other tag of
 * the kind must exceed, and a tag cannot match more stories than it has links. That usually leaves
 * few tags to count. Where it leaves many, the kind is counted from the matching stories instead.
 */
function buildCountsByThreshold(
  matching: MatchingStories,
  { nameText, limit }: TagCountRequest,
): Sql {
  const linkCount = buildLinkCount(matching);
  const isCandidate = sql`${buildNameCondition(nameText)} AND tag.id NOT IN (SELECT id FROM popular)`;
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

async function resolveCounts(
  reader: SqlReader,
  matching: MatchingStories,
  request: TagCountRequest,
): Promise<Sql> {
  if (matching.share === 1 && !(await hasTagDecrements(reader))) {
    return sql`SELECT *, link_count AS story_count FROM popular`;
  }
  return matching.share < BY_STORY_MAX_SHARE
    ? resolveCountsByStory(reader, matching, request)
    : buildCountsByThreshold(matching, request);
}

/** Returns the most frequent tags of each facet among the matching stories, zero counts last. */
export async function selectTagCounts(
  reader: SqlReader,
  matching: MatchingStories,
  request: TagCountRequest,
): Promise<FacetCount[]> {
  const { facets, nameText, limit } = request;
  const counts = await resolveCounts(reader, matching, request);
  return querySql<FacetCount>(
    reader,
    sql`WITH matching (key) AS NOT MATERIALIZED ${matching.keyList},
        facet (kind) AS ${buildValueList(facets)},
        popular AS MATERIALIZED (
          SELECT chosen.* FROM facet CROSS JOIN tag AS chosen ON chosen.id IN (
            SELECT id FROM tag WHERE tag.kind = facet.kind AND ${buildNameCondition(nameText)}
            ORDER BY ${POPULARITY_ORDER} LIMIT ${limit + EXTRA_POPULAR_COUNT})),
        counted AS MATERIALIZED (${counts})
      SELECT facet.kind AS facet, entry.value ->> 0 AS value, entry.value ->> 1 AS storyCount
      FROM facet CROSS JOIN json_each((
        SELECT json_group_array(json_array(name, story_count)) FROM (
          SELECT name, story_count FROM counted WHERE +counted.kind = facet.kind
          ORDER BY story_count DESC, ${POPULARITY_ORDER} LIMIT ${limit}))) AS entry
      ORDER BY entry.key`,
  );
}
