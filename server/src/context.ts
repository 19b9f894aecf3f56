import type { Mailer } from './auth/mailer';
import type { Secrets } from './auth/secrets';
import type { StoreClients } from './billing/store-client';
import type { Database } from './database/connection';
import type { RateLimiter } from './rate-limits/rate-limiter';

/** What routes and services work with. */
export interface AppContext {
  database: Database;
  mailer: Mailer;
  storeClients: StoreClients;
  secrets: Secrets;
  rateLimiter: RateLimiter;
  /** The most records, tombstones included, that one account may hold. */
  recordLimit: number;
  /** Returns milliseconds since the Unix epoch. */
  getTime: () => number;
}
