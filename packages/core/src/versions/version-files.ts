import type { CoreContext } from '../context';
import { VersionError } from './version-error';
import { setFileMissing, type EpubVersion } from './version-repository';

export const VERSION_CACHE_ROOT = 'versions';

/** Returns the directory of `cacheFiles` that holds everything derived from one version. */
export function getVersionCacheDirectory(versionId: string): string {
  return `${VERSION_CACHE_ROOT}/${versionId}`;
}

/** Call it before deleting the rows: after a kill, nothing else would lead to these directories. */
export async function removeVersionCaches(
  { cacheFiles }: CoreContext,
  versionIds: readonly string[],
): Promise<void> {
  const entries = await cacheFiles.listEntries(VERSION_CACHE_ROOT);
  const cachedIds = new Set(entries.map((entry) => entry.name));
  for (const versionId of versionIds) {
    if (cachedIds.has(versionId)) await cacheFiles.removePath(getVersionCacheDirectory(versionId));
  }
}

/** Rejects with `fileMissing` if the stored EPUB does not exist, and records what it found. */
export async function assertFileExists(context: CoreContext, version: EpubVersion): Promise<void> {
  const isFileMissing = (await context.libraryFiles.getSize(version.filePath)) === null;
  if (isFileMissing !== version.isFileMissing) {
    await context.database.runTransaction((transaction) =>
      setFileMissing(transaction, version.id, isFileMissing),
    );
  }
  if (isFileMissing) throw new VersionError('fileMissing', version.id);
}
