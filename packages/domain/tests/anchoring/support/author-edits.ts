import { isWord } from './tracked-story';

/** Each edit changes `story` in place. `createParagraphs(count)` returns new text. */

const listTokens = (story) => story.flat(2);
const pickIndex = (random, items) => random.nextInteger(0, items.length - 1);

/** Swaps, drops or doubles a letter, or replaces a Chinese character with another. */
function respellWord(random, word) {
  if (/\p{Script=Han}/u.test(word)) return String.fromCharCode(word.charCodeAt(0) + 1);
  if (word.length < 3) return word;
  const index = random.nextInteger(1, word.length - 2);
  const [letter, nextLetter] = word.slice(index);
  const replacement = random.pickItem([
    nextLetter + letter,
    nextLetter,
    letter + letter + nextLetter,
  ]);
  return word.slice(0, index) + replacement + word.slice(index + 2);
}

function repeatPerParagraphs(story, paragraphCount, edit) {
  const editCount = Math.ceil(story.flat().length / paragraphCount);
  for (let count = 0; count < editCount; count += 1) edit();
}

function removeParagraphs(random, story) {
  const paragraphs = random.pickItem(story);
  return paragraphs.splice(pickIndex(random, paragraphs), random.nextInteger(1, 3));
}

function addParagraphs(random, story, addedParagraphs) {
  const paragraphs = random.pickItem(story);
  paragraphs.splice(random.nextInteger(0, paragraphs.length), 0, ...addedParagraphs);
}

export const AUTHOR_EDITS = {
  fixTyposInsideAndAroundQuotes({ random, story, passages }) {
    const words = listTokens(story).filter(isWord);
    for (const passage of passages.filter(() => random.nextBoolean(0.6))) {
      const insideIndex = words.indexOf(random.pickItem(passage.filter(isWord)));
      const word = words[insideIndex + random.pickItem([0, 0, -3, -1, 1, 3])];
      if (word) word.text = respellWord(random, word.text);
    }
  },
  curlQuotes({ story }) {
    for (const paragraph of story.flat()) {
      paragraph.forEach((token, index) => {
        const isOpening = index === 0 || paragraph[index - 1].text === ' ';
        if (token.text === '"') token.text = isOpening ? '“' : '”';
        if (token.text === "'") token.text = isOpening ? '‘' : '’';
      });
    }
  },
  changeSpacing({ random, story }) {
    const spacing = random.pickItem(['', '  ', '\u00a0']);
    listTokens(story).forEach((token, index, tokens) => {
      if (token.text === ' ' && /[.!?]/.test(tokens[index - 1]?.text)) token.text = spacing;
      if (token.text === '，') token.text = ', ';
    });
  },
  insertParagraphs({ random, story, createParagraphs }) {
    repeatPerParagraphs(story, 25, () =>
      addParagraphs(random, story, createParagraphs(random.nextInteger(1, 3))),
    );
  },
  moveParagraphs({ random, story }) {
    repeatPerParagraphs(story, 60, () =>
      addParagraphs(random, story, removeParagraphs(random, story)),
    );
  },
  splitParagraphs({ random, story }) {
    repeatPerParagraphs(story, 15, () => {
      const paragraphs = random.pickItem(story);
      const index = pickIndex(random, paragraphs);
      const tokens = paragraphs[index] ?? [];
      const splitIndex = tokens.findIndex((token) => /[.。]/.test(token.text)) + 1;
      if (splitIndex === 0 || !tokens.slice(splitIndex).some(isWord)) return;
      if (tokens[splitIndex].text.trim() === '') tokens[splitIndex].text = '';
      else if (!isWord(tokens[splitIndex])) return;
      paragraphs.splice(index, 1, tokens.slice(0, splitIndex), tokens.slice(splitIndex));
    });
  },
  mergeParagraphs({ random, story }) {
    repeatPerParagraphs(story, 15, () => {
      const paragraphs = random.pickItem(story);
      const index = pickIndex(random, paragraphs);
      paragraphs.splice(index, 2, paragraphs.slice(index, index + 2).flat());
    });
  },
  deleteParagraphs({ random, story }) {
    repeatPerParagraphs(story, 20, () => removeParagraphs(random, story));
  },
  insertChapter({ random, story, createParagraphs }) {
    story.splice(pickIndex(random, story), 0, createParagraphs(30));
  },
  moveChapter({ random, story }) {
    const [chapter] = story.splice(pickIndex(random, story), 1);
    story.splice(random.nextInteger(0, story.length), 0, chapter);
  },
  splitChapter({ random, story }) {
    const index = pickIndex(random, story);
    story.splice(index + 1, 0, story[index].splice(Math.floor(story[index].length / 2)));
  },
  mergeChapters({ random, story }) {
    const index = pickIndex(random, story);
    story.splice(index, 2, story.slice(index, index + 2).flat());
  },
  deleteChapter({ random, story }) {
    story.splice(pickIndex(random, story), 1);
  },
  replaceName({ story, renamedTokens }) {
    for (const token of listTokens(story)) token.text = renamedTokens.get(token.text) ?? token.text;
  },
};
