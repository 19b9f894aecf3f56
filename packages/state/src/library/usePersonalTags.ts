import { listPersonalTags, listPersonalTagsOfStories } from '@tuckleaf/core/personal-tags';

import { useLocalQuery } from '../useLocalQuery';

/** Loads every personal tag, or only those of `storyIds`. */
export function usePersonalTags(storyIds?: readonly string[]) {
  return useLocalQuery({
    queryKey: ['personalTags', storyIds],
    topics: ['personalTags', 'stories'],
    queryFn: ({ database }) =>
      storyIds ? listPersonalTagsOfStories(database, storyIds) : listPersonalTags(database),
    gcTime: 0,
  });
}
