import type { ReadingStatus, Timestamp } from '@tuckleaf/domain';

import type { Account } from './database';
import { getCurrentStory, queueStoryFields, type StoryEntry } from './story-entry';

/** Returns a timestamp later than any that this client has issued or received. */
export function issueTimestamp(account: Account): Timestamp {
  account.latestTimestamp = Math.max(account.latestTimestamp + 1, Date.now());
  return account.latestTimestamp;
}

function queueStatus(entry: StoryEntry, status: ReadingStatus, updatedAt: Timestamp): void {
  const finishedAt = status === 'Finished' ? Date.now() : null;
  entry.statusEditedAt = updatedAt;
  queueStoryFields(entry, { status: { value: { status, finishedAt }, updatedAt } });
}

export function setStatus(entry: StoryEntry, account: Account, status: ReadingStatus): void {
  if (getCurrentStory(entry)) queueStatus(entry, status, issueTimestamp(account));
}

/**
 * Applies an automatic transition, and returns the status if it changed. The edit is stamped just
 * after the status that it follows, so it loses to a choice on a device that this one has not seen.
 */
export function advanceStatus(
  entry: StoryEntry,
  account: Account,
  getNextStatus: (status: ReadingStatus) => ReadingStatus,
): ReadingStatus | null {
  const current = getCurrentStory(entry)?.status;
  if (!current) return null;
  const status = getNextStatus(current.value.status);
  if (status === current.value.status) return null;

  const updatedAt = Math.max(current.updatedAt, entry.statusEditedAt ?? 0) + 1;
  account.latestTimestamp = Math.max(account.latestTimestamp, updatedAt);
  queueStatus(entry, status, updatedAt);
  return status;
}

export function setRating(entry: StoryEntry, account: Account, value: number | null): void {
  if (!getCurrentStory(entry)) return;
  queueStoryFields(entry, { userRating: { value, updatedAt: issueTimestamp(account) } });
}
