import type { Highlight, Note } from '@tuckleaf/domain';
import type { Annotations } from '@tuckleaf/domain/reading';

import type { Transaction } from '../database/database';
import { recordEdits, type RecordEdit } from '../edits';

type Fields<Type> = Extract<RecordEdit, { recordType: Type }>['fields'];

export function createHighlightEdit(highlight: Highlight, fields: Fields<'highlight'>): RecordEdit {
  return { recordType: 'highlight', recordId: highlight.id, storyId: highlight.storyId, fields };
}

export function createNoteEdit(note: Note, fields: Fields<'note'>): RecordEdit {
  return { recordType: 'note', recordId: note.id, storyId: note.storyId, fields };
}

/** Records that `annotations` were deleted, or that their deletion was undone. */
export function recordTombstoneEdits(
  transaction: Transaction,
  { highlights, notes }: Annotations,
): Promise<void> {
  return recordEdits(transaction, [
    ...highlights.map((highlight) => createHighlightEdit(highlight, ['isDeleted'])),
    ...notes.map((note) => createNoteEdit(note, ['isDeleted'])),
  ]);
}
