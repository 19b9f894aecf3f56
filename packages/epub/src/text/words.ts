const UNSPACED_SCRIPTS = '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Thai}';

/** An apostrophe or a single hyphen continues a word. Two hyphens are a dash, which ends it. */
function buildWordSource(wordCharacter: string): string {
  return `${wordCharacter}+(?:(?:['‘’]|-(?!-))${wordCharacter}*)*`;
}

const WORD_PATTERN = new RegExp(
  `[${UNSPACED_SCRIPTS}]|${buildWordSource(`(?:(?![${UNSPACED_SCRIPTS}])[\\p{L}\\p{M}\\p{Nd}\\p{Pc}])`)}`,
  'gu',
);

/** Equivalent to `WORD_PATTERN` for Latin text, and several times faster without a JIT compiler. */
const LATIN_WORD_PATTERN = new RegExp(buildWordSource('[\\wªµºÀ-ÖØ-öø-ɏ]'), 'g');
const NON_LATIN_PATTERN = /[\u0250-\u1fff\u203f-\uffff]/;

/** Counts words as the archive does. Each Han, Hiragana, Katakana and Thai character is a word. */
export function countWords(text: string): number {
  const pattern = NON_LATIN_PATTERN.test(text) ? WORD_PATTERN : LATIN_WORD_PATTERN;
  return text.match(pattern)?.length ?? 0;
}
