import type { RecordOf } from '@tuckleaf/api-client';
import type { Note } from '@tuckleaf/domain';
import { v4 as createUuid } from 'uuid';

import { listNotesByIds, removeNotes, saveNotes } from '../../annotations/note-repository';
import type { Transaction } from '../../database/database';
import { indexById, listIds } from '../field-index';
import {
  listNoteRevisions,
  queueAnchoring,
  saveNoteRevisions,
  type NoteRevision,
} from '../record-repository';
import { selectRecords, type ReceivedBatch } from './received-batch';
import type { StoryPlan } from './story-lifecycle';

function getText({ body, isConflictCopy }: RecordOf<'note'>) {
  return { body: body.value, updatedAt: body.updatedAt, isConflictCopy };
}

/** In a story with a version, an existing note keeps the chapter that it has in that version. */
function acceptChapterIndex(
  batch: ReceivedBatch,
  plan: StoryPlan,
  record: RecordOf<'note'>,
  local: Note,
): number | null {
  const { storyId, target } = record;
  const isAccepted =
    !plan.versionedIds.has(storyId) && batch.acceptField(record, 'target', target.updatedAt);
  return isAccepted ? target.value.chapterIndex : local.chapterIndex;
}

function isEdited(before: Note, after: Note): boolean {
  const fields = ['body', 'isConflictCopy', 'chapterIndex'] as const;
  return fields.some((field) => before[field] !== after[field]);
}

export async function applyNotes(
  transaction: Transaction,
  batch: ReceivedBatch,
  plan: StoryPlan,
): Promise<void> {
  const deletedIds = batch.acceptTombstones('note');
  if (deletedIds.length > 0) await removeNotes(transaction, deletedIds);
  const records = selectRecords(batch.records, 'note');
  if (records.length === 0) return;

  const localNotes = indexById(await listNotesByIds(transaction, listIds(records)));
  const seenRevisions = indexById(await listNoteRevisions(transaction, listIds(records)));
  const added: Note[] = [];
  const edited: Note[] = [];
  const revisions: NoteRevision[] = [];
  for (const record of records) {
    const { id, storyId, target, body, isDeleted, revision } = record;
    const received: Note = { id, storyId, ...target.value, orphaned: false, ...getText(record) };
    const local = localNotes.get(id);
    const isDeletedLocally = !batch.acceptField(record, 'isDeleted', isDeleted.updatedAt) && !local;

    if (!isDeletedLocally && batch.acceptField(record, 'body', body.updatedAt)) {
      if (local) {
        const chapterIndex = acceptChapterIndex(batch, plan, record, local);
        const note = { ...local, ...getText(record), chapterIndex };
        if (isEdited(local, note)) edited.push(note);
      } else {
        batch.acceptField(record, 'target', target.updatedAt);
        added.push(received);
      }
      revisions.push({ id, storyId, revision });
    } else if (plan.excludedIds.has(storyId) && seenRevisions.get(id)?.revision !== revision) {
      // The local edit is never sent, so the server cannot make the conflict copy.
      const copy = { ...received, id: createUuid(), isConflictCopy: true };
      if (local?.body !== copy.body) added.push(copy);
      revisions.push({ id, storyId, revision });
    }
  }

  if (added.length + edited.length > 0) await saveNotes(transaction, [...added, ...edited]);
  await saveNoteRevisions(transaction, revisions);
  await queueAnchoring(
    transaction,
    added.filter((note) => note.scope === 'chapter'),
  );
}
