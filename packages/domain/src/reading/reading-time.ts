import type { Section } from '../content';
import {
  countWordsBefore,
  getEndPosition,
  getOffsetRatio,
  getSection,
  toChapterPosition,
  type SectionPosition,
} from './positions';

const WORDS_PER_MINUTE = 250;

/** Returns the time that `wordCount` words take to read, rounded up to whole minutes. */
export function estimateMinutes(wordCount: number): number {
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}

export function estimateTimeLeft(
  sections: readonly Section[],
  position: SectionPosition,
): { sectionMinutes: number; storyMinutes: number } {
  const { words, textLength } = getSection(sections, position.sectionIndex);
  const totalWords = countWordsBefore(sections, getEndPosition(sections));
  const wordsBefore = countWordsBefore(sections, toChapterPosition(sections, position));
  return {
    sectionMinutes: estimateMinutes(words * (1 - getOffsetRatio(position.textOffset, textLength))),
    storyMinutes: estimateMinutes(totalWords - wordsBefore),
  };
}
