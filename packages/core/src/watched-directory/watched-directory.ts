import type { RecordContext } from '../context';
import type { Transaction } from '../database/database';
import { deleteUnimportedScanJobs } from '../imports/scan-repository';
import {
  deleteRecordedFiles,
  deleteWatchedDirectory,
  findWatchedDirectory,
  saveWatchedDirectory,
  type PickedDirectory,
  type WatchedDirectory,
} from './watched-directory-repository';

/** Drops the queued and failed jobs of earlier scans, so that a later scan finds their files again. */
async function resetUnimportedFiles(transaction: Transaction): Promise<void> {
  const paths = await deleteUnimportedScanJobs(transaction);
  await deleteRecordedFiles(transaction, paths);
}

export function getWatchedDirectory(context: RecordContext): Promise<WatchedDirectory | null> {
  return findWatchedDirectory(context.database);
}

/** Replaces the watched directory. Files that an earlier scan imported stay recorded. */
export function watchDirectory(context: RecordContext, directory: PickedDirectory): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await resetUnimportedFiles(transaction);
    await saveWatchedDirectory(transaction, { ...directory, isAccessLost: false });
  });
}

/** Stops watching, and cancels the directory's queued files. Imported stories stay. */
export function unwatchDirectory(context: RecordContext): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await resetUnimportedFiles(transaction);
    await deleteWatchedDirectory(transaction);
  });
}
