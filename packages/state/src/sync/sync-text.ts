import type { SyncAccount } from '@tuckleaf/core/sync';
import { formatCount, formatNumber, formatTimeAgo } from '@tuckleaf/domain/format';

import type { SyncStatus } from './useSyncScheduler';

type DisplayedSyncStatus = SyncStatus | 'waiting';

export const SYNC_STATUS_LABELS: Record<DisplayedSyncStatus, string> = {
  idle: 'Up to date',
  waiting: 'Waiting to sync',
  syncing: 'Syncing…',
  offline: 'Offline',
  storageFull: 'Not enough storage to sync',
  failed: "Couldn't sync. Try again.",
};

export function getDisplayedStatus(
  status: SyncStatus,
  { lastSyncAt }: SyncAccount,
  unsentCount: number,
): DisplayedSyncStatus {
  return status === 'idle' && (unsentCount > 0 || lastSyncAt === null) ? 'waiting' : status;
}

export function formatSyncedCount({ storyLimit }: SyncAccount, syncedStoryCount: number): string {
  const count = formatNumber(syncedStoryCount);
  return storyLimit === null ? count : `${count} / ${formatNumber(storyLimit)}`;
}

export function describeLastSync({ lastSyncAt }: SyncAccount, now: number): string {
  return `Last sync: ${lastSyncAt === null ? 'not yet' : formatTimeAgo(lastSyncAt, now)}`;
}

export function describeUnsentChanges(unsentCount: number): string {
  return `${formatCount(unsentCount, 'change')} saved on this device, not sent yet`;
}

export function describeRefusedChanges(refusedCount: number): string {
  return `The server didn't accept ${formatCount(refusedCount, 'change')}. Your account may be full: turn sync off for a story to make room. Nothing on this device is lost.`;
}
