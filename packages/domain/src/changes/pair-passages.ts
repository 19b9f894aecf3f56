import { diffArrays } from 'diff';

import { normalizeText } from '../anchoring/normalized-text';
import type { TimeSlicer } from '../time-slicer';
import { MAX_EDIT_COUNT, splitWords } from './diff-words';

/** A paragraph or sentence in both versions. One side is `''` if it was added or removed. */
export type PassagePair = [fromText: string, toText: string];

/** How many added or removed passages in a row are skipped in search of an edited one. */
const MAX_LOOKAHEAD = 6;
const MIN_SHARED_WORD_FRACTION = 0.5;
/** The start of a very long passage is enough to recognise it. */
const COMPARED_LENGTH = 1000;

/** Maps the normalised text of each passage that occurs only once to its index. */
async function indexUniquePassages(passages: string[], slicer: TimeSlicer) {
  const indexes = new Map<string, number>();
  const repeatedKeys: string[] = [];
  for (const [index, passage] of passages.entries()) {
    const key = normalizeText(passage.slice(0, COMPARED_LENGTH));
    if (indexes.has(key)) repeatedKeys.push(key);
    indexes.set(key, index);
    if (slicer.isExpired()) await slicer.yieldIfExpired();
  }
  for (const key of repeatedKeys) indexes.delete(key);
  return indexes;
}

/** Lists the index pairs of the passages that both versions have once and in the same order. */
async function listCommonIndexes(from: string[], to: string[], slicer: TimeSlicer) {
  const fromIndexes = await indexUniquePassages(from, slicer);
  const toIndexes = await indexUniquePassages(to, slicer);
  const inFromOrder = [...fromIndexes].flatMap(([key, fromIndex]) => {
    const toIndex = toIndexes.get(key);
    return toIndex === undefined ? [] : { fromIndex, toIndex };
  });
  const inToOrder = [...inFromOrder].sort((left, right) => left.toIndex - right.toIndex);
  await slicer.yieldIfExpired();
  const changes = diffArrays(inFromOrder, inToOrder, { maxEditLength: MAX_EDIT_COUNT }) ?? [];
  return changes.flatMap(({ added, removed, value }) => (added || removed ? [] : value));
}

function createSimilarityTest(): (fromText?: string, toText?: string) => boolean {
  const wordSets = new Map<string, Set<string>>();
  function getWords(text: string): Set<string> {
    const words =
      wordSets.get(text) ?? new Set(splitWords(text.slice(0, COMPARED_LENGTH).toLowerCase()));
    wordSets.set(text, words);
    return words;
  }

  return (fromText, toText) => {
    if (fromText === undefined || toText === undefined) return false;
    const fromWords = getWords(fromText);
    const toWords = getWords(toText);
    const sharedCount = [...fromWords].filter((word) => toWords.has(word)).length;
    return 2 * sharedCount >= (fromWords.size + toWords.size) * MIN_SHARED_WORD_FRACTION;
  };
}

/** Pairs the passages between two common ones by the words that they share. */
async function pairEditedPassages(from: string[], to: string[], slicer: TimeSlicer) {
  const isSimilar = createSimilarityTest();
  const pairs: PassagePair[] = [];
  let fromIndex = 0;
  let toIndex = 0;

  while (fromIndex < from.length || toIndex < to.length) {
    const fromText = from[fromIndex];
    const toText = to[toIndex];
    const listNext = (passages: string[], index: number) =>
      passages.slice(index + 1, index + 1 + MAX_LOOKAHEAD);
    if (isSimilar(fromText, toText)) {
      pairs.push([fromText ?? '', toText ?? '']);
      fromIndex += 1;
      toIndex += 1;
    } else {
      const isFromAhead = listNext(to, toIndex).some((text) => isSimilar(fromText, text));
      const isToAhead =
        !isFromAhead && listNext(from, fromIndex).some((text) => isSimilar(text, toText));
      if (fromText !== undefined && !isFromAhead) {
        pairs.push([fromText, '']);
        fromIndex += 1;
      }
      if (toText !== undefined && !isToAhead) {
        pairs.push(['', toText]);
        toIndex += 1;
      }
    }
    await slicer.yieldIfExpired();
  }
  return pairs;
}

/**
 * Pairs each passage with its counterpart, in linear time even if every passage differs. Both
 * lists keep their order, so a moved passage is removed and added.
 */
export async function pairPassages(
  from: string[],
  to: string[],
  slicer: TimeSlicer,
): Promise<PassagePair[]> {
  const commonIndexes = await listCommonIndexes(from, to, slicer);
  const groups: PassagePair[][] = [];
  let fromStart = 0;
  let toStart = 0;

  for (const { fromIndex, toIndex } of commonIndexes) {
    groups.push(
      await pairEditedPassages(
        from.slice(fromStart, fromIndex),
        to.slice(toStart, toIndex),
        slicer,
      ),
      [[from[fromIndex] ?? '', to[toIndex] ?? '']],
    );
    fromStart = fromIndex + 1;
    toStart = toIndex + 1;
    await slicer.yieldIfExpired();
  }
  groups.push(await pairEditedPassages(from.slice(fromStart), to.slice(toStart), slicer));
  return groups.flat();
}
