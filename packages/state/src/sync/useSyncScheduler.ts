import { useQuery, useQueryClient } from '@tanstack/react-query';
import { ApiError, isApiError, isTransientError } from '@tuckleaf/api-client';
import { isStorageFullError } from '@tuckleaf/core';
import type { SyncEngine } from '@tuckleaf/core/sync';
import { useCallback, useEffect, useRef } from 'react';

import { useCore } from '../useCore';

export type SyncStatus = 'idle' | 'syncing' | 'offline' | 'storageFull' | 'failed';

const queryKey = ['synchronization'];
/** Edits made within this time of the first one share a request. */
const FLUSH_DELAY_MS = 2_000;
const PULL_INTERVAL_MS = 5 * 60_000;
const FIRST_RETRY_DELAY_MS = 1_000;

function getRetryDelay(failureCount: number, error: Error): number {
  const requestedSeconds = error instanceof ApiError ? (error.reply?.retryAfterSeconds ?? 0) : 0;
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, PULL_INTERVAL_MS);
  return Math.max(backoffMs, requestedSeconds * 1_000);
}

function getSyncStatus(isOnline: boolean, isFetching: boolean, failure: Error | null): SyncStatus {
  if (!isOnline || isApiError(failure, 'offline')) return 'offline';
  if (failure) return isStorageFullError(failure) ? 'storageFull' : 'failed';
  return isFetching ? 'syncing' : 'idle';
}

/** Syncs at launch, on foreground and on reconnect, and flushes after edits. `null` stops it. */
export function useSyncScheduler(
  engine: SyncEngine | null,
  { isOnline, isForeground }: { isOnline: boolean; isForeground: boolean },
) {
  const { database } = useCore();
  const queryClient = useQueryClient();
  const isActive = engine !== null && isOnline;
  const needsPull = useRef(false);

  const { refetch, isFetching, failureReason } = useQuery({
    queryKey,
    async queryFn() {
      const isFullSync = needsPull.current;
      needsPull.current = false;
      try {
        await (isFullSync ? engine?.synchronize() : engine?.flushOutbox());
      } catch (error) {
        if (isFullSync) needsPull.current = true;
        throw error;
      }
      return null;
    },
    enabled: false,
    // React Query interrupts the backoff for `refetch` only if the query has data.
    initialData: null,
    retry: (_, error) => isTransientError(error),
    retryDelay: getRetryDelay,
  });

  const syncNow = useCallback(() => {
    needsPull.current = true;
    void refetch();
  }, [refetch]);

  useEffect(() => {
    if (!isActive) void queryClient.cancelQueries({ queryKey });
    if (!isActive || !isForeground) return;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    function syncPeriodically() {
      syncNow();
      timeoutId = setTimeout(syncPeriodically, PULL_INTERVAL_MS);
    }

    syncPeriodically();
    return () => clearTimeout(timeoutId);
  }, [isActive, isForeground, syncNow, queryClient]);

  useEffect(() => {
    if (!isActive) return;
    let timeoutId: ReturnType<typeof setTimeout> | undefined;

    async function flushOutbox() {
      timeoutId = undefined;
      // A run in progress may have read the outbox already, so another one follows it.
      if (queryClient.isFetching({ queryKey }) > 0) await refetch({ cancelRefetch: false });
      // A failed run commits too, and must not restart itself.
      if (queryClient.getQueryState(queryKey)?.status === 'success') {
        await refetch({ cancelRefetch: false });
      }
    }

    // Timers stop in the background, so edits are sent at once there.
    if (!isForeground) void flushOutbox();
    const unsubscribe = database.subscribe((topics) => {
      if (!topics.has('sync')) return;
      if (isForeground) timeoutId ??= setTimeout(() => void flushOutbox(), FLUSH_DELAY_MS);
      else void flushOutbox();
    });
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [isActive, isForeground, database, queryClient, refetch]);

  return { syncStatus: getSyncStatus(isOnline, isFetching, failureReason), syncNow };
}
