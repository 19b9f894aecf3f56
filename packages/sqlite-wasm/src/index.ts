import type { SqlConnection } from '@tuckleaf/core';
import { wrap, type Remote } from 'comlink';

import workerPath from './worker?worker&url';
import type { SqliteWorker } from './worker-api';

interface RunningWorker {
  worker: Worker;
  remote: Remote<SqliteWorker>;
}

async function startWorker(
  runFirstCall: (remote: Remote<SqliteWorker>) => Promise<void>,
): Promise<RunningWorker> {
  const url = new URL(workerPath, location.href);
  // Without this, SQLite starts a second worker for a file system that is not used here.
  url.search += '&opfs-disable';
  const worker = new Worker(url, { type: 'module' });
  const remote = wrap<SqliteWorker>(worker);
  try {
    await new Promise<void>((resolve, reject) => {
      worker.onerror = () => reject(new Error(`The SQLite worker ${workerPath} failed to load`));
      runFirstCall(remote).then(resolve, reject);
    });
    return { worker, remote };
  } catch (error) {
    worker.terminate();
    throw error;
  }
}

function createConnection({ worker, remote }: RunningWorker): SqlConnection {
  return {
    execute: (sql, parameters) => remote.execute(sql, parameters),
    close: () => remote.close().finally(() => worker.terminate()),
  };
}

/**
 * Opens the database `name` in the origin private file system, on a worker. One connection exists
 * at a time: while another tab has `name` open, the promise stays pending.
 */
export async function openWasmConnection(name: string): Promise<SqlConnection> {
  return createConnection(await startWorker((remote) => remote.openDatabase(name, false)));
}

/**
 * Opens a connection that takes turns with those of other tabs, between transactions. If a tab
 * closes during a transaction, the next one to use the database rolls it back.
 */
export async function openSharedWasmConnection(name: string): Promise<SqlConnection> {
  const runningWorker = await startWorker((remote) => remote.openDatabase(name, true));
  const reportVisibility = () => void runningWorker.remote.setPageHidden(document.hidden);
  document.addEventListener('visibilitychange', reportVisibility);
  reportVisibility();
  return createConnection(runningWorker);
}

/** Removes every byte of the database `name`. Its other connections then find it empty. */
export async function eraseWasmDatabase(name: string): Promise<void> {
  const { worker } = await startWorker((remote) => remote.eraseDatabase(name));
  worker.terminate();
}
