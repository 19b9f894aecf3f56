import { createSeededRandom, type SeededRandom } from '@tuckleaf/domain/dev/seeded-random';

import {
  ADJECTIVES,
  ADVERBS,
  CONJUNCTIONS,
  GIVEN_NAMES,
  NOUNS,
  PREPOSITIONS,
  SPEECH_VERBS,
  VERBS,
} from './vocabulary';

export interface ChapterSource {
  /** Without one, the heading is only "Chapter N". */
  title?: string;
  html: string;
  /** HTML. */
  notes?: string;
  /** HTML. */
  endNotes?: string;
}

interface ChapterOptions {
  seed: number;
  wordCount: number;
  chapterCount: number;
}

const CHAPTER_SEED_STEP = 104_729;

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function generateTitle(random: SeededRandom): string {
  return `The ${capitalizeText(random.pickItem(ADJECTIVES))} ${capitalizeText(random.pickItem(NOUNS))}`;
}

function generateNounPhrase(random: SeededRandom): string[] {
  const words = [random.pickItem(['the', 'the', 'that', 'her', 'his', 'their', 'somebody’s'])];
  if (random.nextBoolean()) words.push(random.pickItem(ADJECTIVES));
  return [...words, random.pickItem(NOUNS)];
}

function generateClause(random: SeededRandom): string[] {
  const words = [random.pickItem(random.nextBoolean(0.7) ? GIVEN_NAMES : ['she', 'he', 'they'])];
  if (random.nextBoolean(0.3)) words.push(random.pickItem(ADVERBS));
  words.push(random.pickItem(VERBS), ...generateNounPhrase(random));
  if (random.nextBoolean()) {
    words.push(random.pickItem(PREPOSITIONS), ...generateNounPhrase(random));
  }
  return words;
}

/** Returns a sentence of at most `maxWordCount` words. */
function generateSentence(random: SeededRandom, maxWordCount: number) {
  const clauses = generateClause(random);
  if (random.nextBoolean(0.4)) {
    clauses.push(random.pickItem(CONJUNCTIONS), ...generateClause(random));
  }
  const words = clauses.slice(0, maxWordCount);
  const text = capitalizeText(words.join(' '));
  if (words.length + 2 > maxWordCount || random.nextBoolean(0.7)) {
    return { text: `${text}.`, wordCount: words.length };
  }
  const attribution = `${random.pickItem(GIVEN_NAMES)} ${random.pickItem(SPEECH_VERBS)}`;
  return { text: `“${text},” ${attribution}.`, wordCount: words.length + 2 };
}

/** Returns paragraphs of plain text that have exactly `wordCount` words in total. */
export function generateParagraphs(random: SeededRandom, wordCount: number): string[] {
  const paragraphs: string[] = [];
  for (let remainingCount = wordCount; remainingCount > 0;) {
    const sentences: string[] = [];
    const sentenceCount = random.nextInteger(1, 5);
    while (sentences.length < sentenceCount && remainingCount > 0) {
      const sentence = generateSentence(random, remainingCount);
      sentences.push(sentence.text);
      remainingCount -= sentence.wordCount;
    }
    paragraphs.push(sentences.join(' '));
  }
  return paragraphs;
}

function formatParagraph(random: SeededRandom, text: string): string {
  const html = random.nextBoolean(0.2)
    ? text.replace(/ (\w+) /, ' <em class="calibre8">$1</em> ')
    : text;
  const sceneBreak = random.nextBoolean(0.02) ? '<hr class="calibre9"/>' : '';
  return `<p class="calibre7">${html}</p>${sceneBreak}`;
}

/** A chapter depends only on `seed`, its index and its word count, so a story can be extended. */
export function generateChapters({ seed, wordCount, chapterCount }: ChapterOptions) {
  const firstSeed = createSeededRandom(seed).nextInteger(0, 2 ** 30);
  return Array.from({ length: chapterCount }, (_, chapterIndex) => {
    const random = createSeededRandom(firstSeed + chapterIndex * CHAPTER_SEED_STEP);
    const extraWordCount = chapterIndex < wordCount % chapterCount ? 1 : 0;
    const title = generateTitle(random);
    const paragraphs = generateParagraphs(
      random,
      Math.floor(wordCount / chapterCount) + extraWordCount,
    );
    return { title, html: paragraphs.map((text) => formatParagraph(random, text)).join('') };
  });
}
