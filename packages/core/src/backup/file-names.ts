import type { Timestamp } from '@tuckleaf/domain';
import { formatStoryCount, getLocalCalendarDate } from '@tuckleaf/domain/format';

const HASH_TAG_LENGTH = 12;
const HASH_TAG = /\[tuckleaf ([0-9a-f]{12})\]/;
const RECORDS_FILE_NAME =
  /^Tuckleaf backup (\d{4}-\d{2}-\d{2}) (\d{2})\.(\d{2})\.\d{2} \(([\d,]+) stor/;
const EXTENSION = /(\.[^.]*)?$/;

export function getHashTag(fileHash: string): string {
  return fileHash.slice(0, HASH_TAG_LENGTH);
}

/** Returns `null` unless `fileName` is that of a backed-up EPUB. */
export function parseHashTag(fileName: string): string | null {
  return HASH_TAG.exec(fileName)?.[1] ?? null;
}

/** The tag separates versions with equal names, and identifies the file after a story is retitled. */
export function addHashTag(fileName: string, fileHash: string): string {
  return fileName.replace(EXTENSION, ` [tuckleaf ${getHashTag(fileHash)}]$&`);
}

/** Numbers `fileName` if one of `files` has it. Some file systems ignore letter case. */
export function getUnusedName(fileName: string, files: readonly { name: string }[]): string {
  const usedNames = new Set(files.map((file) => file.name.toLowerCase()));
  let candidate = fileName;
  for (let number = 2; usedNames.has(candidate.toLowerCase()); number += 1) {
    candidate = fileName.replace(EXTENSION, ` (${number})$&`);
  }
  return candidate;
}

/** Returns the local time as `2027-01-08 19.30.05`. */
export function formatFileTime(timestamp: Timestamp): string {
  const date = new Date(timestamp);
  const timeParts = [date.getHours(), date.getMinutes(), date.getSeconds()];
  const time = timeParts.map((part) => String(part).padStart(2, '0')).join('.');
  return `${getLocalCalendarDate(timestamp)} ${time}`;
}

export function getRecordsFileName(timestamp: Timestamp, storyCount: number): string {
  return `Tuckleaf backup ${formatFileTime(timestamp)} (${formatStoryCount(storyCount)}).json`;
}

/** The inverse of `getRecordsFileName`, to the minute. Returns `null` for any other name. */
export function parseRecordsFileName(
  fileName: string,
): { date: string; time: string; storyCount: number } | null {
  const match = RECORDS_FILE_NAME.exec(fileName);
  if (!match) return null;
  const [, date = '', hours, minutes, storyCount = ''] = match;
  return { date, time: `${hours}:${minutes}`, storyCount: Number(storyCount.replaceAll(',', '')) };
}
