import type { CoreContext, RecordContext } from '../context';
import type { ExternalFile } from '../ports/files';
import type { ImportJob } from './import-job';
import { processImportQueue } from './process-queue';
import { insertBatch, requeueFailedJobs } from './queue-repository';
import { dismissFinishedRuns, listBatchJobs } from './results-repository';

/** Queues `files` as one pick, whose summary replaces the previous one. Returns the batch number. */
export function enqueueImports(
  context: RecordContext,
  files: readonly ExternalFile[],
): Promise<number> {
  return context.database.runTransaction(async (transaction) => {
    await dismissFinishedRuns(transaction);
    return insertBatch(
      transaction,
      files.map((file) => ({ ...file, watchedPath: null })),
    );
  });
}

/** Imports `files` as one pick, and returns their finished jobs in the same order. */
export async function importFiles(
  context: CoreContext,
  files: readonly ExternalFile[],
): Promise<ImportJob[]> {
  const batchNumber = await enqueueImports(context, files);
  await processImportQueue(context);
  return listBatchJobs(context.database, batchNumber);
}

/** Queues the failed job `jobId` again, or every retryable one for `null`. */
export function retryImports(context: RecordContext, jobId: string | null): Promise<void> {
  return context.database.runTransaction((transaction) => requeueFailedJobs(transaction, jobId));
}

export function dismissImportSummary(context: RecordContext): Promise<void> {
  return context.database.runTransaction(dismissFinishedRuns);
}
