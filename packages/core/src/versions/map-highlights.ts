import { createTimeSlicer, findAnchors, type Highlight } from '@tuckleaf/domain';

import type { VersionTransition } from './version-transition';

/**
 * A chapter whose text is unchanged cannot have gained a passage, so an approximate match there
 * would be another passage. Without the previous file, no orphan has been searched for in it yet.
 */
function isChapterChanged({ previous, matches }: VersionTransition, chapterIndex: number): boolean {
  return previous?.isFileMissing === true || matches[chapterIndex]?.basis !== 'hash';
}

async function searchHighlights(
  transition: VersionTransition,
  highlights: readonly Highlight[],
): Promise<void> {
  const { next, anchorCache } = transition;
  const hasOrphan = highlights.some((highlight) => highlight.orphaned);
  const slicer = createTimeSlicer();
  const chapterTexts: string[] = [];
  for (const { index } of next.chapters) {
    const isSearched = hasOrphan || isChapterChanged(transition, index);
    chapterTexts.push(isSearched ? await next.readChapterText(index) : '');
    await slicer.yieldIfExpired();
  }

  const changedTexts = chapterTexts.map((text, index) =>
    isChapterChanged(transition, index) ? text : '',
  );
  const anchors = await findAnchors(highlights, chapterTexts, changedTexts);
  highlights.forEach(({ id }, index) => anchorCache.set(id, anchors[index] ?? null));
}

/** Returns `highlights` as they lie in the next version. One that is not found is orphaned. */
export async function mapHighlights(
  transition: VersionTransition,
  highlights: readonly Highlight[],
): Promise<Highlight[]> {
  const { successors, anchorCache } = transition;
  const entries = highlights.map((highlight) => {
    const successor = successors.get(highlight.chapterIndex);
    return {
      highlight: { ...highlight, chapterIndex: successor?.chapter.index ?? highlight.chapterIndex },
      hasValidOffsets: !highlight.orphaned && successor?.basis === 'hash',
    };
  });

  const unsearchedHighlights = entries
    .filter(({ highlight, hasValidOffsets }) => !hasValidOffsets && !anchorCache.has(highlight.id))
    .map(({ highlight }) => highlight);
  if (unsearchedHighlights.length > 0) await searchHighlights(transition, unsearchedHighlights);

  return entries.map(({ highlight, hasValidOffsets }) => {
    if (hasValidOffsets) return highlight;
    const anchor = anchorCache.get(highlight.id);
    return { ...highlight, ...anchor, orphaned: !anchor };
  });
}
