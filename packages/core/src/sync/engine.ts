import type { ApiClient } from '@tuckleaf/api-client';
import pLimit from 'p-limit';

import type { RecordContext } from '../context';
import { saveAccountDetails } from './account';
import { findSyncAccount } from './account-repository';
import { listRemovals } from './inclusion-repository';
import { pullChanges } from './incoming/pull';
import { queueRefusedFields } from './outbox-repository';
import { pushNextBatch } from './outgoing/push';
import { sendDeletions, sendExclusions } from './outgoing/removals';
import { dequeueAnchoring, listUnanchoredStoryIds } from './record-repository';
import { createSyncRun, RECORDS_PER_REQUEST, type SyncRun } from './sync-run';

export interface SyncEngineOptions {
  api: ApiClient;
  /** Fits received highlights and notes to a story's file. Omit it where there are no files. */
  anchorRecords?: (storyId: string) => Promise<void>;
  /** The server refused stories because of the free limit, and they have become local-only. */
  onLimitReached?: () => void;
}

/** Calls run one at a time, and make no request without an account. Retries are the caller's. */
export interface SyncEngine {
  /** Refreshes the tier, sends the outbox and pulls every change. */
  synchronize: () => Promise<void>;
  /** Sends the outbox, and pulls only if a reply shows that another device has written. */
  flushOutbox: () => Promise<void>;
}

/** Removals go first, to free their slots. Returns `false` once there is nothing to send. */
async function sendNextRequest(run: SyncRun): Promise<boolean> {
  const { account, deletions, exclusions } = await run.runTransaction(
    async (transaction, account) => ({
      account,
      deletions: await listRemovals(transaction, 'deletion', RECORDS_PER_REQUEST),
      exclusions: await listRemovals(transaction, 'exclusion', RECORDS_PER_REQUEST),
    }),
  );
  if (account.isOfferPending) return false;

  if (deletions.length > 0) await sendDeletions(run, deletions);
  else if (exclusions.length > 0) await sendExclusions(run, exclusions, account.cursor);
  else return pushNextBatch(run, 'all');
  return true;
}

/** A pull can queue records, so the outbox is checked again after it. */
async function exchangeChanges(run: SyncRun): Promise<void> {
  for (;;) {
    if (await sendNextRequest(run)) continue;
    if (!run.isBehind) return;
    await pullChanges(run);
  }
}

export function createSyncEngine(
  context: RecordContext,
  { api, anchorRecords, onLimitReached }: SyncEngineOptions,
): SyncEngine {
  const { database } = context;
  const runExclusive = pLimit(1);

  async function anchorQueuedStories(): Promise<void> {
    if (!anchorRecords) return;
    for (const storyId of await listUnanchoredStoryIds(database)) {
      // An unreadable file must not stop sync. Its story stays queued, with orphaned highlights.
      await anchorRecords(storyId).then(
        () => database.runTransaction((transaction) => dequeueAnchoring(transaction, storyId)),
        () => undefined,
      );
    }
  }

  async function runSync(isFullSync: boolean): Promise<void> {
    const account = await findSyncAccount(database);
    if (!account) return;
    const run = createSyncRun(context, api, account);
    try {
      if (isFullSync) {
        await saveAccountDetails(context, await api.getAccount());
        await run.runTransaction(queueRefusedFields);
        run.isBehind = true;
      }
      await exchangeChanges(run);
    } finally {
      if (run.isLimitReached) onLimitReached?.();
      await anchorQueuedStories();
    }
  }

  return {
    synchronize: () => runExclusive(runSync, true),
    flushOutbox: () => runExclusive(runSync, false),
  };
}
