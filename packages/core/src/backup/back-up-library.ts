import type { CoreContext } from '../context';
import {
  createProgressReporter,
  MAX_EXPORT_BYTES,
  type ExportedStory,
  type TaskOptions,
} from '../export';
import { isVersionFileIntact } from '../imports';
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

export interface BackupResult {
  storyCount: number;
  /** The number of EPUBs by outcome. An `unavailable` one is missing or damaged on this device. */
  fileCounts: Record<'copied' | 'present' | 'unavailable', number>;
  /** The records file exceeds `MAX_EXPORT_BYTES`. */
  isTooLargeToRestore: boolean;
}

const BACKUP_DIRECTORY = 'backup';
const RECORDS_PATH = `${BACKUP_DIRECTORY}/records.json`;

function listEpubFiles(story: ExportedStory): EpubFile[] {
  return story.versions.map((version) => ({
    fileName: getEpubFileName(story, version),
    fileHash: version.fileHash,
    fileSize: version.fileSize,
  }));
}

async function backUpEpub(context: CoreContext, copier: EpubCopier, epub: EpubFile) {
  if (copier.hasCopy(epub)) return 'present';
  const version = await findVersionByHash(context.database, epub.fileHash);
  if (!version || !(await isVersionFileIntact(context, version))) return 'unavailable';
  return copier.writeCopy(epub, version.filePath);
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
    const epubs: EpubFile[] = [];
    const { storyCount } = await writeExportFile(context, RECORDS_PATH, {
      ...options,
      onStory: (story) => epubs.push(...listEpubFiles(story)),
    });
    const recordsSize = (await cacheFiles.getSize(RECORDS_PATH)) ?? 0;

    const copier = createEpubCopier(context, target, files);
    const fileCounts = { copied: 0, present: 0, unavailable: 0 };
    for (const [index, epub] of epubs.entries()) {
      await reportProgress('copyingFiles', index, epubs.length);
      fileCounts[await backUpEpub(context, copier, epub)] += 1;
    }

    const fileName = getRecordsFileName(clock.now(), storyCount);
    await addRecordsFile(cacheFiles, target, files, { path: RECORDS_PATH, fileName });
    return { storyCount, fileCounts, isTooLargeToRestore: recordsSize > MAX_EXPORT_BYTES };
  });
}
