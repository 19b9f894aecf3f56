import { z } from 'zod';

import { foldName } from '../identity';
import { matchesSearchText } from './search-text';

/** In Unicode code points. */
const MAX_PERSONAL_TAG_LENGTH = 40;
const MAX_FILTER_NAME_LENGTH = 60;

function createNameSchema(maxLength: number) {
  return z
    .string()
    .overwrite((name) => name.normalize('NFC').replace(/\s+/g, ' ').trim())
    .min(1, 'Enter a name')
    .refine((name) => [...name].length <= maxLength, `Use ${maxLength} characters or fewer`);
}

export const personalTagNameSchema = createNameSchema(MAX_PERSONAL_TAG_LENGTH);
export const filterNameSchema = createNameSchema(MAX_FILTER_NAME_LENGTH);

/** Finds the personal tag or saved filter whose name equals `name`, ignoring case and spacing. */
export function findByName<Item extends { name: string }>(
  items: readonly Item[],
  name: string,
): Item | undefined {
  const foldedName = foldName(name);
  return items.find((item) => foldName(item.name) === foldedName);
}

const MAX_SUGGESTION_COUNT = 12;

/** Returns the most used of the `tags` that match what has been typed. */
export function suggestPersonalTags<Tag extends { name: string; storyCount: number }>(
  tags: readonly Tag[],
  typedText: string,
): Tag[] {
  return tags
    .filter((tag) => matchesSearchText(tag.name, typedText))
    .sort((left, right) => right.storyCount - left.storyCount)
    .slice(0, MAX_SUGGESTION_COUNT);
}
