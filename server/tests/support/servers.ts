import { afterAll, beforeAll, beforeEach, describe } from 'vitest';

import { createFakeServer } from '../../dev/fake-server';
import { startTestServer } from '../../dev/test-server';
import { clock, getTime, START_TIME } from './clock';

/** Returns an object that holds the server once the enclosing suite has started. */
function setUpServer(startServer) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startServer());
  });
  beforeEach(() => {
    clock.now = START_TIME;
  });
  afterAll(() => server.close?.());
  return server;
}

export function setUpRealServer(getOptions = () => ({})) {
  return setUpServer(async () => startTestServer({ getTime, ...(await getOptions()) }));
}

/** Runs one suite against the in-memory fake and against the real server. */
export function describeContract(name, defineTests, options = {}) {
  describe(`${name} (fake)`, () =>
    defineTests(setUpServer(() => createFakeServer({ getTime, ...options }))));
  describe(`${name} (real)`, () => defineTests(setUpRealServer(() => options)));
}

/** Returns every row of every table, by table name. */
export async function dumpTables({ database: { $client: pool } }) {
  const { rows: tables } = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const dump = {};
  for (const { tablename } of tables) {
    dump[tablename] = (await pool.query(`TABLE ${tablename}`)).rows;
  }
  return dump;
}
