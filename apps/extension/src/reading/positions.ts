import type { SyncedPosition } from '@tuckleaf/domain/reading';

/** A finished chapter continues at the start of the next. Returns `null` after the last chapter. */
export function getResumePosition(
  { chapterIndex, offsetRatio }: SyncedPosition,
  chapterCount: number,
): SyncedPosition | null {
  const position =
    offsetRatio < 1
      ? { chapterIndex, offsetRatio }
      : { chapterIndex: chapterIndex + 1, offsetRatio: 0 };
  return position.chapterIndex < chapterCount ? position : null;
}

export function formatContinueLabel({ chapterIndex }: SyncedPosition): string {
  return `Continue from chapter ${chapterIndex + 1}`;
}
