import {
  DocumentDirectoryPath,
  exists,
  moveFile,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { FileError, type ExternalFile } from '@tuckleaf/core';
import { Util } from 'react-native-file-access';
import { v4 as createUuid } from 'uuid';

import { getCoordinatedFiles } from '../specs/NativeCoordinatedFiles';
import { getDiskFlush } from '../specs/NativeDiskFlush';
import type { ExternalStorage } from './external-storage';
import { decodeFileUri, encodeFileUri, getLastSegment } from './file-uri';
import { listDirectory } from './local-files';

/** A file that is only in iCloud can be listed as `.Name.epub.icloud`. */
const ICLOUD_PLACEHOLDER = /^\.(.+)\.icloud$/;
/** Every opened file is copied here, because Info.plist declines to open documents in place. */
const OPENED_FILES_DIRECTORY = `${DocumentDirectoryPath}/Inbox`;
const INBOX_PATH = /^\/(Documents\/Inbox|tmp\/[^/]+-Inbox)\//;

async function openDirectory(bookmark: string): Promise<string> {
  try {
    return await getCoordinatedFiles().openBookmark(bookmark);
  } catch (cause) {
    throw new FileError('accessLost', "The directory's bookmark no longer resolves", { cause });
  }
}

async function resolvePath({ uri, directoryUri }: ExternalFile): Promise<string> {
  return directoryUri === null ? decodeFileUri(uri) : (await openDirectory(directoryUri)) + uri;
}

/**
 * iOS puts its copy of an opened file in an inbox that it never empties, and that of a picked file
 * in one that it empties after about a minute. The rest of `tmp` is kept while the app runs.
 */
async function moveOutOfInbox(file: ExternalFile): Promise<ExternalFile> {
  const path = decodeFileUri(file.uri);
  const containerPath = Util.dirname(DocumentDirectoryPath);
  // `path` may have a `/private` prefix that `containerPath` lacks.
  const [, containedPath = ''] = path.split(containerPath);
  if (!INBOX_PATH.test(containedPath)) return file;
  const temporaryPath = `${TemporaryDirectoryPath}/${createUuid()}`;
  return moveFile(path, temporaryPath).then(
    () => ({ ...file, uri: encodeFileUri(temporaryPath) }),
    () => file,
  );
}

/**
 * A directory's URI is its bookmark, because its path can change between launches. A file in it has
 * the path below it as its URI, with a leading slash. Any other file has a `file://` URI.
 */
export const iosStorage: ExternalStorage = {
  // The system downloads the file if needed, and gives the app a copy in `tmp`.
  pickOptions: { mode: 'import' },

  keepPickedFiles: (files) => Promise.all(files.map(moveOutOfInbox)),

  keepPickedDirectory: ({ uri, bookmark }) =>
    Promise.resolve({ uri: bookmark, name: getLastSegment(uri) }),

  async takeIncomingFiles() {
    if (!(await exists(OPENED_FILES_DIRECTORY))) return [];
    const files = (await listDirectory(OPENED_FILES_DIRECTORY)).map(({ name, size }) => ({
      uri: encodeFileUri(`${OPENED_FILES_DIRECTORY}/${name}`),
      name,
      size,
      directoryUri: null,
    }));
    return Promise.all(files.map(moveOutOfInbox));
  },

  async listEntries(directoryUri, subdirectoryUri) {
    const parentUri = subdirectoryUri ?? '';
    const entries = await listDirectory((await openDirectory(directoryUri)) + parentUri);
    return entries.map((entry) => {
      const name = entry.name.replace(ICLOUD_PLACEHOLDER, '$1');
      return { ...entry, name, uri: `${parentUri}/${name}` };
    });
  },

  async copyFile(source, destinationPath) {
    await getCoordinatedFiles().duplicateFile(await resolvePath(source), destinationPath);
  },

  async createFile(directoryUri, fileName, sourceUri) {
    const directoryPath = await openDirectory(directoryUri);
    const destinationPath = `${directoryPath}/${fileName}`;
    await getCoordinatedFiles().duplicateFile(decodeFileUri(sourceUri), destinationPath);
    await getDiskFlush().flushPaths([destinationPath, directoryPath]);
  },

  async removeFile(file) {
    await getCoordinatedFiles().removeFile(await resolvePath(file));
  },
};
