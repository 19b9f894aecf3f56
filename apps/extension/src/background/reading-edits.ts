import {
  getStatusAfterOpening,
  getStatusAtEnd,
  type ReadingStatus,
  type Timestamp,
} from '@tuckleaf/domain';
import { isFurther } from '@tuckleaf/domain/reading';

import type { ReadingReport, WorkMetadata } from '../messages/requests';
import { getResumePosition } from '../reading/positions';
import type { Account } from './database';
import { applyPageMetadata } from './metadata-edits';
import { advanceStatus, issueTimestamp } from './story-edits';
import {
  getCurrentProgress,
  getCurrentStory,
  queueChange,
  queueStoryFields,
  type StoryEntry,
} from './story-entry';

/** Only an `includedAt` later than a tombstone restores a story that another device removed. */
function includeStory(
  entry: StoryEntry,
  account: Account,
  metadata: WorkMetadata,
  includedAt: Timestamp,
): void {
  applyPageMetadata(entry, account, metadata);
  queueStoryFields(entry, {
    ...getCurrentStory(entry),
    addedAt: Date.now(),
    isDeleted: { value: false, updatedAt: includedAt },
  });
}

/** Adds the work at the user's request, which also ends whatever kept it from being tracked. */
export function trackWork(entry: StoryEntry, account: Account, metadata: WorkMetadata): void {
  entry.stopReason = undefined;
  entry.refusalReason = undefined;
  includeStory(entry, account, metadata, issueTimestamp(account));
}

/** Acts once for each visit, so that it leaves alone a status that the user picks while reading. */
function recordOpening(entry: StoryEntry, account: Account, openedAt: Timestamp): void {
  if (entry.visitedAt !== undefined && entry.visitedAt >= openedAt) return;
  entry.visitedAt = openedAt;
  entry.refusalReason = undefined;
  queueStoryFields(entry, {
    lastOpenedAt: { value: Date.now(), updatedAt: issueTimestamp(account) },
  });
  advanceStatus(entry, account, getStatusAfterOpening);
}

function recordPosition(
  entry: StoryEntry,
  account: Account,
  { position, isOverride }: ReadingReport,
): ReadingStatus | null {
  const progress = getCurrentProgress(entry);
  if (!position || (progress && !isOverride && !isFurther(position, progress.position.value))) {
    return null;
  }

  const updatedAt = issueTimestamp(account);
  queueChange(entry, {
    type: 'progress',
    id: entry.storyId,
    position: { value: { ...position, deviceId: `extension-${account.clientId}` }, updatedAt },
    overriddenAt: isOverride ? updatedAt : (progress?.overriddenAt ?? 0),
  });

  const { chaptersPublished = Infinity, isComplete = null } =
    getCurrentStory(entry)?.metadata.value ?? {};
  const isAtEnd = getResumePosition(position, chaptersPublished) === null;
  return isAtEnd
    ? advanceStatus(entry, account, (status) => getStatusAtEnd(status, isComplete))
    : null;
}

/** Queues the records of `report`. Returns the status that reaching the work's end has set. */
export function applyReadingReport(
  entry: StoryEntry,
  account: Account,
  metadata: WorkMetadata,
  report: ReadingReport,
): ReadingStatus | null {
  if (!getCurrentStory(entry)) includeStory(entry, account, metadata, 0);
  recordOpening(entry, account, report.openedAt);
  if (report.session) {
    const { id, ...value } = report.session;
    const session = { value, updatedAt: issueTimestamp(account) };
    queueChange(entry, { type: 'session', id, storyId: entry.storyId, session });
  }
  return recordPosition(entry, account, report);
}
