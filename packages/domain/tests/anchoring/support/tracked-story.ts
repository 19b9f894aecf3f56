import { extractQuote } from '../../../src/reading';

/**
 * A story is chapters of paragraphs of tokens. Edits change and move the token objects, so the true
 * location of a passage is known without searching for it.
 */
const TOKEN = /\p{Script=Han}|[\p{L}\p{N}]+|[^]/gu;

export const isWord = (token) => /[\p{L}\p{N}]/u.test(token.text);

export function createParagraph(text) {
  return (text.match(TOKEN) ?? []).map((tokenText) => ({ text: tokenText }));
}

/** Returns the chapter texts, and the range of each token in them. */
export function renderStory(story) {
  const ranges = new Map();
  const chapterTexts = story.map((paragraphs, chapterIndex) => {
    let text = '';
    for (const paragraph of paragraphs) {
      if (text !== '') text += '\n';
      for (const token of paragraph) {
        const startOffset = text.length;
        text += token.text;
        ranges.set(token, { chapterIndex, startOffset, endOffset: text.length, rank: ranges.size });
      }
    }
    return text;
  });
  return { chapterTexts, ranges };
}

function pickWords(random, paragraph, wordCount) {
  const words = paragraph.filter(isWord);
  const firstIndex = random.nextInteger(0, Math.max(0, words.length - wordCount));
  const lastWord = words[Math.min(firstIndex + wordCount, words.length) - 1];
  return paragraph.slice(paragraph.indexOf(words[firstIndex]), paragraph.indexOf(lastWord) + 1);
}

/** Picks one word, a phrase, a short line, a paragraph or several paragraphs. */
export function pickPassage(random, story) {
  const paragraphs = random.pickItem(story);
  const proseParagraphs = paragraphs.filter((paragraph) => paragraph.some(isWord));
  const paragraph = random.pickItem(proseParagraphs);
  const index = paragraphs.indexOf(paragraph);
  const shortLines = proseParagraphs.filter((tokens) => tokens.length < 14);

  return random.pickItem([
    () => pickWords(random, paragraph, 1),
    () => pickWords(random, paragraph, random.nextInteger(2, 6)),
    () => pickWords(random, paragraph, random.nextInteger(7, 25)),
    () => random.pickItem(shortLines.length > 0 ? shortLines : [paragraph]),
    () => paragraph,
    () => paragraphs.slice(index, index + random.nextInteger(2, 4)).flat(),
  ])();
}

export function createQuery({ chapterTexts, ranges }, tokens) {
  const { chapterIndex, startOffset } = ranges.get(tokens[0]);
  const { endOffset } = ranges.get(tokens.at(-1));
  return { chapterIndex, ...extractQuote(chapterTexts[chapterIndex], startOffset, endOffset) };
}

/** Returns the range of a passage whose tokens are all still adjacent in one chapter, else `null`. */
export function findSurvivingRange({ ranges }, tokens) {
  const first = ranges.get(tokens[0]);
  const isIntact = tokens.every((token, index) => {
    const range = ranges.get(token);
    return range && range.rank === first.rank + index && range.chapterIndex === first.chapterIndex;
  });
  return isIntact ? { ...first, endOffset: ranges.get(tokens.at(-1)).endOffset } : null;
}

export function isOverlapping(left, right) {
  return (
    left.chapterIndex === right?.chapterIndex &&
    left.startOffset < right.endOffset &&
    right.startOffset < left.endOffset
  );
}
