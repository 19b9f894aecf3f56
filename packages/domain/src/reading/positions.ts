import type { Section } from '../content';
import type { Progress } from '../progress';

/** A position in the reading order, which includes front and back matter. */
export interface SectionPosition {
  sectionIndex: number;
  textOffset: number;
  /** Set inside an author's note or among images, where many pages can share one `textOffset`. */
  nonTextPoint?: { segmentIndex: number; contentOffset: number };
}

/** A position among the author's chapters, as it is stored and synced. */
export interface ChapterPosition {
  chapterIndex: number;
  textOffset: number;
}

export type MeasuredPosition = ChapterPosition & Pick<Progress, 'offsetRatio' | 'overallPercent'>;

/** A position that holds on any device: the ratio stands for a text offset in the chapter. */
export type SyncedPosition = Pick<Progress, 'chapterIndex' | 'offsetRatio'>;

type StoredOffset = Pick<Progress, 'textOffset' | 'offsetRatio'>;

export const STORY_START: SectionPosition = { sectionIndex: 0, textOffset: 0 };

/** Covers the rounding of a percentage that has passed through JSON and SQL. */
const PERCENT_TOLERANCE = 1e-9;

const isChapter = (section: Section) => section.kind === 'chapter';

/** Returns a negative number if `first` is before `second`, 0 if they are equal, else a positive. */
export function comparePositions(first: SectionPosition, second: SectionPosition): number {
  return first.sectionIndex - second.sectionIndex || first.textOffset - second.textOffset;
}

export function isFurther(position: SyncedPosition, other: SyncedPosition): boolean {
  return (
    (position.chapterIndex - other.chapterIndex || position.offsetRatio - other.offsetRatio) > 0
  );
}

export function getSection(sections: readonly Section[], sectionIndex: number): Section {
  const section = sections[sectionIndex];
  if (!section) {
    throw new RangeError(`sectionIndex ${sectionIndex} is outside ${sections.length} sections`);
  }
  return section;
}

/** Chapters are contiguous in `sections`. A `chapterIndex` past the end gives the last chapter. */
export function getSectionIndex(sections: readonly Section[], chapterIndex: number): number {
  let sectionIndex = Math.min(sections.findIndex(isChapter) + chapterIndex, sections.length - 1);
  while (getSection(sections, sectionIndex).kind === 'back') sectionIndex -= 1;
  return sectionIndex;
}

export function getOffsetRatio(textOffset: number, textLength: number): number {
  return textLength === 0 ? 0 : Math.min(textOffset / textLength, 1);
}

/** Returns the stored offset, or derives it when another device supplied only `offsetRatio`. */
export function resolveTextOffset(stored: StoredOffset, textLength: number): number {
  return Math.min(stored.textOffset ?? Math.round(stored.offsetRatio * textLength), textLength);
}

export function getEndPosition(sections: readonly Section[]): ChapterPosition {
  const { chapterIndex, textLength } = getSection(sections, getSectionIndex(sections, Infinity));
  return { chapterIndex: chapterIndex ?? 0, textOffset: textLength };
}

/** Front matter gives the start of the first chapter, and back matter the end of the last. */
export function toChapterPosition(
  sections: readonly Section[],
  { sectionIndex, textOffset }: SectionPosition,
): ChapterPosition {
  const { kind, chapterIndex } = getSection(sections, sectionIndex);
  if (chapterIndex !== null) return { chapterIndex, textOffset };
  return kind === 'front' ? { chapterIndex: 0, textOffset: 0 } : getEndPosition(sections);
}

/** A chapter that `sections` lacks, because another device has a longer version, gives the end. */
export function toSectionPosition(
  sections: readonly Section[],
  stored: StoredOffset & Pick<Progress, 'chapterIndex'>,
): SectionPosition {
  const sectionIndex = getSectionIndex(sections, stored.chapterIndex);
  const { chapterIndex, textLength } = getSection(sections, sectionIndex);
  const isSameChapter = chapterIndex === stored.chapterIndex;
  return {
    sectionIndex,
    textOffset: isSameChapter ? resolveTextOffset(stored, textLength) : textLength,
  };
}

/** Returns the chapter words before `position`, prorated by offset within its chapter. */
export function countWordsBefore(sections: readonly Section[], position: ChapterPosition): number {
  let wordCount = 0;
  for (const { chapterIndex, words, textLength } of sections) {
    if (chapterIndex === position.chapterIndex) {
      return wordCount + words * getOffsetRatio(position.textOffset, textLength);
    }
    if (chapterIndex !== null) wordCount += words;
  }
  return wordCount;
}

export function measureProgress(
  sections: readonly Section[],
  position: ChapterPosition,
): MeasuredPosition {
  const { chapterIndex, textOffset } = position;
  const { textLength } = getSection(sections, getSectionIndex(sections, chapterIndex));
  const totalWords = countWordsBefore(sections, getEndPosition(sections));
  return {
    chapterIndex,
    textOffset,
    offsetRatio: getOffsetRatio(textOffset, textLength),
    overallPercent:
      totalWords === 0 ? 0 : (countWordsBefore(sections, position) / totalWords) * 100,
  };
}

/**
 * Whether `progress` can have been saved in `sections`. `overallPercent` depends on the words of
 * every chapter, so it tells the versions of a story apart.
 */
export function isMeasuredIn(sections: readonly Section[], progress: Progress): boolean {
  const position = toChapterPosition(sections, toSectionPosition(sections, progress));
  const { chapterIndex, overallPercent } = measureProgress(sections, position);
  return (
    chapterIndex === progress.chapterIndex &&
    Math.abs(overallPercent - progress.overallPercent) < PERCENT_TOLERANCE
  );
}
