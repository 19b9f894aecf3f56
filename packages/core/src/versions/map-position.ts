import { findAnchors, type TextQuote } from '@tuckleaf/domain';
import { extractQuote, resolveTextOffset, type ChapterPosition } from '@tuckleaf/domain/reading';
import { EpubError } from '@tuckleaf/epub';

import { FileError } from '../ports/files';
import type { LoadedVersion } from './loaded-version';
import type { PositionOrigin } from './origin-repository';
import { isTextMatch, type VersionTransition } from './version-transition';

export interface MappedPosition {
  position: ChapterPosition;
  /** Set if the text at the position is not in the next version, so `position` is only near it. */
  origin: PositionOrigin | null;
}

const PASSAGE_LENGTH = 80;
/** Where text is looked for if the position's own is gone. Going back skips nothing unread. */
const BACKWARD_DISTANCES = [0, 100, 200, 400, 800, 1600, 3200];

/** Returns `null` for a missing or damaged file, which must not prevent its own replacement. */
async function readTextIfIntact(version: LoadedVersion, chapterIndex: number) {
  try {
    return await version.readChapterText(chapterIndex);
  } catch (error) {
    const isMissing = error instanceof FileError && error.code === 'notFound';
    if (isMissing || error instanceof EpubError) return null;
    throw error;
  }
}

function extractPassage(text: string, textOffset: number): TextQuote {
  return extractQuote(text, textOffset, Math.min(textOffset + PASSAGE_LENGTH, text.length));
}

/** Finds `textOffset` of `previousText` in `nextText`, or else the nearest text before it. */
async function mapOffset(previousText: string, textOffset: number, nextText: string) {
  if (textOffset === 0) return { textOffset, isExact: true };
  const passageOffset = Math.max(0, Math.min(textOffset, previousText.length - PASSAGE_LENGTH));
  const queries = BACKWARD_DISTANCES.map((distance) => passageOffset - distance)
    .filter((startOffset) => startOffset >= 0)
    .map((startOffset) => ({
      ...extractPassage(previousText, startOffset),
      chapterIndex: 0,
      startOffset,
    }));

  const [ownAnchor, ...earlierAnchors] = await findAnchors(queries, [nextText]);
  if (ownAnchor) {
    const mappedOffset =
      passageOffset === textOffset
        ? ownAnchor.startOffset
        : Math.max(0, ownAnchor.endOffset - (previousText.length - textOffset));
    return { textOffset: mappedOffset, isExact: true };
  }
  const earlierAnchor = earlierAnchors.find((anchor) => anchor !== null);
  return earlierAnchor ? { textOffset: earlierAnchor.endOffset, isExact: false } : null;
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

/** Maps a position of the previous version to the same text in the next one. */
export async function mapPosition(
  transition: VersionTransition,
  { chapterIndex, textOffset }: ChapterPosition,
): Promise<MappedPosition> {
  const { previous, next, successors } = transition;
  const chapter = previous?.chapters[chapterIndex];
  if (!previous || !chapter) {
    return { position: getPositionAfterRemoval(transition, chapterIndex), origin: null };
  }
  const successor = successors.get(chapterIndex);
  if (successor?.basis === 'hash') {
    return { position: { chapterIndex: successor.chapter.index, textOffset }, origin: null };
  }

  const previousText = await readTextIfIntact(previous, chapterIndex);
  const offsetRatio = textOffset / Math.max(chapter.textLength, 1);
  const passage = previousText === null ? null : extractPassage(previousText, textOffset);
  const displaceTo = (substitute: ChapterPosition): MappedPosition => ({
    position: substitute,
    origin: { chapter, offsetRatio, passage, substitute },
  });
  if (!successor) return displaceTo(getPositionAfterRemoval(transition, chapterIndex));

  const { index, textLength } = successor.chapter;
  const mapped =
    previousText === null
      ? null
      : await mapOffset(previousText, textOffset, await next.readChapterText(index));
  const estimatedOffset = isTextMatch(successor)
    ? resolveTextOffset({ textOffset: null, offsetRatio }, textLength)
    : 0;
  const position = { chapterIndex: index, textOffset: mapped?.textOffset ?? estimatedOffset };
  return mapped?.isExact ? { position, origin: null } : displaceTo(position);
}
