import { useIsFocused } from '@react-navigation/native';
import type { ChangeTopic } from '@tuckleaf/core';
import {
  countNotebookEntries,
  listNotebookOptions,
  listNotebookPage,
  type NotebookCursor,
} from '@tuckleaf/core/notebook';
import type { HighlightColor } from '@tuckleaf/domain';
import type { NotebookFacet, NotebookQuery } from '@tuckleaf/domain/notebook';
import { COLOR_LABELS } from '@tuckleaf/state/annotations/annotation-text';
import { useLivePages } from '@tuckleaf/state/library/useLivePages';
import { LIVE_QUERY_OPTIONS } from '@tuckleaf/state/library/useLiveQuery';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';

const NOTEBOOK_TOPICS: readonly ChangeTopic[] = ['annotations', 'stories'];

/** The tab stays mounted, so it refreshes only while it is focused. */
export function useEntryPages(query: NotebookQuery) {
  return useLivePages({
    queryKey: ['notebookPages', query],
    topics: NOTEBOOK_TOPICS,
    isEnabled: useIsFocused(),
    loadPage: (core, cursor: NotebookCursor | null) => listNotebookPage(core, query, { cursor }),
  });
}

export function useEntryCount(query: NotebookQuery) {
  return useLocalQuery<number>({
    ...LIVE_QUERY_OPTIONS,
    queryKey: ['notebookEntryCount', query],
    topics: NOTEBOOK_TOPICS,
    enabled: useIsFocused(),
    queryFn: (core) => countNotebookEntries(core, query),
  });
}

export function useNotebookOptions(query: NotebookQuery, facet: NotebookFacet) {
  return useLocalQuery({
    queryKey: ['notebookOptions', query, facet],
    topics: NOTEBOOK_TOPICS,
    gcTime: 0,
    async queryFn(core) {
      const options = await listNotebookOptions(core, query, facet);
      if (facet !== 'color') return options;
      return options.map((option) => ({
        ...option,
        label: COLOR_LABELS[option.value as HighlightColor],
      }));
    },
  });
}
