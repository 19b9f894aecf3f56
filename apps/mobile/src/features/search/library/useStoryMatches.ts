import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { getTextIndexCoverage, searchLibraryText } from '@tuckleaf/core/text-search';
import type { StoryQuery } from '@tuckleaf/domain/filters';
import { LIVE_QUERY_OPTIONS, MATCH_TOPICS } from '@tuckleaf/state/library/useLiveQuery';
import { useCore } from '@tuckleaf/state/useCore';

/** Pages through the stories whose text matches `query`, and follows the index as it grows. */
export function useStoryMatches(query: StoryQuery) {
  const core = useCore();
  return useInfiniteQuery({
    ...LIVE_QUERY_OPTIONS,
    queryKey: ['storyTextMatches', query],
    meta: { topics: [...MATCH_TOPICS, 'versions', 'textIndex'] },
    // Under an open Reader, a search would delay its queries.
    enabled: useIsFocused(),
    initialPageParam: null as number | null,
    queryFn: async ({ pageParam: cursor }) => ({
      // Read first, so that it never claims a story that was indexed after the search.
      coverage: await getTextIndexCoverage(core, query.filter),
      ...(await searchLibraryText(core, query, { cursor })),
    }),
    getNextPageParam: (page) => page.nextCursor,
  });
}
