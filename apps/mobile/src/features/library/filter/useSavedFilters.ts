import { listSavedFilters } from '@tuckleaf/core/saved-filters';
import type { SavedFilter } from '@tuckleaf/domain/filters';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

export function useSavedFilters(): SavedFilter[] {
  const { data: savedFilters = [] } = useLocalQuery({
    queryKey: ['savedFilters'],
    topics: ['savedFilters'],
    queryFn: (core) => listSavedFilters(core.database),
  });
  return savedFilters;
}
