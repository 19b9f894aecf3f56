import { ApiError, type ApiClient, type SyncApi } from '@tuckleaf/api-client';

import type { RecordContext } from '../context';
import type { Transaction } from '../database/database';
import { requireSyncAccount } from './account';
import type { SyncAccount } from './account-repository';

export interface DeviceIdentity {
  deviceId: string;
  /**
   * Sent with a position. It names the sign-in too, because a device id survives a reinstall, and
   * a position from before one must be restored like any other device's.
   */
  syncedDeviceId: string;
}

/** One pass of the engine, bound to the sign-in that was current when it started. */
export interface SyncRun {
  api: SyncApi;
  device: DeviceIdentity;
  /** The most records in one request. */
  requestSizes: { push: number; pull: number };
  /** Rejects with `signed_out` once that sign-in has ended, so a late reply writes nothing. */
  runTransaction<Result>(
    work: (transaction: Transaction, account: SyncAccount) => Promise<Result>,
  ): Promise<Result>;
  /** The stories that were queued again because the server lacked a part of them. */
  requeuedStoryIds: Set<string>;
  /** The server has changes that this device has not pulled. */
  isBehind: boolean;
  isLimitReached: boolean;
}

export function createSyncRun(
  { database, deviceId }: RecordContext,
  api: ApiClient,
  { userId, clientId }: SyncAccount,
  requestSizes: SyncRun['requestSizes'],
): SyncRun {
  return {
    api: api.getSyncApi({ userId, clientId }),
    device: { deviceId, syncedDeviceId: `${deviceId}/${clientId}` },
    requestSizes,
    runTransaction: (work) =>
      database.runTransaction(async (transaction) => {
        const account = await requireSyncAccount(transaction);
        if (account.clientId !== clientId) {
          throw new ApiError('signed_out', `The sign-in with clientId ${clientId} has ended`);
        }
        return work(transaction, account);
      }),
    requeuedStoryIds: new Set(),
    isBehind: false,
    isLimitReached: false,
  };
}
