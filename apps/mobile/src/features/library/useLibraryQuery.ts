import type { StoryQuery } from '@tuckleaf/domain/filters';
import { useEffect, useMemo } from 'react';

import { clearSearch, useSearchStore } from './search-store';
import { useLibraryView } from './useLibraryView';

/** Returns the Library's filter and search text. The text lasts until the Library unmounts. */
export function useLibraryQuery(): StoryQuery {
  const [{ filter }] = useLibraryView();
  const searchText = useSearchStore((state) => state.searchText);
  useEffect(() => clearSearch, []);
  return useMemo(() => ({ filter, searchText }), [filter, searchText]);
}
