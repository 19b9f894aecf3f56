import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createMemoryTokenStore } from '@tuckleaf/api-client/dev/memory-token-store';
import { systemClock } from '@tuckleaf/core';
import {
  createNodeFileStore,
  describeFile,
  nodeDirectoryScanner,
  nodeDirectoryWriter,
} from '@tuckleaf/core/dev/node-files';
import { openSqliteConnection } from '@tuckleaf/core/dev/sqlite-connection';

import { createFakeReaderHost } from '../../dev/reader-host/fake-reader-host';
import { createFakeBilling } from '../../dev/stand-ins/billing';
import { createIncomingFileQueue } from '../../dev/stand-ins/incoming-files';
import { createFakeSpeechSynthesizer } from '../../dev/stand-ins/speech-synthesizer';
import { createFakeSystemActions } from '../../dev/stand-ins/system-actions';
import { observeSystemSettings, createSystemSettings } from '../../src/platform/system-settings';
import type { AppPlatform } from '../../src/platform/app-platform';
import type { KeyValueStore } from '../../src/platform/ports';
import { readTestFile, type TestFile } from './test-files';

export type TestDevice = ReturnType<typeof createTestDevice>;

const rootDirectories: string[] = [];

afterAll(() => {
  for (const directory of rootDirectories) fs.rmSync(directory, { recursive: true, maxRetries: 3 });
});

function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getString: (key) => values.get(key),
    setString: (key, value) => void values.set(key, value),
    removeKey: (key) => void values.delete(key),
  };
}

/** Builds a phone on real SQLite and a temporary directory. Its dialogs cancel unless told otherwise. */
export function createTestDevice(overrides: Partial<AppPlatform> = {}) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tuckleaf-'));
  rootDirectories.push(rootDirectory);

  const settings = createSystemSettings();
  const { systemActions, systemLog } = createFakeSystemActions();
  const incomingFiles = createIncomingFileQueue();
  const readerHost = createFakeReaderHost();
  const { speechSynthesizer, speech } = createFakeSpeechSynthesizer({ isTimed: false });
  const savedFiles: { name: string; mimeType: string; bytes: Buffer }[] = [];
  const documentPicker = {
    pickEpubFiles: jest.fn().mockResolvedValue([]),
    pickJsonFile: jest.fn().mockResolvedValue(null),
    pickDirectory: jest.fn().mockResolvedValue(null),
    saveFile: jest.fn(async ({ sourceUri, mimeType }) => {
      savedFiles.push({
        name: path.basename(sourceUri),
        mimeType,
        bytes: fs.readFileSync(sourceUri),
      });
      return true;
    }),
  };

  const platform: AppPlatform = {
    openSqlConnection: async () =>
      openSqliteConnection(path.join(rootDirectory, 'tuckleaf.sqlite')),
    appVersion: '1.2.3',
    getDeviceId: async () => path.basename(rootDirectory),
    clock: systemClock,
    libraryFiles: createNodeFileStore(path.join(rootDirectory, 'library')),
    cacheFiles: createNodeFileStore(path.join(rootDirectory, 'cache')),
    directoryScanner: { ...nodeDirectoryScanner },
    directoryWriter: { ...nodeDirectoryWriter },
    documentPicker,
    incomingFiles,
    keyValueStore: createMemoryKeyValueStore(),
    systemState: observeSystemSettings(settings),
    systemActions,
    readerHost,
    speechSynthesizer,
    server: { defaultUrl: null, allowsLocalHttp: false, fetch: jest.fn() },
    tokenStore: createMemoryTokenStore(),
    billing: createFakeBilling(createMemoryKeyValueStore()),
    ...overrides,
  };

  /** Creates a directory outside the app's storage, and returns its absolute path. */
  function createDirectory(name: string) {
    const directory = path.join(rootDirectory, 'shared', name);
    fs.mkdirSync(directory, { recursive: true });
    return directory;
  }

  function writeSharedFile(file: TestFile, directoryName = 'Documents') {
    const { name, buffer } = readTestFile(file);
    const filePath = path.join(createDirectory(directoryName), name);
    fs.writeFileSync(filePath, buffer);
    return describeFile(filePath);
  }

  return {
    platform,
    rootDirectory,
    settings,
    systemLog,
    incomingFiles,
    readerHost,
    speech,
    documentPicker,
    savedFiles,
    writeSharedFile,

    answerEpubPicker(...files: TestFile[]) {
      documentPicker.pickEpubFiles.mockResolvedValueOnce(
        files.map((file) => writeSharedFile(file)),
      );
    },
    answerJsonPicker(file: TestFile) {
      documentPicker.pickJsonFile.mockResolvedValueOnce(writeSharedFile(file));
    },
    /** Returns the directory's absolute path. Removing the directory revokes access to it. */
    answerDirectoryPicker(name: string) {
      const uri = createDirectory(name);
      documentPicker.pickDirectory.mockResolvedValueOnce({ uri, name });
      return uri;
    },
  };
}
