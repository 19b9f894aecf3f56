import { diffArrays } from 'diff';

import type { ChapterFingerprint, ChapterMatch } from '../anchoring';
import type { CalendarDate, StoryMetadata } from '../story';
import { compareTags, type TagChange } from './compare-tags';
import { MAX_EDIT_COUNT } from './diff-words';

interface ComparableVersion {
  /** A field is absent if the file's format cannot state it. */
  metadata: Partial<StoryMetadata>;
  chapters: readonly ChapterFingerprint[];
}

export type ChapterChange =
  | { kind: 'added'; title: string; toIndex: number }
  | { kind: 'removed'; title: string; fromIndex: number }
  | { kind: 'moved' | 'edited'; title: string; fromIndex: number; toIndex: number };

export interface VersionComparison {
  /** A chapter that was both moved and edited has two entries. */
  chapterChanges: ChapterChange[];
  tagChanges: TagChange[];
  isMostTextRemoved: boolean;
  isOlderCopy: boolean;
}

interface ArchiveState {
  updatedAt: CalendarDate | null;
  chapterCount: number;
}

/** Whether `candidate` has an earlier update date, or the same date and fewer chapters. */
export function isOlderCopy(candidate: ArchiveState, current: ArchiveState): boolean {
  if (candidate.updatedAt && current.updatedAt && candidate.updatedAt !== current.updatedAt) {
    return candidate.updatedAt < current.updatedAt;
  }
  return candidate.chapterCount < current.chapterCount;
}

/** Returns the previous indexes of the moved chapters. A shift after an insertion is no move. */
function findMovedIndexes(matches: readonly ChapterMatch[]): Set<number> {
  const nextOrder = matches.flatMap((match) => match.previousIndex ?? []);
  const previousOrder = [...nextOrder].sort((left, right) => left - right);
  const parts = diffArrays(previousOrder, nextOrder, { maxEditLength: MAX_EDIT_COUNT });
  return new Set(
    parts?.flatMap((part) => (part.added ? part.value : [])) ??
      nextOrder.filter((index, rank) => index !== previousOrder[rank]),
  );
}

function compareChapters(
  fromChapters: readonly ChapterFingerprint[],
  toChapters: readonly ChapterFingerprint[],
  matches: readonly ChapterMatch[],
): ChapterChange[] {
  const movedIndexes = findMovedIndexes(matches);
  const keptIndexes = new Set<number>();
  const changes: ChapterChange[] = [];

  matches.forEach(({ previousIndex: fromIndex, basis, isNew }, toIndex) => {
    const title = toChapters[toIndex]?.title ?? '';
    if (fromIndex === null || isNew) {
      changes.push({ kind: 'added', title, toIndex });
      return;
    }
    keptIndexes.add(fromIndex);
    if (movedIndexes.has(fromIndex)) changes.push({ kind: 'moved', title, fromIndex, toIndex });
    if (basis !== 'hash') changes.push({ kind: 'edited', title, fromIndex, toIndex });
  });
  fromChapters.forEach(({ title }, fromIndex) => {
    if (!keptIndexes.has(fromIndex)) changes.push({ kind: 'removed', title, fromIndex });
  });
  return changes;
}

/** `matches` is the result of `alignChapters` for the two versions. */
export function compareVersions(
  from: ComparableVersion,
  to: ComparableVersion,
  matches: readonly ChapterMatch[],
): VersionComparison {
  const countWords = ({ chapters }: ComparableVersion) =>
    chapters.reduce((sum, chapter) => sum + chapter.words, 0);
  const getArchiveState = ({ metadata, chapters }: ComparableVersion) => ({
    updatedAt: metadata.updatedAt ?? null,
    chapterCount: chapters.length,
  });

  return {
    chapterChanges: compareChapters(from.chapters, to.chapters, matches),
    tagChanges: compareTags(from.metadata, to.metadata),
    isMostTextRemoved: countWords(to) < countWords(from) / 2,
    isOlderCopy: isOlderCopy(getArchiveState(to), getArchiveState(from)),
  };
}
