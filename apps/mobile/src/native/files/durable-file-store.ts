import type { FileStore } from '@tuckleaf/core';
import { Util } from 'react-native-file-access';

import { getDiskFlush } from '../specs/NativeDiskFlush';
import type { ExternalStorage } from './external-storage';
import { mapFileErrors } from './file-errors';
import { createNativeFileStore } from './file-store';

function flushPaths(absolutePaths: string[]): Promise<void> {
  return mapFileErrors('notFound', () => getDiskFlush().flushPaths(absolutePaths));
}

/** A store whose every change is on the disk when its promise resolves. */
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
    await flushPaths([...writtenPaths.reverse(), Util.dirname(rootDirectory)]);
  }

  const flushRemoval = (path: string) => flushPaths([Util.dirname(`${rootDirectory}/${path}`)]);

  return {
    ...store,
    copyExternalFile: (source, path) => flushWrite(path, store.copyExternalFile(source, path)),
    writeBytes: (path, bytes) => flushWrite(path, store.writeBytes(path, bytes)),
    writeText: (path, text) => flushWrite(path, store.writeText(path, text)),
    appendText: (path, text) => flushWrite(path, store.appendText(path, text)),
    async moveFile(sourcePath, destinationPath) {
      await flushWrite(destinationPath, store.moveFile(sourcePath, destinationPath));
      await flushRemoval(sourcePath);
    },
    async removePath(path) {
      // The parent of a missing path can be missing too.
      if ((await store.getSize(path)) === null) return;
      await store.removePath(path);
      await flushRemoval(path);
    },
  };
}
