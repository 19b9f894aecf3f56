import type { DocumentPart, SectionSource } from '../outline';
import type { TocEntry } from '../package/navigation';
import { MESSAGE_TEXT, readPreface, readTagList } from './archive-preface';
import { findFrontPage, readPart, type Book, type BookContent, type FrontPage } from './book';
import { createGenericSections } from './generic';
import { createSections, listMatterEntries } from './matter';
import { createEntry, splitSpine } from './split-spine';

/** A conversion for Kobo puts all text in `span` elements. */
const TAG_LIST_PATTERN = />\s*Stats:\s*(?:<\/span>\s*)?<\/dt>/;
/** A conversion from MOBI has paragraphs in place of the list, as a story can. */
const FLATTENED_TAG_LIST_PATTERN = />Stats:(?:<\/span>)?<\/p>/;
const BYLINE_PATTERN = /<div\s[^<>]*class=["']byline/;
const FLATTENED_BYLINE_PATTERN = />by <a\s[^<>]*\/users\//;
/** A chapter's text. The empty `div#chapters` of the preface has the same class. */
const STORY_PATTERN = /<div\s(?![^<>]*id=["']chapters["'])[^<>]*class=["']userstuff/;
const NOTE_PATTERN = /<blockquote\s[^<>]*class=["']userstuff/;
/** Calibre renames the class if an earlier `h2`, in the work's notes, has the same style. */
const HEADING_PATTERN =
  /<h2\s[^<>]*class=["']heading|\sid=["']chapters["'][^<>]*>\s*<div[^<>]*>\s*<h2\b/;
const CHAPTER_PATTERN = new RegExp(`${HEADING_PATTERN.source}|${STORY_PATTERN.source}`);
const MATTER_PATTERN = /\sid=["'](?:preface|afterword|endnotes)["']|\sclass=["']message/;

/**
 * Labels do not identify the preface and the afterword, since an author can use the same ones. Nor
 * does the presence of some markup: notes can contain any, and a document ends with a stub of the
 * next. So the markup that comes first decides.
 */
function classifyMarkup(source: string): 'chapter' | 'matter' | null {
  const offset = source.search(CHAPTER_PATTERN);
  if (MATTER_PATTERN.test(offset === -1 ? source : source.slice(0, offset))) return 'matter';
  return offset === -1 ? null : 'chapter';
}

async function isChapter(book: Book, parts: readonly DocumentPart[]): Promise<boolean> {
  for (const part of parts) {
    const kind = classifyMarkup(await readPart(book, part));
    if (kind !== null) return kind === 'chapter';
  }
  return false;
}

/** Calibre also starts a document at each of the author's headings, inside the text or a note. */
function hasTemplateHeading(source: string): boolean {
  const offset = source.indexOf('<h2');
  const prefix = source.slice(0, offset);
  return offset !== -1 && !STORY_PATTERN.test(prefix) && !NOTE_PATTERN.test(prefix);
}

/** Lists the documents that start a section, judging by their markup alone. */
async function listHeadingEntries(book: Book): Promise<TocEntry[]> {
  const entries: TocEntry[] = [];
  let wasInChapter = false;
  for (const path of book.spinePaths) {
    const source = await readPart(book, { path });
    const kind = classifyMarkup(source);
    const isInChapter: boolean = kind === null ? wasInChapter : kind === 'chapter';
    if (isInChapter !== wasInChapter || hasTemplateHeading(source)) {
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
  return (
    TAG_LIST_PATTERN.test(source) ||
    (source.includes(MESSAGE_TEXT) && FLATTENED_TAG_LIST_PATTERN.test(source))
  );
}

/** Reads a download from the archive, of any year. Returns `null` for another layout. */
export async function readArchiveLayout(
  book: Book,
  tagsPage: FrontPage,
): Promise<BookContent | null> {
  if (!readTagList(tagsPage.tree).has('Stats')) return null;
  const titlePage =
    (await findFrontPage(book, (source) => BYLINE_PATTERN.test(source))) ??
    (await findFrontPage(book, (source) => FLATTENED_BYLINE_PATTERN.test(source)));
  const metadata = readPreface(tagsPage.tree, (titlePage ?? tagsPage).tree, book.metadataElements);
  const sections = await findSections(book, metadata.chaptersPublished);
  return {
    metadata,
    // An editor may have removed the classes that mark a chapter.
    sections: countChapters(sections) > 0 ? sections : await createGenericSections(book),
  };
}
