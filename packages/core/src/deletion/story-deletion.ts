import type { CoreContext, RecordContext } from '../context';
import { runBatches, type BatchRunner } from '../database/run-batches';
import { applyTagDecrements, recordStoryEdits, updateStoryState } from '../stories';
import { removeUnreferencedFiles } from '../stored-files';
import { listVersions, removeVersionCaches } from '../versions';
import { listDeletedStoryIds, removeStoryRows } from './deletion-repository';

const STORY_BATCH_SIZE = 100;
const TAG_BATCH_SIZE = 1_000;
/** Each of these commits rewrites much of the index of tag links, however few stories it has. */
const STORY_COMMIT_INTERVAL_MS = 100;

function setDeleted(context: RecordContext, storyIds: readonly string[], isDeleted: boolean) {
  return context.database.runTransaction(async (transaction) => {
    const deletedAt = isDeleted ? transaction.startedAt : null;
    await updateStoryState(transaction, storyIds, { deletedAt });
    transaction.markChanged('annotations', 'personalTags', 'imports');
  });
}

/** Hides the stories. Nothing is removed, and no other device is told, until they are purged. */
export function deleteStories(context: RecordContext, storyIds: readonly string[]): Promise<void> {
  return setDeleted(context, storyIds, true);
}

export function undoStoryDeletion(
  context: RecordContext,
  storyIds: readonly string[],
): Promise<void> {
  return setDeleted(context, storyIds, false);
}

/**
 * Removes the rows of the deleted stories among `storyIds`, or of all deleted stories, and records
 * their tombstones. A story whose deletion was undone is left alone.
 */
export async function purgeStoryRecords(
  context: RecordContext,
  storyIds?: readonly string[],
): Promise<void> {
  const pendingIds = await listDeletedStoryIds(context.database, storyIds);
  const purgeBatch: BatchRunner = async (transaction) => {
    const batchIds = await listDeletedStoryIds(transaction, pendingIds.splice(0, STORY_BATCH_SIZE));
    if (batchIds.length > 0) {
      await recordStoryEdits(transaction, batchIds, ['isDeleted']);
      await removeStoryRows(transaction, batchIds);
    }
    return pendingIds.length > 0;
  };
  await runBatches(context, purgeBatch, { commitIntervalMs: STORY_COMMIT_INTERVAL_MS });
  // Afterwards, so that each tag is written once and not once for every batch of stories.
  await runBatches(context, (transaction) => applyTagDecrements(transaction, TAG_BATCH_SIZE));
}

/** Like `purgeStoryRecords`, and removes their files too. The launch calls it without `storyIds`. */
export async function purgeDeletedStories(
  context: CoreContext,
  storyIds?: readonly string[],
): Promise<void> {
  const deletedIds = await listDeletedStoryIds(context.database, storyIds);
  const versions = await listVersions(context.database, deletedIds);
  await removeVersionCaches(
    context,
    versions.map((version) => version.id),
  );
  await purgeStoryRecords(context, deletedIds);
  await removeUnreferencedFiles(context);
}
