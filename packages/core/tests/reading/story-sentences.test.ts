import { expect, it } from 'vitest';

import { createStorySentences } from '../../src/reading';

const TEXTS = ['Preface.', 'One. Two.', '* * *', 'Three.', 'Afterword.'];
const KINDS = ['front', 'chapter', 'chapter', 'chapter', 'back'];

const sentences = createStorySentences({
  sections: KINDS.map((kind, index) => ({
    kind,
    chapterIndex: kind === 'chapter' ? index - 1 : null,
    textLength: TEXTS[index].length,
  })),
  loadSection: async (sectionIndex) => ({ text: TEXTS[sectionIndex] }),
});

it('goes on past a chapter that has no words', async () => {
  expect(await sentences.findFrom({ chapterIndex: 0, textOffset: 9 })).toMatchObject({
    chapterIndex: 2,
    text: 'Three.',
    isFirstInChapter: true,
  });
});

it('goes back to the last sentence of an earlier chapter', async () => {
  expect(await sentences.findBefore({ chapterIndex: 2, textOffset: 0 })).toMatchObject({
    chapterIndex: 0,
    text: 'Two.',
    isFirstInChapter: false,
  });
});

it('enters neither the preface nor the afterword', async () => {
  expect(await sentences.findBefore({ chapterIndex: 0, textOffset: 0 })).toBeNull();
  expect(await sentences.findFrom({ chapterIndex: 2, textOffset: 6 })).toBeNull();
});
