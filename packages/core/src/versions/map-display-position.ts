import type { Progress } from '@tuckleaf/domain';
import { toSectionPosition, type SectionPosition } from '@tuckleaf/domain/reading';

import type { VersionTransition } from './version-transition';

/**
 * Keeps the `nonTextPoint` of `position` if `mappedProgress` is at the same offset of the same
 * chapter. The Reader ignores a point that no longer fits the chapter's notes and images.
 */
export function mapDisplayPosition(
  { previous, next, successors }: VersionTransition,
  { sectionIndex, textOffset, nonTextPoint }: SectionPosition,
  mappedProgress: Progress,
): SectionPosition | null {
  const chapterIndex = previous?.sections[sectionIndex]?.chapterIndex ?? null;
  if (!nonTextPoint || chapterIndex === null) return null;
  const isUnmoved =
    mappedProgress.chapterIndex === successors.get(chapterIndex)?.chapter.index &&
    mappedProgress.textOffset === textOffset;
  return isUnmoved ? { ...toSectionPosition(next.sections, mappedProgress), nonTextPoint } : null;
}
