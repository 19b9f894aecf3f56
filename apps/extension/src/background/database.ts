import type { Session, SyncIdentity } from '@tuckleaf/api-client';
import type { Timestamp } from '@tuckleaf/domain';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import type { StoryEntry } from './story-entry';

/** The owner of every stored entry. It outlives a session that the server ends. */
export interface Account extends SyncIdentity {
  serverUrl: string;
  email: string;
  cursor: number;
  /** The latest timestamp that this client has issued or received. */
  latestTimestamp: Timestamp;
  hasSyncFailed: boolean;
}

interface Settings {
  serverUrl?: string;
  isPaused?: boolean;
  pendingSignIn?: { email: string; requestedAt: Timestamp };
}

/** The key in each store that holds one value. */
export const CURRENT = 'current';

interface Schema extends DBSchema {
  settings: { key: typeof CURRENT; value: Settings };
  session: { key: typeof CURRENT; value: Session };
  account: { key: typeof CURRENT; value: Account };
  entries: { key: string; value: StoryEntry; indexes: { outboxLength: number } };
}

export type Database = IDBPDatabase<Schema>;

/** Unlike `chrome.storage.local`, the extension's IndexedDB is out of a content script's reach. */
export function openDatabase(): Promise<Database> {
  return openDB<Schema>('tuckleaf', 1, {
    upgrade(database) {
      database.createObjectStore('settings');
      database.createObjectStore('session');
      database.createObjectStore('account');
      database
        .createObjectStore('entries', { keyPath: 'storyId' })
        .createIndex('outboxLength', 'outbox.length');
    },
  });
}

export async function loadSettings(database: Database): Promise<Settings> {
  return (await database.get('settings', CURRENT)) ?? {};
}

export async function updateSettings(database: Database, changes: Settings): Promise<void> {
  const { store, done } = database.transaction('settings', 'readwrite');
  await Promise.all([store.put({ ...(await store.get(CURRENT)), ...changes }, CURRENT), done]);
}

/** Reads both in one transaction, so that `entries` always belong to `account`. */
export async function loadOutbox(
  database: Database,
): Promise<{ account: Account | undefined; entries: StoryEntry[] }> {
  const transaction = database.transaction(['account', 'entries']);
  const [account, entries] = await Promise.all([
    transaction.objectStore('account').get(CURRENT),
    transaction.objectStore('entries').index('outboxLength').getAll(IDBKeyRange.lowerBound(1)),
  ]);
  return { account, entries };
}
