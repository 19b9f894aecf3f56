import type { StoryQuery } from '@tuckleaf/domain/filters';
import { useDebouncedText } from '@tuckleaf/state/library/useDebouncedText';
import { useEffect, useMemo } from 'react';

import { setSearchText, useSearchStore } from './search-store';
import { useLibraryView } from './useLibraryView';

/** Returns the Library's filter and search text. The text lasts until the Library unmounts. */
export function useLibraryQuery(): StoryQuery {
  const [{ filter }] = useLibraryView();
  const searchText = useDebouncedText(useSearchStore((state) => state.searchText.trim()));
  useEffect(() => () => setSearchText(''), []);
  return useMemo(() => ({ filter, searchText }), [filter, searchText]);
}
