import { FileError } from '../ports/files';

/**
 * Returns `null` if `work` fails with an I/O error. Storage that is failing is when a backup matters
 * most, so one unreadable file must not block the others.
 */
export function skipIfUnreadable<Result>(work: Promise<Result>): Promise<Result | null> {
  return work.catch((error: unknown) => {
    if (error instanceof FileError && error.code === 'inputOutput') return null;
    throw error;
  });
}
