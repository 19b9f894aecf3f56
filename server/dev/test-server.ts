import { setGrantedTier } from '../src/account/repository';
import type { Tier } from '../src/account/schemas';
import { buildApp, type AppDependencies } from '../src/app';
import { openDatabase } from '../src/database/connection';
import { migrateDatabase } from '../src/database/migrate';
import { createDevDependencies } from './dependencies';
import migrationsDirectory from './migrations-directory.cjs';
import { createSignInControls } from './server-controls';
import { createTestDatabase, executeSql } from './test-database';

export interface TestServerOptions extends Partial<Omit<AppDependencies, 'database'>> {
  instanceCount?: number;
  /** SQL that runs in the empty database, before the migrations. */
  initialSql?: string;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts real instances in this process, on ephemeral loopback ports and one new database. */
export async function startTestServer({
  instanceCount = 1,
  initialSql,
  ...overrides
}: TestServerOptions = {}) {
  const testDatabase = await createTestDatabase();
  if (initialSql) await executeSql(testDatabase.url, initialSql);
  const sentCodes = new Map<string, string>();

  async function startInstance() {
    const database = openDatabase(testDatabase.url);
    await migrateDatabase(database, migrationsDirectory);
    const defaults = createDevDependencies(
      database,
      (email, code) => sentCodes.set(email, code),
      overrides.getTime,
    );
    const app = await buildApp({ ...defaults, ...overrides });
    return { app, database, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
  }

  const instances = await Promise.all([
    startInstance(),
    ...Array.from({ length: instanceCount - 1 }, startInstance),
  ]);
  const [{ app, database, url }] = instances;

  return {
    ...createSignInControls(url, fetch, sentCodes),
    urls: instances.map((instance) => instance.url),
    app,
    database,
    databaseUrl: testDatabase.url,
    setTier: async (email: string, tier: Tier) => {
      if (!(await setGrantedTier(database, email, tier))) {
        throw new Error(`No account has the address ${email}`);
      }
    },
    close: async () => {
      for (const instance of instances) {
        // A browser's preconnected sockets would otherwise keep the listener open.
        instance.app.server.closeAllConnections();
        await instance.app.close();
        await instance.database.$client.end();
      }
      await testDatabase.drop();
    },
  };
}
