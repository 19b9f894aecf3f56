import type { AnchorPattern } from './anchor-pattern';
import { listOccurrences } from './exact-anchor';

/** An offset in a chapter's normalised text near which the quote may start. */
export interface Candidate {
  chapterIndex: number;
  offset: number;
  /** The number of seeds that were found at their distance from `offset`. */
  seedCount: number;
}

const SEED_LETTER_COUNT = 8;
const MAX_SEED_COUNT = 10;
const MAX_CANDIDATE_COUNT = 6;
/** Seeds on both sides of a corrected typo still count for one candidate. */
const MAX_TYPO_SHIFT = 3;

/** Cuts evenly spaced pieces from the pattern. A passage with few edits has one of them intact. */
function listSeeds({ prefix, quote, suffix, characterWeight }: AnchorPattern) {
  const passage = prefix + quote + suffix;
  const length = Math.min(Math.round(SEED_LETTER_COUNT / characterWeight), passage.length);
  const count = Math.min(Math.ceil(passage.length / length), MAX_SEED_COUNT);
  return Array.from({ length: count }, (_, index) => {
    const start = Math.round((index * (passage.length - length)) / Math.max(count - 1, 1));
    return { text: passage.slice(start, start + length), distance: start - prefix.length };
  });
}

/**
 * Lists the likeliest locations of `pattern` by exact searches for its pieces, because approximate
 * matching is too slow for a whole story.
 */
export function listCandidates(pattern: AnchorPattern, texts: readonly string[]): Candidate[] {
  const seeds = listSeeds(pattern);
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

  const maxSeedCount = candidates.reduce((max, { seedCount }) => Math.max(max, seedCount), 0);
  return candidates
    .filter(({ seedCount }) => seedCount * 3 >= maxSeedCount)
    .sort((left, right) => right.seedCount - left.seedCount)
    .slice(0, MAX_CANDIDATE_COUNT);
}
