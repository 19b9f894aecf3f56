import { decodeHTMLStrict } from 'entities/decode';

import {
  getEventDate,
  listSeries,
  listValues,
  readPackageMetadata,
} from '../package/package-metadata';
import { findFrontPage, type Book, type BookContent } from './book';
import { readLinkedWorkId, readTitlePage } from './fanficfare-title-page';
import { createSections, getDeclaredMatterTitle, splitSpineByDocument } from './matter';
import { parseCompletion, readSubjectTags } from './stated-values';

const TITLE_PAGE_PATTERN = /fff_titlepage|>\s*(?:Packaged|Published):\s*<\/b>/;
/** Subjects that FanFicFare adds to the work's tags. */
const GENERATED_SUBJECT_PATTERN = /^(?:FanFiction|Completed|In-Progress|Last Update.*)$/;

/** Reads a file made by FanFicFare. Returns `null` for another layout. */
export async function readFanFicFareLayout(book: Book): Promise<BookContent | null> {
  const elements = book.metadataElements;
  const producers = [...listValues(elements, 'contributor'), ...listValues(elements, 'identifier')];
  const isDeclared = producers.some((value) => /^fanfic(?:fare|tiondownloader)/i.test(value));
  // A conversion by Calibre replaces the contributor and the identifier, and keeps the classes.
  const titlePage = await findFrontPage(
    book,
    isDeclared ? TITLE_PAGE_PATTERN : /<body[^<>]*fff_titlepage/,
  );
  if (!isDeclared && !titlePage) return null;

  // Some versions escape the subjects twice.
  const subjects = listValues(elements, 'subject').map((subject) => decodeHTMLStrict(subject));
  const tags = subjects.filter((subject) => !GENERATED_SUBJECT_PATTERN.test(subject));
  const packageMetadata = readPackageMetadata(elements);
  const ranges = await splitSpineByDocument(book);

  return {
    metadata: {
      ...packageMetadata,
      sourceWorkId: packageMetadata.sourceWorkId ?? (titlePage && readLinkedWorkId(titlePage.tree)),
      series: listSeries(elements),
      updatedAt: getEventDate(elements, 'modification'),
      ...subjects.map(parseCompletion).find(Boolean),
      ...(titlePage ? readTitlePage(titlePage.tree, tags) : readSubjectTags(tags)),
    },
    sections: await createSections(
      book,
      ranges,
      'fanficfare',
      (range) =>
        range.parts[0].path !== titlePage?.path && getDeclaredMatterTitle(book, range) === null,
    ),
  };
}
