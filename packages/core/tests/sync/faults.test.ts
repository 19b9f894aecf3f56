import { createFakeServer } from '@tuckleaf/api-client/dev/fake-server';
import { createMemoryTokenStore } from '@tuckleaf/api-client/dev/memory-token-store';
import { expect, test } from 'vitest';

import { listHighlights } from '../../src/annotations';
import { addPersonalTag } from '../../src/personal-tags';
import { findProgress } from '../../src/progress';
import { excludeStories, getSyncCounts, includeStories } from '../../src/sync';
import { saveTestStory } from '../support/context';
import { FAULT_KINDS, injectFaultAtEveryWrite } from '../support/faults';
import { importChapters } from '../support/reading';
import {
  connectDevice,
  createSignedInDevice,
  createSyncedPair,
  EMAIL,
  highlightPassage,
  listNoteBodies,
  listTagNames,
  purgeStories,
  readToChapter,
  saveStoryNote,
  synchronizeInOrder,
} from '../support/sync';

/** Leaves `context` with a deletion, an exclusion and a conflicting edit to push, and changes to pull. */
async function arrangePendingSync(context) {
  const fakeServer = createFakeServer();
  const pushBodies = [];
  const server = {
    ...fakeServer,
    fetch(url, init) {
      if (url.endsWith('/sync')) pushBodies.push(init.body);
      return fakeServer.fetch(url, init);
    },
  };
  const device = connectDevice(context, server);
  await device.signIn();
  const other = await createSignedInDevice(server, { deviceId: 'other' });
  const { storyId } = await importChapters(device, [1, 2]);
  const excludedId = await saveTestStory(device, { sourceWorkId: '2' });
  const deletedId = await saveTestStory(device, { sourceWorkId: '3' });
  const noteId = await saveStoryNote(device, storyId, 'original');
  await includeStories(device, [storyId, excludedId, deletedId]);
  await synchronizeInOrder(device, other);

  await importChapters(other, [1, 2]);
  await highlightPassage(other, storyId);
  await readToChapter(other, storyId, 2);
  await addPersonalTag(other, [storyId], 'comfort');
  await saveStoryNote(other, storyId, 'remote edit', noteId);
  await saveStoryNote(other, excludedId, 'remote note');
  await other.synchronize();

  await saveStoryNote(device, storyId, 'local edit', noteId);
  await excludeStories(device, [excludedId]);
  await purgeStories(device, [deletedId]);
  return { storyId, excludedId, pushBodies, session: await device.api.getSession() };
}

/** Builds another server in the arranged state, with a session that the arranged library accepts. */
async function copyServer({ pushBodies, session }) {
  const server = createFakeServer();
  const { accessToken } = await server.signIn(EMAIL);
  const headers = { authorization: `Bearer ${accessToken}` };
  for (const body of pushBodies) {
    await server.fetch(`${server.url}/sync`, { method: 'POST', headers, body });
  }
  const tokenStore = createMemoryTokenStore();
  await tokenStore.saveSession({ ...session, accessToken });
  return { server, tokenStore };
}

test.each(FAULT_KINDS)(
  'a sync loses nothing to %s at any write',
  (kind) => {
    let copy;
    return injectFaultAtEveryWrite(kind, {
      arrange: arrangePendingSync,
      async act(context, state) {
        copy = await copyServer(state);
        await connectDevice(context, copy.server, copy.tokenStore).synchronize();
      },
      async verify(context, { storyId, excludedId }) {
        const device = connectDevice(context, copy.server, copy.tokenStore);
        await device.synchronize();

        expect(await listNoteBodies(device, storyId)).toEqual(['local edit', 'remote edit']);
        expect(await listNoteBodies(device, excludedId)).toEqual(['remote note']);
        expect(await listTagNames(device, storyId)).toEqual(['comfort']);
        expect(await listHighlights(device.database, [storyId])).toMatchObject([
          { orphaned: false },
        ]);
        expect(await findProgress(device.database, storyId)).toMatchObject({ chapterIndex: 1 });
        expect(await getSyncCounts(device.database)).toEqual({
          storyCount: 2,
          syncedStoryCount: 1,
          unsentCount: 0,
        });
        expect(await device.api.getAccount()).toMatchObject({ syncedStoryCount: 1 });
      },
    });
  },
  240_000,
);

test('a story that a restored server lacks is uploaded again with its records', async () => {
  const { first, storyId } = await createSyncedPair();
  await saveStoryNote(first, storyId, 'after the backup');
  await first.synchronize();
  const { server, tokenStore } = await copyServer({
    pushBodies: [],
    session: await first.api.getSession(),
  });
  const newDevice = await createSignedInDevice(server);

  await synchronizeInOrder(connectDevice(first, server, tokenStore), newDevice);

  expect(await listNoteBodies(newDevice, storyId)).toEqual(['after the backup']);
});
