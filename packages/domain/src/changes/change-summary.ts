import { formatCount, formatNumber } from '../format/numbers';
import type { ChapterChange, VersionComparison } from './compare-versions';

/** The part of a `VersionComparison` that is stored with a version. */
export interface ChangeSummary extends Pick<
  VersionComparison,
  'isMostTextRemoved' | 'isOlderCopy'
> {
  addedCount: number;
  removedCount: number;
  movedCount: number;
  editedIndexes: number[];
  hasTagChanges: boolean;
}

export interface HighlightCounts {
  keptHighlightCount: number;
  orphanedHighlightCount: number;
}

export function summarizeComparison(comparison: VersionComparison): ChangeSummary {
  const { chapterChanges, tagChanges, isMostTextRemoved, isOlderCopy } = comparison;
  const countChanges = (kind: ChapterChange['kind']) =>
    chapterChanges.filter((change) => change.kind === kind).length;

  return {
    addedCount: countChanges('added'),
    removedCount: countChanges('removed'),
    movedCount: countChanges('moved'),
    editedIndexes: chapterChanges.flatMap((change) =>
      change.kind === 'edited' ? change.toIndex : [],
    ),
    hasTagChanges: tagChanges.length > 0,
    isMostTextRemoved,
    isOlderCopy,
  };
}

/** Returns `2 new chapters, chapter 3 edited`, `Tags changed` or `Same text`. */
export function describeChange(summary: ChangeSummary): string {
  const { addedCount, removedCount, movedCount, editedIndexes } = summary;
  const [firstEditedIndex = 0] = editedIndexes;
  const text = [
    summary.isMostTextRemoved && 'more than half the words are gone',
    // What replaces a story that was taken down is a notice, and no news of a chapter.
    addedCount > 0 && !summary.isMostTextRemoved && formatCount(addedCount, 'new chapter'),
    removedCount > 0 && `${formatCount(removedCount, 'chapter')} removed`,
    editedIndexes.length === 1 && `chapter ${formatNumber(firstEditedIndex + 1)} edited`,
    editedIndexes.length > 1 && `${formatCount(editedIndexes.length, 'chapter')} edited`,
    movedCount > 0 && `${formatCount(movedCount, 'chapter')} moved`,
    summary.hasTagChanges && 'tags changed',
  ]
    .filter((phrase) => phrase !== false)
    .join(', ');
  return text === '' ? 'Same text' : text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `14 highlights kept, 1 couldn't be placed`, or `''` for a story without highlights. */
export function describeHighlightCounts(counts: HighlightCounts): string {
  const { keptHighlightCount: keptCount, orphanedHighlightCount: orphanedCount } = counts;
  const keptText = `${formatCount(keptCount, 'highlight')} kept`;
  if (orphanedCount === 0) return keptCount === 0 ? '' : keptText;
  if (keptCount === 0) return `${formatCount(orphanedCount, 'highlight')} couldn't be placed`;
  return `${keptText}, ${formatNumber(orphanedCount)} couldn't be placed`;
}
