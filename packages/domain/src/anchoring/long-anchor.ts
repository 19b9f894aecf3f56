import type { TextRange } from '../annotations';
import { extractQuote } from '../reading/quotes';
import { findApproximateAnchor } from './approximate-anchor';
import type { AnchorQuery } from './exact-anchor';
import type { IndexedStory } from './indexed-story';
import { normalizeText } from './normalized-text';

/** The length of the start and of the end by which a long quote is located. */
const EDGE_LENGTH = 120;
const CHUNK_LENGTH = 8;
const MIN_KEPT_FRACTION = 0.5;
/** A range that has grown more than this holds mostly text that the reader did not highlight. */
const MAX_GROWTH = 2;

/** The time of an approximate match grows with the square of the quote's length. */
export function isLongQuote(quote: string): boolean {
  return quote.length > 2 * EDGE_LENGTH;
}

function isMostlyKept(quote: string, passage: string): boolean {
  const chunkCount = Math.floor(quote.length / CHUNK_LENGTH);
  const keptChunks = Array.from({ length: chunkCount }, (_, index) =>
    quote.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  ).filter((chunk) => passage.includes(chunk));
  return (
    keptChunks.length >= chunkCount * MIN_KEPT_FRACTION &&
    passage.length <= quote.length * MAX_GROWTH
  );
}

/** Finds both edges of a long quote, and checks that the text between them is still the quote. */
export function findLongAnchor(query: AnchorQuery, story: IndexedStory): TextRange | null {
  const { prefix, quote, suffix } = query;
  const findEdge = (quoteOffset: number, chapterIndex: number) => {
    const start = prefix.length + quoteOffset;
    const edge = extractQuote(prefix + quote + suffix, start, start + EDGE_LENGTH);
    return findApproximateAnchor({ ...edge, chapterIndex }, story);
  };

  const head = findEdge(0, query.chapterIndex);
  const tail = head && findEdge(quote.length - EDGE_LENGTH, head.chapterIndex);
  if (!head || tail?.chapterIndex !== head.chapterIndex) return null;

  const passage =
    story.chapters[head.chapterIndex]?.source.slice(head.startOffset, tail.endOffset) ?? '';
  return isMostlyKept(normalizeText(quote), normalizeText(passage))
    ? { ...head, endOffset: tail.endOffset }
    : null;
}
