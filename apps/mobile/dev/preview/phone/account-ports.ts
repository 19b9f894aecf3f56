import type { Session } from '@tuckleaf/api-client';

import type { AppPlatform } from '../../../src/platform/app-platform';
import type { KeyValueStore } from '../../../src/platform/ports';
import { createFakeBilling } from '../../stand-ins/billing';
import { LOCAL_SERVER } from '../../stand-ins/local-server';

const SESSION_KEY = 'session';

export function createBrowserAccountPorts(
  storage: KeyValueStore,
  isOnline: () => boolean,
): Pick<AppPlatform, 'server' | 'tokenStore' | 'billing'> {
  return {
    server: {
      ...LOCAL_SERVER,
      fetch: (url, init) =>
        isOnline() ? fetch(url, init) : Promise.reject(new TypeError('The device is offline')),
    },
    tokenStore: {
      loadSession: async () =>
        JSON.parse(storage.getString(SESSION_KEY) ?? 'null') as Session | null,
      saveSession: async (session) => storage.setString(SESSION_KEY, JSON.stringify(session)),
      clearSession: async () => storage.removeKey(SESSION_KEY),
    },
    billing: createFakeBilling(storage),
  };
}
