import type { CoreContext } from '../context';
import {
  checkExportSize,
  createProgressReporter,
  parseExport,
  type LibraryExport,
  type ReportProgress,
  type TaskOptions,
} from '../export';
import type { DirectoryFile, DirectoryScanner, ExternalFile, FileStore } from '../ports/files';
import { runWithReservations } from '../stored-files';
import { listRecordsFiles } from './records-file';
import { commitRestore, type RestoreCounts } from './restore/commit-restore';
import { RESTORE_DIRECTORY, stageFiles } from './restore/stage-files';
import { runWithScratchDirectory } from './scratch-directory';

export interface RestoreSource {
  recordsFile: ExternalFile;
  /** The files among which the EPUBs are looked for; empty for an export on its own. */
  files: readonly DirectoryFile[];
}

export interface RestoreResult extends RestoreCounts {
  /** One title for each EPUB that neither the source nor this device has intact. */
  unavailableTitles: string[];
}

const RECORDS_PATH = `${RESTORE_DIRECTORY}/records.json`;

/** Returns the backups in a picked directory, the latest first. */
export async function listBackups(
  scanner: DirectoryScanner,
  directoryUri: string,
): Promise<RestoreSource[]> {
  const files = await scanner.listFiles(directoryUri);
  return listRecordsFiles(files).map((recordsFile) => ({ recordsFile, files }));
}

async function readRecordsFile(
  cacheFiles: FileStore,
  file: ExternalFile,
  reportProgress: ReportProgress,
): Promise<LibraryExport> {
  checkExportSize(file.size);
  await cacheFiles.copyExternalFile(file, RECORDS_PATH);
  // The reported size can be absent or out of date.
  checkExportSize(await cacheFiles.getSize(RECORDS_PATH));
  return parseExport(await cacheFiles.readBytes(RECORDS_PATH), reportProgress);
}

/**
 * Adds what `source` has and the library lacks. The EPUBs are copied and parsed first, and one
 * transaction then writes every record, so a failure, a cancellation or a kill changes nothing.
 */
export function restoreLibrary(
  context: CoreContext,
  { recordsFile, files }: RestoreSource,
  options: TaskOptions = {},
): Promise<RestoreResult> {
  const reportProgress = createProgressReporter(options);
  return runWithScratchDirectory(context.cacheFiles, RESTORE_DIRECTORY, async () => {
    const library = await readRecordsFile(context.cacheFiles, recordsFile, reportProgress);
    return runWithReservations(context, async (reservePath) => {
      const { stories } = library;
      const staging = await stageFiles(context, { stories, files, reservePath, reportProgress });
      const counts = await commitRestore(context, library, staging, reportProgress);
      return { ...counts, unavailableTitles: staging.unavailableTitles };
    });
  });
}
