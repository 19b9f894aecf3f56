import { FileError, type FileErrorCode } from '@tuckleaf/core';
import { openDB, type DBSchema } from 'idb';

interface FileRecord {
  path: string;
  content: Blob;
  modifiedAt: number;
}

interface FileSchema extends DBSchema {
  files: { key: string; value: FileRecord };
}

export type FileDatabase = Awaited<ReturnType<typeof openFileDatabase>>;

const getDescendantRange = (directoryPath: string) =>
  IDBKeyRange.bound(`${directoryPath}/`, `${directoryPath}/\uffff`);

/** Opens one simulated device's disk. A directory exists while a file's path starts with it. */
export async function openFileDatabase(name: string) {
  const database = await openDB<FileSchema>(name, 1, {
    upgrade(newDatabase) {
      newDatabase.createObjectStore('files', { keyPath: 'path' });
    },
  });

  return {
    findFile: (path: string) => database.get('files', path),
    listFiles: (directoryPath: string) =>
      database.getAll('files', getDescendantRange(directoryPath)),

    async readFile(path: string, missingCode: FileErrorCode = 'notFound'): Promise<Blob> {
      const record = await database.get('files', path);
      if (!record) throw new FileError(missingCode, `No file at ${path}`);
      return record.content;
    },

    async writeFile(path: string, content: Blob): Promise<void> {
      try {
        await database.put('files', { path, content, modifiedAt: Date.now() });
      } catch (cause) {
        const isFull = cause instanceof Error && cause.name === 'QuotaExceededError';
        throw new FileError(isFull ? 'storageFull' : 'inputOutput', `Cannot write ${path}`, {
          cause,
        });
      }
    },

    async removePath(path: string): Promise<void> {
      await database.delete('files', path);
      await database.delete('files', getDescendantRange(path));
    },
  };
}
