import { validate as isUuid } from 'uuid';

import type { AppContext } from '../context';
import { createUnavailableError, HttpError } from '../errors';
import { DAY_MS, HOUR_MS } from '../limits';
import {
  claimDueSubscription,
  deleteSubscription,
  hasAccount,
  saveSubscription,
  type Subscription,
} from './repository';
import type { Receipt } from './schemas';
import type { Purchase } from './store-client';

const CHECK_INTERVAL_MS = 6 * HOUR_MS;
/** Keeps the tier past the expiry time until the store has said whether it renewed. */
const RENEWAL_LEEWAY_MS = DAY_MS;
/** Both stores retry a failed payment for up to 60 days. */
const BILLING_RETRY_MS = 60 * DAY_MS;

function isEntitled(purchase: Purchase, now: number): boolean {
  return purchase.isActive && purchase.expiresAt > now;
}

function getSchedule(
  purchase: Purchase,
  now: number,
): Pick<Subscription, 'entitledUntil' | 'nextCheckAt'> {
  if (isEntitled(purchase, now)) {
    return {
      entitledUntil: purchase.expiresAt + RENEWAL_LEEWAY_MS,
      nextCheckAt: Math.min(purchase.expiresAt, now + CHECK_INTERVAL_MS),
    };
  }
  const canRecover = now < purchase.expiresAt + BILLING_RETRY_MS;
  return { entitledUntil: 0, nextCheckAt: canRecover ? now + CHECK_INTERVAL_MS : null };
}

async function findPurchase(
  { storeClients }: AppContext,
  { store, receipt }: Receipt,
): Promise<Purchase | undefined> {
  const client = storeClients[store];
  if (!client) throw new HttpError('unavailable', `This server has no credentials for ${store}`);
  return client.findPurchase(receipt).catch((error: unknown) => {
    throw createUnavailableError(`${store} could not verify the receipt`, error);
  });
}

/** A purchase belongs to one account, until that account is deleted. */
export async function redeemReceipt(
  context: AppContext,
  userId: string,
  receipt: Receipt,
): Promise<void> {
  const { database } = context;
  const { store } = receipt;
  const purchase = await findPurchase(context, receipt);
  if (!purchase) throw new HttpError('invalid_receipt', `${store} has no subscription for receipt`);

  const now = context.getTime();
  const { purchaseId, buyerId = userId, replacedPurchaseId } = purchase;
  const hasOtherBuyer =
    buyerId !== userId && isUuid(buyerId) && (await hasAccount(database, buyerId));
  const row = { store, purchaseId, userId, ...getSchedule(purchase, now) };
  if (hasOtherBuyer || !(await saveSubscription(database, row))) {
    throw new HttpError('receipt_in_use', 'The subscription belongs to another account');
  }
  if (!isEntitled(purchase, now)) {
    throw new HttpError('receipt_expired', 'The subscription is expired, unpaid or refunded');
  }
  if (replacedPurchaseId) await deleteSubscription(database, store, replacedPurchaseId);
  await purchase.acknowledge?.().catch((error: unknown) => {
    throw createUnavailableError(`${store} did not accept the acknowledgement`, error);
  });
}

async function checkSubscription(context: AppContext, row: Subscription): Promise<void> {
  const purchase = await findPurchase(context, { store: row.store, receipt: row.purchaseId });
  if (!purchase) return deleteSubscription(context.database, row.store, row.purchaseId);
  const now = context.getTime();
  await saveSubscription(context.database, { ...row, ...getSchedule(purchase, now) });
  if (isEntitled(purchase, now)) await purchase.acknowledge?.();
}

/** Asks the stores about renewals and refunds. A failed check is repeated after an hour. */
export async function checkDueSubscriptions(
  context: AppContext,
  signal: AbortSignal,
  onError: (error: unknown) => void,
): Promise<void> {
  while (!signal.aborted) {
    const now = context.getTime();
    const row = await claimDueSubscription(context.database, now, now + HOUR_MS);
    if (!row) return;
    await checkSubscription(context, row).catch(onError);
  }
}
