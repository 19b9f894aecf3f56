import type { CoreContext, RecordContext } from '../context';
import { recordStoryEdits, updateStoryState } from '../stories';
import { removeUnreferencedFiles } from '../stored-files';
import { listVersions, removeVersionCaches } from '../versions';
import { listDeletedStoryIds, removeStories } from './deletion-repository';

/** Every query waits for a transaction, and removing thousands of stories takes seconds. */
const PURGE_BATCH_SIZE = 400;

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
  while (pendingIds.length > 0) {
    const batchIds = pendingIds.splice(0, PURGE_BATCH_SIZE);
    await context.database.runTransaction(async (transaction) => {
      const deletedIds = await listDeletedStoryIds(transaction, batchIds);
      await recordStoryEdits(transaction, deletedIds, ['isDeleted']);
      await removeStories(transaction, deletedIds);
    });
  }
}

/** Like `purgeStoryRecords`, and removes their files too. The launch calls it without `storyIds`. */
export async function purgeDeletedStories(
  context: CoreContext,
  storyIds?: readonly string[],
): Promise<void> {
  const deletedIds = await listDeletedStoryIds(context.database, storyIds);
  if (deletedIds.length === 0) return;
  const versions = await listVersions(context.database, deletedIds);
  await removeVersionCaches(
    context,
    versions.map((version) => version.id),
  );
  await purgeStoryRecords(context, deletedIds);
  await removeUnreferencedFiles(context);
}
