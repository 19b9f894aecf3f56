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

/** A target is never edited, so a note that exists keeps its chapter in this device's file. */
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
      batch.acceptField(record, 'target', target.updatedAt);
      if (!local) {
        added.push(received);
      } else if (local.body !== received.body || local.isConflictCopy !== received.isConflictCopy) {
        edited.push({ ...local, ...getText(record) });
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
    added.filter((note) => note.scope === 'chapter').map((note) => note.storyId),
  );
}
