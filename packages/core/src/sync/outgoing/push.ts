import { isApiError, type PushResult, type Rejection } from '@tuckleaf/api-client';

import type { Transaction } from '../../database/database';
import { saveSyncAccount, type SyncAccount } from '../account-repository';
import { applyRecords } from '../incoming/apply-records';
import { listSyncedStoryIds } from '../inclusion-repository';
import { makeLocalOnly } from '../local-only';
import { queueStories, settleFields } from '../outbox-repository';
import type { SyncRun } from '../sync-run';
import { readNextBatch, type OutboxEntry } from './outbox-batch';

function listFields(entries: readonly OutboxEntry[], indexes: readonly number[]) {
  return indexes.flatMap((index) => entries[index]?.fields ?? []);
}

function listStoryIds(rejections: readonly Rejection[], reason: Rejection['reason']): string[] {
  const matching = rejections.filter((rejection) => rejection.reason === reason);
  return [...new Set(matching.flatMap((rejection) => rejection.storyId ?? []))];
}

async function settleEntries(
  transaction: Transaction,
  run: SyncRun,
  entries: readonly OutboxEntry[],
  rejections: readonly Rejection[],
): Promise<void> {
  // A story is sent in full once in a run. What is still incomplete then waits for the next one.
  const refusedIndexes = rejections
    .filter(
      ({ reason, storyId }) =>
        reason === 'account_full' ||
        (reason === 'incomplete' && run.requeuedStoryIds.has(storyId ?? '')),
    )
    .map((rejection) => rejection.index);
  const settledIndexes = [...entries.keys()].filter((index) => !refusedIndexes.includes(index));
  await settleFields(transaction, listFields(entries, refusedIndexes), 'refused');
  await settleFields(transaction, listFields(entries, settledIndexes), null);
  if (rejections.length === 0) return;

  const incompleteIds = await listSyncedStoryIds(
    transaction,
    listStoryIds(rejections, 'incomplete').filter((id) => !run.requeuedStoryIds.has(id)),
  );
  await queueStories(transaction, incompleteIds);
  for (const storyId of incompleteIds) run.requeuedStoryIds.add(storyId);

  const excessIds = listStoryIds(rejections, 'limit_reached');
  await makeLocalOnly(transaction, [...excessIds, ...listStoryIds(rejections, 'story_deleted')]);
  run.isLimitReached ||= excessIds.length > 0;
}

/** Applies the merged records, and skips pulling them if no other device has written meanwhile. */
export async function applyPushResult(
  transaction: Transaction,
  run: SyncRun,
  account: SyncAccount,
  result: PushResult,
): Promise<void> {
  await applyRecords(transaction, run.device, result);
  run.isBehind = result.previousCursor !== account.cursor;
  if (run.isBehind) return;
  await saveSyncAccount(transaction, {
    ...account,
    cursor: result.cursor,
    lastSyncAt: transaction.startedAt,
  });
}

/** Sends one batch of the outbox. Returns `false` if there was nothing to send. */
export async function pushNextBatch(run: SyncRun): Promise<boolean> {
  const entries = await run.runTransaction((transaction) => readNextBatch(transaction, run));
  if (entries.length === 0) return false;

  try {
    const result = await run.api.pushChanges(entries.map((entry) => entry.change));
    await run.runTransaction(async (transaction, account) => {
      await settleEntries(transaction, run, entries, result.rejections);
      await applyPushResult(transaction, run, account, result);
    });
  } catch (error) {
    if (!isApiError(error, 'invalid_request')) throw error;
    const invalidFields = listFields(entries, error.reply?.invalidIndexes ?? []);
    if (invalidFields.length === 0) throw error;
    await run.runTransaction((transaction) => settleFields(transaction, invalidFields, 'refused'));
  }
  return true;
}
