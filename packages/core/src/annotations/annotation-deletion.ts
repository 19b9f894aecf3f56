import type { Annotations } from '@tuckleaf/domain/reading';

import type { VersionReference } from '../content';
import type { CoreContext, RecordContext } from '../context';
import type { Transaction } from '../database/database';
import { recordTombstoneEdits } from './annotation-edits';
import { writeMappedAnnotations } from './annotation-mapping';
import { listHighlightsByIds, removeHighlights, saveHighlights } from './highlight-repository';
import { listHighlightNotes, listNotesByIds, removeNotes, saveNotes } from './note-repository';

/** Deletes a highlight with its notes, and returns the argument for `restoreAnnotations`. */
export function deleteHighlight(context: RecordContext, highlightId: string): Promise<Annotations> {
  return context.database.runTransaction(async (transaction) => {
    const highlights = await listHighlightsByIds(transaction, [highlightId]);
    const notes = await listHighlightNotes(transaction, highlightId);
    await removeHighlights(transaction, [highlightId]);
    await removeNotes(
      transaction,
      notes.map((note) => note.id),
    );
    await recordTombstoneEdits(transaction, { highlights, notes });
    return { highlights, notes };
  });
}

/** Deletes a note, and returns the argument for `restoreAnnotations`. */
export function deleteNote(context: RecordContext, noteId: string): Promise<Annotations> {
  return context.database.runTransaction(async (transaction) => {
    const deleted = { highlights: [], notes: await listNotesByIds(transaction, [noteId]) };
    await removeNotes(transaction, [noteId]);
    await recordTombstoneEdits(transaction, deleted);
    return deleted;
  });
}

async function insertAnnotations(transaction: Transaction, deleted: Annotations): Promise<void> {
  // Sync restores a deleted note that another device edited, and that text is the newer one.
  const existingNotes = await listNotesByIds(
    transaction,
    deleted.notes.map((note) => note.id),
  );
  const notes = deleted.notes.filter((note) => !existingNotes.some(({ id }) => id === note.id));
  await saveHighlights(transaction, deleted.highlights);
  await saveNotes(transaction, notes);
  await recordTombstoneEdits(transaction, deleted);
}

export function restoreAnnotations(context: RecordContext, deleted: Annotations): Promise<void> {
  return context.database.runTransaction((transaction) => insertAnnotations(transaction, deleted));
}

/** Restores annotations that were deleted while `source` was the current version. */
export function restoreAnnotationsFromVersion(
  context: CoreContext,
  source: VersionReference,
  deleted: Annotations,
): Promise<void> {
  return writeMappedAnnotations(context, source, deleted, insertAnnotations);
}
