import { VersionError, type EpubVersion, type VersionErrorCode } from '@tuckleaf/core/versions';
import { describeChange } from '@tuckleaf/domain/changes';
import {
  formatCalendarDate,
  formatCount,
  formatDate,
  formatFileSize,
} from '@tuckleaf/domain/format';

const ERROR_MESSAGES: Record<VersionErrorCode, string> = {
  fileMissing: "This version's file is not on this device. Import it again first.",
  versionMissing: 'This version has been deleted.',
  isCurrent: "The current version can't be deleted.",
};

export function formatVersionTitle(version: EpubVersion): string {
  return `Imported ${formatDate(version.importedAt)}`;
}

export function formatVersionSize({ chapterCount, words, fileSize }: EpubVersion): string {
  return [
    formatCount(chapterCount, 'chapter'),
    formatCount(words, 'word'),
    formatFileSize(fileSize),
  ].join(' · ');
}

/** Returns `imported 3 Jan 2027, with 900 words in 2 chapters`, to tell apart imports of one day. */
export function describeVersion({ importedAt, words, chapterCount }: EpubVersion): string {
  return `imported ${formatDate(importedAt)}, with ${formatCount(words, 'word')} in ${formatCount(chapterCount, 'chapter')}`;
}

/** Adds the archive's date to the size, because old downloads are often all imported on one day. */
export function formatVersionDetails(version: EpubVersion): string {
  const { sourceUpdatedAt } = version;
  const dateLine = sourceUpdatedAt ? `\nStory updated ${formatCalendarDate(sourceUpdatedAt)}` : '';
  return formatVersionSize(version) + dateLine;
}

export function describeVersionChange({ change }: EpubVersion): string {
  if (!change) return 'First import';
  return (change.isOlderCopy ? 'Older copy · ' : '') + describeChange(change);
}

export function getVersionErrorMessage(error: Error, fallbackMessage: string): string {
  return error instanceof VersionError ? ERROR_MESSAGES[error.code] : fallbackMessage;
}
