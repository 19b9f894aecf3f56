import { createTimeSlicer } from '../time-slicer';
import { foldCharacters, foldText, toSourceOffset } from './folded-text';
import { parseSearchPhrase, WORD_CHARACTER } from './search-phrase';

const SEPARATORS = `${WORD_CHARACTER.replace('[', '[^')}+`;

/** A half-open range of UTF-16 offsets into the searched text. */
export interface TextMatch {
  startOffset: number;
  endOffset: number;
}

/** Every match starts with `literal`, which `indexOf` finds much faster than `pattern` would. */
function buildMatcher(searchText: string): { literal: string; pattern: RegExp } {
  const phrase = parseSearchPhrase(searchText);
  if (!phrase) {
    const punctuation = foldCharacters(searchText).trim();
    return { literal: punctuation, pattern: new RegExp(punctuation.replace(/./g, '\\$&'), 'y') };
  }
  const { words, isLastWordPrefix } = phrase;
  const ending = isLastWordPrefix ? `${WORD_CHARACTER}*` : `(?!${WORD_CHARACTER})`;
  return {
    literal: words[0],
    pattern: new RegExp(`(?<!${WORD_CHARACTER})${words.join(SEPARATORS)}${ending}`, 'y'),
  };
}

/**
 * Finds the phrase of `searchText` in `text`, in order and without overlaps. A `searchText` that
 * has only punctuation is matched literally.
 */
export async function findMatches(
  text: string,
  searchText: string,
  { maxCount = Infinity, slicer = createTimeSlicer() } = {},
): Promise<TextMatch[]> {
  const { literal, pattern } = buildMatcher(searchText);
  if (literal === '') return [];
  const folded = await foldText(text, slicer);
  const matches: TextMatch[] = [];

  let offset = folded.text.indexOf(literal);
  while (offset >= 0 && matches.length < maxCount) {
    pattern.lastIndex = offset;
    const isMatch = pattern.test(folded.text);
    if (isMatch) {
      matches.push({
        startOffset: toSourceOffset(folded, offset, 'down'),
        endOffset: toSourceOffset(folded, pattern.lastIndex, 'up'),
      });
    }
    offset = folded.text.indexOf(literal, isMatch ? pattern.lastIndex : offset + 1);
    if (slicer.isExpired()) await slicer.yieldIfExpired();
  }
  return matches;
}
