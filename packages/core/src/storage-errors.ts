import { FileError } from './ports/files';

/** SQLite's text for SQLITE_FULL, which every driver includes in its error message. */
const SQLITE_FULL_MESSAGE = 'database or disk is full';

/** Whether a file write or a database write failed for lack of space. */
export function isStorageFullError(error: unknown): boolean {
  if (error instanceof FileError) return error.code === 'storageFull';
  return String(error).includes(SQLITE_FULL_MESSAGE);
}
