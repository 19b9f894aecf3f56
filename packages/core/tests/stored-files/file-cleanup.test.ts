import { expect, test, vi } from 'vitest';

import { FileError } from '../../src';
import {
  insertRemovalCandidate,
  removeUnreferencedFiles,
  runWithReservedPath,
} from '../../src/stored-files';
import { listStoredPaths } from '../support/consistency';
import { createTestContext } from '../support/context';
import { importFixture } from '../support/imports';

test('a reserved file survives a cleanup, and is removed when its operation stores no row', async () => {
  const context = await createTestContext();

  await runWithReservedPath(context, 'epubs/a.epub', async () => {
    await context.libraryFiles.writeText('epubs/a.epub', 'content');
    await removeUnreferencedFiles(context);
    expect(await listStoredPaths(context.libraryFiles)).toEqual(['epubs/a.epub']);
  });

  expect(await listStoredPaths(context.libraryFiles)).toEqual([]);
});

test('a candidate that a version refers to is kept', async () => {
  const context = await createTestContext();
  await importFixture(context, 'one-shot.epub');
  const [path] = await listStoredPaths(context.libraryFiles);
  await context.database.runTransaction((transaction) => insertRemovalCandidate(transaction, path));

  await removeUnreferencedFiles(context);

  expect(await listStoredPaths(context.libraryFiles)).toEqual([path]);
});

test('a version can be deleted while its file is already a candidate', async () => {
  const context = await createTestContext();
  await importFixture(context, 'one-shot.epub');
  await context.database.query('INSERT INTO removal_candidate SELECT file_path FROM epub_version');

  await context.database.query('DELETE FROM story');
  await removeUnreferencedFiles(context);

  expect(await listStoredPaths(context.libraryFiles)).toEqual([]);
});

test('the file of a version that is deleted during a cleanup is removed by the next', async () => {
  const context = await createTestContext();
  await importFixture(context, 'one-shot.epub');
  await context.database.query(
    "INSERT INTO removal_candidate SELECT file_path FROM epub_version UNION SELECT 'other.epub'",
  );
  vi.spyOn(context.libraryFiles, 'removePath').mockImplementationOnce(() =>
    context.database.query('DELETE FROM story'),
  );

  await removeUnreferencedFiles(context);
  await removeUnreferencedFiles(context);

  expect(await listStoredPaths(context.libraryFiles)).toEqual([]);
});

test('a failed removal is repeated by the next cleanup', async () => {
  const context = await createTestContext();
  await importFixture(context, 'one-shot.epub');
  await context.database.query('DELETE FROM story');
  vi.spyOn(context.libraryFiles, 'removePath').mockRejectedValueOnce(
    new FileError('inputOutput', 'EIO'),
  );

  await removeUnreferencedFiles(context);
  expect(await listStoredPaths(context.libraryFiles)).toHaveLength(1);
  await removeUnreferencedFiles(context);

  expect(await listStoredPaths(context.libraryFiles)).toEqual([]);
});

test('a cleanup with nothing to remove is one query and no file operation', async () => {
  const context = await createTestContext();
  await importFixture(context, 'one-shot.epub');
  const query = vi.fn(context.database.query);

  await removeUnreferencedFiles({ database: { query }, libraryFiles: {} });

  expect(query).toHaveBeenCalledOnce();
});
