import type { CoreContext } from '../context';
import {
  createProgressReporter,
  MAX_EXPORT_BYTES,
  TaskCancelledError,
  type ExportedStory,
  type TaskOptions,
} from '../export';
import { isVersionFileIntact } from '../imports';
import { FileError } from '../ports/files';
import { findVersionByHash, getEpubFileName } from '../versions';
import {
  createEpubCopier,
  listTopLevelFiles,
  type BackupTarget,
  type EpubCopier,
  type EpubFile,
} from './epub-copier';
import { writeExportFile } from './export-file';
import { getRecordsFileName } from './file-names';
import { addRecordsFile, removeTruncatedRecords } from './records-file';
import { runWithScratchDirectory } from './scratch-directory';
import { skipIfUnreadable } from './unreadable-file';

export interface BackupResult {
  storyCount: number;
  /** The number of EPUBs that were copied, and that the directory already had. */
  fileCounts: Record<'copied' | 'present', number>;
  /** One title for each EPUB that is missing or damaged on this device. */
  unavailableTitles: string[];
  /** The records file exceeds `MAX_EXPORT_BYTES`. */
  isTooLargeToRestore: boolean;
}

/** The database failed while the records were read. `rescueLibrary` can still save the files. */
export class UnreadableRecordsError extends Error {
  override readonly name = 'UnreadableRecordsError';
}

interface VersionEpub extends EpubFile {
  title: string;
  isCurrent: boolean;
}

const BACKUP_DIRECTORY = 'backup';
const RECORDS_PATH = `${BACKUP_DIRECTORY}/records.json`;

function listEpubFiles(story: ExportedStory): VersionEpub[] {
  return story.versions.map((version) => ({
    fileName: getEpubFileName(story, version),
    fileHash: version.fileHash,
    fileSize: version.fileSize,
    title: story.title,
    isCurrent: version.isCurrent,
  }));
}

/** Writes the export to `RECORDS_PATH`, and lists the EPUBs that it names. */
async function writeRecords(context: CoreContext, options: TaskOptions) {
  const epubs: VersionEpub[] = [];
  const onStory = (story: ExportedStory) => epubs.push(...listEpubFiles(story));
  try {
    const { storyCount } = await writeExportFile(context, RECORDS_PATH, { ...options, onStory });
    return { storyCount, epubs };
  } catch (error) {
    if (error instanceof FileError || error instanceof TaskCancelledError) throw error;
    throw new UnreadableRecordsError(`writeExport failed: ${String(error)}`, { cause: error });
  }
}

async function backUpEpub(context: CoreContext, copier: EpubCopier, epub: VersionEpub) {
  if (copier.hasCopy(epub)) return 'present';
  const version = await findVersionByHash(context.database, epub.fileHash);
  // An earlier download that only a restored export names was never on this device.
  if (!version) return epub.isCurrent ? 'unavailable' : 'detached';
  const isIntact = await skipIfUnreadable(isVersionFileIntact(context, version));
  return isIntact ? copier.writeCopy(epub, version.filePath) : 'unavailable';
}

/**
 * Adds the EPUBs that the directory lacks, and then a new records file. It overwrites nothing, so
 * every earlier backup in the directory stays restorable.
 */
export function backUpLibrary(
  context: CoreContext,
  target: BackupTarget,
  options: TaskOptions = {},
): Promise<BackupResult> {
  const { cacheFiles, clock } = context;
  const reportProgress = createProgressReporter(options);

  return runWithScratchDirectory(cacheFiles, BACKUP_DIRECTORY, async () => {
    const files = await removeTruncatedRecords(cacheFiles, target, await listTopLevelFiles(target));
    const { storyCount, epubs } = await writeRecords(context, options);
    const recordsSize = (await cacheFiles.getSize(RECORDS_PATH)) ?? 0;

    const copier = createEpubCopier(context, target, files);
    const fileCounts = { copied: 0, present: 0 };
    const unavailableTitles: string[] = [];
    for (const [index, epub] of epubs.entries()) {
      await reportProgress('copyingFiles', index, epubs.length);
      const outcome = await backUpEpub(context, copier, epub);
      if (outcome === 'unavailable') unavailableTitles.push(epub.title);
      else if (outcome !== 'detached') fileCounts[outcome] += 1;
    }

    const fileName = getRecordsFileName(clock.now(), storyCount);
    await addRecordsFile(cacheFiles, target, files, { path: RECORDS_PATH, fileName });
    const isTooLargeToRestore = recordsSize > MAX_EXPORT_BYTES;
    return { storyCount, fileCounts, unavailableTitles, isTooLargeToRestore };
  });
}
