import { and, eq, exists, gt, sql, type Placeholder } from 'drizzle-orm';

import { memoize, type Queryable } from '../database/connection';
import { account, authSession, signInCode, subscription } from '../database/schema';
import { HttpError } from '../errors';
import type { SyncAccount } from '../sync/merge/record-set';
import type { Tier } from './schemas';

export interface Account extends SyncAccount {
  userId: string;
  email: string;
}

function selectAccounts(database: Queryable, now: number | Placeholder) {
  const { userId, email, clock, syncedStoryCount, suspendedStoryCount, recordCount } = account;
  const isSubscribed = exists(
    database
      .select()
      .from(subscription)
      .where(and(eq(subscription.userId, userId), gt(subscription.entitledUntil, now))),
  );
  const tier = sql<Tier>`CASE WHEN ${isSubscribed} THEN 'unlimited' ELSE ${account.grantedTier} END`;
  return database
    .select({ userId, email, tier, clock, syncedStoryCount, suspendedStoryCount, recordCount })
    .from(account);
}

function requireAccount([row]: Account[]): Account {
  if (!row) throw new HttpError('unauthorized', 'The account has been deleted');
  return row;
}

export async function getAccount(
  database: Queryable,
  userId: string,
  now: number,
): Promise<Account> {
  return requireAccount(await selectAccounts(database, now).where(eq(account.userId, userId)));
}

const prepareAccountLock = memoize((database: Queryable) =>
  selectAccounts(database, sql.placeholder('now'))
    .where(eq(account.userId, sql.placeholder('userId')))
    .for('no key update')
    .prepare('lock_account'),
);

export async function lockAccount(
  transaction: Queryable,
  userId: string,
  now: number,
): Promise<Account> {
  return requireAccount(await prepareAccountLock(transaction).execute({ userId, now }));
}

const prepareSessionLookup = memoize((database: Queryable) =>
  selectAccounts(database, sql.placeholder('now'))
    .innerJoin(authSession, eq(authSession.userId, account.userId))
    .where(eq(authSession.id, sql.placeholder('sessionId')))
    .prepare('find_session_account'),
);

export async function findSessionAccount(
  database: Queryable,
  sessionId: string,
  now: number,
): Promise<Account | undefined> {
  return (await prepareSessionLookup(database).execute({ sessionId, now }))[0];
}

export async function findOrCreateAccount(
  database: Queryable,
  email: string,
  now: number,
): Promise<Account> {
  await database.insert(account).values({ email, createdAt: now }).onConflictDoNothing();
  return requireAccount(await selectAccounts(database, now).where(eq(account.email, email)));
}

export async function listUserIds(database: Queryable): Promise<string[]> {
  const rows = await database.select({ userId: account.userId }).from(account);
  return rows.map(({ userId }) => userId);
}

/** Returns whether `email` has an account. */
export async function setGrantedTier(
  database: Queryable,
  email: string,
  grantedTier: Tier,
): Promise<boolean> {
  const { rowCount } = await database
    .update(account)
    .set({ grantedTier })
    .where(eq(account.email, email));
  return rowCount === 1;
}

/** Foreign keys cascade to the account's sessions, records and subscriptions. */
export async function deleteAccount(
  database: Queryable,
  { userId, email }: Account,
): Promise<void> {
  await database.delete(signInCode).where(eq(signInCode.email, email));
  await database.delete(account).where(eq(account.userId, userId));
}
