import { ApiError, type AccountDetails } from '@tuckleaf/api-client';
import { v4 as createUuid } from 'uuid';

import type { RecordContext } from '../context';
import type { SqlReader } from '../database/database';
import {
  findSyncAccount,
  getSyncCounts,
  removeSyncAccount,
  saveSyncAccount,
  type SyncAccount,
} from './account-repository';

export async function requireSyncAccount(reader: SqlReader): Promise<SyncAccount> {
  const account = await findSyncAccount(reader);
  if (!account) throw new ApiError('signed_out', 'The library is not linked to an account');
  return account;
}

/** Call it after each sign-in. The outbox of any other account is discarded, and never sent. */
export function linkAccount(
  { database }: RecordContext,
  serverUrl: string,
  details: AccountDetails,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const identity = { ...details, serverUrl, clientId: createUuid() };
    const previous = await findSyncAccount(transaction);
    if (previous?.serverUrl === serverUrl && previous.userId === details.userId) {
      await saveSyncAccount(transaction, { ...previous, ...identity });
      return;
    }
    await removeSyncAccount(transaction);
    const { storyCount } = await getSyncCounts(transaction);
    await saveSyncAccount(transaction, {
      ...identity,
      cursor: 0,
      lastSyncAt: null,
      includesNewImports: false,
      isOfferPending: storyCount > 0,
    });
  });
}

/** Makes every story local-only, for Sign out and Delete account. It removes no record. */
export function unlinkAccount({ database }: RecordContext): Promise<void> {
  return database.runTransaction(removeSyncAccount);
}

/** Stores the tier and the limit, unless another account has been linked meanwhile. */
export function saveAccountDetails(
  { database }: RecordContext,
  details: AccountDetails,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const account = await findSyncAccount(transaction);
    if (account?.userId === details.userId) {
      await saveSyncAccount(transaction, { ...account, ...details });
    }
  });
}

export function setIncludesNewImports(
  { database }: RecordContext,
  includesNewImports: boolean,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const account = await requireSyncAccount(transaction);
    await saveSyncAccount(transaction, { ...account, includesNewImports });
  });
}
