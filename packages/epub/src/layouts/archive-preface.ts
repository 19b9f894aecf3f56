import type { SeriesEntry, StoryMetadata } from '@tuckleaf/domain';
import {
  normalizeLanguage,
  normalizeWarning,
  parseByline,
  parseCount,
  parseStats,
  parseWorkId,
  selectRating,
} from '@tuckleaf/domain/archive';
import { isTag, type Document, type Element } from 'domhandler';
import { DomUtils } from 'htmlparser2';

import { findElements, getBlockText, getInlineText } from '../package/dom';
import type { OpfElement } from '../package/opf';
import { readPackageMetadata } from '../package/package-metadata';
import { hasClass } from '../text/roles';

export const MESSAGE_TEXT = 'Posted originally on the';

/** Before 2023, the stats of a complete work with one chapter had no chapter counts. */
const ONE_SHOT_COUNTS = { chaptersPublished: 1, chaptersTotal: 1, isComplete: true };

/** Returns the value elements of the tag list by their labels, without the colon. */
export function readTagList(tree: Document): Map<string, Element> {
  const valuesByLabel = new Map<string, Element>();
  const [list] = findElements(tree, 'dl');
  // A conversion from MOBI has no list, and a paragraph for each label.
  for (const term of list ? findElements(list, 'dt') : findElements(tree, 'p')) {
    const value = DomUtils.nextElementSibling(term);
    if (value) valuesByLabel.set(getInlineText(term).replace(/\s*:$/, ''), value);
  }
  return valuesByLabel;
}

/** Summaries and notes link to other works, so only the last link of the message counts. */
function readWorkId(tree: Document): string | null {
  const message = findElements(tree, 'p').find(
    (paragraph) =>
      hasClass(paragraph.attribs, 'message') || getInlineText(paragraph).includes(MESSAGE_TEXT),
  );
  const link = message && findElements(message, 'a').at(-1);
  return parseWorkId(link?.attribs.href ?? '');
}

function readSeries(value: Element | undefined): SeriesEntry[] {
  return (value ? findElements(value, 'a') : []).map((link) => ({
    name: getInlineText(link),
    part: parseCount(getInlineText(link.prev)),
  }));
}

/** In a conversion from MOBI, the byline is a paragraph without its class. */
function findByline(tree: Document): Element | undefined {
  return (
    findElements(tree, 'div').find(({ attribs }) => hasClass(attribs, 'byline')) ??
    findElements(tree, 'p').find((paragraph) => getInlineText(paragraph.firstChild) === 'by')
  );
}

function readAuthors(byline: Element): string[] {
  return parseByline(
    byline.children.map((node) => ({
      text: getInlineText(node),
      isLink: isTag(node) && node.name === 'a',
    })),
  );
}

function readSummary(byline: Element): string {
  const label = byline.parent?.children
    .filter(isTag)
    .find((element) => element.name === 'p' && getInlineText(element) === 'Summary');
  const summary = label && DomUtils.nextElementSibling(label);
  return summary ? getBlockText(summary.children) : '';
}

/** `tagsTree` has the message and the tag list; `titleTree` has the title, byline and summary. */
export function readPreface(
  tagsTree: Document,
  titleTree: Document,
  packageElements: readonly OpfElement[],
): Partial<StoryMetadata> {
  const valuesByLabel = readTagList(tagsTree);
  const listTags = (...labels: string[]) => {
    const values = labels.flatMap((label) => valuesByLabel.get(label) ?? []);
    const names = values.flatMap((value) => findElements(value, 'a')).map(getInlineText);
    return [...new Set(names)].filter(Boolean);
  };

  const packageMetadata = readPackageMetadata(packageElements);
  const warnings = listTags('Archive Warning', 'Archive Warnings').map(normalizeWarning);
  const byline = findByline(titleTree);
  const authors = byline ? readAuthors(byline) : [];
  const summary = byline ? readSummary(byline) : '';
  const language =
    normalizeLanguage(getInlineText(valuesByLabel.get('Language'))) || packageMetadata.language;
  const stats = parseStats(getInlineText(valuesByLabel.get('Stats')));
  const publishedAt = stats.publishedAt ?? null;

  return {
    sourceWorkId: readWorkId(tagsTree) ?? packageMetadata.sourceWorkId,
    title: getInlineText(findElements(titleTree, 'h1')[0]) || packageMetadata.title,
    authors: authors.length > 0 ? authors : packageMetadata.authors,
    // A summary that contains a heading continues in another document. The package has all of it.
    summary: packageMetadata.summary.startsWith(summary) ? packageMetadata.summary : summary,
    rating: selectRating(listTags('Rating', 'Ratings')),
    // Every work has a warning, but old downloads obeyed the preference that hides them.
    ...(warnings.length > 0 && { warnings: [...new Set(warnings)] }),
    categories: listTags('Category', 'Categories'),
    fandoms: listTags('Fandom', 'Fandoms'),
    relationships: listTags('Relationship', 'Relationships'),
    characters: listTags('Character', 'Characters'),
    freeformTags: listTags('Additional Tags'),
    series: readSeries(valuesByLabel.get('Series')),
    ...(language !== '' && { language }),
    ...ONE_SHOT_COUNTS,
    publishedAt,
    // The archive omits the date of the last update when it is the date of publication.
    updatedAt: publishedAt,
    ...stats,
  };
}
