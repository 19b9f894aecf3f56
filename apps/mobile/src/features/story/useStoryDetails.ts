import { useIsFocused } from '@react-navigation/native';
import type { RecordContext } from '@tuckleaf/core';
import { findStorySummary, type StorySummary } from '@tuckleaf/core/library';
import { findStory } from '@tuckleaf/core/stories';
import type { Story } from '@tuckleaf/domain';

import { useLocalQuery } from '../../state/useLocalQuery';
import { SUMMARY_TOPICS } from '../library/useLiveQuery';

export type StoryDetails = Story & StorySummary;

async function loadDetails(core: RecordContext, storyId: string): Promise<StoryDetails | null> {
  const [story, summary] = await Promise.all([
    findStory(core.database, storyId),
    findStorySummary(core, storyId),
  ]);
  return story && summary && { ...story, ...summary };
}

/** It does not refresh under the Reader, which saves a position on every page turn. */
export function useStoryDetails(storyId: string) {
  return useLocalQuery({
    queryKey: ['storyDetails', storyId],
    topics: SUMMARY_TOPICS,
    queryFn: (core) => loadDetails(core, storyId),
    enabled: useIsFocused(),
    gcTime: 0,
  });
}
