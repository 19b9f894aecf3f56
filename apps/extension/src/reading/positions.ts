import type { Progress } from '@tuckleaf/domain';

/** A position as it is synced: the ratio stands for a text offset in the chapter. */
export type Position = Pick<Progress, 'chapterIndex' | 'offsetRatio'>;

export function isFurther(position: Position, other: Position): boolean {
  return (
    (position.chapterIndex - other.chapterIndex || position.offsetRatio - other.offsetRatio) > 0
  );
}

/** A finished chapter continues at the start of the next. Returns `null` after the last chapter. */
export function getResumePosition(
  { chapterIndex, offsetRatio }: Position,
  chapterCount: number,
): Position | null {
  const position =
    offsetRatio < 1
      ? { chapterIndex, offsetRatio }
      : { chapterIndex: chapterIndex + 1, offsetRatio: 0 };
  return position.chapterIndex < chapterCount ? position : null;
}

export function formatContinueLabel({ chapterIndex }: Position): string {
  return `Continue from chapter ${chapterIndex + 1}`;
}
