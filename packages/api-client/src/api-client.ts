import { isTransientError } from './api-error';
import type { Session } from './session';
import { createSessionManager, type SessionOptions } from './session-manager';
import { createSyncApi, type SyncApi, type SyncIdentity } from './sync-api';
import { createTransport, type FetchFunction } from './transport';
import type { AccountDetails, Receipt, Stats, StatsQuery } from './types';

interface ApiClientOptions extends SessionOptions {
  fetch: FetchFunction;
}

/** A failed call rejects with an `ApiError`. Retries and backoff are the caller's. */
export interface ApiClient {
  checkHealth(): Promise<void>;
  /** Makes no request. A session that another server issued counts as none. */
  getSession(): Promise<Session | null>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<AccountDetails>;
  /** Ends the session on this device even when the server is unreachable. */
  signOut(): Promise<void>;
  getAccount(): Promise<AccountDetails>;
  deleteAccount(): Promise<void>;
  getStats(query: StatsQuery): Promise<Stats>;
  /** Also refreshes the access token, so that its `tier` is current. */
  submitReceipt(receipt: Receipt): Promise<AccountDetails>;
  getSyncApi(identity: SyncIdentity): SyncApi;
}

function ignoreTransientError(error: unknown): void {
  if (!isTransientError(error)) throw error;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const serverUrl = options.serverUrl.replace(/\/+$/, '');
  const sendRequest = createTransport(serverUrl, options.fetch);
  const sessions = createSessionManager(sendRequest, { ...options, serverUrl });
  const { getSession, sendAuthorized } = sessions;

  return {
    getSession,
    async checkHealth() {
      await sendRequest({ method: 'get', path: '/health' });
    },
    requestCode: (email) => sendRequest({ method: 'post', path: '/auth/code', body: { email } }),
    async verifyCode(email, code) {
      const reply = await sendRequest({
        method: 'post',
        path: '/auth/verify',
        body: { email, code },
      });
      await sessions.saveTokens(reply);
      return reply.account;
    },
    async signOut() {
      const session = await getSession();
      await sessions.clearSession();
      if (!session) return;
      const body = { refreshToken: session.refreshToken };
      await sendRequest({ method: 'post', path: '/auth/sign-out', body }).catch(
        ignoreTransientError,
      );
    },
    getAccount: () => sendAuthorized({ method: 'get', path: '/account' }),
    async deleteAccount() {
      await sendAuthorized({ method: 'delete', path: '/account' });
      await sessions.clearSession();
    },
    getStats: (query) => sendAuthorized({ method: 'get', path: '/stats', query }),
    async submitReceipt(body) {
      const account = await sendAuthorized({ method: 'post', path: '/billing/receipt', body });
      await sessions.refreshSession(await sessions.requireSession()).catch(ignoreTransientError);
      return account;
    },
    getSyncApi: (identity) => createSyncApi(sessions, identity),
  };
}
