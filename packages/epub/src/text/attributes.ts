import { getLanguageTag } from '@tuckleaf/domain/archive';

import type { OpenElement } from './element-stack';
import { formatAttribute } from './markup-writer';
import type { Attributes } from './tokens';

/** A longer id or URL is discarded, and longer alternative text is truncated. */
export const MAX_ATTRIBUTE_LENGTH = 2_000;

const DIRECTION_PATTERN = /^(?:ltr|rtl|auto)$/i;
const INTEGER_PATTERN = /^-?\d{1,6}$/;
const LEFT_TOKEN_PATTERN = /left ?/;

function parseInteger(value: string | undefined): number | null {
  return value !== undefined && INTEGER_PATTERN.test(value) ? Number(value) : null;
}

function formatIntegerAttribute(name: string, value: number | null): string {
  return value === null ? '' : formatAttribute(name, String(value));
}

/** Left alignment only undoes an inherited alignment. Elsewhere the reader's setting applies. */
export function removeDefaultAlignment(tokens: string, { isAligned }: OpenElement): string {
  return tokens === '' || isAligned ? tokens : tokens.replace(LEFT_TOKEN_PATTERN, '').trim();
}

/** Gives `element` the format `tokens` and the allowed ones of its source's `attributes`. */
export function applyAttributes(
  element: OpenElement,
  attributes: Attributes,
  tokens: string,
): void {
  const { tag, parent } = element;
  const { dir, lang } = attributes;
  let markup = '';

  if (tokens !== '') {
    const format = removeDefaultAlignment(tokens, element);
    if (format !== '') markup += formatAttribute('data-format', format);
    if (format.includes('center') || format.includes('right')) element.isAligned = true;
  }
  if (dir && DIRECTION_PATTERN.test(dir)) markup += formatAttribute('dir', dir.toLowerCase());
  if (lang && getLanguageTag(lang)) markup += formatAttribute('lang', getLanguageTag(lang));

  if (tag === 'td' || tag === 'th') {
    markup += formatIntegerAttribute('colspan', parseInteger(attributes.colspan));
    markup += formatIntegerAttribute('rowspan', parseInteger(attributes.rowspan));
  } else if (tag === 'ol') {
    element.nextItemNumber = parseInteger(attributes.start) ?? 1;
  } else if (tag === 'li' && parent?.tag === 'ol') {
    // Explicit numbers stay correct when the list continues in another segment.
    const itemNumber = parseInteger(attributes.value) ?? parent.nextItemNumber;
    markup += formatIntegerAttribute('value', itemNumber);
    parent.nextItemNumber = itemNumber + 1;
  } else if (tag === 'details') {
    markup += ' open';
  }
  element.attributeMarkup += markup;
}

export function formatLinkAttributes(href: string): string {
  return `${formatAttribute('data-href', href)} role="link" tabindex="0"`;
}

/** Returns an image without a source, or a placeholder if `findImage` finds none in the file. */
export function formatImage(
  attributes: Attributes,
  findImage: (source: string) => string | null,
): string {
  const source = (attributes.src ?? attributes['xlink:href'] ?? attributes.href ?? '').trim();
  const alt = (attributes.alt ?? '').trim().slice(0, MAX_ATTRIBUTE_LENGTH);
  const path = source === '' ? null : findImage(source);
  if (path !== null) {
    return `<img${formatAttribute('data-image', path)}${formatAttribute('alt', alt)}>`;
  }
  const isRemote = source.length <= MAX_ATTRIBUTE_LENGTH && /^https?:\/\//i.test(source);
  const placeholderAttributes = [
    formatAttribute('data-remote-image', isRemote ? source : ''),
    formatAttribute('data-alt', alt),
    formatAttribute('role', 'img'),
    formatAttribute('aria-label', alt || 'Image not included in this file'),
  ];
  return `<span${placeholderAttributes.join('')}></span>`;
}
