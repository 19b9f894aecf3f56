import { v5 as createUuidV5 } from 'uuid';

import type { StoryMetadata } from './story';

/** Part of the stored and synced formats: another value would change every derived id. */
const ID_NAMESPACE = '6f1d3c0e-8b57-4a39-9d42-7c5e0a1b94f6';
const UNKNOWN_NAME = 'unknown';

type IdentityFields = Pick<StoryMetadata, 'sourceWorkId' | 'title' | 'authors'>;

/** Applies Unicode normalisation, case folding and whitespace collapsing. */
export function foldName(name: string): string {
  // The round trip through upper case folds pairs that lower case alone keeps apart (ß, ss).
  const caseFolded = name.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  return caseFolded.normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** Returns the identity of a file without a work id, or `null` if it lacks a title or an author. */
export function getTitleAuthorKey({ title, authors }: IdentityFields): string | null {
  const keyParts = [title, authors[0] ?? ''].map(foldName);
  return keyParts.some((part) => part === '' || part === UNKNOWN_NAME) ? null : keyParts.join('\n');
}

/** Returns the id that every device gives to the story of `sourceWorkId`. */
export function deriveWorkStoryId(sourceWorkId: string): string {
  return createUuidV5(`work:${sourceWorkId}`, ID_NAMESPACE);
}

/** Derives a story id from the work id, else from title and first author, else from `fileHash`. */
export function deriveStoryId(metadata: IdentityFields, fileHash: string): string {
  if (metadata.sourceWorkId !== null) return deriveWorkStoryId(metadata.sourceWorkId);
  const key = getTitleAuthorKey(metadata);
  return createUuidV5(key === null ? `file:${fileHash}` : `title:${key}`, ID_NAMESPACE);
}

export function derivePersonalTagId(name: string): string {
  return createUuidV5(`tag:${foldName(name)}`, ID_NAMESPACE);
}
