import { and, eq, gt, lt, lte, or, sql } from 'drizzle-orm';

import type { Queryable } from '../database/connection';
import { authSession, signInCode } from '../database/schema';
import { CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS, REFRESH_TOKEN_LIFETIME_MS } from '../limits';

/** Replaces any earlier code of `email`. */
export async function saveCode(
  database: Queryable,
  email: string,
  codeHash: string,
  now: number,
): Promise<void> {
  const values = { codeHash, attemptCount: 0, expiresAt: now + CODE_LIFETIME_MS };
  await database
    .insert(signInCode)
    .values({ email, ...values })
    .onConflictDoUpdate({ target: signInCode.email, set: values });
}

/** Counts an attempt, and deletes the code if it matches. Each step is atomic. */
export async function consumeCode(
  database: Queryable,
  email: string,
  codeHash: string,
  now: number,
): Promise<boolean> {
  const attempt = await database
    .update(signInCode)
    .set({ attemptCount: sql`${signInCode.attemptCount} + 1` })
    .where(
      and(
        eq(signInCode.email, email),
        lt(signInCode.attemptCount, MAX_CODE_ATTEMPTS),
        gt(signInCode.expiresAt, now),
      ),
    );
  if (attempt.rowCount === 0) return false;
  const deletion = await database
    .delete(signInCode)
    .where(and(eq(signInCode.email, email), eq(signInCode.codeHash, codeHash)));
  return deletion.rowCount === 1;
}

export async function insertSession(
  database: Queryable,
  session: { id: string; userId: string; tokenHash: string },
  now: number,
): Promise<void> {
  await database
    .insert(authSession)
    .values({ ...session, expiresAt: now + REFRESH_TOKEN_LIFETIME_MS });
}

function matchesToken(tokenHash: string) {
  return or(eq(authSession.tokenHash, tokenHash), eq(authSession.previousTokenHash, tokenHash));
}

export async function rotateSession(
  database: Queryable,
  tokenHash: string,
  nextTokenHash: string,
  now: number,
): Promise<{ id: string; userId: string } | undefined> {
  const [session] = await database
    .update(authSession)
    .set({
      tokenHash: nextTokenHash,
      previousTokenHash: tokenHash,
      expiresAt: now + REFRESH_TOKEN_LIFETIME_MS,
    })
    .where(and(matchesToken(tokenHash), gt(authSession.expiresAt, now)))
    .returning({ id: authSession.id, userId: authSession.userId });
  return session;
}

export async function deleteSession(database: Queryable, tokenHash: string): Promise<void> {
  await database.delete(authSession).where(matchesToken(tokenHash));
}

export async function deleteExpiredCredentials(database: Queryable, now: number): Promise<void> {
  await database.delete(signInCode).where(lte(signInCode.expiresAt, now));
  await database.delete(authSession).where(lte(authSession.expiresAt, now));
}
