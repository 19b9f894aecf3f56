import type { KeyObject } from 'node:crypto';

import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';

import { fetchFromStore, type Purchase, type StoreClient } from './store-client';

export const APP_STORE_URL = 'https://api.storekit.apple.com';
export const APP_STORE_SANDBOX_URL = 'https://api.storekit-sandbox.apple.com';

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

interface AppStoreOptions {
  /** The environments to ask, in order. */
  baseUrls: string[];
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
  bundleId: string;
  productIds: string[];
}

const LastTransactionSchema = z.object({
  originalTransactionId: z.string(),
  status: z.int(),
  signedTransactionInfo: z.string(),
  signedRenewalInfo: z.string(),
});
const StatusResponseSchema = z.object({
  data: z.array(z.object({ lastTransactions: z.array(LastTransactionSchema) })).default([]),
});
const TransactionSchema = z.object({
  productId: z.string(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
  appAccountToken: z.string().optional(),
});
const RenewalSchema = z.object({ gracePeriodExpiresDate: z.number().default(0) });

/** Calls Get All Subscription Statuses of the App Store Server API. */
export function createAppStoreClient(options: AppStoreOptions): StoreClient {
  function signRequestToken(): Promise<string> {
    return new SignJWT({ bid: options.bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: options.keyId, typ: 'JWT' })
      .setIssuer(options.issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey);
  }

  // The signed payloads come from Apple over TLS, never from a client, so they are only decoded.
  function toPurchase(item: z.infer<typeof LastTransactionSchema>): Purchase | undefined {
    const transaction = TransactionSchema.parse(decodeJwt(item.signedTransactionInfo));
    if (!options.productIds.includes(transaction.productId)) return undefined;
    const renewal = RenewalSchema.parse(decodeJwt(item.signedRenewalInfo));
    return {
      purchaseId: item.originalTransactionId,
      isActive:
        [STATUS_ACTIVE, STATUS_GRACE_PERIOD].includes(item.status) &&
        transaction.revocationDate === undefined,
      expiresAt: Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate),
      buyerId: transaction.appAccountToken?.toLowerCase(),
    };
  }

  return {
    async findPurchase(transactionId) {
      const headers = { authorization: `Bearer ${await signRequestToken()}` };
      for (const baseUrl of options.baseUrls) {
        const url = `${baseUrl}/inApps/v1/subscriptions/${encodeURIComponent(transactionId)}`;
        const text = await fetchFromStore(url, { headers }, [400, 404]);
        if (text === undefined) continue;
        const purchases = StatusResponseSchema.parse(JSON.parse(text))
          .data.flatMap((group) => group.lastTransactions)
          .flatMap((item) => toPurchase(item) ?? []);
        return purchases.find((purchase) => purchase.isActive) ?? purchases[0];
      }
      return undefined;
    },
  };
}
