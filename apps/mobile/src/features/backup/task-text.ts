import { FileError, isStorageFullError } from '@tuckleaf/core';
import {
  parseRecordsFileName,
  type BackupResult,
  type RescueResult,
  type RestoreResult,
} from '@tuckleaf/core/backup';
import {
  ExportError,
  MAX_EXPORT_BYTES,
  type TaskPhase,
  type TaskProgress,
} from '@tuckleaf/core/export';
import {
  formatCalendarDate,
  formatCount,
  formatFileSize,
  formatNumber,
  formatStoryCount,
} from '@tuckleaf/domain/format';

export interface TaskOutcome {
  title: string;
  message: string;
  warnings?: string[];
}

export const PHASE_LABELS: Record<TaskPhase, string> = {
  readingRecords: 'Reading records',
  copyingFiles: 'Copying files',
  savingRecords: 'Adding to your library',
};

const SIZE_LIMIT = formatFileSize(MAX_EXPORT_BYTES);
const MAX_LISTED_TITLES = 5;

export function getTaskPercent({ completedCount, totalCount }: TaskProgress): number {
  return totalCount === 0 ? 0 : (completedCount / totalCount) * 100;
}

/** Returns `a`, `a and b` or `a, b and c`. */
function joinPhrases(phrases: readonly string[]): string {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)].filter(Boolean).join(' and ');
}

function listTitles(titles: readonly string[]): string {
  const quotedTitles = [...new Set(titles)].map((title) => `“${title}”`);
  const otherTitles = quotedTitles.splice(MAX_LISTED_TITLES);
  if (otherTitles.length > 0) quotedTitles.push(`${formatNumber(otherTitles.length)} more`);
  return joinPhrases(quotedTitles);
}

function describeUnavailable(titles: readonly string[], location: string): string[] {
  if (titles.length === 0) return [];
  return [
    `${formatCount(titles.length, 'EPUB')} missing or damaged ${location}: ${listTitles(titles)}.`,
  ];
}

function describeStoriesWithoutFile(storyCount: number): string[] {
  if (storyCount === 0) return [];
  return [
    `An export holds no EPUBs. To read ${formatStoryCount(storyCount)} without a file, import ${storyCount === 1 ? 'it' : 'them'} again or restore from a backup folder.`,
  ];
}

function describeExportError({ code, valuePath }: ExportError): string {
  switch (code) {
    case 'tooLarge':
      return `This file is larger than ${SIZE_LIMIT}, the most that Tuckleaf can restore.`;
    case 'emptyFile':
      return 'This file is empty. It may not have finished saving or downloading.';
    case 'notUtf8':
      return "This file isn't UTF-8 text. If you edited it, save it again as UTF-8, not UTF-16 or ANSI.";
    case 'invalidJson':
      return "This file is damaged or incomplete: it isn't valid JSON. If you edited it, look for an extra comma, a comment or text around it.";
    case 'notAnExport':
      return "This file isn't a Tuckleaf export or backup.";
    case 'newerFormat':
      return 'This file was made by a newer version of Tuckleaf. Update the app to restore it.';
    case 'invalidValue':
      return `This file is damaged: the value at “${valuePath}” is missing or invalid.`;
    case 'duplicateValue':
      return `This file is damaged: the entry at “${valuePath}” repeats a record.`;
  }
}

export function describeTaskError(error: unknown): string {
  if (error instanceof ExportError) return describeExportError(error);
  if (isStorageFullError(error)) return 'Not enough storage. Free up some space and try again.';
  if (!(error instanceof FileError)) return 'Something went wrong. Try again.';
  return error.code === 'accessLost'
    ? "Tuckleaf can't open that folder or file. Choose it again."
    : "A file couldn't be read or written. Try again.";
}

export function describeBackup(result: BackupResult, directoryName: string): TaskOutcome {
  const { copied, present } = result.fileCounts;
  const presentText = present > 0 ? `, ${formatNumber(present)} already there` : '';
  const warnings = describeUnavailable(result.unavailableTitles, 'on this device, so not copied');
  if (result.isTooLargeToRestore) {
    warnings.push(`Your records take more than ${SIZE_LIMIT}, the most that Tuckleaf can restore.`);
  }
  return {
    title: 'Library backed up',
    message: `${formatStoryCount(result.storyCount)} saved in “${directoryName}”. ${formatCount(copied, 'EPUB')} copied${presentText}.`,
    warnings,
  };
}

/** `hasFiles` is false for an export, which is not expected to come with EPUBs. */
export function describeRestore(result: RestoreResult, hasFiles: boolean): TaskOutcome {
  const { storyCount, fileCount, highlightCount, noteCount, unavailableTitles } = result;
  const additions = [
    storyCount > 0 && formatStoryCount(storyCount),
    fileCount > 0 && formatCount(fileCount, 'EPUB'),
    highlightCount > 0 && formatCount(highlightCount, 'highlight'),
    noteCount > 0 && formatCount(noteCount, 'note'),
  ].filter((phrase) => phrase !== false);
  return {
    title: 'Library restored',
    message:
      additions.length > 0
        ? `Added ${joinPhrases(additions)}.`
        : 'Your library already had these stories, highlights and notes.',
    warnings: hasFiles
      ? describeUnavailable(unavailableTitles, 'in this backup')
      : describeStoriesWithoutFile(result.storyWithoutFileCount),
  };
}

export function describeRescue(result: RescueResult, directoryName: string): TaskOutcome {
  const { savedFileCount, failedFileCount } = result;
  return {
    title: failedFileCount === 0 ? 'Data saved' : "Some data wasn't saved",
    message: `${formatCount(savedFileCount, 'file')} saved in “${directoryName}”. The EPUBs can be imported again. Keep the database files: they hold your notes and progress.`,
    warnings:
      failedFileCount > 0 ? [`${formatCount(failedFileCount, 'file')} couldn't be copied.`] : [],
  };
}

export function describeIncompleteBackup(result: RescueResult, directoryName: string): TaskOutcome {
  const { message, warnings = [] } = describeRescue(result, directoryName);
  return {
    title: 'Backup incomplete',
    message,
    warnings: [
      "Your records couldn't be read, so the library's files were copied as they are. Keep your earlier backups.",
      ...warnings,
    ],
  };
}

export function describeRecordsFile(fileName: string): { label: string; description?: string } {
  const details = parseRecordsFileName(fileName);
  if (!details) return { label: fileName };
  return {
    label: `${formatCalendarDate(details.date)}, ${details.time}`,
    description: formatStoryCount(details.storyCount),
  };
}
