import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import {
  openDatabase,
  systemClock,
  type Clock,
  type CoreContext,
  type SqlConnection,
} from '../src';
import { createNodeFileStore } from './node-files';
import { openSqliteConnection } from './sqlite-connection';

export interface NodeContext extends CoreContext {
  rootDirectory: string;
  /** Closes the database and removes `rootDirectory`. */
  dispose(): Promise<void>;
}

interface NodeContextOptions {
  /** Defaults to a new temporary directory. Pass an earlier context's to simulate a restart. */
  rootDirectory?: string;
  clock?: Clock;
  deviceId?: string;
  /** Intercepts statements, to count them or to inject a fault. */
  wrapConnection?: (connection: SqlConnection) => SqlConnection;
}

/** Builds core's context on real SQLite and real files, for tests, `inspect` and benchmarks. */
export async function createNodeContext(options: NodeContextOptions = {}): Promise<NodeContext> {
  const { clock = systemClock, deviceId = 'node', wrapConnection } = options;
  const rootDirectory =
    options.rootDirectory ?? (await fs.mkdtemp(path.join(os.tmpdir(), 'tuckleaf-')));
  const connection = openSqliteConnection(path.join(rootDirectory, 'tuckleaf.sqlite'));
  const database = await openDatabase(wrapConnection?.(connection) ?? connection, clock);

  return {
    rootDirectory,
    database,
    clock,
    deviceId,
    libraryFiles: createNodeFileStore(path.join(rootDirectory, 'library')),
    cacheFiles: createNodeFileStore(path.join(rootDirectory, 'cache')),
    async dispose() {
      await database.close();
      await fs.rm(rootDirectory, { recursive: true, force: true });
    },
  };
}
