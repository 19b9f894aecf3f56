import { createTimeSlicer } from '@tuckleaf/domain';
import { isIncompleteZip } from '@tuckleaf/epub';
import pLimit, { type LimitFunction } from 'p-limit';

import type { CoreContext } from '../context';
import type { Database } from '../database/database';
import { insertRemovalCandidate, removeUnreferencedFiles } from '../stored-files';
import { getImportErrorCode, type ImportErrorCode } from './import-error';
import { createEpubPath } from './pipeline';
import {
  claimNextJob,
  deleteJob,
  failJob,
  isJobRunning,
  type RunningJob,
} from './queue-repository';
import { runJob } from './run-job';
import { isJobSuperseded } from './scan-repository';

/** A file that has stopped the app this many times is not parsed again unless the user retries. */
const MAX_ATTEMPT_COUNT = 2;

const queueLocks = new WeakMap<Database, LimitFunction>();

async function saveFailure(
  { database, libraryFiles }: CoreContext,
  job: RunningJob,
  errorCode: ImportErrorCode,
): Promise<void> {
  // An error can follow the commit, for example from a subscriber. The copy is then a stored file.
  if (!(await isJobRunning(database, job.id))) return;

  const isIncomplete =
    errorCode === 'unreadable' &&
    job.watchedPath !== null &&
    isIncompleteZip(await libraryFiles.readBytes(job.copyPath));

  // On a full disk this frees the space for the transaction. Cleanup repeats a failed removal.
  await libraryFiles.removePath(job.copyPath).catch(() => undefined);
  await database.runTransaction(async (transaction) => {
    await insertRemovalCandidate(transaction, job.copyPath);
    if (await isJobSuperseded(transaction, job.id)) return deleteJob(transaction, job.id);
    await failJob(transaction, job.id, {
      error: isIncomplete ? 'incomplete' : errorCode,
      isDismissed: isIncomplete,
    });
  });
}

async function drainQueue(context: CoreContext): Promise<void> {
  const slicer = createTimeSlicer();
  const claimJob = () =>
    context.database.runTransaction((transaction) => claimNextJob(transaction, createEpubPath()));

  for (let job = await claimJob(); job !== null; job = await claimJob()) {
    await slicer.yieldIfExpired();
    if (job.attemptCount > MAX_ATTEMPT_COUNT) {
      await saveFailure(context, job, 'interrupted');
    } else {
      try {
        await runJob(context, job);
      } catch (error) {
        await saveFailure(context, job, getImportErrorCode(error));
      }
    }
    await removeUnreferencedFiles(context);
  }
}

/**
 * Imports the queued files one at a time, those of an interrupted launch included, and resolves
 * when the queue is empty. Concurrent calls wait for each other. It rejects only if the database
 * cannot be written; the remaining jobs then stay queued for the next call.
 */
export function processImportQueue(context: CoreContext): Promise<void> {
  const runExclusive = queueLocks.get(context.database) ?? pLimit(1);
  queueLocks.set(context.database, runExclusive);
  return runExclusive(() => drainQueue(context));
}
