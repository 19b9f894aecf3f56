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

/** By code unit: 1 if `normalizeText` keeps it, -1 if it removes it, and 0 until it first occurs. */
const codeUnitStates = new Int8Array(0x10000);

/**
 * Returns the FNV-1a hash of `normalizeText(passage)`, or `null` if that is too short. Building that
 * string would take longer than hashing it.
 */
function hashPassage(passage: string): number | null {
  const { imul } = Math;
  const text = passage.toLowerCase();
  const { length } = text;
  let hash = FNV_OFFSET_BASIS;
  let normalizedLength = length;
  for (let index = 0; index < length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    const state = (codeUnitStates[codeUnit] ||= normalizeText(text.charAt(index)) === '' ? -1 : 1);
    if (state === 1) hash = imul(hash ^ codeUnit, FNV_PRIME);
    else normalizedLength -= 1;
  }
  return normalizedLength < MIN_PASSAGE_LENGTH ? null : hash;
}

/** Only the edges of a passage are hashed, so an edit in its middle leaves the hash unchanged. */
function getEdges(passage: string): string {
  if (passage.length <= 2 * EDGE_LENGTH) return passage;
  return passage.slice(0, EDGE_LENGTH) + passage.slice(-EDGE_LENGTH);
}

export function createTextSketch(text: string): TextSketch {
  const hashes = [...text.slice(0, OPENING_LENGTH).split(SENTENCE_END), ...text.split('\n')]
    .map((passage) => hashPassage(getEdges(passage)))
    .filter((hash) => hash !== null);
  const sketch = new Set<number>();
  for (const hash of new Int32Array(hashes).sort()) {
    if (sketch.add(hash).size === SKETCH_SIZE) break;
  }
  return [...sketch];
}

/** Estimates the fraction of the longer text's passages that the other text has too. */
export function estimateSimilarity(left: TextSketch, right: TextSketch): number {
  const maxHash = Math.min(left[SKETCH_SIZE - 1] ?? Infinity, right[SKETCH_SIZE - 1] ?? Infinity);
  const leftSample = left.filter((hash) => hash <= maxHash);
  const rightSample = right.filter((hash) => hash <= maxHash);
  const sharedCount = leftSample.filter((hash) => rightSample.includes(hash)).length;
  return sharedCount / Math.max(leftSample.length, rightSample.length, 1);
}
