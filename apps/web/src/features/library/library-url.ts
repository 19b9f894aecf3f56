import {
  DEFAULT_LIBRARY_VIEW,
  EMPTY_FILTER,
  ENUM_FACET_VALUES,
  FACETS,
  findIncludedSeries,
  getDefaultSort,
  getValueMode,
  GROUP_FACETS,
  isEnumFacet,
  parseFilterLimits,
  setValueMode,
  SORT_DIRECTIONS,
  SORT_FIELDS,
  applyValueFilter,
  type FacetValue,
  type LibraryView,
  type StoryFilter,
} from '@tuckleaf/domain/filters';

import { PATHS } from '../../paths';

const EXCLUSION_PREFIX = 'not.';

/** Everything that the library's address holds. */
export interface LibraryState {
  view: LibraryView;
  searchText: string;
}

function findMember<Value extends string>(
  values: readonly Value[],
  text: string | null,
): Value | undefined {
  return values.find((value) => value === text);
}

function parseFilter(parameters: URLSearchParams): StoryFilter {
  const { limits } = parseFilterLimits({
    minWords: parameters.get('minWords') ?? '',
    maxWords: parameters.get('maxWords') ?? '',
    updatedFrom: parameters.get('updatedFrom') ?? '',
    updatedTo: parameters.get('updatedTo') ?? '',
  });
  let filter: StoryFilter = { ...EMPTY_FILTER, ...limits };

  for (const [name, value] of parameters) {
    const isExclusion = name.startsWith(EXCLUSION_PREFIX);
    const facet = findMember(FACETS, isExclusion ? name.slice(EXCLUSION_PREFIX.length) : name);
    if (!facet || value === '') continue;
    if (isEnumFacet(facet) && !ENUM_FACET_VALUES[facet].includes(value)) continue;
    if (getValueMode(filter, { facet, value }) === 'exclude') continue;
    filter = setValueMode(filter, { facet, value }, isExclusion ? 'exclude' : 'include');
  }
  return filter;
}

/** Ignores each parameter that is unknown or invalid, and keeps the rest. */
export function parseLibraryUrl(queryString: string): LibraryState {
  const parameters = new URLSearchParams(queryString);
  const field = findMember(SORT_FIELDS, parameters.get('sort')) ?? DEFAULT_LIBRARY_VIEW.sort.field;
  const direction =
    findMember(SORT_DIRECTIONS, parameters.get('order')) ?? getDefaultSort(field).direction;
  return {
    searchText: parameters.get('q') ?? '',
    view: {
      filter: parseFilter(parameters),
      sort: { field, direction },
      prefersPartOrder: parameters.get('seriesOrder') !== 'off',
      groupBy: findMember(GROUP_FACETS, parameters.get('group')) ?? null,
      layout: parameters.get('layout') === 'grid' ? 'grid' : 'list',
    },
  };
}

/** Returns an address such as `/?fandom=Harbour+Street&not.status=Dropped`, without defaults. */
export function formatLibraryUrl({ view, searchText }: LibraryState): string {
  const { filter, sort, prefersPartOrder, groupBy, layout } = view;
  const { selections, ...limits } = filter;
  const parameters = new URLSearchParams();

  if (searchText !== '') parameters.set('q', searchText);
  for (const { facet, value, mode } of selections) {
    parameters.append(mode === 'exclude' ? EXCLUSION_PREFIX + facet : facet, value);
  }
  for (const [name, limit] of Object.entries(limits)) {
    if (limit !== null) parameters.set(name, String(limit));
  }
  if (sort.field !== DEFAULT_LIBRARY_VIEW.sort.field) parameters.set('sort', sort.field);
  if (sort.direction !== getDefaultSort(sort.field).direction) {
    parameters.set('order', sort.direction);
  }
  if (!prefersPartOrder && findIncludedSeries(filter) !== null) {
    parameters.set('seriesOrder', 'off');
  }
  if (groupBy !== null) parameters.set('group', groupBy);
  if (layout !== DEFAULT_LIBRARY_VIEW.layout) parameters.set('layout', layout);

  const queryString = parameters.toString();
  return queryString === '' ? PATHS.library : `${PATHS.library}?${queryString}`;
}

/** Returns the address of every story with one tag, author or series. */
export function formatValueUrl(facetValue: FacetValue): string {
  return formatLibraryUrl({
    view: applyValueFilter(DEFAULT_LIBRARY_VIEW, facetValue),
    searchText: '',
  });
}
