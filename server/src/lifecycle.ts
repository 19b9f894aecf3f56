import { fileURLToPath } from 'node:url';

import closeWithGrace from 'close-with-grace';

import { buildApp, type AppDependencies } from './app';
import { migrateDatabase } from './database/migrate';
import { serializeError } from './logging';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Migrates, listens, and finishes open requests before it exits. Returns the server's URL. */
export async function startServer(
  dependencies: AppDependencies,
  address: { host: string; port: number },
): Promise<string> {
  await migrateDatabase(dependencies.database, MIGRATIONS_DIRECTORY);
  const app = await buildApp(dependencies);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'uncaught error');
    await app.close();
    await dependencies.database.$client.end();
  });
  return app.listen(address);
}

export function exitWithError(error: unknown): never {
  const { message, code } = serializeError(error);
  console.error(message || code);
  process.exit(1);
}
