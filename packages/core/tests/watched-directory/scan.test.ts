import fs from 'node:fs/promises';
import path from 'node:path';

import { readFixture } from '@tuckleaf/epub/dev/fixtures';
import { expect, test, vi } from 'vitest';

import { nodeDirectoryScanner } from '../../dev/node-files';
import { deleteStories, purgeDeletedStories } from '../../src/deletion';
import {
  countImportJobs,
  dismissImportSummary,
  processImportQueue,
  retryImports,
} from '../../src/imports';
import { findStory } from '../../src/stories';
import { restoreVersion } from '../../src/versions';
import { scanWatchedDirectory, watchDirectory } from '../../src/watched-directory';
import { expectConsistentLibrary, FAULT_KINDS, injectFaultAtEveryWrite } from '../support/faults';
import { importFixture, writeSourceFile } from '../support/imports';
import { createWatchedLibrary, EMPTY_SUMMARY } from './watched-library';

const STORY = readFixture('one-shot.epub');
const HALF_STORY = STORY.subarray(0, STORY.length / 2);

test.each(['a.epub', 'A.EPUB', 'a.epub.zip', 'a.epub (1)', '...and then.epub', 'x/y/a.epub'])(
  'a scan imports %s',
  async (relativePath) => {
    const library = await createWatchedLibrary();
    await library.writeFile(relativePath, STORY);

    expect(await library.importDirectory()).toMatchObject([{ outcome: 'New' }]);
  },
);

test.each(['a.pdf', 'a.zip', 'a.epub.crdownload', '._a.epub', '.Trash/a.epub', '__MACOSX/a.epub'])(
  'a scan ignores %s',
  async (relativePath) => {
    const library = await createWatchedLibrary();
    await library.writeFile(relativePath, STORY);

    expect(await library.importDirectory()).toEqual([]);
  },
);

test('a rescan queues no unchanged file, good or bad', async () => {
  const library = await createWatchedLibrary();
  await library.writeFile('good.epub', STORY);
  await library.writeFile('bad.epub', 'Retry later');
  await library.importDirectory();

  expect(await library.scanDirectory()).toBe(0);
});

test('two files with one path are each queued once', async () => {
  const { context } = await createWatchedLibrary();
  const file = { name: 'a.epub', relativePath: 'a.epub', directoryUri: 'drive', modifiedAt: 1 };
  const scanner = {
    listFiles: async () => [
      { ...file, uri: 'first', size: 10 },
      { ...file, uri: 'second', size: 20 },
    ],
  };

  expect(await scanWatchedDirectory(context, scanner)).toBe(2);
  expect(await scanWatchedDirectory(context, scanner)).toBe(0);
});

test('the number of statements does not depend on the number of files', async () => {
  async function countStatements(fileCount) {
    const execute = vi.fn();
    const library = await createWatchedLibrary({
      wrapConnection: (connection) => ({
        ...connection,
        execute: execute.mockImplementation(connection.execute),
      }),
    });
    for (let index = 0; index < fileCount; index += 1) await library.writeFile(`${index}.epub`, '');
    execute.mockClear();
    await library.scanDirectory();
    await library.scanDirectory();
    return execute.mock.calls.length;
  }

  expect(await countStatements(30)).toBe(await countStatements(1));
});

test('a file that is overwritten with an update is imported again', async () => {
  const library = await createWatchedLibrary();
  await library.writeFile('a.epub', readFixture('wip-5-chapters.epub'));
  await library.importDirectory();

  await library.writeFile('a.epub', readFixture('wip-6-chapters.epub'));

  expect(await library.importDirectory()).toMatchObject([
    { outcome: 'Updated' },
    { outcome: 'New' },
  ]);
});

test('an older copy that a scan finds is only stored', async () => {
  const library = await createWatchedLibrary();
  const { storyId, versionId } = await importFixture(library.context, 'wip-6-chapters.epub');
  await library.writeFile('a.epub', readFixture('wip-5-chapters.epub'));

  const [job] = await library.importDirectory();

  expect(job).toMatchObject({ outcome: 'Updated', details: { type: 'storedOnly' } });
  expect(await findStory(library.context.database, storyId)).toMatchObject({
    currentVersionId: versionId,
    hasUpdate: false,
  });
});

test.each([
  ['unchanged', 'a.epub', 1000],
  ['touched', 'a.epub', 2000],
  ['moved', 'read/b.epub', 1000],
])('a deleted story is not reimported while its file is %s', async (_, newPath, modifiedAt) => {
  const library = await createWatchedLibrary();
  await library.writeFile('a.epub', STORY, 1000);
  const [{ storyId }] = await library.importDirectory();
  await deleteStories(library.context, [storyId]);
  await purgeDeletedStories(library.context);

  await library.writeFile(newPath, STORY, modifiedAt);

  expect(await library.importDirectory()).toEqual([]);
  await expectConsistentLibrary(library.context);
});

test('a scan does not cancel a deletion that can still be undone', async () => {
  const library = await createWatchedLibrary();
  const { storyId } = await importFixture(library.context, 'one-shot.epub');
  await deleteStories(library.context, [storyId]);
  await library.writeFile('a.epub', STORY);

  await library.importDirectory();

  expect(await findStory(library.context.database, storyId)).toBeNull();
});

test('a scan does not undo a Restore', async () => {
  const library = await createWatchedLibrary();
  const { storyId, versionId } = await importFixture(library.context, 'wip-5-chapters.epub');
  await library.writeFile('a.epub', readFixture('wip-6-chapters.epub'));
  await library.importDirectory();
  await restoreVersion(library.context, versionId);

  await library.writeFile('a.epub', readFixture('wip-6-chapters.epub'), 2000);
  await library.importDirectory();

  expect((await findStory(library.context.database, storyId)).currentVersionId).toBe(versionId);
});

test.each([
  ['an empty file', new Uint8Array()],
  ['half a file', HALF_STORY],
  ['half a file at its full size', Buffer.concat([HALF_STORY], STORY.length)],
])('%s is not reported, and is imported once it is whole', async (_, bytes) => {
  const library = await createWatchedLibrary();
  await library.writeFile('a.epub', bytes, 1000);
  await library.importDirectory();
  expect(await library.getSummary()).toEqual(EMPTY_SUMMARY);

  await library.writeFile('a.epub', STORY, 1001);

  expect(await library.importDirectory()).toMatchObject([{ outcome: 'New' }]);
});

test('a file that a scan finds whole while its first half is being imported has one row', async () => {
  const library = await createWatchedLibrary();
  await library.writeFile('a.epub', HALF_STORY);
  vi.spyOn(library.context.libraryFiles, 'readBytes').mockImplementationOnce(async () => {
    await library.writeFile('a.epub', STORY);
    await library.scanDirectory();
    return HALF_STORY;
  });

  expect(await library.importDirectory()).toMatchObject([{ outcome: 'New' }]);
});

test('the row of an incomplete file goes with the file', async () => {
  const library = await createWatchedLibrary();
  await library.writeFile('a.epub', HALF_STORY);
  expect(await library.importDirectory()).toMatchObject([{ category: 'Waiting' }]);

  await fs.rm(path.join(library.directory, 'a.epub'));

  expect(await library.importDirectory()).toEqual([]);
});

test.each(['bad-html-error-page.epub', 'bad-no-container.epub'])(
  '%s is complete, so it is reported as failed',
  async (name) => {
    const library = await createWatchedLibrary();
    await library.writeFile(name, readFixture(name));

    await library.importDirectory();

    expect(await library.getSummary()).toEqual({ ...EMPTY_SUMMARY, Failed: 1 });
  },
);

test('a scan that finds only stored files has no summary', async () => {
  const library = await createWatchedLibrary();
  await importFixture(library.context, 'one-shot.epub');
  await dismissImportSummary(library.context);
  await library.writeFile('a.epub', STORY);

  await library.importDirectory();

  expect(await library.getSummary()).toEqual(EMPTY_SUMMARY);
});

test('a pick goes before the queued files of a scan', async () => {
  const library = await createWatchedLibrary();
  await library.writeFile('a.epub', STORY);
  await library.scanDirectory();

  const job = await importFixture(library.context, 'one-shot.epub');

  expect(job.outcome).toBe('New');
});

test.each(FAULT_KINDS)(
  'a scanned file is imported once after %s at any write',
  (kind) => {
    async function importDirectory(context) {
      await scanWatchedDirectory(context, nodeDirectoryScanner);
      await processImportQueue(context);
    }
    return injectFaultAtEveryWrite(kind, {
      async arrange(context) {
        const uri = path.dirname(await writeSourceFile(STORY));
        await watchDirectory(context, { uri, name: 'Downloads' });
      },
      act: importDirectory,
      async verify(context) {
        if (kind === 'inputOutput') await retryImports(context, null);
        await importDirectory(context);
        expect(await countImportJobs(context.database, 'all')).toEqual({
          ...EMPTY_SUMMARY,
          New: 1,
        });
      },
    });
  },
  120_000,
);
