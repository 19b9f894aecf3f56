import type { SectionSource } from '../outline';
import { findBodyOffset } from '../package/document-store';
import {
  hasContributor,
  listSeries,
  listValues,
  readPackageMetadata,
} from '../package/package-metadata';
import { countWords } from '../text';
import { readPart, type Book, type BookContent } from './book';
import {
  createSections,
  findMatterTitle,
  getDeclaredMatterTitle,
  listMatterEntries,
  splitSpineByDocument,
} from './matter';
import { splitSpine, type SpineRange } from './split-spine';
import { readSubjectTags } from './stated-values';

const MAX_DIVIDER_LENGTH = 4_000;
const MAX_DIVIDER_WORDS = 20;
const HEADING_OR_TAG_PATTERN = /<h[1-6]\b[^]*?<\/h[1-6]>|<[^<>]*>/gi;
const IMAGE_PATTERN = /<(?:img|image)\b/i;
/** An unlisted document before the first entry is front matter only up to this size. */
const MAX_UNLISTED_MATTER_BYTES = 16 * 1024;
/** The archive's first subject, which remains when a tool has removed the preface. */
const ARCHIVE_SUBJECT = 'Fanworks';

/** Whether `range` is only the title of a part of the book, or of the book itself. */
async function isDivider(book: Book, range: SpineRange): Promise<boolean> {
  const [part, ...otherParts] = range.parts;
  const isLongDocument = book.documents.zip.getSize(part.path) > MAX_DIVIDER_LENGTH;
  const isWholeDocument = part.startOffset === undefined && part.endOffset === undefined;
  if (otherParts.length > 0 || (isWholeDocument && isLongDocument) || !isChapter(book, range)) {
    return false;
  }
  const source = await readPart(book, part);
  if (source.length > MAX_DIVIDER_LENGTH) return false;
  const text = source.slice(findBodyOffset(source)).replace(HEADING_OR_TAG_PATTERN, ' ').trim();
  if (range.entry?.hasChildren) return countWords(text) <= MAX_DIVIDER_WORDS;
  return text === '' && !IMAGE_PATTERN.test(source);
}

/** Divides the spine at the table of contents, and joins each divider to the chapter after it. */
async function splitSpineByEntry(book: Book): Promise<SpineRange[]> {
  const ranges = await splitSpine(book, [...listMatterEntries(book), ...book.tocEntries]);
  const joinedRanges: SpineRange[] = [];
  const dividers = new Set<SpineRange>();
  for (const range of ranges) {
    if (await isDivider(book, range)) dividers.add(range);
    const previousRange = joinedRanges.at(-1);
    if (previousRange && dividers.has(previousRange)) {
      joinedRanges.pop();
      range.parts.unshift(...previousRange.parts);
    }
    joinedRanges.push(range);
    await book.slicer.yieldIfExpired();
  }
  return joinedRanges;
}

function isChapter(book: Book, range: SpineRange): boolean {
  if (getDeclaredMatterTitle(book, range) !== null) return false;
  if (range.entry) return findMatterTitle([range.entry.title]) === null;
  const [{ path, endOffset }] = range.parts;
  return (endOffset ?? book.documents.zip.getSize(path)) > MAX_UNLISTED_MATTER_BYTES;
}

export async function createGenericSections(book: Book): Promise<SectionSource[]> {
  const spinePaths = new Set(book.spinePaths);
  const hasToc = book.tocEntries.some(({ path }) => spinePaths.has(path));
  const ranges = await (hasToc ? splitSpineByEntry(book) : splitSpineByDocument(book));
  // A book that seems to be all front matter is a book whose chapters have unusual names.
  const hasChapter = ranges.some((range) => isChapter(book, range));
  return createSections(book, ranges, 'generic', (range) => !hasChapter || isChapter(book, range));
}

/** Reads any EPUB 2 or 3 from its package document and its table of contents. */
export async function readGenericLayout(book: Book): Promise<BookContent> {
  const elements = book.metadataElements;
  const series = listSeries(elements);
  const { publishedAt, ...packageMetadata } = readPackageMetadata(elements);

  return {
    metadata: {
      ...packageMetadata,
      // WebToEpub's date is the time at which it ran.
      ...(!hasContributor(elements, /webtoepub/i) && { publishedAt }),
      ...(series.length > 0 && { series }),
      ...readSubjectTags(
        listValues(elements, 'subject').filter((name) => name !== ARCHIVE_SUBJECT),
      ),
    },
    sections: await createGenericSections(book),
  };
}
