import { foldName } from '../identity';

/**
 * Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the Arabic tatweel and
 * invisible formatting characters. Japanese voicing marks and Indic vowel signs are kept, because
 * they distinguish letters.
 */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]|[\u00ad\u0640\u200b-\u200f]/g;

/** Characters that have no Unicode decomposition to the form that people type. */
const PLAIN_FORMS: Record<string, string> = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '‐': '-',
  '–': '-',
  '—': '-',
};
const PRINTABLE_ASCII = /^[ -~]*$/;
const ASCII_SYMBOL = /[^ a-z0-9]/g;
const PLAIN_FORM_PATTERN = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/**
 * A symbol, or a character of a script written without spaces: Thai, Lao, kana and Han. The
 * lookahead spares most characters the slow Unicode property test.
 */
const SINGLE_CHARACTER_TOKEN =
  /(?![ a-z])(?:[^\p{L}\p{N}\p{M}]|[\u0e00-\u0eff\u3005-\u30ff\u3400-\u9fff\u{20000}-\u{3ffff}])/gu;

/** Removes the differences of case, accents, width and typographic punctuation, in any script. */
export function foldSearchText(text: string): string {
  // On Android each `normalize` is a call into Java, and most tags need none.
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase().replace(/ {2,}/g, ' ').trim();
  return foldName(text)
    .normalize('NFD')
    .replace(IGNORED_CHARACTERS, '')
    .normalize('NFC')
    .replace(PLAIN_FORM_PATTERN, (character) => PLAIN_FORMS[character] ?? character);
}

/** Folds `text` and separates its tokens with spaces. A token is a word or a single symbol. */
export function tokenizeSearchText(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase().replace(ASCII_SYMBOL, ' $& ');
  return foldSearchText(text.replaceAll('\0', ' ')).replace(SINGLE_CHARACTER_TOKEN, ' $& ');
}

/** Whether each token of `searchText` is a prefix of a token of `name`. For short in-memory lists. */
export function matchesSearchText(name: string, searchText: string): boolean {
  const nameTokens = ` ${tokenizeSearchText(name)}`;
  return tokenizeSearchText(searchText)
    .split(' ')
    .every((token) => nameTokens.includes(` ${token}`));
}

const SORTED_NUMBER_WIDTH = 8;

/** Returns a key that ignores case, accents and leading punctuation, and orders 2 before 10. */
export function getNameSortKey(name: string): string {
  return foldSearchText(name)
    .replace(/^[^\p{L}\p{N}]+/u, '')
    .replace(/\d+/g, (digits) => digits.padStart(SORTED_NUMBER_WIDTH, '0'));
}

export function sortByName<Item extends { name: string }>(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({ item, key: getNameSortKey(item.name) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ item }) => item);
}
