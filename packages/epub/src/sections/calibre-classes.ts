import type { TimeSlicer } from '@tuckleaf/domain';

import type { FormatResolver } from '../text/formats';
import { NO_ATTRIBUTES } from '../text/tokenize';

const SLICE_LENGTH = 200_000;

const START_TAG_PATTERNS = ['p', 'br', 'em'].map(
  (name) => new RegExp(`<(${name}) class="(calibre\\d*)"`),
);

/**
 * Calibre gives every element a class. Removing those that have no effect from the most frequent
 * elements, with a native search, halves the tokenizer's work.
 */
export async function removeRedundantClasses(
  source: string,
  getFormat: FormatResolver,
  slicer: TimeSlicer,
): Promise<string> {
  const slices: string[] = [];
  for (let offset = 0; offset < source.length; offset += SLICE_LENGTH) {
    let slice = source.slice(offset, offset + SLICE_LENGTH);
    for (const pattern of START_TAG_PATTERNS) {
      const [tagPrefix, name = '', className] = pattern.exec(slice) ?? [];
      if (tagPrefix && getFormat(name, { class: className }) === getFormat(name, NO_ATTRIBUTES)) {
        slice = slice.replaceAll(tagPrefix, `<${name}`);
      }
    }
    slices.push(slice);
    await slicer.yieldIfExpired();
  }
  return slices.join('');
}
