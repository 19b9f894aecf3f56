import {
  alignChapters,
  createChapterFinder,
  type ChapterFingerprint,
  type ChapterMatch,
  type TextRange,
} from '@tuckleaf/domain';
import type { ChapterPosition } from '@tuckleaf/domain/reading';

import type { SqlReader, Transaction } from '../database/database';
import type { FileStore } from '../ports/files';
import type { SketchedChapter } from './chapter-repository';
import { loadVersion, readChapterTexts, type LoadedVersion } from './loaded-version';
import type { PositionOrigin } from './origin-repository';
import { findCurrentVersion } from './version-repository';

/** The chapter of the next version that an earlier chapter became. */
export interface Successor {
  chapter: SketchedChapter;
  basis: ChapterMatch['basis'];
}

export interface MappedPosition {
  position: ChapterPosition;
  /** Set if the text at the position is not in the next version, so `position` is only near it. */
  origin: PositionOrigin | null;
}

/** A change of a story's current version. */
export interface VersionTransition {
  /** `null` for a story's first file. */
  previous: LoadedVersion | null;
  next: LoadedVersion;
  /** One for each chapter of `next`. */
  matches: ChapterMatch[];
  /** Keyed by the chapter index in `previous`. */
  successors: Map<number, Successor>;
  /** Finds the chapter of `next` with the same or a similar text. A heading is not enough. */
  findChapterByText: (fingerprint: ChapterFingerprint) => SketchedChapter | undefined;
  /** Search results by highlight id, so that the commit repeats no search of the preparation. */
  anchorCache: Map<string, TextRange | null>;
  /** The same for positions, keyed by `chapterIndex:textOffset`. */
  positionCache: Map<string, MappedPosition>;
}

export async function createTransition(
  previous: LoadedVersion | null,
  next: LoadedVersion,
): Promise<VersionTransition> {
  const matches = await alignChapters(previous?.chapters ?? [], next.chapters);
  const successors = new Map<number, Successor>();
  matches.forEach(({ previousIndex, basis }, index) => {
    const chapter = next.chapters[index];
    if (chapter && previousIndex !== null) successors.set(previousIndex, { chapter, basis });
  });
  return {
    previous,
    next,
    matches,
    successors,
    findChapterByText: createChapterFinder(next.chapters),
    anchorCache: new Map(),
    positionCache: new Map(),
  };
}

/** Creates the transition from the story's current version to `next`. */
export async function loadTransition(
  reader: SqlReader,
  libraryFiles: FileStore,
  next: LoadedVersion,
): Promise<VersionTransition> {
  const current = await findCurrentVersion(reader, next.storyId);
  return createTransition(current && (await loadVersion(reader, libraryFiles, current.id)), next);
}

/** Replaces `transition` if another version has become current since it was loaded. */
export async function refreshTransition(
  transaction: Transaction,
  libraryFiles: FileStore,
  transition: VersionTransition,
): Promise<VersionTransition> {
  const current = await findCurrentVersion(transaction, transition.next.storyId);
  if (current?.id === transition.previous?.id) return transition;
  return loadTransition(transaction, libraryFiles, transition.next);
}

export function isTextMatch(match: Pick<ChapterMatch, 'basis'> | undefined): boolean {
  return match?.basis === 'hash' || match?.basis === 'similarity';
}

/**
 * Reads the chapters that can have gained a passage; a match in an unchanged one would be another
 * passage. Without the previous file no chapter has been searched yet, so all are read.
 */
export function readChangedTexts({
  previous,
  next,
  matches,
}: VersionTransition): Promise<string[]> {
  return readChapterTexts(
    next,
    (index) => previous?.isFileMissing === true || matches[index]?.basis !== 'hash',
  );
}
