import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { FAKE_RECEIPT_PREFIX } from '../dev/fake-receipt';
import { createFakeServer } from '../dev/fake-server';
import { createMemoryTokenStore } from '../dev/memory-token-store';
import { createApiClient, FREE_STORY_LIMIT, readAccessToken } from '../src';

const EMAIL = 'reader@example.test';
const HOUR_MS = 3_600_000;

let clocks, server, tokenStore, fetch, onSessionChange, api, sync;

const createClient = (serverUrl) =>
  createApiClient({ serverUrl, fetch, tokenStore, onSessionChange, getTime: () => clocks.device });
const listRequestedPaths = () => fetch.mock.calls.map(([url]) => new URL(url).pathname);
const createStory = () => ({
  type: 'story',
  id: crypto.randomUUID(),
  metadata: { value: {}, updatedAt: 1 },
  isDeleted: { value: false, updatedAt: 1 },
});

async function signIn(email) {
  await api.requestCode(email);
  return api.verifyCode(email, server.getSignInCode(email));
}

/** Passes the server's reply to the next request for `path` through `handleReply`. */
function interceptReply(path, handleReply) {
  fetch.mockImplementation(async (url, init) => {
    const response = await server.fetch(url, init);
    if (new URL(url).pathname !== path) return response;
    fetch.mockImplementation(server.fetch);
    return handleReply(response);
  });
}

beforeEach(async () => {
  clocks = { server: HOUR_MS, device: HOUR_MS };
  server = createFakeServer({ getTime: () => clocks.server });
  tokenStore = createMemoryTokenStore();
  fetch = vi.fn(server.fetch);
  onSessionChange = vi.fn();
  api = createClient(`${server.url}/`);
  sync = api.getSyncApi({ userId: (await signIn(EMAIL)).userId, clientId: 'client' });
  vi.clearAllMocks();
});

afterEach(() => vi.useRealTimers());

describe('token refresh', () => {
  it('shares one refresh among requests that get 401', async () => {
    clocks.server += HOUR_MS;
    await Promise.all([api.getAccount(), api.getAccount(), sync.pullChanges({})]);
    expect(listRequestedPaths().filter((path) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('refreshes first when the token has expired', async () => {
    clocks = { server: 2 * HOUR_MS, device: 2 * HOUR_MS };
    await api.getAccount();
    expect(listRequestedPaths()).toEqual(['/auth/refresh', '/account']);
  });

  it('does not refresh for every request when the device clock is ahead', async () => {
    clocks.device += HOUR_MS;
    await api.getAccount();
    await api.getAccount();
    expect(listRequestedPaths()).toEqual(['/auth/refresh', '/account', '/account']);
  });

  it('stays signed in when the reply to a refresh is lost', async () => {
    clocks.server += HOUR_MS;
    interceptReply('/auth/refresh', () => Promise.reject(new TypeError('Network request failed')));
    await expect(api.getAccount()).rejects.toMatchObject({ code: 'offline' });
    expect((await api.getAccount()).email).toBe(EMAIL);
  });

  it('stays signed in when two clients refresh one stored session at once', async () => {
    clocks.server += HOUR_MS;
    const accounts = await Promise.all([api.getAccount(), createClient(server.url).getAccount()]);
    expect(accounts).toMatchObject([{ email: EMAIL }, { email: EMAIL }]);
  });

  it('stays signed in when the app is suspended between a refresh and its request', async () => {
    clocks = { server: 2 * HOUR_MS, device: 2 * HOUR_MS };
    interceptReply('/auth/refresh', (response) => {
      clocks = { server: 3 * HOUR_MS, device: 3 * HOUR_MS };
      return response;
    });
    expect((await api.getAccount()).email).toBe(EMAIL);
  });

  it('signs out when the server refuses the refresh', async () => {
    await tokenStore.saveSession({ ...(await api.getSession()), refreshToken: 'revoked' });
    clocks.server += HOUR_MS;
    await expect(api.getAccount()).rejects.toMatchObject({ code: 'signed_out' });
    expect(await api.getSession()).toBeNull();
    expect(onSessionChange).toHaveBeenCalledExactlyOnceWith(null);
  });

  it('signs out after one refresh when the new token gets 401 too', async () => {
    clocks.server += HOUR_MS;
    interceptReply('/auth/refresh', (response) => {
      clocks.server += HOUR_MS;
      return response;
    });
    await expect(api.getAccount()).rejects.toMatchObject({ code: 'signed_out' });
    expect(listRequestedPaths()).toEqual(['/account', '/auth/refresh', '/account']);
  });

  it('does not undo a sign-out that happened during the refresh', async () => {
    clocks.server += HOUR_MS;
    interceptReply('/auth/refresh', (response) => api.signOut().then(() => response));
    await expect(api.getAccount()).rejects.toMatchObject({ code: 'signed_out' });
    expect(await api.getSession()).toBeNull();
  });
});

describe('sessions', () => {
  it('sends no token to a server that did not issue it', async () => {
    const otherApi = createClient('https://other.example.test');
    await expect(otherApi.getAccount()).rejects.toMatchObject({ code: 'signed_out' });
    await otherApi.signOut();
    expect(fetch).not.toHaveBeenCalled();
  });

  it("never sends one account's changes as another", async () => {
    await signIn('other@example.test');
    await expect(sync.pushChanges([createStory()])).rejects.toMatchObject({ code: 'signed_out' });
    expect(listRequestedPaths()).not.toContain('/sync');
  });

  it('signs out while offline', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    await api.signOut();
    expect(await api.getSession()).toBeNull();
  });

  it('ends the session of a deleted account', async () => {
    await api.deleteAccount();
    expect(await api.getSession()).toBeNull();
  });

  it("updates the token's tier after a purchase", async () => {
    await api.submitReceipt({ store: 'app_store', receipt: `${FAKE_RECEIPT_PREFIX}1` });
    expect(readAccessToken((await api.getSession()).accessToken).tier).toBe('unlimited');
  });
});

describe('errors', () => {
  it('reports offline after 10 seconds', async () => {
    vi.useFakeTimers();
    fetch.mockImplementation(
      (_, { signal }) => new Promise((_, reject) => (signal.onabort = reject)),
    );
    const onError = vi.fn();
    api.getAccount().catch(onError);
    await vi.advanceTimersByTimeAsync(9_999);
    expect(onError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'offline' }));
  });

  it.each([200, 401, 502])("treats a proxy's page with status %i as offline", async (status) => {
    fetch.mockResolvedValue(new Response('<html>', { status }));
    await expect(api.getAccount()).rejects.toMatchObject({ code: 'offline' });
    expect(await api.getSession()).not.toBeNull();
  });

  it('treats the reply of an instance that is shutting down as offline', async () => {
    const body = { error: 'Service Unavailable', message: 'Service Unavailable', statusCode: 503 };
    fetch.mockResolvedValue(Response.json(body, { status: 503 }));
    await expect(api.getAccount()).rejects.toMatchObject({ code: 'offline' });
  });

  it('reports that stats require payment', async () => {
    await expect(api.getStats({ range: 'week', timeZone: 'Etc/GMT+5' })).rejects.toMatchObject({
      code: 'payment_required',
    });
  });

  it('returns the result of a push that reached the free limit', async () => {
    const result = await sync.pushChanges(
      Array.from({ length: FREE_STORY_LIMIT + 1 }, createStory),
    );
    expect(result.records).toHaveLength(FREE_STORY_LIMIT);
    expect(result.rejections).toMatchObject([{ index: FREE_STORY_LIMIT, reason: 'limit_reached' }]);
  });

  it('reports a story that changed after the cursor of its deletion', async () => {
    const story = createStory();
    const { cursor } = await sync.pushChanges([story]);
    await expect(sync.deleteStory(story.id, 2, cursor - 1)).rejects.toMatchObject({
      code: 'story_changed',
    });
    await sync.deleteStory(story.id, 2, cursor);
    expect((await sync.pullChanges({ since: cursor })).records).toMatchObject([
      { type: 'tombstone' },
    ]);
  });
});
