import { createTimeSlicer, type TimeSlicer } from '../time-slicer';
import { createReplacement, diffWords, type DiffPart } from './diff-words';
import { pairPassages, type PassagePair } from './pair-passages';

/** One changed paragraph, or a run of unchanged ones. */
export type DiffBlock =
  | { kind: 'added' | 'removed' | 'edited'; parts: DiffPart[] }
  | { kind: 'unchanged'; paragraphCount: number };

const SENTENCE = /[^.!?。！？]+[.!?。！？]*|[.!?。！？]+/g;
/** A longer passage cannot be split into words within one time slice. */
const MAX_PASSAGE_LENGTH = 10_000;

/** Returns `null` if the pair is too long or too different for one time slice. */
function diffPair([fromText, toText]: PassagePair): DiffPart[] | null {
  if (fromText === toText) return [{ kind: 'same', text: toText }];
  if (fromText === '' || toText === '') return createReplacement(fromText, toText);
  return Math.max(fromText.length, toText.length) > MAX_PASSAGE_LENGTH
    ? null
    : diffWords(fromText, toText);
}

async function diffSentences([fromText, toText]: PassagePair, slicer: TimeSlicer) {
  const pairs = await pairPassages(
    fromText.match(SENTENCE) ?? [],
    toText.match(SENTENCE) ?? [],
    slicer,
  );
  const parts: DiffPart[] = [];
  for (const pair of pairs) {
    for (const part of diffPair(pair) ?? createReplacement(...pair)) {
      const lastPart = parts.at(-1);
      if (lastPart?.kind === part.kind) lastPart.text += part.text;
      else parts.push(part);
    }
    await slicer.yieldIfExpired();
  }
  return parts;
}

function getChangeKind([fromText, toText]: PassagePair) {
  if (fromText === '') return 'added';
  return toText === '' ? 'removed' : 'edited';
}

/** Also straightens quotation marks: an editor that curls them all would hide the real edits. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/[“”]/g, '"')
    .replace(/[‘’]/g, "'")
    .split('\n')
    .filter((line) => line !== '');
}

/** Compares two texts of a chapter word by word, in time slices. */
export async function diffChapterTexts(
  fromText: string,
  toText: string,
  slicer = createTimeSlicer(),
): Promise<DiffBlock[]> {
  const blocks: DiffBlock[] = [];

  for (const pair of await pairPassages(
    splitParagraphs(fromText),
    splitParagraphs(toText),
    slicer,
  )) {
    const lastBlock = blocks.at(-1);
    if (pair[0] !== pair[1]) {
      blocks.push({
        kind: getChangeKind(pair),
        parts: diffPair(pair) ?? (await diffSentences(pair, slicer)),
      });
    } else if (lastBlock?.kind === 'unchanged') {
      lastBlock.paragraphCount += 1;
    } else {
      blocks.push({ kind: 'unchanged', paragraphCount: 1 });
    }
    await slicer.yieldIfExpired();
  }
  return blocks;
}
