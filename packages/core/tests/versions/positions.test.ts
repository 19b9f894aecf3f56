import { describe, expect, test } from 'vitest';

import { deleteVersion, findVersion, restoreVersion } from '../../src/versions';
import { createVersionedStory, FOUR, importVersion, ONE, THREE, TWO } from '../support/versions';

const INSERTION = 'A paragraph that the first draft did not have.\n';
const PARAGRAPH_OFFSET = TWO.indexOf('\n', 3_000) + 1;
const SHORTENED_TWO = TWO.slice(0, PARAGRAPH_OFFSET) + TWO.slice(TWO.indexOf('\n', 4_500) + 1);

async function createStoryAt(chapterIndex, textOffset) {
  const story = await createVersionedStory([ONE, TWO, THREE]);
  await story.records.savePosition(chapterIndex, textOffset);
  return story;
}

test.each([
  ['a chapter is appended', [ONE, TWO, THREE, FOUR], 1, PARAGRAPH_OFFSET],
  ['a chapter is inserted', [ONE, FOUR, TWO, THREE], 2, PARAGRAPH_OFFSET],
  ['an earlier chapter is removed', [TWO, THREE], 0, PARAGRAPH_OFFSET],
  ['its chapter is moved', [ONE, THREE, TWO], 2, PARAGRAPH_OFFSET],
  [
    'text is inserted before it',
    [ONE, INSERTION + TWO, THREE],
    1,
    INSERTION.length + PARAGRAPH_OFFSET,
  ],
  [
    'its chapter is merged into another',
    [`${ONE}\n${TWO}`, THREE],
    0,
    ONE.length + 1 + PARAGRAPH_OFFSET,
  ],
  [
    'its chapter is split before it',
    [
      ONE,
      TWO.slice(0, PARAGRAPH_OFFSET),
      TWO.slice(PARAGRAPH_OFFSET, 4_000),
      TWO.slice(4_000),
      THREE,
    ],
    2,
    0,
  ],
])(
  'a position stays on its text when %s',
  async (_edit, chapterTexts, chapterIndex, textOffset) => {
    const { context, records } = await createStoryAt(1, PARAGRAPH_OFFSET);
    await importVersion(context, chapterTexts);

    expect(await records.getProgress()).toMatchObject({ chapterIndex, textOffset });
  },
);

test('the percentage is measured against the new version', async () => {
  const { context, records } = await createStoryAt(2, 0);
  await importVersion(context, [ONE, TWO, THREE, FOUR]);

  expect((await records.getProgress()).overallPercent).toBeCloseTo(50, 0);
});

test('a position in a deleted passage moves to the text just before it', async () => {
  const { context, records } = await createStoryAt(1, PARAGRAPH_OFFSET + 300);
  await importVersion(context, [ONE, SHORTENED_TWO, THREE]);

  const { textOffset } = await records.getProgress();
  expect(PARAGRAPH_OFFSET - textOffset).toBeGreaterThanOrEqual(0);
  expect(PARAGRAPH_OFFSET - textOffset).toBeLessThan(400);
});

test('a position in a removed chapter moves to the start of the next', async () => {
  const { context, records } = await createStoryAt(1, PARAGRAPH_OFFSET);
  await importVersion(context, [ONE, THREE]);

  expect(await records.getProgress()).toMatchObject({ chapterIndex: 1, textOffset: 0 });
});

test('a position in an edited chapter keeps its ratio if the previous file is missing', async () => {
  const { context, records, versionId } = await createStoryAt(1, PARAGRAPH_OFFSET);
  await context.libraryFiles.removePath((await findVersion(context.database, versionId)).filePath);
  await importVersion(context, [ONE, INSERTION + TWO, THREE]);

  expect((await records.getProgress()).offsetRatio).toBeCloseTo(PARAGRAPH_OFFSET / TWO.length, 3);
});

test.each([
  ['the first appended chapter', [ONE, TWO, THREE, FOUR], 3, 0],
  ['an inserted chapter', [ONE, FOUR, TWO, THREE], 1, 0],
  ['the new chapter after an edited ending', [ONE, TWO, INSERTION + THREE, FOUR], 3, 0],
  ['the old ending of an extended chapter', [ONE, TWO, `${THREE}\n${FOUR}`], 2, THREE.length],
])(
  'a reader who had reached the end continues at %s',
  async (_where, chapterTexts, chapterIndex, textOffset) => {
    const { context, records } = await createStoryAt(2, THREE.length);
    await importVersion(context, chapterTexts);

    expect(await records.getProgress()).toMatchObject({ chapterIndex, textOffset });
  },
);

describe('after a version without the text of the position', () => {
  test.each([
    ['chapter', [[ONE]]],
    ['passage', [[ONE, SHORTENED_TWO, THREE]]],
    ['story', [[ONE], ['This story has been taken down.']]],
  ])('restoring the %s returns the position', async (_scope, versions) => {
    const { context, records, versionId } = await createStoryAt(1, PARAGRAPH_OFFSET + 300);
    const expected = await records.getProgress();
    for (const chapterTexts of versions) await importVersion(context, chapterTexts);
    await restoreVersion(context, versionId);

    expect(await records.getProgress()).toEqual(expected);
  });

  test('a later download returns it, even if the longer version was deleted', async () => {
    const { context, records, versionId } = await createStoryAt(1, PARAGRAPH_OFFSET);
    await importVersion(context, [ONE]);
    await deleteVersion(context, versionId);
    await importVersion(context, [ONE, FOUR, INSERTION + TWO]);

    expect(await records.getProgress()).toMatchObject({
      chapterIndex: 2,
      textOffset: INSERTION.length + PARAGRAPH_OFFSET,
    });
  });

  test('a reader who has moved elsewhere stays there', async () => {
    const { context, records, versionId } = await createStoryAt(2, 900);
    await importVersion(context, [ONE, TWO]);
    await records.savePosition(0, 400);
    await restoreVersion(context, versionId);

    expect(await records.getProgress()).toMatchObject({ chapterIndex: 0, textOffset: 400 });
  });
});

test('a position returns after the reader has paged through the notices that replaced a story', async () => {
  const { context, versionId, records } = await createVersionedStory([ONE, TWO, THREE]);
  await records.savePosition(2, 900);
  await importVersion(context, ['Taken down.', 'Taken down.', 'Taken down.']);
  await records.savePosition(0, 0);

  await restoreVersion(context, versionId);

  expect(await records.getProgress()).toMatchObject({ chapterIndex: 2, textOffset: 900 });
});
