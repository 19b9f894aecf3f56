import type { DirectoryFile, DirectoryScanner, DirectoryWriter } from '@tuckleaf/core';

import type { ExternalStorage } from './external-storage';
import { mapFileErrors } from './file-errors';

export function createDirectoryScanner(storage: ExternalStorage): DirectoryScanner {
  async function listFiles(directoryUri: string): Promise<DirectoryFile[]> {
    const files: DirectoryFile[] = [];

    async function collectFiles(subdirectoryUri: string | null, pathPrefix: string) {
      const entries = await storage.listEntries(directoryUri, subdirectoryUri);
      for (const { isDirectory, ...entry } of entries) {
        const relativePath = pathPrefix + entry.name;
        if (!isDirectory) {
          files.push({ ...entry, directoryUri, relativePath });
        } else if (!entry.name.startsWith('.')) {
          // Hidden directories are skipped because the system denies access to some, like `.Trash`.
          await collectFiles(entry.uri, `${relativePath}/`);
        }
      }
    }

    await collectFiles(null, '');
    return files;
  }

  return {
    listFiles: (directoryUri) => mapFileErrors('accessLost', () => listFiles(directoryUri)),
  };
}

export function createDirectoryWriter(storage: ExternalStorage): DirectoryWriter {
  return {
    createFile: (directoryUri, fileName, sourceUri) =>
      mapFileErrors('accessLost', () => storage.createFile(directoryUri, fileName, sourceUri)),
    removeFile: (file) => mapFileErrors('accessLost', () => storage.removeFile(file)),
  };
}
