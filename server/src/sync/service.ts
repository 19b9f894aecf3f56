import { lockAccount, type Account } from '../account/repository';
import type { AppContext } from '../context';
import { runTransaction, type Database } from '../database/connection';
import { getPushSelection, planPush } from './merge/plan-push';
import { isStoryLimitStale, planNewGeneration, planStoryLimit } from './merge/plan-stories';
import { executeWritePlan, listRecords } from './repository';
import type { PushRequest, PushResult } from './schemas';

/**
 * The lock on the account's row serialises its writes across instances. That enforces the free
 * limit, and commits records in `changedAt` order, so a pull never skips one.
 */
export function pushChanges(
  { database, getTime, recordLimit }: AppContext,
  userId: string,
  request: PushRequest,
): Promise<PushResult> {
  const now = getTime();
  return runTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, userId, now);
    const storedRecords = await listRecords(transaction, userId, getPushSelection(request.changes));
    const { plan, result } = planPush(account, storedRecords, request, now, recordLimit);
    await executeWritePlan(transaction, userId, plan);
    return result;
  });
}

function rewriteStories(
  database: Database,
  userId: string,
  now: number,
  createPlan: typeof planStoryLimit,
): Promise<Account> {
  return runTransaction(database, async (transaction) => {
    const account = await lockAccount(transaction, userId, now);
    const stories = await listRecords(transaction, userId, { types: ['story'] });
    const plan = createPlan(account, stories, now);
    await executeWritePlan(transaction, userId, plan);
    return { ...account, ...plan.counters };
  });
}

/** Suspends or resumes stories if the tier of `account` has changed. Returns the new state. */
export async function applyStoryLimit(
  database: Database,
  account: Account,
  now: number,
): Promise<Account> {
  if (!isStoryLimitStale(account)) return account;
  return rewriteStories(database, account.userId, now, planStoryLimit);
}

/** Makes the account's devices upload their synced stories again, as after restoring a backup. */
export async function requestUpload(
  database: Database,
  userId: string,
  now: number,
): Promise<void> {
  await rewriteStories(database, userId, now, planNewGeneration);
}
