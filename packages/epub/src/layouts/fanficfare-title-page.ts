import type { SeriesEntry, StoryMetadata } from '@tuckleaf/domain';
import {
  classifyTags,
  normalizeLanguage,
  normalizeWarning,
  parseCalendarDate,
  parseChapterCounts,
  parseCount,
  parseWorkId,
} from '@tuckleaf/domain/archive';
import type { Document } from 'domhandler';

import { findElements, getBlockText, getInlineText } from '../package/dom';
import { omitEmptyTags, parseCompletion, readSubjectTags } from './stated-values';
import { listFields } from './title-page-fields';

/** Splits a comma-joined list. A tag that contains a comma is recognised among the `subjects`. */
function splitList(list: string, subjects: readonly string[]): string[] {
  const tagsWithComma = subjects.filter((subject) => subject.includes(', '));
  const tags: string[] = [];
  for (let rest = `${list}, `; rest !== '';) {
    const tag =
      tagsWithComma.find((candidate) => rest.startsWith(`${candidate}, `)) ??
      rest.slice(0, rest.indexOf(', '));
    if (tag !== '') tags.push(tag);
    rest = rest.slice(tag.length + 2);
  }
  return tags;
}

function parseSeries(text: string): SeriesEntry {
  const [, name = text, part = ''] = /^(.+) \[([\d.]+)\]$/.exec(text) ?? [];
  return { name, part: parseCount(part) };
}

export function readTitlePage(tree: Document, subjects: readonly string[]): Partial<StoryMetadata> {
  const fields = listFields(tree);
  const findValue = (label: string) => fields.find((field) => field.label === label)?.value;
  const getText = (label: string) => getInlineText(findValue(label));
  const listTags = (...labels: string[]) => [
    ...new Set(labels.flatMap((label) => splitList(getText(label), subjects))),
  ];

  const genres = classifyTags(
    listTags('genre', 'additional tags', 'freeform tags', 'ao3 categories', 'categories'),
  );
  const warnings = listTags('warnings', 'archive warnings').map(normalizeWarning);
  // Users can remove or rename any line, so a missing line does not mean that there is no such tag.
  const tags = omitEmptyTags({
    rating: getText('rating') || genres.rating,
    warnings: [...new Set([...warnings, ...genres.warnings])],
    categories: genres.categories,
    fandoms: listTags('category', 'fandom', 'fandoms'),
    relationships: listTags('relationships', 'relationship', 'ships', 'pairings'),
    characters: listTags('characters'),
    freeformTags: genres.freeformTags,
  });
  const series = fields
    .filter(({ label }) => label === 'series' || label === 'additional series')
    .map(({ value }) => getInlineText(value));
  const language = normalizeLanguage(getText('language'));
  const publishedAt = parseCalendarDate(getText('published'));
  const updatedAt = parseCalendarDate(getText('updated'));
  const words = parseCount(getText('words'));
  const summary = findValue('summary');

  return {
    ...(Object.keys(tags).length > 0 ? tags : readSubjectTags(subjects)),
    ...(summary && { summary: getBlockText(summary) }),
    ...(series.length > 0 && { series: [...new Set(series)].map(parseSeries) }),
    ...(language !== '' && { language }),
    ...(publishedAt !== null && { publishedAt }),
    ...(updatedAt !== null && { updatedAt }),
    ...(words !== null && { words }),
    ...parseCompletion(getText('status')),
    ...parseChapterCounts(getText('chapters/total chapters') || getText('chapters')),
  };
}

/** The page's first link is the title, which leads to the work. */
export function readLinkedWorkId(tree: Document): string | null {
  return parseWorkId(findElements(tree, 'a')[0]?.attribs.href ?? '');
}
