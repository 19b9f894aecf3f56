import { z } from 'zod';

import { FACETS } from './facets';

export const FILTER_MODES = ['include', 'exclude'] as const;
export type FilterMode = (typeof FILTER_MODES)[number];

export const FILTER_MODE_LABELS: Record<FilterMode, string> = {
  include: 'Include',
  exclude: 'Exclude',
};

const facetSelectionSchema = z.object({
  facet: z.enum(FACETS),
  value: z.string(),
  mode: z.enum(FILTER_MODES),
});
export type FacetSelection = z.infer<typeof facetSelectionSchema>;

/**
 * Included values must all match, except within a single-valued facet, where any one does. An
 * excluded value always rejects a story. The word and date limits are inclusive.
 */
export const storyFilterSchema = z.object({
  selections: z.array(facetSelectionSchema),
  minWords: z.int().nonnegative().nullable(),
  maxWords: z.int().nonnegative().nullable(),
  updatedFrom: z.iso.date().nullable(),
  updatedTo: z.iso.date().nullable(),
});
export type StoryFilter = z.infer<typeof storyFilterSchema>;

export const EMPTY_FILTER: StoryFilter = {
  selections: [],
  minWords: null,
  maxWords: null,
  updatedFrom: null,
  updatedTo: null,
};

/** Selects the stories that match both `filter` and `searchText`. */
export interface StoryQuery {
  filter: StoryFilter;
  searchText: string;
}

export const EMPTY_QUERY: StoryQuery = { filter: EMPTY_FILTER, searchText: '' };

export const savedFilterSchema = z.object({ name: z.string().min(1), filter: storyFilterSchema });
export type SavedFilter = z.infer<typeof savedFilterSchema>;
