import { openStory } from '@tuckleaf/core/reading';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { useId } from 'react';

/** Loads a story once for each mount. No commit refreshes it, so an open page never moves. */
export function useOpenedStory(storyId: string, versionId: string | undefined) {
  return useLocalQuery({
    queryKey: ['openedStory', useId(), storyId, versionId],
    topics: [],
    gcTime: 0,
    queryFn: (core) => openStory(core, storyId, versionId),
  });
}
