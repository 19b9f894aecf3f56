import type { SqlReader, Transaction } from '../database/database';

/**
 * Deletes the queued and failed jobs of scans, only those of `watchedPaths` if it is given, and
 * returns their paths.
 */
export async function deleteUnimportedScanJobs(
  transaction: Transaction,
  watchedPaths?: readonly string[],
): Promise<string[]> {
  const condition = watchedPaths ? 'IN (SELECT value FROM json_each(?))' : 'IS NOT NULL';
  const rows = await transaction.query<{ watchedPath: string }>(
    `DELETE FROM import_job WHERE state IN ('Queued', 'Failed') AND watched_path ${condition}
     RETURNING watched_path AS watchedPath`,
    watchedPaths ? [JSON.stringify(watchedPaths)] : [],
  );
  transaction.markChanged('imports');
  return rows.map((row) => row.watchedPath);
}

/** Whether a scan has queued the file of the job again, because it has changed since. */
export async function isJobSuperseded(reader: SqlReader, jobId: string): Promise<boolean> {
  const rows = await reader.query(
    `SELECT 1 FROM import_job AS job JOIN import_job AS later USING (watched_path)
     WHERE job.id = ? AND later.batch_number > job.batch_number`,
    [jobId],
  );
  return rows.length > 0;
}

export function insertScannedHash(transaction: Transaction, fileHash: string): Promise<void> {
  return transaction.execute('INSERT OR IGNORE INTO scanned_hash VALUES (?)', [fileHash]);
}

export async function isScannedHash(reader: SqlReader, fileHash: string): Promise<boolean> {
  const rows = await reader.query('SELECT 1 FROM scanned_hash WHERE file_hash = ?', [fileHash]);
  return rows.length > 0;
}
