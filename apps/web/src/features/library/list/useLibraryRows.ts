import { getStoryOrder } from '@tuckleaf/domain/filters';
import { buildGroupRows, buildStoryRows } from '@tuckleaf/state/library/library-rows';
import { useStoryGroups } from '@tuckleaf/state/library/useStoryGroups';
import { useStoryPages } from '@tuckleaf/state/library/useStoryPages';
import { useMemo } from 'react';

import type { LibraryControls } from '../useLibraryState';

export function useLibraryRows({ query, view, isActive }: LibraryControls, columnCount: number) {
  const isGrouped = view.groupBy !== null;
  const pages = useStoryPages(query, getStoryOrder(view), isActive && !isGrouped);
  const groups = useStoryGroups(query, view, isActive && isGrouped);
  const { result, loadMore } = isGrouped ? groups : pages;
  const { data } = result;
  const rows = useMemo(
    () =>
      data &&
      ('pages' in data
        ? buildStoryRows(data.pages, columnCount)
        : buildGroupRows(data.sections, columnCount)),
    [data, columnCount],
  );
  return { rows, result, loadMore, setStoryLimit: groups.setStoryLimit };
}
