import {
  FileError,
  type DirectoryScanner,
  type DirectoryWriter,
  type ExternalFile,
} from '@tuckleaf/core';

import type { KeyValueStore } from '../../../src/platform/ports';
import type { FileDatabase } from './file-database';
import { getFilePath } from './file-uri';

/** The directories that the simulated picker offers. A directory's URI is its name. */
export const DIRECTORY_NAMES = ['Downloads', 'Backups'] as const;
export type DirectoryName = (typeof DIRECTORY_NAMES)[number];

/** The simulated device's storage outside the app. */
export interface SharedStorage extends DirectoryScanner, DirectoryWriter {
  readFile(file: ExternalFile): Promise<Blob>;
  /** Stores picked or opened files, so that they stay readable after a reload. */
  addDocuments(documents: File[]): Promise<ExternalFile[]>;
  grantAccess(directory: DirectoryName): void;
  revokeAccess(directory: DirectoryName): void;
}

const getAccessKey = (directoryUri: string) => `directory-access/${directoryUri}`;

export function createSharedStorage(files: FileDatabase, grants: KeyValueStore): SharedStorage {
  function assertAccess(directoryUri: string | null): void {
    if (directoryUri !== null && grants.getString(getAccessKey(directoryUri)) === undefined) {
      throw new FileError('accessLost', `No access to ${directoryUri}`);
    }
  }

  async function addDocument(file: File): Promise<ExternalFile> {
    const uri = `Documents/${crypto.randomUUID()}`;
    await files.writeFile(uri, file);
    return { uri, name: file.name, size: file.size, directoryUri: null };
  }

  return {
    async listFiles(directoryUri) {
      assertAccess(directoryUri);
      return (await files.listFiles(directoryUri)).map(({ path, content, modifiedAt }) => ({
        uri: path,
        name: path.slice(path.lastIndexOf('/') + 1),
        directoryUri,
        relativePath: path.slice(directoryUri.length + 1),
        size: content.size,
        modifiedAt,
      }));
    },

    async createFile(directoryUri, fileName, sourceUri) {
      assertAccess(directoryUri);
      const path = `${directoryUri}/${fileName}`;
      if (await files.findFile(path)) throw new FileError('inputOutput', `${path} already exists`);
      await files.writeFile(path, await files.readFile(getFilePath(sourceUri)));
    },

    async removeFile(file) {
      assertAccess(file.directoryUri);
      await files.removePath(file.uri);
    },

    async readFile(file) {
      assertAccess(file.directoryUri);
      return files.readFile(getFilePath(file.uri), 'accessLost');
    },

    addDocuments: (documents) => Promise.all(documents.map(addDocument)),

    grantAccess: (directory) => grants.setString(getAccessKey(directory), 'granted'),
    revokeAccess: (directory) => grants.removeKey(getAccessKey(directory)),
  };
}
