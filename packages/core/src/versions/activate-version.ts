import { getStatusAfterUpdate, type Story } from '@tuckleaf/domain';
import type { HighlightCounts } from '@tuckleaf/domain/changes';

import type { Transaction } from '../database/database';
import { findProgress } from '../progress/progress-repository';
import { saveStoryMetadata } from '../stories/metadata-repository';
import { editStatus, recordStoryEdits } from '../stories/story-edits';
import { updateStoryState } from '../stories/story-repository';
import { commitReanchoring } from './reanchoring';
import { applyFileMetadata, isRecordNewer, isRecordOlder } from './version-metadata';
import type { VersionTransition } from './version-transition';

/** A `regression` is an imported file that is older than the current one or lacks most of it. */
type ActivationCause = 'update' | 'regression' | 'restore';

/** Returns whether the number of published chapters increased. */
async function refreshMetadata(
  transaction: Transaction,
  story: Story,
  { previous, next }: VersionTransition,
  cause: ActivationCause,
): Promise<boolean> {
  if (cause === 'update' && isRecordNewer(story, next)) {
    return previous !== null && next.chapterCount > previous.chapterCount;
  }
  const metadata = applyFileMetadata(story, next.metadata);
  await saveStoryMetadata(transaction, [{ storyId: story.id, metadata, addedAt: story.addedAt }]);
  await recordStoryEdits(transaction, [story.id], ['metadata']);
  return metadata.chaptersPublished > story.chaptersPublished;
}

/** Makes `transition.next` the current version of `story`, and moves the records along. */
export async function activateVersion(
  transaction: Transaction,
  story: Story,
  transition: VersionTransition,
  cause: ActivationCause,
): Promise<HighlightCounts> {
  const hasMoreChapters = await refreshMetadata(transaction, story, transition, cause);
  const isUpdate = cause === 'update';
  const counts = await commitReanchoring(transaction, transition, {
    isUpdate,
    isFirstToUpdate: isUpdate && isRecordOlder(story, transition.next),
  });
  await updateStoryState(transaction, [story.id], {
    currentVersionId: transition.next.id,
    hasUpdate: cause !== 'restore' && transition.previous !== null,
  });
  transaction.markChanged('versions');

  // A position at the very end means that the added chapters were read before, or elsewhere.
  const progress = await findProgress(transaction, story.id);
  const isAtEnd =
    progress?.chapterIndex === transition.next.chapterCount - 1 && progress.offsetRatio === 1;
  const status = getStatusAfterUpdate(story.status, hasMoreChapters && !isAtEnd);
  if (status !== story.status) await editStatus(transaction, [story.id], status);
  return counts;
}
