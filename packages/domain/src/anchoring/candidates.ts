import type { AnchorPattern } from './anchor-pattern';
import { listOccurrences } from './exact-anchor';
import { listContainingChapters, MIN_INDEXED_LENGTH, type IndexedStory } from './indexed-story';

/** An offset in a chapter's normalised text near which the quote may start. */
export interface Candidate {
  chapterIndex: number;
  offset: number;
  /** The number of seeds that were found at their distance from `offset`. */
  seedCount: number;
}

const LOCATION_SEEDS = { letterCount: 8, maxCount: 10 };
const CHAPTER_SEEDS = { letterCount: MIN_INDEXED_LENGTH, maxCount: 4 };
/** An inserted or removed chapter usually shifts the others by no more than this. */
const MAX_CHAPTER_SHIFT = 2;
const MAX_CANDIDATE_COUNT = 6;
/** Seeds on both sides of a corrected typo still count for one candidate. */
const MAX_TYPO_SHIFT = 3;

/** Cuts evenly spaced substrings from the pattern. A passage with few edits has one intact. */
function listSeeds(
  { prefix, quote, suffix, characterWeight }: AnchorPattern,
  { letterCount, maxCount }: typeof LOCATION_SEEDS,
) {
  const passage = prefix + quote + suffix;
  const length = Math.min(Math.round(letterCount / characterWeight), passage.length);
  const count = Math.min(Math.ceil(passage.length / length), maxCount);
  return Array.from({ length: count }, (_, index) => {
    const start = Math.round((index * (passage.length - length)) / Math.max(count - 1, 1));
    return { text: passage.slice(start, start + length), distance: start - prefix.length };
  });
}

/** Returns each chapter's text, or `''` if it has no trace of `pattern` and is far from `chapterIndex`. */
export function keepLikelyTexts(
  pattern: AnchorPattern,
  story: IndexedStory,
  chapterIndex: number,
): string[] {
  // Context that is still in its chapter has not moved with the quote.
  const seeds = listSeeds(pattern, CHAPTER_SEEDS).filter(({ text, distance }) => {
    const isContext = distance + text.length <= 0 || distance >= pattern.quote.length;
    return !isContext || !story.chapters[chapterIndex]?.text.includes(text);
  });
  const likelyIndexes = new Set(seeds.flatMap(({ text }) => listContainingChapters(story, text)));
  return story.chapters.map(({ text }, index) =>
    Math.abs(index - chapterIndex) <= MAX_CHAPTER_SHIFT || likelyIndexes.has(index) ? text : '',
  );
}

/**
 * Lists the likeliest locations of `pattern` by exact searches for substrings, because approximate
 * matching is too slow for a whole story.
 */
export function listCandidates(
  pattern: AnchorPattern,
  texts: readonly string[],
  minSeedFraction: number,
): Candidate[] {
  const seeds = listSeeds(pattern, LOCATION_SEEDS);
  const candidates: Candidate[] = [];

  texts.forEach((text, chapterIndex) => {
    if (text === '') return;
    const offsets: number[] = [];
    for (const seed of seeds) {
      for (const offset of listOccurrences(text, seed.text)) offsets.push(offset - seed.distance);
    }
    let candidate: Candidate | undefined;
    for (const offset of Int32Array.from(offsets).sort()) {
      if (!candidate || offset - candidate.offset > MAX_TYPO_SHIFT) {
        candidate = { chapterIndex, offset, seedCount: 0 };
        candidates.push(candidate);
      }
      candidate.seedCount += 1;
    }
  });

  return candidates
    .filter(({ seedCount }) => seedCount >= seeds.length * minSeedFraction)
    .sort((left, right) => right.seedCount - left.seedCount)
    .slice(0, MAX_CANDIDATE_COUNT);
}
