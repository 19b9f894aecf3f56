import { createValueFilter, EMPTY_FILTER } from '@tuckleaf/domain/filters';
import { expect, it, vi } from 'vitest';

import { loadPreviewHits, searchLibraryText, updateTextIndex } from '../../src/text-search';
import { createTestContext } from '../support/context';
import { createIndexedStory, findChapters, importStory } from './indexed-stories';

const TIDE_QUERY = { filter: EMPTY_FILTER, searchText: 'tide' };
const getTitles = ({ matches }) => matches.map(({ story }) => story.title);

async function createTideLibrary() {
  const context = await createTestContext();
  for (const [index, title] of ['First', 'Second', 'Third'].entries()) {
    const metadata = { sourceWorkId: `${index + 1}`, title, fandoms: [`${title} fandom`] };
    await importStory(context, ['The tide came in.', 'The tide went out.'], metadata);
  }
  await updateTextIndex(context);
  return context;
}

it.each([
  ['The Salt Road', 'salt road'],
  ['The Salt Roadside', 'salt road'],
  ['I don’t know', "don't know"],
  ["I don't know", 'don’t know'],
  ['“Stay,” Éowyn said.', '"stay," eowyn'],
  ['"Stay," she said.', '“stay,” she'],
  ['他们沿着盐路回家了', '盐路'],
  ['今日はカエルと帰る', 'ｶｴﾙと帰'],
  ['소금길에서', '소금'],
])('finds %s when searching for %s', async (text, searchText) => {
  const { context } = await createIndexedStory(['Road salt. 路盐。', text]);

  expect(await findChapters(context, searchText)).toEqual([1]);
});

it.each([
  'salt OR tide',
  'salt AND tide',
  'salt NOT road',
  'NEAR(salt tide)',
  'tokens: salt',
  'salt -tide',
  'sal* tide',
  '^salt + "tide',
  "salt'); DROP TABLE story; --",
])('treats %s as text', async (searchText) => {
  const { context } = await createIndexedStory(['Salt on the tide.', searchText]);

  expect(await findChapters(context, searchText)).toEqual([1]);
});

it.each(['', '"', '*', '\0', '\ud800'])('finds nothing for %j', async (searchText) => {
  const { context } = await createIndexedStory(['"Salt" * road']);

  expect(await findChapters(context, searchText)).toEqual([]);
});

it('keeps to the filter', async () => {
  const filter = createValueFilter({ facet: 'fandom', value: 'Second fandom' });

  const page = await searchLibraryText(await createTideLibrary(), { ...TIDE_QUERY, filter });

  expect(getTitles(page)).toEqual(['Second']);
});

it('pages through the stories, newest first', async () => {
  const context = await createTideLibrary();

  const firstPage = await searchLibraryText(context, TIDE_QUERY, { limit: 2 });
  const lastPage = await searchLibraryText(context, TIDE_QUERY, { cursor: firstPage.nextCursor });

  expect([firstPage, lastPage].map(getTitles)).toEqual([['Third', 'Second'], ['First']]);
  expect(lastPage).toMatchObject({ storyCount: 3, nextCursor: null });
});

it('reads no file to list the stories', async () => {
  const context = await createTideLibrary();
  const readBytes = vi.spyOn(context.libraryFiles, 'readBytes');

  await searchLibraryText(context, TIDE_QUERY);

  expect(readBytes).not.toHaveBeenCalled();
});

it('lists each of two identical chapters', async () => {
  const { context } = await createIndexedStory(['On hiatus.', 'Tide.', 'On hiatus.']);

  expect(await findChapters(context, 'hiatus')).toEqual([0, 2]);
});

it('previews the first three hits of a story', async () => {
  const { context } = await createIndexedStory(['Tide one.\nTide two.', 'Tide three.\nTide four.']);
  const { matches } = await searchLibraryText(context, TIDE_QUERY);

  const { hits, isTruncated } = await loadPreviewHits(context, matches[0].search);

  expect(hits.map(({ snippet }) => snippet.suffix)).toEqual([' one.', ' two.', ' three.']);
  expect(isTruncated).toBe(true);
});
