import type { Note } from '@tuckleaf/domain';

import type { SqlReader, Transaction } from '../database/database';

type NoteRow = Omit<Note, 'orphaned' | 'isConflictCopy'> & {
  orphaned: number;
  isConflictCopy: number;
};

async function queryNotes(
  reader: SqlReader,
  column: 'id' | 'story_id' | 'highlight_id',
  values: readonly string[],
): Promise<Note[]> {
  const rows = await reader.query<NoteRow>(
    `SELECT id, story_id AS storyId, scope, chapter_index AS chapterIndex,
       highlight_id AS highlightId, body, orphaned, is_conflict_copy AS isConflictCopy,
       updated_at AS updatedAt
     FROM note WHERE ${column} IN (SELECT value FROM json_each(?))
     ORDER BY story_id, chapter_index, updated_at, id`,
    [JSON.stringify(values)],
  );
  return rows.map((row) => ({
    ...row,
    orphaned: row.orphaned === 1,
    isConflictCopy: row.isConflictCopy === 1,
  }));
}

export function listNotes(reader: SqlReader, storyIds: readonly string[]): Promise<Note[]> {
  return queryNotes(reader, 'story_id', storyIds);
}

export function listNotesByIds(reader: SqlReader, noteIds: readonly string[]): Promise<Note[]> {
  return queryNotes(reader, 'id', noteIds);
}

export function listHighlightNotes(reader: SqlReader, highlightId: string): Promise<Note[]> {
  return queryNotes(reader, 'highlight_id', [highlightId]);
}

/** Inserts `notes`, or updates those that exist. */
export async function saveNotes(transaction: Transaction, notes: readonly Note[]): Promise<void> {
  await transaction.execute(
    `INSERT INTO note (id, story_id, scope, chapter_index, highlight_id, body, orphaned,
       is_conflict_copy, updated_at)
     SELECT value ->> 'id', value ->> 'storyId', value ->> 'scope', value ->> 'chapterIndex',
       value ->> 'highlightId', value ->> 'body', value ->> 'orphaned', value ->> 'isConflictCopy',
       value ->> 'updatedAt'
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET scope = excluded.scope, chapter_index = excluded.chapter_index,
       highlight_id = excluded.highlight_id, body = excluded.body, orphaned = excluded.orphaned,
       is_conflict_copy = excluded.is_conflict_copy, updated_at = excluded.updated_at`,
    [JSON.stringify(notes)],
  );
  transaction.markChanged('annotations');
}

export async function removeNotes(
  transaction: Transaction,
  noteIds: readonly string[],
): Promise<void> {
  await transaction.execute('DELETE FROM note WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(noteIds),
  ]);
  transaction.markChanged('annotations');
}
