export type SqlValue = string | number | null;

/** One SQLite connection with FTS5. Core adds locking and transactions in `createDatabase`. */
export interface SqlConnection {
  /** Runs one statement with `?` parameters, and returns its rows as objects keyed by column. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}
