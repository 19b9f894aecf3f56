import type { Clock } from '../ports/clock';
import type { SqlConnection } from '../ports/sql-connection';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

/** SQLite's default of 2 MB holds neither the stories nor the tag links of a large library. */
const PAGE_CACHE_KIBIBYTES = 32 * 1024;

/** The database was written by a later release, and has been left unchanged. */
export class NewerSchemaError extends Error {
  override readonly name = 'NewerSchemaError';
}

/** Configures `connection` and applies the pending migrations, all in one transaction. */
export async function openDatabase(connection: SqlConnection, clock: Clock): Promise<Database> {
  const database = createDatabase(connection, clock);
  await database.query('PRAGMA foreign_keys = ON');
  await database.query('PRAGMA journal_mode = WAL');
  await database.query(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);
  // Sorts and statement journals otherwise need a temporary directory, which Android lacks.
  await database.query('PRAGMA temp_store = MEMORY');

  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  const schemaVersion = row?.user_version ?? 0;
  if (schemaVersion > MIGRATIONS.length) {
    throw new NewerSchemaError(
      `user_version is ${schemaVersion}, and this release supports up to ${MIGRATIONS.length}`,
    );
  }

  if (schemaVersion < MIGRATIONS.length) {
    await database.runTransaction(async (transaction) => {
      for (const statement of MIGRATIONS.slice(schemaVersion).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return database;
}
