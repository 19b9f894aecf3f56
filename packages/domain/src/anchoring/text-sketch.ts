import { normalizeText, SENTENCE_END } from './normalized-text';

/** The smallest hashes of a text's passages in ascending order: a bottom-k MinHash sketch. */
export type TextSketch = number[];

// Sketches are stored, so other values here would make new ones incomparable with old ones.
const SKETCH_SIZE = 32;
const EDGE_LENGTH = 24;
/** The opening is also split into sentences, so that a text of few paragraphs has enough hashes. */
const OPENING_LENGTH = 1000;
/** Shorter passages, such as scene breaks and "I know.", occur in unrelated chapters too. */
const MIN_PASSAGE_LENGTH = 8;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function hashPassage(passage: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < passage.length; index += 1) {
    hash = Math.imul(hash ^ passage.charCodeAt(index), FNV_PRIME);
  }
  return hash;
}

/** Only the edges of a passage are hashed, so an edit in its middle leaves the hash unchanged. */
function getEdges(passage: string): string {
  if (passage.length <= 2 * EDGE_LENGTH) return passage;
  return passage.slice(0, EDGE_LENGTH) + passage.slice(-EDGE_LENGTH);
}

export function createTextSketch(text: string): TextSketch {
  const hashes = [...text.slice(0, OPENING_LENGTH).split(SENTENCE_END), ...text.split('\n')]
    .map((passage) => normalizeText(getEdges(passage)))
    .filter((passage) => passage.length >= MIN_PASSAGE_LENGTH)
    .map(hashPassage);
  return Array.from(Int32Array.from(new Set(hashes)).sort().subarray(0, SKETCH_SIZE));
}

/** Estimates the fraction of the longer text's passages that the other text has too. */
export function estimateSimilarity(left: TextSketch, right: TextSketch): number {
  const maxHash = Math.min(left[SKETCH_SIZE - 1] ?? Infinity, right[SKETCH_SIZE - 1] ?? Infinity);
  const leftSample = left.filter((hash) => hash <= maxHash);
  const rightSample = right.filter((hash) => hash <= maxHash);
  const sharedCount = leftSample.filter((hash) => rightSample.includes(hash)).length;
  return sharedCount / Math.max(leftSample.length, rightSample.length, 1);
}
