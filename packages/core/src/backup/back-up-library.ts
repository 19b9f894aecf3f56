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
    const epubs: VersionEpub[] = [];
    const { storyCount } = await writeExportFile(context, RECORDS_PATH, {
      ...options,
      onStory: (story) => epubs.push(...listEpubFiles(story)),
    });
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
