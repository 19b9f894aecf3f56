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
import { isTag, type AnyNode, type Document } from 'domhandler';

import { findElements, getBlockText, getInlineText } from '../package/dom';
import { parseCompletion } from './stated-values';

function isLabel(node: AnyNode): boolean {
  return isTag(node) && node.name === 'b' && getInlineText(node).endsWith(':');
}

/** Returns the value of each `<b>Label:</b> value` line or table row, by its label in lower case. */
function readFields(tree: Document): Map<string, AnyNode[]> {
  const fields = new Map<string, AnyNode[]>();
  const labels = findElements(tree, 'b').filter(isLabel);
  for (const label of labels) {
    const cell =
      label.parent && isTag(label.parent) && label.parent.name === 'td' ? label.parent : null;
    // A label with another parent is part of the summary.
    if (!cell && label.parent !== labels[0]?.parent) continue;
    const value: AnyNode[] = [];
    for (let node = (cell ?? label).next; node && !isLabel(node); node = node.next)
      value.push(node);
    const name = getInlineText(label).slice(0, -1).toLowerCase();
    if (!fields.has(name)) fields.set(name, value);
  }
  return fields;
}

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
  const fields = readFields(tree);
  const getValue = (label: string) => getInlineText(fields.get(label));
  const listTags = (...labels: string[]) => [
    ...new Set(labels.flatMap((label) => splitList(getValue(label), subjects))),
  ];

  const genres = classifyTags(
    listTags('genre', 'additional tags', 'freeform tags', 'ao3 categories', 'categories'),
  );
  const warnings = listTags('warnings', 'archive warnings').map(normalizeWarning);
  const publishedAt = parseCalendarDate(getValue('published'));
  const updatedAt = parseCalendarDate(getValue('updated'));
  const words = parseCount(getValue('words'));
  const summary = fields.get('summary');

  return {
    rating: getValue('rating') || genres.rating,
    warnings: [...new Set([...warnings, ...genres.warnings])],
    categories: genres.categories,
    fandoms: listTags('category', 'fandom', 'fandoms'),
    relationships: listTags('relationships', 'relationship', 'ships', 'pairings'),
    characters: listTags('characters'),
    freeformTags: genres.freeformTags,
    ...(summary && { summary: getBlockText(summary) }),
    ...(fields.has('series') && { series: [parseSeries(getValue('series'))] }),
    ...(fields.has('language') && { language: normalizeLanguage(getValue('language')) }),
    ...(publishedAt !== null && { publishedAt }),
    ...(updatedAt !== null && { updatedAt }),
    ...(words !== null && { words }),
    ...parseCompletion(getValue('status')),
    ...parseChapterCounts(getValue('chapters')),
  };
}

/** The page's first link is the title, which leads to the work. */
export function readLinkedWorkId(tree: Document): string | null {
  return parseWorkId(findElements(tree, 'a')[0]?.attribs.href ?? '');
}
