import fs from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { deleteStories, purgeDeletedStories, undoStoryDeletion } from '../../src/deletion';
import { updateTextIndex } from '../../src/text-search';
import { restoreVersion } from '../../src/versions';
import { createTestContext, saveTestStory } from '../support/context';
import { FAULT_KINDS, injectFaultAtEveryWrite } from '../support/faults';
import { createVersionedStory, importVersion, ONE } from '../support/versions';
import {
  createIndexedStory,
  findChapters,
  getCoverage,
  getStoredPath,
  importStory,
} from './indexed-stories';

const FIRST_VERSION = ['The tide came in.', 'A lantern went out.'];
const SECOND_VERSION = ['A new prologue.', 'The tide came in.'];
const WORDS = ['tide', 'lantern', 'prologue'];

const findEachWord = (context) => Promise.all(WORDS.map((word) => findChapters(context, word)));
const listIndexRows = ({ database }, word) =>
  database.query('SELECT rowid FROM text_search(?)', [word]);

it('stores no story text in the database', async () => {
  const { context } = await createIndexedStory([`${ONE}\nthe zebra winked slyly\n${ONE}`]);
  await context.database.query('PRAGMA wal_checkpoint(TRUNCATE)');

  const bytes = await fs.readFile(path.join(context.rootDirectory, 'tuckleaf.sqlite'));

  expect(await findChapters(context, 'zebra winked')).toEqual([0]);
  expect(bytes.includes('zebra winked')).toBe(false);
  expect(await context.database.query('SELECT tokens FROM text_search')).toEqual([
    { tokens: null },
  ]);
});

it.each(FAULT_KINDS)(
  'completes the index after a %s fault at any write',
  { timeout: 60_000 },
  (kind) =>
    injectFaultAtEveryWrite(kind, {
      // Each chapter is longer than half of a batch.
      arrange: (context) =>
        importVersion(
          context,
          WORDS.map((word) => `${'filler '.repeat(8_000)}${word}`),
        ),
      act: (context) => updateTextIndex(context),
      async verify(context) {
        await updateTextIndex(context);
        expect(await findEachWord(context)).toEqual([[0], [1], [2]]);
      },
    }),
);

describe('versions', () => {
  it('follows an update', async () => {
    const { context } = await createIndexedStory(FIRST_VERSION);

    await importVersion(context, SECOND_VERSION);
    await updateTextIndex(context);

    expect(await findEachWord(context)).toEqual([[1], [], [0]]);
  });

  it('returns no outdated chapter before the update is indexed', async () => {
    const { context } = await createIndexedStory(FIRST_VERSION);

    await importVersion(context, SECOND_VERSION);

    expect(await findEachWord(context)).toEqual([[1], [], []]);
    expect(await getCoverage(context)).toMatchObject({ pendingCount: 1 });
  });

  it('does not index an unchanged chapter again', async () => {
    const { context } = await createIndexedStory(FIRST_VERSION);
    await importVersion(context, FIRST_VERSION.toReversed());
    const readBytes = vi.spyOn(context.libraryFiles, 'readBytes');

    await updateTextIndex(context);

    expect(readBytes).not.toHaveBeenCalled();
  });

  it('follows a Restore', async () => {
    const { context, versionId } = await createIndexedStory(FIRST_VERSION);
    await importVersion(context, SECOND_VERSION);
    await updateTextIndex(context);

    await restoreVersion(context, versionId);
    await updateTextIndex(context);

    expect(await findEachWord(context)).toEqual([[0], [1], []]);
  });

  it('follows an update that arrives during indexing', async () => {
    const { context } = await createVersionedStory(FIRST_VERSION);
    const { readBytes } = context.libraryFiles;
    vi.spyOn(context.libraryFiles, 'readBytes').mockImplementationOnce(async (filePath) => {
      await importVersion(context, SECOND_VERSION);
      return readBytes(filePath);
    });

    await updateTextIndex(context);

    expect(await findEachWord(context)).toEqual([[1], [], [0]]);
  });
});

describe('deletion', () => {
  it('hides a deleted story until the deletion is undone', async () => {
    const { context, storyId } = await createIndexedStory(FIRST_VERSION);

    await deleteStories(context, [storyId]);
    expect(await findChapters(context, 'tide')).toEqual([]);

    await undoStoryDeletion(context, [storyId]);
    expect(await findChapters(context, 'tide')).toEqual([0]);
  });

  it('removes a purged story from the index', async () => {
    const { context, storyId } = await createIndexedStory(FIRST_VERSION);

    await deleteStories(context, [storyId]);
    await purgeDeletedStories(context);
    await updateTextIndex(context);

    expect(await listIndexRows(context, 'tide')).toEqual([]);
  });

  it('gives none of its words to a story that reuses its keys', async () => {
    const { context, storyId } = await createIndexedStory(FIRST_VERSION);
    await deleteStories(context, [storyId]);
    await purgeDeletedStories(context);

    await importStory(context, SECOND_VERSION, { sourceWorkId: '2' });
    await updateTextIndex(context);

    expect(await findEachWord(context)).toEqual([[1], [], [0]]);
  });
});

describe('coverage', () => {
  it('counts a new story as pending until it is indexed', async () => {
    const { context } = await createVersionedStory(FIRST_VERSION);
    expect(await getCoverage(context)).toMatchObject({ storyCount: 1, pendingCount: 1 });

    await updateTextIndex(context);

    expect(await getCoverage(context)).toMatchObject({ pendingCount: 0, unavailableCount: 0 });
  });

  it('counts a story without a file as unavailable', async () => {
    const context = await createTestContext();
    await saveTestStory(context);

    expect(await getCoverage(context)).toMatchObject({ pendingCount: 0, unavailableCount: 1 });
  });

  it('skips a damaged file, and indexes the other stories', async () => {
    const { context } = await createVersionedStory(FIRST_VERSION);
    const { versionId } = await importStory(context, SECOND_VERSION, { sourceWorkId: '2' });
    await context.libraryFiles.writeText(await getStoredPath(context, versionId), 'damaged');

    await updateTextIndex(context);

    expect(await findEachWord(context)).toEqual([[0], [1], []]);
    expect(await getCoverage(context)).toMatchObject({ pendingCount: 0, unavailableCount: 1 });
  });

  it('indexes a missing file once it is imported again', async () => {
    const { context, versionId } = await createVersionedStory(FIRST_VERSION);
    await context.libraryFiles.removePath(await getStoredPath(context, versionId));
    await updateTextIndex(context);

    await importVersion(context, FIRST_VERSION);
    await updateTextIndex(context);

    expect(await findChapters(context, 'tide')).toEqual([0]);
  });
});
