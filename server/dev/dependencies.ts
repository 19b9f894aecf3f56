import type { AppDependencies } from '../src/app';
import type { StoreClient } from '../src/billing/store-client';
import type { Database } from '../src/database/connection';
import { DAY_MS, MINUTE_MS, RATE_LIMITS, type RateLimits } from '../src/limits';
import { isFakeReceipt } from './fake-receipt';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://tuckleaf:tuckleaf@127.0.0.1:5432/tuckleaf';

const LOCAL_ORIGIN = /^http:\/\/(([\w-]+\.)?localhost|127\.0\.0\.1)(:\d+)?$/;

/** Previews, tests and benchmarks all connect from one address. */
const RELAXED_RATE_LIMITS = Object.fromEntries(
  Object.keys(RATE_LIMITS).map((name) => [name, { maxCount: 1_000_000, windowMs: MINUTE_MS }]),
) as RateLimits;

/** The dependencies of a local server: codes go to `onCode`, and fake receipts are accepted. */
export function createDevDependencies(
  database: Database,
  onCode: (email: string, code: string) => void,
  getTime = Date.now,
): AppDependencies {
  const fakeStore: StoreClient = {
    findPurchase(receipt) {
      const purchase = { purchaseId: receipt, isActive: true, expiresAt: getTime() + 30 * DAY_MS };
      return Promise.resolve(isFakeReceipt(receipt) ? purchase : undefined);
    },
  };
  return {
    database,
    mailer: {
      sendSignInCode(email, code) {
        onCode(email, code);
        return Promise.resolve();
      },
    },
    storeClients: { app_store: fakeStore, google_play: fakeStore },
    getTime,
    tokenSecret: 'local-development-only-token-secret',
    log: { level: 'warn' },
    rateLimits: RELAXED_RATE_LIMITS,
    allowedOrigins: [LOCAL_ORIGIN],
  };
}
