import type { CalendarDate } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';
import type { ExternalFile } from '../ports/files';
import { RETRYABLE_ERRORS, type ImportErrorCode } from './import-error';
import { IMPORT_OUTCOMES, type ImportResult } from './import-job';

/** The number of finished jobs that are kept when a new run starts. */
export const MAX_HISTORY_JOB_COUNT = 500;

export const IS_UNFINISHED = `state IN ('Queued', 'Parsing')`;
export const IS_RETRYABLE = `error IN (${RETRYABLE_ERRORS.map((code) => `'${code}'`).join(', ')})`;

interface JobSource extends ExternalFile {
  /** The path below the watched directory, or `null` for a file that the user picked. */
  watchedPath: string | null;
}

export interface RunningJob extends JobSource {
  id: string;
  batchNumber: number;
  /** The number of starts, this one included. Each earlier one ended without a result. */
  attemptCount: number;
  copyPath: string;
  copyHash: string | null;
  isDeferred: boolean;
}

/**
 * Beyond the limit, keeps the jobs whose summary is still shown, and the retryable failures of
 * scans, because no later scan would queue their files again.
 */
function pruneHistory(transaction: Transaction): Promise<void> {
  return transaction.execute(
    `DELETE FROM import_job
     WHERE key <= (SELECT key FROM import_job ORDER BY key DESC LIMIT 1 OFFSET ?)
       AND is_dismissed AND (watched_path IS NOT NULL AND ${IS_RETRYABLE}) IS NOT TRUE`,
    [MAX_HISTORY_JOB_COUNT],
  );
}

async function getNextNumbers(reader: SqlReader) {
  const [row] = await reader.query<Record<'batch' | 'run' | 'activeRun', number | null>>(
    `SELECT max(batch_number) AS batch, max(run_number) AS run,
       max(run_number) FILTER (WHERE ${IS_UNFINISHED}) AS activeRun
     FROM import_job`,
  );
  return {
    batchNumber: (row?.batch ?? 0) + 1,
    runNumber: row?.activeRun ?? (row?.run ?? 0) + 1,
    isNewRun: !row?.activeRun,
  };
}

/** Queues `sources` as one batch, and returns its number. */
export async function insertBatch(
  transaction: Transaction,
  sources: readonly JobSource[],
): Promise<number> {
  const { batchNumber, runNumber, isNewRun } = await getNextNumbers(transaction);
  if (isNewRun) await pruneHistory(transaction);

  const rows = sources.map((source) => [
    source.uri,
    source.directoryUri,
    source.watchedPath,
    source.name,
    source.size,
  ]);
  await transaction.execute(
    `INSERT INTO import_job (batch_number, run_number, queued_at,
       source_uri, directory_uri, watched_path, file_name, file_size)
     SELECT ?, ?, ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
     FROM json_each(?)`,
    [batchNumber, runNumber, transaction.startedAt, JSON.stringify(rows)],
  );
  transaction.markChanged('imports');
  return batchNumber;
}

/**
 * Starts the next job, with `copyPath` unless an earlier attempt has one. Picks go before scans.
 * Within a batch, deferred jobs go last, from the newest copy to the oldest.
 */
export async function claimNextJob(
  transaction: Transaction,
  copyPath: string,
): Promise<RunningJob | null> {
  const [row] = await transaction.query<Omit<RunningJob, 'isDeferred'> & { isDeferred: number }>(
    `UPDATE import_job
     SET state = 'Parsing', attempt_count = attempt_count + 1, copy_path = coalesce(copy_path, ?)
     WHERE key = (SELECT key FROM import_job WHERE ${IS_UNFINISHED}
       ORDER BY watched_path IS NOT NULL, batch_number, is_deferred, source_updated_at DESC,
         chapter_count DESC, key
       LIMIT 1)
     RETURNING id, batch_number AS batchNumber, source_uri AS uri, directory_uri AS directoryUri,
       watched_path AS watchedPath, file_name AS name, file_size AS size,
       attempt_count AS attemptCount, copy_path AS copyPath, copy_hash AS copyHash,
       is_deferred AS isDeferred`,
    [copyPath],
  );
  return row ? { ...row, isDeferred: row.isDeferred === 1 } : null;
}

export function saveCopyHash(transaction: Transaction, jobId: string, hash: string): Promise<void> {
  return transaction.execute('UPDATE import_job SET copy_hash = ? WHERE id = ?', [hash, jobId]);
}

/** Moves a job to the end of its batch. It keeps its copy. */
export function deferJob(
  transaction: Transaction,
  jobId: string,
  age: { updatedAt: CalendarDate | null; chapterCount: number },
): Promise<void> {
  return transaction.execute(
    `UPDATE import_job SET state = 'Queued', attempt_count = 0, is_deferred = 1,
       source_updated_at = ?, chapter_count = ?
     WHERE id = ?`,
    [age.updatedAt, age.chapterCount, jobId],
  );
}

/** With `isDismissed`, the job is left out of the summary of finished imports. */
export async function completeJob(
  transaction: Transaction,
  jobId: string,
  result: ImportResult & { isDismissed: boolean },
): Promise<void> {
  await transaction.execute(
    `UPDATE import_job SET state = 'Done', copy_path = NULL, copy_hash = NULL, outcome = ?,
       details_json = ?, story_id = ?, version_id = ?, is_dismissed = ?
     WHERE id = ?`,
    [
      IMPORT_OUTCOMES[result.details.type],
      JSON.stringify(result.details),
      result.storyId,
      result.versionId,
      Number(result.isDismissed),
      jobId,
    ],
  );
  transaction.markChanged('imports');
}

export async function failJob(
  transaction: Transaction,
  jobId: string,
  failure: { error: ImportErrorCode; isDismissed: boolean },
): Promise<void> {
  await transaction.execute(
    `UPDATE import_job
     SET state = 'Failed', copy_path = NULL, copy_hash = NULL, error = ?, is_dismissed = ?
     WHERE id = ?`,
    [failure.error, Number(failure.isDismissed), jobId],
  );
  transaction.markChanged('imports');
}

export async function deleteJob(transaction: Transaction, jobId: string): Promise<void> {
  await transaction.execute('DELETE FROM import_job WHERE id = ?', [jobId]);
  transaction.markChanged('imports');
}

export async function isJobRunning(reader: SqlReader, jobId: string): Promise<boolean> {
  const sql = `SELECT 1 FROM import_job WHERE id = ? AND state = 'Parsing'`;
  return (await reader.query(sql, [jobId])).length > 0;
}

/** Queues the retryable failure `jobId` again, or all of them for `null`. */
export async function requeueFailedJobs(
  transaction: Transaction,
  jobId: string | null,
): Promise<void> {
  const { runNumber } = await getNextNumbers(transaction);
  await transaction.execute(
    `UPDATE import_job
     SET state = 'Queued', error = NULL, attempt_count = 0, is_dismissed = 0, run_number = ?
     WHERE id = coalesce(?, id) AND ${IS_RETRYABLE}`,
    [runNumber, jobId],
  );
  transaction.markChanged('imports');
}
