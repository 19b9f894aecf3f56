import fs from 'node:fs/promises';

import { readFixture } from '@tuckleaf/epub/dev/fixtures';
import { expect, test } from 'vitest';

import { nodeDirectoryScanner } from '../../dev/node-files';
import { processImportQueue } from '../../src/imports';
import {
  getWatchedDirectory,
  scanWatchedDirectory,
  unwatchDirectory,
  watchDirectory,
} from '../../src/watched-directory';
import { createSourceDirectory } from '../support/imports';
import { createWatchedLibrary } from './watched-library';

const STORY = readFixture('one-shot.epub');

/** Makes the watched URI invalid, and returns the directory as a new pick would give it. */
async function revokeAccess(library) {
  const uri = await createSourceDirectory();
  await fs.rename(library.directory, uri);
  return { uri, name: 'Downloads' };
}

async function isAccessLost(library) {
  return (await getWatchedDirectory(library.context)).isAccessLost;
}

test('an empty directory is not lost access', async () => {
  const library = await createWatchedLibrary();

  await library.scanDirectory();

  expect(await isAccessLost(library)).toBe(false);
});

test('access counts as lost until a scan can read the directory again', async () => {
  const library = await createWatchedLibrary();
  await revokeAccess(library);
  await library.scanDirectory();
  expect(await isAccessLost(library)).toBe(true);

  await fs.mkdir(library.directory);
  await library.scanDirectory();

  expect(await isAccessLost(library)).toBe(false);
});

test('choosing the directory again under a new URI queues no imported file', async () => {
  const library = await createWatchedLibrary();
  await library.writeFile('a.epub', STORY);
  await library.importDirectory();
  const directory = await revokeAccess(library);
  await library.scanDirectory();

  await watchDirectory(library.context, directory);

  expect(await library.scanDirectory()).toBe(0);
});

test('choosing the directory again imports the files that failed without access', async () => {
  const library = await createWatchedLibrary();
  await library.writeFile('a.epub', STORY);
  await library.scanDirectory();
  const directory = await revokeAccess(library);
  await processImportQueue(library.context);
  expect(await library.listJobs()).toMatchObject([{ error: 'accessLost' }]);

  await watchDirectory(library.context, directory);

  expect(await library.importDirectory()).toMatchObject([{ outcome: 'New' }]);
});

test('removing the directory cancels its queued files', async () => {
  const library = await createWatchedLibrary();
  await library.writeFile('a.epub', STORY);
  await library.scanDirectory();

  await unwatchDirectory(library.context);

  expect(await library.importDirectory()).toEqual([]);
});

test('a listing that ends after the directory was removed is discarded', async () => {
  const library = await createWatchedLibrary();
  await library.writeFile('a.epub', STORY);

  await scanWatchedDirectory(library.context, {
    async listFiles(directoryUri) {
      await unwatchDirectory(library.context);
      return nodeDirectoryScanner.listFiles(directoryUri);
    },
  });

  expect(await library.listJobs()).toEqual([]);
});
