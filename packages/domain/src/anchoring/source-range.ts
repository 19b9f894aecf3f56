import type { Match } from 'approx-string-match';

import type { TextQuote } from '../annotations';
import { getEdgePunctuation } from './anchor-pattern';
import { getSourceOffset, normalizeText, type NormalizedText } from './normalized-text';

const WHITESPACE = /\s/;
/** Two code units that belong together: cased letters or digits, an accent, a surrogate pair. */
const JOINED_PAIR = /^[\p{Lu}\p{Ll}\p{Nd}\p{M}]{2}$|^[\u{10000}-\u{10ffff}]$/u;

function isInsideWord(text: string, offset: number): boolean {
  return offset > 0 && JOINED_PAIR.test(text.slice(offset - 1, offset + 1));
}

/** Moves `offset` outwards over as many marks as `punctuation` has, even if they are other marks. */
function includePunctuation(
  text: string,
  offset: number,
  step: 1 | -1,
  punctuation: string,
): number {
  const canCrossSpace = WHITESPACE.test(punctuation);
  let remainingCount = punctuation.normalize('NFKC').replace(/\s/g, '').length;
  let edge = offset;
  for (let cursor = offset; remainingCount > 0; cursor += step) {
    const character = text[step === 1 ? cursor : cursor - 1];
    if (character === undefined || normalizeText(character) !== '') break;
    if (WHITESPACE.test(character)) {
      if (canCrossSpace) continue;
      break;
    }
    // NFKC counts an ellipsis as the three full stops that it replaces.
    remainingCount -= character.normalize('NFKC').length;
    edge = cursor + step;
  }
  return edge;
}

/**
 * Converts a range of normalised text to source offsets. Its edges are widened to whole words and to
 * punctuation where those of the original quote were.
 */
export function getSourceRange(
  normalized: NormalizedText,
  range: Match,
  { prefix, quote, suffix }: TextQuote,
): { startOffset: number; endOffset: number } {
  const { source } = normalized;
  let start = getSourceOffset(normalized, range.start);
  let end = getSourceOffset(normalized, range.end - 1) + 1;
  if (range.errors > 0 && !isInsideWord(prefix + quote, prefix.length)) {
    while (isInsideWord(source, start)) start -= 1;
  }
  if (range.errors > 0 && !isInsideWord(quote + suffix, quote.length)) {
    while (isInsideWord(source, end)) end += 1;
  }

  const { leading, trailing } = getEdgePunctuation(quote);
  return {
    startOffset: includePunctuation(source, start, -1, leading),
    endOffset: includePunctuation(source, end, 1, trailing),
  };
}
