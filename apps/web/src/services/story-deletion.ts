import type { RecordContext } from '@tuckleaf/core';
import { deleteStories, purgeStoryRecords, undoStoryDeletion } from '@tuckleaf/core/deletion';

/** Each tab that still offers Undo holds this lock in shared mode. */
const UNDO_LOCK_NAME = 'tuckleaf:deletion-undo';

/** Hides a story, and then restores or purges it according to the result of `promptForUndo`. */
export async function deleteStory(
  core: RecordContext,
  storyId: string,
  promptForUndo: () => Promise<boolean>,
): Promise<void> {
  await navigator.locks.request(UNDO_LOCK_NAME, { mode: 'shared' }, async () => {
    await deleteStories(core, [storyId]);
    const finishDeletion = (await promptForUndo()) ? undoStoryDeletion : purgeStoryRecords;
    await finishDeletion(core, [storyId]);
  });
}

/** Completes the deletions of tabs that closed while they offered Undo. Each launch retries. */
export function purgeAbandonedDeletions(core: RecordContext): void {
  navigator.locks.request(UNDO_LOCK_NAME, () => purgeStoryRecords(core)).catch(() => undefined);
}
