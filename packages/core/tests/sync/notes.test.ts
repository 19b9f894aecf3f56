import { expect, test } from 'vitest';

import { deleteNote, listNotes, restoreAnnotations, writeNote } from '../../src/annotations';
import {
  createSyncedPair,
  interceptReply,
  listNoteBodies,
  saveStoryNote,
  synchronizeInOrder,
} from '../support/sync';

async function createPairWithNote() {
  const pair = await createSyncedPair();
  const noteId = await saveStoryNote(pair.first, pair.storyId, 'original');
  await synchronizeInOrder(pair.first, pair.second);
  const editNote = (device, body) => saveStoryNote(device, pair.storyId, body, noteId);
  return { ...pair, noteId, editNote };
}

test('an edit of a text that the device has seen replaces it', async () => {
  const { first, second, storyId, editNote } = await createPairWithNote();

  await editNote(second, 'edited');
  await synchronizeInOrder(second, first);

  expect(await listNoteBodies(first, storyId)).toEqual(['edited']);
});

test('of two concurrent edits the later wins, and the other becomes a conflict copy', async () => {
  const { first, second, storyId, noteId, editNote } = await createPairWithNote();
  await editNote(first, 'earlier');
  await editNote(second, 'later');

  await synchronizeInOrder(first, second, first);

  for (const device of [first, second]) {
    const notes = await listNotes(device.database, [storyId]);
    expect(notes.filter((note) => !note.isConflictCopy)).toMatchObject([
      { id: noteId, body: 'later' },
    ]);
    expect(notes.filter((note) => note.isConflictCopy)).toMatchObject([{ body: 'earlier' }]);
  }
});

test('a deleted note is deleted on the other device', async () => {
  const { first, second, storyId, noteId } = await createPairWithNote();

  await deleteNote(second, noteId);
  await synchronizeInOrder(second, first);

  expect(await listNoteBodies(first, storyId)).toEqual([]);
});

test('a deletion does not destroy text that the deleting device has not seen', async () => {
  const { first, second, storyId, noteId, editNote } = await createPairWithNote();
  await editNote(first, 'unseen');

  await deleteNote(second, noteId);
  await synchronizeInOrder(first, second);

  expect(await listNoteBodies(second, storyId)).toEqual(['unseen']);
});

test('Undo of a deletion does not overwrite text that sync has restored meanwhile', async () => {
  const { first, second, storyId, noteId, editNote } = await createPairWithNote();
  await editNote(first, 'unseen');
  const deleted = await deleteNote(second, noteId);
  await synchronizeInOrder(first, second);

  await restoreAnnotations(second, deleted);
  await synchronizeInOrder(second, first);

  expect(await listNoteBodies(first, storyId)).toContain('unseen');
});

test('saving an editor that was open during a sync keeps the text that arrived', async () => {
  const { first, second, storyId, noteId, editNote } = await createPairWithNote();
  await editNote(first, 'arrived');
  await synchronizeInOrder(first, second);

  await writeNote(second, {
    storyId,
    noteId,
    target: { scope: 'story' },
    body: 'typed',
    baseBody: 'original',
  });
  await synchronizeInOrder(second, first);

  expect(await listNoteBodies(first, storyId)).toEqual(['arrived', 'typed']);
});

test('an edit made while a push is in flight is sent too', async () => {
  const { first, second, storyId, editNote } = await createPairWithNote();
  await editNote(first, 'sent');
  interceptReply(first, 'POST', () => editNote(first, 'typed meanwhile'));

  await synchronizeInOrder(first, second);

  expect(await listNoteBodies(second, storyId)).toEqual(['typed meanwhile']);
});

test('a pulled text does not overwrite an edit made while the pull is in flight', async () => {
  const { first, second, storyId, editNote } = await createPairWithNote();
  await editNote(first, 'pulled');
  interceptReply(second, 'GET', () => editNote(second, 'typed meanwhile'));

  await synchronizeInOrder(first, second);

  expect(await listNoteBodies(second, storyId)).toEqual(['pulled', 'typed meanwhile']);
});

test('a push whose reply is lost is repeated without a conflict copy', async () => {
  const { first, second, storyId, editNote } = await createPairWithNote();
  await editNote(first, 'edited');
  interceptReply(first, 'POST', () => Promise.reject(new TypeError('Network request failed')));
  await expect(first.synchronize()).rejects.toMatchObject({ code: 'offline' });

  await synchronizeInOrder(first, second);

  expect(await listNoteBodies(second, storyId)).toEqual(['edited']);
});
