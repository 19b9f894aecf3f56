import type { SyncAccount } from '@tuckleaf/core/sync';
import type { SyncStatus } from '@tuckleaf/state/sync/useSyncScheduler';
import { useRequiredContext } from '@tuckleaf/state/useRequiredContext';
import { createContext } from 'react';
import { useStore } from 'zustand';

import type { AccountService, AccountState } from '../../services/account-service';

interface SyncState {
  account: SyncAccount;
  syncStatus: SyncStatus;
  syncNow: () => void;
}

export const AccountProvider = createContext<AccountService | null>(null);
export const SyncContext = createContext<SyncState | null>(null);

export function useAccountService(): AccountService {
  return useRequiredContext(AccountProvider, 'AccountProvider');
}

export function useAccountState(): AccountState {
  return useStore(useAccountService().store);
}

/** For the pages behind sign-in. */
export function useSyncState(): SyncState {
  return useRequiredContext(SyncContext, 'SyncContext');
}
