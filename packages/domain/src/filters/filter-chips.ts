import { formatCalendarDate, formatCount } from '../format';
import {
  getValueKey,
  getValueLabel,
  isEnumFacet,
  type Facet,
  type FacetCount,
  type FacetValue,
} from './facets';
import { getValueMode, isSameValue, setValueMode } from './filter-operations';
import { matchesSearchText } from './search-text';
import type { FilterMode, StoryFilter } from './story-filter';

/** One condition of a filter, as a removable chip. */
interface FilterChip {
  key: string;
  label: string;
  mode: FilterMode;
  remainingFilter: StoryFilter;
}

/** One value that a filter form offers. */
export interface FacetOption extends FacetValue {
  label: string;
  mode: FilterMode | null;
  /** `null` for an excluded value, and for a selected value that was not counted. */
  storyCount: number | null;
}

export function listFilterChips(filter: StoryFilter): FilterChip[] {
  const chips: FilterChip[] = filter.selections.map((selection) => ({
    key: getValueKey(selection),
    label: getValueLabel(selection),
    mode: selection.mode,
    remainingFilter: setValueMode(filter, selection, null),
  }));
  const addLimitChip = (key: Exclude<keyof StoryFilter, 'selections'>, label: string) =>
    chips.push({ key, label, mode: 'include', remainingFilter: { ...filter, [key]: null } });

  const { minWords, maxWords, updatedFrom, updatedTo } = filter;
  if (minWords !== null) addLimitChip('minWords', `At least ${formatCount(minWords, 'word')}`);
  if (maxWords !== null) addLimitChip('maxWords', `At most ${formatCount(maxWords, 'word')}`);
  if (updatedFrom) addLimitChip('updatedFrom', `Updated from ${formatCalendarDate(updatedFrom)}`);
  if (updatedTo) addLimitChip('updatedTo', `Updated until ${formatCalendarDate(updatedTo)}`);
  return chips;
}

/** Returns the counted values of `facet`, after any other selected ones that match `nameText`. */
export function listFacetOptions(
  filter: StoryFilter,
  facet: Facet,
  counts: readonly FacetCount[],
  nameText = '',
): FacetOption[] {
  const facetCounts = counts.filter(
    (count) => count.facet === facet && getValueMode(filter, count) !== 'exclude',
  );
  const uncountedValues = filter.selections
    .filter((selection) => selection.facet === facet)
    .filter((selection) => !facetCounts.some((count) => isSameValue(count, selection)))
    .filter((selection) => matchesSearchText(getValueLabel(selection), nameText))
    .map(({ value }) => ({ facet, value, storyCount: null }));

  return [...uncountedValues, ...facetCounts].map((option) => ({
    ...option,
    label: getValueLabel(option),
    mode: getValueMode(filter, option),
  }));
}

/** The values to count for an overview: enough for every rating, warning and category. */
export const OVERVIEW_VALUE_LIMIT = 6;
const OPEN_FACET_VALUE_LIMIT = 4;
const CLOSED_TAG_FACETS: readonly Facet[] = ['rating', 'warning', 'category'];

/** Shortens one facet's options to the selected values and the most frequent others. */
export function listOverviewOptions(options: readonly FacetOption[]): FacetOption[] {
  return options.filter(({ facet, mode, storyCount }, index) => {
    if (mode !== null || isEnumFacet(facet)) return true;
    return (
      storyCount !== 0 && (index < OPEN_FACET_VALUE_LIMIT || CLOSED_TAG_FACETS.includes(facet))
    );
  });
}

/** Returns `Kael/Irin · Complete · without Major Character Death`. */
export function describeFilter(filter: StoryFilter): string {
  return listFilterChips(filter)
    .map(({ label, mode }) => (mode === 'exclude' ? `without ${label}` : label))
    .join(' · ');
}
