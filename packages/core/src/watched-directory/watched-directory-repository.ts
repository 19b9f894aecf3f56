import type { SqlReader, Transaction } from '../database/database';
import type { DirectoryFile } from '../ports/files';

export interface PickedDirectory {
  uri: string;
  name: string;
}

export interface WatchedDirectory extends PickedDirectory {
  /** Whether the latest scan could not read the directory. */
  isAccessLost: boolean;
}

interface DirectoryChanges {
  /** The files that are new, or whose size or modification time differs from the recorded one. */
  changedFiles: DirectoryFile[];
  removedPaths: string[];
}

const serializeFiles = (files: readonly DirectoryFile[]) =>
  JSON.stringify(files.map((file) => [file.relativePath, file.size, Math.round(file.modifiedAt)]));

export async function findWatchedDirectory(reader: SqlReader): Promise<WatchedDirectory | null> {
  const [row] = await reader.query<PickedDirectory & { isAccessLost: number }>(
    'SELECT uri, name, is_access_lost AS isAccessLost FROM watched_directory',
  );
  return row ? { ...row, isAccessLost: row.isAccessLost === 1 } : null;
}

export async function saveWatchedDirectory(
  transaction: Transaction,
  { uri, name, isAccessLost }: WatchedDirectory,
): Promise<void> {
  await transaction.execute(
    'INSERT OR REPLACE INTO watched_directory (id, uri, name, is_access_lost) VALUES (1, ?, ?, ?)',
    [uri, name, Number(isAccessLost)],
  );
  transaction.markChanged('imports');
}

export async function deleteWatchedDirectory(transaction: Transaction): Promise<void> {
  await transaction.execute('DELETE FROM watched_directory');
  transaction.markChanged('imports');
}

/** Compares a listing with the recorded files in SQL, so only the differences cross to JavaScript. */
export async function compareWithRecordedFiles(
  reader: SqlReader,
  files: readonly DirectoryFile[],
): Promise<DirectoryChanges> {
  const filesJson = serializeFiles(files);
  const changedRows = await reader.query<{ fileIndex: number }>(
    `SELECT file.key AS fileIndex FROM json_each(?) AS file
     WHERE NOT EXISTS (SELECT 1 FROM watched_file WHERE watched_file.path = file.value ->> 0
       AND size = file.value ->> 1 AND modified_at = file.value ->> 2)`,
    [filesJson],
  );
  const removedRows = await reader.query<{ path: string }>(
    'SELECT path FROM watched_file WHERE path NOT IN (SELECT value ->> 0 FROM json_each(?))',
    [filesJson],
  );
  return {
    changedFiles: changedRows.flatMap(({ fileIndex }) => files[fileIndex] ?? []),
    removedPaths: removedRows.map((row) => row.path),
  };
}

export function saveRecordedFiles(
  transaction: Transaction,
  files: readonly DirectoryFile[],
): Promise<void> {
  return transaction.execute(
    `INSERT OR IGNORE INTO watched_file (path, size, modified_at)
     SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`,
    [serializeFiles(files)],
  );
}

export function deleteRecordedFiles(
  transaction: Transaction,
  paths: readonly string[],
): Promise<void> {
  return transaction.execute(
    'DELETE FROM watched_file WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)],
  );
}
