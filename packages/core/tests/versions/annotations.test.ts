import { expect, test } from 'vitest';

import { anchorRecords, restoreVersion } from '../../src/versions';
import { saveHighlights } from '../../src/annotations';
import {
  buildHighlight,
  createVersionedStory,
  FOUR,
  importVersion,
  ONE,
  THREE,
  TWO,
} from '../support/versions';

async function createAnnotatedStory() {
  const story = await createVersionedStory([ONE, TWO, THREE]);
  await story.records.addHighlight(1, TWO);
  await story.records.addChapterNote(1);
  return story;
}

async function expectBothAnnotations(records, expected) {
  expect(await records.listHighlights()).toMatchObject([expected]);
  expect(await records.listNotes()).toMatchObject([expected]);
}

test.each([
  ['inserted before theirs', [FOUR, ONE, TWO, THREE], 2],
  ['removed before theirs', [TWO, THREE], 0],
  ['moved and edited', [ONE, THREE, `A new opening.\n${TWO}`], 2],
  ['merged with theirs', [`${ONE}\n${TWO}\n${THREE}`], 0],
])(
  'a highlight and a note follow when a chapter is %s',
  async (_edit, chapterTexts, chapterIndex) => {
    const { context, records } = await createAnnotatedStory();
    await importVersion(context, chapterTexts);

    await expectBothAnnotations(records, { chapterIndex, orphaned: false });
  },
);

function savePulledHighlight({ database }, highlight) {
  const pulledHighlight = { ...highlight, startOffset: 0, endOffset: 0, orphaned: true };
  return database.runTransaction((transaction) => saveHighlights(transaction, [pulledHighlight]));
}

test('a highlight and a note stay orphaned while their chapter is missing', async () => {
  const { context, records } = await createAnnotatedStory();
  await importVersion(context, [ONE, THREE]);
  await importVersion(context, [ONE, THREE, FOUR]);

  await expectBothAnnotations(records, { orphaned: true });
});

test('orphans are placed again by a Restore', async () => {
  const { context, records, versionId } = await createAnnotatedStory();
  await importVersion(context, [ONE]);
  await restoreVersion(context, versionId);

  await expectBothAnnotations(records, { chapterIndex: 1, orphaned: false });
});

test('orphans are placed again by an update that brings their chapter back elsewhere', async () => {
  const { context, records } = await createAnnotatedStory();
  await importVersion(context, ['This story has been taken down.']);
  await importVersion(context, [FOUR, ONE, TWO]);

  await expectBothAnnotations(records, { chapterIndex: 2, orphaned: false });
});

test('a deleted passage is not matched to its repetition in an unchanged chapter', async () => {
  const repeatedLine = 'And the tide came in, and the tide went out, and nobody ever came home.';
  const { context, records } = await createVersionedStory([
    `${ONE}\n${repeatedLine}`,
    `${repeatedLine}\n${TWO}`,
  ]);
  await records.addHighlight(1, `${repeatedLine}\n${TWO}`, 0);
  await importVersion(context, [`${ONE}\n${repeatedLine}`, TWO]);

  expect(await records.listHighlights()).toMatchObject([{ orphaned: true }]);
});

test('an edited passage is not matched to its recap while another highlight is orphaned', async () => {
  const recap = `${ONE.slice(400, 700)}.\n${TWO}`;
  const { context, records } = await createVersionedStory([ONE, recap, THREE]);
  await records.addHighlight(0, ONE);
  await records.addHighlight(2, THREE);
  await importVersion(context, [ONE, recap]);
  await importVersion(context, [`${ONE.slice(0, 530)}x${ONE.slice(530)}`, recap]);

  expect(await records.listHighlights()).toMatchObject([
    { chapterIndex: 0, orphaned: false },
    { orphaned: true },
  ]);
});

test('a highlight from another device is anchored in the current version', async () => {
  const { context, storyId, records } = await createVersionedStory([ONE, TWO]);
  const highlight = buildHighlight(storyId, TWO, {
    chapterIndex: 5,
    startOffset: 500,
    endOffset: 560,
  });
  await savePulledHighlight(context, highlight);
  await anchorRecords(context, storyId);

  expect(await records.listHighlights()).toEqual([{ ...highlight, chapterIndex: 1 }]);
});

test('a note from another device is orphaned until its chapter arrives', async () => {
  const { context, storyId, records } = await createVersionedStory([ONE]);
  await records.addChapterNote(1);
  await anchorRecords(context, storyId);
  expect(await records.listNotes()).toMatchObject([{ orphaned: true }]);

  await importVersion(context, [ONE, TWO]);
  expect(await records.listNotes()).toMatchObject([{ chapterIndex: 1, orphaned: false }]);
});

test('a highlight from another device is not guessed onto one of two identical passages', async () => {
  const text = `${ONE}\n${TWO}\n${ONE}`;
  const { context, storyId, records } = await createVersionedStory([text]);
  const startOffset = text.length - 500;
  const range = { chapterIndex: 0, startOffset, endOffset: startOffset + 60 };
  await savePulledHighlight(context, buildHighlight(storyId, text, range));
  await anchorRecords(context, storyId);

  expect(await records.listHighlights()).toMatchObject([{ orphaned: true }]);
});
