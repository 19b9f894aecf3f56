import { saveSyncAccount } from '../account-repository';
import type { SyncRun } from '../sync-run';
import { applyRecords } from './apply-records';

type Page = Awaited<ReturnType<SyncRun['api']['pullChanges']>>;

/** One page changes most of a large library's index pages, and each commit writes them again. */
const PAGES_PER_COMMIT = 3;

async function commitPages(run: SyncRun, pages: readonly Page[]): Promise<void> {
  const lastPage = pages.at(-1);
  if (!lastPage) return;
  await run.runTransaction(async (transaction, account) => {
    for (const page of pages) await applyRecords(transaction, run.device, page);
    const lastSyncAt = lastPage.hasMore ? account.lastSyncAt : transaction.startedAt;
    await saveSyncAccount(transaction, { ...account, cursor: lastPage.cursor, lastSyncAt });
  });
  run.isBehind = lastPage.hasMore;
}

async function fetchPages(run: SyncRun, since: number, maxCount: number): Promise<Page[]> {
  const page = await run.api.pullChanges({ since, limit: run.requestSizes.pull });
  if (!page.hasMore || maxCount === 1) return [page];
  return [page, ...(await fetchPages(run, page.cursor, maxCount - 1))];
}

/** Pulls every page. Pages commit with their cursor, so an interrupted pull resumes after them. */
export async function pullChanges(run: SyncRun): Promise<void> {
  const since = await run.runTransaction((_, account) => Promise.resolve(account.cursor));
  // The first page commits alone, so that a new library shows stories at once.
  let pages = await fetchPages(run, since, 1);
  while (pages.length > 0) {
    const lastPage = pages.at(-1);
    const nextPages = lastPage?.hasMore ? fetchPages(run, lastPage.cursor, PAGES_PER_COMMIT) : [];
    [pages] = await Promise.all([nextPages, commitPages(run, pages)]);
  }
}
