import { createProgressReporter, type TaskOptions } from '../export';
import { EPUB_DIRECTORY } from '../imports';
import type { Clock } from '../ports/clock';
import type { StoredEntry } from '../ports/files';
import {
  createEpubCopier,
  listTopLevelFiles,
  type BackupTarget,
  type FileStores,
} from './epub-copier';
import { formatFileTime, getUnusedName } from './file-names';
import { skipIfUnreadable } from './unreadable-file';

/** The directory of `libraryFiles` that holds the phone's database and its write-ahead log. */
export const DATABASE_DIRECTORY = 'database';

export interface RescueResult {
  savedFileCount: number;
  failedFileCount: number;
}

/** Copies the database files and every EPUB without opening the database, and changes neither. */
export async function rescueLibrary(
  context: FileStores & { clock: Clock },
  target: BackupTarget,
  options: TaskOptions = {},
): Promise<RescueResult> {
  const { libraryFiles, clock } = context;
  const reportProgress = createProgressReporter(options);
  const files = await listTopLevelFiles(target);
  const copier = createEpubCopier(context, target, files);
  // One prefix for all, because SQLite finds the write-ahead log by the database's name.
  const namePrefix = `Tuckleaf database ${formatFileTime(clock.now())}`;

  async function copyDatabaseFile({ name }: StoredEntry) {
    const sourceUri = await libraryFiles.getUri(`${DATABASE_DIRECTORY}/${name}`);
    const fileName = getUnusedName(`${namePrefix} ${name}`, files);
    await target.directoryWriter.createFile(target.directoryUri, fileName, sourceUri);
  }

  async function copyEpubFile({ name, size }: StoredEntry) {
    const filePath = `${EPUB_DIRECTORY}/${name}`;
    const fileHash = await libraryFiles.computeSha256(filePath);
    const epub = { fileName: 'Story.epub', fileHash, fileSize: size };
    if (!copier.hasCopy(epub)) await copier.writeCopy(epub, filePath);
  }

  const databaseEntries = await libraryFiles.listEntries(DATABASE_DIRECTORY);
  const epubEntries = await libraryFiles.listEntries(EPUB_DIRECTORY);
  const copySteps = [
    ...databaseEntries.map((entry) => () => copyDatabaseFile(entry)),
    ...epubEntries.map((entry) => () => copyEpubFile(entry)),
  ];

  let failedFileCount = 0;
  for (const [index, copyFile] of copySteps.entries()) {
    await reportProgress('copyingFiles', index, copySteps.length);
    if ((await skipIfUnreadable(copyFile())) === null) failedFileCount += 1;
  }
  return { savedFileCount: copySteps.length - failedFileCount, failedFileCount };
}
