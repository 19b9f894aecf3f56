import {
  isQueryEmpty,
  type GroupKey,
  type StoryOrder,
  type StoryQuery,
} from '@tuckleaf/domain/filters';

import type { RecordContext } from '../context';
import { prepareStoryCondition } from './story-condition';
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
  const condition = await prepareStoryCondition(context, query, group);
  return selectStoryPage(context.database, condition, order, cursor, limit);
}

export async function countStories(
  context: RecordContext,
  query: StoryQuery,
  group?: GroupKey,
): Promise<number> {
  if (group === undefined && isQueryEmpty(query)) return selectLibrarySize(context.database);
  return selectStoryCount(context.database, await prepareStoryCondition(context, query, group));
}

export async function listStoryIds(context: RecordContext, query: StoryQuery): Promise<string[]> {
  return selectStoryIds(context.database, await prepareStoryCondition(context, query));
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
