import search, { type Match } from 'approx-string-match';

import type { AnchorPattern } from './anchor-pattern';
import { listOccurrences } from './exact-anchor';

/** How the text on one side of a match compares with the prefix or suffix. */
export interface ContextMatch {
  score: number;
  errors: number;
  /** `sentence` means that only the rest of the quote's own sentence agrees. */
  extent: 'whole' | 'sentence' | 'none';
}

/** A range of normalised text that resembles the quote. A score counts agreeing characters. */
export interface PassageMatch extends Match {
  prefix: ContextMatch;
  suffix: ContextMatch;
  score: number;
}

interface LocationMatch {
  match: PassageMatch | undefined;
  /** The score of prefix and suffix, if both match and the quote between them was removed. */
  deletionScore: number;
}

/** How far edits may shift one part of a passage against another. */
const MAX_SHIFT = 24;
/** Unrelated prose has an error rate of about 0.7. */
const MAX_CONTEXT_ERROR_RATE = 0.45;
const MAX_QUOTE_ERROR_RATE = 0.5;
/** Two swapped letters are two errors, however short the quote is. */
const TYPO_ERROR_COUNT = 2;
/** An error loses its own character and cancels another. */
const ERROR_COST = 2;
/** A quote's edge is certain if this many characters at it are unchanged. */
const CERTAIN_EDGE_LENGTH = 8;

function getScore(length: number, errors: number): number {
  return length - ERROR_COST * errors;
}

/** Lists the matches with the fewest errors. An exact search costs a fraction of the other. */
function listBestMatches(text: string, part: string, maxErrors: number): Match[] {
  const starts = listOccurrences(text, part);
  if (starts.length === 0) return search(text, part, maxErrors);
  return starts.map((start) => ({ start, end: start + part.length, errors: 0 }));
}

/** Returns the best match of `part` near `expectedStart`; of equal ones, the nearest. */
function searchNear(text: string, part: string, expectedStart: number, maxErrors: number) {
  if (part === '') return undefined;
  const expectedEnd = expectedStart + part.length;
  if (expectedStart >= 0 && text.startsWith(part, expectedStart)) {
    return { start: expectedStart, end: expectedEnd, errors: 0 };
  }
  const windowStart = Math.max(0, expectedStart - MAX_SHIFT);
  const window = text.slice(windowStart, Math.max(0, expectedEnd + MAX_SHIFT));
  const getDistance = ({ start, end }: Match) =>
    Math.abs(start - expectedStart) + Math.abs(end - expectedEnd);
  return listBestMatches(window, part, Math.floor(maxErrors))
    .map(({ start, end, errors }) => ({
      start: start + windowStart,
      end: end + windowStart,
      errors,
    }))
    .sort((left, right) => getDistance(left) - getDistance(right))[0];
}

/** Returns an upper bound of the edit distance, which is exact for small edits. */
function countErrors(quote: string, passage: string): number {
  if (quote === passage) return 0;
  const errorCounts = search(passage, quote, quote.length - 1).map(
    ({ start, end, errors }) => start + errors + passage.length - end,
  );
  return Math.min(Math.max(quote.length, passage.length), ...errorCounts);
}

function isSimilar(quote: string, passage: string): boolean {
  const maxErrors = quote.length * MAX_QUOTE_ERROR_RATE;
  return passage.length > quote.length - maxErrors && countErrors(quote, passage) < maxErrors;
}

interface ContextEvidence {
  length: number;
  /** The errors of the context's best match nearby, and its distance from the quote's. */
  nearbyMatch: { errors: number; gap: number } | undefined;
  /** The part of the context in the quote's own sentence, and the text that is there now. */
  sentence: string;
  foundSentence: string;
}

function rateContext({
  length,
  nearbyMatch,
  sentence,
  foundSentence,
}: ContextEvidence): ContextMatch {
  const mismatch: ContextMatch = { extent: 'none', errors: sentence.length, score: 0 };
  const matches: ContextMatch[] = [];
  if (nearbyMatch) {
    // A range inside the context is a neighbour that resembles the quote.
    if (nearbyMatch.gap < -ERROR_COST * nearbyMatch.errors) return mismatch;
    const errors = nearbyMatch.errors + Math.abs(nearbyMatch.gap);
    if (errors <= length * MAX_CONTEXT_ERROR_RATE) {
      matches.push({ extent: 'whole', errors, score: getScore(length, errors) });
    }
  }
  const errors = countErrors(sentence, foundSentence);
  if (errors <= sentence.length * MAX_CONTEXT_ERROR_RATE) {
    matches.push({ extent: 'sentence', errors, score: getScore(sentence.length, errors) });
  }
  return matches.sort((left, right) => right.score - left.score)[0] ?? mismatch;
}

function listEdges(...edges: (number | undefined)[]): number[] {
  return [...new Set(edges.flatMap((edge) => edge ?? []))].filter((edge) => edge >= 0);
}

/** Compares `pattern` with the normalised `text` where the quote would start at about `offset`. */
export function matchPassage(pattern: AnchorPattern, text: string, offset: number): LocationMatch {
  const { quote, prefix, suffix, prefixSentenceLength, suffixSentenceLength } = pattern;
  const searchContext = (context: string, expectedStart: number) =>
    searchNear(text, context, expectedStart, context.length * MAX_CONTEXT_ERROR_RATE);
  const before = searchContext(prefix, offset - prefix.length);
  const after = searchContext(suffix, offset + quote.length);

  // One character must be left, except where a single one, as in Chinese, was corrected.
  const typoErrors = Math.max(1, Math.min(TYPO_ERROR_COUNT, quote.length - 1));
  const maxErrors = Math.max(quote.length * MAX_QUOTE_ERROR_RATE, typoErrors);
  const expectedStart = before?.end ?? (after ? after.start - quote.length : offset);
  const quoteMatch = searchNear(text, quote, expectedStart, Math.min(maxErrors, quote.length - 1));

  function rateRange(start: number, end: number): PassageMatch[] {
    if (end <= start || Math.abs(end - start - quote.length) > maxErrors) return [];
    const isQuoteMatch = start === quoteMatch?.start && end === quoteMatch.end;
    const errors = isQuoteMatch ? quoteMatch.errors : countErrors(quote, text.slice(start, end));
    if (errors > maxErrors) return [];
    // If the context encloses the quote twice, either could be the highlighted one.
    const gaps = [text.slice(before?.end ?? start, start), text.slice(end, after?.start ?? end)];
    if (gaps.some((gap) => isSimilar(quote, gap))) return [];

    const prefixMatch = rateContext({
      length: prefix.length,
      nearbyMatch: before && { errors: before.errors, gap: start - before.end },
      sentence: prefix.slice(prefix.length - prefixSentenceLength),
      foundSentence: text.slice(Math.max(0, start - prefixSentenceLength), start),
    });
    const suffixMatch = rateContext({
      length: suffix.length,
      nearbyMatch: after && { errors: after.errors, gap: after.start - end },
      sentence: suffix.slice(0, suffixSentenceLength),
      foundSentence: text.slice(end, end + suffixSentenceLength),
    });
    const score = getScore(quote.length, errors) + prefixMatch.score + suffixMatch.score;
    return [{ start, end, errors, prefix: prefixMatch, suffix: suffixMatch, score }];
  }

  // An edited first or last word matches only in part, so the context may show the edge better.
  // An unchanged length is tried too where the rest of the quote's sentence can confirm it.
  const contextStarts = [before?.end];
  const contextEnds = [after?.start];
  if (after && prefixSentenceLength > 0) contextStarts.push(after.start - quote.length);
  if (before && suffixSentenceLength > 0) contextEnds.push(before.end + quote.length);
  const matchedText = quoteMatch ? text.slice(quoteMatch.start, quoteMatch.end) : '';
  const isLong = quote.length > CERTAIN_EDGE_LENGTH;
  const isStartCertain = isLong && matchedText.startsWith(quote.slice(0, CERTAIN_EDGE_LENGTH));
  const isEndCertain = isLong && matchedText.endsWith(quote.slice(-CERTAIN_EDGE_LENGTH));

  const ends = listEdges(quoteMatch?.end, ...(isEndCertain ? [] : contextEnds));
  const [match] = listEdges(quoteMatch?.start, ...(isStartCertain ? [] : contextStarts))
    .flatMap((start) => ends.flatMap((end) => rateRange(start, end)))
    .sort((left, right) => right.score - left.score);
  const contextScore =
    before && after ? getScore(prefix.length + suffix.length, before.errors + after.errors) : 0;
  return { match, deletionScore: match ? 0 : contextScore };
}
