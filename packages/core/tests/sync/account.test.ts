import { createFakeServer } from '@tuckleaf/api-client/dev/fake-server';
import { expect, test } from 'vitest';

import { setStoryStatus } from '../../src/library';
import {
  getSyncCounts,
  includeStories,
  setIncludesNewImports,
  unlinkAccount,
} from '../../src/sync';
import { readExportText, restoreJson } from '../support/backups';
import { createTestContext, saveTestStory } from '../support/context';
import { importChapters } from '../support/reading';
import {
  connectDevice,
  createSignedInDevice,
  createSyncedPair,
  getSentText,
  getStory,
  interceptReply,
  listNoteBodies,
  purgeStories,
  saveStoryNote,
  signInAndDecline,
  synchronizeInOrder,
} from '../support/sync';

test('a device without an account makes no request', async () => {
  const device = connectDevice(await createTestContext(), createFakeServer());
  await importChapters(device, [1]);

  await device.synchronize();

  expect(device.requests).toEqual([]);
});

/** A signed-out device with its own copy of the synced story, and a note on it. */
async function createDeviceWithCopy(server) {
  const device = connectDevice(await createTestContext(), server);
  const { storyId } = await importChapters(device, [1, 2, 3]);
  await saveStoryNote(device, storyId, 'written before signing in');
  return device;
}

test('signing in uploads nothing until the offer is answered', async () => {
  const { server } = await createSyncedPair({ fileCount: 1 });
  const device = await createDeviceWithCopy(server);

  await device.signIn();
  await device.synchronize();

  expect(getSentText(device)).not.toContain('changes');
});

test('a story that is included while the offer is unanswered is uploaded', async () => {
  const device = connectDevice(await createTestContext(), createFakeServer());
  const storyId = await saveTestStory(device);
  await device.signIn();

  await includeStories(device, [storyId]);
  await device.flushOutbox();

  expect(await device.api.getAccount()).toMatchObject({ syncedStoryCount: 1 });
});

test('two imports of one work become one story, and default values overwrite nothing', async () => {
  const { server, first, storyId } = await createSyncedPair({ fileCount: 1 });
  await setStoryStatus(first, [storyId], 'Paused');
  const device = await createDeviceWithCopy(server);

  await signInAndDecline(device);
  await synchronizeInOrder(first, device, first);

  expect(await getStory(device, storyId)).toMatchObject({ status: 'Paused', syncEnabled: true });
  expect(await listNoteBodies(first, storyId)).toEqual(['written before signing in']);
});

test('an old backup restored on a new device does not overwrite later edits', async () => {
  const { server, first, storyId } = await createSyncedPair();
  await setStoryStatus(first, [storyId], 'Paused');
  const exportText = await readExportText(first);
  await setStoryStatus(first, [storyId], 'Finished');
  const device = connectDevice(await createTestContext(), server);
  await restoreJson(device, exportText);

  await signInAndDecline(device);
  await synchronizeInOrder(first, device);

  expect(await getStory(device, storyId)).toMatchObject({ status: 'Finished' });
});

test('a restore uploads no local-only story, even if new imports are included', async () => {
  const server = createFakeServer();
  const exportText = await readExportText(await createDeviceWithCopy(server));
  const device = await createSignedInDevice(server);
  await setIncludesNewImports(device, true);

  await restoreJson(device, exportText);
  await device.synchronize();

  expect(getSentText(device)).not.toContain('changes');
});

test('a restore while signed in keeps the later text of a note on every device', async () => {
  const { first, second, storyId } = await createSyncedPair();
  const noteId = await saveStoryNote(first, storyId, 'backed up');
  const exportText = await readExportText(first);
  await saveStoryNote(first, storyId, 'later', noteId);
  await first.synchronize();

  await restoreJson(second, exportText);
  await synchronizeInOrder(second, first);

  expect(await listNoteBodies(first, storyId)).toEqual(['backed up', 'later']);
  expect(await listNoteBodies(second, storyId)).toEqual(['backed up', 'later']);
});

test('a story that is restored before its deletion is sent stays on the device', async () => {
  const { first, storyId } = await createSyncedPair();
  await saveStoryNote(first, storyId, 'backed up');
  const exportText = await readExportText(first);
  await purgeStories(first, [storyId]);

  await restoreJson(first, exportText);
  await first.synchronize();

  expect(await listNoteBodies(first, storyId)).toEqual(['backed up']);
});

test('signing out keeps every record, also of a story without a file', async () => {
  const { second, storyId } = await createSyncedPair();
  await saveStoryNote(second, storyId, 'unsent');

  await unlinkAccount(second);

  expect(await listNoteBodies(second, storyId)).toEqual(['unsent']);
  expect(await getSyncCounts(second.database)).toEqual({
    storyCount: 1,
    syncedStoryCount: 0,
    unsentCount: 0,
  });
});

test('an edit made while signed out syncs after signing in again', async () => {
  const { first, second, storyId } = await createSyncedPair();
  const noteId = await saveStoryNote(first, storyId, 'original');
  await first.synchronize();
  await unlinkAccount(first);
  await saveStoryNote(first, storyId, 'edited', noteId);

  await signInAndDecline(first);
  await synchronizeInOrder(first, second);

  expect(await listNoteBodies(second, storyId)).toEqual(['edited']);
});

test('the outbox survives a new sign-in to the same account', async () => {
  const { first, storyId } = await createSyncedPair();
  await purgeStories(first, [storyId]);

  await first.signIn();
  await first.synchronize();

  expect(await first.api.getAccount()).toMatchObject({ syncedStoryCount: 0 });
});

test('the outbox is never sent to another account', async () => {
  const { first, storyId } = await createSyncedPair();
  await saveStoryNote(first, storyId, 'for the first account');

  await signInAndDecline(first, 'other@example.com');
  await first.synchronize();

  expect(getSentText(first)).not.toContain('for the first account');
});

test('a story that is included on another server takes its synced notes there', async () => {
  const { first, second, storyId } = await createSyncedPair();
  await saveStoryNote(first, storyId, 'from the old server');
  await synchronizeInOrder(first, second);
  const newServer = { ...createFakeServer(), url: 'https://own.tuckleaf.test' };
  const moved = connectDevice(second, newServer);
  await signInAndDecline(moved);
  const newDevice = await createSignedInDevice(newServer);

  await includeStories(moved, [storyId]);
  await synchronizeInOrder(moved, newDevice);

  expect(await listNoteBodies(newDevice, storyId)).toEqual(['from the old server']);
});

test('a reply that arrives after a change of account writes nothing', async () => {
  const { first, second, storyId } = await createSyncedPair();
  await setStoryStatus(first, [storyId], 'Paused');
  await first.synchronize();
  interceptReply(second, 'GET', () => signInAndDecline(second, 'other@example.com'));

  await expect(second.synchronize()).rejects.toMatchObject({ code: 'signed_out' });

  expect(await getStory(second, storyId)).toMatchObject({ status: 'Saved', syncEnabled: false });
});
