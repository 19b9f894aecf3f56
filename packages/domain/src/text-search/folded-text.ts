import { foldSearchText, tokenizeSearchText } from '../filters/search-text';
import type { TimeSlicer } from '../time-slicer';

/** A code unit that belongs to the previous one: a Japanese voicing mark or a low surrogate. */
const CONTINUATION = /[\u3099-\u309a\udc00-\udfff\uff9e\uff9f]/;
const NON_ASCII_CHARACTER = new RegExp(`[\\u0080-\\uffff]${CONTINUATION.source}?`, 'g');

/** The number of source code units between two recorded offsets. */
const BLOCK_LENGTH = 128;

/** A text after `foldCharacters`, with the offsets that lead back to its `source`. */
interface FoldedText {
  source: string;
  text: string;
  /** The offset in `text` at which each block of `source` starts. */
  blockOffsets: number[];
}

const foldedForms = new Map<string, string>();

function computeFoldedForm(character: string): string {
  if (/\s/.test(character)) return ' ';
  if (/[´ʼ]/.test(character)) return "'";
  if (/\p{C}/u.test(character)) return '';
  if (/\p{P}/u.test(character)) return foldSearchText(character).replace(/[^ -~]/g, ' ');
  if (/\p{S}/u.test(character)) return ` ${foldSearchText(character)} `;
  return tokenizeSearchText(character);
}

function getFoldedForm(character: string): string {
  let foldedForm = foldedForms.get(character);
  if (foldedForm === undefined) {
    foldedForm = computeFoldedForm(character);
    foldedForms.set(character, foldedForm);
  }
  return foldedForm;
}

/**
 * Folds each character independently of its neighbours. In the result, only ASCII whitespace and
 * punctuation separate words, and each Chinese or Japanese character or emoji is a word.
 */
export function foldCharacters(text: string): string {
  return text.replace(NON_ASCII_CHARACTER, getFoldedForm).toLowerCase();
}

/** Returns `offset`, or the next offset if `offset` is inside a character. */
export function getCharacterBoundary(text: string, offset: number): number {
  return offset > 0 && CONTINUATION.test(text.charAt(offset)) ? offset + 1 : offset;
}

export async function foldText(source: string, slicer: TimeSlicer): Promise<FoldedText> {
  const blocks: string[] = [];
  const blockOffsets: number[] = [];
  let foldedLength = 0;
  let startOffset = 0;
  while (startOffset < source.length) {
    const endOffset = getCharacterBoundary(source, (blocks.length + 1) * BLOCK_LENGTH);
    const block = foldCharacters(source.slice(startOffset, endOffset));
    blocks.push(block);
    blockOffsets.push(foldedLength);
    foldedLength += block.length;
    startOffset = endOffset;
    if (slicer.isExpired()) await slicer.yieldIfExpired();
  }
  return { source, text: blocks.join(''), blockOffsets };
}

function findBlockIndex(blockOffsets: readonly number[], offset: number): number {
  let lowIndex = 0;
  let highIndex = blockOffsets.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if ((blockOffsets[middleIndex] ?? 0) <= offset) lowIndex = middleIndex;
    else highIndex = middleIndex - 1;
  }
  return lowIndex;
}

/** Maps `offset` in `text` to `source`. `rounding` applies inside one character's folded form. */
export function toSourceOffset(
  { source, blockOffsets }: FoldedText,
  offset: number,
  rounding: 'down' | 'up',
): number {
  const blockIndex = findBlockIndex(blockOffsets, offset);
  let remainingLength = offset - (blockOffsets[blockIndex] ?? 0);
  let sourceOffset = getCharacterBoundary(source, blockIndex * BLOCK_LENGTH);

  while (sourceOffset < source.length) {
    const isAscii = source.charCodeAt(sourceOffset) < 0x80;
    const nextOffset = isAscii ? sourceOffset + 1 : getCharacterBoundary(source, sourceOffset + 1);
    const length = isAscii ? 1 : getFoldedForm(source.slice(sourceOffset, nextOffset)).length;
    if (length > remainingLength) {
      return rounding === 'up' && remainingLength > 0 ? nextOffset : sourceOffset;
    }
    remainingLength -= length;
    sourceOffset = nextOffset;
  }
  return sourceOffset;
}
