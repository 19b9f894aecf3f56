import type { StoryMetadata } from '@tuckleaf/domain';
import { normalizeLanguage, parseStats, parseWorkId } from '@tuckleaf/domain/archive';

import { findElements, getInlineText } from '../package/dom';
import { readPackageMetadata } from '../package/package-metadata';
import type { Book, BookContent, FrontPage } from './book';
import { createSections, getDeclaredMatterTitle, splitSpineByDocument } from './matter';
import { parseCompletion } from './stated-values';

const INTRODUCTION_PATTERN = /Original source:[^]{0,2000}href=["']https?:\/\/fichub\.net/;

/** Maps `Label: value` items by label. */
function parseLabelledValues(items: readonly string[]): Map<string, string> {
  const valuesByLabel = new Map<string, string>();
  for (const item of items) {
    const [, label, value] = /^([\w ]+): ?(.+)$/.exec(item) ?? [];
    if (label && value) valuesByLabel.set(label, value);
  }
  return valuesByLabel;
}

/** Parses the source site's line: `Rated: Fiction T - Language: English - Characters: A, B`. */
function parseSiteLine(line: string): Partial<StoryMetadata> {
  const valuesByLabel = parseLabelledValues(line.split(' - '));
  const language = valuesByLabel.get('Language');
  // Square brackets group the characters of a pairing.
  const characters = (valuesByLabel.get('Characters') ?? '').split(/[,[\]]/);
  return {
    rating: valuesByLabel.get('Rated') ?? '',
    characters: [...new Set(characters.map((name) => name.trim()))].filter(Boolean),
    ...(language !== undefined && { language: normalizeLanguage(language) }),
  };
}

/** The fields start at `Status`. The summary precedes them, and can have lines of the same form. */
function listFieldLines({ tree }: FrontPage): string[] {
  const lines = findElements(tree, 'p').map(getInlineText);
  const statusIndex = lines.map((line) => line.startsWith('Status:')).lastIndexOf(true);
  return lines.slice(Math.max(0, statusIndex));
}

export function isFicHubIntroduction(source: string): boolean {
  return INTRODUCTION_PATTERN.test(source);
}

export async function readFicHubLayout(book: Book, introduction: FrontPage): Promise<BookContent> {
  const { title, authors, summary } = readPackageMetadata(book.metadataElements);
  const valuesByLabel = parseLabelledValues(listFieldLines(introduction));
  const getLine = (label: string) => `${label}: ${valuesByLabel.get(label) ?? ''}`;
  const stats = parseStats(['Published', 'Updated', 'Words'].map(getLine).join('\n'));
  const publishedAt = stats.publishedAt ?? null;

  return {
    // The package's language is left out, because FicHub always writes "en".
    metadata: {
      sourceWorkId: parseWorkId(valuesByLabel.get('Original source') ?? ''),
      title,
      authors,
      summary,
      publishedAt,
      updatedAt: publishedAt,
      ...stats,
      ...parseCompletion(valuesByLabel.get('Status') ?? ''),
      ...(valuesByLabel.has('Rated') && parseSiteLine(getLine('Rated'))),
    },
    sections: await createSections(
      book,
      await splitSpineByDocument(book),
      'titled',
      (range) =>
        range.parts[0].path !== introduction.path && getDeclaredMatterTitle(book, range) === null,
    ),
  };
}
