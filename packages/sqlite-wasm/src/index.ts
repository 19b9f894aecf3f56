import type { SqlConnection } from '@tuckleaf/core';
import { wrap } from 'comlink';

import type { SqliteWorker } from './worker';

/**
 * Opens the database `name` in the origin private file system, on a worker. One connection exists
 * at a time: while another tab has `name` open, the promise stays pending.
 */
export async function openWasmConnection(name: string): Promise<SqlConnection> {
  const worker = new Worker(new URL('./worker.ts', import.meta.url), { type: 'module' });
  const remote = wrap<SqliteWorker>(worker);

  try {
    await new Promise<void>((resolve, reject) => {
      worker.onerror = () => reject(new Error(`The SQLite worker for "${name}" failed to load`));
      remote.openDatabase(name).then(resolve, reject);
    });
  } catch (error) {
    worker.terminate();
    throw error;
  }

  return {
    execute: (sql, parameters) => remote.execute(sql, parameters),
    close: () => remote.close().finally(() => worker.terminate()),
  };
}
