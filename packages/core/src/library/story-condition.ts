import type { GroupKey, StoryQuery } from '@tuckleaf/domain/filters';
import { join, type Sql } from 'sql-template-tag';

import type { RecordContext } from '../context';
import { buildFilterCondition } from './filter-repository';
import { updateIndexes } from './search-index';
import { PERSONAL_TAG_INDEX, STORY_INDEX } from './search-index-repository';
import { resolveSearchCondition } from './search-repository';
import { listMatchTerms } from './search-syntax';

/** Updates the indexes that `query` searches, and returns its condition on the table `story`. */
export async function prepareStoryCondition(
  context: RecordContext,
  { filter, searchText }: StoryQuery,
  group?: GroupKey,
): Promise<Sql> {
  const filterCondition = buildFilterCondition(filter, group);
  const terms = listMatchTerms(searchText);
  if (terms.length === 0) return filterCondition;
  await updateIndexes(context, [STORY_INDEX, PERSONAL_TAG_INDEX]);
  return join([filterCondition, await resolveSearchCondition(context.database, terms)], ' AND ');
}
