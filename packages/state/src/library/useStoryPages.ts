import { listStoryPage, type StoryCursor } from '@tuckleaf/core/library';
import type { StoryOrder, StoryQuery } from '@tuckleaf/domain/filters';

import { useLivePages } from './useLivePages';
import { MATCH_TOPICS, SUMMARY_TOPICS } from './useLiveQuery';

export function useStoryPages(query: StoryQuery, order: StoryOrder, isEnabled: boolean) {
  return useLivePages({
    queryKey: ['storyPages', query, order],
    topics: [...MATCH_TOPICS, ...SUMMARY_TOPICS],
    isEnabled,
    loadPage: (core, cursor: StoryCursor | null) => listStoryPage(core, { query, order, cursor }),
  });
}
