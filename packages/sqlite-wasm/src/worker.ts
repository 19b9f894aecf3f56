import initSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import type { SqlValue } from '@tuckleaf/core';
import { expose } from 'comlink';

/** Resolves once this worker holds the lock `name`. The browser releases it when the worker ends. */
function acquireLock(name: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks.request(name, () => new Promise(() => resolve())).catch(reject);
  });
}

let database: Database;

const sqliteWorker = {
  async openDatabase(name: string): Promise<void> {
    // A pool has one user at a time, and SQLite tries to delete a pool that it fails to open.
    await acquireLock(name);
    const sqlite = await initSqlite();
    const pool = await sqlite.installOpfsSAHPoolVfs({ name });
    database = new pool.OpfsSAHPoolDb('/main.sqlite');
    // The pool has no shared memory, so write-ahead logging requires exclusive locking.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
  },

  execute(sql: string, parameters: readonly SqlValue[]): unknown[] {
    return database.selectObjects(sql, parameters.length > 0 ? [...parameters] : undefined);
  },

  close(): void {
    database.close();
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
