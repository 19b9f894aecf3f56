import { useIsFocused } from '@react-navigation/native';
import { getSyncCounts, type SyncCounts } from '@tuckleaf/core/sync';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

export function useSyncCounts(): SyncCounts | undefined {
  return useLocalQuery({
    queryKey: ['syncCounts'],
    topics: ['sync', 'stories'],
    queryFn: (core) => getSyncCounts(core.database),
    enabled: useIsFocused(),
  }).data;
}
