import type { DirectoryFile, FileStore } from '../ports/files';
import type { BackupTarget } from './epub-copier';
import { getUnusedName, parseRecordsFileName } from './file-names';

/** A records file stays here until its copy is complete, which identifies a half-written copy. */
const PENDING_DIRECTORY = 'backup-pending';

function getSortKey({ name }: DirectoryFile): string {
  const details = parseRecordsFileName(name);
  return details ? `${details.date} ${details.time}` : '';
}

/** Returns the records files of backups, the latest first. Without any, every JSON file. */
export function listRecordsFiles(files: readonly DirectoryFile[]): DirectoryFile[] {
  const jsonFiles = files.filter((file) => /^[^.].*\.json$/i.test(file.name));
  const recordsFiles = jsonFiles.filter((file) => parseRecordsFileName(file.name) !== null);
  // The name comes first, because copying a directory resets its modification times.
  return (recordsFiles.length > 0 ? recordsFiles : jsonFiles).sort(
    (left, right) =>
      getSortKey(right).localeCompare(getSortKey(left)) || right.modifiedAt - left.modifiedAt,
  );
}

/** Removes the records files that an earlier run left half-written, and returns the other files. */
export async function removeTruncatedRecords(
  cacheFiles: FileStore,
  { directoryWriter }: BackupTarget,
  files: readonly DirectoryFile[],
): Promise<DirectoryFile[]> {
  const entries = await cacheFiles.listEntries(PENDING_DIRECTORY);
  const expectedSizes = new Map(entries.map((entry) => [entry.name, entry.size]));
  const isTruncated = (file: DirectoryFile) => file.size < (expectedSizes.get(file.name) ?? 0);
  for (const file of files.filter(isTruncated)) await directoryWriter.removeFile(file);
  await cacheFiles.removePath(PENDING_DIRECTORY);
  return files.filter((file) => !isTruncated(file));
}

async function hasSameContent(cacheFiles: FileStore, file: DirectoryFile, path: string) {
  if (file.size !== (await cacheFiles.getSize(path))) return false;
  const copyPath = `${path}.previous`;
  await cacheFiles.copyExternalFile(file, copyPath);
  return (await cacheFiles.computeSha256(copyPath)) === (await cacheFiles.computeSha256(path));
}

/** Adds the export at `path` of `cacheFiles` to the directory, unless its latest one is equal. */
export async function addRecordsFile(
  cacheFiles: FileStore,
  { directoryUri, directoryWriter }: BackupTarget,
  files: readonly DirectoryFile[],
  { path, fileName }: { path: string; fileName: string },
): Promise<void> {
  const [latestFile] = listRecordsFiles(files);
  if (latestFile && (await hasSameContent(cacheFiles, latestFile, path))) return;

  const unusedName = getUnusedName(fileName, files);
  const pendingPath = `${PENDING_DIRECTORY}/${unusedName}`;
  await cacheFiles.moveFile(path, pendingPath);
  await directoryWriter.createFile(directoryUri, unusedName, await cacheFiles.getUri(pendingPath));
  await cacheFiles.removePath(PENDING_DIRECTORY);
}
