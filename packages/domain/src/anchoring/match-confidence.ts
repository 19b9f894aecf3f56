import type { AnchorPattern } from './anchor-pattern';
import type { PassageMatch } from './passage-match';

/** Shorter lines, such as "Nobody said anything for a while.", recur within a story. */
const DISTINCTIVE_LETTER_COUNT = 36;
// The less context supports a match, the better the rest must agree.
const MIN_ENCLOSED_AGREEMENT = 0.65;
/** Applies to an enclosed match where one side is a line that the story repeats. */
const MIN_REPEATED_CONTEXT_AGREEMENT = 0.8;
const MIN_ONE_SIDED_AGREEMENT = 0.7;
const MIN_UNSUPPORTED_AGREEMENT = 0.8;
const MIN_MARGIN = 4;
/** In repetitive prose several passages agree roughly, so a rough match needs a wider margin. */
const MARGIN_PER_LOST_POINT = 0.4;
const MARGIN_PER_ERROR = 6;
/** How many letters a typo may add to the rest of a sentence. */
const LENGTH_TOLERANCE = 2;
const MAX_QUOTE_GROWTH = 1.5;

const SIDES = ['prefix', 'suffix'] as const;
type Side = (typeof SIDES)[number];

export function getMaxScore({ prefix, quote, suffix }: AnchorPattern): number {
  return prefix.length + quote.length + suffix.length;
}

/** Whether the match starts and ends its sentence as the quote did. */
function isInSameSentence(pattern: AnchorPattern, match: PassageMatch, found: AnchorPattern) {
  const { isSentenceTruncated } = pattern;
  const getLength = ({ prefixSentenceLength, quote, suffixSentenceLength }: AnchorPattern) =>
    (isSentenceTruncated.prefix ? 0 : prefixSentenceLength) +
    quote.length +
    (isSentenceTruncated.suffix ? 0 : suffixSentenceLength);
  return (
    match.prefix.extent !== 'none' &&
    match.suffix.extent !== 'none' &&
    getLength(found) <= getLength(pattern) + LENGTH_TOLERANCE / pattern.characterWeight
  );
}

/**
 * Whether `match` is the highlighted passage. `found` is the pattern of the text that it covers, and
 * `isRepeated` tells whether the story has a normalised passage more than once.
 */
export function isConfidentMatch(
  pattern: AnchorPattern,
  match: PassageMatch,
  found: AnchorPattern,
  isRepeated: (passage: string) => boolean,
): boolean {
  // A match with the end of a long word has been widened to that word, which is no typo.
  if (found.quote.length > pattern.quote.length * MAX_QUOTE_GROWTH + LENGTH_TOLERANCE) return false;

  const { score } = match;
  const quoteScore = score - match.prefix.score - match.suffix.score;
  const isSameSentence = isInSameSentence(pattern, match, found);
  const agreeingSides = SIDES.filter((side) => match[side].extent === 'whole');
  // Context that is itself a recurring line says little about the location.
  const isUnique = (side: Side) => !isRepeated(pattern[side]);

  if (agreeingSides.length === SIDES.length && (quoteScore > 0 || isSameSentence)) {
    const agreement = score / getMaxScore(pattern);
    if (agreement >= MIN_REPEATED_CONTEXT_AGREEMENT) return true;
    if (agreement >= MIN_ENCLOSED_AGREEMENT && agreeingSides.every(isUnique)) return true;
  }

  const isDistinctive = (agreeingCount: number) =>
    agreeingCount * pattern.characterWeight >= DISTINCTIVE_LETTER_COUNT;
  if (!isDistinctive(quoteScore) && !isSameSentence) return false;

  const isSelfSufficient =
    quoteScore >= pattern.quote.length * MIN_UNSUPPORTED_AGREEMENT &&
    (isDistinctive(quoteScore) || (isDistinctive(score) && agreeingSides.every(isUnique)));
  const isSupportedBy = (side: Side) =>
    match[side].score + quoteScore >=
      (pattern[side].length + pattern.quote.length) * MIN_ONE_SIDED_AGREEMENT && isUnique(side);
  return isSelfSufficient || agreeingSides.some(isSupportedBy);
}

export function hasScoreMargin(
  pattern: AnchorPattern,
  best: PassageMatch,
  runnerUp: PassageMatch,
): boolean {
  const lostScore = getMaxScore(pattern) - best.score;
  const errorCount = best.prefix.errors + best.errors + best.suffix.errors;
  const requiredMargin = Math.max(
    MIN_MARGIN,
    lostScore * MARGIN_PER_LOST_POINT,
    errorCount * MARGIN_PER_ERROR,
  );
  // Twice `runnerUp.score` is always enough.
  return best.score - runnerUp.score >= Math.min(requiredMargin, best.score / 2);
}
