import { randomBytes, randomInt, randomUUID } from 'node:crypto';

import { findOrCreateAccount, getAccount, type Account } from '../account/repository';
import { toAccountDetails } from '../account/schemas';
import type { AppContext } from '../context';
import { createUnavailableError, HttpError } from '../errors';
import { applyStoryLimit } from '../sync/service';
import { consumeCode, deleteSession, insertSession, rotateSession, saveCode } from './repository';
import type { TokenReply } from './schemas';

async function createTokenReply(
  { database, secrets, getTime }: AppContext,
  account: Account,
  sessionId: string,
  refreshToken: string,
): Promise<TokenReply> {
  return {
    accessToken: await secrets.signAccessToken(account, sessionId, getTime()),
    refreshToken,
    account: toAccountDetails(await applyStoryLimit(database, account, getTime())),
  };
}

/** Never reads the account table, so neither the reply nor its timing reveals an account. */
export async function sendCode(
  { database, mailer, secrets, getTime }: AppContext,
  email: string,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await saveCode(database, email, secrets.hashValue('sign-in-code', `${email}:${code}`), getTime());
  try {
    await mailer.sendSignInCode(email, code);
  } catch (error) {
    throw createUnavailableError('The mail server did not accept the message', error);
  }
}

export async function verifyCode(
  context: AppContext,
  email: string,
  code: string,
): Promise<TokenReply> {
  const { database, secrets } = context;
  const now = context.getTime();
  const codeHash = secrets.hashValue('sign-in-code', `${email}:${code}`);
  if (!(await consumeCode(database, email, codeHash, now))) {
    throw new HttpError('invalid_code', 'code is incorrect, used or expired');
  }
  const account = await findOrCreateAccount(database, email, now);
  const sessionId = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  const tokenHash = secrets.hashValue('refresh-token', refreshToken);
  await insertSession(database, { id: sessionId, userId: account.userId, tokenHash }, now);
  return createTokenReply(context, account, sessionId, refreshToken);
}

/**
 * A refresh token stays valid until its successor is used, and always yields the same successor.
 * A lost reply, or two browser tabs that refresh at once, therefore end no session.
 */
export async function refreshSession(
  context: AppContext,
  refreshToken: string,
): Promise<TokenReply> {
  const { database, secrets } = context;
  const now = context.getTime();
  const nextToken = secrets.hashValue('next-refresh-token', refreshToken);
  const session = await rotateSession(
    database,
    secrets.hashValue('refresh-token', refreshToken),
    secrets.hashValue('refresh-token', nextToken),
    now,
  );
  if (!session) throw new HttpError('unauthorized', 'refreshToken is invalid or has expired');
  const account = await getAccount(database, session.userId, now);
  return createTokenReply(context, account, session.id, nextToken);
}

export function endSession({ database, secrets }: AppContext, refreshToken: string): Promise<void> {
  return deleteSession(database, secrets.hashValue('refresh-token', refreshToken));
}
