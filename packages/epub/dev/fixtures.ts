import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

/** Jest has no `import.meta` and ES modules have no `__dirname`, so the package is resolved. */
function getFixtureDirectory(): string {
  const entryPath = createRequire(resolve('package.json')).resolve('@tuckleaf/epub');
  return resolve(entryPath, '../../fixtures');
}

export function getFixturePath(name: string): string {
  return resolve(getFixtureDirectory(), name);
}

export function readFixture(name: string): Uint8Array {
  return new Uint8Array(readFileSync(getFixturePath(name)));
}

/** Returns the names of the fixtures that are valid EPUBs. */
export function listReadableFixtures(): string[] {
  return readdirSync(getFixtureDirectory())
    .filter((name) => name.endsWith('.epub') && !name.startsWith('bad-'))
    .sort();
}
