import type { TextRange } from '@tuckleaf/domain';
import { getEndPosition, getSectionIndex, type ChapterPosition } from '@tuckleaf/domain/reading';
import { findSentenceBefore, findSentenceFrom, type SentenceRange } from '@tuckleaf/domain/speech';

import type { StoryContent } from '../content';

export interface Sentence extends TextRange {
  text: string;
  isFirstInChapter: boolean;
}

/** Finds sentences across the chapters of a story. Each method returns `null` past either end. */
export interface StorySentences {
  /** Returns the sentence that contains `position`, or else the next one. */
  findFrom(position: ChapterPosition): Promise<Sentence | null>;
  findBefore(position: ChapterPosition): Promise<Sentence | null>;
}

function createSentence(chapterIndex: number, text: string, range: SentenceRange): Sentence {
  return {
    ...range,
    chapterIndex,
    text: text.slice(range.startOffset, range.endOffset),
    isFirstInChapter: findSentenceBefore(text, range.startOffset) === null,
  };
}

export function createStorySentences(
  content: Pick<StoryContent, 'sections' | 'loadSection'>,
): StorySentences {
  const lastChapterIndex = getEndPosition(content.sections).chapterIndex;
  let loadedChapter: { index: number; text: string } | null = null;

  async function loadText(index: number): Promise<string> {
    if (loadedChapter?.index === index) return loadedChapter.text;
    const { text } = await content.loadSection(getSectionIndex(content.sections, index));
    loadedChapter = { index, text };
    return text;
  }

  return {
    async findFrom({ chapterIndex, textOffset }) {
      for (let index = chapterIndex; index <= lastChapterIndex; index += 1) {
        const text = await loadText(index);
        const range = findSentenceFrom(text, index === chapterIndex ? textOffset : 0);
        if (range) return createSentence(index, text, range);
      }
      return null;
    },

    async findBefore({ chapterIndex, textOffset }) {
      for (let index = chapterIndex; index >= 0; index -= 1) {
        const text = await loadText(index);
        const range = findSentenceBefore(text, index === chapterIndex ? textOffset : text.length);
        if (range) return createSentence(index, text, range);
      }
      return null;
    },
  };
}
