import { afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { FileError } from '../../src';
import { createTextIndexer, updateTextIndex } from '../../src/text-search';
import { createTestContext } from '../support/context';
import { createVersionedStory, importVersion } from '../support/versions';
import { findChapters } from './indexed-stories';

const CHAPTERS = ['The tide came in.'];
const POLL_OPTIONS = { timeout: 15_000 };

vi.setConfig({ testTimeout: 60_000 });
afterEach(() => vi.useRealTimers());

function startIndexer(context) {
  const onFailureChange = vi.fn();
  const indexer = createTextIndexer(context, onFailureChange);
  onTestFinished(indexer.start());
  return { indexer, onFailureChange };
}

const expectIndexed = (context) =>
  expect.poll(() => findChapters(context, 'tide'), POLL_OPTIONS).toEqual([0]);

it('indexes what an earlier launch left', async () => {
  const { context } = await createVersionedStory(CHAPTERS);

  startIndexer(context);

  await expectIndexed(context);
});

it('indexes a story after its import', async () => {
  const context = await createTestContext();
  const { onFailureChange } = startIndexer(context);
  await expect.poll(() => onFailureChange, POLL_OPTIONS).toHaveBeenCalledWith(false);

  await importVersion(context, CHAPTERS);

  await expectIndexed(context);
});

it('writes nothing while an import is running', async () => {
  const { context } = await createVersionedStory(CHAPTERS);
  await context.database.query("UPDATE import_job SET state = 'Parsing'");
  const runTransaction = vi.spyOn(context.database, 'runTransaction');
  vi.useFakeTimers();

  startIndexer(context);
  await vi.runAllTimersAsync();

  expect(runTransaction).not.toHaveBeenCalled();
});

it('schedules no run until a pause ends', async () => {
  const { context } = await createVersionedStory(CHAPTERS);
  vi.useFakeTimers();

  const resumeIndexing = startIndexer(context).indexer.pause();
  expect(vi.getTimerCount()).toBe(0);

  vi.useRealTimers();
  resumeIndexing();
  await expectIndexed(context);
});

it('reports a failed write, and continues on retry', async () => {
  const { context } = await createVersionedStory(CHAPTERS);
  vi.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('disk is full'));
  const { indexer, onFailureChange } = startIndexer(context);
  await expect.poll(() => onFailureChange, POLL_OPTIONS).toHaveBeenLastCalledWith(true);

  indexer.retry();

  await expectIndexed(context);
  expect(onFailureChange).toHaveBeenLastCalledWith(false);
});

it('tries a file again that an earlier launch could not read', async () => {
  const { context } = await createVersionedStory(CHAPTERS);
  const error = new FileError('inputOutput', 'read failed');
  vi.spyOn(context.libraryFiles, 'readBytes').mockRejectedValueOnce(error);
  await updateTextIndex(context);

  startIndexer(context);

  await expectIndexed(context);
});
