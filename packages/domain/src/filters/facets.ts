import { STATUS_LABELS } from '../format';
import { READING_STATUSES } from '../story';

/** The facets whose values are names that a story's metadata states. */
export const TAG_FACETS = [
  'fandom',
  'relationship',
  'warning',
  'rating',
  'category',
  'character',
  'freeform',
  'series',
  'author',
  'language',
] as const;
export type TagFacet = (typeof TAG_FACETS)[number];

/** The facets with a closed set of values, of which a story has at most one. */
export const ENUM_FACETS = ['status', 'completion', 'crossover', 'userRating'] as const;
export type EnumFacet = (typeof ENUM_FACETS)[number];

export type Facet = TagFacet | EnumFacet | 'personalTag';

/** Every facet, in display order. */
export const FACETS = [
  'fandom',
  'relationship',
  'warning',
  'rating',
  'completion',
  'status',
  'freeform',
  'character',
  'category',
  'personalTag',
  'userRating',
  'series',
  'author',
  'crossover',
  'language',
] as const satisfies readonly Facet[];

export const FACET_LABELS: Record<Facet, string> = {
  fandom: 'Fandoms',
  relationship: 'Relationships',
  warning: 'Warnings',
  rating: 'Rating',
  completion: 'Completion',
  status: 'Status',
  freeform: 'Additional tags',
  character: 'Characters',
  category: 'Categories',
  personalTag: 'Personal tags',
  userRating: 'Your rating',
  series: 'Series',
  author: 'Authors',
  crossover: 'Crossovers',
  language: 'Language',
};

/** The values of each enum facet, in display order. */
export const ENUM_FACET_VALUES: Record<EnumFacet, readonly string[]> = {
  status: READING_STATUSES,
  completion: ['complete', 'inProgress'],
  crossover: ['crossover', 'notCrossover'],
  userRating: ['5', '4', '3', '2', '1', '0', 'unrated'],
};

const VALUE_LABELS: Partial<Record<Facet, ReadonlyMap<string, string>>> = {
  status: new Map(Object.entries(STATUS_LABELS)),
  completion: new Map([
    ['complete', 'Complete'],
    ['inProgress', 'Work in progress'],
  ]),
  crossover: new Map([
    ['crossover', 'Crossover'],
    ['notCrossover', 'Not a crossover'],
  ]),
  userRating: new Map([
    ['5', '5 stars'],
    ['4', '4 stars'],
    ['3', '3 stars'],
    ['2', '2 stars'],
    ['1', '1 star'],
    ['0', '0 stars'],
    ['unrated', 'Not rated'],
  ]),
};

/** `value` is a tag's or personal tag's name, or one of `ENUM_FACET_VALUES`. */
export interface FacetValue {
  facet: Facet;
  value: string;
}

export interface FacetCount extends FacetValue {
  storyCount: number;
}

export function isTagFacet(facet: Facet): facet is TagFacet {
  return TAG_FACETS.some((tagFacet) => tagFacet === facet);
}

export function isEnumFacet(facet: Facet): facet is EnumFacet {
  return ENUM_FACETS.some((enumFacet) => enumFacet === facet);
}

/** Whether a story has at most one value of `facet`, so that any included value matches. */
export function isSingleValued(facet: Facet): boolean {
  return facet === 'rating' || facet === 'language' || isEnumFacet(facet);
}

export function getValueLabel({ facet, value }: FacetValue): string {
  return VALUE_LABELS[facet]?.get(value) ?? value;
}

export function getValueKey({ facet, value }: FacetValue): string {
  return `${facet}:${value}`;
}
