import type { CoreContext } from '../context';
import { FileError } from '../ports/files';
import {
  deleteReferencedCandidates,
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
  if (candidates.length === 0) return;

  const removedPaths: string[] = [];
  for (const { path, isReferenced } of candidates) {
    if (isReferenced) continue;
    try {
      await context.libraryFiles.removePath(path);
      removedPaths.push(path);
    } catch (error) {
      if (!(error instanceof FileError)) throw error;
    }
  }
  await context.database.runTransaction(async (transaction) => {
    await deleteRemovalCandidates(transaction, removedPaths);
    // Tested again, because a version may have been deleted since the query.
    await deleteReferencedCandidates(transaction);
  });
}

/** Reserves an unused path of `libraryFiles`. */
export type ReservePath = (path: string) => Promise<void>;

/**
 * Lets `work` write library files at the paths that it reserves, and commit versions that refer to
 * them. A file without such a version is removed when `work` ends, or at the launch after a kill.
 */
export async function runWithReservations<Result>(
  context: CoreContext,
  work: (reservePath: ReservePath) => Promise<Result>,
): Promise<Result> {
  const paths: string[] = [];
  try {
    return await work((path) => {
      paths.push(path);
      reservedPaths.add(path);
      return context.database.runTransaction((transaction) =>
        insertRemovalCandidate(transaction, path),
      );
    });
  } finally {
    for (const path of paths) reservedPaths.delete(path);
    // The candidates stay recorded, and a cleanup error must not replace the result of `work`.
    await removeUnreferencedFiles(context).catch(() => undefined);
  }
}

/** `runWithReservations` for one path. */
export function runWithReservedPath<Result>(
  context: CoreContext,
  path: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return runWithReservations(context, (reservePath) => reservePath(path).then(work));
}
