import { open } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '@tuckleaf/core';

/** Opens the database in `directory`, an absolute path that op-sqlite creates if it is missing. */
export async function openNativeSqlConnection(directory: string): Promise<SqlConnection> {
  const database = open({ name: 'tuckleaf.sqlite', location: directory });
  // SQLite finds no writable temporary directory on Android, which a large sort would need.
  await database.execute('PRAGMA temp_store = MEMORY');
  return {
    execute: async (sql, parameters) => (await database.execute(sql, [...parameters])).rows,
    close: () => database.closeAsync(),
  };
}
