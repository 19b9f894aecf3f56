import { EpubError } from '../errors';
import { hasContributor } from '../package/package-metadata';
import { isArchivePreface, readArchiveLayout } from './archive';
import { findFrontPage, type Book, type BookContent } from './book';
import { isFanFicFarePackage, isFanFicFareTitlePage, readFanFicFareLayout } from './fanficfare';
import { isFicHubIntroduction, readFicHubLayout } from './fichub';
import { readGenericLayout } from './generic';

const DOWNLOAD_LAYOUTS = [
  { isFrontPage: isArchivePreface, readContent: readArchiveLayout },
  { isFrontPage: isFanFicFareTitlePage, readContent: readFanFicFareLayout },
  { isFrontPage: isFicHubIntroduction, readContent: readFicHubLayout },
];

function findDownloadLayout(source: string) {
  return DOWNLOAD_LAYOUTS.find(({ isFrontPage }) => isFrontPage(source));
}

/** EpubMerge keeps the front pages of the works in an anthology, which is none of those works. */
function isAnthology(book: Book): boolean {
  return hasContributor(book.metadataElements, /epubmerge/i);
}

/** The earliest front page decides, because a chapter can imitate the front page of any layout. */
async function readDownloadLayout(book: Book): Promise<BookContent | null> {
  if (isAnthology(book)) return null;
  if (isFanFicFarePackage(book)) return readFanFicFareLayout(book);
  const page = await findFrontPage(book, (source) => findDownloadLayout(source) !== undefined);
  return page && (findDownloadLayout(page.source)?.readContent(book, page) ?? null);
}

/** Reads the metadata and the sections of `book` with the layout that recognises it. */
export async function readLayout(book: Book): Promise<BookContent> {
  const content = (await readDownloadLayout(book)) ?? (await readGenericLayout(book));
  if (!content.sections.some(({ kind }) => kind === 'chapter')) {
    throw new EpubError('unreadable', 'The file has metadata and no chapter');
  }
  return content;
}
