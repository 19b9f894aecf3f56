import { and, eq, lte, sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { account, subscription } from '../database/schema';
import type { Store } from './schemas';

export type Subscription = typeof subscription.$inferSelect;

/** Returns `false`, and changes nothing, if the purchase belongs to another account. */
export async function saveSubscription(database: Queryable, row: Subscription): Promise<boolean> {
  const { rowCount } = await database
    .insert(subscription)
    .values(row)
    .onConflictDoUpdate({
      target: [subscription.store, subscription.purchaseId],
      set: { entitledUntil: row.entitledUntil, nextCheckAt: row.nextCheckAt },
      setWhere: eq(subscription.userId, row.userId),
    });
  return rowCount === 1;
}

export async function deleteSubscription(
  database: Queryable,
  store: Store,
  purchaseId: string,
): Promise<void> {
  await database
    .delete(subscription)
    .where(and(eq(subscription.store, store), eq(subscription.purchaseId, purchaseId)));
}

export async function hasAccount(database: Queryable, userId: string): Promise<boolean> {
  return (await database.$count(account, eq(account.userId, userId))) > 0;
}

/** Takes one subscription that is due, and hides it from other instances until `retryAt`. */
export async function claimDueSubscription(
  database: Queryable,
  now: number,
  retryAt: number,
): Promise<Subscription | undefined> {
  const { store, purchaseId, nextCheckAt } = subscription;
  const dueKeys = database
    .select({ store, purchaseId })
    .from(subscription)
    .where(lte(nextCheckAt, now))
    .orderBy(nextCheckAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [row] = await database
    .update(subscription)
    .set({ nextCheckAt: retryAt })
    .where(sql`(${store}, ${purchaseId}) = ${dueKeys}`)
    .returning();
  return row;
}
