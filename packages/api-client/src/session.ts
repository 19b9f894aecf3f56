import { decodeJwt } from 'jose/jwt/decode';

import type { Tier } from './types';

export interface Session {
  /** The server that issued the tokens, and the only one that receives them. */
  serverUrl: string;
  userId: string;
  email: string;
  accessToken: string;
  refreshToken: string;
}

/** Secure storage for one session. */
export interface TokenStore {
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
}

interface AccessTokenClaims {
  /** For display. The server checks the tier in its database. */
  tier: Tier;
  /** Milliseconds since the Unix epoch. */
  expiresAt: number;
}

export function readAccessToken(accessToken: string): AccessTokenClaims {
  const { tier, exp = 0 } = decodeJwt<{ tier: Tier }>(accessToken);
  return { tier, expiresAt: exp * 1000 };
}
