import type { DirectoryWriter, ExternalFile, StoredEntry } from '@tuckleaf/core';

export interface ExternalEntry extends StoredEntry {
  uri: string;
}

/** One system's access to files outside the app's storage. It rejects with native errors. */
export interface ExternalStorage extends DirectoryWriter {
  pickMode: 'import' | 'open';
  /** Returns `files` with URIs that stay readable in the import queue, after a restart too. */
  keepPickedFiles(files: ExternalFile[]): Promise<ExternalFile[]>;
  keepPickedDirectory(picked: {
    uri: string;
    bookmark: string;
  }): Promise<{ uri: string; name: string }>;
  /** Returns `null` if `url`, which another app has opened with Tuckleaf, is not a document. */
  receiveFile(url: string): Promise<ExternalFile | null>;
  /** Lists a picked directory, or the subdirectory that an earlier entry's `uri` names. */
  listEntries(directoryUri: string, subdirectoryUri: string | null): Promise<ExternalEntry[]>;
  /** `destinationPath` is absolute, and must not exist. */
  copyFile(source: ExternalFile, destinationPath: string): Promise<void>;
}
