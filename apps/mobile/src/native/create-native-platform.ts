import { CachesDirectoryPath, DocumentDirectoryPath } from '@dr.pogodin/react-native-fs';
import { systemClock } from '@tuckleaf/core';
import { DATABASE_DIRECTORY } from '@tuckleaf/core/backup';
import { Platform } from 'react-native';
import { getVersion, syncUniqueId } from 'react-native-device-info';

import { serverUrl } from '../../app.json';
import type { AppPlatform } from '../platform/app-platform';
import { unavailableBilling } from './billing';
import { androidStorage } from './files/android-storage';
import { createDirectoryScanner, createDirectoryWriter } from './files/directories';
import { createDocumentPicker } from './files/document-picker';
import { createDurableFileStore } from './files/durable-file-store';
import { createNativeFileStore } from './files/file-store';
import { createIncomingFiles } from './files/incoming-files';
import { iosStorage } from './files/ios-storage';
import { createNativeKeyValueStore } from './key-value-store';
import { readerHost } from './reader-host';
import { speechSynthesizer } from './speech/speech-synthesizer';
import { openNativeSqlConnection } from './sql-connection';
import { systemActions } from './system-actions';
import { createNativeSystemState } from './system-state';
import { tokenStore } from './token-store';

/** Android's backup rules, in android/app/src/main/res/xml, name this directory. */
const LIBRARY_DIRECTORY = `${DocumentDirectoryPath}/library`;
const CACHE_DIRECTORY = `${CachesDirectoryPath}/tuckleaf`;

export function createNativePlatform(): AppPlatform {
  const externalStorage = Platform.OS === 'ios' ? iosStorage : androidStorage;

  return {
    openSqlConnection: () => openNativeSqlConnection(`${LIBRARY_DIRECTORY}/${DATABASE_DIRECTORY}`),
    appVersion: getVersion(),
    // On iOS, `getUniqueId` returns a stored id, which a backup carries to the user's other devices.
    getDeviceId: syncUniqueId,
    clock: systemClock,
    libraryFiles: createDurableFileStore(LIBRARY_DIRECTORY, externalStorage),
    cacheFiles: createNativeFileStore(CACHE_DIRECTORY, externalStorage),
    directoryScanner: createDirectoryScanner(externalStorage),
    directoryWriter: createDirectoryWriter(externalStorage),
    documentPicker: createDocumentPicker(externalStorage),
    incomingFiles: createIncomingFiles(externalStorage),
    keyValueStore: createNativeKeyValueStore(),
    systemState: createNativeSystemState(),
    systemActions,
    readerHost,
    speechSynthesizer,
    server: { defaultUrl: serverUrl, allowsLocalHttp: false, fetch },
    tokenStore,
    billing: unavailableBilling,
  };
}
