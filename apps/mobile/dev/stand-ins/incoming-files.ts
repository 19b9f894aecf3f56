import type { ExternalFile } from '@tuckleaf/core';

import type { IncomingFiles } from '../../src/platform/ports';

interface IncomingFileQueue extends IncomingFiles {
  addFile: (file: ExternalFile) => void;
}

/** Holds the files that arrive before the app subscribes, and delivers each of them once. */
export function createIncomingFileQueue(): IncomingFileQueue {
  const listeners = new Set<(file: ExternalFile) => void>();
  const pendingFiles: ExternalFile[] = [];

  return {
    addFile(file) {
      if (listeners.size === 0) pendingFiles.push(file);
      for (const listener of listeners) listener(file);
    },
    subscribe(listener) {
      listeners.add(listener);
      for (const file of pendingFiles.splice(0)) listener(file);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
