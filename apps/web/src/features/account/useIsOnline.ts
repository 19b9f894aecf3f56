import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// React Query assumes a connection at start, and would miss the first reconnection.
onlineManager.setOnline(navigator.onLine);

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
