import { open } from '@op-engineering/op-sqlite';
import type { SqlConnection } from '@tuckleaf/core';

const CONNECTION_SETTINGS = [
  // A file is deleted straight after the commit that drops its row, which a power cut must not undo.
  'PRAGMA synchronous = FULL',
  // Without this, a flush on iOS reaches only the drive's cache.
  'PRAGMA fullfsync = ON',
];

/** Opens the database in `directory`, an absolute path that op-sqlite creates if it is missing. */
export async function openNativeSqlConnection(directory: string): Promise<SqlConnection> {
  const database = open({ name: 'tuckleaf.sqlite', location: directory });
  try {
    for (const statement of CONNECTION_SETTINGS) await database.execute(statement);
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
  return {
    execute: async (sql, parameters) => (await database.execute(sql, [...parameters])).rows,
    close: () => database.closeAsync(),
  };
}
