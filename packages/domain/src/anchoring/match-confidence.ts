import type { AnchorPattern } from './anchor-pattern';
import type { PassageMatch } from './passage-match';

/** Shorter lines, such as "Nobody said anything for a while.", recur within a story. */
const DISTINCTIVE_LETTER_COUNT = 36;
// The less context supports a match, the better the rest must agree.
const MIN_ENCLOSED_AGREEMENT = 0.65;
const MIN_ONE_SIDED_AGREEMENT = 0.7;
const MIN_UNSUPPORTED_AGREEMENT = 0.8;
const MIN_LEAD = 4;
/** In repetitive prose several passages agree roughly, so a rough match needs a longer lead. */
const LEAD_PER_LOST_POINT = 0.4;
const LEAD_PER_ERROR = 6;
/** How many characters a typo may add to the rest of a sentence. */
const LENGTH_TOLERANCE = 2;

export function getMaxScore({ prefix, quote, suffix }: AnchorPattern): number {
  return prefix.length + quote.length + suffix.length;
}

/** Whether `match` is the highlighted passage. `found` is the pattern of the text that it covers. */
export function isConvincing(
  pattern: AnchorPattern,
  match: PassageMatch,
  found: AnchorPattern,
): boolean {
  const { prefix, suffix, score } = match;
  if (prefix.extent === 'whole' && suffix.extent === 'whole') {
    if (score >= getMaxScore(pattern) * MIN_ENCLOSED_AGREEMENT) return true;
  }

  const quoteScore = score - prefix.score - suffix.score;
  const isDistinctive = (agreeingCount: number) =>
    agreeingCount * pattern.characterWeight >= DISTINCTIVE_LETTER_COUNT;
  const getSentenceLength = ({
    prefixSentenceLength,
    quote,
    suffixSentenceLength,
  }: AnchorPattern) => prefixSentenceLength + quote.length + suffixSentenceLength;
  const isInSameSentence =
    prefix.extent !== 'none' &&
    suffix.extent !== 'none' &&
    getSentenceLength(found) <= getSentenceLength(pattern) + LENGTH_TOLERANCE;
  if (!isDistinctive(quoteScore) && !isInSameSentence) return false;

  const isSupportedBy = (side: 'prefix' | 'suffix') =>
    pattern[side] !== '' &&
    match[side].extent === 'whole' &&
    match[side].score + quoteScore >=
      (pattern[side].length + pattern.quote.length) * MIN_ONE_SIDED_AGREEMENT;
  const isSelfSufficient =
    isDistinctive(score) && quoteScore >= pattern.quote.length * MIN_UNSUPPORTED_AGREEMENT;
  return isSupportedBy('prefix') || isSupportedBy('suffix') || isSelfSufficient;
}

export function hasClearLead(
  pattern: AnchorPattern,
  best: PassageMatch,
  rival: PassageMatch,
): boolean {
  const lostScore = getMaxScore(pattern) - best.score;
  const errorCount = best.prefix.errors + best.errors + best.suffix.errors;
  const requiredLead = Math.max(
    MIN_LEAD,
    lostScore * LEAD_PER_LOST_POINT,
    errorCount * LEAD_PER_ERROR,
  );
  // Twice the rival's score is always enough.
  return best.score - rival.score >= Math.min(requiredLead, best.score / 2);
}
