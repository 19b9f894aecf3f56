import { findAnchors, type Highlight } from '@tuckleaf/domain';

import { readChapterTexts } from './loaded-version';
import { readChangedTexts, type VersionTransition } from './version-transition';

/** An orphan can be in any chapter. Any other highlight can only have moved to a changed one. */
async function searchHighlights(
  transition: VersionTransition,
  highlights: readonly Highlight[],
): Promise<void> {
  const changedTexts = await readChangedTexts(transition);
  for (const isOrphaned of [false, true]) {
    const group = highlights.filter((highlight) => highlight.orphaned === isOrphaned);
    if (group.length === 0) continue;
    const chapterTexts = isOrphaned ? await readChapterTexts(transition.next) : changedTexts;
    const anchors = await findAnchors(group, chapterTexts, changedTexts);
    group.forEach(({ id }, index) => transition.anchorCache.set(id, anchors[index] ?? null));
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
