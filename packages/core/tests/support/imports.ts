import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { getFixturePath } from '@tuckleaf/epub/dev/fixtures';
import { onTestFinished } from 'vitest';

import { importPaths } from '../../dev/import-paths';

export { getFixturePath };

/** Creates a directory outside the library that is removed when the test finishes. */
export async function createSourceDirectory() {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'tuckleaf-source-'));
  onTestFinished(() => fs.rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Writes a file outside the library, and returns its path. */
export async function writeSourceFile(bytes, fileName = 'story.epub') {
  const filePath = path.join(await createSourceDirectory(), fileName);
  await fs.writeFile(filePath, bytes);
  return filePath;
}

/** Imports the fixtures as one pick. */
export function importFixtures(context, names) {
  return importPaths(
    context,
    names.map((name) => getFixturePath(name)),
  );
}

export async function importFixture(context, name) {
  const [job] = await importFixtures(context, [name]);
  return job;
}

export async function importBytes(context, bytes, fileName) {
  const [job] = await importPaths(context, [await writeSourceFile(bytes, fileName)]);
  return job;
}
