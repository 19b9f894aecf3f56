import fs from 'node:fs/promises';

import { readFixture } from '@tuckleaf/epub/dev/fixtures';
import { generateEpub } from '@tuckleaf/epub/dev/generate-epub';
import { describe, expect, test, vi } from 'vitest';

import { describeFile } from '../../dev/node-files';
import { listHighlights, saveHighlights } from '../../src/annotations';
import {
  enqueueImports,
  listImportJobs,
  processImportQueue,
  retryImports,
} from '../../src/imports';
import { findStory } from '../../src/stories';
import { createTestContext } from '../support/context';
import { expectConsistentLibrary, FAULT_KINDS, injectFaultAtEveryWrite } from '../support/faults';
import { importBytes, writeSourceFile } from '../support/imports';
import { createPlainEpub } from './plain-epub';

const TIMEOUT_MS = 120_000;
const PROLOGUE = { html: '<p>Long before the road there was only a marsh.</p>' };
const OPENING = { html: '<p>The tide came in over the salt flats.</p>' };
const ENDING = { html: '<p>They walked home without a lantern.</p>' };

async function enqueueBytes(context, ...contents) {
  const filePaths = await Promise.all(contents.map((bytes) => writeSourceFile(bytes)));
  await enqueueImports(context, filePaths.map(describeFile));
  return filePaths;
}

function listJobs(context) {
  return listImportJobs(context.database, { category: null, limit: 10 });
}

describe.each(FAULT_KINDS)('%s at every write', { timeout: TIMEOUT_MS }, (kind) => {
  /** An I/O error fails its job, which the user retries. The launch finishes the other faults. */
  async function finishJobs(context) {
    if (kind === 'inputOutput') {
      await retryImports(context, null);
      await processImportQueue(context);
      await expectConsistentLibrary(context);
    }
    return listJobs(context);
  }

  test('a pick of a book with a cover, a bad file and a duplicate gets its outcomes', () =>
    injectFaultAtEveryWrite(kind, {
      async arrange(context) {
        const book = await createPlainEpub({ hasCover: true });
        await enqueueBytes(context, book, readFixture('bad-html-error-page.epub'), book);
      },
      act: processImportQueue,
      async verify(context) {
        const results = (await finishJobs(context)).map((job) => job.outcome ?? job.error);
        expect(results.sort()).toEqual(['New', 'Unchanged', 'unreadable']);
      },
    }));

  test('an update moves its highlight exactly once', () =>
    injectFaultAtEveryWrite(kind, {
      async arrange(context) {
        const original = await generateEpub({ chapters: [OPENING, ENDING] });
        const { storyId } = await importBytes(context, original);
        const highlight = {
          id: 'highlight',
          storyId,
          chapterIndex: 0,
          startOffset: 4,
          endOffset: 13,
          quote: 'tide came',
          prefix: 'The ',
          suffix: ' in over the salt flats.',
          color: 'yellow',
          orphaned: false,
          createdAt: 1,
        };
        await context.database.runTransaction((transaction) =>
          saveHighlights(transaction, [highlight]),
        );
        await enqueueBytes(context, await generateEpub({ chapters: [PROLOGUE, OPENING, ENDING] }));
        return storyId;
      },
      act: processImportQueue,
      async verify(context, storyId) {
        expect(await finishJobs(context)).toMatchObject([
          { outcome: 'Updated' },
          { outcome: 'New' },
        ]);
        expect(await listHighlights(context.database, [storyId])).toMatchObject([
          { chapterIndex: 1, startOffset: 4, orphaned: false },
        ]);
      },
    }));

  test('a pick of an older and a newer copy ends on the newer', () =>
    injectFaultAtEveryWrite(kind, {
      async arrange(context) {
        const original = await generateEpub({ chapters: [PROLOGUE, OPENING] });
        const { storyId } = await importBytes(context, original);
        await enqueueBytes(
          context,
          await generateEpub({ chapters: [PROLOGUE] }),
          await generateEpub({ chapters: [PROLOGUE, OPENING, ENDING] }),
        );
        return storyId;
      },
      act: processImportQueue,
      async verify(context, storyId) {
        const outcomes = (await finishJobs(context)).map((job) => job.outcome);
        expect(outcomes).toEqual(['Updated', 'Updated', 'New']);
        expect((await findStory(context.database, storyId)).chaptersPublished).toBe(3);
      },
    }));

  test('a missing file is restored', () =>
    injectFaultAtEveryWrite(kind, {
      async arrange(context) {
        const book = await createPlainEpub();
        await importBytes(context, book);
        await context.libraryFiles.removePath('epubs');
        await context.database.query('UPDATE epub_version SET is_file_missing = 1');
        await enqueueBytes(context, book);
      },
      act: processImportQueue,
      async verify(context) {
        const [job] = await finishJobs(context);
        expect(job.details).toEqual({ type: 'repaired' });
      },
    }));
});

/** Runs the queue until it starts to parse a file, and returns the context of the next launch. */
async function killWhileParsing(context) {
  await new Promise((resolve) => {
    vi.spyOn(context.libraryFiles, 'readBytes').mockImplementation(() => new Promise(resolve));
    processImportQueue(context);
  });
  await context.database.close();
  return createTestContext({ rootDirectory: context.rootDirectory });
}

test('a file that has stopped the app twice fails, and the queue continues', async () => {
  const firstLaunch = await createTestContext();
  await enqueueBytes(firstLaunch, readFixture('one-shot.epub'), readFixture('anonymous.epub'));
  const secondLaunch = await killWhileParsing(firstLaunch);
  const thirdLaunch = await killWhileParsing(secondLaunch);

  await processImportQueue(thirdLaunch);

  expect(await listJobs(thirdLaunch)).toMatchObject([{ error: 'interrupted' }, { outcome: 'New' }]);
  await expectConsistentLibrary(thirdLaunch);
});

test('an interrupted import finishes from its copy when the source is missing', async () => {
  const firstLaunch = await createTestContext();
  const [sourcePath] = await enqueueBytes(firstLaunch, readFixture('one-shot.epub'));
  const secondLaunch = await killWhileParsing(firstLaunch);
  await fs.rm(sourcePath);

  await processImportQueue(secondLaunch);

  expect(await listJobs(secondLaunch)).toMatchObject([{ outcome: 'New' }]);
});
