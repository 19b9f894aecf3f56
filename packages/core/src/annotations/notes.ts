import type { Note, Timestamp } from '@tuckleaf/domain';
import { noteBodySchema, type NoteTarget } from '@tuckleaf/domain/reading';
import { v4 as createUuid } from 'uuid';

import type { VersionReference } from '../content';
import type { CoreContext, RecordContext } from '../context';
import type { Transaction } from '../database/database';
import { recordEdits } from '../edits';
import { findVersion } from '../versions';
import { createNoteEdit } from './annotation-edits';
import { writeMappedAnnotations } from './annotation-mapping';
import { listNotesByIds, saveNotes } from './note-repository';

interface NoteInput {
  storyId: string;
  /** The note to edit, which keeps its target; `null` creates a note on `target`. */
  noteId: string | null;
  target: NoteTarget;
  body: string;
  /** The body that the edit started from. Any other stored body is kept as a conflict copy. */
  baseBody?: string;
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

async function insertNote(transaction: Transaction, note: Note): Promise<Note> {
  await saveNotes(transaction, [note]);
  await recordEdits(transaction, [createNoteEdit(note, ['target', 'body', 'isDeleted'])]);
  return note;
}

/** Loses no text when another device deleted or changed the note during the edit. */
async function upsertNote(
  transaction: Transaction,
  draft: Note,
  { baseBody }: NoteInput,
): Promise<Note> {
  const [existing] = await listNotesByIds(transaction, [draft.id]);
  if (!existing) return insertNote(transaction, draft);
  if (draft.body === existing.body || draft.body === baseBody) return existing;
  if (baseBody !== undefined && baseBody !== existing.body) {
    await insertNote(transaction, { ...existing, id: createUuid(), isConflictCopy: true });
  }
  const note = { ...existing, body: draft.body, updatedAt: draft.updatedAt };
  await saveNotes(transaction, [note]);
  await recordEdits(transaction, [createNoteEdit(note, ['body'])]);
  return note;
}

export async function writeNote(context: RecordContext, input: NoteInput): Promise<Note> {
  const note = buildNote(input, context.clock.now());
  return context.database.runTransaction((transaction) => upsertNote(transaction, note, input));
}

/** Writes a note whose `target` refers to `source`, which need not be the current version. */
export async function writeNoteFromVersion(
  context: CoreContext,
  source: VersionReference,
  input: NoteInput,
): Promise<void> {
  const note = buildNote(input, context.clock.now());
  const isOnChapter = note.scope === 'chapter';
  // A draft can outlive its version, and then nothing identifies its chapter.
  const orphaned =
    isOnChapter &&
    source.versionId !== null &&
    (await findVersion(context.database, source.versionId)) === null;

  if (!isOnChapter || orphaned) {
    await context.database.runTransaction((transaction) =>
      upsertNote(transaction, { ...note, orphaned }, input),
    );
    return;
  }
  const annotations = { highlights: [], notes: [note] };
  await writeMappedAnnotations(context, source, annotations, async (transaction, { notes }) => {
    for (const mappedNote of notes) await upsertNote(transaction, mappedNote, input);
  });
}
