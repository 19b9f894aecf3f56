import type { ExternalFile } from '@tuckleaf/core';

/** A value that the system can change. Both functions keep their identity and need no `this`. */
export interface Observable<Value> {
  getValue: () => Value;
  /** Returns the function that ends the subscription. */
  subscribe: (listener: () => void) => () => void;
}

export interface SystemState {
  isForeground: Observable<boolean>;
  isOnline: Observable<boolean>;
  isScreenReaderEnabled: Observable<boolean>;
  isReduceMotionEnabled: Observable<boolean>;
  /** The system's text size, where 1 is the default. */
  fontScale: Observable<number>;
}

export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  removeKey(key: string): void;
}

export interface SaveFileRequest {
  /** From `FileStore.getUri`. The last path segment is the suggested file name. */
  sourceUri: string;
  mimeType: string;
}

/** The system's file dialogs. Cancelling is not an error: it gives `[]`, `null` or `false`. */
export interface DocumentPicker {
  pickEpubFiles(): Promise<ExternalFile[]>;
  pickJsonFile(): Promise<ExternalFile | null>;
  /** Returns a URI whose access survives a restart. */
  pickDirectory(): Promise<{ uri: string; name: string } | null>;
  saveFile(request: SaveFileRequest): Promise<boolean>;
}

export interface IncomingFiles {
  /**
   * Reports the files that another app opens or shares with Tuckleaf, including those that launched
   * it. Files that arrive together are reported in one call.
   */
  subscribe(listener: (files: ExternalFile[]) => void): () => void;
}

export interface SystemActions {
  copyText(text: string): void;
  shareText(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  setKeepAwake(isEnabled: boolean): void;
  hideSplashScreen(): Promise<void>;
}
