import { CONTEXT_LENGTH, type TextQuote } from '../annotations';
import { normalizeText, SENTENCE_END } from './normalized-text';

/** A `TextQuote` after `normalizeText`. */
export interface AnchorPattern extends TextQuote {
  /** How much of `prefix` belongs to the sentence in which the quote starts. */
  prefixSentenceLength: number;
  /** How much of `suffix` belongs to the sentence in which the quote ends. */
  suffixSentenceLength: number;
  /** The sides on which that sentence continues beyond the stored context. */
  isSentenceTruncated: { prefix: boolean; suffix: boolean };
  /** How many alphabetic letters identify a passage as well as one of these characters does. */
  characterWeight: number;
}

const CJK_CHARACTERS = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/g;
const CJK_WEIGHT = 3;

/** Returns the punctuation and spacing before the first letter and after the last. */
export function getEdgePunctuation(quote: string): { leading: string; trailing: string } {
  let start = 0;
  let end = quote.length;
  while (start < end && normalizeText(quote.charAt(start)) === '') start += 1;
  while (start < end && normalizeText(quote.charAt(end - 1)) === '') end -= 1;
  return { leading: quote.slice(0, start), trailing: quote.slice(end) };
}

export function createAnchorPattern(source: TextQuote): AnchorPattern {
  const quote = normalizeText(source.quote);
  const prefix = normalizeText(source.prefix);
  const suffix = normalizeText(source.suffix);
  const { leading, trailing } = getEdgePunctuation(source.quote);
  const passage = prefix + quote + suffix;
  const cjkFraction = (passage.match(CJK_CHARACTERS)?.length ?? 0) / Math.max(passage.length, 1);
  const prefixSentence = (source.prefix + leading).split(SENTENCE_END).at(-1) ?? '';
  const suffixSentence = (trailing + source.suffix).split(SENTENCE_END)[0] ?? '';

  return {
    quote,
    prefix,
    suffix,
    prefixSentenceLength: normalizeText(prefixSentence).length,
    suffixSentenceLength: normalizeText(suffixSentence).length,
    isSentenceTruncated: {
      prefix: prefixSentence.length >= CONTEXT_LENGTH,
      suffix: suffixSentence.length >= CONTEXT_LENGTH,
    },
    characterWeight: 1 + (CJK_WEIGHT - 1) * cjkFraction,
  };
}
