import type { Secrets } from '../auth/secrets';
import type { Database } from '../database/connection';
import { HttpError } from '../errors';
import type { RateLimits } from '../limits';
import { deleteCounters, prepareCounterIncrement } from './repository';

export interface RateLimiter {
  /** Throws `rate_limited` if `subject` (an account, address or network) is over the limit. */
  countRequest(limitName: keyof RateLimits, subject: string): Promise<void>;
  deleteCounters(subjects: string[]): Promise<void>;
}

/** The counters are in PostgreSQL, so a limit holds across instances. */
export function createRateLimiter(
  database: Database,
  secrets: Secrets,
  limits: RateLimits,
  getTime: () => number,
): RateLimiter {
  const increment = prepareCounterIncrement(database);
  const hashKey = (limitName: string, subject: string) =>
    secrets.hashValue('rate-limit', `${limitName}:${subject}`);

  return {
    async countRequest(limitName, subject) {
      const { maxCount, windowMs } = limits[limitName];
      const now = getTime();
      const keyHash = hashKey(limitName, subject);
      const [counter] = await increment.execute({ keyHash, now, expiresAt: now + windowMs });
      if (counter && counter.requestCount > maxCount) {
        throw new HttpError('rate_limited', `${limitName} exceeds ${maxCount}`, {
          retryAfterSeconds: Math.ceil((counter.expiresAt - now) / 1000),
        });
      }
    },
    deleteCounters(subjects) {
      const keyHashes = Object.keys(limits).flatMap((limitName) =>
        subjects.map((subject) => hashKey(limitName, subject)),
      );
      return deleteCounters(database, keyHashes);
    },
  };
}
