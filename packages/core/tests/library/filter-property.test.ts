import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';
import { FACETS, GROUP_FACETS, SORT_FIELDS } from '@tuckleaf/domain/filters';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { generateStories } from '../../dev/generate-library';
import { createNodeContext } from '../../dev/node-context';
import { seedLibrary } from '../../dev/seed-library';
import { deleteStories } from '../../src/deletion';
import { countStories, listFacetCounts, listGroups } from '../../src/library';
import { createQuery, listAllPages, TITLE_ORDER } from '../support/library';

const SEEDS = Array.from({ length: 80 }, (_, index) => index * 7_919);
const TIMEOUT_MS = 60_000;
const ENUM_FACETS = ['status', 'completion', 'crossover', 'userRating'];
const SINGLE_VALUED_FACETS = ['rating', 'language', ...ENUM_FACETS];

const generatedStories = [...generateStories(1, 220)];
const stories = generatedStories.slice(20);
let context;

beforeAll(async () => {
  context = await createNodeContext();
  await seedLibrary(context, generatedStories);
  const deletedIds = generatedStories.slice(0, 20).map((story) => story.id);
  await deleteStories(context, deletedIds);
});
afterAll(() => context.dispose());

const FACET_READERS = {
  fandom: (story) => story.fandoms,
  relationship: (story) => story.relationships,
  warning: (story) => story.warnings,
  rating: (story) => [story.rating],
  category: (story) => story.categories,
  character: (story) => story.characters,
  freeform: (story) => story.freeformTags,
  series: (story) => story.series.map((entry) => entry.name),
  author: (story) => story.authors,
  language: (story) => [story.language],
  personalTag: (story) => story.personalTags,
  status: (story) => [story.status],
  completion: (story) =>
    ({ true: ['complete'], false: ['inProgress'], null: [] })[story.isComplete],
  crossover: (story) => [story.fandoms.length > 1 ? 'crossover' : 'notCrossover'],
  userRating: (story) => [String(story.userRating ?? 'unrated')],
};

const SORT_READERS = {
  recentlyRead: (story) => story.lastOpenedAt ?? 0,
  added: (story) => story.addedAt,
  updated: (story) => story.updatedAt ?? story.publishedAt ?? '',
  title: (story) => story.title.toLowerCase(),
  words: (story) => story.words,
};

function matchesFacet(story, facet, selections) {
  const hasValue = (selection) => FACET_READERS[facet](story).includes(selection.value);
  const included = selections.filter((item) => item.facet === facet && item.mode === 'include');
  const excluded = selections.filter((item) => item.facet === facet && item.mode === 'exclude');
  if (excluded.some(hasValue)) return false;
  if (included.length === 0) return true;
  return SINGLE_VALUED_FACETS.includes(facet) ? included.some(hasValue) : included.every(hasValue);
}

function hasWordPrefix(story, prefix) {
  const searchedFacets = FACETS.filter((facet) => !ENUM_FACETS.includes(facet));
  const tags = searchedFacets.flatMap((facet) => FACET_READERS[facet](story));
  return new RegExp(`\\b${prefix}`, 'i').test([story.title, story.summary, ...tags].join(' '));
}

function filterStories({ filter, searchText }) {
  return stories.filter((story) => {
    const date = story.updatedAt ?? story.publishedAt;
    return (
      FACETS.every((facet) => matchesFacet(story, facet, filter.selections)) &&
      story.words >= (filter.minWords ?? 0) &&
      story.words <= (filter.maxWords ?? Infinity) &&
      (filter.updatedFrom === null || (date !== null && date >= filter.updatedFrom)) &&
      (filter.updatedTo === null || (date !== null && date <= filter.updatedTo)) &&
      (searchText === '' || hasWordPrefix(story, searchText))
    );
  });
}

function countValues(matchingStories, facet) {
  const counts = {};
  for (const value of matchingStories.flatMap(FACET_READERS[facet])) {
    counts[value] = (counts[value] ?? 0) + 1;
  }
  return counts;
}

/** A single-valued facet is counted without its own included values. */
function getExpectedFacetCounts(query, facet) {
  const isIgnored = (item) =>
    SINGLE_VALUED_FACETS.includes(facet) && item.facet === facet && item.mode === 'include';
  const selections = query.filter.selections.filter((item) => !isIgnored(item));
  return countValues(filterStories({ ...query, filter: { ...query.filter, selections } }), facet);
}

function generateQuery(random) {
  const { nextBoolean, nextInteger, pickItem } = random;
  const pickOptional = (value) => (nextBoolean(0.12) ? value : null);
  const facets = random.shuffleItems(FACETS).slice(0, 2);
  const selections = Array.from({ length: nextInteger(0, 4) }, () => {
    const facet = pickItem(facets);
    const value = pickItem(stories.flatMap(FACET_READERS[facet]));
    return { facet, value, mode: pickItem(['include', 'exclude']) };
  });
  return createQuery({
    selections,
    minWords: pickOptional(pickItem(stories).words),
    maxWords: pickOptional(pickItem(stories).words),
    updatedFrom: pickOptional(pickItem(stories).publishedAt),
    updatedTo: pickOptional(pickItem(stories).publishedAt),
    searchText: pickOptional(pickItem(stories).title.split(' ')[0].slice(0, 4)) ?? '',
  });
}

const listSortedIds = (items) => items.map((item) => item.id).sort();
const sortDescending = (numbers) => [...numbers].sort((left, right) => right - left);

function checkRandomQueries(name, checkQuery) {
  it(name, { timeout: TIMEOUT_MS }, async () => {
    for (const seed of SEEDS) {
      const random = createSeededRandom(seed);
      await checkQuery(generateQuery(random), random, `seed ${seed}`);
    }
  });
}

it('generates queries that match no, few and most stories', () => {
  const sizes = SEEDS.map((seed) => filterStories(generateQuery(createSeededRandom(seed))).length);

  expect(sizes).toContain(0);
  expect(sizes.filter((size) => size > 0 && size < 20).length).toBeGreaterThan(10);
  expect(sizes.filter((size) => size > 100).length).toBeGreaterThan(10);
});

checkRandomQueries('counts the stories that a predicate accepts', async (query, _, label) => {
  expect(await countStories(context, query), label).toBe(filterStories(query).length);
});

checkRandomQueries('pages through those stories in sort order', async (query, random, label) => {
  const field = random.pickItem(SORT_FIELDS);
  const direction = random.pickItem(['ascending', 'descending']);

  const summaries = await listAllPages(context, { query, order: { field, direction }, limit: 37 });

  const values = summaries.map(({ id }) => SORT_READERS[field](stories.find((s) => s.id === id)));
  const ascending = [...values].sort((left, right) => (left > right) - (left < right));
  expect(listSortedIds(summaries), label).toEqual(listSortedIds(filterStories(query)));
  expect(values, label).toEqual(direction === 'ascending' ? ascending : ascending.reverse());
});

checkRandomQueries('returns the highest counts of every facet', async (query, random, label) => {
  const limit = random.pickItem([1, 7, 7, 30, 5_000]);

  const counts = await listFacetCounts(context, { query, limit });

  for (const facet of FACETS) {
    const expected = getExpectedFacetCounts(query, facet);
    const facetCounts = counts.filter((count) => count.facet === facet);
    const storyCounts = facetCounts.map((count) => count.storyCount);
    const facetLimit = ENUM_FACETS.includes(facet) ? Infinity : limit;
    expect(storyCounts, label).toEqual(facetCounts.map((count) => expected[count.value] ?? 0));
    expect(sortDescending(storyCounts.filter((count) => count > 0)), label).toEqual(
      sortDescending(Object.values(expected)).slice(0, facetLimit),
    );
  }
});

checkRandomQueries('keeps the order of values when the limit grows', async (query, _, label) => {
  const listCounts = (limit) => listFacetCounts(context, { query, facets: ['freeform'], limit });

  expect((await listCounts(80)).slice(0, 20), label).toEqual(await listCounts(20));
});

checkRandomQueries('puts each story in every group it belongs to', async (query, random, label) => {
  const facet = random.pickItem(GROUP_FACETS);
  const matchingStories = filterStories(query);
  const listGroupValues = (story) => {
    const values = FACET_READERS[facet](story);
    return values.length > 0 ? values : [null];
  };

  const { groups } = await listGroups(context, { query, facet, limit: 5_000 });

  expect(groups, label).toHaveLength(new Set(matchingStories.flatMap(listGroupValues)).size);
  for (const group of [...groups.slice(0, 2), ...groups.slice(-1)]) {
    const expected = matchingStories.filter((story) =>
      listGroupValues(story).includes(group.value),
    );
    const summaries = await listAllPages(context, { query, group, order: TITLE_ORDER });
    expect(listSortedIds(summaries), label).toEqual(listSortedIds(expected));
    expect(group.storyCount, label).toBe(expected.length);
  }
});
