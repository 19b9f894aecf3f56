import { expect, test } from 'vitest';

import { listVersions, restoreVersion } from '../../src/versions';
import { createTestContext } from '../support/context';
import { importFixture } from '../support/imports';
import {
  createStoryRecords,
  createVersionedStory,
  FOUR,
  importVersion,
  ONE,
  THREE,
  TWO,
} from '../support/versions';

test('a first import has no badge and no new chapter', async () => {
  const { records } = await createVersionedStory([ONE, TWO]);

  expect(await records.getStory()).toMatchObject({ hasUpdate: false });
  expect(await records.listNewChapterIndexes()).toEqual([]);
});

test('an update refreshes the metadata of a retitled story and sets the badge', async () => {
  const { context, records } = await createVersionedStory([ONE]);
  await importVersion(context, [ONE, TWO], { title: 'A Better Title' });

  expect(await records.getStory()).toMatchObject({
    title: 'A Better Title',
    chaptersPublished: 2,
    hasUpdate: true,
  });
});

test('tags survive an update in a format that cannot state them', async () => {
  const context = await createTestContext();
  const { storyId } = await importFixture(context, 'wip-5-chapters.epub');
  const records = createStoryRecords(context, storyId);
  const { fandoms, warnings, freeformTags } = await records.getStory();
  const { versionId } = await importFixture(context, 'wip-layout-fichub.epub');

  expect(await records.getStory()).toMatchObject({
    currentVersionId: versionId,
    fandoms,
    warnings,
    freeformTags,
  });
});

test('a tag that the author removed is removed', async () => {
  const { context, records } = await createVersionedStory([ONE], { freeformTags: ['Angst'] });
  await importVersion(context, [ONE], { freeformTags: [] });

  expect(await records.getStory()).toMatchObject({ freeformTags: [] });
});

test.each([
  ['CaughtUp', 'Reading', [ONE, TWO]],
  ['CaughtUp', 'CaughtUp', [`${ONE} The end.`]],
  ['Paused', 'Paused', [ONE, TWO]],
  ['Dropped', 'Dropped', [ONE, TWO]],
  ['Finished', 'Finished', [ONE, TWO]],
])('the status %s becomes %s (case %#)', async (status, expected, chapterTexts) => {
  const { context, records } = await createVersionedStory([ONE]);
  await records.savePosition(0, ONE.length);
  await records.setStatus(status);
  await importVersion(context, chapterTexts);

  expect(await records.getStory()).toMatchObject({ status: expected });
});

test('a reader stays Caught up when chapters that they have read are restored', async () => {
  const { context, records, versionId } = await createVersionedStory([ONE, TWO]);
  await records.savePosition(1, TWO.length);
  await records.setStatus('CaughtUp');
  await importVersion(context, [ONE]);
  await restoreVersion(context, versionId);

  expect(await records.getStory()).toMatchObject({ status: 'CaughtUp' });
});

test('unread chapters of consecutive updates are all new', async () => {
  const { context, records } = await createVersionedStory([ONE]);
  await records.savePosition(0, ONE.length);
  await importVersion(context, [ONE, TWO]);
  await importVersion(context, [ONE, TWO, THREE]);

  expect(await records.listNewChapterIndexes()).toEqual([1, 2]);
});

test('a chapter is no longer new once the reader is in it', async () => {
  const { context, records } = await createVersionedStory([ONE]);
  await importVersion(context, [ONE, TWO, THREE]);
  await records.savePosition(1, 900);

  expect(await records.listNewChapterIndexes()).toEqual([2]);
});

test('two chapters that replace an announcement are both unread', async () => {
  const announcement = 'On hiatus until spring, sorry!';
  const { context, records } = await createVersionedStory([ONE, announcement]);
  await records.savePosition(1, announcement.length);
  await importVersion(context, [ONE, TWO, THREE]);

  expect(await records.listNewChapterIndexes()).toEqual([1, 2]);
  expect(await records.getProgress()).toMatchObject({ chapterIndex: 1, textOffset: 0 });
});

test('a much shorter download is flagged, and the longer copy is kept', async () => {
  const { context, storyId } = await createVersionedStory([ONE, TWO, THREE, FOUR]);
  await importVersion(context, [ONE], { updatedAt: '2026-07-01' });

  expect(await listVersions(context.database, [storyId])).toMatchObject([
    { chapterCount: 1, change: { isMostTextRemoved: true, removedCount: 3 } },
    { chapterCount: 4, change: null },
  ]);
});
