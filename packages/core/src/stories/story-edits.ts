import type { ReadingStatus } from '@tuckleaf/domain';

import type { Transaction } from '../database/database';
import { recordEdits, type RecordEdit } from '../edits';
import { updateStoryState } from './story-repository';

type StoryFields = Extract<RecordEdit, { recordType: 'story' }>['fields'];

/** Reverts an edit in one transaction, as a new local edit. */
export type UndoEdit = () => Promise<void>;

export function recordStoryEdits(
  transaction: Transaction,
  storyIds: readonly string[],
  fields: StoryFields,
): Promise<void> {
  return recordEdits(
    transaction,
    storyIds.map((storyId) => ({ recordType: 'story', recordId: storyId, storyId, fields })),
  );
}

/** Sets the reading status as a local edit. */
export async function editStatus(
  transaction: Transaction,
  storyIds: readonly string[],
  status: ReadingStatus,
): Promise<void> {
  const finishedAt = status === 'Finished' ? transaction.startedAt : null;
  await updateStoryState(transaction, storyIds, { status, finishedAt });
  await recordStoryEdits(transaction, storyIds, ['status']);
}
