import type { TextQuote } from '../annotations';
import { listOccurrences } from './exact-anchor';

const CAPITALIZED_WORDS = /\p{Lu}\p{Ll}+/gu;
/** A replacement was made throughout, so the new name occurs at least this often. */
const MIN_NAME_COUNT = 2;

function listCapitalizedWords(text: string): string[] {
  return [...new Set(text.match(CAPITALIZED_WORDS))];
}

/**
 * Lists what `original` would read if a name that the story no longer has was replaced by one from
 * `nearbyText`, the text at the likeliest location.
 */
export function listRenamedQuotes(
  original: TextQuote,
  nearbyText: string,
  chapterTexts: readonly string[],
): TextQuote[] {
  const passage = original.prefix + original.quote + original.suffix;
  const isInStory = (word: string) => chapterTexts.some((text) => text.includes(word));
  const isRecurring = (word: string) =>
    chapterTexts.some((text) => listOccurrences(text, word).length >= MIN_NAME_COUNT);

  const oldNames = listCapitalizedWords(passage).filter(
    (word) => !nearbyText.includes(word) && !isInStory(word),
  );
  if (oldNames.length === 0) return [];
  const newNames = listCapitalizedWords(nearbyText).filter(
    (word) => !passage.includes(word) && isRecurring(word) && !isInStory(` ${word.toLowerCase()} `),
  );

  return oldNames.flatMap((oldName) =>
    newNames.map((newName) => ({
      prefix: original.prefix.replaceAll(oldName, newName),
      quote: original.quote.replaceAll(oldName, newName),
      suffix: original.suffix.replaceAll(oldName, newName),
    })),
  );
}
