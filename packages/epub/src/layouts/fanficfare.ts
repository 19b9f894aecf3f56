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

const BODY_CLASS_PATTERN = /<body[^<>]*fff_titlepage/;
const LINKED_TITLE_PATTERN = /<body[^<>]*>\s*<h3[^<>]*><a\s[^<>]*>[^<>]*<\/a> by /;
const DATE_LABEL_PATTERN = />\s*(?:Packaged|Published):/;
const BOLD_DATE_LABEL_PATTERN = />\s*(?:Packaged|Published):\s*<\/b>/;
/** Subjects that FanFicFare adds to the work's tags. */
const GENERATED_SUBJECT_PATTERN = /^(?:FanFiction|Completed|In-Progress|Last Update.*)$/;

export function isFanFicFarePackage({ metadataElements: elements }: Book): boolean {
  const producers = [...listValues(elements, 'contributor'), ...listValues(elements, 'identifier')];
  return producers.some((value) => /^fanfic(?:fare|tiondownloader)/i.test(value));
}

/**
 * Recognises a file whose package another tool has written: a conversion, or a downloader with the
 * same design of title page. The page has had its class since 2019.
 */
export function isFanFicFareTitlePage(source: string): boolean {
  return (
    BODY_CLASS_PATTERN.test(source) ||
    (LINKED_TITLE_PATTERN.test(source) && DATE_LABEL_PATTERN.test(source))
  );
}

export async function readFanFicFareLayout(book: Book): Promise<BookContent> {
  const elements = book.metadataElements;
  // Users can replace the start of the title page, or switch the page off.
  const titlePage = await findFrontPage(
    book,
    (source) => isFanFicFareTitlePage(source) || BOLD_DATE_LABEL_PATTERN.test(source),
  );
  // Some versions escape the subjects twice.
  const subjects = listValues(elements, 'subject').map((subject) => decodeHTMLStrict(subject));
  const tags = subjects.filter((subject) => !GENERATED_SUBJECT_PATTERN.test(subject));
  const packageMetadata = readPackageMetadata(elements);
  const sourceWorkId =
    packageMetadata.sourceWorkId ?? (titlePage && readLinkedWorkId(titlePage.tree));
  const ranges = await splitSpineByDocument(book);

  return {
    metadata: {
      ...packageMetadata,
      sourceWorkId,
      series: listSeries(elements),
      updatedAt: getEventDate(elements, 'modification'),
      ...subjects.map(parseCompletion).find(Boolean),
      ...(titlePage ? readTitlePage(titlePage.tree, tags) : readSubjectTags(tags)),
    },
    sections: await createSections(
      book,
      ranges,
      sourceWorkId === null ? 'fanficfare' : 'work-page',
      (range) =>
        range.parts[0].path !== titlePage?.path && getDeclaredMatterTitle(book, range) === null,
    ),
  };
}
