import {
  createApiClient,
  type AccountDetails,
  type ApiClient,
  type TokenStore,
} from '@tuckleaf/api-client';
import type { RecordContext } from '@tuckleaf/core';
import {
  createSyncEngine,
  findSyncAccount,
  linkAccount,
  type SyncAccount,
  type SyncEngine,
} from '@tuckleaf/core/sync';
import { createStore, type StoreApi } from 'zustand';

import { eraseRecords, openRecords } from './storage';

export type AccountState =
  | { status: 'signedOut' }
  /** `expired`: the session has ended, and the records and unsent edits await the next sign-in. */
  | { status: 'signedIn' | 'expired'; account: SyncAccount }
  /** The stored account is being removed, after which every tab reloads. */
  | { status: 'erasing' };

export interface AccountService {
  api: ApiClient;
  engine: SyncEngine;
  store: StoreApi<AccountState>;
  signIn: (email: string, code: string) => Promise<void>;
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

/** Tabs share one outbox and one cursor, so only one of them syncs at a time. */
function createSharedEngine(core: RecordContext, api: ApiClient): SyncEngine {
  const engine = createSyncEngine(core, { api });
  const withLock = (runSync: () => Promise<void>) => async () => {
    await navigator.locks.request('tuckleaf:sync', runSync);
  };
  return { synchronize: withLock(engine.synchronize), flushOutbox: withLock(engine.flushOutbox) };
}

/** A reload drops every copy of the records in memory, and the filter or story in the address. */
function restartApp(): void {
  sessionStorage.clear();
  location.replace('/');
}

export async function createAccountService(
  core: RecordContext,
  tokenStore: TokenStore,
): Promise<AccountService> {
  const serverUrl = location.origin;
  const sessionChannel = new BroadcastChannel('tuckleaf:session');
  const restartChannel = new BroadcastChannel('tuckleaf:restart');
  const store = createStore<AccountState>(() => ({ status: 'signedOut' }));
  const api = createApiClient({
    serverUrl,
    tokenStore,
    fetch: (url, init) => fetch(url, { ...init, cache: 'no-store' }),
    onSessionChange() {
      sessionChannel.postMessage(null);
      refreshState();
    },
  });

  async function loadState(): Promise<void> {
    const session = await api.getSession();
    const account = await findSyncAccount(core.database);
    if (store.getState().status === 'erasing') return;
    const status = account?.userId === session?.userId ? 'signedIn' : 'expired';
    store.setState(account ? { status, account } : { status: 'signedOut' }, true);
  }

  function refreshState(): void {
    // The read fails after another tab has erased the database, and that tab restarts this one.
    loadState().catch(() => undefined);
  }

  async function eraseLibrary(): Promise<void> {
    store.setState({ status: 'erasing' }, true);
    await core.database.close();
    await eraseRecords();
    restartChannel.postMessage(null);
  }

  /** Neither step waits for the other, so that a failure of one cannot leave the other undone. */
  async function signOut(): Promise<void> {
    await Promise.allSettled([eraseLibrary(), api.signOut()]);
    restartApp();
  }

  async function replaceAccount(details: AccountDetails): Promise<void> {
    await eraseLibrary();
    await linkAccount(await openRecords(), serverUrl, details);
  }

  sessionChannel.onmessage = refreshState;
  restartChannel.onmessage = restartApp;
  // A page in the back-forward cache receives no messages, so it may have missed a sign-out.
  window.addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
  core.database.subscribe((topics) => topics.has('sync') && refreshState());
  await loadState();

  return {
    api,
    store,
    engine: createSharedEngine(core, api),
    signOut,
    deleteAccount: () => api.deleteAccount().then(signOut),
    async signIn(email, code) {
      const details = await api.verifyCode(email, code);
      const storedAccount = await findSyncAccount(core.database);
      if (storedAccount && storedAccount.userId !== details.userId) {
        await replaceAccount(details).finally(restartApp);
      } else {
        await linkAccount(core, serverUrl, details);
      }
    },
  };
}
