import { getStoryOrder } from '@tuckleaf/domain/filters';
import {
  buildGroupRows,
  buildStoryRows,
  type LibraryRow,
} from '@tuckleaf/state/library/library-rows';
import { useStoryGroups } from '@tuckleaf/state/library/useStoryGroups';
import { useStoryPages } from '@tuckleaf/state/library/useStoryPages';
import { useMemo } from 'react';

import type { LibraryControls } from '../useLibraryState';

export type LibraryContent = ReturnType<typeof useLibraryContent>;

/** Loads the matching stories, as pages or as groups. */
export function useLibraryContent({ query, view, isActive }: LibraryControls) {
  const isGrouped = view.groupBy !== null;
  const pages = useStoryPages(query, getStoryOrder(view), isActive && !isGrouped);
  const groups = useStoryGroups(query, view, isActive && isGrouped);
  const { result, loadMore } = isGrouped ? groups : pages;
  const isLoading = result.isPending || result.isPlaceholderData;
  return { result, isLoading, loadMore, setStoryLimit: groups.setStoryLimit };
}

export function useLibraryRows(
  { result: { data } }: LibraryContent,
  columnCount: number,
): LibraryRow[] {
  return useMemo(() => {
    if (!data) return [];
    return 'pages' in data
      ? buildStoryRows(data.pages, columnCount)
      : buildGroupRows(data.sections, columnCount);
  }, [data, columnCount]);
}
