import type { Session, TokenStore } from '@tuckleaf/api-client';

import { CURRENT, type Account, type Database } from './database';

/**
 * Saves `session` and links its account in one transaction. The same account keeps its library and
 * outbox, and another starts empty.
 */
async function saveSession(database: Database, session: Session): Promise<void> {
  const { serverUrl, userId, email } = session;
  const transaction = database.transaction(['session', 'account', 'entries'], 'readwrite');
  const previousSession = await transaction.objectStore('session').get(CURRENT);
  const previousAccount = await transaction.objectStore('account').get(CURRENT);

  const isSameAccount =
    previousAccount?.serverUrl === serverUrl && previousAccount.userId === userId;
  const isTokenRefresh = isSameAccount && previousSession !== undefined;
  const clientId = isTokenRefresh ? previousAccount.clientId : crypto.randomUUID();
  const account: Account = isSameAccount
    ? { ...previousAccount, clientId }
    : { serverUrl, userId, email, clientId, cursor: 0, latestTimestamp: 0, hasSyncFailed: false };

  if (!isSameAccount) await transaction.objectStore('entries').clear();
  await Promise.all([
    transaction.objectStore('session').put(session, CURRENT),
    transaction.objectStore('account').put(account, CURRENT),
    transaction.done,
  ]);
}

export function createTokenStore(database: Database): TokenStore {
  return {
    loadSession: async () => (await database.get('session', CURRENT)) ?? null,
    saveSession: (session) => saveSession(database, session),
    clearSession: () => database.clear('session'),
  };
}
