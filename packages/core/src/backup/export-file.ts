import type { CoreContext } from '../context';
import { getExportFileName, writeExport, type ExportOptions } from '../export';
import { runWithScratchDirectory } from './scratch-directory';

const EXPORT_DIRECTORY = 'export';

/** Writes the export to `path`, which must not exist, in `cacheFiles`. */
export function writeExportFile(
  context: CoreContext,
  path: string,
  options?: ExportOptions,
): Promise<{ storyCount: number }> {
  return writeExport(context, (text) => context.cacheFiles.appendText(path, text), options);
}

/** Calls `saveFile` with the URI of a temporary export file that has a readable name. */
export function exportLibrary<Result>(
  context: CoreContext,
  saveFile: (sourceUri: string) => Promise<Result>,
  options?: ExportOptions,
): Promise<Result> {
  const path = `${EXPORT_DIRECTORY}/${getExportFileName(context.clock.now())}`;
  return runWithScratchDirectory(context.cacheFiles, EXPORT_DIRECTORY, async () => {
    await writeExportFile(context, path, options);
    return saveFile(await context.cacheFiles.getUri(path));
  });
}
