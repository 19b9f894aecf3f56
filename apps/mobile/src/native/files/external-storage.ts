import type { DirectoryWriter, ExternalFile, StoredEntry } from '@tuckleaf/core';

export interface ExternalEntry extends StoredEntry {
  uri: string;
}

/** One system's access to files outside the app's storage. It rejects with native errors. */
export interface ExternalStorage extends DirectoryWriter {
  pickOptions: { mode: 'import' } | { mode: 'open' };
  /** Returns `files` with URIs that stay readable in the import queue, after a restart too. */
  keepPickedFiles(files: ExternalFile[]): Promise<ExternalFile[]>;
  keepPickedDirectory(picked: {
    uri: string;
    bookmark: string;
  }): Promise<{ uri: string; name: string }>;
  /** Returns the files that other apps have opened or shared with Tuckleaf since the last call. */
  takeIncomingFiles(): Promise<ExternalFile[]>;
  /** Lists a picked directory, or the subdirectory that an earlier entry's `uri` names. */
  listEntries(directoryUri: string, subdirectoryUri: string | null): Promise<ExternalEntry[]>;
  /** `destinationPath` is absolute, and must not exist. */
  copyFile(source: ExternalFile, destinationPath: string): Promise<void>;
}
