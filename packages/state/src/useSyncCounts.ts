import { countRefusedRecords, getSyncCounts, type SyncCounts } from '@tuckleaf/core/sync';

import { useLocalQuery } from './useLocalQuery';

export function useSyncCounts(isEnabled = true): SyncCounts | undefined {
  return useLocalQuery({
    queryKey: ['syncCounts'],
    topics: ['sync', 'stories'],
    queryFn: ({ database }) => getSyncCounts(database),
    enabled: isEnabled,
  }).data;
}

export function useRefusedRecordCount(): number {
  const { data: refusedCount = 0 } = useLocalQuery({
    queryKey: ['refusedRecordCount'],
    topics: ['sync'],
    queryFn: ({ database }) => countRefusedRecords(database),
  });
  return refusedCount;
}
