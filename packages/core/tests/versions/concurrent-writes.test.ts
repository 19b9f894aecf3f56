import { openEpub } from '@tuckleaf/epub';
import { expect, test } from 'vitest';

import { deleteHighlight } from '../../src/annotations';
import { commitVersion, prepareVersion, readVersionContent } from '../../src/versions';
import {
  createVersionedStory,
  FOUR,
  generateVersion,
  importVersion,
  ONE,
  THREE,
  TWO,
} from '../support/versions';

const OPENING = 'A new opening.\n';

/** Prepares an update that moves and edits the second chapter, and returns its commit. */
async function prepareUpdate({ context, storyId }, options = {}) {
  const epub = await openEpub(await generateVersion([FOUR, ONE, OPENING + TWO]));
  const prepared = await prepareVersion(context, {
    storyId,
    content: await readVersionContent(epub),
    file: { filePath: 'update.epub', fileHash: 'update', fileSize: 1, coverPath: null },
    shouldActivate: true,
    ...options,
  });
  return () =>
    context.database.runTransaction((transaction) => commitVersion(transaction, prepared));
}

test('records written between preparing and committing an update move with it', async () => {
  const story = await createVersionedStory([ONE, TWO]);
  const { records } = story;
  const commitUpdate = await prepareUpdate(story);
  await records.addHighlight(1, TWO, 500);
  await records.addChapterNote(1);
  await records.savePosition(1, 500);
  await commitUpdate();

  const offset = OPENING.length + 500;
  expect(await records.listHighlights()).toMatchObject([{ chapterIndex: 2, startOffset: offset }]);
  expect(await records.listNotes()).toMatchObject([{ chapterIndex: 2 }]);
  expect(await records.getProgress()).toMatchObject({ chapterIndex: 2, textOffset: offset });
});

test('a highlight deleted between preparing and committing stays deleted', async () => {
  const story = await createVersionedStory([ONE, TWO]);
  await story.records.addHighlight(1, TWO);
  const [highlight] = await story.records.listHighlights();
  const commitUpdate = await prepareUpdate(story);
  await deleteHighlight(story.context, highlight.id);
  await commitUpdate();

  expect(await story.records.listHighlights()).toEqual([]);
});

test('an update starts from the version that is current when it commits', async () => {
  const story = await createVersionedStory([ONE, TWO]);
  await story.records.addChapterNote(1);
  const commitUpdate = await prepareUpdate(story);
  const interveningVersionId = await importVersion(story.context, [TWO, THREE]);

  expect(await commitUpdate()).toMatchObject({ previousVersionId: interveningVersionId });
  expect(await story.records.listNotes()).toMatchObject([{ chapterIndex: 2, orphaned: false }]);
});

test('a file prepared as a new story updates the story that exists when it commits', async () => {
  const story = await createVersionedStory([ONE, TWO]);
  await story.records.addChapterNote(1);
  const commitUpdate = await prepareUpdate(story, { isNewStory: true });
  await commitUpdate();

  expect(await story.records.listNotes()).toMatchObject([{ chapterIndex: 2, orphaned: false }]);
});
