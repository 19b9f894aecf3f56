import { EpubError } from '../errors';
import { listValues } from '../package/package-metadata';
import { readArchiveLayout } from './archive';
import type { Book, BookContent } from './book';
import { readFanFicFareLayout } from './fanficfare';
import { readFicHubLayout } from './fichub';
import { readGenericLayout } from './generic';

/** EpubMerge keeps the front pages of the works in an anthology, which is none of those works. */
function isAnthology(book: Book): boolean {
  return listValues(book.metadataElements, 'contributor').some((name) => /epubmerge/i.test(name));
}

async function readDownloadLayout(book: Book): Promise<BookContent | null> {
  if (isAnthology(book)) return null;
  return (
    (await readArchiveLayout(book)) ?? (await readFanFicFareLayout(book)) ?? readFicHubLayout(book)
  );
}

/** Reads the metadata and the sections of `book` with the first layout that recognises it. */
export async function readLayout(book: Book): Promise<BookContent> {
  const content = (await readDownloadLayout(book)) ?? (await readGenericLayout(book));
  if (!content.sections.some(({ kind }) => kind === 'chapter')) {
    throw new EpubError('unreadable', 'The file has metadata and no chapter');
  }
  return content;
}
