import { keepPreviousData } from '@tanstack/react-query';
import type { ChangeTopic } from '@tuckleaf/core';
import { countStories } from '@tuckleaf/core/library';
import type { StoryQuery } from '@tuckleaf/domain/filters';

import type { Core } from '../useCore';
import { useLocalQuery } from '../useLocalQuery';

/** The changes that can alter which stories match a query. */
export const MATCH_TOPICS: readonly ChangeTopic[] = ['stories', 'personalTags', 'annotations'];
/** The changes that can alter a story's card. */
export const SUMMARY_TOPICS: readonly ChangeTopic[] = ['stories', 'progress', 'versions'];

/** For a key that changes as the user types or filters: it keeps the last result on screen. */
export const LIVE_QUERY_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0 };

export function useLiveQuery<Data>(
  queryKey: readonly unknown[],
  queryFn: (core: Core) => Promise<Data>,
  isEnabled = true,
) {
  return useLocalQuery<Data>({
    ...LIVE_QUERY_OPTIONS,
    queryKey,
    queryFn,
    topics: MATCH_TOPICS,
    enabled: isEnabled,
  });
}

export function useStoryCount(query: StoryQuery) {
  return useLiveQuery(['storyCount', query], (core) => countStories(core, query));
}
