import { openDatabase, pingDatabase } from '../src/database/connection';
import { exitWithError, startServer } from '../src/lifecycle';
import { serializeError } from '../src/logging';
import { createDevDependencies, DATABASE_URL } from './dependencies';

const database = openDatabase(DATABASE_URL);

try {
  await pingDatabase(database);
} catch (error) {
  const { message, code } = serializeError(error);
  console.log(
    `Sync is off: PostgreSQL is unreachable (${message || String(code)}). Start it and create ` +
      'the tuckleaf role and database as in docs/server.md, or set DATABASE_URL.',
  );
  // Exit code 0 keeps the rest of `npm run dev` running.
  process.exit(0);
}

const dependencies = createDevDependencies(database, (email, code) => {
  console.log(`Sign-in code for ${email}: ${code}`);
});
const address = {
  host: process.env.SERVER_HOST ?? '127.0.0.1',
  port: Number(process.env.SERVER_PORT ?? 3000),
};
console.log(`Server: ${await startServer(dependencies, address).catch(exitWithError)}`);
