import fs from 'node:fs/promises';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { nodeDirectoryScanner } from '../../dev/node-files';
import { FileError } from '../../src';
import { backUpLibrary, listBackups, parseRecordsFileName } from '../../src/backup';
import { deleteStories, purgeDeletedStories } from '../../src/deletion';
import { TaskCancelledError } from '../../src/export';
import { findCurrentVersion, restoreVersion, deleteVersion } from '../../src/versions';
import {
  createBackup,
  createSampleLibrary,
  createTarget,
  listFilePaths,
  readDirectory,
  readExport,
  readExportText,
  restoreJson,
} from '../support/backups';
import { createTestContext } from '../support/context';
import { createSourceDirectory, getFixturePath, importFixture } from '../support/imports';
import { createVersionedStory, importVersion, ONE, TWO } from '../support/versions';
import { createWatchedLibrary } from '../watched-directory/watched-library';

async function backUpOneShot() {
  const context = await createTestContext();
  const { storyId } = await importFixture(context, 'one-shot.epub');
  const directory = await createBackup(context);
  const [copyPath] = await listFilePaths(directory, /\.epub$/);
  const backUpAgain = () => backUpLibrary(context, createTarget(directory));
  return { context, storyId, directory, copyPath, backUpAgain };
}

test('an EPUB is copied byte for byte under a readable name', async () => {
  const { copyPath } = await backUpOneShot();

  expect(path.basename(copyPath)).toMatch(
    /^The Borrowed Inheritance - .+ \[tuckleaf \w{12}\]\.epub$/,
  );
  expect(await fs.readFile(copyPath)).toEqual(await fs.readFile(getFixturePath('one-shot.epub')));
});

test('versions with the same title, date and length get different names', async () => {
  const { context } = await createVersionedStory([ONE]);
  await importVersion(context, [TWO]);

  expect(await listFilePaths(await createBackup(context), /\.epub$/)).toHaveLength(2);
});

test('a title cannot lead outside the directory', async () => {
  const { context } = await createVersionedStory([ONE], { title: '../../a/b: $& c?' });

  const [copyPath] = await listFilePaths(await createBackup(context), /\.epub$/);

  expect(path.basename(copyPath)).toMatch(/^a b \$& c /);
});

test('a second run of an unchanged library writes nothing', async () => {
  const { directory, backUpAgain } = await backUpOneShot();
  const contents = await readDirectory(directory);

  const { fileCounts } = await backUpAgain();

  expect(fileCounts).toEqual({ copied: 0, present: 1 });
  expect(await readDirectory(directory)).toEqual(contents);
});

test('a second run copies only the new version, even of a retitled story', async () => {
  const { context } = await createVersionedStory([ONE]);
  const directory = await createBackup(context);
  await importVersion(context, [ONE, TWO], { title: 'Another Title' });

  const { fileCounts } = await backUpLibrary(context, createTarget(directory));

  expect(fileCounts).toEqual({ copied: 1, present: 1 });
});

test.each([0, 1_000])('a copy that stopped after %i bytes is replaced', async (byteCount) => {
  const { directory, copyPath, backUpAgain } = await backUpOneShot();
  const contents = await readDirectory(directory);
  await fs.truncate(copyPath, byteCount);

  await backUpAgain();

  expect(await readDirectory(directory)).toEqual(contents);
});

test("the user's files stay, including a copy that another program has edited", async () => {
  const { directory, copyPath, backUpAgain } = await backUpOneShot();
  await fs.writeFile(copyPath, 'edited');
  await fs.writeFile(path.join(directory, 'notes.json'), '{');
  const contents = await readDirectory(directory);

  const { fileCounts } = await backUpAgain();

  expect(fileCounts.copied).toBe(1);
  expect(await readDirectory(directory)).toMatchObject(contents);
});

test('an emptier library adds a backup beside the earlier one', async () => {
  const { context } = await createSampleLibrary();
  const directory = await createBackup(context);
  const contents = await readDirectory(directory);
  const clock = { now: () => Date.now() + 3_600_000 };

  await backUpLibrary(await createTestContext({ clock }), createTarget(directory));

  expect(await readDirectory(directory)).toMatchObject(contents);
  const backups = await listBackups(nodeDirectoryScanner, directory);
  const details = backups.map(({ recordsFile }) => parseRecordsFileName(recordsFile.name));
  expect(details).toMatchObject([{ storyCount: 0 }, { storyCount: 2 }]);
});

test('a stored file that is damaged is named and not copied', async () => {
  const { context, storyId } = await createVersionedStory([ONE], { title: 'Salt Road' });
  const { filePath } = await findCurrentVersion(context.database, storyId);
  await context.libraryFiles.writeText(filePath, 'damaged');

  const result = await backUpLibrary(context, createTarget(await createSourceDirectory()));

  expect(result).toMatchObject({ fileCounts: { copied: 0 }, unavailableTitles: ['Salt Road'] });
});

test('a stored file that cannot be read does not block the other files or the records', async () => {
  const { context } = await createSampleLibrary();
  vi.spyOn(context.libraryFiles, 'computeSha256').mockRejectedValueOnce(
    new FileError('inputOutput', 'EIO'),
  );

  const directory = await createBackup(context);

  expect(await listFilePaths(directory, /\.epub$/)).toHaveLength(2);
  expect(await listFilePaths(directory, /\.json$/)).toHaveLength(1);
});

test('a download that only a restored export names is not reported once its story has a file', async () => {
  const { context: source } = await createVersionedStory([ONE]);
  const context = await createTestContext();
  await restoreJson(context, await readExportText(source));
  await importVersion(context, [ONE, TWO]);

  const result = await backUpLibrary(context, createTarget(await createSourceDirectory()));

  expect(result.unavailableTitles).toEqual([]);
});

test('a cancelled run stops between files, and the next one continues', async () => {
  const { context } = await createSampleLibrary();
  const target = createTarget(await createSourceDirectory());
  const controller = new AbortController();
  function onProgress({ phase, completedCount }) {
    if (phase === 'copyingFiles' && completedCount === 1) controller.abort();
  }

  const cancelledRun = backUpLibrary(context, target, { signal: controller.signal, onProgress });

  await expect(cancelledRun).rejects.toThrow(TaskCancelledError);
  const { fileCounts } = await backUpLibrary(context, target);
  expect(fileCounts).toEqual({ copied: 2, present: 1 });
});

test('a backup in the watched directory does not reimport a deleted story', async () => {
  const { context, directory, importDirectory } = await createWatchedLibrary();
  const { storyId } = await importFixture(context, 'one-shot.epub');
  await backUpLibrary(context, createTarget(directory));
  await deleteStories(context, [storyId]);
  await purgeDeletedStories(context);

  await importDirectory();

  expect((await readExport(context)).stories).toEqual([]);
});

test('a backup in the watched directory does not undo the restoring of a version', async () => {
  const { context, directory, importDirectory } = await createWatchedLibrary();
  const { storyId, versionId } = await importFixture(context, 'wip-5-chapters.epub');
  const update = await importFixture(context, 'wip-6-chapters.epub');
  await backUpLibrary(context, createTarget(directory));
  await restoreVersion(context, versionId);
  await deleteVersion(context, update.versionId);

  await importDirectory();

  expect((await findCurrentVersion(context.database, storyId)).id).toBe(versionId);
});
