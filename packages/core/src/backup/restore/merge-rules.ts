/** What a restore does where the library and the backup differ. Applying a rule twice adds nothing. */
import type { Note, Progress, Timestamp } from '@tuckleaf/domain';
import { isOlderCopy } from '@tuckleaf/domain/changes';
import { findByName, isSameFilter, type SavedFilter } from '@tuckleaf/domain/filters';
import { isFurther } from '@tuckleaf/domain/reading';
import { v5 as createUuidV5 } from 'uuid';

import type { ExportedStory, ExportedVersion } from '../../export';
import type { EpubVersion } from '../../versions';
import type { UserState } from './restore-repository';

const CONFLICT_COPY_NAMESPACE = '3b0c6a52-7e41-4d8f-a1c9-5f2e8d7b6c34';

function isOlderVersion(left: EpubVersion, right: EpubVersion): boolean {
  return isOlderCopy(
    { ...left, updatedAt: left.sourceUpdatedAt },
    { ...right, updatedAt: right.sourceUpdatedAt },
  );
}

/**
 * Chooses the backup's current version, unless its file is unavailable, the library already had it
 * and the user reads another, or the library's is a later download that the backup lacks.
 * `versions` are the library's, the latest import first. `addedHashes` are the restored files.
 */
export function chooseCurrentVersion(
  versions: readonly EpubVersion[],
  records: readonly ExportedVersion[],
  addedHashes: ReadonlySet<string>,
): EpubVersion | undefined {
  const findRecord = (version: EpubVersion) =>
    records.find((record) => record.fileHash === version.fileHash);
  const local = versions.find((version) => version.isCurrent);
  const backedUp = versions.find((version) => findRecord(version)?.isCurrent);

  if (!backedUp || backedUp.isFileMissing) {
    const isNewest = (version: EpubVersion) =>
      !versions.some((other) => isOlderVersion(version, other));
    return local ?? versions.find(isNewest) ?? versions[0];
  }
  if (!local || local.isFileMissing) return backedUp;
  const isLaterDownload = !findRecord(local) && !isOlderVersion(local, backedUp);
  return isLaterDownload || !addedHashes.has(backedUp.fileHash) ? local : backedUp;
}

/**
 * The furthest position wins, except over one that was saved later in a story that the library
 * already had then: that is a re-read. `addedAt` is when this library got the story.
 */
export function shouldRestoreProgress(
  local: Progress | undefined,
  backedUp: Progress,
  addedAt: Timestamp,
): boolean {
  if (!local) return true;
  if (local.updatedAt >= backedUp.updatedAt && addedAt <= backedUp.updatedAt) return false;
  return isFurther(backedUp, local);
}

/** A status or rating that the user set in this library is kept. */
export function mergeUserState(
  local: UserState,
  record: ExportedStory,
  isProgressRestored: boolean,
): UserState {
  // Opening a story sets Reading, so beside a restored position that is no choice of the user's.
  const isAutomatic =
    local.status === 'Saved' || (local.status === 'Reading' && isProgressRestored);
  const { status, finishedAt } = isAutomatic && record.status !== 'Saved' ? record : local;
  const { lastOpenedAt } =
    (record.lastOpenedAt ?? -1) > (local.lastOpenedAt ?? -1) ? record : local;
  return {
    storyId: local.storyId,
    status,
    userRating: local.userRating ?? record.userRating,
    addedAt: Math.min(local.addedAt, record.addedAt),
    lastOpenedAt,
    finishedAt,
  };
}

/** The id is derived from the text, so a second restore finds the same copy. */
export function createConflictCopy(note: Note): Note {
  const id = createUuidV5(JSON.stringify([note.id, note.body]), CONFLICT_COPY_NAMESPACE);
  return { ...note, id, isConflictCopy: true };
}

/** Returns the filters to add. One whose name is used by a different filter gets a number. */
export function listMissingFilters(
  localFilters: readonly SavedFilter[],
  backedUpFilters: readonly SavedFilter[],
): SavedFilter[] {
  const filters = [...localFilters];
  for (const { name: baseName, filter } of backedUpFilters) {
    for (let number = 1; ; number += 1) {
      const name = number === 1 ? baseName : `${baseName} (${number})`;
      const existing = findByName(filters, name);
      if (!existing) filters.push({ name, filter });
      if (!existing || isSameFilter(existing.filter, filter)) break;
    }
  }
  return filters.slice(localFilters.length);
}
