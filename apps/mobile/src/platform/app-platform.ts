import type { TokenStore } from '@tuckleaf/api-client';
import type {
  Clock,
  DirectoryScanner,
  DirectoryWriter,
  FileStore,
  SqlConnection,
} from '@tuckleaf/core';

import type { Billing, ServerAccess } from './account-ports';
import type {
  DocumentPicker,
  IncomingFiles,
  KeyValueStore,
  SystemActions,
  SystemState,
} from './ports';
import type { ReaderHost } from './reader-host';
import type { SpeechSynthesizer } from './speech-synthesizer';

/** Everything that the app needs from the device. Each entry point builds one. */
export interface AppPlatform {
  openSqlConnection(): Promise<SqlConnection>;
  /** The version that the stores show, such as `1.0.0`. */
  appVersion: string;
  getDeviceId(): Promise<string>;
  clock: Clock;
  libraryFiles: FileStore;
  cacheFiles: FileStore;
  directoryScanner: DirectoryScanner;
  directoryWriter: DirectoryWriter;
  documentPicker: DocumentPicker;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  systemState: SystemState;
  systemActions: SystemActions;
  readerHost: ReaderHost;
  speechSynthesizer: SpeechSynthesizer;
  server: ServerAccess;
  tokenStore: TokenStore;
  billing: Billing;
}
