import fs from 'node:fs/promises';
import path from 'node:path';

import { nodeDirectoryScanner } from '../../dev/node-files';
import { countImportJobs, listImportJobs, processImportQueue } from '../../src/imports';
import { scanWatchedDirectory, watchDirectory } from '../../src/watched-directory';
import { createTestContext } from '../support/context';
import { createSourceDirectory } from '../support/imports';

export const EMPTY_SUMMARY = { New: 0, Updated: 0, Unchanged: 0, Failed: 0, Waiting: 0 };

/** Creates an empty library that watches an empty directory. */
export async function createWatchedLibrary(options) {
  const context = await createTestContext(options);
  const directory = await createSourceDirectory();
  await watchDirectory(context, { uri: directory, name: 'Downloads' });
  const listJobs = () => listImportJobs(context.database, { category: null, limit: 100 });
  const scanDirectory = () => scanWatchedDirectory(context, nodeDirectoryScanner);

  return {
    context,
    directory,
    listJobs,
    scanDirectory,
    getSummary: () => countImportJobs(context.database, 'undismissed'),

    async writeFile(relativePath, bytes, modifiedAtSeconds = 1000) {
      const filePath = path.join(directory, relativePath);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await fs.writeFile(filePath, bytes);
      await fs.utimes(filePath, modifiedAtSeconds, modifiedAtSeconds);
    },

    /** Scans, runs the queue, and returns every job, the latest batch first. */
    async importDirectory() {
      await scanDirectory();
      await processImportQueue(context);
      return listJobs();
    },
  };
}
