import { findSentenceBoundaries } from './sentence-boundaries';
import { hasWords, isSceneBreak } from './spoken-text';

/** UTF-16 offsets into a chapter's text. */
export interface SentenceRange {
  startOffset: number;
  endOffset: number;
}

/** A longer sentence is divided. Android's engines refuse more than 4,000 characters. */
export const MAX_SENTENCE_LENGTH = 400;

/** Each matches up to the last point of its kind at which a long sentence can be divided. */
const DIVISION_PATTERNS = [/^.+(?:[,;:]\s|[，、；—])/, /^.+\s/, /^.*[^\ud800-\udbff]/];

function getFirstPartLength(sentence: string): number {
  if (sentence.length <= MAX_SENTENCE_LENGTH) return sentence.length;
  const prefix = sentence.slice(0, MAX_SENTENCE_LENGTH);
  for (const pattern of DIVISION_PATTERNS) {
    const match = pattern.exec(prefix);
    if (match) return match[0].length;
  }
  return prefix.length;
}

/** Splits the paragraph of `text` from `paragraphStart` to `paragraphEnd`. */
function splitParagraph(
  text: string,
  paragraphStart: number,
  paragraphEnd: number,
): SentenceRange[] {
  const paragraph = text.slice(paragraphStart, paragraphEnd);
  if (isSceneBreak(paragraph)) return [];

  const sentences: SentenceRange[] = [];
  let offset = 0;
  for (const boundary of findSentenceBoundaries(paragraph)) {
    while (offset < boundary) {
      const part = paragraph.slice(
        offset,
        offset + getFirstPartLength(paragraph.slice(offset, boundary)),
      );
      const endOffset = paragraphStart + offset + part.trimEnd().length;
      if (hasWords(part)) {
        sentences.push({ startOffset: endOffset - part.trim().length, endOffset });
      }
      offset += part.length;
    }
  }
  return sentences;
}

function findParagraphStart(text: string, offset: number): number {
  return offset === 0 ? 0 : text.lastIndexOf('\n', offset - 1) + 1;
}

function findParagraphEnd(text: string, offset: number): number {
  const lineFeedIndex = text.indexOf('\n', offset);
  return lineFeedIndex < 0 ? text.length : lineFeedIndex;
}

/**
 * Returns the sentence that contains `offset`, or else the next one. It splits only the paragraphs
 * that it visits, so its cost does not depend on the length of `text`.
 */
export function findSentenceFrom(text: string, offset: number): SentenceRange | null {
  for (let start = findParagraphStart(text, offset); start < text.length;) {
    const end = findParagraphEnd(text, start);
    const sentence = splitParagraph(text, start, end).find((range) => range.endOffset > offset);
    if (sentence) return sentence;
    start = end + 1;
  }
  return null;
}

/** Returns the last sentence that ends at or before `offset`. */
export function findSentenceBefore(text: string, offset: number): SentenceRange | null {
  for (let end = findParagraphEnd(text, offset); end > 0;) {
    const start = findParagraphStart(text, end);
    const sentence = splitParagraph(text, start, end)
      .filter((range) => range.endOffset <= offset)
      .at(-1);
    if (sentence) return sentence;
    end = start - 1;
  }
  return null;
}
