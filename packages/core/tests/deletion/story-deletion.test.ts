import { expect, test } from 'vitest';

import {
  countStoryRecords,
  deleteStories,
  purgeDeletedStories,
  undoStoryDeletion,
} from '../../src/deletion';
import { findVersion, getVersionCacheDirectory } from '../../src/versions';
import { saveTestStory } from '../support/context';
import { createVersionedStory, importVersion, ONE, THREE, TWO } from '../support/versions';

async function createAnnotatedStory() {
  const story = await createVersionedStory([ONE]);
  await importVersion(story.context, [ONE, TWO]);
  await story.records.addHighlight(0, ONE);
  await story.records.addChapterNote(0);
  return story;
}

async function createDeletedStory() {
  const story = await createAnnotatedStory();
  await deleteStories(story.context, [story.storyId]);
  return story;
}

const ALL_RECORDS = { versionCount: 2, highlightCount: 1, noteCount: 1, syncedCount: 0 };

test('a deleted story is hidden at once', async () => {
  const { records } = await createDeletedStory();

  expect(await records.getStory()).toBeNull();
});

test('Undo returns the story with its records, and a later purge leaves it', async () => {
  const { context, storyId, records } = await createDeletedStory();
  await undoStoryDeletion(context, [storyId]);
  await purgeDeletedStories(context, [storyId]);

  expect(await records.getStory()).not.toBeNull();
  expect(await countStoryRecords(context.database, [storyId])).toEqual(ALL_RECORDS);
});

test('the purge removes the rows, the files and the cache', async () => {
  const { context, storyId, versionId } = await createDeletedStory();
  const { filePath } = await findVersion(context.database, versionId);
  const cachePath = `${getVersionCacheDirectory(versionId)}/section.json`;
  await context.cacheFiles.writeText(cachePath, '{}');
  await purgeDeletedStories(context);

  expect(await countStoryRecords(context.database, [storyId])).toMatchObject({
    versionCount: 0,
    highlightCount: 0,
    noteCount: 0,
  });
  expect(await context.libraryFiles.getSize(filePath)).toBeNull();
  expect(await context.cacheFiles.getSize(cachePath)).toBeNull();
});

test('the purge records the tombstone as the latest edit', async () => {
  const { context, storyId } = await createDeletedStory();
  await purgeDeletedStories(context);

  const [latestEdit] = await context.database.query(
    'SELECT record_id, field FROM field_timestamp ORDER BY updated_at DESC',
  );
  expect(latestEdit).toEqual({ record_id: storyId, field: 'isDeleted' });
});

test('the end of one Undo window leaves the stories of another', async () => {
  const { context, storyId } = await createDeletedStory();
  const otherStoryId = await saveTestStory(context, { sourceWorkId: '2' });
  await deleteStories(context, [otherStoryId]);
  await purgeDeletedStories(context, [otherStoryId]);

  expect(await countStoryRecords(context.database, [storyId])).toEqual(ALL_RECORDS);
});

test('an update during the Undo window returns the story with its records', async () => {
  const { context, records } = await createDeletedStory();
  await importVersion(context, [ONE, TWO, THREE]);
  await purgeDeletedStories(context);

  expect(await records.listHighlights()).toHaveLength(1);
});
