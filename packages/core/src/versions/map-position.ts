import { createAnchorSearch, type TextQuote } from '@tuckleaf/domain';
import {
  extractQuote,
  getOffsetRatio,
  resolveTextOffset,
  type ChapterPosition,
} from '@tuckleaf/domain/reading';
import { EpubError } from '@tuckleaf/epub';

import { FileError } from '../ports/files';
import type { SketchedChapter } from './chapter-repository';
import { readChapterTexts, type LoadedVersion } from './loaded-version';
import {
  isTextMatch,
  readChangedTexts,
  type MappedPosition,
  type VersionTransition,
} from './version-transition';

const PASSAGE_LENGTH = 80;
/** Where to search if the position's own text was removed. Going back skips nothing unread. */
const BACKWARD_DISTANCES = [100, 200, 400, 800, 1600, 3200];

/** Returns `''` for a missing or damaged file, which must not prevent its own replacement. */
async function readTextIfIntact(version: LoadedVersion, chapterIndex: number) {
  try {
    return await version.readChapterText(chapterIndex);
  } catch (error) {
    const isMissing = error instanceof FileError && error.code === 'notFound';
    if (isMissing || error instanceof EpubError) return '';
    throw error;
  }
}

function extractPassage(text: string, textOffset: number): TextQuote {
  return extractQuote(text, textOffset, Math.min(textOffset + PASSAGE_LENGTH, text.length));
}

/** Finds the text at `position` of `previousText`. `position.chapterIndex` is searched first. */
async function findPosition(
  previousText: string,
  { chapterIndex, textOffset }: ChapterPosition,
  chapterTexts: readonly string[],
): Promise<ChapterPosition | null> {
  // Near the end of a chapter, the passage starts before the position.
  const startOffset = Math.max(0, Math.min(textOffset, previousText.length - PASSAGE_LENGTH));
  const query = { ...extractPassage(previousText, startOffset), chapterIndex, startOffset };
  const searchAnchor = createAnchorSearch(chapterTexts);
  const anchor = await searchAnchor(query);
  if (!anchor) return null;
  const offsetFromEnd = Math.max(0, anchor.endOffset - (previousText.length - textOffset));
  return {
    chapterIndex: anchor.chapterIndex,
    textOffset: startOffset === textOffset ? anchor.startOffset : offsetFromEnd,
  };
}

export function getPositionAtRatio(chapter: SketchedChapter, offsetRatio: number): ChapterPosition {
  const textOffset = resolveTextOffset({ textOffset: null, offsetRatio }, chapter.textLength);
  return { chapterIndex: chapter.index, textOffset };
}

/** Returns the position that follows the last surviving chapter before the removed one. */
function getPositionAfterRemoval(
  { next, successors }: VersionTransition,
  removedIndex: number,
): ChapterPosition {
  let precedingIndex = removedIndex - 1;
  while (precedingIndex >= 0 && !isTextMatch(successors.get(precedingIndex))) precedingIndex -= 1;
  const preceding = successors.get(precedingIndex)?.chapter;
  if (!preceding) return { chapterIndex: 0, textOffset: 0 };
  return preceding.index + 1 < next.chapters.length
    ? { chapterIndex: preceding.index + 1, textOffset: 0 }
    : { chapterIndex: preceding.index, textOffset: preceding.textLength };
}

/** Returns a position for when none of the nearby text was found. */
function estimatePosition(
  transition: VersionTransition,
  chapterIndex: number,
  offsetRatio: number,
): ChapterPosition {
  const successor = transition.successors.get(chapterIndex);
  if (!successor) return getPositionAfterRemoval(transition, chapterIndex);
  return getPositionAtRatio(successor.chapter, isTextMatch(successor) ? offsetRatio : 0);
}

async function searchPosition(
  transition: VersionTransition,
  { chapterIndex, textOffset }: ChapterPosition,
): Promise<MappedPosition> {
  const { previous, next, successors } = transition;
  const chapter = previous?.chapters[chapterIndex];
  if (!previous || !chapter) {
    return { position: getPositionAfterRemoval(transition, chapterIndex), origin: null };
  }
  const successor = successors.get(chapterIndex);
  const nextIndex = successor?.chapter.index ?? chapterIndex;
  if (successor?.basis === 'hash' || (textOffset === 0 && isTextMatch(successor))) {
    return { position: { chapterIndex: nextIndex, textOffset }, origin: null };
  }

  const previousText = await readTextIfIntact(previous, chapterIndex);
  const offsetRatio = getOffsetRatio(textOffset, chapter.textLength);
  const displaceTo = (substitute: ChapterPosition): MappedPosition => ({
    position: substitute,
    origin: { chapter, offsetRatio, passage: extractPassage(previousText, textOffset), substitute },
  });
  const estimate = estimatePosition(transition, chapterIndex, offsetRatio);
  if (previousText === '') return displaceTo(estimate);

  const findOffset = (offset: number, chapterTexts: string[]) =>
    findPosition(previousText, { chapterIndex: nextIndex, textOffset: offset }, chapterTexts);
  const ownTexts = await readChapterTexts(next, (index) => index === successor?.chapter.index);
  const position =
    (await findOffset(textOffset, ownTexts)) ??
    (await findOffset(textOffset, await readChangedTexts(transition)));
  if (position) return { position, origin: null };

  for (const distance of BACKWARD_DISTANCES) {
    const earlierPosition = await findOffset(Math.max(0, textOffset - distance), ownTexts);
    if (earlierPosition) return displaceTo(earlierPosition);
  }
  return displaceTo(estimate);
}

/** Maps a position of the previous version to the same text in the next one. */
export async function mapPosition(
  transition: VersionTransition,
  position: ChapterPosition,
): Promise<MappedPosition> {
  const key = `${position.chapterIndex}:${position.textOffset}`;
  const mapped = transition.positionCache.get(key) ?? (await searchPosition(transition, position));
  transition.positionCache.set(key, mapped);
  return mapped;
}
