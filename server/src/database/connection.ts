import { sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 8_000;

export type Database = ReturnType<typeof openDatabase>;
/** A database or one of its transactions. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export function openDatabase(databaseUrl: string, poolSize = 10) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // An unhandled `error` event ends the process. The pool discards a broken connection by itself,
  // and a query that was using it rejects.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return drizzle(pool);
}

/** Calls `createValue` once for each key. With it, a statement is prepared once per connection. */
export function memoize<Key extends object, Value>(createValue: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

const wrapClient = memoize((client: pg.PoolClient) => drizzle(client));

/** Unlike Drizzle's transaction object, the one that `work` gets keeps its memoized statements. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const connection = wrapClient(client);
    return await connection.transaction(() => work(connection));
  } finally {
    client.release();
  }
}

/** Like `inArray`, with one parameter for any number of `values`. */
export function equalsAny(column: Column, values: string[]): SQL {
  return sql`${column} = ANY(${sql.param(values)})`;
}

export async function pingDatabase(database: Database): Promise<void> {
  await database.$client.query('SELECT 1');
}
