import { v4 as createUuid } from 'uuid';

import type { TokenReply } from '../../src/auth/schemas';
import { HttpError } from '../../src/errors';
import { ACCESS_TOKEN_LIFETIME_MS, CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS } from '../../src/limits';
import { FakeAccount } from './fake-account';

interface Session {
  account: FakeAccount;
  refreshToken: string;
  previousRefreshToken?: string;
}

function encodeUnsignedJwt(claims: object): string {
  const encodePart = (part: object) =>
    btoa(JSON.stringify(part)).replaceAll('=', '').replaceAll('+', '-').replaceAll('/', '_');
  return `${encodePart({ alg: 'none' })}.${encodePart(claims)}.`;
}

/** Accounts, codes and sessions in memory. */
export class FakeAuth {
  readonly accounts = new Map<string, FakeAccount>();
  readonly sentCodes = new Map<string, string>();
  private readonly pendingCodes = new Map<string, { attemptCount: number; expiresAt: number }>();
  private readonly accessTokens = new Map<string, { session: Session; expiresAt: number }>();
  private sessions: Session[] = [];
  private nextCode = 100_001;

  constructor(
    private readonly getTime: () => number,
    private readonly recordLimit: number,
  ) {}

  sendCode(email: string): void {
    this.sentCodes.set(email, String(this.nextCode++));
    this.pendingCodes.set(email, { attemptCount: 0, expiresAt: this.getTime() + CODE_LIFETIME_MS });
  }

  verifyCode(email: string, code: string): TokenReply {
    const pending = this.pendingCodes.get(email);
    if (pending) pending.attemptCount += 1;
    const isUsable =
      pending && pending.attemptCount <= MAX_CODE_ATTEMPTS && pending.expiresAt > this.getTime();
    if (!isUsable || code !== this.sentCodes.get(email)) {
      throw new HttpError('invalid_code', 'code is invalid');
    }
    this.pendingCodes.delete(email);
    const account = this.accounts.get(email) ?? new FakeAccount(email, this.recordLimit);
    this.accounts.set(email, account);
    const session = { account, refreshToken: createUuid() };
    this.sessions.push(session);
    return this.issueTokens(session);
  }

  refreshSession(refreshToken: string): TokenReply {
    const session = this.findSession(refreshToken);
    if (!session) throw new HttpError('unauthorized', 'refreshToken is invalid');
    if (refreshToken === session.refreshToken) {
      session.previousRefreshToken = refreshToken;
      session.refreshToken = createUuid();
    }
    return this.issueTokens(session);
  }

  endSession(refreshToken: string): void {
    const endedSession = this.findSession(refreshToken);
    this.sessions = this.sessions.filter((session) => session !== endedSession);
  }

  authenticateRequest(authorization: string | null): FakeAccount {
    const token = this.accessTokens.get(authorization?.replace('Bearer ', '') ?? '');
    if (!token || token.expiresAt <= this.getTime() || !this.sessions.includes(token.session)) {
      throw new HttpError('unauthorized', 'The access token is invalid');
    }
    return token.session.account;
  }

  deleteAccount(account: FakeAccount): void {
    this.accounts.delete(account.email);
    this.pendingCodes.delete(account.email);
    this.sessions = this.sessions.filter((session) => session.account !== account);
  }

  private findSession(token: string): Session | undefined {
    return this.sessions.find((session) =>
      [session.refreshToken, session.previousRefreshToken].includes(token),
    );
  }

  private issueTokens(session: Session): TokenReply {
    const account = session.account.getDetails();
    const expiresAt = this.getTime() + ACCESS_TOKEN_LIFETIME_MS;
    const accessToken = encodeUnsignedJwt({
      jti: createUuid(),
      sub: account.userId,
      tier: account.tier,
      exp: Math.floor(expiresAt / 1000),
    });
    this.accessTokens.set(accessToken, { session, expiresAt });
    return { accessToken, refreshToken: session.refreshToken, account };
  }
}
