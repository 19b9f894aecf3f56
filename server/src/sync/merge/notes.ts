import { v5 as createUuidV5 } from 'uuid';

import type { ChangeOf, Field, RecordOf, Tombstone } from '../records';
import { isLaterEdit, type FieldMerger } from './field-merger';
import type { RecordSet } from './record-set';
import { acceptTombstone, isDeletedBy, isRestoredBy } from './tombstones';

type Note = RecordOf<'note'>;
type NoteChange = ChangeOf<'note'>;

/** Part of the stored format: clients hold revisions that were derived from it. */
const NOTE_NAMESPACE = 'b0a4f6de-52c1-4f0b-8a53-1f7f2f6c9d34';
const MAX_PAST_REVISIONS = 32;

function getRevision(text: string): string {
  // JSON escapes lone surrogates, which have no UTF-8 encoding.
  return createUuidV5(JSON.stringify(text), NOTE_NAMESPACE);
}

function addPastRevision(merger: FieldMerger, revision: string | undefined): string[] {
  const revisions = merger.previousState.pastRevisions ?? [];
  return revision ? [...revisions, revision].slice(-MAX_PAST_REVISIONS) : revisions;
}

/** Returns the body of `change`, unless it is a repeat or an unedited copy of a past revision. */
function acceptNewBody(merger: FieldMerger, change: NoteChange): Field<string> | undefined {
  const body = merger.acceptNewField('body', change.body);
  if (!body || getRevision(body.value) !== change.baseRevision) return body;
  return merger.previousState.pastRevisions?.includes(change.baseRevision) ? undefined : body;
}

/** True for the stored text's author even when the reply with its revision was lost. */
function isBasedOnStoredText(
  merger: FieldMerger,
  stored: Note,
  baseRevision: string | undefined,
  editedAt: number,
): boolean {
  const followsOwnEdit = merger.isAuthor && editedAt > merger.getPreviousTimestamp('body');
  return followsOwnEdit || baseRevision === stored.revision;
}

/** A client that only uploads a text it has pulled does not become its author. */
function getAuthorId(
  merger: FieldMerger,
  change: NoteChange,
  revision: string,
): string | undefined {
  return revision === change.baseRevision ? undefined : merger.clientId;
}

function saveConflictCopy(records: RecordSet, note: Note, body: Field<string>): void {
  records.saveRecord({
    ...note,
    id: createUuidV5(`${note.id}/${records.counters.clock}`, NOTE_NAMESPACE),
    isConflictCopy: true,
    body,
    isDeleted: { value: false, updatedAt: records.now },
    revision: getRevision(body.value),
  });
}

function updateNote(
  records: RecordSet,
  merger: FieldMerger,
  stored: Note,
  change: NoteChange,
): 'account_full' | undefined {
  const note = {
    ...stored,
    storyId: change.storyId,
    target: merger.mergeField('target', stored.target, change.target),
    isDeleted: merger.mergeField('isDeleted', stored.isDeleted, change.isDeleted),
  };
  const body = acceptNewBody(merger, change);
  if (!change.body || !body || body.value === stored.body.value) {
    records.saveRecord(note, merger.getState());
    return undefined;
  }

  const revision = getRevision(body.value);
  const isConcurrent = !isBasedOnStoredText(
    merger,
    stored,
    change.baseRevision,
    change.body.updatedAt,
  );
  if (isConcurrent && records.isFull) return 'account_full';
  if (isConcurrent && !isLaterEdit(body, stored.body)) {
    records.saveRecord(note, merger.getState({ pastRevisions: addPastRevision(merger, revision) }));
    saveConflictCopy(records, note, body);
    return undefined;
  }
  records.saveRecord(
    { ...note, body, revision, isConflictCopy: change.isConflictCopy ?? stored.isConflictCopy },
    merger.getState({
      authorId: getAuthorId(merger, change, revision),
      pastRevisions: addPastRevision(merger, stored.revision),
    }),
  );
  if (isConcurrent) saveConflictCopy(records, note, stored.body);
  return undefined;
}

function createNote(
  records: RecordSet,
  merger: FieldMerger,
  change: NoteChange,
  createdAt: number,
): 'incomplete' | undefined {
  if (!change.body) return 'incomplete';
  const note: Note = {
    type: 'note',
    id: change.id,
    storyId: change.storyId,
    isConflictCopy: change.isConflictCopy ?? false,
    target: merger.acceptField('target', change.target),
    body: merger.acceptField('body', change.body),
    isDeleted: merger.mergeField<false>(
      'isDeleted',
      { value: false, updatedAt: createdAt },
      change.isDeleted,
    ),
    revision: getRevision(change.body.value),
  };
  records.saveRecord(
    note,
    merger.getState({ authorId: getAuthorId(merger, change, note.revision) }),
  );
  return undefined;
}

/** Whether `change` carries text that the client which deleted the note had not seen. */
function hasUnseenText(merger: FieldMerger, change: NoteChange): boolean {
  const precedesOwnDeletion =
    merger.isAuthor && (change.body?.updatedAt ?? 0) <= merger.getPreviousTimestamp('isDeleted');
  return !precedesOwnDeletion && acceptNewBody(merger, change) !== undefined;
}

/** Only a client that has seen a text can replace it. Any other text is kept. */
export function mergeNote(
  records: RecordSet,
  merger: FieldMerger,
  change: NoteChange,
): 'incomplete' | 'account_full' | undefined {
  const stored = records.findRecord('note', change.id);
  if (!stored) return createNote(records, merger, change, 0);
  if (stored.type === 'note') return updateNote(records, merger, stored, change);
  const isRestored =
    isRestoredBy(merger, stored, change.isDeleted) || hasUnseenText(merger, change);
  return isRestored ? createNote(records, merger, change, stored.updatedAt + 1) : undefined;
}

/** Only a client that has seen the stored text can delete it. */
export function deleteNote(records: RecordSet, merger: FieldMerger, change: Tombstone): undefined {
  const tombstone = acceptTombstone(merger, change);
  if (!tombstone) return;
  const stored = records.findRecord('note', change.id);
  const isTextUnseen =
    stored?.type === 'note' &&
    !isBasedOnStoredText(merger, stored, change.baseRevision, change.updatedAt);
  if (stored && (isTextUnseen || !isDeletedBy(stored, tombstone))) {
    records.saveRecord(stored, merger.getState());
    return;
  }
  const revision = stored?.type === 'note' ? stored.revision : change.baseRevision;
  records.saveRecord(
    tombstone,
    merger.getState({
      authorId: merger.clientId,
      pastRevisions: addPastRevision(merger, revision),
    }),
  );
}
