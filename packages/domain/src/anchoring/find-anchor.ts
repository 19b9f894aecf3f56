import type { TextRange } from '../annotations';
import { createTimeSlicer } from '../time-slicer';
import { findApproximateAnchor } from './approximate-anchor';
import { findExactAnchor, type AnchorQuery } from './exact-anchor';
import {
  appendChapter,
  createIndexedStory,
  listContainingChapters,
  MIN_INDEXED_LENGTH,
  type IndexedStory,
} from './indexed-story';
import { findLongAnchor, isLongQuote } from './long-anchor';
import { normalizeText } from './normalized-text';

/** Lets repeated `findAnchor` calls on one array of texts share the index. */
const indexedStories = new WeakMap<readonly string[], IndexedStory>();

function getIndexedStory(chapterTexts: readonly string[]): IndexedStory {
  const cachedStory = indexedStories.get(chapterTexts);
  const isCurrent =
    cachedStory?.chapters.length === chapterTexts.length &&
    cachedStory.chapters.every(({ source }, index) => source === chapterTexts[index]);
  if (isCurrent) return cachedStory;

  const story = createIndexedStory();
  for (const text of chapterTexts) appendChapter(story, text);
  indexedStories.set(chapterTexts, story);
  return story;
}

/** Lists the chapters that can have the unedited passage, which includes those that `story` omits. */
function listPossibleChapters(
  { prefix, quote, suffix }: AnchorQuery,
  chapterTexts: readonly string[],
  story: IndexedStory,
): number[] {
  const opening = normalizeText(prefix + quote + suffix).slice(0, MIN_INDEXED_LENGTH);
  const chapterIndexes = new Set(listContainingChapters(story, opening));
  story.chapters.forEach(({ source }, index) => {
    if (source !== chapterTexts[index]) chapterIndexes.add(index);
  });
  return [...chapterIndexes];
}

/** Finds a passage that was moved to another chapter, or edited. */
function findChangedAnchor(
  query: AnchorQuery,
  chapterTexts: readonly string[],
  story: IndexedStory,
) {
  return (
    findExactAnchor(query, chapterTexts, listPossibleChapters(query, chapterTexts, story)) ??
    (isLongQuote(query.quote) ? findLongAnchor(query, story) : findApproximateAnchor(query, story))
  );
}

/**
 * Locates a highlight in any version of its story. The quote with its context is searched for in
 * its own chapter, then in the whole text. After that the quote may stand alone or differ a little,
 * if the match is confident and no other comes close. A doubtful match gives `null`, because a
 * highlight on the wrong words is worse than an orphan.
 */
export function findAnchor(query: AnchorQuery, chapterTexts: readonly string[]): TextRange | null {
  return (
    findExactAnchor(query, chapterTexts) ??
    findChangedAnchor(query, chapterTexts, getIndexedStory(chapterTexts))
  );
}

type AnchorSearch = (
  query: AnchorQuery,
  chapterTexts?: readonly string[],
) => Promise<TextRange | null>;

/**
 * Returns `findAnchor` in time slices, for queries that share one index. Inexact matches are taken
 * from `changedTexts`, which has `''` for each chapter that cannot have gained a passage. Exact
 * matches are taken from a query's `chapterTexts`, by default the same texts.
 */
export function createAnchorSearch(changedTexts: readonly string[]): AnchorSearch {
  const slicer = createTimeSlicer();
  const story = createIndexedStory();
  async function indexOnce(): Promise<IndexedStory> {
    for (const text of changedTexts.slice(story.chapters.length)) {
      appendChapter(story, text);
      await slicer.yieldIfExpired();
    }
    return story;
  }

  return async (query, chapterTexts = changedTexts) => {
    await slicer.yieldIfExpired();
    return (
      findExactAnchor(query, chapterTexts) ??
      findChangedAnchor(query, chapterTexts, await indexOnce())
    );
  };
}
