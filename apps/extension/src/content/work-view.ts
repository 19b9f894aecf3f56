import type { Section } from '@tuckleaf/domain';
import {
  countWordsBefore,
  measureProgress,
  resolveTextOffset,
  type SyncedPosition,
} from '@tuckleaf/domain/reading';
import { countWords } from '@tuckleaf/epub/text';

import { findChapterPath, readChapters, type PageChapter } from '../archive/chapters';
import type { WorkMetadata } from '../messages/requests';
import type { TextLocation, ViewportSample } from '../reading/visit';
import { findTopOffset, measureOffset, scrollToOffset } from './text-geometry';
import { getTextIndex, type TextIndex } from './text-index';

/** Translates between the scroll position of a work's page and positions in its text. */
export interface WorkView {
  sampleViewport(): ViewportSample;
  hasChapter(chapterIndex: number): boolean;
  /** Whether `position` is below the viewport, on this page or a later one. */
  isAhead(position: SyncedPosition): boolean;
  /** Scrolls to `position`, or opens the page of its chapter. */
  goToPosition(position: SyncedPosition): void;
}

/** The page states only the work's total, so the chapters that it lacks share the rest equally. */
function estimateChapterWords(
  { words = 0, chaptersPublished }: WorkMetadata,
  chapters: PageChapter[],
): number[] {
  const knownCounts = new Map(
    chapters.map(({ chapterIndex, element }) => [chapterIndex, countWords(element.textContent)]),
  );
  const chapterCount = Math.max(chaptersPublished, chapters.length);
  const knownTotal = [...knownCounts.values()].reduce((total, count) => total + count, 0);
  const estimate = Math.max((words - knownTotal) / (chapterCount - chapters.length), 1);
  return Array.from({ length: chapterCount }, (_, index) => knownCounts.get(index) ?? estimate);
}

function getTextOffset({ textLength }: TextIndex, offsetRatio: number): number {
  return resolveTextOffset({ textOffset: null, offsetRatio }, textLength);
}

/** Returns `null` if the page has no chapter whose index is known. */
export function createWorkView(metadata: WorkMetadata): WorkView | null {
  const chapters = readChapters(document, metadata.chaptersPublished);
  const lastChapter = chapters.at(-1);
  if (!lastChapter) return null;

  const chapterWords = estimateChapterWords(metadata, chapters);
  const findChapter = (chapterIndex: number) =>
    chapters.find((chapter) => chapter.chapterIndex === chapterIndex);
  let resumedScrollY = Infinity;

  function locateOffset({ chapterIndex, element }: PageChapter, textOffset: number): TextLocation {
    const { textLength } = getTextIndex(element);
    // Other chapters count as a whole, so their lengths do not matter and they are not indexed.
    const sections = chapterWords.map((words, index): Section => ({
      kind: 'chapter',
      title: '',
      chapterIndex: index,
      words,
      textLength: index === chapterIndex ? textLength : 1,
    }));
    const position = { chapterIndex, textOffset };
    return {
      ...measureProgress(sections, position),
      wordOffset: countWordsBefore(sections, position),
    };
  }

  return {
    sampleViewport() {
      const chapter =
        chapters.find(({ element }) => element.getBoundingClientRect().bottom > 0) ?? lastChapter;
      const { top, bottom } = chapter.element.getBoundingClientRect();
      const isAtEnd = lastChapter.element.getBoundingClientRect().bottom <= window.innerHeight;
      return {
        top: locateOffset(chapter, findTopOffset(getTextIndex(chapter.element))),
        end: isAtEnd
          ? locateOffset(lastChapter, getTextIndex(lastChapter.element).textLength)
          : null,
        isTextVisible: bottom > 0 && top < window.innerHeight,
        isResumed: Math.abs(window.scrollY - resumedScrollY) < window.innerHeight,
        scrolledScreens: window.scrollY / window.innerHeight,
      };
    },

    hasChapter: (chapterIndex) => findChapter(chapterIndex) !== undefined,

    isAhead({ chapterIndex, offsetRatio }) {
      const chapter = findChapter(chapterIndex);
      if (!chapter) return chapterIndex > lastChapter.chapterIndex;
      const index = getTextIndex(chapter.element);
      const box = measureOffset(index, getTextOffset(index, offsetRatio));
      return (box ?? chapter.element.getBoundingClientRect()).bottom > window.innerHeight;
    },

    goToPosition({ chapterIndex, offsetRatio }) {
      const chapter = findChapter(chapterIndex);
      if (chapter) {
        const index = getTextIndex(chapter.element);
        scrollToOffset(index, getTextOffset(index, offsetRatio));
        resumedScrollY = window.scrollY;
        return;
      }
      const path = findChapterPath(document, metadata.sourceWorkId, chapterIndex);
      if (path !== null) location.assign(path);
    },
  };
}
