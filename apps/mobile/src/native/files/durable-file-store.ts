import type { FileStore } from '@tuckleaf/core';
import { Util } from 'react-native-file-access';

import { getDiskFlush } from '../specs/NativeDiskFlush';
import type { ExternalStorage } from './external-storage';
import { mapFileErrors } from './file-errors';
import { createNativeFileStore } from './file-store';

/** A store whose every write is on the disk when its promise resolves. */
export function createDurableFileStore(
  rootDirectory: string,
  externalStorage: ExternalStorage,
): FileStore {
  const store = createNativeFileStore(rootDirectory, externalStorage);

  /** Also flushes the entry of each directory that `write` can have created, the root included. */
  async function flushWrite(path: string, write: Promise<void>): Promise<void> {
    await write;
    const segments = [rootDirectory, ...path.split('/')];
    const writtenPaths = segments.map((_, index) => segments.slice(0, index + 1).join('/'));
    const changedPaths = [...writtenPaths.reverse(), Util.dirname(rootDirectory)];
    await mapFileErrors('notFound', () => getDiskFlush().flushPaths(changedPaths));
  }

  return {
    ...store,
    copyExternalFile: (source, path) => flushWrite(path, store.copyExternalFile(source, path)),
    writeBytes: (path, bytes) => flushWrite(path, store.writeBytes(path, bytes)),
    writeText: (path, text) => flushWrite(path, store.writeText(path, text)),
    appendText: (path, text) => flushWrite(path, store.appendText(path, text)),
    moveFile: (sourcePath, path) => flushWrite(path, store.moveFile(sourcePath, path)),
  };
}
