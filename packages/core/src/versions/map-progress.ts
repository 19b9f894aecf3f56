import { createAnchorSearch, type Progress } from '@tuckleaf/domain';
import {
  isMeasuredIn,
  measureProgress,
  resolveTextOffset,
  type ChapterPosition,
} from '@tuckleaf/domain/reading';

import type { LoadedVersion } from './loaded-version';
import { getPositionAtRatio, mapPosition } from './map-position';
import type { PositionOrigin } from './origin-repository';
import { isTextMatch, type VersionTransition } from './version-transition';

interface ProgressState {
  progress: Progress;
  origin: PositionOrigin | null;
}

/** About two pages. A reader who is further from the substitute has chosen a new position. */
const MAX_SUBSTITUTE_DISTANCE = 3000;
/** A chapter with more than this after the old ending has been extended with unread text. */
const MAX_ENDING_DISTANCE = 100;

/** The distance crosses chapters, because a story that was taken down can keep many empty ones. */
function keepOriginIfNear(
  { chapters }: LoadedVersion,
  origin: PositionOrigin | null,
  position: ChapterPosition,
): PositionOrigin | null {
  if (!origin) return null;
  const getStoryOffset = ({ chapterIndex, textOffset }: ChapterPosition) =>
    chapters.slice(0, chapterIndex).reduce((sum, chapter) => sum + chapter.textLength, textOffset);
  const distance = Math.abs(getStoryOffset(position) - getStoryOffset(origin.substitute));
  return distance <= MAX_SUBSTITUTE_DISTANCE ? origin : null;
}

async function findOriginPosition(
  { next, matches, findChapterByText }: VersionTransition,
  { chapter: fingerprint, offsetRatio, passage }: PositionOrigin,
): Promise<ChapterPosition | null> {
  const chapter = findChapterByText(fingerprint);
  if (!chapter) return null;
  if (chapter.textHash === fingerprint.textHash) return getPositionAtRatio(chapter, offsetRatio);

  const text = await next.readChapterText(chapter.index);
  const searchAnchor = createAnchorSearch([text]);
  const anchor = await searchAnchor({ ...passage, chapterIndex: 0 });
  if (anchor) return { chapterIndex: chapter.index, textOffset: anchor.startOffset };
  const hasChapterReturned = !isTextMatch(matches[chapter.index]);
  return hasChapterReturned ? getPositionAtRatio(chapter, offsetRatio) : null;
}

/**
 * Returns where a reader continues from the old `ending`: at the first new chapter after it. If an
 * update only inserted chapters before it, the first of those is all that is left to read.
 */
function getContinuation(
  { next, matches }: VersionTransition,
  ending: ChapterPosition,
  isUpdate: boolean,
): ChapterPosition {
  const remainingLength = (next.chapters[ending.chapterIndex]?.textLength ?? 0) - ending.textOffset;
  if (ending.textOffset === 0 || remainingLength > MAX_ENDING_DISTANCE) return ending;

  const newIndexes = matches.flatMap((match, index) => (match.isNew ? index : []));
  const chapterIndex =
    newIndexes.find((index) => index > ending.chapterIndex) ??
    (isUpdate ? newIndexes[0] : undefined);
  return chapterIndex === undefined ? ending : { chapterIndex, textOffset: 0 };
}

/** Whether another device saved `progress` in the next version, before this device had it. */
function isSavedInNext({ previous, next }: VersionTransition, progress: Progress): boolean {
  if (!previous || progress.textOffset !== null) return false;
  return isMeasuredIn(next.sections, progress) && !isMeasuredIn(previous.sections, progress);
}

/** Moves the saved position to the next version. `isUpdate` is false for a restored or older one. */
export async function mapProgress(
  transition: VersionTransition,
  { progress, origin }: ProgressState,
  isUpdate: boolean,
): Promise<ProgressState> {
  const { previous, next } = transition;
  const { chapterIndex, offsetRatio } = progress;
  const moveTo = (position: ChapterPosition, keptOrigin: PositionOrigin | null) => ({
    progress: { ...progress, ...measureProgress(next.sections, position) },
    origin: keptOrigin && { ...keptOrigin, substitute: position },
  });

  const chapter = previous?.chapters[chapterIndex];
  if (!previous || !chapter || isSavedInNext(transition, progress)) {
    // Saved on another device in a version that this one never had. It waits for its chapter.
    const nextChapter = next.chapters[chapterIndex];
    if (!nextChapter) return { progress, origin: null };
    const position = getPositionAtRatio(nextChapter, offsetRatio);
    return moveTo(position, keepOriginIfNear(next, origin, position));
  }

  const position = { chapterIndex, textOffset: resolveTextOffset(progress, chapter.textLength) };
  const validOrigin = keepOriginIfNear(previous, origin, position);
  const originPosition = validOrigin && (await findOriginPosition(transition, validOrigin));
  if (originPosition) return moveTo(originPosition, null);

  const mapped = await mapPosition(transition, position);
  const isAtEnd =
    chapterIndex === previous.chapters.length - 1 && position.textOffset >= chapter.textLength;
  return moveTo(
    isAtEnd ? getContinuation(transition, mapped.position, isUpdate) : mapped.position,
    validOrigin ?? mapped.origin,
  );
}
