import { hash } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import {
  FileError,
  type DirectoryScanner,
  type DirectoryWriter,
  type ExternalFile,
  type FileErrorCode,
  type FileStore,
} from '../src';

/** Runs `operation`, and maps a Node error to a `FileError`, with `missingCode` for ENOENT. */
async function mapErrors<Result>(
  missingCode: FileErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  const codes: Record<string, FileErrorCode> = {
    ENOENT: missingCode,
    EACCES: 'accessLost',
    ENOSPC: 'storageFull',
  };
  try {
    return await operation();
  } catch (cause) {
    const { code = '', message } = cause as NodeJS.ErrnoException;
    throw new FileError(codes[code] ?? 'inputOutput', message, { cause });
  }
}

/** Describes `filePath` as a picked file. The Node ports use absolute paths as URIs. */
export function describeFile(filePath: string): ExternalFile {
  return {
    uri: path.resolve(filePath),
    name: path.basename(filePath),
    size: statSync(filePath, { throwIfNoEntry: false })?.size ?? null,
    directoryUri: null,
  };
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  const resolvePath = (filePath: string) => path.join(rootDirectory, filePath);

  function runRead<Result>(filePath: string, read: (absolutePath: string) => Promise<Result>) {
    return mapErrors('notFound', () => read(resolvePath(filePath)));
  }

  function runWrite(
    filePath: string,
    write: (absolutePath: string) => Promise<void>,
    missingCode: FileErrorCode = 'notFound',
  ) {
    return mapErrors(missingCode, async () => {
      await fs.mkdir(path.dirname(resolvePath(filePath)), { recursive: true });
      await write(resolvePath(filePath));
    });
  }

  return {
    copyExternalFile: (source, filePath) =>
      runWrite(filePath, (target) => fs.copyFile(source.uri, target), 'accessLost'),
    computeSha256: (filePath) =>
      runRead(filePath, async (source) => hash('sha256', await fs.readFile(source))),
    getSize: (filePath) =>
      runRead(filePath, async (source) =>
        existsSync(source) ? (await fs.stat(source)).size : null,
      ),
    getUri: async (filePath) => resolvePath(filePath),
    listEntries: (directoryPath) =>
      runRead(directoryPath, async (directory) => {
        const names = existsSync(directory) ? await fs.readdir(directory) : [];
        return names.flatMap((name) => {
          const stats = statSync(path.join(directory, name), { throwIfNoEntry: false });
          if (!stats) return [];
          return {
            name,
            isDirectory: stats.isDirectory(),
            size: stats.size,
            modifiedAt: stats.mtime.getTime(),
          };
        });
      }),
    readBytes: (filePath) =>
      runRead(filePath, async (source) => new Uint8Array(await fs.readFile(source))),
    readText: (filePath) => runRead(filePath, (source) => fs.readFile(source, 'utf8')),
    writeBytes: (filePath, bytes) => runWrite(filePath, (target) => fs.writeFile(target, bytes)),
    writeText: (filePath, text) => runWrite(filePath, (target) => fs.writeFile(target, text)),
    appendText: (filePath, text) => runWrite(filePath, (target) => fs.appendFile(target, text)),
    moveFile: (sourcePath, destinationPath) =>
      runWrite(destinationPath, (target) => fs.rename(resolvePath(sourcePath), target)),
    removePath: (filePath) =>
      runRead(filePath, (target) => fs.rm(target, { recursive: true, force: true })),
  };
}

export const nodeDirectoryScanner: DirectoryScanner = {
  listFiles: (directoryUri) =>
    mapErrors('accessLost', async () => {
      const relativePaths = await fs.readdir(directoryUri, { recursive: true });
      return relativePaths.flatMap((relativePath) => {
        const uri = path.join(directoryUri, relativePath);
        const stats = statSync(uri);
        if (!stats.isFile()) return [];
        return {
          uri,
          name: path.basename(uri),
          directoryUri,
          relativePath: relativePath.split(path.sep).join('/'),
          size: stats.size,
          modifiedAt: stats.mtime.getTime(),
        };
      });
    }),
};

export const nodeDirectoryWriter: DirectoryWriter = {
  createFile: (directoryUri, fileName, sourceUri) =>
    mapErrors('accessLost', () =>
      fs.copyFile(sourceUri, path.join(directoryUri, fileName), fs.constants.COPYFILE_EXCL),
    ),
  removeFile: (file) => mapErrors('accessLost', () => fs.rm(file.uri)),
};
