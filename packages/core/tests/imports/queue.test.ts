import { expect, onTestFinished, test, vi } from 'vitest';

import { describeFile } from '../../dev/node-files';
import { deleteStories } from '../../src/deletion';
import {
  countImportJobs,
  createImportRunner,
  dismissImportSummary,
  enqueueImports,
  findImportProgress,
  importFiles,
  listImportJobs,
  processImportQueue,
} from '../../src/imports';
import { MAX_HISTORY_JOB_COUNT } from '../../src/imports/queue-repository';
import { createTestContext } from '../support/context';
import { getFixturePath, importFixture, importFixtures } from '../support/imports';

const POLL_OPTIONS = { timeout: 10_000 };

function enqueueFixtures(context, ...names) {
  return enqueueImports(
    context,
    names.map((name) => describeFile(getFixturePath(name))),
  );
}

async function listFileNames(context, category = null) {
  const jobs = await listImportJobs(context.database, { category, limit: 1000 });
  return jobs.map((job) => job.fileName);
}

function startRunner(context) {
  const onPauseChange = vi.fn();
  const runner = createImportRunner(context, onPauseChange);
  runner.start();
  onTestFinished(runner.stop);
  return { runner, onPauseChange };
}

test('progress covers the picks that are queued together, and no earlier one', async () => {
  const context = await createTestContext();
  await importFixture(context, 'one-shot.epub');
  await enqueueFixtures(context, 'anonymous.epub', 'bad-empty.epub');
  await enqueueFixtures(context, 'orphaned.epub');
  const reports = [];
  context.database.subscribe(() => reports.push(findImportProgress(context.database)));

  await processImportQueue(context);

  expect(await Promise.all(reports)).toEqual([
    { finishedCount: 1, totalCount: 3 },
    { finishedCount: 2, totalCount: 3 },
    null,
  ]);
});

test('concurrent imports of one file store it once', async () => {
  const context = await createTestContext();

  const jobs = await Promise.all([
    importFixture(context, 'one-shot.epub'),
    importFixture(context, 'one-shot.epub'),
  ]);

  expect(jobs.map((job) => job.outcome)).toEqual(['New', 'Unchanged']);
});

test('results list the latest pick first, each pick in its own order', async () => {
  const context = await createTestContext();
  await importFixture(context, 'one-shot.epub');
  await importFixtures(context, ['orphaned.epub', 'bad-empty.epub']);

  expect(await listFileNames(context)).toEqual([
    'orphaned.epub',
    'bad-empty.epub',
    'one-shot.epub',
  ]);
});

test('results hide a deleted story', async () => {
  const context = await createTestContext();
  const [{ storyId }] = await importFixtures(context, ['one-shot.epub', 'bad-empty.epub']);

  await deleteStories(context, [storyId]);

  expect(await listFileNames(context)).toEqual(['bad-empty.epub']);
});

test('the summary of a pick replaces that of the previous one', async () => {
  const context = await createTestContext();
  await importFixture(context, 'one-shot.epub');
  await importFixture(context, 'bad-empty.epub');

  expect(await countImportJobs(context.database, 'undismissed')).toMatchObject({
    New: 0,
    Failed: 1,
  });
});

test('dismissing the summary keeps the results', async () => {
  const context = await createTestContext();
  await importFixture(context, 'one-shot.epub');

  await dismissImportSummary(context);

  expect((await countImportJobs(context.database, 'undismissed')).New).toBe(0);
  expect(await listFileNames(context, 'New')).toEqual(['one-shot.epub']);
});

test('a new pick drops the oldest results beyond the history limit', async () => {
  const context = await createTestContext();
  const oversizedFiles = Array.from({ length: MAX_HISTORY_JOB_COUNT + 1 }, (_, index) => ({
    ...describeFile(`${index}.epub`),
    size: 2 ** 40,
  }));
  await importFiles(context, oversizedFiles);

  await importFixture(context, 'one-shot.epub');

  const keptNames = oversizedFiles.slice(1).map((file) => file.name);
  expect(await listFileNames(context)).toEqual(['one-shot.epub', ...keptNames]);
}, 60_000);

test('the runner imports the files queued before and after its start', async () => {
  const context = await createTestContext();
  await enqueueFixtures(context, 'one-shot.epub');

  startRunner(context);
  await expect.poll(() => listFileNames(context, 'New'), POLL_OPTIONS).toHaveLength(1);
  await enqueueFixtures(context, 'orphaned.epub');

  await expect.poll(() => listFileNames(context, 'New'), POLL_OPTIONS).toHaveLength(2);
});

test('the runner pauses while the database is full, and resumes afterwards', async () => {
  const context = await createTestContext();
  await enqueueFixtures(context, 'one-shot.epub');
  const runTransaction = vi.spyOn(context.database, 'runTransaction');
  runTransaction.mockRejectedValue(new Error('database or disk is full'));

  const { runner, onPauseChange } = startRunner(context);
  await expect.poll(() => onPauseChange.mock.lastCall, POLL_OPTIONS).toEqual(['storageFull']);
  runTransaction.mockRestore();
  runner.resume();

  await expect.poll(() => listFileNames(context, 'New'), POLL_OPTIONS).toHaveLength(1);
});
