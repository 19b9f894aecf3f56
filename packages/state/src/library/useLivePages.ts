import { useInfiniteQuery } from '@tanstack/react-query';
import type { ChangeTopic } from '@tuckleaf/core';

import { useCore, type Core } from '../useCore';
import { LIVE_QUERY_OPTIONS } from './useLiveQuery';

interface LivePageOptions<Cursor, Page> {
  queryKey: readonly unknown[];
  /** The pages load again after each commit that changes one of these. */
  topics: readonly ChangeTopic[];
  isEnabled: boolean;
  /** `cursor` is `null` for the first page. */
  loadPage: (core: Core, cursor: Cursor | null) => Promise<Page>;
}

/** Reads from the local library a page at a time. `loadMore` is a list's `onEndReached`. */
export function useLivePages<Cursor, Page extends { nextCursor: Cursor | null }>({
  queryKey,
  topics,
  isEnabled,
  loadPage,
}: LivePageOptions<Cursor, Page>) {
  const core = useCore();
  const result = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(core, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { topics },
    enabled: isEnabled,
    ...LIVE_QUERY_OPTIONS,
  });

  // Fetching a page marks every page as current, so it must not replace a refresh or an error.
  async function loadNextPage() {
    if (!isEnabled || !result.hasNextPage) return;
    const latest = result.isRefetching ? await result.refetch({ cancelRefetch: false }) : result;
    if (!latest.isError) await result.fetchNextPage({ cancelRefetch: false });
  }

  return { result, loadMore: () => void loadNextPage() };
}
