import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import type { Database } from './connection';

const MIGRATION_LOCK_ID = 1;

/** Applies pending migrations. Instances that start together take turns. */
export async function migrateDatabase(
  database: Database,
  migrationsDirectory: string,
): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}
