import { hasControlWhitespace } from './whitespace';

interface PlainParagraph {
  text: string;
  endOffset: number;
}

export const CHUNK_LENGTH = 3_000;
const MAX_GRAPHEME_LENGTH = 32;
const PARAGRAPH_START_PATTERN = /[ \r\n]*<p>/y;
const PARAGRAPH_END_TAG = '</p>';
/** Matches two code units that belong to one grapheme: a joiner, a mark or a surrogate pair. */
const INSEPARABLE_PAIR_PATTERN = /\u200d|.\ufe0f|.[\u0300-\u036f\u0e31-\u0e4e\udc00-\udfff]/;

/** Returns an end offset that splits no entity or grapheme and, where possible, no word. */
export function findChunkEnd(source: string, startOffset: number): number {
  const maxEndOffset = startOffset + CHUNK_LENGTH;
  const chunk = source.slice(startOffset, maxEndOffset);
  const endTagIndex = chunk.indexOf(PARAGRAPH_END_TAG);
  if (endTagIndex !== -1) return startOffset + endTagIndex + PARAGRAPH_END_TAG.length;
  if (maxEndOffset >= source.length) return source.length;

  for (const delimiter of ' <&') {
    const index = chunk.lastIndexOf(delimiter);
    if (index > 0) return startOffset + index;
  }
  let endOffset = maxEndOffset;
  while (
    endOffset > maxEndOffset - MAX_GRAPHEME_LENGTH &&
    INSEPARABLE_PAIR_PATTERN.test(source.slice(endOffset - 1, endOffset + 1))
  ) {
    endOffset -= 1;
  }
  return endOffset;
}

export function* splitIntoChunks(source: string): Generator<string, void> {
  for (let startOffset = 0; startOffset < source.length;) {
    const endOffset = findChunkEnd(source, startOffset);
    yield source.slice(startOffset, endOffset);
    startOffset = endOffset;
  }
}

/**
 * Returns the paragraph at `offset` if it has no attribute, child element, entity or irregular
 * whitespace. Most paragraphs of a story are like this, and they need no tokenizer.
 */
export function matchPlainParagraph(source: string, offset: number): PlainParagraph | null {
  PARAGRAPH_START_PATTERN.lastIndex = offset;
  if (!PARAGRAPH_START_PATTERN.test(source)) return null;
  const textOffset = PARAGRAPH_START_PATTERN.lastIndex;
  const tagOffset = source.indexOf('<', textOffset);
  const length = tagOffset - textOffset;
  if (length <= 0 || length > CHUNK_LENGTH || !source.startsWith(PARAGRAPH_END_TAG, tagOffset)) {
    return null;
  }

  const text = source.slice(textOffset, tagOffset);
  const isPlain =
    text.trim().length === length &&
    !text.includes('  ') &&
    !text.includes('&') &&
    !hasControlWhitespace(text);
  return isPlain ? { text, endOffset: tagOffset + PARAGRAPH_END_TAG.length } : null;
}
