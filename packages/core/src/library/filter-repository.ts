import { derivePersonalTagId } from '@tuckleaf/domain';
import { normalizeWarning } from '@tuckleaf/domain/archive';
import {
  FACETS,
  isEnumFacet,
  isSingleValued,
  listSelectedValues,
  type EnumFacet,
  type Facet,
  type GroupKey,
  type StoryFilter,
} from '@tuckleaf/domain/filters';
import sql, { join, type Sql } from 'sql-template-tag';

import { buildValueList } from '../database/sql-fragments';

/** A work that was never updated counts as updated when it was published, as on the archive. */
export const UPDATE_DATE = sql`coalesce(story.updated_at, story.published_at, '')`;

/** Each expression gives one of the facet's values, or `''`, and never NULL. */
export const ENUM_FACET_EXPRESSIONS: Record<EnumFacet, Sql> = {
  status: sql`story.status`,
  completion: sql`CASE story.is_complete WHEN 1 THEN 'complete' WHEN 0 THEN 'inProgress' ELSE '' END`,
  crossover: sql`iif(story.fandom_count > 1, 'crossover', 'notCrossover')`,
  userRating: sql`coalesce(CAST(story.user_rating AS TEXT), 'unrated')`,
};

function buildAnyValueCondition(facet: Facet, values: string[]): Sql {
  if (isEnumFacet(facet)) return sql`${ENUM_FACET_EXPRESSIONS[facet]} IN (${join(values)})`;
  if (facet === 'personalTag') {
    return sql`story.id IN (SELECT story_id FROM story_personal_tag
      WHERE personal_tag_id IN ${buildValueList(values.map(derivePersonalTagId))})`;
  }
  const names = facet === 'warning' ? values.map(normalizeWarning) : values;
  return sql`story.key IN (SELECT story_key FROM story_tag WHERE tag_id IN
    (SELECT tag.id FROM tag WHERE tag.kind = ${facet} AND tag.name IN ${buildValueList(names)}))`;
}

function buildFacetConditions(filter: StoryFilter, facet: Facet): Sql[] {
  const included = listSelectedValues(filter, facet, 'include');
  const excluded = listSelectedValues(filter, facet, 'exclude');
  const conditions =
    isSingleValued(facet) && included.length > 0
      ? [buildAnyValueCondition(facet, included)]
      : included.map((value) => buildAnyValueCondition(facet, [value]));
  if (excluded.length > 0) conditions.push(sql`NOT (${buildAnyValueCondition(facet, excluded)})`);
  return conditions;
}

function buildLimitConditions({ minWords, maxWords, updatedFrom, updatedTo }: StoryFilter): Sql[] {
  const conditions: Sql[] = [];
  if (minWords !== null) conditions.push(sql`story.words >= ${minWords}`);
  if (maxWords !== null) conditions.push(sql`story.words <= ${maxWords}`);
  if (updatedFrom !== null) conditions.push(sql`${UPDATE_DATE} >= ${updatedFrom}`);
  if (updatedTo !== null) conditions.push(sql`nullif(${UPDATE_DATE}, '') <= ${updatedTo}`);
  return conditions;
}

function buildGroupCondition({ facet, value }: GroupKey): Sql {
  if (value !== null) return buildAnyValueCondition(facet, [value]);
  if (facet === 'status') return sql`false`;
  return facet === 'personalTag'
    ? sql`story.key NOT IN (SELECT tagged.key FROM story_personal_tag
        CROSS JOIN story AS tagged ON tagged.id = story_id)`
    : sql`NOT EXISTS (SELECT 1 FROM story_tag WHERE story_key = story.key AND tag_kind = ${facet})`;
}

/** Builds the condition on the table `story` for `filter` and `group`. It rejects deleted stories. */
export function buildFilterCondition(filter: StoryFilter, group?: GroupKey): Sql {
  const conditions = [
    sql`story.deleted_at IS NULL`,
    ...buildLimitConditions(filter),
    ...FACETS.flatMap((facet) => buildFacetConditions(filter, facet)),
  ];
  if (group !== undefined) conditions.push(buildGroupCondition(group));
  return join(conditions, ' AND ');
}
