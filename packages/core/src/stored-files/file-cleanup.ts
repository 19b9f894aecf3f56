import type { CoreContext } from '../context';
import { FileError } from '../ports/files';
import {
  deleteRemovalCandidates,
  insertRemovalCandidate,
  listRemovalCandidates,
} from './removal-candidate-repository';

/** The paths that running operations write to. It is in memory, so a kill releases them all. */
const reservedPaths = new Set<string>();

/**
 * Removes the library files that no version refers to and no running operation has reserved. The
 * cost depends on the number of such files, not on the size of the library. A file that cannot be
 * removed is left for the next call.
 */
export async function removeUnreferencedFiles(context: CoreContext): Promise<void> {
  // Statements run in call order, so this query cannot return a path that is reserved after it.
  const candidates = await listRemovalCandidates(context.database, [...reservedPaths]);
  const settledPaths: string[] = [];

  for (const { path, isReferenced } of candidates) {
    try {
      if (!isReferenced) await context.libraryFiles.removePath(path);
      settledPaths.push(path);
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
    }
  }
  if (settledPaths.length === 0) return;
  await context.database.runTransaction((transaction) =>
    deleteRemovalCandidates(transaction, settledPaths),
  );
}

/**
 * Lets `work` write a library file at the unused `path` and commit a version that refers to it.
 * Without such a version the file is removed when `work` ends, or at the launch after a kill.
 */
export async function runWithReservedPath<Result>(
  context: CoreContext,
  path: string,
  work: () => Promise<Result>,
): Promise<Result> {
  reservedPaths.add(path);
  try {
    await context.database.runTransaction((transaction) =>
      insertRemovalCandidate(transaction, path),
    );
    return await work();
  } finally {
    reservedPaths.delete(path);
    // The candidate stays recorded, and a cleanup error must not replace the result of `work`.
    await removeUnreferencedFiles(context).catch(() => undefined);
  }
}
