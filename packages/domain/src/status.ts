import type { ReadingStatus } from './story';

export function getStatusAfterOpening(status: ReadingStatus): ReadingStatus {
  return status === 'Saved' ? 'Reading' : status;
}

/** A file that does not state `isComplete` is an ordinary book, so its end is the end. */
export function getStatusAtEnd(status: ReadingStatus, isComplete: boolean | null): ReadingStatus {
  if (status !== 'Reading') return status;
  return isComplete === false ? 'CaughtUp' : 'Finished';
}

export function getStatusAfterUpdate(
  status: ReadingStatus,
  hasNewChapters: boolean,
): ReadingStatus {
  return status === 'CaughtUp' && hasNewChapters ? 'Reading' : status;
}
