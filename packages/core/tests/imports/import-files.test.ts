import fs from 'node:fs/promises';

import { readFixture } from '@tuckleaf/epub/dev/fixtures';
import { expect, test } from 'vitest';

import { importPaths } from '../../dev/import-paths';
import { deleteStories } from '../../src/deletion';
import { findStory } from '../../src/stories';
import { findVersion, listVersions } from '../../src/versions';
import { expectConsistentLibrary } from '../support/consistency';
import { createTestContext } from '../support/context';
import { importBytes, importFixture, writeSourceFile } from '../support/imports';
import { COVER_BYTES, createPlainEpub } from './plain-epub';

test('a new file becomes a Saved story with one version', async () => {
  const context = await createTestContext();

  const job = await importFixture(context, 'wip-5-chapters.epub');

  expect(job).toMatchObject({ state: 'Done', outcome: 'New', error: null });
  expect(await findStory(context.database, job.storyId)).toMatchObject({
    status: 'Saved',
    hasUpdate: false,
    currentVersionId: job.versionId,
  });
});

test('the original file is left as it was', async () => {
  const context = await createTestContext();
  const bytes = readFixture('one-shot.epub');
  const filePath = await writeSourceFile(bytes);

  await importPaths(context, [filePath]);

  expect((await fs.readFile(filePath)).equals(bytes)).toBe(true);
});

test.each(['Story.EPUB', 'Story.epub.zip', 'download'])(
  'an EPUB named %s imports',
  async (name) => {
    const context = await createTestContext();

    const job = await importBytes(context, readFixture('one-shot.epub'), name);

    expect(job.outcome).toBe('New');
  },
);

test('a book without a title takes the name of its file', async () => {
  const context = await createTestContext();

  const job = await importBytes(context, await createPlainEpub({ title: '' }), 'Field notes.epub');

  expect(job.story.title).toBe('Field notes');
});

test('an update reports what changed', async () => {
  const context = await createTestContext();
  const first = await importFixture(context, 'wip-5-chapters.epub');

  const job = await importFixture(context, 'wip-6-chapters.epub');

  expect(job).toMatchObject({
    outcome: 'Updated',
    details: { previousVersionId: first.versionId, change: { addedCount: 1 } },
  });
});

test('the identical file is Unchanged and stores nothing', async () => {
  const context = await createTestContext();
  await importFixture(context, 'one-shot.epub');

  const job = await importFixture(context, 'one-shot.epub');

  expect(job.outcome).toBe('Unchanged');
  expect(await listVersions(context.database, [job.storyId])).toHaveLength(1);
  await expectConsistentLibrary(context);
});

test('the file of an earlier version is Unchanged and does not become current', async () => {
  const context = await createTestContext();
  await importFixture(context, 'wip-5-chapters.epub');
  const update = await importFixture(context, 'wip-6-chapters.epub');

  const job = await importFixture(context, 'wip-5-chapters.epub');

  expect(job.outcome).toBe('Unchanged');
  expect((await findStory(context.database, job.storyId)).currentVersionId).toBe(update.versionId);
});

test('the cover is stored beside the EPUB', async () => {
  const context = await createTestContext();

  const job = await importBytes(context, await createPlainEpub({ hasCover: true }));

  const { coverPath } = await findVersion(context.database, job.versionId);
  expect(coverPath).toMatch(/\.png$/);
  expect(await context.libraryFiles.readBytes(coverPath)).toEqual(COVER_BYTES);
});

test('importing a file again restores its missing EPUB and cover', async () => {
  const context = await createTestContext();
  const bytes = await createPlainEpub({ hasCover: true });
  const { versionId } = await importBytes(context, bytes);
  await context.libraryFiles.removePath('');

  const job = await importBytes(context, bytes);

  expect(job).toMatchObject({ outcome: 'Unchanged', versionId, details: { type: 'repaired' } });
  await expectConsistentLibrary(context);
});

test('importing a file again replaces a damaged stored copy of the same size', async () => {
  const context = await createTestContext();
  const { versionId } = await importFixture(context, 'one-shot.epub');
  const { filePath, fileSize } = await findVersion(context.database, versionId);
  await context.libraryFiles.writeBytes(filePath, new Uint8Array(fileSize));

  const job = await importFixture(context, 'one-shot.epub');

  expect(job.details).toEqual({ type: 'repaired' });
  await expectConsistentLibrary(context);
});

test('a story whose stored file is missing still takes an update', async () => {
  const context = await createTestContext();
  await importFixture(context, 'wip-5-chapters.epub');
  await context.libraryFiles.removePath('epubs');

  const job = await importFixture(context, 'wip-chapter-edited.epub');

  expect(job.outcome).toBe('Updated');
});

test.each(['wip-5-chapters.epub', 'wip-6-chapters.epub'])(
  'picking %s cancels the deletion of its story',
  async (name) => {
    const context = await createTestContext();
    const { storyId } = await importFixture(context, 'wip-5-chapters.epub');
    await deleteStories(context, [storyId]);

    const job = await importFixture(context, name);

    expect(job.storyId).toBe(storyId);
    expect(await findStory(context.database, storyId)).not.toBeNull();
  },
);
