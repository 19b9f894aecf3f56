import { saveSyncAccount } from '../account-repository';
import type { SyncRun } from '../sync-run';
import { applyRecords } from './apply-records';

/** Pulls every page. Each commits with its cursor, so an interrupted pull resumes after it. */
export async function pullChanges(run: SyncRun): Promise<void> {
  let since = await run.runTransaction((_, account) => Promise.resolve(account.cursor));
  do {
    const page = await run.api.pullChanges({ since, limit: run.requestSizes.pull });
    await run.runTransaction(async (transaction, account) => {
      await applyRecords(transaction, run.device, page);
      const lastSyncAt = page.hasMore ? account.lastSyncAt : transaction.startedAt;
      await saveSyncAccount(transaction, { ...account, cursor: page.cursor, lastSyncAt });
    });
    since = page.cursor;
    run.isBehind = page.hasMore;
  } while (run.isBehind);
}
