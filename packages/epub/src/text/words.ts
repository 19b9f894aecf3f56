/** Apostrophes and hyphens continue a word and do not start one. */
const JOINERS = "'‘’\\-";
const UNSPACED_SCRIPTS = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}';
const WORD_CHARACTERS = '\\p{L}\\p{M}\\p{Nd}\\p{Pc}';
const WORD_PATTERN = new RegExp(
  `[${UNSPACED_SCRIPTS}]|[${WORD_CHARACTERS}](?:(?![${UNSPACED_SCRIPTS}])[${WORD_CHARACTERS}${JOINERS}])*`,
  'gu',
);

/** The usual word characters of the Latin, Greek, Cyrillic, Hebrew, Arabic and Hangul scripts. */
const COMMON_WORD_CHARACTERS =
  '\\wªµºÀ-ÖØ-öø-ɏ\\u1e00-\\u1eff\\u038e-\\u03a1\\u03a3-\\u03ce\\u0400-\\u045f\\u05d0-\\u05ea\\u0620-\\u0669\\uac00-\\ud7a3';
/** Whitespace and the usual punctuation of those scripts, without `JOINERS`. */
const COMMON_SEPARATORS =
  '\\0-&(-,./:-@[-^`{-©«»¿\\u060c\\u061b\\u061f\\u2000-\\u2017\\u201a-\\u203e';
const COMMON_WORD = `[${COMMON_WORD_CHARACTERS}][${COMMON_WORD_CHARACTERS}${JOINERS}]*`;
const BATCH_WORD_COUNT = 16;
/** Avoids Unicode properties and a string for each word, which are slow without a JIT compiler. */
const BATCH_PATTERN = new RegExp(
  `[${COMMON_SEPARATORS}${JOINERS}]*${COMMON_WORD}[${COMMON_SEPARATORS}]`.repeat(BATCH_WORD_COUNT),
  'y',
);

/** Counts words as the archive does. Each Han, Hiragana, Katakana and Thai character is a word. */
export function countWords(text: string): number {
  const textWithoutDashes = text.replaceAll('--', ' ');
  let wordCount = 0;
  let offset = 0;
  while (BATCH_PATTERN.test(textWithoutDashes)) {
    wordCount += BATCH_WORD_COUNT;
    offset = BATCH_PATTERN.lastIndex;
  }
  return wordCount + (textWithoutDashes.slice(offset).match(WORD_PATTERN)?.length ?? 0);
}
