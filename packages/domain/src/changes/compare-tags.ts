import type { StoryMetadata } from '../story';

const TAG_FIELDS = [
  'rating',
  'warnings',
  'categories',
  'fandoms',
  'relationships',
  'characters',
  'freeformTags',
] as const;
export type TagField = (typeof TAG_FIELDS)[number];

export interface TagChange {
  kind: 'added' | 'removed';
  field: TagField;
  name: string;
}

/** Compares the fields that both files can state, so a format without tags removes none. */
export function compareTags(from: Partial<StoryMetadata>, to: Partial<StoryMetadata>): TagChange[] {
  return TAG_FIELDS.flatMap((field) => {
    if (from[field] === undefined || to[field] === undefined) return [];
    const fromNames = [from[field]].flat();
    const toNames = [to[field]].flat();
    const listChanges = (kind: TagChange['kind'], names: string[], otherNames: string[]) =>
      names
        .filter((name) => name !== '' && !otherNames.includes(name))
        .map((name) => ({ kind, field, name }));

    return [
      ...listChanges('added', toNames, fromNames),
      ...listChanges('removed', fromNames, toNames),
    ];
  });
}
