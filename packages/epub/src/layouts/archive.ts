import type { DocumentPart, SectionSource } from '../outline';
import type { TocEntry } from '../package/navigation';
import { readPreface, readTagList } from './archive-preface';
import { findFrontPage, readPart, type Book, type BookContent, type FrontPage } from './book';
import { createGenericSections } from './generic';
import { createSections, listMatterEntries } from './matter';
import { createEntry, splitSpine } from './split-spine';

/** A conversion for Kobo puts all text in `span` elements. */
const TAG_LIST_PATTERN = />\s*Stats:\s*(?:<\/span>\s*)?<\/dt>/;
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

/** Lists the documents that start a section, judging by their markup alone. */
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

async function splitIntoSections(book: Book, entries: readonly TocEntry[]) {
  const ranges = await splitSpine(book, [...listMatterEntries(book), ...entries]);
  return createSections(book, ranges, 'archive', ({ parts }) => isChapter(book, parts));
}

function countChapters(sections: readonly SectionSource[]): number {
  return sections.filter(({ kind }) => kind === 'chapter').length;
}

/** A conversion can lose or replace the table of contents, so `statedCount` verifies it. */
async function findSections(book: Book, statedCount: number | undefined): Promise<SectionSource[]> {
  const tocSections =
    book.tocEntries.length > 1 ? await splitIntoSections(book, book.tocEntries) : [];
  if (countChapters(tocSections) === statedCount) return tocSections;
  const headingSections = await splitIntoSections(book, await listHeadingEntries(book));
  return tocSections.length === 0 || countChapters(headingSections) === statedCount
    ? headingSections
    : tocSections;
}

export function isArchivePreface(source: string): boolean {
  return TAG_LIST_PATTERN.test(source);
}

/** Reads a download from the archive, of any year. Returns `null` for another layout. */
export async function readArchiveLayout(
  book: Book,
  tagsPage: FrontPage,
): Promise<BookContent | null> {
  if (!readTagList(tagsPage.tree).has('Stats')) return null;
  const titlePage = await findFrontPage(book, (source) => BYLINE_PATTERN.test(source));
  const metadata = readPreface(tagsPage.tree, (titlePage ?? tagsPage).tree, book.metadataElements);
  const sections = await findSections(book, metadata.chaptersPublished);
  return {
    metadata,
    // An editor may have removed the classes that mark a chapter.
    sections: countChapters(sections) > 0 ? sections : await createGenericSections(book),
  };
}
