import { expect, it } from 'vitest';

import {
  createHighlight,
  deleteHighlight,
  listAnnotationsInVersion,
  listHighlights,
  QuoteTooLongError,
  recolorHighlight,
  restoreAnnotations,
  restoreAnnotationsFromVersion,
  writeNote,
} from '../../src/annotations';
import { importChapters, listEditedFields, openTestStory } from '../support/reading';

const RANGE = { chapterIndex: 1, startOffset: 100, endOffset: 160 };

const listStored = (context, { storyId }) => listHighlights(context.database, [storyId]);

it('stores the offsets, quote and context of a new highlight', async () => {
  const { context, content } = await openTestStory();
  const text = await content.readChapterText(1);

  await createHighlight(context, content, RANGE, 'green');

  expect(await listStored(context, content)).toMatchObject([
    {
      ...RANGE,
      color: 'green',
      quote: text.slice(100, 160),
      prefix: text.slice(68, 100),
      suffix: text.slice(160, 192),
    },
  ]);
  expect(await listEditedFields(context, 'highlight')).toEqual(['anchor', 'color', 'isDeleted']);
});

it.each([
  ['over the quote limit', { startOffset: 0, endOffset: 5_001 }, QuoteTooLongError],
  ['that is empty', { endOffset: 100 }, RangeError],
  ['past the end of the chapter', { startOffset: 9_000, endOffset: 9_010 }, RangeError],
])('refuses a range %s', async (_name, offsets, expectedError) => {
  const { context, content } = await openTestStory();

  await expect(createHighlight(context, content, { ...RANGE, ...offsets })).rejects.toThrow(
    expectedError,
  );
});

it('recolours a highlight', async () => {
  const { context, content } = await openTestStory();
  const highlightId = await createHighlight(context, content, RANGE, 'green');

  await recolorHighlight(context, highlightId, 'pink');

  expect(await listStored(context, content)).toMatchObject([{ color: 'pink' }]);
});

it.each([
  ['blue', 'blue'],
  [undefined, 'green'],
])(
  'reuses the highlight of a range that is highlighted again with colour %s',
  async (color, expectedColor) => {
    const { context, content } = await openTestStory();
    const id = await createHighlight(context, content, RANGE, 'green');

    await createHighlight(context, content, RANGE, color);

    expect(await listStored(context, content)).toMatchObject([{ id, color: expectedColor }]);
  },
);

async function createNotedHighlight() {
  const { context, storyId, content } = await openTestStory();
  const highlightId = await createHighlight(context, content, RANGE);
  await writeNote(context, {
    storyId,
    noteId: null,
    target: { scope: 'highlight', highlightId },
    body: 'Oh.',
  });
  return { context, content, highlightId };
}

it('deletes a highlight with its note', async () => {
  const { context, content, highlightId } = await createNotedHighlight();

  await deleteHighlight(context, highlightId);

  expect(await listAnnotationsInVersion(context, content)).toEqual({ highlights: [], notes: [] });
});

it('restores a deleted highlight with its note', async () => {
  const { context, content, highlightId } = await createNotedHighlight();
  const expectedAnnotations = await listAnnotationsInVersion(context, content);
  const deleted = await deleteHighlight(context, highlightId);

  await restoreAnnotations(context, deleted);

  expect(await listAnnotationsInVersion(context, content)).toEqual(expectedAnnotations);
});

it('restores a highlight to its passage when an update arrived before the Undo', async () => {
  const { context, content } = await openTestStory();
  const deleted = await deleteHighlight(context, await createHighlight(context, content, RANGE));
  await importChapters(context, [9, 1, 2, 3]);

  await restoreAnnotationsFromVersion(context, content, deleted);

  expect(await listStored(context, content)).toMatchObject([{ ...RANGE, chapterIndex: 2 }]);
});

it('stores a highlight from an earlier version in the current one, and lists it in both', async () => {
  const { context, content } = await openTestStory();
  await importChapters(context, [9, 1, 2, 3]);

  await createHighlight(context, content, RANGE);

  expect(await listStored(context, content)).toMatchObject([
    { ...RANGE, chapterIndex: 2, orphaned: false },
  ]);
  expect((await listAnnotationsInVersion(context, content)).highlights).toMatchObject([RANGE]);
});

it('keeps a highlight on text that the current version lacks as an orphan', async () => {
  const { context, content } = await openTestStory();
  await importChapters(context, [1, 3, 4, 5]);

  await createHighlight(context, content, RANGE);

  expect(await listStored(context, content)).toMatchObject([{ orphaned: true }]);
  expect((await listAnnotationsInVersion(context, content)).highlights).toMatchObject([
    { ...RANGE, orphaned: false },
  ]);
});
