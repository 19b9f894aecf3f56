import { useIsFocused } from '@react-navigation/native';
import { getStoryOrder, type LibraryView, type StoryQuery } from '@tuckleaf/domain/filters';
import { buildGroupRows, buildStoryRows } from '@tuckleaf/state/library/library-rows';
import { useStoryGroups } from '@tuckleaf/state/library/useStoryGroups';
import { useStoryPages } from '@tuckleaf/state/library/useStoryPages';
import { useMemo } from 'react';

/** Returns the list's rows, grouped or not. They refresh only while the Library is on screen. */
export function useLibraryRows(query: StoryQuery, view: LibraryView, columnCount: number | null) {
  const isFocused = useIsFocused();
  const isGrouped = view.groupBy !== null;
  const pages = useStoryPages(query, getStoryOrder(view), isFocused && !isGrouped);
  const groups = useStoryGroups(query, view, isFocused && isGrouped);
  const storyPages = pages.result.data?.pages;
  const sections = groups.result.data?.sections;

  const rows = useMemo(
    () =>
      isGrouped
        ? sections && buildGroupRows(sections, columnCount)
        : storyPages && buildStoryRows(storyPages, columnCount),
    [isGrouped, sections, storyPages, columnCount],
  );

  const { result, loadMore } = isGrouped ? groups : pages;
  return {
    rows: result.isError ? undefined : rows,
    isError: result.isError,
    retry: () => void result.refetch(),
    loadMore,
    setStoryLimit: groups.setStoryLimit,
  };
}
