import { z } from 'zod';

import { getValueLabel, type Facet, type FacetValue } from './facets';
import { createValueFilter, listSelectedValues } from './filter-operations';
import { EMPTY_FILTER, storyFilterSchema, type StoryFilter } from './story-filter';

export const SORT_FIELDS = ['recentlyRead', 'added', 'updated', 'title', 'words'] as const;
export type SortField = (typeof SORT_FIELDS)[number];

export const SORT_DIRECTIONS = ['descending', 'ascending'] as const;
type SortDirection = (typeof SORT_DIRECTIONS)[number];

export const GROUP_FACETS = [
  'status',
  'fandom',
  'freeform',
  'personalTag',
  'relationship',
  'series',
  'author',
] as const satisfies readonly Facet[];
export type GroupFacet = (typeof GROUP_FACETS)[number];

const storySortSchema = z.object({
  field: z.enum(SORT_FIELDS),
  direction: z.enum(SORT_DIRECTIONS),
});
export type StorySort = z.infer<typeof storySortSchema>;

/** A sort that the user chose, or the part order of one series. */
export type StoryOrder = StorySort | { field: 'seriesPart'; seriesName: string };

export const libraryViewSchema = z.object({
  filter: storyFilterSchema,
  sort: storySortSchema,
  /** Whether a filter that includes a series is shown in part order instead of `sort`. */
  prefersPartOrder: z.boolean(),
  groupBy: z.enum(GROUP_FACETS).nullable(),
  layout: z.enum(['list', 'grid']),
});
export type LibraryView = z.infer<typeof libraryViewSchema>;

export const DEFAULT_LIBRARY_VIEW: LibraryView = {
  filter: EMPTY_FILTER,
  sort: { field: 'recentlyRead', direction: 'descending' },
  prefersPartOrder: true,
  groupBy: null,
  layout: 'list',
};

/** `value` is `null` for the stories that have no value of `facet`. */
export interface GroupKey {
  facet: GroupFacet;
  value: string | null;
}

export interface StoryGroup extends GroupKey {
  storyCount: number;
}

export const SORT_FIELD_LABELS: Record<StoryOrder['field'], string> = {
  recentlyRead: 'Recently read',
  added: 'Date added',
  updated: 'Date updated',
  title: 'Title',
  words: 'Words',
  seriesPart: 'Series order',
};

interface DirectionOption {
  value: SortDirection;
  label: string;
}

const DATE_DIRECTIONS: [DirectionOption, DirectionOption] = [
  { value: 'descending', label: 'Newest first' },
  { value: 'ascending', label: 'Oldest first' },
];

/** The directions of each sort, the default first. */
export const SORT_DIRECTION_OPTIONS: Record<SortField, [DirectionOption, DirectionOption]> = {
  recentlyRead: DATE_DIRECTIONS,
  added: DATE_DIRECTIONS,
  updated: DATE_DIRECTIONS,
  title: [
    { value: 'ascending', label: 'A to Z' },
    { value: 'descending', label: 'Z to A' },
  ],
  words: [
    { value: 'descending', label: 'Longest first' },
    { value: 'ascending', label: 'Shortest first' },
  ],
};

export const GROUP_FACET_LABELS: Record<GroupFacet, string> = {
  status: 'Status',
  fandom: 'Fandom',
  freeform: 'Tag',
  personalTag: 'Personal tag',
  relationship: 'Ship',
  series: 'Series',
  author: 'Author',
};

export function getGroupLabel({ facet, value }: GroupKey): string {
  if (value === null) return `No ${GROUP_FACET_LABELS[facet].toLowerCase()}`;
  return getValueLabel({ facet, value });
}

export function getDefaultSort(field: SortField): StorySort {
  return { field, direction: SORT_DIRECTION_OPTIONS[field][0].value };
}

export function findIncludedSeries(filter: StoryFilter): string | null {
  return listSelectedValues(filter, 'series', 'include')[0] ?? null;
}

/** Returns the order of the view's stories, or of those in `group`. */
export function getStoryOrder(view: LibraryView, group?: GroupKey): StoryOrder {
  const groupSeries = group?.facet === 'series' ? group.value : null;
  const filterSeries = view.prefersPartOrder ? findIncludedSeries(view.filter) : null;
  const seriesName = groupSeries ?? filterSeries;
  return seriesName === null ? view.sort : { field: 'seriesPart', seriesName };
}

export function applySort(view: LibraryView, sort: StorySort): LibraryView {
  return { ...view, sort, prefersPartOrder: false };
}

/** Replaces the view's filter. A newly included series starts in part order. */
export function applyFilter(view: LibraryView, filter: StoryFilter): LibraryView {
  const isOtherSeries = findIncludedSeries(filter) !== findIncludedSeries(view.filter);
  return { ...view, filter, prefersPartOrder: view.prefersPartOrder || isOtherSeries };
}

/** Returns the ungrouped view of every story with one tag, author or series. */
export function applyValueFilter(view: LibraryView, facetValue: FacetValue): LibraryView {
  return { ...view, filter: createValueFilter(facetValue), groupBy: null, prefersPartOrder: true };
}
