import type { Timestamp } from '@tuckleaf/domain';

export type FileErrorCode = 'notFound' | 'accessLost' | 'storageFull' | 'inputOutput';

/** The only error that a file port rejects with. */
export class FileError extends Error {
  override readonly name = 'FileError';
  readonly code: FileErrorCode;

  constructor(code: FileErrorCode, message: string, options?: { cause: unknown }) {
    super(message, options);
    this.code = code;
  }
}

/** A file of the user's, outside the app's storage. Its URIs are opaque outside the adapters. */
export interface ExternalFile {
  uri: string;
  name: string;
  /** In bytes; `null` when the system does not report it. */
  size: number | null;
  /** The picked directory that grants access to the file, if it was found in one. */
  directoryUri: string | null;
}

export interface DirectoryFile extends ExternalFile {
  /** The path below the picked directory, with `/` separators. It is stable across launches. */
  relativePath: string;
  size: number;
  modifiedAt: Timestamp;
}

export interface StoredEntry {
  name: string;
  isDirectory: boolean;
  size: number;
  modifiedAt: Timestamp;
}

/**
 * One directory of the app's own storage. Paths are relative to it, because iOS moves the app's
 * container. A write creates missing parent directories and replaces an existing file.
 *
 * In the phone's `libraryFiles`, a write is on the disk, directory entries included, when its
 * promise resolves. A later commit can therefore rely on it after a power cut.
 */
export interface FileStore {
  /** Copies `source` to `path`, and never changes or removes `source`. */
  copyExternalFile(source: ExternalFile, path: string): Promise<void>;
  /** Returns the lower-case hexadecimal SHA-256, computed outside the JavaScript thread. */
  computeSha256(path: string): Promise<string>;
  /** Returns the size in bytes, or `null` if `path` does not exist. */
  getSize(path: string): Promise<number | null>;
  /** Returns a URI for an image, a save dialog, `copyExternalFile` or a `DirectoryWriter`. */
  getUri(path: string): Promise<string>;
  /** Returns the direct children, or `[]` if `directoryPath` does not exist. */
  listEntries(directoryPath: string): Promise<StoredEntry[]>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
}

export interface DirectoryScanner {
  /**
   * Lists the files of a picked directory and its subdirectories without reading them. Rejects
   * with `accessLost` when the directory cannot be read, and never reports that as an empty list.
   */
  listFiles(directoryUri: string): Promise<DirectoryFile[]>;
}

export interface DirectoryWriter {
  /**
   * Copies `sourceUri` to `fileName`, which must not exist, in a picked directory. The copy is
   * flushed to the disk as far as the directory's provider allows.
   */
  createFile(directoryUri: string, fileName: string, sourceUri: string): Promise<void>;
  removeFile(file: ExternalFile): Promise<void>;
}
