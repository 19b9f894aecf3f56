import { listPersonalTags, listPersonalTagsOfStories } from '@tuckleaf/core/personal-tags';

import { useLocalQuery } from '../useLocalQuery';

/**
 * Loads every personal tag, or only those of `storyIds`. Each render hashes the query's key, so a
 * caller with thousands of ids passes a `cacheKey` that identifies them.
 */
export function usePersonalTags(storyIds?: readonly string[], cacheKey?: string) {
  return useLocalQuery({
    queryKey: ['personalTags', cacheKey ?? storyIds],
    topics: ['personalTags', 'stories'],
    queryFn: ({ database }) =>
      storyIds ? listPersonalTagsOfStories(database, storyIds) : listPersonalTags(database),
    gcTime: 0,
  });
}
