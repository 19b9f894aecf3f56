import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import { fetchFromStore, type StoreClient } from './store-client';

export const GOOGLE_PLAY_URL = 'https://androidpublisher.googleapis.com';
export const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';

/** A cancelled subscription stays paid until its expiry time. A revoked one is `EXPIRED`. */
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

interface GooglePlayOptions {
  baseUrl: string;
  tokenUrl: string;
  clientEmail: string;
  privateKey: KeyObject;
  packageName: string;
  productIds: string[];
  allowsTestPurchases: boolean;
}

const TokenResponseSchema = z.object({ access_token: z.string() });
const SubscriptionSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).nullish(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.string().optional() })),
});

/** Calls `purchases.subscriptionsv2.get` of the Google Play Developer API as a service account. */
export function createGooglePlayClient(options: GooglePlayOptions): StoreClient {
  const purchasesUrl = `${options.baseUrl}/androidpublisher/v3/applications/${options.packageName}/purchases`;

  async function fetchAccessToken(): Promise<string> {
    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(options.clientEmail)
      .setAudience(options.tokenUrl)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(options.privateKey);
    const body = new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    });
    const text = await fetchFromStore(options.tokenUrl, { method: 'POST', body });
    return TokenResponseSchema.parse(JSON.parse(text ?? '')).access_token;
  }

  return {
    async findPurchase(purchaseToken) {
      const headers = { authorization: `Bearer ${await fetchAccessToken()}` };
      const tokenPath = `tokens/${encodeURIComponent(purchaseToken)}`;
      const text = await fetchFromStore(
        `${purchasesUrl}/subscriptionsv2/${tokenPath}`,
        { headers },
        [400, 404, 410],
      );
      if (text === undefined) return undefined;
      const subscription = SubscriptionSchema.parse(JSON.parse(text));
      const item = subscription.lineItems.find(({ productId }) =>
        options.productIds.includes(productId),
      );
      if (!item || (subscription.testPurchase && !options.allowsTestPurchases)) return undefined;

      // Google refunds a purchase that is not acknowledged within three days.
      const acknowledgePurchase = async () => {
        await fetchFromStore(
          `${purchasesUrl}/subscriptions/${item.productId}/${tokenPath}:acknowledge`,
          {
            method: 'POST',
            headers: { ...headers, 'content-type': 'application/json' },
            body: '{}',
          },
        );
      };
      const isPending = subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
      return {
        purchaseId: purchaseToken,
        isActive: ACTIVE_STATES.includes(subscription.subscriptionState),
        expiresAt: item.expiryTime ? Date.parse(item.expiryTime) : 0,
        buyerId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId,
        replacedPurchaseId: subscription.linkedPurchaseToken,
        acknowledge: isPending ? acknowledgePurchase : undefined,
      };
    },
  };
}
