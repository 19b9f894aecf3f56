import {
  isQueryEmpty,
  type GroupKey,
  type StoryOrder,
  type StoryQuery,
} from '@tuckleaf/domain/filters';

import type { RecordContext } from '../context';
import { buildStoryCondition } from './filter-repository';
import { prepareSearch } from './search-index';
import {
  selectLibrarySize,
  selectStoryCount,
  selectStoryIds,
  selectStoryPage,
  selectSummary,
  selectSummaryToContinue,
  type StoryCursor,
  type StoryPage,
  type StorySummary,
} from './summary-repository';

/** Fills whole rows of a grid of two to six columns. */
export const STORY_PAGE_SIZE = 60;

interface StoryPageRequest {
  query: StoryQuery;
  order: StoryOrder;
  group?: GroupKey;
  /** The `nextCursor` of the previous page. */
  cursor?: StoryCursor | null;
  limit?: number;
}

export async function listStoryPage(
  context: RecordContext,
  { query, order, group, cursor = null, limit = STORY_PAGE_SIZE }: StoryPageRequest,
): Promise<StoryPage> {
  await prepareSearch(context, query.searchText);
  return selectStoryPage(context.database, buildStoryCondition(query, group), order, cursor, limit);
}

export async function countStories(
  context: RecordContext,
  query: StoryQuery,
  group?: GroupKey,
): Promise<number> {
  if (group === undefined && isQueryEmpty(query)) return selectLibrarySize(context.database);
  await prepareSearch(context, query.searchText);
  return selectStoryCount(context.database, buildStoryCondition(query, group));
}

export async function listStoryIds(context: RecordContext, query: StoryQuery): Promise<string[]> {
  await prepareSearch(context, query.searchText);
  return selectStoryIds(context.database, buildStoryCondition(query));
}

export function findStorySummary(
  context: RecordContext,
  storyId: string,
): Promise<StorySummary | null> {
  return selectSummary(context.database, storyId);
}

/** Returns the last opened story that is still being read and has its file on this device. */
export function findStoryToContinue(context: RecordContext): Promise<StorySummary | null> {
  return selectSummaryToContinue(context.database);
}
