import { createFakeServer } from '@tuckleaf/api-client/dev/fake-server';
import { deriveStoryId, EMPTY_METADATA } from '@tuckleaf/domain';
import { expect, test } from 'vitest';

import { deleteStories, purgeStoryRecords, undoStoryDeletion } from '../../src/deletion';
import { saveStoryMetadata } from '../../src/stories';
import { excludeStories, includeStories, setIncludesNewImports } from '../../src/sync';
import { createTestContext, saveTestStory } from '../support/context';
import { importChapters } from '../support/reading';
import {
  createSignedInDevice,
  createSyncedPair,
  getSentText,
  getStory,
  listNoteBodies,
  purgeStories,
  saveStoryNote,
  synchronizeInOrder,
} from '../support/sync';

test('deleting a synced story deletes its server record', async () => {
  const { first, storyId } = await createSyncedPair();

  await purgeStories(first, [storyId]);
  await first.flushOutbox();

  expect(first.requests.at(-1)).toMatchObject({
    method: 'DELETE',
    url: expect.stringContaining(`/stories/${storyId}`),
  });
  expect(await first.api.getAccount()).toMatchObject({ syncedStoryCount: 0 });
});

test('a deletion that is undone in time reaches no other device', async () => {
  const { first, second, storyId } = await createSyncedPair();
  await saveStoryNote(first, storyId, 'unsent');
  await deleteStories(first, [storyId]);
  await synchronizeInOrder(first, second);

  await undoStoryDeletion(first, [storyId]);
  await synchronizeInOrder(first, second);

  expect(await listNoteBodies(second, storyId)).toEqual(['unsent']);
});

test('deleting a local-only story spares the records that another device has just uploaded', async () => {
  const { first, second } = await createSyncedPair();
  const storyId = await saveTestStory(first, { sourceWorkId: '2' });
  await saveTestStory(second, { sourceWorkId: '2' });
  await includeStories(second, [storyId]);
  await deleteStories(first, [storyId]);
  await synchronizeInOrder(second, first);

  await purgeStoryRecords(first, [storyId]);
  await synchronizeInOrder(first, second);

  expect(await getStory(second, storyId)).toMatchObject({ syncEnabled: true });
});

test('a story deleted elsewhere is removed where it has no file', async () => {
  const { first, second, storyId } = await createSyncedPair();

  await purgeStories(first, [storyId]);
  await synchronizeInOrder(first, second);

  expect(await getStory(second, storyId)).toBeNull();
});

test('a story deleted elsewhere becomes local-only with its records where it has a file', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 1 });
  await saveStoryNote(first, storyId, 'kept');
  await synchronizeInOrder(first, second);

  await purgeStories(second, [storyId]);
  await synchronizeInOrder(second, first);

  expect(await getStory(first, storyId)).toMatchObject({ syncEnabled: false });
  expect(await listNoteBodies(first, storyId)).toEqual(['kept']);
});

test('a story deleted elsewhere stays where it has an unsent note', async () => {
  const { first, second, storyId } = await createSyncedPair();
  await saveStoryNote(second, storyId, 'unsent');

  await purgeStories(first, [storyId]);
  await synchronizeInOrder(first, second, second);

  expect(await listNoteBodies(second, storyId)).toEqual(['unsent']);
});

test('excluding a story without a file frees its slot and keeps it on the device', async () => {
  const { second, storyId } = await createSyncedPair();

  await excludeStories(second, [storyId]);
  await second.synchronize();

  expect(await second.api.getAccount()).toMatchObject({ syncedStoryCount: 0 });
  expect(await getStory(second, storyId)).toMatchObject({ syncEnabled: false });
});

test('excluding a story first pulls the notes that only the server has', async () => {
  const { first, second, storyId } = await createSyncedPair();
  await saveStoryNote(second, storyId, 'written elsewhere');
  await second.synchronize();

  await excludeStories(first, [storyId]);
  await first.flushOutbox();

  expect(await listNoteBodies(first, storyId)).toEqual(['written elsewhere']);
  expect(await first.api.getAccount()).toMatchObject({ syncedStoryCount: 0 });
});

test('switching a story off, on and off again keeps both texts of a conflict', async () => {
  const { first, second, storyId } = await createSyncedPair();
  const noteId = await saveStoryNote(first, storyId, 'original');
  await synchronizeInOrder(first, second);
  await saveStoryNote(first, storyId, 'from first', noteId);
  await saveStoryNote(second, storyId, 'from second', noteId);

  for (const editInclusion of [excludeStories, includeStories, excludeStories]) {
    await editInclusion(first, [storyId]);
  }
  await synchronizeInOrder(second, first);

  expect(await listNoteBodies(first, storyId)).toEqual(['from first', 'from second']);
});

test('an excluded story sends none of its unsent or later edits', async () => {
  const { first, storyId } = await createSyncedPair();
  await saveStoryNote(first, storyId, 'secret before');
  await excludeStories(first, [storyId]);
  await saveStoryNote(first, storyId, 'secret after');

  await synchronizeInOrder(first, first);

  expect(getSentText(first)).not.toContain('secret');
  expect(await listNoteBodies(first, storyId)).toEqual(['secret after', 'secret before']);
});

test('a story that is included and excluded while offline is never uploaded', async () => {
  const device = await createSignedInDevice(createFakeServer());
  const storyId = await saveTestStory(device, { title: 'Private title' });

  await includeStories(device, [storyId]);
  await excludeStories(device, [storyId]);
  await device.synchronize();

  expect(getSentText(device)).not.toContain('Private title');
});

test('including a story again uploads what each device wrote meanwhile', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 2 });
  await excludeStories(first, [storyId]);
  await synchronizeInOrder(first, second);
  await saveStoryNote(first, storyId, 'from first');
  await saveStoryNote(second, storyId, 'from second');

  await includeStories(first, [storyId]);
  await synchronizeInOrder(first, second, first);

  expect(await listNoteBodies(first, storyId)).toEqual(['from first', 'from second']);
});

test.each([true, false])(
  'a new import syncs if new imports are included: %s',
  async (isIncluded) => {
    const device = await createSignedInDevice(createFakeServer());
    await setIncludesNewImports(device, isIncluded);

    await importChapters(device, [1]);
    await device.flushOutbox();

    expect(await device.api.getAccount()).toMatchObject({ syncedStoryCount: Number(isIncluded) });
  },
);

/** Saves work 1 under the id that it gets when its first file has no work id. */
async function saveStoryWithTitleId(device) {
  const metadata = { ...EMPTY_METADATA, title: 'Salt Road', authors: ['ink'] };
  const storyId = deriveStoryId(metadata, '');
  await device.database.runTransaction((transaction) =>
    saveStoryMetadata(transaction, [
      { storyId, metadata: { ...metadata, sourceWorkId: '1' }, addedAt: 1 },
    ]),
  );
  return storyId;
}

test('a story that got its work id late becomes the synced story of that work', async () => {
  const { server, first, storyId } = await createSyncedPair();
  const device = await createSignedInDevice(server);
  await saveStoryNote(device, await saveStoryWithTitleId(device), 'kept');

  await synchronizeInOrder(device, first);

  expect(await listNoteBodies(first, storyId)).toEqual(['kept']);
});

test('every table that refers to a story follows a change of its id', async () => {
  const { database } = await createTestContext();

  const references = await database.query(
    `SELECT name, on_update AS action FROM sqlite_schema, pragma_foreign_key_list(name)
     WHERE type = 'table' AND "table" = 'story' AND "to" = 'id'`,
  );

  expect(references).toContainEqual({ name: 'note', action: 'CASCADE' });
  expect(references.filter(({ action }) => action !== 'CASCADE')).toEqual([]);
});

test('one work that is on the server under two ids does not stop a new device', async () => {
  const { server, storyId } = await createSyncedPair();
  const device = await createSignedInDevice(server);
  const titleId = await saveStoryWithTitleId(device);
  await saveStoryNote(device, titleId, 'kept');
  await includeStories(device, [titleId]);
  const newDevice = await createSignedInDevice(server);

  await synchronizeInOrder(device, newDevice);

  expect(await getStory(newDevice, storyId)).not.toBeNull();
  expect(await listNoteBodies(newDevice, titleId)).toEqual(['kept']);
});
