import { useIsFocused } from '@react-navigation/native';
import { getTextIndexCoverage, searchLibraryText } from '@tuckleaf/core/text-search';
import type { StoryQuery } from '@tuckleaf/domain/filters';
import { useLivePages } from '@tuckleaf/state/library/useLivePages';
import { MATCH_TOPICS } from '@tuckleaf/state/library/useLiveQuery';

/** Pages through the stories whose text matches `query`, and follows the index as it grows. */
export function useStoryMatches(query: StoryQuery) {
  return useLivePages({
    queryKey: ['storyTextMatches', query],
    topics: [...MATCH_TOPICS, 'versions', 'textIndex'],
    // Under an open Reader, a search would delay its queries.
    isEnabled: useIsFocused(),
    loadPage: async (core, cursor: number | null) => ({
      // Read first, so that it never claims a story that was indexed after the search.
      coverage: await getTextIndexCoverage(core, query.filter),
      ...(await searchLibraryText(core, query, { cursor })),
    }),
  });
}
