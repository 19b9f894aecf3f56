/** Combining accents, whitespace and punctuation, in ASCII, Latin, Arabic and CJK ranges. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\0-/:-@[-`{-\u00bf\u060c\u061b\u061f\u2000-\u206f\u3000-\u3004\u3008-\u303f\ufeff\uff01-\uff0f\uff1a-\uff20\uff5b-\uff65]+/g;

export const SENTENCE_END = /[.!?。！？\n]/;

/** The number of source characters between two recorded offsets. */
const BLOCK_LENGTH = 1024;

/** A text after `normalizeText`, with the offsets that lead back to its `source`. */
export interface NormalizedText {
  source: string;
  text: string;
  /** The offset in `text` at which each block of `source` starts. */
  blockOffsets: number[];
}

/** Removes the differences in case, punctuation and spacing. */
export function normalizeText(text: string): string {
  return text.toLowerCase().replace(IGNORED_CHARACTERS, '');
}

export function createNormalizedText(source: string): NormalizedText {
  const blocks: string[] = [];
  const blockOffsets: number[] = [];
  let length = 0;
  for (let start = 0; start < source.length; start += BLOCK_LENGTH) {
    const block = normalizeText(source.slice(start, start + BLOCK_LENGTH));
    blocks.push(block);
    blockOffsets.push(length);
    length += block.length;
  }
  return { source, text: blocks.join(''), blockOffsets };
}

/** Returns the offset in `source` of the character at `offset` in `text`. */
export function getSourceOffset({ source, blockOffsets }: NormalizedText, offset: number): number {
  const blockIndex = blockOffsets.filter((blockOffset) => blockOffset <= offset).length - 1;
  let remainingCount = offset - (blockOffsets[blockIndex] ?? 0);
  let sourceOffset = blockIndex * BLOCK_LENGTH;

  for (let step = BLOCK_LENGTH / 2; step >= 1; step /= 2) {
    const skippedCount = normalizeText(source.slice(sourceOffset, sourceOffset + step)).length;
    if (skippedCount > remainingCount) continue;
    sourceOffset += step;
    remainingCount -= skippedCount;
  }
  return sourceOffset;
}
