import type { Highlight } from '@tuckleaf/domain';

import {
  listHighlightsByIds,
  removeHighlights,
  saveHighlights,
} from '../../annotations/highlight-repository';
import type { Transaction } from '../../database/database';
import { indexById, listIds } from '../field-index';
import { queueAnchoring } from '../record-repository';
import { selectRecords, type ReceivedBatch } from './received-batch';

const UNANCHORED = { startOffset: 0, endOffset: 0, orphaned: true };

/** An anchor is never edited, so a highlight that exists keeps its location in this device's file. */
export async function applyHighlights(
  transaction: Transaction,
  batch: ReceivedBatch,
): Promise<void> {
  const deletedIds = batch.acceptTombstones('highlight');
  if (deletedIds.length > 0) await removeHighlights(transaction, deletedIds);
  const records = selectRecords(batch.records, 'highlight');
  if (records.length === 0) return;

  const localHighlights = indexById(await listHighlightsByIds(transaction, listIds(records)));
  const added: Highlight[] = [];
  const edited: Highlight[] = [];
  for (const record of records) {
    const { id, storyId, createdAt, anchor, color, isDeleted } = record;
    const local = localHighlights.get(id);
    if (!batch.acceptField(record, 'isDeleted', isDeleted.updatedAt) && !local) continue;
    batch.acceptField(record, 'anchor', anchor.updatedAt);
    const isColorAccepted = batch.acceptField(record, 'color', color.updatedAt);
    if (!local) {
      added.push({ id, storyId, createdAt, ...anchor.value, ...UNANCHORED, color: color.value });
    } else if (isColorAccepted && local.color !== color.value) {
      edited.push({ ...local, color: color.value });
    }
  }

  if (added.length + edited.length > 0) await saveHighlights(transaction, [...added, ...edited]);
  await queueAnchoring(transaction, added);
}
