/** Writes the database and the export of this release, which every later release must open. */
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import packageJson from '../package.json';
import { exportLibrary } from '../src/backup';
import { updateSearchIndex } from '../src/library';
import { createNodeContext } from './node-context';
import { seedSampleLibrary } from './sample-library';

const outputDirectory = fileURLToPath(
  new URL(`../tests/releases/fixtures/${packageJson.version}`, import.meta.url),
);
// Rejects if the directory exists, so the fixtures of a release are never overwritten.
await fs.mkdir(outputDirectory);

const context = await createNodeContext();
try {
  await seedSampleLibrary(context);
  await updateSearchIndex(context);
  await exportLibrary(context, (sourcePath) =>
    fs.copyFile(sourcePath, `${outputDirectory}/export.json`),
  );
  const snapshotPath = `${context.rootDirectory}/snapshot.sqlite`;
  await context.database.query('VACUUM INTO ?', [snapshotPath]);
  const snapshot = await fs.readFile(snapshotPath);
  await fs.writeFile(`${outputDirectory}/tuckleaf.sqlite.gz`, gzipSync(snapshot));
  console.log(`Wrote ${outputDirectory}`);
} finally {
  await context.dispose();
}
