import { describe, expect, test } from 'vitest';

import { listNotes, writeNote } from '../../src/annotations';
import { openStory } from '../../src/reading';
import { importChapters } from '../support/reading';
import {
  createSignedInDevice,
  createSyncedPair,
  readToChapter,
  synchronizeInOrder,
} from '../support/sync';

/** The author inserts a prologue before the three chapters that `createSyncedPair` imports. */
function importPrologue(device) {
  return importChapters(device, [9, 1, 2, 3]);
}

async function getSavedPosition(device, storyId) {
  return (await openStory(device, storyId)).savedPosition;
}

function writeChapterNote(device, storyId, { noteId = null, body = 'A clue' } = {}) {
  return writeNote(device, {
    storyId,
    noteId,
    target: { scope: 'chapter', chapterIndex: 1 },
    body,
  });
}

async function listNoteChapterIndexes(device, storyId) {
  return (await listNotes(device.database, [storyId])).map((note) => note.chapterIndex);
}

describe('a pulled position', () => {
  test('is not moved again by the update in which it was saved', async () => {
    const { first, second, storyId } = await createSyncedPair({ fileCount: 2 });
    await importPrologue(first);
    await readToChapter(first, storyId, 2);
    await synchronizeInOrder(first, second);

    await importPrologue(second);

    expect(await getSavedPosition(second, storyId)).toEqual({ sectionIndex: 2, textOffset: 500 });
  });

  test('follows its chapter into a later update', async () => {
    const { first, second, storyId } = await createSyncedPair({ fileCount: 2 });
    await readToChapter(first, storyId, 2);
    await synchronizeInOrder(first, second);

    await importPrologue(second);

    expect(await getSavedPosition(second, storyId)).toEqual({ sectionIndex: 3, textOffset: 500 });
  });

  test('follows its chapter into an update that this device already has', async () => {
    const { first, second, storyId } = await createSyncedPair({ fileCount: 2 });
    await importPrologue(second);
    await readToChapter(first, storyId, 2);

    await synchronizeInOrder(first, second);

    expect(await getSavedPosition(second, storyId)).toEqual({ sectionIndex: 3, textOffset: 500 });
  });

  test('is not sent back in the numbering of that update', async () => {
    const { first, second, storyId } = await createSyncedPair({ fileCount: 2 });
    await importPrologue(second);
    await readToChapter(first, storyId, 2);

    await synchronizeInOrder(first, second, second, first);

    expect(await getSavedPosition(first, storyId)).toEqual({ sectionIndex: 2, textOffset: 500 });
  });
});

describe('a chapter note that an update has moved', () => {
  async function createPairWithMovedNote({ fileCount, chapterNumbers = [9, 1, 2, 3] }) {
    const pair = await createSyncedPair({ fileCount });
    const { first, second, storyId } = pair;
    const note = await writeChapterNote(first, storyId);
    await synchronizeInOrder(first, second);
    await importChapters(first, chapterNumbers);
    await synchronizeInOrder(first, second);
    return { ...pair, noteId: note.id };
  }

  test('reaches its chapter on a new device that imports the update', async () => {
    const { server, storyId } = await createPairWithMovedNote({ fileCount: 1 });
    const newDevice = await createSignedInDevice(server, { deviceId: 'new' });
    await newDevice.synchronize();

    await importPrologue(newDevice);

    expect(await listNoteChapterIndexes(newDevice, storyId)).toEqual([2]);
  });

  test('moves on a device without the file', async () => {
    const { second, storyId } = await createPairWithMovedNote({ fileCount: 1 });

    expect(await listNoteChapterIndexes(second, storyId)).toEqual([2]);
  });

  test('stays on a device with the earlier file', async () => {
    const { second, storyId } = await createPairWithMovedNote({ fileCount: 2 });

    expect(await listNoteChapterIndexes(second, storyId)).toEqual([1]);
  });

  test('is not moved back by an edit of its text on a device with the earlier file', async () => {
    const { server, second, storyId, noteId } = await createPairWithMovedNote({
      fileCount: 2,
      chapterNumbers: [2, 3, 4, 5],
    });
    await writeChapterNote(second, storyId, { noteId, body: 'A second clue' });
    const newDevice = await createSignedInDevice(server, { deviceId: 'new' });

    await synchronizeInOrder(second, newDevice);

    expect(await listNoteChapterIndexes(newDevice, storyId)).toEqual([0]);
  });
});
