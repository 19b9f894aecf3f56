import { useInfiniteQuery } from '@tanstack/react-query';
import { listStoryPage, type StoryCursor } from '@tuckleaf/core/library';
import type { StoryOrder, StoryQuery } from '@tuckleaf/domain/filters';

import { useCore } from '../useCore';
import { LIVE_QUERY_OPTIONS, MATCH_TOPICS, SUMMARY_TOPICS } from './useLiveQuery';

export function useStoryPages(query: StoryQuery, order: StoryOrder, isEnabled: boolean) {
  const core = useCore();
  const result = useInfiniteQuery({
    queryKey: ['storyPages', query, order],
    queryFn: ({ pageParam }) => listStoryPage(core, { query, order, cursor: pageParam }),
    initialPageParam: null as StoryCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { topics: [...MATCH_TOPICS, ...SUMMARY_TOPICS] },
    enabled: isEnabled,
    ...LIVE_QUERY_OPTIONS,
  });

  async function loadNextPage() {
    if (!result.hasNextPage) return;
    // Fetching a page would cancel a refresh in flight and leave the earlier pages outdated.
    if (result.isRefetching) await result.refetch({ cancelRefetch: false });
    await result.fetchNextPage({ cancelRefetch: false });
  }

  return { result, loadMore: () => void loadNextPage() };
}
