import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import type { ChangeTopic } from '@tuckleaf/core';

import { useCore, type Core } from './useCore';

interface LocalQueryOptions<Data> extends Omit<UseQueryOptions<Data>, 'queryFn' | 'meta'> {
  /** The query runs again after each commit that changes one of these. */
  topics: readonly ChangeTopic[];
  queryFn: (core: Core, signal: AbortSignal) => Promise<Data>;
}

/** Reads from the local library. */
export function useLocalQuery<Data>({
  topics,
  queryFn,
  ...options
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const core = useCore();
  return useQuery({ ...options, meta: { topics }, queryFn: ({ signal }) => queryFn(core, signal) });
}
