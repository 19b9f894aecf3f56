import type { DocumentPart } from '../outline';
import { findBodyOffset } from '../package/document-store';
import type { TocEntry } from '../package/navigation';
import type { Book } from './book';

/** The content from one entry of the table of contents up to the next. */
export interface SpineRange {
  /** `null` for a document that precedes the first entry. */
  entry: TocEntry | null;
  parts: [DocumentPart, ...DocumentPart[]];
}

interface RangeStart {
  entry: TocEntry;
  offset: number;
}

const ANCHOR_ATTRIBUTE_PATTERN = /\s(?:id|name)\s*=\s*["']([^"'<>]+)["']/g;
const CONTENT_PATTERN = />\s*[^\s<]|<(?:img|image)\b/i;
const START_TAG_PATTERN = /^<(?!\/|img|image|hr|br)[^<>]*>\s*$/i;

/** Moves `tagOffset` before the start tags that directly precede it: an anchor's heading. */
function includeEnclosingTags(source: string, tagOffset: number): number {
  let offset = tagOffset;
  while (offset > 0) {
    const previousOffset = source.lastIndexOf('<', offset - 1);
    if (previousOffset === -1 || !START_TAG_PATTERN.test(source.slice(previousOffset, offset))) {
      break;
    }
    offset = previousOffset;
  }
  return offset;
}

/** Returns where each of `entries` starts in the document at `path`, in ascending order. */
async function locateEntries(book: Book, path: string, entries: TocEntry[]): Promise<RangeStart[]> {
  const offsetsByFragment = new Map([['', 0]]);
  const fragments = new Set(entries.map(({ fragment }) => fragment).filter(Boolean));
  if (fragments.size > 0) {
    const source = await book.documents.readDocument(path, book.slicer);
    const bodyOffset = findBodyOffset(source);
    const contentOffset = bodyOffset + source.slice(bodyOffset).search(CONTENT_PATTERN);
    for (const { 1: fragment = '', index } of source.matchAll(ANCHOR_ATTRIBUTE_PATTERN)) {
      if (book.slicer.isExpired()) await book.slicer.yieldIfExpired();
      if (!fragments.delete(fragment)) continue;
      const offset = includeEnclosingTags(source, source.lastIndexOf('<', index));
      offsetsByFragment.set(fragment, offset <= contentOffset ? 0 : offset);
      if (fragments.size === 0) break;
    }
  }

  // Of entries with one target the last is the most specific. A broken fragment counts only if the
  // document has no other entry.
  const liveEntries = entries.filter(({ fragment }) => offsetsByFragment.has(fragment));
  const entriesByOffset = new Map(
    (liveEntries.length > 0 ? liveEntries : entries.slice(0, 1)).map((entry) => [
      offsetsByFragment.get(entry.fragment) ?? 0,
      entry,
    ]),
  );
  return [...entriesByOffset]
    .map(([offset, entry]) => ({ entry, offset }))
    .sort((left, right) => left.offset - right.offset);
}

/**
 * Divides the spine at `entries`. A document without an entry continues the previous range, except
 * before the first entry, where each document is a range.
 */
export async function splitSpine(book: Book, entries: readonly TocEntry[]): Promise<SpineRange[]> {
  const entriesByPath = new Map(book.spinePaths.map((path): [string, TocEntry[]] => [path, []]));
  for (const entry of entries) entriesByPath.get(entry.path)?.push(entry);

  const ranges: SpineRange[] = [];
  for (const [path, documentEntries] of entriesByPath) {
    const starts = await locateEntries(book, path, documentEntries);
    const firstOffset = starts[0]?.offset;
    if (firstOffset !== 0) {
      const part = createPart(path, 0, firstOffset);
      const previousRange = ranges.at(-1);
      if (previousRange?.entry) previousRange.parts.push(part);
      else ranges.push({ entry: null, parts: [part] });
    }
    starts.forEach(({ entry, offset }, index) => {
      ranges.push({ entry, parts: [createPart(path, offset, starts[index + 1]?.offset)] });
    });
    await book.slicer.yieldIfExpired();
  }
  return ranges;
}

function createPart(
  path: string,
  startOffset: number,
  endOffset: number | undefined,
): DocumentPart {
  return {
    path,
    ...(startOffset > 0 && { startOffset }),
    ...(endOffset !== undefined && { endOffset }),
  };
}

/** Returns an entry for a document that the table of contents does not list. */
export function createEntry(path: string, title = ''): TocEntry {
  return { path, fragment: '', title, hasChildren: false };
}
