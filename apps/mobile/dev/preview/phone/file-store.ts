import type { FileStore, StoredEntry } from '@tuckleaf/core';

import type { FileDatabase } from './file-database';
import { getFileUri } from './file-uri';
import type { SharedStorage } from './shared-storage';

export function createBrowserFileStore(
  files: FileDatabase,
  sharedStorage: SharedStorage,
  rootDirectory: string,
): FileStore {
  const resolvePath = (path: string) => (path === '' ? rootDirectory : `${rootDirectory}/${path}`);
  const readFile = (path: string) => files.readFile(resolvePath(path));
  const writeFile = (path: string, ...parts: BlobPart[]) =>
    files.writeFile(resolvePath(path), new Blob(parts));

  return {
    copyExternalFile: async (source, path) => writeFile(path, await sharedStorage.readFile(source)),

    async computeSha256(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await (await readFile(path)).arrayBuffer(),
      );
      return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
        '',
      );
    },

    getSize: async (path) => (await files.findFile(resolvePath(path)))?.content.size ?? null,
    getUri: (path) => getFileUri(files, resolvePath(path)),

    async listEntries(directoryPath) {
      const directory = resolvePath(directoryPath);
      const entries = new Map<string, StoredEntry>();
      for (const { path, content, modifiedAt } of await files.listFiles(directory)) {
        const [name = '', ...descendants] = path.slice(directory.length + 1).split('/');
        const isDirectory = descendants.length > 0;
        entries.set(name, { name, isDirectory, size: isDirectory ? 0 : content.size, modifiedAt });
      }
      return [...entries.values()];
    },

    readBytes: async (path) => new Uint8Array(await (await readFile(path)).arrayBuffer()),
    readText: async (path) => (await readFile(path)).text(),
    writeBytes: (path, bytes) => writeFile(path, bytes.slice()),
    writeText: (path, text) => writeFile(path, text),

    async appendText(path, text) {
      const existingFile = await files.findFile(resolvePath(path));
      await writeFile(path, existingFile?.content ?? '', text);
    },

    async moveFile(sourcePath, destinationPath) {
      await writeFile(destinationPath, await readFile(sourcePath));
      await files.removePath(resolvePath(sourcePath));
    },

    removePath: (path) => files.removePath(resolvePath(path)),
  };
}
