import Sqlite from 'better-sqlite3';

import type { SqlConnection } from '../src';

/** Opens real SQLite at `filePath`, or in memory for `':memory:'`. */
export function openSqliteConnection(filePath: string): SqlConnection {
  const sqlite = new Sqlite(filePath);
  return {
    async execute(sql, parameters) {
      // better-sqlite3 binds every number as REAL, where op-sqlite binds 32-bit integers as INTEGER.
      const values = parameters.map((value) =>
        typeof value === 'number' && (value | 0) === value ? BigInt(value) : value,
      );
      const statement = sqlite.prepare(sql);
      if (statement.reader) return statement.all(values);
      statement.run(values);
      return [];
    },
    async close() {
      sqlite.close();
    },
  };
}
