import type { Note, Timestamp } from '@tuckleaf/domain';
import { noteBodySchema, type NoteTarget } from '@tuckleaf/domain/reading';
import { v4 as createUuid } from 'uuid';

import { writeInCurrentVersion, type VersionReference } from '../content';
import type { CoreContext, RecordContext } from '../context';
import type { Transaction } from '../database/database';
import { recordEdits } from '../edits';
import { findVersion } from '../versions';
import { createNoteEdit } from './annotation-edits';
import { mapNote } from './annotation-mapping';
import { listNotesByIds, saveNotes } from './note-repository';

export interface NoteInput {
  storyId: string;
  /** The note to edit, which keeps its target; `null` creates a note on `target`. */
  noteId: string | null;
  target: NoteTarget;
  body: string;
}

function buildNote({ storyId, noteId, target, body }: NoteInput, updatedAt: Timestamp): Note {
  return {
    id: noteId ?? createUuid(),
    storyId,
    chapterIndex: null,
    highlightId: null,
    ...target,
    body: noteBodySchema.parse(body),
    orphaned: false,
    isConflictCopy: false,
    updatedAt,
  };
}

/** A note that another device deleted during the edit is created again, so the text is kept. */
async function upsertNote(transaction: Transaction, draft: Note): Promise<Note> {
  const [existing] = await listNotesByIds(transaction, [draft.id]);
  if (existing?.body === draft.body) return existing;
  const note = existing ? { ...existing, body: draft.body, updatedAt: draft.updatedAt } : draft;
  await saveNotes(transaction, [note]);
  await recordEdits(transaction, [
    createNoteEdit(note, existing ? ['body'] : ['target', 'body', 'isDeleted']),
  ]);
  return note;
}

export async function writeNote(context: RecordContext, input: NoteInput): Promise<Note> {
  const note = buildNote(input, context.clock.now());
  return context.database.runTransaction((transaction) => upsertNote(transaction, note));
}

/** Writes a note whose `target` refers to `source`, which need not be the current version. */
export async function writeNoteFromVersion(
  context: CoreContext,
  source: VersionReference,
  input: NoteInput,
): Promise<Note> {
  if (input.target.scope !== 'chapter') return writeNote(context, input);
  const note = buildNote(input, context.clock.now());
  if (source.versionId !== null && !(await findVersion(context.database, source.versionId))) {
    // A draft has outlived its version, so nothing identifies its chapter.
    const orphan = { ...note, orphaned: true };
    return context.database.runTransaction((transaction) => upsertNote(transaction, orphan));
  }
  return writeInCurrentVersion(context, source, {
    value: note,
    mapValue: mapNote,
    writeValue: upsertNote,
  });
}
