import fs from 'node:fs/promises';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { generateStories } from '../../dev/generate-library';
import { seedLibrary } from '../../dev/seed-library';
import { FileError } from '../../src';
import { TaskCancelledError } from '../../src/export';
import { findStory } from '../../src/stories';
import { findCurrentVersion, listVersions, restoreVersion } from '../../src/versions';
import {
  createBackup,
  createSampleLibrary,
  dumpDatabase,
  listFilePaths,
  readExport,
  readExportText,
  restoreJson,
  restoreLatestBackup,
} from '../support/backups';
import { expectConsistentLibrary } from '../support/consistency';
import { createTestContext } from '../support/context';
import { importFixture } from '../support/imports';
import { getEditTimestamp, includeValue, listTitles } from '../support/library';
import {
  createStoryRecords,
  createVersionedStory,
  importVersion,
  ONE,
  THREE,
  TWO,
} from '../support/versions';

async function prepareRestore() {
  const { context: source, storyId } = await createSampleLibrary();
  const directory = await createBackup(source);
  return { source, storyId, directory, context: await createTestContext() };
}

test('groupings and progress return with the stories on another device', async () => {
  const { context, storyId, directory } = await prepareRestore();

  const result = await restoreLatestBackup(context, directory);

  expect(result).toEqual({
    storyCount: 2,
    fileCount: 3,
    highlightCount: 1,
    noteCount: 3,
    storyWithoutFileCount: 0,
    unavailableTitles: [],
  });
  const selections = [
    includeValue('personalTag', 'Comfort read'),
    includeValue('status', 'Paused'),
  ];
  expect(await listTitles(context, { selections })).toHaveLength(1);
  expect(await createStoryRecords(context, storyId).getProgress()).toMatchObject({
    chapterIndex: 3,
    textOffset: 200,
  });
  await expectConsistentLibrary(context);
});

test('a restored backup exports equal records', async () => {
  const { source, context, directory } = await prepareRestore();

  await restoreLatestBackup(context, directory);

  expect(await readExport(context)).toEqual(await readExport(source));
});

test('a restored export exports equal records, version records included', async () => {
  const { source, context } = await prepareRestore();

  await restoreJson(context, await readExportText(source));

  expect(await readExport(context)).toEqual(await readExport(source));
});

test('a large backup reports its progress up to the last story', async () => {
  const source = await createTestContext();
  await seedLibrary(source, generateStories(1, 520));
  const context = await createTestContext();
  const savedCounts = new Set();
  function onProgress({ phase, completedCount }) {
    if (phase === 'savingRecords') savedCounts.add(completedCount);
  }

  await restoreLatestBackup(context, await createBackup(source), { onProgress });

  expect(savedCounts.size).toBeGreaterThan(10);
  expect([...savedCounts].at(-1)).toBe(520);
  expect(await readExport(context)).toEqual(await readExport(source));
});

test('a story restored without its file gets it from a later import', async () => {
  const { source, context, storyId } = await prepareRestore();
  await restoreJson(context, await readExportText(source));
  expect((await findStory(context.database, storyId)).currentVersionId).toBeNull();

  await importFixture(context, 'wip-5-chapters-redownloaded.epub');

  expect(await createStoryRecords(context, storyId).listHighlights()).toMatchObject([
    { chapterIndex: 1, orphaned: false },
  ]);
});

test('the backup completes a library that was restored from its export', async () => {
  const { source, context, storyId, directory } = await prepareRestore();
  await restoreJson(context, await readExportText(source));

  await restoreLatestBackup(context, directory);

  expect((await findCurrentVersion(context.database, storyId)).chapterCount).toBe(6);
  expect((await dumpDatabase(context)).detached_version).toEqual([]);
});

test('an earlier version that was current is current again, and the later position waits', async () => {
  const { context: source, storyId, versionId, records } = await createVersionedStory([ONE]);
  await importVersion(source, [ONE, TWO, THREE]);
  await records.savePosition(2, 900);
  await restoreVersion(source, versionId);
  const context = await createTestContext();

  await restoreLatestBackup(context, await createBackup(source));

  const [longer, shorter] = await listVersions(context.database, [storyId]);
  expect(shorter).toMatchObject({ chapterCount: 1, isCurrent: true });
  await restoreVersion(context, longer.id);
  expect(await createStoryRecords(context, storyId).getProgress()).toMatchObject({
    chapterIndex: 2,
    textOffset: 900,
  });
});

test('renamed and moved EPUBs are found by their content', async () => {
  const { context, directory } = await prepareRestore();
  await fs.mkdir(path.join(directory, 'books'));
  for (const [index, filePath] of (await listFilePaths(directory, /\.epub$/)).entries()) {
    await fs.rename(filePath, path.join(directory, 'books', `${index}.epub`));
  }

  expect(await restoreLatestBackup(context, directory)).toMatchObject({ fileCount: 3 });
});

test('a damaged EPUB is reported, and its story opens in the version that is left', async () => {
  const { context, storyId, directory } = await prepareRestore();
  const [filePath] = await listFilePaths(directory, /\(6 ch/);
  await fs.truncate(filePath, 1_000);

  const { unavailableTitles } = await restoreLatestBackup(context, directory);

  expect(unavailableTitles).toEqual([(await findStory(context.database, storyId)).title]);
  expect((await findCurrentVersion(context.database, storyId)).chapterCount).toBe(5);
  await expectConsistentLibrary(context);
});

test('an EPUB that cannot be read is reported, and the others are restored', async () => {
  const { context, directory } = await prepareRestore();
  const { copyExternalFile } = context.libraryFiles;
  vi.spyOn(context.libraryFiles, 'copyExternalFile').mockImplementation(async (file, filePath) => {
    if (file.name.includes('(5 ch')) throw new FileError('inputOutput', 'EIO');
    await copyExternalFile(file, filePath);
  });

  const result = await restoreLatestBackup(context, directory);

  expect(result).toMatchObject({ fileCount: 2, unavailableTitles: ['The Distant Harbour'] });
});

test('a cancellation at the last step leaves no record and no file', async () => {
  const { context, directory } = await prepareRestore();
  const emptyDump = await dumpDatabase(context);
  const controller = new AbortController();
  function onProgress({ phase, completedCount, totalCount }) {
    if (phase === 'savingRecords' && completedCount === totalCount) controller.abort();
  }

  const restore = restoreLatestBackup(context, directory, {
    signal: controller.signal,
    onProgress,
  });

  await expect(restore).rejects.toThrow(TaskCancelledError);
  expect(await dumpDatabase(context)).toEqual(emptyDump);
  await expectConsistentLibrary(context);
});

test('a restored value is dated to the backup, so a later edit on another device wins', async () => {
  const { source, storyId, directory } = await prepareRestore();
  const { lastEditedAt } = JSON.parse(await readExportText(source));
  const context = await createTestContext({ clock: { now: () => lastEditedAt + 86_400_000 } });

  await restoreLatestBackup(context, directory);

  expect(await getEditTimestamp(context, 'story', storyId, 'status')).toBe(lastEditedAt);
});
