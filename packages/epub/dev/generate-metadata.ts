import type { StoryMetadata } from '@tuckleaf/domain';
import { CATEGORIES, RATINGS, WARNINGS } from '@tuckleaf/domain/archive';
import { createSeededRandom } from '@tuckleaf/domain/dev/seeded-random';

import { capitalizeText, generateParagraphs, generateTitle } from './generate-prose';
import { ADJECTIVES, FREEFORM_TAGS, GIVEN_NAMES, NOUNS, SURNAMES } from './vocabulary';

/** Far above the ids of the archive's real works. */
const FIRST_WORK_ID = 7_000_000_000;
const MEDIA = ['TV', 'Podcast', 'Video Game', 'Webcomic'];

function getDateAfterDays(dayCount: number): string {
  return new Date(Date.UTC(2015, 0, 1 + dayCount)).toISOString().slice(0, 10);
}

/** Returns the metadata of an invented work in progress. Each `seed` gives another work id. */
export function generateMetadata(seed: number): StoryMetadata {
  const random = createSeededRandom(seed);
  const characters = random
    .shuffleItems(GIVEN_NAMES)
    .slice(0, 4)
    .map((name) => `${name} ${random.pickItem(SURNAMES)}`);
  const fandom = `${random.pickItem(SURNAMES)} ${capitalizeText(random.pickItem(NOUNS))}`;
  const publicationDay = random.nextInteger(0, 2_500);

  return {
    sourceWorkId: String(FIRST_WORK_ID + seed),
    title: generateTitle(random),
    authors: [`${random.pickItem(ADJECTIVES)}_${random.pickItem(NOUNS)}`],
    summary: generateParagraphs(random, 40).join('\n'),
    rating: random.pickItem(RATINGS),
    warnings: [random.pickItem(WARNINGS)],
    categories: [random.pickItem(CATEGORIES)],
    fandoms: [`${fandom} (${random.pickItem(MEDIA)})`],
    relationships: [characters.slice(0, 2).join('/'), characters.slice(2).join(' & ')],
    characters,
    freeformTags: random.shuffleItems(FREEFORM_TAGS).slice(0, random.nextInteger(2, 8)),
    series: [],
    language: 'English',
    words: random.nextInteger(500, 200_000),
    chaptersPublished: random.nextInteger(1, 40),
    chaptersTotal: null,
    isComplete: false,
    publishedAt: getDateAfterDays(publicationDay),
    updatedAt: getDateAfterDays(publicationDay + random.nextInteger(1, 400)),
  };
}
