import type { TocEntry } from '../package/navigation';
import { listValues } from '../package/package-metadata';
import { readPreface, readTagList } from './archive-preface';
import { findFrontPage, type Book, type BookContent } from './book';
import { createSections, listMatterEntries } from './matter';
import { createEntry, splitSpine, type SpineRange } from './split-spine';

const TAG_LIST_PATTERN = />\s*Stats:\s*<\/dt>/;
const BYLINE_PATTERN = /<div\s[^<>]*class=["']byline/;
const HEADING_PATTERN = /<h2\s[^<>]*class=["'](?:toc-)?heading/;
/** The preface ends with an empty `div#chapters`, which has the same class as the story's text. */
const STORY_TEXT_PATTERN = /<div\s(?![^<>]*id=["']chapters["'])[^<>]*class=["']userstuff/;

/** EpubMerge keeps the preface of each work in an anthology, which is none of those works. */
function isAnthology(book: Book): boolean {
  return listValues(book.metadataElements, 'contributor').some((name) => /epubmerge/i.test(name));
}

/** Finds the sections by their headings, for a file whose table of contents has been lost. */
async function listHeadingEntries(book: Book): Promise<TocEntry[]> {
  const entries: TocEntry[] = [];
  let previousHasStoryText = false;
  for (const path of book.spinePaths) {
    const source = await book.documents.readDocument(path, book.slicer);
    const hasStoryText = STORY_TEXT_PATTERN.test(source);
    if (hasStoryText !== previousHasStoryText || HEADING_PATTERN.test(source)) {
      entries.push(createEntry(path));
    }
    previousHasStoryText = hasStoryText;
  }
  return entries;
}

async function containsStoryText(book: Book, { parts }: SpineRange): Promise<boolean> {
  for (const { path, startOffset, endOffset } of parts) {
    const source = await book.documents.readDocument(path, book.slicer);
    if (STORY_TEXT_PATTERN.test(source.slice(startOffset, endOffset))) return true;
  }
  return false;
}

/** Reads a download from the archive, of any year. Returns `null` for another layout. */
export async function readArchiveLayout(book: Book): Promise<BookContent | null> {
  const tagsPage = isAnthology(book) ? null : await findFrontPage(book, TAG_LIST_PATTERN);
  if (!tagsPage || !readTagList(tagsPage.tree).has('Stats')) return null;
  const titlePage = (await findFrontPage(book, BYLINE_PATTERN)) ?? tagsPage;

  const entries = book.tocEntries.length > 1 ? book.tocEntries : await listHeadingEntries(book);
  const ranges = await splitSpine(book, [...listMatterEntries(book), ...entries]);
  return {
    metadata: readPreface(tagsPage.tree, titlePage.tree, book.metadataElements),
    // Labels do not identify the preface and the afterword: an author can use the same ones.
    sections: await createSections(book, ranges, 'archive', (range) =>
      containsStoryText(book, range),
    ),
  };
}
