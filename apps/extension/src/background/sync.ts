import { isApiError, takeBatch } from '@tuckleaf/api-client';
import pLimit from 'p-limit';

import { createApi, type BackgroundContext } from './context';
import { CURRENT, loadOutbox, type Database } from './database';
import { createReplyWriter } from './incoming';
import { updateEntries } from './library';

/** Requests run one at a time. A failure is stored in `hasSyncFailed` and never rejects. */
interface Synchronizer {
  /** Makes no request if the outbox is empty. */
  flushOutbox(): Promise<void>;
  synchronize(): Promise<void>;
}

async function loadNextBatch(database: Database) {
  const { account, entries } = await loadOutbox(database);
  const batch = takeBatch(entries.flatMap((entry) => (entry.refusalReason ? [] : entry.outbox)));
  return account && batch.length > 0 ? { account, batch } : null;
}

async function pushOutbox(context: BackgroundContext): Promise<void> {
  const { database, retryAlarm } = context;
  const api = await createApi(context);
  for (let next = await loadNextBatch(database); next; next = await loadNextBatch(database)) {
    const { account, batch } = next;
    const writer = createReplyWriter(database, account);
    // Set first, because the browser can stop the background script during the request.
    await retryAlarm.schedule();
    try {
      await writer.applyPushResult(batch, await api.getSyncApi(account).pushChanges(batch));
    } catch (error) {
      const invalidIndexes = isApiError(error, 'invalid_request')
        ? error.reply?.invalidIndexes
        : [];
      const invalidChanges = batch.filter((_change, index) => invalidIndexes?.includes(index));
      if (invalidChanges.length === 0) throw error;
      await writer.discardChanges(invalidChanges);
    }
  }
  await retryAlarm.cancel();
}

async function pullStories(context: BackgroundContext): Promise<void> {
  const account = await context.database.get('account', CURRENT);
  if (!account) return;
  const syncApi = (await createApi(context)).getSyncApi(account);
  const writer = createReplyWriter(context.database, account);
  let { cursor } = account;
  for (let hasMore = true; hasMore;) {
    const page = await syncApi.pullChanges({ since: cursor, scope: 'stories' });
    await writer.applyPullPage(page);
    ({ cursor, hasMore } = page);
  }
}

export function createSynchronizer(context: BackgroundContext): Synchronizer {
  const { database, retryAlarm } = context;
  const runExclusive = pLimit(1);

  async function runRequests(steps: (typeof pushOutbox)[]): Promise<void> {
    if (!(await database.get('session', CURRENT))) {
      await retryAlarm.cancel();
      return;
    }
    let hasSyncFailed = false;
    try {
      for (const runStep of steps) await runStep(context);
    } catch {
      hasSyncFailed = true;
    }
    await updateEntries(database, [], (_entries, account) => {
      account.hasSyncFailed = hasSyncFailed;
    });
  }

  /** Callers share a run that has not started, so that an unresponsive server builds no backlog. */
  function coalesceRuns(run: () => Promise<void>): () => Promise<void> {
    let queuedRun: Promise<void> | undefined;
    return () =>
      (queuedRun ??= runExclusive(() => {
        queuedRun = undefined;
        return run();
      }));
  }

  return {
    flushOutbox: coalesceRuns(async () => {
      if (await loadNextBatch(database)) await runRequests([pushOutbox]);
    }),
    // A pull can queue a position, so the outbox is checked again after it.
    synchronize: coalesceRuns(() => runRequests([pushOutbox, pullStories, pushOutbox])),
  };
}
