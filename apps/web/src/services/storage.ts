import {
  openDatabase,
  systemClock,
  type ChangeListener,
  type ChangeTopic,
  type Database,
  type RecordContext,
} from '@tuckleaf/core';
import { eraseWasmDatabase, openSharedWasmConnection } from '@tuckleaf/sqlite-wasm';
import { APPEARANCE_PREFERENCE } from '@tuckleaf/state/appearance';
import { createPreferenceStore, type PreferenceStore } from '@tuckleaf/state/preference-store';

const DATABASE_NAME = 'tuckleaf-library';

/** The browser lacks, or refuses, a kind of storage that the library needs. */
export class StorageUnavailableError extends Error {
  override readonly name = 'StorageUnavailableError';
}

export async function requireStorage(): Promise<void> {
  try {
    localStorage.getItem(APPEARANCE_PREFERENCE.key);
    await Promise.all([navigator.storage.getDirectory(), navigator.locks.query()]);
  } catch (cause) {
    throw new StorageUnavailableError('Web Storage, Web Locks or OPFS is unavailable', { cause });
  }
}

/** Returns a `database` whose subscribers also receive the commits of other tabs. */
function shareChanges(database: Database): Database {
  const channel = new BroadcastChannel(`${DATABASE_NAME}:changes`);
  const listeners = new Set<ChangeListener>();
  const notifyListeners: ChangeListener = (topics) =>
    listeners.forEach((listener) => listener(topics));

  channel.onmessage = ({ data }: MessageEvent<Set<ChangeTopic>>) => notifyListeners(data);
  database.subscribe(notifyListeners);
  return {
    ...database,
    runTransaction: (work) =>
      database.runTransaction(async (transaction) => {
        const changedTopics: ChangeTopic[] = [];
        const markChanged = (...topics: ChangeTopic[]) => changedTopics.push(...topics);
        const result = await work({ ...transaction, markChanged });
        transaction.markChanged(...changedTopics);
        // Sent before the commit, during which this tab can close. Other tabs' reads wait for it.
        if (changedTopics.length > 0) channel.postMessage(new Set(changedTopics));
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export async function openRecords(): Promise<RecordContext> {
  // Two tabs that start together must not both apply the migrations.
  return navigator.locks.request(`${DATABASE_NAME}:migrations`, async () => {
    const database = await openDatabase(await openSharedWasmConnection(DATABASE_NAME), systemClock);
    return { database: shareChanges(database), clock: systemClock, deviceId: 'browser' };
  });
}

export function openPreferences(): PreferenceStore {
  const preferences = createPreferenceStore({
    getString: (key) => localStorage.getItem(key) ?? undefined,
    setString: (key, value) => localStorage.setItem(key, value),
  });
  window.addEventListener('storage', preferences.reloadValues);
  return preferences;
}

/** Removes the records, the unsent edits and the note drafts. Only the appearance stays. */
export async function eraseRecords(): Promise<void> {
  await navigator.locks.request(`${DATABASE_NAME}:migrations`, () =>
    eraseWasmDatabase(DATABASE_NAME),
  );
  for (const key of Object.keys(localStorage)) {
    if (key !== APPEARANCE_PREFERENCE.key) localStorage.removeItem(key);
  }
}
