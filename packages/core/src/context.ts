import type { Database } from './database/database';
import type { Clock } from './ports/clock';
import type { FileStore } from './ports/files';

/** What the services over records need. The browser library has only this. */
export interface RecordContext {
  database: Database;
  clock: Clock;
  deviceId: string;
}

/** What the services over records and story files need. */
export interface CoreContext extends RecordContext {
  /** Stored EPUBs and covers. */
  libraryFiles: FileStore;
  /** Derived data that the system may delete at any time. */
  cacheFiles: FileStore;
}
