import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect, it } from 'vitest';

import { createTestDatabase } from '../../dev/test-database';

it('prints one line with the remedy and exits with 0 when its database is unreachable', async () => {
  const database = await createTestDatabase();
  await database.drop();
  const env = { ...process.env, DATABASE_URL: database.url };
  const { stdout } = await promisify(execFile)('npm', ['run', '--silent', 'dev'], { env });
  expect(stdout).toMatch(/^Sync is off: PostgreSQL is unreachable .* set DATABASE_URL\.\n$/);
});
