import { normalizeLanguage } from '@tuckleaf/domain/archive';

import {
  getDescription,
  getEventDate,
  getLanguageCode,
  getSourceWorkId,
  getTitle,
  listCreators,
  listSeries,
  listValues,
} from '../package/package-metadata';
import { countWords, extractText } from '../text';
import type { Book, BookContent } from './book';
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
/** An unlisted document before the first entry is front matter only up to this size. */
const MAX_UNLISTED_MATTER_BYTES = 16 * 1024;
/** The archive's first subject, which remains when a tool has removed the preface. */
const ARCHIVE_SUBJECT = 'Fanworks';

/** Whether `range` is only the title of a part of the book, or of the book itself. */
async function isDivider(book: Book, { entry, parts }: SpineRange): Promise<boolean> {
  if (!entry?.hasChildren || parts.length > 1) return false;
  const [{ path, startOffset, endOffset }] = parts;
  const source = (await book.documents.readDocument(path, book.slicer)).slice(
    startOffset,
    endOffset,
  );
  return (
    source.length <= MAX_DIVIDER_LENGTH && countWords(extractText(source)) <= MAX_DIVIDER_WORDS
  );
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

/** Reads any EPUB 2 or 3 from its package document and its table of contents. */
export async function readGenericLayout(book: Book): Promise<BookContent> {
  const elements = book.metadataElements;
  const spinePaths = new Set(book.spinePaths);
  const hasToc = book.tocEntries.some(({ path }) => spinePaths.has(path));
  const ranges = await (hasToc ? splitSpineByEntry(book) : splitSpineByDocument(book));
  // A book that seems to be all front matter is a book whose chapters have unusual names.
  const hasChapter = ranges.some((range) => isChapter(book, range));
  const series = listSeries(elements);

  return {
    metadata: {
      sourceWorkId: getSourceWorkId(elements),
      title: getTitle(elements),
      authors: listCreators(elements),
      summary: getDescription(elements),
      language: normalizeLanguage(getLanguageCode(elements)),
      publishedAt: getEventDate(elements, 'publication'),
      ...(series.length > 0 && { series }),
      ...readSubjectTags(
        listValues(elements, 'subject').filter((name) => name !== ARCHIVE_SUBJECT),
      ),
    },
    sections: await createSections(
      book,
      ranges,
      'generic',
      (range) => !hasChapter || isChapter(book, range),
    ),
  };
}
