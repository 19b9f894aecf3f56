export const NOTEBOOK_FACETS = ['story', 'fandom', 'color'] as const;
export type NotebookFacet = (typeof NOTEBOOK_FACETS)[number];

export interface NotebookFacetValue {
  /** A story's id, a fandom's name or a `HighlightColor`. */
  value: string;
  label: string;
}

export type NotebookFilter = Partial<Record<NotebookFacet, NotebookFacetValue>>;

export interface NotebookQuery {
  filter: NotebookFilter;
  searchText: string;
}

export const EMPTY_NOTEBOOK_QUERY: NotebookQuery = { filter: {}, searchText: '' };
