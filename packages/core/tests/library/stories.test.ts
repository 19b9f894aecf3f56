import { EMPTY_QUERY, SORT_DIRECTIONS, SORT_FIELDS } from '@tuckleaf/domain/filters';
import { expect, it } from 'vitest';

import { generateStories } from '../../dev/generate-library';
import { seedLibrary } from '../../dev/seed-library';
import {
  findStorySummary,
  findStoryToContinue,
  getFacetSizes,
  listFacetCounts,
  listGroups,
  listStoryIds,
} from '../../src/library';
import { updateStoryState } from '../../src/stories';
import { createTestContext, saveTestStory } from '../support/context';
import { importFixture } from '../support/imports';
import {
  createLibrary,
  createQuery,
  excludeValue,
  includeValue,
  listAllPages,
  listTitles,
} from '../support/library';

const SORTS = SORT_FIELDS.flatMap((field) =>
  SORT_DIRECTIONS.map((direction) => ({ field, direction })),
);

function setState(context, storyId, state) {
  return context.database.runTransaction((transaction) =>
    updateStoryState(transaction, [storyId], state),
  );
}

it.each(SORTS)(
  'pages by $field $direction without a skip or repeat while stories are added',
  async (order) => {
    const context = await createTestContext();
    const pendingStories = [...generateStories(3, 80)];
    const initialStories = pendingStories.splice(0, 40);
    await seedLibrary(context, initialStories);

    const summaries = await listAllPages(context, { query: EMPTY_QUERY, order, limit: 7 }, () =>
      seedLibrary(context, pendingStories.splice(0, 5)),
    );

    const listedIds = summaries.map((story) => story.id);
    expect(new Set(listedIds).size).toBe(listedIds.length);
    expect(listedIds).toEqual(expect.arrayContaining(initialStories.map((story) => story.id)));
  },
);

it('sorts titles ignoring case, accents and leading punctuation, with numbers in order', async () => {
  const titles = ['apple', '“Bridge”', 'Éclair', 'Part 2', 'Part 10', 'Zebra'];
  const { context } = await createLibrary(
    Object.fromEntries([...titles].reverse().map((title) => [title, {}])),
  );

  expect(await listTitles(context)).toEqual(titles);
});

it('pages through a series in part order, with unnumbered parts last', async () => {
  const createFields = (part) => ({
    series: [
      { name: 'Other', part: 20 - part },
      { name: 'Saga', part },
    ],
  });
  const { context } = await createLibrary({
    A: createFields(10),
    B: createFields(null),
    C: createFields(2),
  });

  const summaries = await listAllPages(context, {
    query: createQuery({ selections: [includeValue('series', 'Saga')] }),
    order: { field: 'seriesPart', seriesName: 'Saga' },
    limit: 1,
  });

  expect(summaries.map((story) => story.title)).toEqual(['C', 'A', 'B']);
});

it.each(['Underage', 'Underage Sex'])(
  'excludes both spellings of a warning for %s',
  async (name) => {
    const { context } = await createLibrary({
      Old: { warnings: ['Underage'] },
      New: { warnings: ['Underage Sex'] },
      Neither: {},
    });

    expect(await listTitles(context, { selections: [excludeValue('warning', name)] })).toEqual([
      'Neither',
    ]);
  },
);

it('groups a romantic and a platonic ship apart, and stories without one last', async () => {
  const { context } = await createLibrary({
    A: { relationships: ['A/B'] },
    B: { relationships: ['A/B', 'A & B'] },
    C: {},
  });

  const { groups } = await listGroups(context, { query: EMPTY_QUERY, facet: 'relationship' });

  expect(groups.map((group) => [group.value, group.storyCount])).toEqual([
    ['A/B', 2],
    ['A & B', 1],
    [null, 1],
  ]);
});

it('reports that more groups follow the limit', async () => {
  const { context } = await createLibrary({ A: { fandoms: ['X', 'Y', 'Z'] } });

  const list = await listGroups(context, { query: EMPTY_QUERY, facet: 'fandom', limit: 2 });

  expect(list).toMatchObject({ groups: [{ value: 'X' }, { value: 'Y' }], hasMore: true });
});

it('removes a tag when its last story loses it', async () => {
  const { context } = await createLibrary({
    A: { fandoms: ['Shared', 'Only'] },
    B: { fandoms: ['Shared'] },
  });

  await saveTestStory(context, { sourceWorkId: 'A', fandoms: [] });

  expect((await getFacetSizes(context)).fandom).toBe(1);
});

it('lists the ids of every matching story', async () => {
  const { context, storyIds } = await createLibrary({ Long: { words: 900 }, Short: { words: 9 } });

  expect(await listStoryIds(context, createQuery({ minWords: 10 }))).toEqual([storyIds.Long]);
});

it('summarises whether a story has its file on this device', async () => {
  const { context, storyIds } = await createLibrary({ Remote: {} });
  const { storyId } = await importFixture(context, 'one-shot.epub');

  expect(await findStorySummary(context, storyId)).toMatchObject({ hasFile: true });
  expect(await findStorySummary(context, storyIds.Remote)).toMatchObject({ hasFile: false });
});

it('continues the last opened story that is being read and has a file', async () => {
  const { context, storyIds } = await createLibrary({ Remote: {} });
  const earlier = await importFixture(context, 'co-authors.epub');
  const later = await importFixture(context, 'wip-5-chapters.epub');
  const finished = await importFixture(context, 'one-shot.epub');
  await setState(context, earlier.storyId, { status: 'Reading', lastOpenedAt: 1 });
  await setState(context, later.storyId, { status: 'Reading', lastOpenedAt: 2 });
  await setState(context, finished.storyId, { status: 'Finished', lastOpenedAt: 3 });
  await setState(context, storyIds.Remote, { status: 'Reading', lastOpenedAt: 4 });

  expect((await findStoryToContinue(context)).id).toBe(later.storyId);
});

it('counts the ship of a small fandom that has none of the popular ships', async () => {
  const context = await createTestContext();
  const popularShips = Array.from({ length: 40 }, (_, index) => `Ann/Crew ${index}`);
  const stories = [...generateStories(1, 20)].map((story, index) => ({
    ...story,
    fandoms: [index < 3 ? 'Small' : 'Large'],
    relationships: index < 3 ? ['Kael/Irin'] : popularShips,
  }));
  await seedLibrary(context, stories);
  const query = createQuery({ selections: [includeValue('fandom', 'Small')] });

  const counts = await listFacetCounts(context, { query, facets: ['relationship'], limit: 1 });

  expect(counts).toEqual([{ facet: 'relationship', value: 'Kael/Irin', storyCount: 3 }]);
});
