import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { DATABASE_URL } from './dependencies';

/** Runs `statements` on a connection of their own. */
export async function executeSql(databaseUrl: string, statements: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(statements);
  } finally {
    await client.end();
  }
}

/** Creates an empty database beside the one of `DATABASE_URL`. */
export async function createTestDatabase() {
  const name = `tuckleaf_test_${randomBytes(8).toString('hex')}`;
  await executeSql(DATABASE_URL, `CREATE DATABASE ${name}`);
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => executeSql(DATABASE_URL, `DROP DATABASE ${name}`) };
}
