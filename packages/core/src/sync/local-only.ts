import type { Transaction } from '../database/database';
import { updateStoryState } from '../stories';
import { listIds } from './field-index';
import { deleteRemovals, listInclusionStates } from './inclusion-repository';
import { dequeueStories, queueStories } from './outbox-repository';

/**
 * Stops syncing stories that the server has deleted, suspended or refused. A story whose inclusion
 * is still unsent is queued in full instead, and the reply to that push decides.
 */
export async function makeLocalOnly(
  transaction: Transaction,
  storyIds: readonly string[],
): Promise<void> {
  if (storyIds.length === 0) return;
  const states = await listInclusionStates(transaction, storyIds);
  const retriedIds = new Set(
    listIds(states.filter((state) => state.isSynced && state.isInclusionUnsent)),
  );
  const stoppedIds = storyIds.filter((storyId) => !retriedIds.has(storyId));

  await queueStories(transaction, [...retriedIds]);
  await updateStoryState(transaction, stoppedIds, { syncEnabled: false });
  await dequeueStories(transaction, stoppedIds);
  await deleteRemovals(transaction, 'exclusion', stoppedIds);
}
