import type { ExternalFile } from '@tuckleaf/core';

import type { IncomingFiles } from '../../src/platform/ports';

interface IncomingFileQueue extends IncomingFiles {
  addFiles: (files: ExternalFile[]) => void;
}

/** Holds the files that arrive before the app subscribes, and delivers each of them once. */
export function createIncomingFileQueue(): IncomingFileQueue {
  const listeners = new Set<(files: ExternalFile[]) => void>();
  const pendingFiles: ExternalFile[] = [];

  return {
    addFiles(files) {
      if (listeners.size === 0) pendingFiles.push(...files);
      for (const listener of listeners) listener(files);
    },
    subscribe(listener) {
      listeners.add(listener);
      if (pendingFiles.length > 0) listener(pendingFiles.splice(0));
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
