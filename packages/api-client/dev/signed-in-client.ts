import { randomUUID } from 'node:crypto';

import { createApiClient } from '../src';
import type { ServerControls } from './fake-server';
import { createMemoryTokenStore } from './memory-token-store';

/** Makes a synced field of `value`, edited now. */
export function stampValue<Value>(value: Value) {
  return { value, updatedAt: Date.now() };
}

/** Signs another client in to the account of `email`. It calls `server` without an app. */
export async function signInClient(server: ServerControls, email: string) {
  const api = createApiClient({
    serverUrl: server.url,
    fetch: server.fetch,
    tokenStore: createMemoryTokenStore(),
  });
  await api.requestCode(email);
  const { userId } = await api.verifyCode(email, server.getSignInCode(email));
  const sync = api.getSyncApi({ userId, clientId: randomUUID() });

  /** Returns the records of the first page, of every type unless `type` is given. */
  async function pullRecords(type?: string) {
    const { records } = await sync.pullChanges({ since: 0 });
    return records.filter((record) => type === undefined || record.type === type);
  }

  return { api, sync, pullRecords };
}
