import type { PullPage, PushResult, Rejection, SyncRecord } from '@tuckleaf/api-client';

import type { Account, Database } from './database';
import { updateEntries } from './library';
import {
  findStoryChange,
  getCurrentProgress,
  getCurrentStory,
  queueChange,
  queueStoryFields,
  type OutboxChange,
  type StoryEntry,
} from './story-entry';

/** The extension keeps stories and their progress. It never stores or edits a note or highlight. */
function isKeptRecord(record: SyncRecord): boolean {
  const type = record.type === 'tombstone' ? record.recordType : record.type;
  return type === 'story' || type === 'progress';
}

function getStoryId(change: OutboxChange): string {
  return change.type === 'session' ? change.storyId : change.id;
}

function applyRecord(entry: StoryEntry, record: SyncRecord): void {
  if (record.type === 'progress') {
    entry.progress = record;
  } else if (record.type === 'story') {
    const isIncludedAgain =
      entry.story !== undefined && entry.story.generation !== record.generation;
    const progress = getCurrentProgress(entry);
    if (isIncludedAgain && progress) queueChange(entry, progress);
    entry.story = record;
    if (entry.refusalReason === 'limit_reached' && !record.isSuspended) {
      entry.refusalReason = undefined;
    }
    if (entry.stopReason === 'removed') entry.stopReason = undefined;
  } else if (record.type === 'tombstone') {
    const includedAt = findStoryChange(entry)?.isDeleted?.updatedAt ?? 0;
    entry.story = undefined;
    entry.progress = undefined;
    if (includedAt > record.updatedAt) return;
    entry.outbox = [];
    entry.refusalReason = undefined;
    entry.stopReason ??= 'removed';
  }
}

/** Keeps any change that was edited again while its request was in flight. */
function removeChanges(entry: StoryEntry, changes: OutboxChange[]): void {
  const ownChanges = changes.filter((change) => getStoryId(change) === entry.storyId);
  const sentJson = new Set(ownChanges.map((change) => JSON.stringify(change)));
  entry.outbox = entry.outbox.filter((change) => !sentJson.has(JSON.stringify(change)));
}

/** For a server that has lost the story, such as one restored from a backup. */
function queueWholeStory(entry: StoryEntry): void {
  const progress = getCurrentProgress(entry);
  if (progress) queueChange(entry, progress);
  queueStoryFields(entry, { ...getCurrentStory(entry), isDeleted: { value: false, updatedAt: 0 } });
}

function settleChanges(
  entry: StoryEntry,
  batch: OutboxChange[],
  reason: Rejection['reason'] | undefined,
): void {
  if (reason === 'limit_reached' || reason === 'account_full') entry.refusalReason = reason;
  else if (reason === 'incomplete' && !findStoryChange(entry)?.isDeleted) queueWholeStory(entry);
  else removeChanges(entry, batch);
}

/** Applies the server's replies to `requester`, and ignores them once it has signed out. */
export function createReplyWriter(database: Database, requester: Account) {
  function commitReply(
    storyIds: string[],
    records: SyncRecord[],
    mutate: (entries: StoryEntry[], account: Account) => void,
  ) {
    const keptRecords = records.filter(isKeptRecord);
    return updateEntries(
      database,
      [...storyIds, ...keptRecords.map(({ id }) => id)],
      (entries, account) => {
        if (account.clientId !== requester.clientId) return;
        mutate(entries, account);
        const entriesById = new Map(entries.map((entry) => [entry.storyId, entry]));
        for (const record of keptRecords) {
          const entry = entriesById.get(record.id);
          if (entry) applyRecord(entry, record);
        }
      },
    );
  }

  /** The server clamps every timestamp to its own clock, which a cursor is a reading of. */
  function observeCursor(account: Account, cursor: number): void {
    account.latestTimestamp = Math.max(account.latestTimestamp, cursor);
  }

  return {
    applyPullPage: ({ records, cursor }: PullPage) =>
      commitReply([], records, (_entries, account) => {
        account.cursor = cursor;
        observeCursor(account, cursor);
      }),

    applyPushResult: (batch: OutboxChange[], result: PushResult) =>
      commitReply(batch.map(getStoryId), result.records, (entries, account) => {
        for (const entry of entries) {
          const rejection = result.rejections.find(({ storyId }) => storyId === entry.storyId);
          settleChanges(entry, batch, rejection?.reason);
        }
        if (account.cursor === result.previousCursor) account.cursor = result.cursor;
        observeCursor(account, result.cursor);
      }),

    discardChanges: (changes: OutboxChange[]) =>
      commitReply(changes.map(getStoryId), [], (entries) => {
        for (const entry of entries) removeChanges(entry, changes);
      }),
  };
}
