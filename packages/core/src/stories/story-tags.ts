import type { StoryMetadata } from '@tuckleaf/domain';
import { normalizeWarning } from '@tuckleaf/domain/archive';
import type { TagFacet } from '@tuckleaf/domain/filters';

export interface StoryTag {
  kind: TagFacet;
  name: string;
  seriesPart: number | null;
}

type TagFields = Pick<
  StoryMetadata,
  | 'authors'
  | 'rating'
  | 'warnings'
  | 'categories'
  | 'fandoms'
  | 'relationships'
  | 'characters'
  | 'freeformTags'
  | 'series'
  | 'language'
>;

/** Flattens the metadata fields that are stored as tag rows. */
export function listStoryTags(fields: TagFields): StoryTag[] {
  const createTags = (kind: TagFacet, names: string[]): StoryTag[] =>
    names.filter((name) => name !== '').map((name) => ({ kind, name, seriesPart: null }));

  return [
    ...createTags('author', fields.authors),
    ...createTags('rating', [fields.rating]),
    ...createTags('warning', fields.warnings.map(normalizeWarning)),
    ...createTags('category', fields.categories),
    ...createTags('fandom', fields.fandoms),
    ...createTags('relationship', fields.relationships),
    ...createTags('character', fields.characters),
    ...createTags('freeform', fields.freeformTags),
    ...createTags('language', [fields.language]),
    ...fields.series.map(({ name, part }): StoryTag => ({
      kind: 'series',
      name,
      seriesPart: part,
    })),
  ];
}

/** The inverse of `listStoryTags`. */
export function groupStoryTags(tags: readonly StoryTag[]): TagFields {
  const getTags = (kind: TagFacet) => tags.filter((tag) => tag.kind === kind);
  const getNames = (kind: TagFacet) => getTags(kind).map((tag) => tag.name);

  return {
    authors: getNames('author'),
    rating: getNames('rating')[0] ?? '',
    warnings: getNames('warning'),
    categories: getNames('category'),
    fandoms: getNames('fandom'),
    relationships: getNames('relationship'),
    characters: getNames('character'),
    freeformTags: getNames('freeform'),
    language: getNames('language')[0] ?? '',
    series: getTags('series').map((tag) => ({ name: tag.name, part: tag.seriesPart })),
  };
}
