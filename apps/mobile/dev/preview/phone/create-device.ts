import { systemClock } from '@tuckleaf/core';
import { enqueueImports } from '@tuckleaf/core/imports';
import { openWasmConnection } from '@tuckleaf/sqlite-wasm';

import { version } from '../../../package.json';
import { openCore } from '../../../src/features/startup/open-core';
import type { AppPlatform } from '../../../src/platform/app-platform';
import { createIframeReaderHost } from '../../reader-host/iframe-reader-host';
import { createIncomingFileQueue } from '../../stand-ins/incoming-files';
import { createFakeSpeechSynthesizer } from '../../stand-ins/speech-synthesizer';
import { createFakeSystemActions } from '../../stand-ins/system-actions';
import { observeSystemSettings } from '../../../src/platform/system-settings';
import type { DeviceControls } from '../device-controls';
import { createBrowserAccountPorts } from './account-ports';
import { createBrowserDocumentPicker } from './document-picker';
import { openFileDatabase } from './file-database';
import { createBrowserFileStore } from './file-store';
import { createBrowserKeyValueStore } from './key-value-store';
import { createSharedStorage } from './shared-storage';
import { createBrowserSystemSettings } from './system-settings';

/** Builds a simulated phone whose storage is separate from that of any other `deviceName`. */
export async function createDevice(deviceName: string) {
  const deviceId = `preview-${deviceName}`;
  const files = await openFileDatabase(deviceId);
  const systemStorage = createBrowserKeyValueStore(`${deviceId}/system`);
  const sharedStorage = createSharedStorage(files, systemStorage);
  const { settings, overrideSettings } = createBrowserSystemSettings(systemStorage);
  const { systemActions, systemLog } = createFakeSystemActions();
  const { speechSynthesizer, speech } = createFakeSpeechSynthesizer({ isTimed: true });
  const incomingFiles = createIncomingFileQueue();

  const platform: AppPlatform = {
    openSqlConnection: () => openWasmConnection(deviceId),
    appVersion: version,
    getDeviceId: async () => deviceId,
    clock: systemClock,
    libraryFiles: createBrowserFileStore(files, sharedStorage, 'library'),
    cacheFiles: createBrowserFileStore(files, sharedStorage, 'cache'),
    directoryScanner: sharedStorage,
    directoryWriter: sharedStorage,
    documentPicker: createBrowserDocumentPicker(files, sharedStorage),
    incomingFiles,
    keyValueStore: createBrowserKeyValueStore(`${deviceId}/app`),
    systemState: observeSystemSettings(settings),
    systemActions,
    readerHost: await createIframeReaderHost(),
    speechSynthesizer,
    ...createBrowserAccountPorts(systemStorage, () => settings.getState().isOnline),
  };

  const controls: DeviceControls = {
    getSettings: settings.getState,
    setSettings: overrideSettings,
    async importFiles(pickedFiles) {
      await enqueueImports(await openCore(platform), await sharedStorage.addDocuments(pickedFiles));
    },
    async openFiles(openedFiles) {
      incomingFiles.addFiles(await sharedStorage.addDocuments(openedFiles));
    },
    writeSharedFile: (path, content) => files.writeFile(path, content),
    readSharedFile: (path) => files.readFile(path),
    removeSharedFile: (path) => files.removePath(path),
    listSharedFiles: async (directory) =>
      (await files.listFiles(directory)).map(({ path }) => path),
    revokeAccess: (directory) => sharedStorage.revokeAccess(directory),
    queryDatabase: async (sql) => (await openCore(platform)).database.query(sql),
    systemLog,
    speech,
  };

  return { platform, controls };
}
