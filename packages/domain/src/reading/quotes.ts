import { CONTEXT_LENGTH, type TextQuote } from '../annotations';

/** Returns a range of `text` with its context, which never ends in half a surrogate pair. */
export function extractQuote(text: string, startOffset: number, endOffset: number): TextQuote {
  const prefix = text.slice(Math.max(startOffset - CONTEXT_LENGTH, 0), startOffset);
  const suffix = text.slice(endOffset, endOffset + CONTEXT_LENGTH);
  return {
    quote: text.slice(startOffset, endOffset),
    prefix: prefix.replace(/^[\uDC00-\uDFFF]/, ''),
    suffix: suffix.replace(/[\uD800-\uDBFF]$/, ''),
  };
}
