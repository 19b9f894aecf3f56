import { QueryClient, queryOptions, useMutation } from '@tanstack/react-query';

import type { PageDescription } from '../messages/replies';
import type { PopupRequest } from '../messages/requests';
import type { TabRequest } from '../messages/tab-requests';
import { sendToBackground, sendToTab } from '../messages/transport';

/** The page keeps loading, tracking and syncing while the popup is open. */
const REFETCH_INTERVAL_MS = 1_000;

/** Every query and mutation is a message within the browser, so it also runs offline. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchInterval: REFETCH_INTERVAL_MS },
    mutations: { networkMode: 'always' },
  },
});

export async function sendToActiveTab<Request extends TabRequest>(request: Request) {
  const [tab] = await chrome.tabs.query({ active: true, currentWindow: true });
  if (tab?.id === undefined) throw new Error('The current window has no active tab');
  return sendToTab(tab.id, request);
}

/** Sends a request that changes something, and resolves once the popup shows the result. */
export async function sendCommand(request: PopupRequest): Promise<void> {
  await sendToBackground(request);
  await queryClient.invalidateQueries();
}

export function useCommand() {
  return useMutation({ mutationFn: sendCommand });
}

export async function savePosition({ isOverride }: { isOverride: boolean }): Promise<void> {
  await sendToActiveTab({ type: 'savePosition', isOverride });
  await queryClient.invalidateQueries();
}

export const overviewQuery = queryOptions({
  queryKey: ['overview'],
  queryFn: () => sendToBackground({ type: 'getOverview' }),
});

export const pageQuery = queryOptions({
  queryKey: ['page'],
  // A tab outside the archive has no content script, so the message is rejected.
  queryFn: () =>
    sendToActiveTab({ type: 'describePage' }).catch((): PageDescription => ({ kind: 'other' })),
});

export function createWorkStateQuery(workId: string) {
  return queryOptions({
    queryKey: ['workState', workId],
    queryFn: () => sendToBackground({ type: 'getWorkState', workId }),
  });
}
