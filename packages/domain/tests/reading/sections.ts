const createSection = (kind, chapterIndex, textLength, words) => ({
  kind,
  title: '',
  chapterIndex,
  textLength,
  words,
});

/** A preface, chapters of 1,000 and 3,000 words with equal text lengths, and an afterword. */
export const SECTIONS = [
  createSection('front', null, 400, 80),
  createSection('chapter', 0, 10_000, 1_000),
  createSection('chapter', 1, 10_000, 3_000),
  createSection('back', null, 200, 40),
];
