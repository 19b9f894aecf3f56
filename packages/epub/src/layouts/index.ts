import { EpubError } from '../errors';
import { readArchiveLayout } from './archive';
import type { Book, BookContent } from './book';
import { readFanFicFareLayout } from './fanficfare';
import { readFicHubLayout } from './fichub';
import { readGenericLayout } from './generic';

/** Reads the metadata and the sections of `book` with the first layout that recognises it. */
export async function readLayout(book: Book): Promise<BookContent> {
  const content =
    (await readArchiveLayout(book)) ??
    (await readFanFicFareLayout(book)) ??
    (await readFicHubLayout(book)) ??
    (await readGenericLayout(book));
  if (!content.sections.some(({ kind }) => kind === 'chapter')) {
    throw new EpubError('unreadable', 'The file has metadata and no chapter');
  }
  return content;
}
