import type { StoryMetadata } from '../story';

export const RATINGS: readonly string[] = [
  'General Audiences',
  'Teen And Up Audiences',
  'Mature',
  'Explicit',
  'Not Rated',
];

const RATINGS_BY_RESTRICTION = ['Explicit', 'Mature', 'Not Rated', 'Teen And Up Audiences'];

export const WARNINGS: readonly string[] = [
  'Creator Chose Not To Use Archive Warnings',
  'Graphic Depictions Of Violence',
  'Major Character Death',
  'No Archive Warnings Apply',
  'Rape/Non-Con',
  'Underage Sex',
];

export const CATEGORIES: readonly string[] = ['F/F', 'F/M', 'Gen', 'M/M', 'Multi', 'Other'];

const WARNINGS_BY_FORMER_NAME = new Map([
  ['choose not to use archive warnings', 'Creator Chose Not To Use Archive Warnings'],
  ['author chose not to use archive warnings', 'Creator Chose Not To Use Archive Warnings'],
  ['underage', 'Underage Sex'],
]);

type ClassifiedTags = Pick<StoryMetadata, 'rating' | 'warnings' | 'categories' | 'freeformTags'>;

function findFixedTag(fixedTags: readonly string[], name: string): string | undefined {
  const lowerCaseName = name.toLowerCase();
  return fixedTags.find((fixedTag) => fixedTag.toLowerCase() === lowerCaseName);
}

/** If a work has several ratings, the most restrictive one applies. */
export function selectRating(ratings: readonly string[]): string {
  return RATINGS_BY_RESTRICTION.find((rating) => ratings.includes(rating)) ?? ratings[0] ?? '';
}

/** Returns the archive's current spelling of a warning. Any other `name` is returned unchanged. */
export function normalizeWarning(name: string): string {
  return WARNINGS_BY_FORMER_NAME.get(name.toLowerCase()) ?? findFixedTag(WARNINGS, name) ?? name;
}

/** Separates the archive's fixed tags from a list of tags that has no kinds. */
export function classifyTags(names: readonly string[]): ClassifiedTags {
  let rating = '';
  const warnings = new Set<string>();
  const categories = new Set<string>();
  const freeformTags = new Set<string>();

  for (const name of names) {
    const fixedRating = findFixedTag(RATINGS, name);
    const warning = findFixedTag(WARNINGS, normalizeWarning(name));
    const category = findFixedTag(CATEGORIES, name);
    if (fixedRating && (rating === '' || rating === fixedRating)) rating = fixedRating;
    else if (warning) warnings.add(warning);
    else if (category) categories.add(category);
    else freeformTags.add(name);
  }
  return {
    rating,
    warnings: [...warnings],
    categories: [...categories],
    freeformTags: [...freeformTags],
  };
}
