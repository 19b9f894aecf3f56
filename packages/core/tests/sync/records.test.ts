import { derivePersonalTagId } from '@tuckleaf/domain';
import { expect, test } from 'vitest';

import {
  deleteHighlight,
  listHighlights,
  recolorHighlight,
  restoreAnnotations,
} from '../../src/annotations';
import { setStoryStatus, setUserRating } from '../../src/library';
import {
  addPersonalTag,
  deletePersonalTag,
  listPersonalTags,
  removePersonalTag,
  renamePersonalTag,
} from '../../src/personal-tags';
import { createSessionTracker, listSessions } from '../../src/sessions';
import { includeStories } from '../../src/sync';
import { saveTestStory } from '../support/context';
import { importChapters } from '../support/reading';
import {
  createSignedInDevice,
  createSyncedPair,
  getStory,
  highlightPassage,
  interceptReply,
  listNoteBodies,
  listTagNames,
  saveStoryNote,
  synchronizeInOrder,
} from '../support/sync';

const COMFORT_ID = derivePersonalTagId('comfort');

test('a story arrives with its metadata and without a file', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 1 });

  expect(await getStory(second, storyId)).toEqual({
    ...(await getStory(first, storyId)),
    currentVersionId: null,
  });
});

test('edits of different fields on two devices are both kept', async () => {
  const { first, second, storyId } = await createSyncedPair();
  await setStoryStatus(first, [storyId], 'Finished');
  await setUserRating(second, storyId, 4);

  await synchronizeInOrder(first, second, first);

  expect(await getStory(first, storyId)).toMatchObject({ status: 'Finished', userRating: 4 });
  expect(await getStory(second, storyId)).toEqual(await getStory(first, storyId));
});

test('a cleared rating is cleared on the other device', async () => {
  const { first, second, storyId } = await createSyncedPair();
  await setUserRating(first, storyId, 4);
  await synchronizeInOrder(first, second);

  await setUserRating(first, storyId, null);
  await synchronizeInOrder(first, second);

  expect(await getStory(second, storyId)).toMatchObject({ userRating: null });
});

test('a device whose clock is years behind overwrites an edit that it has seen', async () => {
  const { server, first, storyId } = await createSyncedPair();
  const slowDevice = await createSignedInDevice(server, { clock: { now: () => 1_000 } });
  await setUserRating(first, storyId, 1);
  await synchronizeInOrder(first, slowDevice);

  await setUserRating(slowDevice, storyId, 5);
  await synchronizeInOrder(slowDevice, first);

  expect(await getStory(first, storyId)).toMatchObject({ userRating: 5 });
});

test('importing an older file does not overwrite newer metadata', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 1 });

  await importChapters(second, [1, 2]);
  await synchronizeInOrder(second, first);

  expect(await getStory(first, storyId)).toMatchObject({ chaptersPublished: 3 });
});

test('a received highlight is anchored where the file is present', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 2 });
  await highlightPassage(first, storyId);

  await synchronizeInOrder(first, second);

  expect(await listHighlights(second.database, [storyId])).toEqual(
    await listHighlights(first.database, [storyId]),
  );
});

test('importing the file of a received story anchors its highlights', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 1 });
  await highlightPassage(first, storyId);
  await synchronizeInOrder(first, second);

  await importChapters(second, [1, 2, 3]);

  expect(await listHighlights(second.database, [storyId])).toMatchObject([
    { startOffset: 200, orphaned: false },
  ]);
});

test('a new colour reaches the other device without moving the highlight', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 1 });
  const highlightId = await highlightPassage(first, storyId);
  await synchronizeInOrder(first, second);

  await recolorHighlight(second, highlightId, 'pink');
  await synchronizeInOrder(second, first);

  expect(await listHighlights(first.database, [storyId])).toMatchObject([
    { color: 'pink', startOffset: 200, orphaned: false },
  ]);
});

test('annotations made offline and others made online end up on both devices', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 2 });
  await highlightPassage(first, storyId, 0);
  await saveStoryNote(first, storyId, 'offline');
  await highlightPassage(second, storyId, 2);
  await saveStoryNote(second, storyId, 'online');

  await synchronizeInOrder(second, first, second);

  for (const device of [first, second]) {
    expect(await listNoteBodies(device, storyId)).toEqual(['offline', 'online']);
    expect(await listHighlights(device.database, [storyId])).toHaveLength(2);
  }
});

test('a highlight deleted on one of three devices stays deleted on all of them', async () => {
  const { server, first, second, storyId } = await createSyncedPair({ fileCount: 1 });
  const third = await createSignedInDevice(server);
  const highlightId = await highlightPassage(first, storyId);
  await synchronizeInOrder(first, second, third);

  await deleteHighlight(second, highlightId);
  await recolorHighlight(third, highlightId, 'blue');
  await synchronizeInOrder(second, first, third, second, first, third);

  for (const device of [first, second, third]) {
    expect(await listHighlights(device.database, [storyId])).toEqual([]);
  }
});

test('Undo restores a highlight whose deletion has already synced', async () => {
  const { first, second, storyId } = await createSyncedPair({ fileCount: 1 });
  const deleted = await deleteHighlight(first, await highlightPassage(first, storyId));
  await synchronizeInOrder(first, second);

  await restoreAnnotations(first, deleted);
  await synchronizeInOrder(first, second);

  expect(await listHighlights(second.database, [storyId])).toHaveLength(1);
});

test('a reading session reaches the other device', async () => {
  const { first, second, storyId } = await createSyncedPair();
  let time = Date.now() - 600_000;
  const tracker = createSessionTracker({ ...first, clock: { now: () => time } }, storyId);
  tracker.recordActivity({ wordOffset: 0, isJump: true });
  time += 60_000;
  tracker.recordActivity({ wordOffset: 250, isJump: false });
  await tracker.flush();

  await synchronizeInOrder(first, second);

  expect(await listSessions(second.database, [storyId])).toMatchObject([
    { wordsRead: 250, endedAt: time },
  ]);
});

async function createTaggedPair() {
  const pair = await createSyncedPair();
  await addPersonalTag(pair.first, [pair.storyId], 'comfort');
  await synchronizeInOrder(pair.first, pair.second);
  return pair;
}

test('a personal tag reaches the other device', async () => {
  const { second, storyId } = await createTaggedPair();

  expect(await listTagNames(second, storyId)).toEqual(['comfort']);
});

test('a tag removed from a story is removed on the other device', async () => {
  const { first, second, storyId } = await createTaggedPair();

  await removePersonalTag(second, [storyId], COMFORT_ID);
  await synchronizeInOrder(second, first);

  expect(await listTagNames(first, storyId)).toEqual([]);
});

test('a rename also moves a link that the renaming device has not seen', async () => {
  const { first, second } = await createTaggedPair();
  const otherId = await saveTestStory(second, { sourceWorkId: '2' });
  await includeStories(second, [otherId]);
  await addPersonalTag(second, [otherId], 'comfort');
  await second.synchronize();

  await renamePersonalTag(first, COMFORT_ID, 'cosy');
  await synchronizeInOrder(first, second);

  expect(await listPersonalTags(second.database)).toMatchObject([{ name: 'cosy', storyCount: 2 }]);
});

test('a tag deleted elsewhere stays on a local-only story', async () => {
  const { first, second, storyId } = await createTaggedPair();
  const localId = await saveTestStory(second, { sourceWorkId: '2' });
  await addPersonalTag(second, [localId], 'comfort');

  await deletePersonalTag(first, COMFORT_ID);
  await synchronizeInOrder(first, second);

  expect(await listTagNames(second, storyId)).toEqual([]);
  expect(await listTagNames(second, localId)).toEqual(['comfort']);
});

test('a link that arrives between the deletion of its tag and the Undo is kept', async () => {
  const { first, second } = await createTaggedPair();
  const otherId = await saveTestStory(second, { sourceWorkId: '2' });
  await includeStories(second, [otherId]);
  await addPersonalTag(second, [otherId], 'comfort');
  await second.synchronize();
  const { fetch } = first.network;
  let undoDeletion;
  interceptReply(first, 'GET', async () => {
    undoDeletion = await deletePersonalTag(first, COMFORT_ID);
    first.network.fetch = () => Promise.reject(new TypeError('Network request failed'));
  });
  await expect(first.synchronize()).rejects.toMatchObject({ code: 'offline' });

  await undoDeletion();
  first.network.fetch = fetch;
  await first.synchronize();

  expect(await listTagNames(first, otherId)).toEqual(['comfort']);
});
