import type { SectionSource, TemplateName } from '../outline';
import { getFileName, type Reference } from '../zip/paths';
import type { Book } from './book';
import { createEntry, splitSpine, type SpineRange } from './split-spine';

/** The title of each kind of front or back matter, and its landmark types, file names and labels. */
const NAME_PATTERNS_BY_TITLE = Object.entries({
  Cover: /^(?:front|back)?cover(?:page|image)?$/,
  'Title Page': /^(?:(?:half)?titlepage|halftitle|jacket)$/,
  Information: /^0000information$/,
  Contents: /^(?:toc|tocpage|nav|contents|tableofcontents)$/,
  Copyright: /^(?:(?:un)?copyright(?:page)?|imprint|colophon|thefullprojectgutenberglicense)$/,
  Dedication: /^dedication$/,
  Epigraph: /^epigraph$/,
  Foreword: /^foreword$/,
  Preface: /^preface$/,
  Afterword: /^afterword$/,
  Acknowledgements: /^acknowledge?ments$/,
  Notes: /^(?:end|foot|rear)?notes$/,
  'About the Author': /^abouttheauthors?$/,
  'Update Log': /^(?:logpage|updatelog)$/,
  'Back Matter': /^backmatter$/,
});

/** Calibre names the second and later parts of a long document like this. */
const CONTINUATION_PATH_PATTERN = /_split_(?!0+\.)\d+\.\w+$/;

/** Returns the title of the matter that one of `names` denotes, or `null` if none does. */
export function findMatterTitle(names: readonly string[]): string | null {
  for (const name of names) {
    const key = name.toLowerCase().replace(/[\s_.-]/g, '');
    const title = NAME_PATTERNS_BY_TITLE.find(([, pattern]) => pattern.test(key))?.[0];
    if (title) return title;
  }
  return null;
}

/** Recognises front and back matter by its landmark or its file name. */
function findDeclaredTitle(book: Book, { path, fragment }: Reference, isDocumentStart: boolean) {
  const names = book.landmarks
    .filter((landmark) => landmark.path === path)
    .filter((landmark) => (landmark.fragment ? landmark.fragment === fragment : isDocumentStart))
    .flatMap(({ type }) => type.split(' '));
  if (isDocumentStart) names.push(getFileName(path).replace(/\.\w+$/, ''));
  return findMatterTitle(names);
}

export function getDeclaredMatterTitle(book: Book, { entry, parts }: SpineRange): string | null {
  const [{ path, startOffset }] = parts;
  return findDeclaredTitle(book, entry ?? createEntry(path), startOffset === undefined);
}

/** Returns entries for the matter that would otherwise continue the chapter before it. */
export function listMatterEntries(book: Book) {
  const listedPaths = new Set(book.tocEntries.map(({ path }) => path));
  return book.spinePaths
    .filter((path) => !listedPaths.has(path))
    .map((path) => createEntry(path))
    .filter((entry) => findDeclaredTitle(book, entry, true) !== null);
}

function createMatterSection(book: Book, range: SpineRange, kind: 'front' | 'back'): SectionSource {
  const label = range.entry?.title || (getDeclaredMatterTitle(book, range) ?? '');
  return { kind, label, template: 'generic', parts: range.parts };
}

/** Makes sections of `ranges`. Those from the first to the last that `isChapter` are chapters. */
export async function createSections(
  book: Book,
  ranges: readonly SpineRange[],
  template: TemplateName,
  isChapter: (range: SpineRange) => boolean | Promise<boolean>,
): Promise<SectionSource[]> {
  async function countLeadingMatter(candidates: readonly SpineRange[]): Promise<number> {
    for (const [index, range] of candidates.entries()) if (await isChapter(range)) return index;
    return candidates.length;
  }
  const startIndex = await countLeadingMatter(ranges);
  const endIndex = ranges.length - (await countLeadingMatter(ranges.slice(startIndex).reverse()));

  return ranges.map((range, index) =>
    index >= startIndex && index < endIndex
      ? { kind: 'chapter', label: range.entry?.title ?? '', template, parts: range.parts }
      : createMatterSection(book, range, index < startIndex ? 'front' : 'back'),
  );
}

/** Divides the spine into its documents, and rejoins those that Calibre has split. */
export function splitSpineByDocument(book: Book): Promise<SpineRange[]> {
  const titlesByPath = new Map(
    [...book.tocEntries].reverse().map(({ path, title }) => [path, title]),
  );
  const entries = book.spinePaths
    .filter(
      (path) =>
        titlesByPath.size === 0 || titlesByPath.has(path) || !CONTINUATION_PATH_PATTERN.test(path),
    )
    .map((path) => createEntry(path, titlesByPath.get(path)));
  return splitSpine(book, entries);
}
