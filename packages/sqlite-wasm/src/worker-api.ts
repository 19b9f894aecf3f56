import type { SqlValue } from '@tuckleaf/core';

/** The caller awaits each database call before it makes the next. */
export interface SqliteWorker {
  /** A shared connection gives the database to another worker that waits for it. */
  openDatabase(name: string, isShared: boolean): Promise<void>;
  execute(sql: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
  /** A hidden page can be suspended at any time, so its worker releases the database when idle. */
  setPageHidden(isHidden: boolean): void;
  close(): void;
  /** Empties the files of `name` without reading them, so it also works on a damaged database. */
  eraseDatabase(name: string): Promise<void>;
}
