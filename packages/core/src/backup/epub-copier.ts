import type { CoreContext } from '../context';
import { groupBy } from '../group-by';
import type { DirectoryFile, DirectoryScanner, DirectoryWriter } from '../ports/files';
import { addHashTag, getHashTag, getUnusedName, parseHashTag } from './file-names';
import { runWithScratchDirectory } from './scratch-directory';

/** A picked directory, and the ports that reach it. */
export interface BackupTarget {
  directoryUri: string;
  directoryScanner: DirectoryScanner;
  directoryWriter: DirectoryWriter;
}

export type FileStores = Pick<CoreContext, 'libraryFiles' | 'cacheFiles'>;

export interface EpubFile {
  /** Without the hash tag. */
  fileName: string;
  fileHash: string;
  fileSize: number;
}

export interface EpubCopier {
  /** Compares hash tags and sizes, and reads no file. */
  hasCopy(epub: EpubFile): boolean;
  /** Copies the library file at `filePath`, which must be intact, over any half-written copy. */
  writeCopy(epub: EpubFile, filePath: string): Promise<'copied' | 'present'>;
}

const COMPARISON_DIRECTORY = 'backup-comparison';
const COMPARISON_PATH = `${COMPARISON_DIRECTORY}/copy.epub`;

/** A subdirectory can hold another backup, which this one must neither rely on nor change. */
export async function listTopLevelFiles(target: BackupTarget): Promise<DirectoryFile[]> {
  const files = await target.directoryScanner.listFiles(target.directoryUri);
  return files.filter((file) => file.relativePath === file.name);
}

/** Reads `copy`, because the listed size of a file that is only in iCloud is its placeholder's. */
function compareCopy(
  { cacheFiles, libraryFiles }: FileStores,
  copy: DirectoryFile,
  original: EpubFile & { filePath: string },
): Promise<'equal' | 'truncated' | 'different'> {
  return runWithScratchDirectory(cacheFiles, COMPARISON_DIRECTORY, async () => {
    await cacheFiles.copyExternalFile(copy, COMPARISON_PATH);
    if ((await cacheFiles.computeSha256(COMPARISON_PATH)) === original.fileHash) return 'equal';
    const copyBytes = await cacheFiles.readBytes(COMPARISON_PATH);
    const originalBytes = await libraryFiles.readBytes(original.filePath);
    const isPrefix = copyBytes.every((byte, index) => byte === originalBytes[index]);
    return isPrefix ? 'truncated' : 'different';
  });
}

/** `files` is the content of the directory. Only a truncated copy of an EPUB is ever removed. */
export function createEpubCopier(
  stores: FileStores,
  { directoryUri, directoryWriter }: BackupTarget,
  files: readonly DirectoryFile[],
): EpubCopier {
  const getTaggedFiles = groupBy(files, (file) => parseHashTag(file.name));
  const listCopies = (epub: EpubFile) => getTaggedFiles(getHashTag(epub.fileHash));

  return {
    hasCopy: (epub) => listCopies(epub).some((copy) => copy.size === epub.fileSize),

    async writeCopy(epub, filePath) {
      const keptFiles: DirectoryFile[] = [];
      for (const copy of listCopies(epub)) {
        const comparison = await compareCopy(stores, copy, { ...epub, filePath });
        if (comparison === 'equal') return 'present';
        if (comparison === 'truncated') await directoryWriter.removeFile(copy);
        else keptFiles.push(copy);
      }
      const fileName = getUnusedName(addHashTag(epub.fileName, epub.fileHash), keptFiles);
      const sourceUri = await stores.libraryFiles.getUri(filePath);
      await directoryWriter.createFile(directoryUri, fileName, sourceUri);
      return 'copied';
    },
  };
}
