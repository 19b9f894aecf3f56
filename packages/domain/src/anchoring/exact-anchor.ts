import type { TextQuote, TextRange } from '../annotations';

export interface AnchorQuery extends TextQuote {
  /** The chapter that is searched first. */
  chapterIndex: number;
  /** The quote's previous offset, which decides between identical passages of that chapter. */
  startOffset?: number;
}

/** Lists the offsets at which the non-empty `pattern` starts in `text`. */
export function listOccurrences(text: string, pattern: string): number[] {
  const offsets: number[] = [];
  for (
    let offset = text.indexOf(pattern);
    offset >= 0;
    offset = text.indexOf(pattern, offset + 1)
  ) {
    offsets.push(offset);
  }
  return offsets;
}

/** Returns the range nearest to `offset`, if every other one is over twice as far. */
function selectNearestRange(ranges: TextRange[], offset: number): TextRange | null {
  const getDistance = (range: TextRange) => Math.abs(range.startOffset - offset);
  const [nearest, second] = [...ranges].sort(
    (left, right) => getDistance(left) - getDistance(right),
  );
  return nearest && second && getDistance(second) > 2 * getDistance(nearest) ? nearest : null;
}

/**
 * Finds the only occurrence of prefix, quote and suffix: in the query's chapter, else in the
 * chapters of `otherIndexes`.
 */
export function findExactAnchor(
  query: AnchorQuery,
  chapterTexts: readonly string[],
  otherIndexes: readonly number[] = [],
): TextRange | null {
  const { quote, prefix, suffix } = query;
  if (quote === '') return null;
  const passage = prefix + quote + suffix;
  const listRanges = (chapterIndex: number) =>
    listOccurrences(chapterTexts[chapterIndex] ?? '', passage).map((offset) => ({
      chapterIndex,
      startOffset: offset + prefix.length,
      endOffset: offset + prefix.length + quote.length,
    }));

  const localRanges = listRanges(query.chapterIndex);
  if (localRanges.length > 1 && query.startOffset !== undefined) {
    return selectNearestRange(localRanges, query.startOffset);
  }
  // A search is several times faster if it starts with a rare character, such as a capital.
  const tail = passage.slice(Math.max(passage.search(/[A-Z]/), 0));
  const [range, runnerUp] =
    localRanges.length > 0
      ? localRanges
      : otherIndexes.filter((index) => chapterTexts[index]?.includes(tail)).flatMap(listRanges);
  return range && !runnerUp ? range : null;
}
