import { parseHashTag } from '../backup/file-names';
import type { RecordContext } from '../context';
import type { Transaction } from '../database/database';
import { insertBatch } from '../imports/queue-repository';
import { deleteUnimportedScanJobs } from '../imports/scan-repository';
import { FileError, type DirectoryFile, type DirectoryScanner } from '../ports/files';
import {
  compareWithRecordedFiles,
  deleteRecordedFiles,
  findWatchedDirectory,
  saveRecordedFiles,
  saveWatchedDirectory,
} from './watched-directory-repository';

/** Also matches the names that browsers give to downloads: `a.epub.zip` and `a.epub (1)`. */
const EPUB_NAME = /\.epub( ?\(\d+\))?(\.zip)?$/i;
/** Matches trash directories, pending downloads and macOS resource forks. */
const HIDDEN_PATH = /(^|\/)(\.(?!\.)|__MACOSX\/)/;

/** A backup's copies are left out, because they include the stories that were deleted since. */
function isDownloadedEpub({ name, relativePath }: DirectoryFile): boolean {
  return EPUB_NAME.test(name) && !HIDDEN_PATH.test(relativePath) && parseHashTag(name) === null;
}

/** Returns the files to consider, or `null` if the directory cannot be read. */
async function listEpubFiles(
  scanner: DirectoryScanner,
  directoryUri: string,
): Promise<DirectoryFile[] | null> {
  try {
    const files = await scanner.listFiles(directoryUri);
    return files.filter(isDownloadedEpub);
  } catch (error) {
    if (error instanceof FileError) return null;
    throw error;
  }
}

async function enqueueChangedFiles(
  transaction: Transaction,
  files: readonly DirectoryFile[],
): Promise<number> {
  const { changedFiles, removedPaths } = await compareWithRecordedFiles(transaction, files);
  const outdatedPaths = [...changedFiles.map((file) => file.relativePath), ...removedPaths];
  if (outdatedPaths.length === 0) return 0;

  await deleteUnimportedScanJobs(transaction, outdatedPaths);
  await deleteRecordedFiles(transaction, outdatedPaths);
  await saveRecordedFiles(transaction, files);
  // Of two copies with the same archive date and chapter count, the later download ends up current.
  changedFiles.sort((first, second) => first.modifiedAt - second.modifiedAt);
  await insertBatch(
    transaction,
    changedFiles.map((file) => ({ ...file, watchedPath: file.relativePath })),
  );
  return changedFiles.length;
}

/**
 * Queues the new and changed EPUBs of the watched directory, and returns their count. It reads no
 * file, and runs a fixed number of statements.
 */
export async function scanWatchedDirectory(
  { database }: RecordContext,
  scanner: DirectoryScanner,
): Promise<number> {
  const scannedDirectory = await findWatchedDirectory(database);
  if (scannedDirectory === null) return 0;
  const files = await listEpubFiles(scanner, scannedDirectory.uri);

  return database.runTransaction(async (transaction) => {
    // The user can change or remove the directory while it is being listed.
    const directory = await findWatchedDirectory(transaction);
    if (directory?.uri !== scannedDirectory.uri) return 0;

    const isAccessLost = files === null;
    if (directory.isAccessLost !== isAccessLost) {
      await saveWatchedDirectory(transaction, { ...directory, isAccessLost });
    }
    return isAccessLost ? 0 : enqueueChangedFiles(transaction, files);
  });
}
