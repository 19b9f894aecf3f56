import { isOlderCopy } from '@tuckleaf/domain/changes';

import type { Transaction } from '../../database/database';
import { recordStoryEdits, saveStoryMetadata, updateStoryState } from '../../stories';
import { listStoryIds, type MatchedStory } from './match-stories';

/** The metadata of a story that has a file follows its current version. */
function needsMetadata({ record, existing }: MatchedStory): boolean {
  if (!existing) return true;
  const recordAge = { updatedAt: record.updatedAt, chapterCount: record.chaptersPublished };
  return existing.currentVersionId === null && isOlderCopy(existing, recordAge);
}

/** Creates the stories that the library lacks or has just deleted, and returns their number. */
export async function restoreStories(
  transaction: Transaction,
  stories: readonly MatchedStory[],
): Promise<number> {
  const writes = stories.filter(needsMetadata).map(({ storyId, record, existing }) => ({
    storyId,
    metadata: { ...record, sourceWorkId: record.sourceWorkId ?? existing?.sourceWorkId ?? null },
    addedAt: record.addedAt,
  }));
  await saveStoryMetadata(transaction, writes);
  // Without `isDeleted`, sync does not take a restored story for a new import and upload it.
  await recordStoryEdits(transaction, listStoryIds(writes), ['metadata']);

  const deletedIds = listStoryIds(stories.filter((story) => story.existing?.isDeleted === 1));
  await updateStoryState(transaction, deletedIds, { deletedAt: null });
  return stories.filter((story) => !story.existing).length + deletedIds.length;
}
