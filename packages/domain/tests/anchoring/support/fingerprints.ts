import { createSeededRandom } from '../../../dev/seeded-random';
import { createTextSketch } from '../../../src';
import { createEnglishProse } from './prose';

export function writeChapterText(seed, paragraphCount = 60) {
  const { writeParagraph } = createEnglishProse(createSeededRandom(seed));
  return Array.from({ length: paragraphCount }, writeParagraph).join('\n');
}

/** A chapter is a text, which gets the archive's numbered heading, or `{ title, text }`. */
export function createFingerprints(chapters) {
  return chapters.map((chapter, index) => {
    const { title, text } = typeof chapter === 'string' ? { text: chapter } : chapter;
    return {
      title: [`Chapter ${index + 1}`, title].filter(Boolean).join(': '),
      textHash: text,
      textSketch: createTextSketch(text),
      words: text.split(/\s+/).length,
    };
  });
}
