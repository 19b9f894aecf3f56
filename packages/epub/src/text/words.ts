/** Apostrophes and hyphens continue a word and do not start one. */
const JOINERS = "'‘’\\-";
const UNSPACED_SCRIPTS = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}';
const WORD_CHARACTERS = '\\p{L}\\p{M}\\p{Nd}\\p{Pc}';
const WORD_PATTERN = new RegExp(
  `[${UNSPACED_SCRIPTS}]|[${WORD_CHARACTERS}](?:(?![${UNSPACED_SCRIPTS}])[${WORD_CHARACTERS}${JOINERS}])*`,
  'gu',
);

const NON_LATIN_PATTERN = /[\u0250-\u1fff\u203f-\uffff]/;
const LATIN_CHARACTERS = '\\wªµºÀ-ÖØ-öø-ɏ';
const LATIN_WORD = `[${LATIN_CHARACTERS}][${LATIN_CHARACTERS}${JOINERS}]*`;
const LATIN_WORD_PATTERN = new RegExp(LATIN_WORD, 'g');
const BATCH_WORD_COUNT = 16;
const LATIN_BATCH_PATTERN = new RegExp(
  `[^${LATIN_CHARACTERS}]*${LATIN_WORD}[^${LATIN_CHARACTERS}${JOINERS}]`.repeat(BATCH_WORD_COUNT),
  'y',
);

/** Avoids Unicode properties and a string for each word, which are slow without a JIT compiler. */
function countLatinWords(text: string): number {
  let wordCount = 0;
  let offset = 0;
  while (LATIN_BATCH_PATTERN.test(text)) {
    wordCount += BATCH_WORD_COUNT;
    offset = LATIN_BATCH_PATTERN.lastIndex;
  }
  return wordCount + (text.slice(offset).match(LATIN_WORD_PATTERN)?.length ?? 0);
}

/** Counts words as the archive does. Each Han, Hiragana, Katakana and Thai character is a word. */
export function countWords(text: string): number {
  const textWithoutDashes = text.replaceAll('--', ' ');
  return NON_LATIN_PATTERN.test(textWithoutDashes)
    ? (textWithoutDashes.match(WORD_PATTERN)?.length ?? 0)
    : countLatinWords(textWithoutDashes);
}
