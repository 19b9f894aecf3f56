import { expect, it, vi } from 'vitest';

import { openContent } from '../../src/content';
import { searchStory, updateTextIndex } from '../../src/text-search';
import { createTestContext } from '../support/context';
import { importFixture } from '../support/imports';
import { createVersionedStory, importVersion } from '../support/versions';
import { createIndexedStory } from './indexed-stories';

const CHAPTERS = ['The tide rose. The tide fell.', 'No water here?!', 'Low tide.'];
const TIDE_RANGES = [
  { chapterIndex: 0, startOffset: 4, endOffset: 8 },
  { chapterIndex: 0, startOffset: 19, endOffset: 23 },
  { chapterIndex: 2, startOffset: 4, endOffset: 8 },
];

async function findRanges({ context, versionId }, searchText, options = {}) {
  const { hits } = await searchStory(context, { versionId, searchText }, options);
  return hits.map((hit) => hit.range);
}

it('returns the hits in reading order', async () => {
  expect(await findRanges(await createIndexedStory(CHAPTERS), 'tide')).toEqual(TIDE_RANGES);
});

it('finds every hit before the story is indexed', async () => {
  expect(await findRanges(await createVersionedStory(CHAPTERS), 'tide')).toEqual(TIDE_RANGES);
});

it('searches a version that is no longer current', async () => {
  const story = await createIndexedStory(CHAPTERS);
  await importVersion(story.context, ['Rewritten.', ...CHAPTERS.slice(1)]);
  await updateTextIndex(story.context);

  expect(await findRanges(story, 'tide')).toEqual(TIDE_RANGES);
});

it('finds punctuation, which the index omits', async () => {
  expect(await findRanges(await createIndexedStory(CHAPTERS), '?!')).toEqual([
    { chapterIndex: 1, startOffset: 13, endOffset: 15 },
  ]);
});

it('reads no file when the index excludes every chapter', async () => {
  const story = await createIndexedStory(CHAPTERS);
  const readBytes = vi.spyOn(story.context.libraryFiles, 'readBytes');

  await findRanges(story, 'lantern');

  expect(readBytes).not.toHaveBeenCalled();
});

it.each([
  [1, true],
  [2, true],
  [3, false],
])('with maxHitCount %i of 3 hits, isTruncated is %s', async (maxHitCount, isTruncated) => {
  const { context, versionId } = await createIndexedStory(CHAPTERS);

  const result = await searchStory(context, { versionId, searchText: 'tide' }, { maxHitCount });

  expect(result).toMatchObject({ hits: { length: maxHitCount }, isTruncated });
});

it('stops after the chapter in which it is aborted', async () => {
  const controller = new AbortController();
  const options = { signal: controller.signal, onHits: () => controller.abort() };

  const ranges = await findRanges(await createIndexedStory(CHAPTERS), 'tide', options);

  expect(ranges).toEqual(TIDE_RANGES.slice(0, 2));
});

it.each(['arabic.epub', 'chinese.epub', 'special-characters.epub', 'wip-layout-fanficfare.epub'])(
  'finds the first paragraph of each chapter of %s through the index',
  async (fixtureName) => {
    const context = await createTestContext();
    const { versionId } = await importFixture(context, fixtureName);
    await updateTextIndex(context);
    const { sections, readChapterText } = await openContent(context, versionId);

    for (const { chapterIndex } of sections.filter((section) => section.chapterIndex !== null)) {
      const [paragraph] = (await readChapterText(chapterIndex)).split('\n');

      expect(await findRanges({ context, versionId }, paragraph)).toContainEqual(
        expect.objectContaining({ chapterIndex }),
      );
    }
  },
);
