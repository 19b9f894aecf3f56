import { createFakeServer } from '@tuckleaf/api-client/dev/fake-server';
import { expect, test } from 'vitest';

import { generateStories } from '../../dev/generate-library';
import { seedLibrary } from '../../dev/seed-library';
import {
  answerSyncOffer,
  excludeStories,
  getSyncCounts,
  includeStories,
  listSyncedStoryIds,
  setIncludesNewImports,
} from '../../src/sync';
import { saveTestStory } from '../support/context';
import { importChapters } from '../support/reading';
import {
  createSignedInDevice,
  EMAIL,
  getStory,
  listNoteBodies,
  saveStoryNote,
  synchronizeInOrder,
} from '../support/sync';

const ACCEPTED_OFFER = { includesRecentStories: true, includesNewImports: false };

/** A device with 101 local-only stories, of which `oldestId` was read least recently. */
async function createLibrary(tier = 'free') {
  const server = createFakeServer();
  const device = await createSignedInDevice(server);
  const stories = [...generateStories(1, 101)].map((story, index) => ({
    ...story,
    lastOpenedAt: index + 1,
  }));
  await seedLibrary(device, stories);
  await server.setTier(EMAIL, tier);
  await device.synchronize();
  const [oldestId, ...recentIds] = stories.map((story) => story.id);
  return { server, device, oldestId, recentIds };
}

async function createSyncedLibrary(tier = 'free') {
  const library = await createLibrary(tier);
  await answerSyncOffer(library.device, ACCEPTED_OFFER);
  await library.device.synchronize();
  return library;
}

test('the offer includes the 100 most recently read stories', async () => {
  const { device, oldestId, recentIds } = await createSyncedLibrary();

  expect(await listSyncedStoryIds(device.database, [oldestId, ...recentIds])).toEqual(recentIds);
});

test('the offer includes every story on the unlimited tier', async () => {
  const { device } = await createSyncedLibrary('unlimited');

  expect(await device.api.getAccount()).toMatchObject({ syncedStoryCount: 101 });
});

test('the 101st story is refused and stays local-only', async () => {
  const { device, oldestId } = await createSyncedLibrary();

  expect(await includeStories(device, [oldestId])).toEqual({ includedCount: 0, refusedCount: 1 });
  expect(await getStory(device, oldestId)).toMatchObject({ syncEnabled: false });
});

test('a new import stays local-only at the limit', async () => {
  const { device } = await createSyncedLibrary();
  await setIncludesNewImports(device, true);

  const { storyId } = await importChapters(device, [1]);

  expect(await getStory(device, storyId)).toMatchObject({ syncEnabled: false });
});

test('a slot that was freed offline can be used before the next sync', async () => {
  const { device, oldestId, recentIds } = await createSyncedLibrary();
  await saveStoryNote(device, recentIds[0], 'unsent');

  await excludeStories(device, [recentIds[0]]);
  await includeStories(device, [oldestId]);
  await device.synchronize();

  expect(await getStory(device, oldestId)).toMatchObject({ syncEnabled: true });
});

test('a story that the server refuses becomes local-only, with a notice', async () => {
  const { server } = await createSyncedLibrary();
  const other = await createSignedInDevice(server);
  const storyId = await saveTestStory(other, { sourceWorkId: 'extra' });
  await includeStories(other, [storyId]);

  await other.synchronize();

  expect(await getStory(other, storyId)).toMatchObject({ syncEnabled: false });
  expect(other.limitNoticeCount).toBe(1);
});

test('after a downgrade the 100 most recently read stories keep syncing', async () => {
  const { server, device, oldestId, recentIds } = await createSyncedLibrary('unlimited');

  await server.setTier(EMAIL, 'free');
  await device.synchronize();

  expect(await listSyncedStoryIds(device.database, [oldestId, ...recentIds])).toEqual(recentIds);
  expect(await getSyncCounts(device.database)).toMatchObject({ storyCount: 101 });
});

test('a refused story does not block the rest of its batch', async () => {
  const { server, device, oldestId, recentIds } = await createSyncedLibrary('unlimited');
  await saveStoryNote(device, oldestId, 'refused');
  await saveStoryNote(device, recentIds[0], 'accepted');
  await server.setTier(EMAIL, 'free');
  const other = await createSignedInDevice(server);

  await synchronizeInOrder(device, other);

  expect(await listNoteBodies(other, recentIds[0])).toEqual(['accepted']);
});

test('an edit that a downgrade refused is kept, and is sent after an upgrade', async () => {
  const { server, device, oldestId } = await createSyncedLibrary('unlimited');
  const noteId = await saveStoryNote(device, oldestId, 'original');
  await device.synchronize();
  await saveStoryNote(device, oldestId, 'edited', noteId);
  await server.setTier(EMAIL, 'free');
  const other = await createSignedInDevice(server);
  await synchronizeInOrder(device, other);

  await server.setTier(EMAIL, 'unlimited');
  await synchronizeInOrder(device, other);

  expect(await listNoteBodies(other, oldestId)).toEqual(['edited']);
});
