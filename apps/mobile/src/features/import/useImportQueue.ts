import type { ImportErrorCode } from '@tuckleaf/core/imports';
import { useRequiredContext } from '@tuckleaf/state/useRequiredContext';
import { createContext } from 'react';

interface ImportQueue {
  /** Why the queue is paused, or `null` if it is running or empty. */
  pauseError: ImportErrorCode | null;
  resume: () => void;
}

export const ImportQueueContext = createContext<ImportQueue | null>(null);

export function useImportQueue(): ImportQueue {
  return useRequiredContext(ImportQueueContext, 'ImportQueueContext');
}
