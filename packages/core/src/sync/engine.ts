import { isApiError, type ApiClient } from '@tuckleaf/api-client';
import pLimit from 'p-limit';

import type { RecordContext } from '../context';
import { saveAccountDetails } from './account';
import { findSyncAccount } from './account-repository';
import { listRemovals } from './inclusion-repository';
import { pullChanges } from './incoming/pull';
import { countUploadedStories, queueRefusedFields, queueStoryRecords } from './outbox-repository';
import { pushNextBatch } from './outgoing/push';
import { sendDeletions, sendExclusions } from './outgoing/removals';
import { dequeueAnchoring, listUnanchoredStoryIds } from './record-repository';
import { createSyncRun, type SyncRun } from './sync-run';

/** A pull is larger: it is compressed, and the commit of each page rewrites much of the indexes. */
const REQUEST_SIZES = { push: 200, pull: 500 };
/** For the run after a timeout, which a request of the same size would only repeat. */
const REDUCED_REQUEST_SIZES = { push: 20, pull: 50 };

interface SyncEngineOptions {
  api: ApiClient;
  /** Fits received highlights and notes to a story's file. Omit it where there are no files. */
  anchorRecords?: (storyId: string) => Promise<void>;
  /** The server refused stories because of the free limit, and they have become local-only. */
  onLimitReached?: () => void;
}

/** Calls run one at a time, and make no request without an account. Retries are the caller's. */
export interface SyncEngine {
  /** Sends the outbox, pulls every change and refreshes the tier. */
  synchronize: () => Promise<void>;
  /** Sends the outbox, and pulls only if a reply shows that another device has written. */
  flushOutbox: () => Promise<void>;
}

/** Removals go first, to free their slots. Returns `false` once there is nothing to send. */
async function sendNextRequest(run: SyncRun): Promise<boolean> {
  const { account, deletions, exclusions } = await run.runTransaction(
    async (transaction, account) => ({
      account,
      deletions: await listRemovals(transaction, 'deletion', run.requestSizes.push),
      exclusions: await listRemovals(transaction, 'exclusion', run.requestSizes.push),
    }),
  );
  if (account.isOfferPending) return false;

  if (deletions.length > 0) await sendDeletions(run, deletions);
  else if (exclusions.length > 0) await sendExclusions(run, exclusions, account.cursor);
  else return pushNextBatch(run);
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
  let requestSizes = REQUEST_SIZES;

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

  /** A server that was restored from a backup lacks the stories that were included since. */
  async function uploadMissingStories(run: SyncRun, serverStoryCount: number): Promise<void> {
    const isStoryMissing = async () => (await countUploadedStories(database)) > serverStoryCount;
    if (!(await isStoryMissing())) return;
    // Another device may have removed one since the pull.
    await pullChanges(run);
    // Each story that the server creates gets a new generation, which queues its other records.
    if (await isStoryMissing()) await run.runTransaction(queueStoryRecords);
    await exchangeChanges(run);
  }

  async function runFullSync(run: SyncRun): Promise<void> {
    await run.runTransaction(queueRefusedFields);
    await exchangeChanges(run);
    const details = await api.getAccount();
    await saveAccountDetails(context, details);
    await uploadMissingStories(run, details.syncedStoryCount);
  }

  async function runSync(isFullSync: boolean): Promise<void> {
    const account = await findSyncAccount(database);
    if (!account) return;
    const run = createSyncRun(context, api, account, requestSizes);
    run.isBehind = isFullSync;
    try {
      await (isFullSync ? runFullSync(run) : exchangeChanges(run));
      requestSizes = REQUEST_SIZES;
    } catch (error) {
      if (isApiError(error, 'offline')) requestSizes = REDUCED_REQUEST_SIZES;
      throw error;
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
