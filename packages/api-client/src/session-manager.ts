import { ApiError, isApiError } from './api-error';
import { readAccessToken, type Session, type TokenStore } from './session';
import type { ApiPath, ApiReply, ApiRequest, HttpMethod, SendRequest } from './transport';
import type { TokenReply } from './types';

export interface SessionOptions {
  serverUrl: string;
  tokenStore: TokenStore;
  /** Called after a sign-in and a refresh, and with `null` when the session ends. */
  onSessionChange?: (session: Session | null) => void;
  /** The device's clock, in milliseconds since the Unix epoch. */
  getTime?: () => number;
}

/** Reads `tokenStore` for each request, because browser tabs and extension pages share one. */
export function createSessionManager(
  sendRequest: SendRequest,
  { serverUrl, tokenStore, onSessionChange, getTime = () => Date.now() }: SessionOptions,
) {
  const pendingRefreshes = new Map<string, Promise<void>>();
  /** On a device whose clock is ahead, every token looks expired, so only a 401 starts a refresh. */
  let isClockAhead = false;

  const isExpired = (accessToken: string) => readAccessToken(accessToken).expiresAt <= getTime();

  async function getSession(): Promise<Session | null> {
    const session = await tokenStore.loadSession();
    return session?.serverUrl === serverUrl ? session : null;
  }

  async function requireSession(userId?: string): Promise<Session> {
    const session = await getSession();
    if (!session || (userId !== undefined && session.userId !== userId)) {
      throw new ApiError('signed_out', `No matching session for ${serverUrl}`);
    }
    return session;
  }

  async function saveTokens({ accessToken, refreshToken, account }: TokenReply): Promise<void> {
    const session = {
      serverUrl,
      userId: account.userId,
      email: account.email,
      accessToken,
      refreshToken,
    };
    isClockAhead = isExpired(accessToken);
    await tokenStore.saveSession(session);
    onSessionChange?.(session);
  }

  async function clearSession(): Promise<void> {
    await tokenStore.clearSession();
    onSessionChange?.(null);
  }

  async function exchangeRefreshToken(refreshToken: string): Promise<void> {
    // A sign-out, a sign-in or another tab's refresh can replace the session at any `await`.
    const isCurrent = async () => (await getSession())?.refreshToken === refreshToken;
    if (!(await isCurrent())) return;
    try {
      const reply = await sendRequest({
        method: 'post',
        path: '/auth/refresh',
        body: { refreshToken },
      });
      if (await isCurrent()) await saveTokens(reply);
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
      if (await isCurrent()) await clearSession();
    }
  }

  /** Concurrent callers share one request. */
  async function refreshSession({ refreshToken, userId }: Session): Promise<Session> {
    const refresh =
      pendingRefreshes.get(refreshToken) ??
      exchangeRefreshToken(refreshToken).finally(() => pendingRefreshes.delete(refreshToken));
    pendingRefreshes.set(refreshToken, refresh);
    await refresh;
    return requireSession(userId);
  }

  /** Refreshes once after a 401. With `userId`, the request is never sent as another account. */
  async function sendAuthorized<Path extends ApiPath, Method extends HttpMethod>(
    request: ApiRequest<Path, Method>,
    userId?: string,
  ): Promise<ApiReply<Path, Method>> {
    let session = await requireSession(userId);
    if (!isClockAhead && isExpired(session.accessToken)) session = await refreshSession(session);
    try {
      return await sendRequest(request, session.accessToken);
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
    }
    const { accessToken } = await refreshSession(session);
    try {
      return await sendRequest(request, accessToken);
    } catch (error) {
      if (!isApiError(error, 'unauthorized')) throw error;
      if ((await getSession())?.accessToken === accessToken) await clearSession();
      throw new ApiError('signed_out', 'The server refused a refreshed token', { cause: error });
    }
  }

  return { getSession, requireSession, saveTokens, clearSession, refreshSession, sendAuthorized };
}

export type SessionManager = ReturnType<typeof createSessionManager>;
