import { deriveWorkStoryId, READING_STATUSES, type Story } from '@tuckleaf/domain';
import { CATEGORIES, RATINGS, WARNINGS } from '@tuckleaf/domain/archive';
import { createSeededRandom, type SeededRandom } from '@tuckleaf/domain/dev/seeded-random';

/** A story's records without a file. Personal tags are given by name. */
export type GeneratedStory = Omit<
  Story,
  'personalTagIds' | 'currentVersionId' | 'syncEnabled' | 'hasUpdate'
> & { personalTags: string[] };

const SYLLABLES = 'ka lo mi ren sa tor vel an dri eth fal gor hin is jun or pe qui ul wyn'.split(
  ' ',
);
const LANGUAGES = ['Español', 'Français', 'Deutsch', 'Русский', '日本語'];
const PERSONAL_TAGS = ['comfort read', 'for the train', 'reread', 'recommended', 'made me cry'];
const FIRST_TIMESTAMP = Date.UTC(2012, 0, 1);
const DAY_MS = 86_400_000;
const VOCABULARY_SIZE = 8_000;

/** Returns a pronounceable word that is different for each `index`. */
function createWord(index: number): string {
  const syllable = SYLLABLES[index % SYLLABLES.length] ?? '';
  const remainder = Math.floor(index / SYLLABLES.length);
  return remainder === 0 ? syllable : syllable + createWord(remainder);
}

function createName(...indexes: number[]): string {
  return indexes
    .map(createWord)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

/** Returns a rank below `size` by Zipf's law: a few ranks are very frequent and most are rare. */
function pickRank(random: SeededRandom, size: number): number {
  return Math.floor((size + 1) ** random.nextFloat()) - 1;
}

function generateStory(random: SeededRandom, index: number, storyCount: number): GeneratedStory {
  const { nextBoolean, nextInteger, pickItem } = random;
  const createList = <Item>(minimum: number, maximum: number, createItem: () => Item) => [
    ...new Set(Array.from({ length: nextInteger(minimum, maximum) }, createItem)),
  ];
  const pickWord = () => pickRank(random, VOCABULARY_SIZE);
  const formatDay = (day: number) =>
    new Date(FIRST_TIMESTAMP + day * DAY_MS).toISOString().slice(0, 10);

  const fandomRanks = createList(1, nextBoolean(0.15) ? 3 : 1, () =>
    pickRank(random, 5 + storyCount / 30),
  );
  const pickCharacter = () => createName(40 + pickRank(random, 60), 400 + pickItem(fandomRanks));
  const authorRank = pickRank(random, 5 + storyCount / 2);
  const publishedDay = nextInteger(0, 4_500);
  const chaptersPublished = 1 + pickRank(random, 60);
  const isComplete = nextBoolean(0.02) ? null : nextBoolean(0.7);
  const status = nextBoolean() ? 'Saved' : pickItem(READING_STATUSES);
  const addedAt = FIRST_TIMESTAMP + nextInteger(5_000, 5_200) * DAY_MS;
  const lastOpenedAt = status === 'Saved' ? null : addedAt + nextInteger(0, 90 * DAY_MS);
  const sourceWorkId = String(900_000_000 + index);
  const hasDates = nextBoolean(0.98);

  return {
    id: deriveWorkStoryId(sourceWorkId),
    sourceWorkId,
    title: createName(...createList(1, 5, pickWord)),
    authors: [createWord(400 + authorRank)],
    summary: `${createList(20, 80, pickWord).map(createWord).join(' ')}.`,
    rating: pickItem(RATINGS),
    warnings: createList(1, 2, () => WARNINGS[pickRank(random, WARNINGS.length)] ?? ''),
    categories: createList(1, 2, () => CATEGORIES[pickRank(random, CATEGORIES.length)] ?? ''),
    fandoms: fandomRanks.map((rank) => `${createName(400 + rank)} Chronicles`),
    relationships: createList(
      0,
      4,
      () => pickCharacter() + pickItem(['/', ' & ']) + pickCharacter(),
    ),
    characters: createList(2, 10, pickCharacter),
    freeformTags: [
      ...createList(3, 19, () => `${createName(400 + pickRank(random, 3_000))} AU`),
      ...createList(0, 6, () => `${createName(pickWord(), pickWord())} ${createWord(index)}`),
    ],
    series: nextBoolean(0.25)
      ? [{ name: `${createName(400 + authorRank)} Cycle`, part: nextInteger(1, 12) }]
      : [],
    language: nextBoolean(0.9) ? 'English' : pickItem(LANGUAGES),
    words: chaptersPublished * nextInteger(500, 6_000),
    chaptersPublished,
    chaptersTotal: isComplete ? chaptersPublished : null,
    isComplete,
    publishedAt: hasDates ? formatDay(publishedDay) : null,
    updatedAt: hasDates && nextBoolean() ? formatDay(publishedDay + nextInteger(0, 500)) : null,
    status,
    userRating: nextBoolean(0.3) ? nextInteger(0, 5) : null,
    personalTags: nextBoolean(0.3) ? createList(1, 2, () => pickItem(PERSONAL_TAGS)) : [],
    addedAt,
    lastOpenedAt,
    finishedAt: status === 'Finished' ? lastOpenedAt : null,
  };
}

/**
 * Generates stories of about 28 tags each, skewed as real ones are: a few tags are on most stories,
 * and about five on each story are on no other. The same arguments give the same stories.
 */
export function* generateStories(seed: number, storyCount: number): Generator<GeneratedStory> {
  const random = createSeededRandom(seed);
  for (let index = 0; index < storyCount; index += 1) {
    yield generateStory(random, index, storyCount);
  }
}
