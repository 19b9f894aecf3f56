import { expect, test } from 'vitest';

import { createSeededRandom } from '../../dev/seeded-random';
import {
  appendChapter,
  createIndexedStory,
  listContainingChapters,
  MIN_INDEXED_LENGTH,
} from '../../src/anchoring/indexed-story';

const random = createSeededRandom(1);
const generateText = (length) =>
  Array.from({ length }, () => random.pickItem([...'abcé雨'])).join('');
const SHARED_TEXT = generateText(40);
const CHAPTER_TEXTS = [generateText(57) + SHARED_TEXT, '', SHARED_TEXT + generateText(64)];

test.each([MIN_INDEXED_LENGTH - 1, MIN_INDEXED_LENGTH, MIN_INDEXED_LENGTH + 9])(
  'the index agrees with a scan on every substring of length %i',
  (length) => {
    const story = createIndexedStory();
    for (const text of CHAPTER_TEXTS) appendChapter(story, text);
    const storyText = CHAPTER_TEXTS.join('');

    for (let start = 0; start + length <= storyText.length; start += 1) {
      const substring = storyText.slice(start, start + length);
      const expectedIndexes = CHAPTER_TEXTS.flatMap((text, index) =>
        text.includes(substring) ? index : [],
      );
      expect(new Set(listContainingChapters(story, substring))).toEqual(new Set(expectedIndexes));
    }
  },
);
