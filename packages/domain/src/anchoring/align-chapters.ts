import { createTimeSlicer, type TimeSlicer } from '../time-slicer';
import { normalizeText } from './normalized-text';
import { estimateSimilarity, type TextSketch } from './text-sketch';

/** What identifies a chapter across versions without its text. */
export interface ChapterFingerprint {
  title: string;
  textHash: string;
  textSketch: TextSketch;
  words: number;
}

/** How one chapter relates to the previous version. */
export interface ChapterMatch {
  previousIndex: number | null;
  /** `heading` is a match by title or index, between texts that have nothing in common. */
  basis: 'hash' | 'similarity' | 'heading' | null;
  /** A reader of the previous version has not seen it. False for half of a split chapter. */
  isNew: boolean;
}

type IndexedChapter = ChapterFingerprint & { index: number };
type ChapterPair = [previous: IndexedChapter, next: IndexedChapter];
type RatedPair = { pair: ChapterPair; similarity: number };
/** The chapters whose sketch has each hash. */
type SketchIndex = Map<number, IndexedChapter[]>;

const MIN_SIMILARITY = 0.2;
/** A passage in more chapters than this is boilerplate, and identifies none of them. */
const MAX_CHAPTERS_PER_HASH = 8;
/** Unrelated text that is this many times longer has replaced a placeholder or an announcement. */
const PLACEHOLDER_GROWTH = 1.5;
/** The archive numbers headings by position, so the number changes when a chapter moves. */
const CHAPTER_NUMBER = /^\s*(chapter\s+[\d,]+|\d+\.)/i;

function getTitleKey(chapter: ChapterFingerprint): string {
  return normalizeText(chapter.title.replace(CHAPTER_NUMBER, ''));
}

function addToGroup<Key>(groups: Map<Key, IndexedChapter[]>, key: Key, chapter: IndexedChapter) {
  const group = groups.get(key);
  if (group) group.push(chapter);
  else groups.set(key, [chapter]);
}

/** Pairs the chapters that have the same non-empty key, in order where a key repeats. */
function pairByKey(
  previous: IndexedChapter[],
  next: IndexedChapter[],
  getKey: (chapter: IndexedChapter) => string,
): ChapterPair[] {
  const groups = new Map<string, IndexedChapter[]>();
  for (const chapter of previous) addToGroup(groups, getKey(chapter), chapter);
  groups.delete('');
  return next.flatMap((chapter): ChapterPair[] => {
    const counterpart = groups.get(getKey(chapter))?.shift();
    return counterpart ? [[counterpart, chapter]] : [];
  });
}

function indexSketch(sketchIndex: SketchIndex, chapter: IndexedChapter): void {
  for (const hash of chapter.textSketch) addToGroup(sketchIndex, hash, chapter);
}

/** Pairs `chapter` with each similar chapter of `sketchIndex`. */
function rateCounterparts(sketchIndex: SketchIndex, chapter: IndexedChapter): RatedPair[] {
  const candidates = chapter.textSketch
    .map((hash) => sketchIndex.get(hash) ?? [])
    .filter((group) => group.length <= MAX_CHAPTERS_PER_HASH);
  return [...new Set(candidates.flat())]
    .map((counterpart): RatedPair => ({
      pair: [counterpart, chapter],
      similarity: estimateSimilarity(counterpart.textSketch, chapter.textSketch),
    }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY);
}

function sortBySimilarity(ratedPairs: RatedPair[]): ChapterPair[] {
  return ratedPairs
    .sort((left, right) => right.similarity - left.similarity)
    .map(({ pair }) => pair);
}

/** Lists the pairs of similar chapters, most similar first. A chapter can be in several. */
async function listSimilarPairs(
  previous: IndexedChapter[],
  next: IndexedChapter[],
  slicer: TimeSlicer,
): Promise<ChapterPair[]> {
  const sketchIndex: SketchIndex = new Map();
  for (const chapter of previous) {
    indexSketch(sketchIndex, chapter);
    if (slicer.isExpired()) await slicer.yieldIfExpired();
  }
  const ratedPairs: RatedPair[] = [];
  for (const chapter of next) {
    ratedPairs.push(...rateCounterparts(sketchIndex, chapter));
    if (slicer.isExpired()) await slicer.yieldIfExpired();
  }
  return sortBySimilarity(ratedPairs);
}

function hasConflictingTitles(pair: ChapterPair): boolean {
  return pair.every((chapter) => getTitleKey(chapter) !== '');
}

/**
 * Matches chapters one to one by text hash, then by text similarity, then by title, then by their
 * index after the preceding match. Returns one entry for each of `nextChapters`, in time slices.
 */
export async function alignChapters(
  previousChapters: readonly ChapterFingerprint[],
  nextChapters: readonly ChapterFingerprint[],
  slicer = createTimeSlicer(),
): Promise<ChapterMatch[]> {
  const indexChapters = (chapters: readonly ChapterFingerprint[]) =>
    new Map(chapters.map((chapter, index) => [index, { ...chapter, index }]));
  const unmatchedPrevious = indexChapters(previousChapters);
  const unmatchedNext = indexChapters(nextChapters);
  const listUnmatched = (): [IndexedChapter[], IndexedChapter[]] => [
    [...unmatchedPrevious.values()],
    [...unmatchedNext.values()],
  ];
  const matches = new Map<number, ChapterMatch>();

  function matchPairs(basis: ChapterMatch['basis'], pairs: ChapterPair[]): void {
    for (const [previous, next] of pairs) {
      if (!unmatchedPrevious.has(previous.index) || !unmatchedNext.has(next.index)) continue;
      unmatchedPrevious.delete(previous.index);
      unmatchedNext.delete(next.index);
      const isNew = basis === 'heading' && next.words > previous.words * PLACEHOLDER_GROWTH;
      matches.set(next.index, { previousIndex: previous.index, basis, isNew });
    }
  }

  matchPairs(
    'hash',
    pairByKey(...listUnmatched(), (chapter) => chapter.textHash),
  );
  const similarPairs = await listSimilarPairs(...listUnmatched(), slicer);
  matchPairs('similarity', similarPairs);
  matchPairs('heading', pairByKey(...listUnmatched(), getTitleKey));
  for (const next of [...unmatchedNext.values()]) {
    const precedingIndex = matches.get(next.index - 1)?.previousIndex ?? next.index - 1;
    const previous = unmatchedPrevious.get(precedingIndex + 1);
    if (previous && !hasConflictingTitles([previous, next])) {
      matchPairs('heading', [[previous, next]]);
    }
  }

  const similarIndexes = new Set(similarPairs.map(([, next]) => next.index));
  return nextChapters.map(
    (_, index) =>
      matches.get(index) ?? {
        previousIndex: null,
        basis: null,
        isNew: !similarIndexes.has(index),
      },
  );
}

/** Returns a function that finds the one of `chapters` with the same or the most similar text. */
export function createChapterFinder<Chapter extends ChapterFingerprint>(
  chapters: readonly Chapter[],
): (fingerprint: ChapterFingerprint) => Chapter | undefined {
  const sketchIndex: SketchIndex = new Map();
  return (fingerprint) => {
    const identicalChapter = chapters.find((chapter) => chapter.textHash === fingerprint.textHash);
    if (identicalChapter) return identicalChapter;
    if (sketchIndex.size === 0) {
      chapters.forEach((chapter, index) => indexSketch(sketchIndex, { ...chapter, index }));
    }
    const [pair] = sortBySimilarity(rateCounterparts(sketchIndex, { ...fingerprint, index: 0 }));
    return pair && chapters[pair[0].index];
  };
}
