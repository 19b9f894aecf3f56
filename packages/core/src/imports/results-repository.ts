import type { SqlReader, Transaction } from '../database/database';
import type { SqlValue } from '../ports/sql-connection';
import type { ImportCategory, ImportJob } from './import-job';
import { IS_RETRYABLE, IS_UNFINISHED } from './queue-repository';

export type ImportCounts = Record<ImportCategory, number>;

export interface ImportProgress {
  finishedCount: number;
  totalCount: number;
}

type JobRow = Omit<ImportJob, 'details' | 'story'> & {
  detailsJson: string | null;
  storyJson: string | null;
};

const CATEGORY = `CASE WHEN state = 'Done' THEN outcome
  WHEN state = 'Failed' AND error <> 'incomplete' THEN 'Failed' ELSE 'Waiting' END`;

const CURRENT_RUN = `(SELECT run_number FROM import_job WHERE ${IS_UNFINISHED} LIMIT 1)`;

const VISIBLE_JOBS = `import_job LEFT JOIN story ON story.id = import_job.story_id
  WHERE story.deleted_at IS NULL`;

async function queryJobs(
  reader: SqlReader,
  clauses: string,
  parameters: readonly SqlValue[],
): Promise<ImportJob[]> {
  const rows = await reader.query<JobRow>(
    `SELECT import_job.id, batch_number AS batchNumber, source_uri AS sourceUri,
       file_name AS fileName, queued_at AS queuedAt, state,
       ${CATEGORY} AS category, outcome, details_json AS detailsJson, error,
       story_id AS storyId, version_id AS versionId,
       iif(story_id IS NULL, NULL, json_object('title', story.title,
         'words', coalesce(
           (SELECT words FROM epub_version WHERE id = import_job.version_id), story.words),
         'fandom', (SELECT name FROM story_tag CROSS JOIN tag ON tag.id = tag_id
           WHERE story_key = story.key AND tag.kind = 'fandom' ORDER BY position LIMIT 1)
       )) AS storyJson,
       (SELECT CASE story.current_version_id
           WHEN import_job.version_id THEN 'restorable' WHEN previous.id THEN 'restored' END
         FROM epub_version AS previous
         WHERE previous.id = import_job.details_json ->> 'previousVersionId'
       ) AS previousVersionState
     FROM ${VISIBLE_JOBS} ${clauses}`,
    parameters,
  );
  return rows.map(({ detailsJson, storyJson, ...row }) => ({
    ...row,
    details: JSON.parse(detailsJson ?? 'null') as ImportJob['details'],
    story: JSON.parse(storyJson ?? 'null') as ImportJob['story'],
  }));
}

export function listBatchJobs(reader: SqlReader, batchNumber: number): Promise<ImportJob[]> {
  return queryJobs(reader, 'AND batch_number = ? ORDER BY import_job.key', [batchNumber]);
}

/** Lists the latest batch first, and each batch in its own order. A `null` category means all. */
export function listImportJobs(
  reader: SqlReader,
  { category, limit }: { category: ImportCategory | null; limit: number },
): Promise<ImportJob[]> {
  return queryJobs(
    reader,
    'AND category = coalesce(?, category) ORDER BY batch_number DESC, import_job.key LIMIT ?',
    [category, limit],
  );
}

/** Counts all stored jobs, or those that the summary of finished imports covers. */
export async function countImportJobs(
  reader: SqlReader,
  scope: 'all' | 'undismissed',
): Promise<ImportCounts> {
  const rows = await reader.query<{ category: ImportCategory; jobCount: number }>(
    `SELECT ${CATEGORY} AS category, count(*) AS jobCount
     FROM ${VISIBLE_JOBS} ${scope === 'all' ? '' : 'AND NOT is_dismissed'} GROUP BY category`,
  );
  const counts: ImportCounts = { New: 0, Updated: 0, Unchanged: 0, Failed: 0, Waiting: 0 };
  for (const { category, jobCount } of rows) counts[category] = jobCount;
  return counts;
}

export async function countRetryableFailures(reader: SqlReader): Promise<number> {
  const [row] = await reader.query<{ jobCount: number }>(
    `SELECT count(*) AS jobCount FROM import_job WHERE ${IS_RETRYABLE} AND ${CATEGORY} = 'Failed'`,
  );
  return row?.jobCount ?? 0;
}

/** Returns the progress of the current run, or `null` if the queue is empty. */
export async function findImportProgress(reader: SqlReader): Promise<ImportProgress | null> {
  const [progress] = await reader.query<ImportProgress>(
    `SELECT count(*) FILTER (WHERE NOT ${IS_UNFINISHED}) AS finishedCount, count(*) AS totalCount
     FROM import_job WHERE run_number = ${CURRENT_RUN} GROUP BY run_number`,
  );
  return progress ?? null;
}

/** Empties the summary. The jobs of the current run stay, because their summary is yet to be shown. */
export async function dismissFinishedRuns(transaction: Transaction): Promise<void> {
  await transaction.execute(
    `UPDATE import_job SET is_dismissed = 1
     WHERE NOT is_dismissed AND run_number IS NOT ${CURRENT_RUN}`,
  );
  transaction.markChanged('imports');
}

/** Whether a file of the batch stored the version, or was identical to it. */
export async function isVersionInBatch(
  reader: SqlReader,
  versionId: string,
  batchNumber: number,
): Promise<boolean> {
  const sql = 'SELECT 1 FROM import_job WHERE batch_number = ? AND version_id = ? LIMIT 1';
  return (await reader.query(sql, [batchNumber, versionId])).length > 0;
}
