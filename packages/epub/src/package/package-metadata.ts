import type { CalendarDate, SeriesEntry, StoryMetadata } from '@tuckleaf/domain';
import {
  normalizeLanguage,
  parseCalendarDate,
  parseCount,
  parseWorkId,
} from '@tuckleaf/domain/archive';

import { extractText } from '../text';
import { collapseWhitespace } from '../text/whitespace';
import { filterByName, type OpfElement } from './opf';

type Elements = readonly OpfElement[];

function listTexts(elements: Elements): string[] {
  return [...new Set(elements.map(({ text }) => collapseWhitespace(text)))].filter(Boolean);
}

/** Returns the distinct, non-empty texts of the elements named `name`. */
export function listValues(elements: Elements, name: string): string[] {
  return listTexts(filterByName(elements, name));
}

export function hasContributor(elements: Elements, namePattern: RegExp): boolean {
  return listValues(elements, 'contributor').some((name) => namePattern.test(name));
}

/** Returns the value of the EPUB 3 `meta` element that gives `element` the `property`. */
function getRefinement(
  elements: Elements,
  element: OpfElement,
  property: string,
): string | undefined {
  const { id } = element.attributes;
  if (id === undefined) return undefined;
  return elements
    .find(({ attributes }) => attributes.refines === `#${id}` && attributes.property === property)
    ?.text.trim();
}

function getTitle(elements: Elements): string {
  const titles = filterByName(elements, 'title');
  const mainTitles = titles.filter(
    (title) => getRefinement(elements, title, 'title-type') === 'main',
  );
  return listTexts([...mainTitles, ...titles])[0] ?? '';
}

/** Lists authors before translators and other creators, since the first identifies the story. */
function listCreators(elements: Elements): string[] {
  const creators = filterByName(elements, 'creator');
  const authors = creators.filter(
    (creator) =>
      (creator.attributes.role ?? getRefinement(elements, creator, 'role') ?? 'aut') === 'aut',
  );
  return listTexts([...authors, ...creators]);
}

/** A description is escaped HTML, or plain text whose line feeds separate paragraphs. */
function getDescription(elements: Elements): string {
  const description = filterByName(elements, 'description')[0]?.text ?? '';
  const isHtml = /<\/\w+>|<br\s*\/?>/i.test(description);
  return extractText(
    isHtml ? description : description.replace(/</g, '&lt;').replace(/\n/g, '<br>'),
  );
}

export function getLanguageCode(elements: Elements): string {
  return listValues(elements, 'language')[0] ?? '';
}

/** A date without an event counts as the date of publication. */
export function getEventDate(
  elements: Elements,
  event: 'publication' | 'modification',
): CalendarDate | null {
  const date = filterByName(elements, 'date').find(
    ({ attributes }) => (attributes.event ?? 'publication') === event,
  );
  return parseCalendarDate(date?.text ?? '');
}

export function listSeries(elements: Elements): SeriesEntry[] {
  const collections = elements
    .filter(({ attributes }) => attributes.property === 'belongs-to-collection')
    .map((collection) => ({
      name: collapseWhitespace(collection.text),
      part: parseCount(getRefinement(elements, collection, 'group-position') ?? ''),
    }));
  const getCalibreValue = (name: string) =>
    elements.find(({ attributes }) => attributes.name === name)?.attributes.content ?? '';
  const calibreSeries = {
    name: collapseWhitespace(getCalibreValue('calibre:series')),
    part: parseCount(getCalibreValue('calibre:series_index')),
  };
  return (collections.length > 0 ? collections : [calibreSeries]).filter(({ name }) => name !== '');
}

/** Returns the id of the archive work that the sources and identifiers name, if they name one only. */
function getSourceWorkId(elements: Elements): string | null {
  const values = [...listValues(elements, 'source'), ...listValues(elements, 'identifier')];
  // Calibre prefixes an identifier with its scheme in EPUB 3.
  const workIds = values.flatMap((value) => parseWorkId(value.replace(/^ur[il]:/i, '')) ?? []);
  return new Set(workIds).size > 1 ? null : (workIds[0] ?? null);
}

/** Returns the fields that every package document can state. */
export function readPackageMetadata(elements: Elements) {
  return {
    sourceWorkId: getSourceWorkId(elements),
    title: getTitle(elements),
    authors: listCreators(elements),
    summary: getDescription(elements),
    language: normalizeLanguage(getLanguageCode(elements)),
    publishedAt: getEventDate(elements, 'publication'),
  } satisfies Partial<StoryMetadata>;
}
