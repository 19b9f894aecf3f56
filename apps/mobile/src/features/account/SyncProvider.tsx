import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createApiClient } from '@tuckleaf/api-client';
import { createSyncEngine, findSyncAccount } from '@tuckleaf/core/sync';
import { anchorRecords } from '@tuckleaf/core/versions';
import { FREE_LIMIT_MESSAGE } from '@tuckleaf/domain/account';
import { useSyncScheduler } from '@tuckleaf/state/sync/useSyncScheduler';
import { showToast } from '@tuckleaf/state/toast-store';
import { useCore } from '@tuckleaf/state/useCore';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { useMemo, type ReactNode } from 'react';

import { usePlatform } from '../../state/usePlatform';
import { useSystemState } from '../../state/useSystemState';
import { useEntitlement } from './upgrade/usePurchase';
import { AccountContext, type Connection } from './useAccount';
import { useServerUrl } from './useServerUrl';

const getSessionQueryKey = (serverUrl: string | undefined) => ['sessionUserId', serverUrl];

function useConnection(): Connection | null {
  const core = useCore();
  const queryClient = useQueryClient();
  const { server, tokenStore } = usePlatform();
  const { serverUrl } = useServerUrl();

  return useMemo(() => {
    if (serverUrl === null) return null;
    const api = createApiClient({
      serverUrl,
      tokenStore,
      fetch: server.fetch,
      getTime: () => core.clock.now(),
      onSessionChange: (session) =>
        queryClient.setQueryData(getSessionQueryKey(serverUrl), session?.userId ?? null),
    });
    const engine = createSyncEngine(core, {
      api,
      anchorRecords: (storyId) => anchorRecords(core, storyId),
      onLimitReached: () => showToast({ message: FREE_LIMIT_MESSAGE }),
    });
    return { serverUrl, api, engine };
  }, [core, queryClient, server, serverUrl, tokenStore]);
}

/** Provides the account, and keeps it in sync while the user is signed in. */
export function SyncProvider({ children }: { children: ReactNode }) {
  const connection = useConnection();
  const { data: account = null, isLoading: isAccountLoading } = useLocalQuery({
    queryKey: ['syncAccount'],
    topics: ['sync'],
    queryFn: (core) => findSyncAccount(core.database),
  });
  // The iOS keychain outlives a reinstall, so a session counts only for the library's own account.
  const { data: sessionUserId, isLoading: isSessionLoading } = useQuery({
    queryKey: getSessionQueryKey(connection?.serverUrl),
    queryFn: async () => (await connection?.api.getSession())?.userId ?? null,
    enabled: account !== null,
  });

  const isLoading = isAccountLoading || isSessionLoading;
  const isSignedIn =
    account && account.serverUrl === connection?.serverUrl && account.userId === sessionUserId;
  const signedIn = isSignedIn ? { ...connection, account } : null;
  const expiredAccount = signedIn || isLoading ? null : account;
  const scheduler = useSyncScheduler(signedIn?.engine ?? null, {
    isOnline: useSystemState('isOnline'),
    isForeground: useSystemState('isForeground'),
  });
  useEntitlement(signedIn);

  return (
    <AccountContext value={{ isLoading, connection, signedIn, expiredAccount, ...scheduler }}>
      {children}
    </AccountContext>
  );
}
