import type { FormatResolver } from '../text/formats';
import { NO_ATTRIBUTES } from '../text/tokenize';

/** Calibre splits longer documents, and replacing in one would block the event loop. */
const MAX_SOURCE_LENGTH = 300_000;

const START_TAG_PATTERNS = ['p', 'br', 'em'].map(
  (name) => new RegExp(`<(${name}) class="(calibre\\d*)"`),
);

/**
 * Calibre gives every element a class. Removing those that have no effect from the most frequent
 * elements, with a native search, halves the tokenizer's work.
 */
export function removeRedundantClasses(source: string, getFormat: FormatResolver): string {
  if (source.length > MAX_SOURCE_LENGTH) return source;
  let result = source;
  for (const pattern of START_TAG_PATTERNS) {
    const [tagPrefix, name = '', className] = pattern.exec(result) ?? [];
    if (tagPrefix && getFormat(name, { class: className }) === getFormat(name, NO_ATTRIBUTES)) {
      result = result.replaceAll(tagPrefix, `<${name}`);
    }
  }
  return result;
}
