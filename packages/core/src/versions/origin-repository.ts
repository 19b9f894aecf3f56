import type { ChapterFingerprint, TextQuote } from '@tuckleaf/domain';
import type { ChapterPosition } from '@tuckleaf/domain/reading';

import type { SqlReader, Transaction } from '../database/database';

/** The chapter of a note, kept while the current version does not have that chapter's text. */
export interface NoteOrigin {
  chapter: ChapterFingerprint;
  /** The note's `chapterIndex` meanwhile. Any other value means that it was moved since. */
  substituteIndex: number;
}

/** A reading position, kept while the current version does not have its text. */
export interface PositionOrigin {
  chapter: ChapterFingerprint;
  offsetRatio: number;
  /** The text from the position onwards; empty if its file could not be read. */
  passage: TextQuote;
  /** The position that the reader was given instead. */
  substitute: ChapterPosition;
}

export interface StoryOrigins {
  position: PositionOrigin | null;
  notesById: Record<string, NoteOrigin>;
}

export async function findOrigins(reader: SqlReader, storyId: string): Promise<StoryOrigins> {
  const [row] = await reader.query<{ json: string }>(
    'SELECT origins_json AS json FROM story_origins WHERE story_id = ?',
    [storyId],
  );
  return row ? (JSON.parse(row.json) as StoryOrigins) : { position: null, notesById: {} };
}

export function saveOrigins(
  transaction: Transaction,
  storyId: string,
  origins: StoryOrigins,
): Promise<void> {
  return transaction.execute(
    'INSERT OR REPLACE INTO story_origins (story_id, origins_json) VALUES (?, ?)',
    [storyId, JSON.stringify(origins)],
  );
}

export async function savePositionOrigin(
  transaction: Transaction,
  storyId: string,
  position: PositionOrigin | null,
): Promise<void> {
  const origins = await findOrigins(transaction, storyId);
  await saveOrigins(transaction, storyId, { ...origins, position });
}

/** Adds `noteOrigins` to those that the story has. */
export async function saveNoteOrigins(
  transaction: Transaction,
  storyId: string,
  noteOrigins: StoryOrigins['notesById'],
): Promise<void> {
  const origins = await findOrigins(transaction, storyId);
  const notesById = { ...origins.notesById, ...noteOrigins };
  await saveOrigins(transaction, storyId, { ...origins, notesById });
}
