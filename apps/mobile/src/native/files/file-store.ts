import { exists, hash, mkdir, moveFile, unlink } from '@dr.pogodin/react-native-fs';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { FileErrorCode, FileStore } from '@tuckleaf/core';
import { FileSystem, Util } from 'react-native-file-access';

import type { ExternalStorage } from './external-storage';
import { mapFileErrors } from './file-errors';
import { encodeFileUri } from './file-uri';
import { appendFileBytes, getFileSize, listDirectory, readFileBytes } from './local-files';

async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

export function createNativeFileStore(
  rootDirectory: string,
  externalStorage: ExternalStorage,
): FileStore {
  const resolvePath = (path: string) => `${rootDirectory}/${path}`;

  function runOperation<Result>(
    path: string,
    operation: (absolutePath: string) => Promise<Result>,
  ) {
    return mapFileErrors('notFound', () => operation(resolvePath(path)));
  }

  function runWrite(
    path: string,
    write: (absolutePath: string) => Promise<void>,
    unreachableCode: FileErrorCode = 'notFound',
  ) {
    return mapFileErrors(unreachableCode, async () => {
      await mkdir(Util.dirname(resolvePath(path)));
      await write(resolvePath(path));
    });
  }

  // `FileSystem.writeFile` creates every file: on iOS, react-native-fs reports a full disk as ENOENT.
  return {
    copyExternalFile: (source, path) =>
      runWrite(
        path,
        async (target) => {
          await removeIfPresent(target);
          await externalStorage.copyFile(source, target);
        },
        'accessLost',
      ),
    computeSha256: (path) => runOperation(path, (source) => hash(source, 'sha256')),
    getSize: (path) => runOperation(path, getFileSize),
    getUri: (path) => Promise.resolve(encodeFileUri(resolvePath(path))),
    listEntries: (path) =>
      runOperation(path, async (directory) =>
        (await exists(directory)) ? listDirectory(directory) : [],
      ),
    readBytes: (path) => runOperation(path, readFileBytes),
    readText: async (path) => utf8toStringLoose(await runOperation(path, readFileBytes)),
    writeBytes: (path, bytes) =>
      runWrite(path, async (target) => {
        await FileSystem.writeFile(target, '');
        await appendFileBytes(target, bytes);
      }),
    writeText: (path, text) => runWrite(path, (target) => FileSystem.writeFile(target, text)),
    appendText: (path, text) =>
      runWrite(path, async (target) => {
        if (await exists(target)) await appendFileBytes(target, utf8fromStringLoose(text));
        else await FileSystem.writeFile(target, text);
      }),
    moveFile: (sourcePath, destinationPath) =>
      runWrite(destinationPath, async (target) => {
        // iOS refuses to move onto an existing file.
        if (await exists(resolvePath(sourcePath))) await removeIfPresent(target);
        await moveFile(resolvePath(sourcePath), target);
      }),
    removePath: (path) => runOperation(path, removeIfPresent),
  };
}
