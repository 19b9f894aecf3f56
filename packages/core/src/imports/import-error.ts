import { EpubError } from '@tuckleaf/epub';

import { FileError } from '../ports/files';
import { isStorageFullError } from '../storage-errors';

export const IMPORT_ERROR_MESSAGES = {
  unreadable: 'Not a readable EPUB',
  protected: 'Protected file',
  tooLarge: 'File too large',
  incomplete: 'Not fully downloaded yet',
  storageFull: 'Not enough storage',
  accessLost: "Couldn't open this file",
  interrupted: 'The app closed twice while importing this file',
  unexpected: "Couldn't save this story",
} as const;

export type ImportErrorCode = keyof typeof IMPORT_ERROR_MESSAGES;

/** The failures that another attempt with the same source can resolve. */
export const RETRYABLE_ERRORS: readonly ImportErrorCode[] = [
  'incomplete',
  'storageFull',
  'accessLost',
  'interrupted',
  'unexpected',
];

/** Classifies an error from any step of an import. */
export function getImportErrorCode(error: unknown): ImportErrorCode {
  if (error instanceof EpubError) return error.code === 'too-large' ? 'tooLarge' : error.code;
  if (isStorageFullError(error)) return 'storageFull';
  return error instanceof FileError ? 'accessLost' : 'unexpected';
}
