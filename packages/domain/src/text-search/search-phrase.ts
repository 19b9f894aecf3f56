import { foldCharacters } from './folded-text';

/** The longest search text, in UTF-16 code units. */
export const MAX_SEARCH_LENGTH = 1_000;

/** A character of a word in folded text. SQLite's `ascii` tokenizer has the same definition. */
export const WORD_CHARACTER = '[a-z0-9\\u0080-\\uffff]';

const WORD = new RegExp(`${WORD_CHARACTER}+`, 'g');
/** As a prefix, a word such as `he` would mostly match unrelated words. */
const SHORT_WORD = /^[a-z0-9]{1,3}$/;

/** Folded words that must be consecutive, with any punctuation and whitespace between them. */
export interface SearchPhrase {
  words: [string, ...string[]];
  isLastWordPrefix: boolean;
}

/** Returns `null` if `searchText` has no word. No character or word is an operator. */
export function parseSearchPhrase(searchText: string): SearchPhrase | null {
  const [firstWord, ...otherWords] = foldCharacters(searchText).match(WORD) ?? [];
  if (firstWord === undefined) return null;
  return {
    words: [firstWord, ...otherWords],
    isLastWordPrefix: !SHORT_WORD.test(otherWords.at(-1) ?? firstWord),
  };
}
