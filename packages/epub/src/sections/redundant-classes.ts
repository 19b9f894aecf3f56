import type { TimeSlicer } from '@tuckleaf/domain';

import type { FormatResolver } from '../text/formats';
import { NO_ATTRIBUTES } from '../text/tokens';
import { isChapterByline } from './templates';

const SLICE_LENGTH = 100_000;
/** Frequent classes occur early, so only the first start tags of a slice are examined. */
const MAX_EXAMINED_TAG_COUNT = 16;
const START_TAG_PATTERN = /<(p|br|em|i|span) class="([^"<>]*)"/g;

function removeFromSlice(source: string, getFormat: FormatResolver): string {
  let slice = source;
  START_TAG_PATTERN.lastIndex = 0;
  for (let tagCount = 0; tagCount < MAX_EXAMINED_TAG_COUNT; tagCount += 1) {
    const [tagPrefix, name = '', className] = START_TAG_PATTERN.exec(slice) ?? [];
    if (tagPrefix === undefined) break;
    const attributes = { class: className };
    const hasEffect =
      isChapterByline(attributes) || getFormat(name, attributes) !== getFormat(name, NO_ATTRIBUTES);
    if (!hasEffect) slice = slice.replaceAll(tagPrefix, `<${name}`);
  }
  return slice;
}

/**
 * Calibre and word processors give every element a class. Removing those that have no effect from
 * the most frequent elements, with a native search, makes most paragraphs plain ones.
 */
export async function removeRedundantClasses(
  source: string,
  getFormat: FormatResolver,
  slicer: TimeSlicer,
): Promise<string> {
  const slices: string[] = [];
  for (let offset = 0; offset < source.length; offset += SLICE_LENGTH) {
    slices.push(removeFromSlice(source.slice(offset, offset + SLICE_LENGTH), getFormat));
    await slicer.yieldIfExpired();
  }
  return slices.join('');
}
