import { EpubError, MAX_FILE_BYTES, openEpub, type EpubImage } from '@tuckleaf/epub';
import { v4 as createUuid } from 'uuid';

import type { CoreContext } from '../context';
import type { Transaction } from '../database/database';
import type { ExternalFile } from '../ports/files';
import { insertRemovalCandidate, runWithReservedPath } from '../stored-files';
import { deleteRemovalCandidates } from '../stored-files/removal-candidate-repository';
import {
  commitVersion,
  prepareVersion,
  readVersionContent,
  updateVersionFile,
  type EpubVersion,
  type VersionContent,
  type VersionRequest,
  type VersionResult,
} from '../versions';

/** A complete copy of a user's file in the library's storage. */
export interface EpubCopy {
  filePath: string;
  fileHash: string;
}

interface ParsedCopy extends EpubCopy {
  fileSize: number;
  content: VersionContent;
  cover: EpubImage | null;
}

/** The image formats that both platforms decode. iOS needs the extension to load a local image. */
const COVER_EXTENSIONS: Record<string, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/gif': 'gif',
  'image/webp': 'webp',
};

export const EPUB_DIRECTORY = 'epubs';

export function createEpubPath(): string {
  return `${EPUB_DIRECTORY}/${createUuid()}.epub`;
}

/** Returns `null` for an image format that cannot be displayed. */
export function createCoverPath(mediaType: string): string | null {
  const extension = COVER_EXTENSIONS[mediaType];
  return extension ? `covers/${createUuid()}.${extension}` : null;
}

function checkFileSize(fileSize: number | null): void {
  if (fileSize !== null && fileSize > MAX_FILE_BYTES) {
    throw new EpubError('too-large', `fileSize ${fileSize} exceeds ${MAX_FILE_BYTES} bytes`);
  }
}

/** Copies and hashes `source`. The caller owns `filePath`, for example through a reservation. */
export async function copyEpub(
  { libraryFiles }: CoreContext,
  source: ExternalFile,
  filePath: string,
): Promise<EpubCopy> {
  checkFileSize(source.size);
  await libraryFiles.copyExternalFile(source, filePath);
  // The reported size can be absent or out of date.
  const [fileSize, fileHash] = await Promise.all([
    libraryFiles.getSize(filePath),
    libraryFiles.computeSha256(filePath),
  ]);
  checkFileSize(fileSize);
  return { filePath, fileHash };
}

/** Rejects with an `EpubError` for a bad file. */
export async function parseCopy(context: CoreContext, copy: EpubCopy): Promise<ParsedCopy> {
  const bytes = await context.libraryFiles.readBytes(copy.filePath);
  const epub = await openEpub(bytes);
  const content = await readVersionContent(epub);
  return { ...copy, fileSize: bytes.length, content, cover: await epub.readCover() };
}

/** Stores `cover` for `work`, which must commit a version that refers to `coverPath` to keep it. */
function runWithStoredCover<Result>(
  context: CoreContext,
  cover: EpubImage | null,
  work: (coverPath: string | null) => Promise<Result>,
): Promise<Result> {
  const coverPath = cover && createCoverPath(cover.mediaType);
  if (!coverPath) return work(null);

  return runWithReservedPath(context, coverPath, async () => {
    await context.libraryFiles.writeBytes(coverPath, cover.bytes);
    return work(coverPath);
  });
}

/** Commits `parsedCopy` as a version of a story. `onCommit` runs in the same transaction. */
export function storeVersion(
  context: CoreContext,
  { content, cover, ...file }: ParsedCopy,
  target: Omit<VersionRequest, 'content' | 'file'>,
  onCommit?: (transaction: Transaction, result: VersionResult) => Promise<void>,
): Promise<VersionResult> {
  return runWithStoredCover(context, cover, async (coverPath) => {
    const preparedVersion = await prepareVersion(context, {
      ...target,
      content,
      file: { ...file, coverPath },
    });
    return context.database.runTransaction(async (transaction) => {
      const result = await commitVersion(transaction, preparedVersion);
      // Cleanup would otherwise do this in a transaction of its own, which costs a disk flush.
      if (coverPath !== null) await deleteRemovalCandidates(transaction, [coverPath]);
      await onCommit?.(transaction, result);
      return result;
    });
  });
}

/** Whether the stored file of `version` exists and still has the version's hash. */
export async function isVersionFileIntact(
  { libraryFiles }: CoreContext,
  version: EpubVersion,
): Promise<boolean> {
  return (
    !version.isFileMissing &&
    (await libraryFiles.getSize(version.filePath)) === version.fileSize &&
    (await libraryFiles.computeSha256(version.filePath)) === version.fileHash
  );
}

/** Points `version` at `paths`, and leaves the replaced files to `removeUnreferencedFiles`. */
export async function replaceVersionFiles(
  transaction: Transaction,
  version: EpubVersion,
  paths: Pick<EpubVersion, 'filePath' | 'coverPath'>,
): Promise<void> {
  await insertRemovalCandidate(transaction, version.filePath);
  if (version.coverPath !== null) await insertRemovalCandidate(transaction, version.coverPath);
  await updateVersionFile(transaction, version.id, paths);
}

/**
 * Replaces the stored files of `version` with `copy`, which has the same hash. `onCommit` runs in
 * the same transaction.
 */
export async function repairVersion(
  context: CoreContext,
  version: EpubVersion,
  copy: EpubCopy,
  onCommit?: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  const cover = version.coverPath === null ? null : (await parseCopy(context, copy)).cover;
  await runWithStoredCover(context, cover, (coverPath) =>
    context.database.runTransaction(async (transaction) => {
      await replaceVersionFiles(transaction, version, { filePath: copy.filePath, coverPath });
      await onCommit?.(transaction);
    }),
  );
}
