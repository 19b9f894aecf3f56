import { createAnchorSearch, type Highlight } from '@tuckleaf/domain';

import { readChapterTexts } from './loaded-version';
import { readChangedTexts, type VersionTransition } from './version-transition';

/** An orphan can be in any chapter. Any other highlight can only have moved to a changed one. */
async function searchHighlights(
  transition: VersionTransition,
  highlights: readonly Highlight[],
): Promise<void> {
  const changedTexts = await readChangedTexts(transition);
  const hasOrphans = highlights.some((highlight) => highlight.orphaned);
  const allTexts = hasOrphans ? await readChapterTexts(transition.next) : [];
  const searchAnchor = createAnchorSearch(changedTexts);

  for (const highlight of highlights) {
    // A highlight from another device has an empty range, which must not decide between repetitions.
    const startOffset = highlight.endOffset > 0 ? highlight.startOffset : undefined;
    const chapterTexts = highlight.orphaned ? allTexts : changedTexts;
    const anchor = await searchAnchor({ ...highlight, startOffset }, chapterTexts);
    transition.anchorCache.set(highlight.id, anchor);
  }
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
