import { buildGroupRows, buildStoryRows } from '@tuckleaf/state/library/library-rows';

const createPage = (ids, nextCursor = null) => ({ stories: ids.map((id) => ({ id })), nextCursor });

it('shows a story once when two pages hold it', () => {
  const rows = buildStoryRows([createPage(['a', 'b']), createPage(['c', 'a'])], null);

  expect(rows.map((row) => row.key)).toEqual(['a', 'b', 'c']);
});

it('fills grid rows across pages', () => {
  const rows = buildStoryRows([createPage(['a', 'b']), createPage(['c', 'd'])], 3);

  expect(rows.map((row) => row.stories.length)).toEqual([3, 1]);
});

it('ends a partly loaded group with a row that loads more', () => {
  const group = { facet: 'fandom', value: 'Harbour', storyCount: 9 };

  const rows = buildGroupRows([{ group, page: createPage(['a'], [1]) }], null);

  expect(rows.map((row) => row.type)).toEqual(['group', 'card', 'more']);
});
