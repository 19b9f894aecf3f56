import type { CoreContext } from '../src';
import { importFiles, type ImportJob } from '../src/imports';
import { describeFile } from './node-files';

/** Imports `filePaths` as one pick, and returns their finished jobs in the same order. */
export function importPaths(
  context: CoreContext,
  filePaths: readonly string[],
): Promise<ImportJob[]> {
  return importFiles(context, filePaths.map(describeFile));
}
