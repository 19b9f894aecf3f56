import { foldName } from '../identity';
import { getValueKey, isSingleValued, type Facet, type FacetValue } from './facets';
import { EMPTY_FILTER, type FilterMode, type StoryFilter, type StoryQuery } from './story-filter';

export function isSameValue(left: FacetValue, right: FacetValue): boolean {
  if (left.facet !== right.facet) return false;
  return left.facet === 'personalTag'
    ? foldName(left.value) === foldName(right.value)
    : left.value === right.value;
}

export function getValueMode(filter: StoryFilter, facetValue: FacetValue): FilterMode | null {
  return filter.selections.find((selection) => isSameValue(selection, facetValue))?.mode ?? null;
}

export function listSelectedValues(filter: StoryFilter, facet: Facet, mode: FilterMode): string[] {
  return filter.selections
    .filter((selection) => selection.facet === facet && selection.mode === mode)
    .map((selection) => selection.value);
}

/** Includes or excludes a value, or removes it from the filter when `mode` is `null`. */
export function setValueMode(
  filter: StoryFilter,
  { facet, value }: FacetValue,
  mode: FilterMode | null,
): StoryFilter {
  const others = filter.selections.filter((selection) => !isSameValue(selection, { facet, value }));
  return { ...filter, selections: mode === null ? others : [...others, { facet, value, mode }] };
}

/** Gives a value `mode`, or removes it from the filter if it already has that mode. */
export function toggleFacetValue(
  filter: StoryFilter,
  facetValue: FacetValue,
  mode: FilterMode,
): StoryFilter {
  return setValueMode(filter, facetValue, getValueMode(filter, facetValue) === mode ? null : mode);
}

export function createValueFilter(facetValue: FacetValue): StoryFilter {
  return setValueMode(EMPTY_FILTER, facetValue, 'include');
}

/**
 * Returns the filter under which the values of `facet` are counted. A single-valued facet ignores
 * its own inclusions, because including a second value widens the result.
 */
export function getCountingFilter(filter: StoryFilter, facet: Facet): StoryFilter {
  if (!isSingleValued(facet)) return filter;
  const selections = filter.selections.filter(
    (selection) => selection.facet !== facet || selection.mode === 'exclude',
  );
  return selections.length === filter.selections.length ? filter : { ...filter, selections };
}

/** Follows a personal tag's rename or merge. If both names are selected, an exclusion wins. */
export function renameFilterTag(
  filter: StoryFilter,
  oldName: string,
  newName: string,
): StoryFilter {
  const oldValue: FacetValue = { facet: 'personalTag', value: oldName };
  const newValue: FacetValue = { facet: 'personalTag', value: newName };
  const oldMode = getValueMode(filter, oldValue);
  if (oldMode === null) return filter;
  const mode = getValueMode(filter, newValue) === 'exclude' ? 'exclude' : oldMode;
  return setValueMode(setValueMode(filter, oldValue, null), newValue, mode);
}

/** Compares two filters, ignoring the order of their selections. */
export function isSameFilter(left: StoryFilter, right: StoryFilter): boolean {
  const serializeFilter = (filter: StoryFilter) =>
    JSON.stringify([
      filter.selections.map((selection) => `${selection.mode}:${getValueKey(selection)}`).sort(),
      filter.minWords,
      filter.maxWords,
      filter.updatedFrom,
      filter.updatedTo,
    ]);
  return serializeFilter(left) === serializeFilter(right);
}

export function isFilterEmpty(filter: StoryFilter): boolean {
  return isSameFilter(filter, EMPTY_FILTER);
}

export function isQueryEmpty({ filter, searchText }: StoryQuery): boolean {
  return searchText === '' && isFilterEmpty(filter);
}
