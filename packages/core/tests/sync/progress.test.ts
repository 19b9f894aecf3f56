import { expect, test } from 'vitest';

import { findProgress } from '../../src/progress';
import { openStory } from '../../src/reading';
import { importChapters } from '../support/reading';
import {
  createSignedInDevice,
  createSyncedPair,
  readToChapter,
  synchronizeInOrder,
} from '../support/sync';

async function getChapterNumber(device, storyId) {
  return (await findProgress(device.database, storyId)).chapterIndex + 1;
}

test('a story opens at the pulled position, and the older one is not sent back', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 2 });
  await readToChapter(second, storyId, 1);
  await readToChapter(first, storyId, 3);
  await synchronizeInOrder(second, first, second);
  second.requests.length = 0;

  const { savedPosition } = await openStory(second, storyId);
  await second.flushOutbox();

  expect(savedPosition).toEqual({ sectionIndex: 3, textOffset: 500 });
  expect(second.requests).toEqual([]);
});

test('the furthest position wins over a later one', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 2 });
  await readToChapter(first, storyId, 3);
  await readToChapter(second, storyId, 2);

  await synchronizeInOrder(first, second);

  expect(await getChapterNumber(second, storyId)).toBe(3);
});

test('an override replaces the furthest position on every device', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 2 });
  await readToChapter(first, storyId, 3);
  await synchronizeInOrder(first, second);

  await readToChapter(second, storyId, 1, { isOverride: true });
  await synchronizeInOrder(second, first, second);

  expect(await getChapterNumber(first, storyId)).toBe(1);
  expect(await getChapterNumber(second, storyId)).toBe(1);
});

test('going back on one device is not undone by its own furthest position', async () => {
  const { first, storyId } = await createSyncedPair({ fileCount: 1 });
  await readToChapter(first, storyId, 3);
  await first.synchronize();

  await readToChapter(first, storyId, 1);
  await first.synchronize();

  expect(await getChapterNumber(first, storyId)).toBe(1);
});

test('a reinstall with the same device id gets its furthest position back', async () => {
  const { server, first, storyId } = await createSyncedPair({ fileCount: 1 });
  await readToChapter(first, storyId, 3);
  const reinstalled = await createSignedInDevice(server, { deviceId: first.deviceId });
  await importChapters(reinstalled, [1, 2, 3]);
  await readToChapter(reinstalled, storyId, 1);

  await synchronizeInOrder(first, reinstalled);

  expect(await getChapterNumber(reinstalled, storyId)).toBe(3);
});
