import type { SeriesEntry } from '@tuckleaf/domain';
import {
  normalizeLanguage,
  normalizeWarning,
  parseByline,
  parseCalendarDate,
  parseCount,
  parseWorkId,
  selectRating,
} from '@tuckleaf/domain/archive';
import { extractText } from '@tuckleaf/epub/text';

import type { WorkMetadata } from '../messages/requests';
import { readChapterCounts, readText } from './dom';
import { WORK_MAIN_SELECTOR } from './page-kind';

// Authors can use any class in their text, so selectors descend from an id by child combinators.
const PREFACE_SELECTOR = '#workskin > .preface';
const CHAPTER_LINK_SELECTOR = '#chapters > .chapter > .preface > h3.title > a';

/** An account can hide some kinds of tag, so a list without items is unknown. */
function omitIfEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

/** The URL `/chapters/ID` has no work id, and a one-shot has no chapter heading. */
function readWorkId(page: Document): string | null {
  return parseWorkId(
    page.querySelector<HTMLAnchorElement>(CHAPTER_LINK_SELECTOR)?.href ?? page.URL,
  );
}

function readAuthors(page: Document): string[] {
  const nodes = page.querySelector(`${PREFACE_SELECTOR} > h3.byline`)?.childNodes ?? [];
  return parseByline(
    [...nodes].map((node) => ({ text: readText(node), isLink: node.nodeName === 'A' })),
  );
}

function readSeries(fields: Element): SeriesEntry[] {
  const links = fields.querySelectorAll(':scope > dd.series span.position > a[href^="/series/"]');
  return [...links].map((link) => ({
    name: readText(link),
    part: parseCount(readText(link.previousSibling)),
  }));
}

/** Returns `null` unless `page` shows a work, with its id, its title and a posted chapter. */
export function readWorkMetadata(page: Document): WorkMetadata | null {
  const fields = page.querySelector(`${WORK_MAIN_SELECTOR} dl.work.meta`);
  if (!fields || !page.querySelector('#chapters')) return null;

  const stats = fields.querySelector('dl.stats');
  const sourceWorkId = readWorkId(page);
  const title = readText(page.querySelector(`${PREFACE_SELECTOR} > h2.title`));
  const chapterCounts = readChapterCounts(stats);
  if (sourceWorkId === null || title === '' || !chapterCounts) return null;

  const readStat = (name: string) => readText(stats?.querySelector(`dd.${name}`));
  const readTags = (kind: string) =>
    omitIfEmpty([...fields.querySelectorAll(`:scope > dd.${kind} a.tag`)].map(readText));
  const summary = page.querySelector(`${PREFACE_SELECTOR} > .summary > blockquote`);
  const publishedAt = parseCalendarDate(readStat('published')) ?? undefined;

  return {
    sourceWorkId,
    title,
    authors: omitIfEmpty(readAuthors(page)),
    summary: summary ? extractText(summary.innerHTML) : undefined,
    rating: selectRating(readTags('rating') ?? []) || undefined,
    warnings: readTags('warning')?.map(normalizeWarning),
    categories: readTags('category'),
    fandoms: readTags('fandom'),
    relationships: readTags('relationship'),
    characters: readTags('character'),
    freeformTags: readTags('freeform'),
    series: omitIfEmpty(readSeries(fields)),
    language:
      normalizeLanguage(readText(fields.querySelector(':scope > dd.language'))) || undefined,
    words: parseCount(readStat('words')) ?? undefined,
    ...chapterCounts,
    publishedAt,
    // The `status` stat is the date of the last update. A work with one chapter has none.
    updatedAt: parseCalendarDate(readStat('status')) ?? publishedAt,
  };
}
