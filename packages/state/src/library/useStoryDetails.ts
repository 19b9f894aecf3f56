import type { RecordContext } from '@tuckleaf/core';
import { findStorySummary, type StorySummary } from '@tuckleaf/core/library';
import { findStory } from '@tuckleaf/core/stories';
import type { Story } from '@tuckleaf/domain';

import { useLocalQuery } from '../useLocalQuery';
import { SUMMARY_TOPICS } from './useLiveQuery';

export type StoryDetails = Story & StorySummary;

async function loadDetails(core: RecordContext, storyId: string): Promise<StoryDetails | null> {
  const [story, summary] = await Promise.all([
    findStory(core.database, storyId),
    findStorySummary(core, storyId),
  ]);
  return story && summary && { ...story, ...summary };
}

export function useStoryDetails(storyId: string, isEnabled = true) {
  return useLocalQuery({
    queryKey: ['storyDetails', storyId],
    topics: SUMMARY_TOPICS,
    queryFn: (core) => loadDetails(core, storyId),
    enabled: isEnabled,
    gcTime: 0,
  });
}
