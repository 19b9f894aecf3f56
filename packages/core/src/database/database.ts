import type { Timestamp } from '@tuckleaf/domain';
import pLimit from 'p-limit';

import type { Clock } from '../ports/clock';
import type { SqlConnection, SqlValue } from '../ports/sql-connection';

/** A group of tables that readers subscribe to. */
export type ChangeTopic =
  | 'stories'
  | 'progress'
  | 'sessions'
  | 'annotations'
  | 'personalTags'
  | 'savedFilters'
  | 'versions'
  | 'imports'
  | 'sync'
  | 'textIndex'
  | 'nameReplacements';

export type ChangeListener = (topics: ReadonlySet<ChangeTopic>) => void;

export interface SqlReader {
  /** Runs one statement. `Row` is not checked, so alias each column to its property name. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends SqlReader {
  /** The device time at `BEGIN`, shared by every row that the transaction writes. */
  readonly startedAt: Timestamp;
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  /** Notifies the subscribers of `topics` after the commit. */
  markChanged(...topics: ChangeTopic[]): void;
}

export interface Database extends SqlReader {
  /**
   * Runs `work` with exclusive use of the connection. `work` must query through its `transaction`:
   * a call on the `Database` would wait for `work` itself.
   */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Returns the function that ends the subscription. */
  subscribe(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

/** Serialises all use of `connection`, so no query runs inside another caller's transaction. */
export function createDatabase(connection: SqlConnection, clock: Clock): Database {
  const runExclusive = pLimit(1);
  const listeners = new Set<ChangeListener>();

  function query<Row>(sql: string, parameters: readonly SqlValue[] = []): Promise<Row[]> {
    return connection.execute(sql, parameters) as Promise<Row[]>;
  }

  async function commitOrRollBack<Result>(work: () => Promise<Result>): Promise<Result> {
    await query('BEGIN IMMEDIATE');
    try {
      const result = await work();
      await query('COMMIT');
      return result;
    } catch (error) {
      // After a full disk or an I/O error SQLite has already rolled back, and ROLLBACK fails.
      await query('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    query: (sql, parameters) => runExclusive(() => query(sql, parameters)),

    async runTransaction(work) {
      const changedTopics = new Set<ChangeTopic>();
      const createTransaction = (): Transaction => ({
        startedAt: clock.now(),
        query,
        async execute(sql, parameters) {
          await query(sql, parameters);
        },
        markChanged(...topics) {
          for (const topic of topics) changedTopics.add(topic);
        },
      });

      const result = await runExclusive(() => commitOrRollBack(() => work(createTransaction())));
      if (changedTopics.size > 0) {
        for (const listener of listeners) listener(changedTopics);
      }
      return result;
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    close: () => runExclusive(() => connection.close()),
  };
}
