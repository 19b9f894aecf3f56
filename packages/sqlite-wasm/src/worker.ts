import initSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';

import { acquireLock, openRequestChannel, waitForFiles } from './pool-lock';
import type { SqliteWorker } from './worker-api';

const HIDDEN_IDLE_TIMEOUT_MS = 200;
const REQUESTED_IDLE_TIMEOUT_MS = 50;
/** Reopening costs more than most statements, so a busy worker keeps a requested lease this long. */
const RELEASE_DEADLINE_MS = 400;
/**
 * Each page written is a slow call into the browser, so a new database gets large pages. The pool
 * has no shared memory, so write-ahead logging requires exclusive locking.
 */
const CONNECTION_SETTINGS = `PRAGMA page_size = 32768; PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA foreign_keys = ON; PRAGMA cache_size = -65536`;

/** This worker's exclusive use of the database files. */
interface Lease {
  database: Database;
  isInTransaction: () => boolean;
  /** When another worker first asked for the files. */
  requestedAt: number | null;
  release: () => void;
}

const sqliteLoading = initSqlite();
let databaseName: string;
let lease: Lease | null = null;
let isPageHidden = false;
let idleTimeoutId: ReturnType<typeof setTimeout> | undefined;

async function acquirePool(name: string): Promise<{ pool: SAHPoolUtil; releasePool: () => void }> {
  const releaseLock = await acquireLock(name);
  try {
    const directory = `.${name}`;
    const [sqlite] = await Promise.all([sqliteLoading, waitForFiles(directory)]);
    // After the first call, this returns the same pool.
    const pool = await sqlite.installOpfsSAHPoolVfs({ name, directory });
    await pool.unpauseVfs();
    return {
      pool,
      releasePool() {
        pool.pauseVfs();
        releaseLock();
      },
    };
  } catch (error) {
    releaseLock();
    throw error;
  }
}

async function startLease(): Promise<Lease> {
  const { pool, releasePool } = await acquirePool(databaseName);
  const { capi } = await sqliteLoading;
  const database = new pool.OpfsSAHPoolDb('/main.sqlite');
  lease = {
    database,
    isInTransaction: () => capi.sqlite3_txn_state(database, 'main') !== capi.SQLITE_TXN_NONE,
    requestedAt: null,
    release() {
      database.close();
      releasePool();
    },
  };
  database.exec(CONNECTION_SETTINGS);
  return lease;
}

function endLease(): void {
  lease?.release();
  lease = null;
}

function scheduleRelease(): void {
  clearTimeout(idleTimeoutId);
  if (!lease || lease.isInTransaction()) return;
  if (lease.requestedAt === null) {
    if (isPageHidden) idleTimeoutId = setTimeout(endLease, HIDDEN_IDLE_TIMEOUT_MS);
  } else if (isPageHidden || performance.now() - lease.requestedAt > RELEASE_DEADLINE_MS) {
    endLease();
  } else {
    idleTimeoutId = setTimeout(endLease, REQUESTED_IDLE_TIMEOUT_MS);
  }
}

expose({
  async openDatabase(name, isShared) {
    databaseName = name;
    await startLease();
    if (!isShared) return;
    openRequestChannel(name).onmessage = () => {
      if (!lease || lease.requestedAt !== null) return;
      lease.requestedAt = performance.now();
      scheduleRelease();
    };
  },

  async execute(sql, parameters) {
    const { database } = lease ?? (await startLease());
    try {
      return database.selectObjects(sql, parameters.length > 0 ? [...parameters] : undefined);
    } finally {
      scheduleRelease();
    }
  },

  setPageHidden(isHidden) {
    isPageHidden = isHidden;
    scheduleRelease();
  },

  close: endLease,

  async eraseDatabase(name) {
    const { pool, releasePool } = await acquirePool(name);
    await pool.wipeFiles();
    releasePool();
  },
} satisfies SqliteWorker);
