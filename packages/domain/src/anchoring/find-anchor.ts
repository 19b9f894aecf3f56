import type { TextRange } from '../annotations';
import { createTimeSlicer } from '../time-slicer';
import { findApproximateAnchor } from './approximate-anchor';
import { findExactAnchor, type AnchorQuery } from './exact-anchor';
import { findLongAnchor, isLongQuote } from './long-anchor';
import { createNormalizedText, type NormalizedText } from './normalized-text';

/** Lets repeated `findAnchor` calls on one array of texts share the normalisation. */
const normalizedStories = new WeakMap<readonly string[], NormalizedText[]>();

function getNormalizedText(
  text: string,
  index: number,
  chapterTexts: readonly string[],
): NormalizedText {
  const chapters = normalizedStories.get(chapterTexts) ?? [];
  const cachedChapter = chapters[index];
  if (cachedChapter?.source === text) return cachedChapter;
  chapters[index] = createNormalizedText(text);
  normalizedStories.set(chapterTexts, chapters);
  return chapters[index];
}

function findEditedAnchor(query: AnchorQuery, chapters: readonly NormalizedText[]) {
  return isLongQuote(query.quote)
    ? findLongAnchor(query, chapters)
    : findApproximateAnchor(query, chapters);
}

/**
 * Locates a highlight in any version of its story. The quote with its context is searched for in
 * its own chapter, then in the whole text. After that the quote may stand alone or differ a little,
 * if the match is convincing and no other comes close. A doubtful match gives `null`, because a
 * highlight on the wrong words is worse than an orphan.
 */
export function findAnchor(query: AnchorQuery, chapterTexts: readonly string[]): TextRange | null {
  return (
    findExactAnchor(query, chapterTexts) ??
    findEditedAnchor(query, chapterTexts.map(getNormalizedText))
  );
}

/**
 * `findAnchor` for many queries, in time slices. Inexact matches are taken from `changedTexts`,
 * which is `chapterTexts` with `''` for each chapter that cannot have gained a passage.
 */
export async function findAnchors(
  queries: readonly AnchorQuery[],
  chapterTexts: readonly string[],
  changedTexts: readonly string[] = chapterTexts,
): Promise<(TextRange | null)[]> {
  const slicer = createTimeSlicer();
  const normalizedTexts: NormalizedText[] = [];
  async function normalizeOnce(): Promise<NormalizedText[]> {
    for (const text of changedTexts.slice(normalizedTexts.length)) {
      normalizedTexts.push(createNormalizedText(text));
      await slicer.yieldIfExpired();
    }
    return normalizedTexts;
  }

  const anchors: (TextRange | null)[] = [];
  for (const query of queries) {
    anchors.push(
      findExactAnchor(query, chapterTexts) ?? findEditedAnchor(query, await normalizeOnce()),
    );
    await slicer.yieldIfExpired();
  }
  return anchors;
}
