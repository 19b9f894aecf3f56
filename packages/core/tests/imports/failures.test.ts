import fs from 'node:fs/promises';
import path from 'node:path';

import { MAX_FILE_BYTES } from '@tuckleaf/epub';
import { expect, test, vi } from 'vitest';

import { importPaths } from '../../dev/import-paths';
import { describeFile } from '../../dev/node-files';
import { FileError } from '../../src';
import {
  countImportJobs,
  IMPORT_ERROR_MESSAGES,
  importFiles,
  processImportQueue,
  retryImports,
} from '../../src/imports';
import { expectConsistentLibrary, listStoredPaths } from '../support/consistency';
import { createTestContext } from '../support/context';
import {
  createSourceDirectory,
  getFixturePath,
  importFixture,
  importFixtures,
} from '../support/imports';

const ONE_SHOT = describeFile(getFixturePath('one-shot.epub'));

test.each([
  ['bad-drm-adept.epub', 'Protected file'],
  ['bad-empty.epub', 'Not a readable EPUB'],
  ['bad-html-error-page.epub', 'Not a readable EPUB'],
  ['bad-no-container.epub', 'Not a readable EPUB'],
  ['bad-truncated.epub', 'Not a readable EPUB'],
])('%s fails with "%s" and leaves no file', async (name, message) => {
  const context = await createTestContext();

  const job = await importFixture(context, name);

  expect(IMPORT_ERROR_MESSAGES[job.error]).toBe(message);
  expect(await listStoredPaths(context.libraryFiles)).toEqual([]);
});

test('the queue continues after a bad file', async () => {
  const context = await createTestContext();

  const jobs = await importFixtures(context, ['bad-truncated.epub', 'one-shot.epub']);

  expect(jobs.map((job) => job.category)).toEqual(['Failed', 'New']);
});

test('a file that reports one byte more than the limit is not copied', async () => {
  const context = await createTestContext();
  const copyFile = vi.spyOn(context.libraryFiles, 'copyExternalFile');

  const [job] = await importFiles(context, [{ ...ONE_SHOT, size: MAX_FILE_BYTES + 1 }]);

  expect(IMPORT_ERROR_MESSAGES[job.error]).toBe('File too large');
  expect(copyFile).not.toHaveBeenCalled();
});

test('a file that reports exactly the limit imports', async () => {
  const context = await createTestContext();

  const [job] = await importFiles(context, [{ ...ONE_SHOT, size: MAX_FILE_BYTES }]);

  expect(job.outcome).toBe('New');
});

test('a file of unreported size over the limit is not read into memory', async () => {
  const context = await createTestContext();
  vi.spyOn(context.libraryFiles, 'getSize').mockResolvedValue(MAX_FILE_BYTES + 1);
  const readBytes = vi.spyOn(context.libraryFiles, 'readBytes');

  const [job] = await importFiles(context, [{ ...ONE_SHOT, size: null }]);

  expect(job.error).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

test('a source that cannot be opened imports on Retry once it is back', async () => {
  const context = await createTestContext();
  const filePath = path.join(await createSourceDirectory(), 'story.epub');
  const [job] = await importPaths(context, [filePath]);
  expect(IMPORT_ERROR_MESSAGES[job.error]).toBe("Couldn't open this file");

  await fs.copyFile(ONE_SHOT.uri, filePath);
  await retryImports(context, job.id);
  await processImportQueue(context);

  expect(await countImportJobs(context.database, 'all')).toMatchObject({ New: 1, Failed: 0 });
});

test('retrying all after a full disk leaves the bad files failed', async () => {
  const context = await createTestContext();
  vi.spyOn(context.libraryFiles, 'copyExternalFile').mockRejectedValueOnce(
    new FileError('storageFull', 'ENOSPC'),
  );
  const [job] = await importFixtures(context, ['one-shot.epub', 'bad-empty.epub']);
  expect(IMPORT_ERROR_MESSAGES[job.error]).toBe('Not enough storage');

  await retryImports(context, null);

  expect(await countImportJobs(context.database, 'all')).toMatchObject({ Waiting: 1, Failed: 1 });
});

test('an error after the commit does not remove the stored file', async () => {
  const context = await createTestContext();
  context.database.subscribe((topics) => {
    if (topics.has('stories')) throw new Error('subscriber failed');
  });

  const job = await importFixture(context, 'one-shot.epub');

  expect(job.outcome).toBe('New');
  await expectConsistentLibrary(context);
});
