import type { ApiClient } from '@tuckleaf/api-client';
import type { SyncAccount, SyncEngine } from '@tuckleaf/core/sync';
import type { SyncStatus } from '@tuckleaf/state/sync/useSyncScheduler';
import { useRequiredContext } from '@tuckleaf/state/useRequiredContext';
import { createContext } from 'react';

export interface Connection {
  serverUrl: string;
  api: ApiClient;
  engine: SyncEngine;
}

export interface SignedInState extends Connection {
  account: SyncAccount;
}

export interface AccountState {
  isLoading: boolean;
  /** `null` until there is a server address. */
  connection: Connection | null;
  signedIn: SignedInState | null;
  /** The account whose session has ended. Its outbox waits for the next sign-in. */
  expiredAccount: SyncAccount | null;
  syncStatus: SyncStatus;
  syncNow: () => void;
}

export const AccountContext = createContext<AccountState | null>(null);

export function useAccount(): AccountState {
  return useRequiredContext(AccountContext, 'AccountContext');
}
