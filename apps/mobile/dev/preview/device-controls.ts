import type { SpeechControls } from '../stand-ins/speech-synthesizer';
import type { SystemLog } from '../stand-ins/system-actions';
import type { SystemSettings } from '../../src/platform/system-settings';
import type { DirectoryName } from './phone/shared-storage';

/** What the shell and the end-to-end tests can do to a simulated device, from outside the app. */
export interface DeviceControls {
  getSettings(): SystemSettings;
  setSettings(changes: Partial<SystemSettings>): void;
  /** Queues `files` as one pick, without a dialog. */
  importFiles(files: File[]): Promise<void>;
  /** Delivers `files` as "Open with Tuckleaf" does. */
  openFiles(files: File[]): Promise<void>;
  /** `path` starts with a `DirectoryName`, as in `Downloads/Fics/Story.epub`. */
  writeSharedFile(path: string, content: Blob): Promise<void>;
  readSharedFile(path: string): Promise<Blob>;
  removeSharedFile(path: string): Promise<void>;
  listSharedFiles(directory: DirectoryName): Promise<string[]>;
  revokeAccess(directory: DirectoryName): void;
  /** Runs `sql` on the app's database, between its transactions. */
  queryDatabase(sql: string): Promise<unknown[]>;
  systemLog: SystemLog;
  speech: SpeechControls;
}

export const DEVICE_READY_MESSAGE = 'deviceReady';

declare global {
  interface Window {
    deviceControls?: DeviceControls;
  }
}
