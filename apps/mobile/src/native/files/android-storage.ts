import type { ExternalFile } from '@tuckleaf/core';
import { FileSystem } from 'react-native-file-access';

import { getDocumentAccess } from '../specs/NativeDocumentAccess';
import type { ExternalStorage } from './external-storage';
import { decodeFileUri, getLastSegment } from './file-uri';
import { updatePersistedGrants } from './uri-grants';

const isContentUri = (uri: string) => uri.startsWith('content://');

async function describeIncomingFile(uri: string): Promise<ExternalFile> {
  // A provider can serve a file's content and still refuse to describe it. An unknown size is 0.
  const stats = await FileSystem.stat(uri).catch(() => null);
  return {
    uri,
    name: stats?.filename ?? getLastSegment(uri),
    size: stats?.size || null,
    directoryUri: null,
  };
}

/** The Storage Access Framework: files and directories are `content://` URIs. */
export const androidStorage: ExternalStorage = {
  // `requestLongTermAccess` would persist a grant for every file, whatever the system's limit.
  pickOptions: { mode: 'open' },

  async keepPickedFiles(files) {
    await updatePersistedGrants(files.map(({ uri }) => uri));
    return files;
  },

  async keepPickedDirectory({ uri }) {
    // Frees a grant for the next directory.
    await updatePersistedGrants([]);
    return { uri, name: (await FileSystem.stat(uri)).filename };
  },

  async takeIncomingFiles() {
    const uris = await getDocumentAccess().takeIncomingUris();
    return Promise.all(uris.filter(isContentUri).map(describeIncomingFile));
  },

  listEntries: (directoryUri, subdirectoryUri) =>
    getDocumentAccess().listDocuments(directoryUri, subdirectoryUri),

  copyFile: ({ uri }, destinationPath) => FileSystem.cp(uri, destinationPath),

  createFile: (directoryUri, fileName, sourceUri) =>
    getDocumentAccess().createDocument(directoryUri, fileName, decodeFileUri(sourceUri)),

  removeFile: (file) => FileSystem.unlink(file.uri),
};
