import { createHmac, subtle } from 'node:crypto';

import { errors, jwtVerify, SignJWT } from 'jose';

import type { Account } from '../account/repository';
import { ACCESS_TOKEN_LIFETIME_MS } from '../limits';

const AUDIENCE = 'tuckleaf-api';

type HashPurpose =
  'signing-key' | 'sign-in-code' | 'refresh-token' | 'next-refresh-token' | 'rate-limit';

export type Secrets = Awaited<ReturnType<typeof createSecrets>>;

/** Everything that is derived from `TOKEN_SECRET`. */
export async function createSecrets(tokenSecret: string) {
  /** Keyed, because a plain hash of a six-digit code can be reversed by trying every code. */
  function hashValue(purpose: HashPurpose, value: string): string {
    return createHmac('sha256', tokenSecret).update(`${purpose}:${value}`).digest('base64url');
  }

  const keyBytes = Buffer.from(hashValue('signing-key', AUDIENCE), 'base64url');
  const signingKey = await subtle.importKey(
    'raw',
    keyBytes,
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  function signAccessToken(account: Account, sessionId: string, now: number): Promise<string> {
    return new SignJWT({ sid: sessionId, tier: account.tier })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(account.userId)
      .setAudience(AUDIENCE)
      .setIssuedAt(new Date(now))
      .setExpirationTime(new Date(now + ACCESS_TOKEN_LIFETIME_MS))
      .sign(signingKey);
  }

  /** Returns the token's session id, or `undefined` if the token is invalid or has expired. */
  async function verifyAccessToken(token: string, now: number): Promise<string | undefined> {
    try {
      const options = { algorithms: ['HS256'], audience: AUDIENCE, currentDate: new Date(now) };
      return (await jwtVerify<{ sid: string }>(token, signingKey, options)).payload.sid;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return { hashValue, signAccessToken, verifyAccessToken };
}
