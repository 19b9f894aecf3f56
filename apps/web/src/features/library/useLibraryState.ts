import {
  applyFilter,
  EMPTY_FILTER,
  type LibraryView,
  type StoryFilter,
} from '@tuckleaf/domain/filters';
import { useDebouncedText } from '@tuckleaf/state/library/useDebouncedText';
import { useMemo, useState } from 'react';
import { useLocation, useNavigate } from 'react-router';

import { PATHS } from '../../paths';
import { formatLibraryUrl, parseLibraryUrl, type LibraryState } from './library-url';

export type LibraryControls = ReturnType<typeof useLibraryState>;

/** Reads and writes the library's state in the address. Behind another page it stays as it was. */
export function useLibraryState() {
  const navigate = useNavigate();
  const { pathname, search } = useLocation();
  const isActive = pathname === PATHS.library;
  const [queryString, setQueryString] = useState(isActive ? search : '');
  const { view, searchText } = useMemo(() => parseLibraryUrl(queryString), [queryString]);
  // A navigation is asynchronous, and a field that waited for it would lose its caret position.
  const [typedText, setTypedText] = useState(searchText);

  if (isActive && search !== queryString) {
    setQueryString(search);
    setTypedText(parseLibraryUrl(search).searchText);
  }

  const debouncedText = useDebouncedText(searchText.trim());
  const query = useMemo(
    () => ({ filter: view.filter, searchText: debouncedText }),
    [view.filter, debouncedText],
  );

  function navigateTo(changes: Partial<LibraryState>, replace = false) {
    void navigate(formatLibraryUrl({ view, searchText, ...changes }), { replace });
  }

  return {
    isActive,
    view,
    query,
    typedText,
    setView: (nextView: LibraryView) => navigateTo({ view: nextView }),
    setFilter: (filter: StoryFilter) => navigateTo({ view: applyFilter(view, filter) }),
    clearQuery: () => navigateTo({ view: applyFilter(view, EMPTY_FILTER), searchText: '' }),
    /** A search is one history entry, however many keys it takes. */
    setSearchText(text: string) {
      setTypedText(text);
      navigateTo({ searchText: text }, searchText !== '' && text !== '');
    },
  };
}
