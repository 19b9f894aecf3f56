import { createNormalizedText, type NormalizedText } from './normalized-text';

const GRAM_LENGTH = 10;
const SAMPLE_INTERVAL = 11;
/** Wherever a substring of this length starts, it contains a whole sampled n-gram. */
export const MIN_INDEXED_LENGTH = GRAM_LENGTH + SAMPLE_INTERVAL - 1;
const BUCKET_COUNT = 2 ** 16;
const HASH_BASE = 31;
const NO_SAMPLE = -1;

/**
 * Normalised chapters, with a hash table of the n-grams that start at each multiple of
 * `SAMPLE_INTERVAL`. A `Map` of the n-grams takes as long to build as the scans that it saves.
 */
export interface IndexedStory {
  chapters: NormalizedText[];
  /** The latest sample of each hash, which heads a list linked by `samples.predecessors`. */
  buckets: Int32Array;
  samples: { chapterIndexes: number[]; offsets: number[]; predecessors: number[] };
}

/** Hashes every third character of the n-gram at `offset`. */
function hashGram(text: string, offset: number): number {
  let hash = text.charCodeAt(offset);
  hash = hash * HASH_BASE + text.charCodeAt(offset + 3);
  hash = hash * HASH_BASE + text.charCodeAt(offset + 6);
  hash = hash * HASH_BASE + text.charCodeAt(offset + 9);
  return hash % BUCKET_COUNT;
}

export function createIndexedStory(): IndexedStory {
  return {
    chapters: [],
    buckets: new Int32Array(BUCKET_COUNT).fill(NO_SAMPLE),
    samples: { chapterIndexes: [], offsets: [], predecessors: [] },
  };
}

export function appendChapter({ chapters, buckets, samples }: IndexedStory, source: string): void {
  const chapter = createNormalizedText(source);
  const { text } = chapter;
  const { chapterIndexes, offsets, predecessors } = samples;
  for (let offset = 0; offset + GRAM_LENGTH <= text.length; offset += SAMPLE_INTERVAL) {
    const hash = hashGram(text, offset);
    predecessors.push(buckets[hash] ?? NO_SAMPLE);
    buckets[hash] = offsets.length;
    offsets.push(offset);
    chapterIndexes.push(chapters.length);
  }
  chapters.push(chapter);
}

/** Lists the indexes of the chapters whose normalised text has `substring`. An index can repeat. */
export function listContainingChapters(
  { chapters, buckets, samples }: IndexedStory,
  substring: string,
): number[] {
  if (substring.length < MIN_INDEXED_LENGTH) {
    return chapters.flatMap(({ text }, index) => (text.includes(substring) ? index : []));
  }
  const chapterIndexes: number[] = [];
  for (let shift = 0; shift < SAMPLE_INTERVAL; shift += 1) {
    let sample = buckets[hashGram(substring, shift)] ?? NO_SAMPLE;
    while (sample !== NO_SAMPLE) {
      const chapterIndex = samples.chapterIndexes[sample] ?? 0;
      const start = (samples.offsets[sample] ?? 0) - shift;
      if (chapters[chapterIndex]?.text.startsWith(substring, start)) {
        chapterIndexes.push(chapterIndex);
      }
      sample = samples.predecessors[sample] ?? NO_SAMPLE;
    }
  }
  return chapterIndexes;
}
