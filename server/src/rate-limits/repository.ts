import { lte, sql } from 'drizzle-orm';

import { equalsAny, type Queryable } from '../database/connection';
import { rateLimit } from '../database/schema';

/** Counts a request in a fixed window. Prepared once, because every request runs it. */
export function prepareCounterIncrement(database: Queryable) {
  const { keyHash, requestCount, expiresAt } = rateLimit;
  const isExpired = lte(expiresAt, sql.placeholder('now'));
  return database
    .insert(rateLimit)
    .values({
      keyHash: sql.placeholder('keyHash'),
      requestCount: 1,
      expiresAt: sql.placeholder('expiresAt'),
    })
    .onConflictDoUpdate({
      target: keyHash,
      set: {
        requestCount: sql`CASE WHEN ${isExpired} THEN 1 ELSE ${requestCount} + 1 END`,
        expiresAt: sql`CASE WHEN ${isExpired} THEN excluded.expires_at ELSE ${expiresAt} END`,
      },
    })
    .returning({ requestCount, expiresAt })
    .prepare('increment_rate_limit');
}

export async function deleteCounters(database: Queryable, keyHashes: string[]): Promise<void> {
  await database.delete(rateLimit).where(equalsAny(rateLimit.keyHash, keyHashes));
}

export async function deleteExpiredCounters(database: Queryable, now: number): Promise<void> {
  await database.delete(rateLimit).where(lte(rateLimit.expiresAt, now));
}
