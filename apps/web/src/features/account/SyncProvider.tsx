import { focusManager } from '@tanstack/react-query';
import type { SyncAccount } from '@tuckleaf/core/sync';
import { useSyncScheduler } from '@tuckleaf/state/sync/useSyncScheduler';
import { useEffect, useMemo, useSyncExternalStore, type ReactNode } from 'react';

import { SyncContext, useAccountService } from './useAccount';
import { useIsOnline } from './useIsOnline';

export function SyncProvider({ account, children }: { account: SyncAccount; children: ReactNode }) {
  const { engine } = useAccountService();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const { syncStatus, syncNow } = useSyncScheduler(engine, { isOnline, isForeground });

  // A window that stayed visible catches up when the user returns to it.
  useEffect(() => {
    if (!isOnline || !isForeground) return;
    window.addEventListener('focus', syncNow);
    return () => window.removeEventListener('focus', syncNow);
  }, [isOnline, isForeground, syncNow]);

  const state = useMemo(() => ({ account, syncStatus, syncNow }), [account, syncStatus, syncNow]);
  return <SyncContext value={state}>{children}</SyncContext>;
}
