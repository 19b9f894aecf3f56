import {
  EMPTY_FILTER,
  ENUM_FACET_VALUES,
  FACETS,
  getCountingFilter,
  getValueLabel,
  isEnumFacet,
  isTagFacet,
  matchesSearchText,
  sortByName,
  type EnumFacet,
  type Facet,
  type FacetCount,
  type FacetSelection,
  type StoryQuery,
} from '@tuckleaf/domain/filters';

import type { RecordContext } from '../context';
import type { SqlReader } from '../database/database';
import {
  selectEnumCounts,
  selectMatchingStories,
  selectPersonalTagCounts,
  selectValueCounts,
  type MatchingStories,
} from './facet-repository';
import { buildFilterCondition } from './filter-repository';
import { updateIndexes } from './search-index';
import { TAG_INDEX } from './search-index-repository';
import { prepareStoryCondition } from './story-condition';
import { selectTagCounts } from './tag-count-repository';

export interface FacetCountRequest {
  query: StoryQuery;
  /** The most values to return for each facet. An enum facet always returns all of its values. */
  limit: number;
  /** Defaults to every facet. */
  facets?: readonly Facet[];
  /** Keeps only the values whose name matches this search text. */
  nameText?: string;
}

async function findMatchingStories(
  context: RecordContext,
  { query, nameText = '' }: FacetCountRequest,
): Promise<MatchingStories> {
  if (nameText !== '') await updateIndexes(context, [TAG_INDEX]);
  return selectMatchingStories(context.database, await prepareStoryCondition(context, query));
}

async function narrowMatchingStories(
  reader: SqlReader,
  matching: MatchingStories,
  selections: FacetSelection[],
): Promise<MatchingStories> {
  if (selections.length === 0) return matching;
  const condition = buildFilterCondition({ ...EMPTY_FILTER, selections });
  return selectMatchingStories(reader, condition, matching);
}

async function countEnumValues(reader: SqlReader, matching: MatchingStories, facets: EnumFacet[]) {
  if (facets.length === 0) return [];
  const rows = await selectEnumCounts(reader, matching);
  return facets.flatMap((facet) =>
    ENUM_FACET_VALUES[facet].map((value): FacetCount => {
      const valueRows = rows.filter((row) => row[facet] === value);
      return { facet, value, storyCount: valueRows.reduce((sum, row) => sum + row.storyCount, 0) };
    }),
  );
}

async function countPersonalTags(
  reader: SqlReader,
  matching: MatchingStories,
): Promise<FacetCount[]> {
  return sortByName(await selectPersonalTagCounts(reader, matching))
    .sort((left, right) => right.storyCount - left.storyCount)
    .map(({ name, storyCount }) => ({ facet: 'personalTag', value: name, storyCount }));
}

async function countValues(
  reader: SqlReader,
  matching: MatchingStories,
  { limit, facets = FACETS, nameText = '' }: Omit<FacetCountRequest, 'query'>,
): Promise<FacetCount[]> {
  const tagFacets = facets.filter(isTagFacet);
  const matchesName = (count: FacetCount) =>
    nameText === '' || matchesSearchText(getValueLabel(count), nameText);

  const [tagCounts, enumCounts, personalTagCounts] = await Promise.all([
    tagFacets.length > 0
      ? selectTagCounts(reader, matching, { facets: tagFacets, nameText, limit })
      : [],
    countEnumValues(reader, matching, facets.filter(isEnumFacet)),
    facets.includes('personalTag') ? countPersonalTags(reader, matching) : [],
  ]);
  return [
    ...tagCounts,
    ...enumCounts.filter(matchesName),
    ...personalTagCounts.filter(matchesName).slice(0, limit),
  ];
}

/** Counts the values of `facets` among exactly the stories that match `query`. */
export async function countFacetValues(
  context: RecordContext,
  request: FacetCountRequest,
): Promise<FacetCount[]> {
  return countValues(context.database, await findMatchingStories(context, request), request);
}

/**
 * Returns the counts to show beside a filter's values, grouped by facet. Within a facet the most
 * frequent value comes first, and a value that no matching story has counts zero.
 */
export async function listFacetCounts(
  context: RecordContext,
  request: FacetCountRequest,
): Promise<FacetCount[]> {
  const { query, facets = FACETS } = request;
  const facetsByFilter = new Map<StoryQuery['filter'], Facet[]>();
  for (const facet of facets) {
    const filter = getCountingFilter(query.filter, facet);
    facetsByFilter.set(filter, [...(facetsByFilter.get(filter) ?? []), facet]);
  }
  // The conditions that every counting filter has are evaluated once.
  const commonFilter = facets.reduce(getCountingFilter, query.filter);
  const commonQuery = { ...query, filter: commonFilter };
  const common = await findMatchingStories(context, { ...request, query: commonQuery });

  const counts = await Promise.all(
    [...facetsByFilter].map(async ([filter, filterFacets]) => {
      const selections = filter.selections.filter(
        (item) => !commonFilter.selections.includes(item),
      );
      const matching = await narrowMatchingStories(context.database, common, selections);
      return countValues(context.database, matching, { ...request, facets: filterFacets });
    }),
  );
  const allCounts = counts.flat();
  return facets.flatMap((facet) => allCounts.filter((count) => count.facet === facet));
}

/** Returns the number of values in the whole library, for each facet that is not an enum. */
export async function getFacetSizes(
  context: RecordContext,
): Promise<Partial<Record<Facet, number>>> {
  const rows = await selectValueCounts(context.database);
  return Object.fromEntries(rows.map((row) => [row.facet, row.valueCount]));
}
