import type { SqlReader, Transaction } from '../database/database';

const IS_REFERENCED = `(EXISTS (SELECT 1 FROM epub_version WHERE file_path = path)
  OR EXISTS (SELECT 1 FROM epub_version WHERE cover_path = path))`;

interface RemovalCandidate {
  path: string;
  isReferenced: boolean;
}

/** Records that the file at `path` must be removed unless a version refers to it. */
export function insertRemovalCandidate(transaction: Transaction, path: string): Promise<void> {
  return transaction.execute('INSERT OR IGNORE INTO removal_candidate VALUES (?)', [path]);
}

export async function listRemovalCandidates(
  reader: SqlReader,
  excludedPaths: readonly string[],
): Promise<RemovalCandidate[]> {
  const rows = await reader.query<{ path: string; isReferenced: number }>(
    `SELECT path, ${IS_REFERENCED} AS isReferenced
     FROM removal_candidate WHERE path NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(excludedPaths)],
  );
  return rows.map(({ path, isReferenced }) => ({ path, isReferenced: isReferenced === 1 }));
}

export function deleteRemovalCandidates(
  transaction: Transaction,
  paths: readonly string[],
): Promise<void> {
  return transaction.execute(
    'DELETE FROM removal_candidate WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)],
  );
}

export function deleteReferencedCandidates(transaction: Transaction): Promise<void> {
  return transaction.execute(`DELETE FROM removal_candidate WHERE ${IS_REFERENCED}`);
}
