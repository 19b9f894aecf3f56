import { MAX_USER_RATING, type ReadingStatus } from '@tuckleaf/domain';
import { z } from 'zod';

import type { RecordContext } from '../context';
import { editStatus, recordStoryEdits, updateStoryState, type UndoEdit } from '../stories';
import { replaceStatuses, selectOtherStatuses } from './status-repository';

const userRatingSchema = z.int().min(0).max(MAX_USER_RATING).nullable();

/** Sets the status in one transaction. Undo skips a story whose status has changed again since. */
export async function setStoryStatus(
  { database }: RecordContext,
  storyIds: readonly string[],
  status: ReadingStatus,
): Promise<UndoEdit> {
  const previousStatuses = await database.runTransaction(async (transaction) => {
    const statuses = await selectOtherStatuses(transaction, storyIds, status);
    const changedIds = statuses.map((story) => story.id);
    await editStatus(transaction, changedIds, status);
    return statuses;
  });

  return () =>
    database.runTransaction(async (transaction) => {
      const restoredIds = await replaceStatuses(transaction, previousStatuses, status);
      await recordStoryEdits(transaction, restoredIds, ['status']);
    });
}

/** Sets a rating from 0 to `MAX_USER_RATING`, or clears it when `userRating` is `null`. */
export function setUserRating(
  { database }: RecordContext,
  storyId: string,
  userRating: number | null,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const state = { userRating: userRatingSchema.parse(userRating) };
    await updateStoryState(transaction, [storyId], state);
    await recordStoryEdits(transaction, [storyId], ['userRating']);
  });
}
