import type { DeletionCounts } from '@tuckleaf/core/deletion';
import { formatCount } from '@tuckleaf/domain/format';

/** Names everything that the deletion of `storyCount` stories removes. */
export function describeDeletion(storyCount: number, counts: DeletionCounts): string {
  const countedItems = [
    counts.versionCount > 0 && formatCount(counts.versionCount, 'stored version'),
    counts.highlightCount > 0 && formatCount(counts.highlightCount, 'highlight'),
    counts.noteCount > 0 && formatCount(counts.noteCount, 'note'),
  ].filter((item) => item !== false);
  const items = [countedItems.join(', '), 'your reading progress'].filter(Boolean).join(' and ');

  return [
    `This also deletes ${items}.`,
    counts.syncedCount > 0 &&
      `${storyCount === 1 ? 'It leaves' : 'They leave'} your synced library too.`,
    counts.versionCount > 0 && 'Your original downloads are not touched.',
  ]
    .filter((sentence) => sentence !== false)
    .join(' ');
}
