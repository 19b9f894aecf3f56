import { getStatusAfterOpening, getStatusAtEnd, type ReadingStatus } from '@tuckleaf/domain';

import type { VersionReference } from '../content';
import type { RecordContext } from '../context';
import type { Transaction } from '../database/database';
import { editStatus, findStory, recordStoryEdits, updateStoryState } from '../stories';

export interface StatusChange {
  storyId: string;
  previousStatus: ReadingStatus;
  status: ReadingStatus;
}

export function markStoryOpened(
  context: RecordContext,
  { storyId, versionId }: VersionReference,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const story = await findStory(transaction, storyId);
    if (!story) return;
    await updateStoryState(transaction, [storyId], {
      lastOpenedAt: transaction.startedAt,
      hasUpdate: story.hasUpdate && story.currentVersionId !== versionId,
    });
    await recordStoryEdits(transaction, [storyId], ['lastOpenedAt']);
    const status = getStatusAfterOpening(story.status);
    if (status !== story.status) await editStatus(transaction, [storyId], status);
  });
}

/** Returns `null` when reaching the end leaves the status as it is. */
export async function editStatusAtEnd(
  transaction: Transaction,
  storyId: string,
): Promise<StatusChange | null> {
  const story = await findStory(transaction, storyId);
  if (!story) return null;
  const status = getStatusAtEnd(story.status, story.isComplete);
  if (status === story.status) return null;
  await editStatus(transaction, [storyId], status);
  return { storyId, previousStatus: story.status, status };
}

/** Does nothing if the status has been changed again since `change`. */
export function undoStatusChange(context: RecordContext, change: StatusChange): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const story = await findStory(transaction, change.storyId);
    if (story?.status !== change.status) return;
    await editStatus(transaction, [change.storyId], change.previousStatus);
  });
}
