import type { DocumentPart } from '../outline';
import type { TocEntry } from '../package/navigation';
import { readPreface, readTagList } from './archive-preface';
import { findFrontPage, readPart, type Book, type BookContent } from './book';
import { createGenericSections } from './generic';
import { createSections, listMatterEntries } from './matter';
import { createEntry, splitSpine } from './split-spine';

const TAG_LIST_PATTERN = />\s*Stats:\s*<\/dt>/;
const BYLINE_PATTERN = /<div\s[^<>]*class=["']byline/;
const HEADING_PATTERN = /<h2\s[^<>]*class=["'](?:toc-)?heading/;
/** A chapter's heading or text. The empty `div#chapters` of the preface has the text's class. */
const CHAPTER_PATTERN =
  /<h2\s[^<>]*class=["']heading|<div\s(?![^<>]*id=["']chapters["'])[^<>]*class=["']userstuff/;
const MATTER_PATTERN = /\sid=["'](?:preface|afterword|endnotes)["']|\sclass=["']message/;

/**
 * Labels do not identify the preface and the afterword, since an author can use the same ones. Nor
 * does the presence of some markup: notes can contain any, and a document ends with a stub of the
 * next. So the markup that comes first decides.
 */
async function isChapter(book: Book, parts: readonly DocumentPart[]): Promise<boolean> {
  for (const part of parts) {
    const source = await readPart(book, part);
    const offset = source.search(CHAPTER_PATTERN);
    if (MATTER_PATTERN.test(offset === -1 ? source : source.slice(0, offset))) return false;
    if (offset !== -1) return true;
  }
  return false;
}

/** Finds the sections by their headings, for a file whose table of contents has been lost. */
async function listHeadingEntries(book: Book): Promise<TocEntry[]> {
  const entries: TocEntry[] = [];
  let wasInChapter = false;
  for (const path of book.spinePaths) {
    const isInChapter = await isChapter(book, [{ path }]);
    if (isInChapter !== wasInChapter || HEADING_PATTERN.test(await readPart(book, { path }))) {
      entries.push(createEntry(path));
    }
    wasInChapter = isInChapter;
  }
  return entries;
}

/** Reads a download from the archive, of any year. Returns `null` for another layout. */
export async function readArchiveLayout(book: Book): Promise<BookContent | null> {
  const tagsPage = await findFrontPage(book, TAG_LIST_PATTERN);
  if (!tagsPage || !readTagList(tagsPage.tree).has('Stats')) return null;
  const titlePage = (await findFrontPage(book, BYLINE_PATTERN)) ?? tagsPage;

  const entries = book.tocEntries.length > 1 ? book.tocEntries : await listHeadingEntries(book);
  const ranges = await splitSpine(book, [...listMatterEntries(book), ...entries]);
  const sections = await createSections(book, ranges, 'archive', ({ parts }) =>
    isChapter(book, parts),
  );
  const hasChapter = sections.some(({ kind }) => kind === 'chapter');
  return {
    metadata: readPreface(tagsPage.tree, titlePage.tree, book.metadataElements),
    // An editor may have removed the classes that mark a chapter.
    sections: hasChapter ? sections : await createGenericSections(book),
  };
}
