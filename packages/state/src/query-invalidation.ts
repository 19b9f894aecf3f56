import type { Query, QueryClient } from '@tanstack/react-query';
import type { Database } from '@tuckleaf/core';

/** A queue of imports commits many times a second; screens refresh at most this often. */
const REFRESH_INTERVAL_MS = 100;

/** Invalidates the queries whose topics a commit changed. Returns the function that stops it. */
export function invalidateOnChanges(queryClient: QueryClient, database: Database): () => void {
  const outdatedQueries = new Set<Query>();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function refreshQueries(): void {
    timeoutId = undefined;
    if (outdatedQueries.size === 0) return;
    timeoutId = setTimeout(refreshQueries, REFRESH_INTERVAL_MS);

    // A fetch in flight may have read its rows before the commit. Cancelling it would starve a
    // slow query during a burst of commits, so it stays outdated until it has finished.
    const idleQueries = [...outdatedQueries].filter(
      ({ state }) => state.fetchStatus !== 'fetching',
    );
    for (const query of idleQueries) outdatedQueries.delete(query);
    void queryClient.invalidateQueries({ predicate: (query) => idleQueries.includes(query) });
  }

  const unsubscribe = database.subscribe((changedTopics) => {
    for (const query of queryClient.getQueryCache().getAll()) {
      if (query.meta?.topics?.some((topic) => changedTopics.has(topic))) outdatedQueries.add(query);
    }
    if (timeoutId === undefined) refreshQueries();
  });

  return () => {
    unsubscribe();
    clearTimeout(timeoutId);
  };
}
