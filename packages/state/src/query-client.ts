import { MutationCache, QueryClient } from '@tanstack/react-query';
import { isStorageFullError, type ChangeTopic } from '@tuckleaf/core';

import { showToast } from './toast-store';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: readonly ChangeTopic[] };
    /** `errorMessage: null` means that the caller displays the error itself. */
    mutationMeta: { errorMessage?: string | null };
  }
}

export function showErrorToast(error: unknown, message = "Couldn't save that. Try again."): void {
  showToast({
    message: isStorageFullError(error)
      ? 'Not enough storage. Free up some space and try again.'
      : message,
  });
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // The default network mode would pause local reads and writes while the device is offline.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, { meta }) {
        if (meta?.errorMessage !== null) showErrorToast(error, meta?.errorMessage);
      },
    }),
  });
}
