import type { TextQuote } from '../annotations';
import { extractQuote } from '../reading/quotes';
import { listOccurrences } from './exact-anchor';
import { normalizeText } from './normalized-text';

/** The text around the likeliest location of a quote. */
interface NearbyText {
  source: string;
  /** Normalised, and starting where the quote's prefix would. */
  alignedText: string;
}

type NamePair = [oldName: string, newName: string];

const CAPITALIZED_WORDS = /\p{Lu}\p{Ll}+/gu;
const HAN_NAME = /^[\u3400-\u9fff]{2,4}$/;
/** A replacement was made throughout, so the new name occurs at least this often. */
const MIN_NAME_COUNT = 2;

function listCapitalizedWords(text: string): string[] {
  return [...new Set(text.match(CAPITALIZED_WORDS))];
}

/** Chinese has no capitals, so a name is a short run of characters that all differ. */
function listHanPairs(passage: string, alignedText: string): NamePair[] {
  const pairs: NamePair[] = [];
  let start = 0;
  for (let end = 0; end <= passage.length; end += 1) {
    if (end < passage.length && passage[end] !== alignedText[end]) continue;
    if (end > start) pairs.push([passage.slice(start, end), alignedText.slice(start, end)]);
    start = end + 1;
  }
  return pairs.filter((names) => names.every((name) => HAN_NAME.test(name)));
}

/** Lists what `original` would read if a name that the story no longer has was replaced. */
export function listRenamedQuotes(
  original: TextQuote,
  nearby: NearbyText,
  chapterTexts: readonly string[],
): TextQuote[] {
  const passage = original.prefix + original.quote + original.suffix;
  const isInStory = (word: string) => chapterTexts.some((text) => text.includes(word));
  const isRecurring = (word: string) =>
    chapterTexts.some((text) => listOccurrences(text, word).length >= MIN_NAME_COUNT);

  const oldNames = listCapitalizedWords(passage).filter(
    (word) => !nearby.source.includes(word) && !isInStory(word),
  );
  const newNames = listCapitalizedWords(oldNames.length > 0 ? nearby.source : '').filter(
    (word) =>
      !passage.includes(word) && isRecurring(` ${word}`) && !isInStory(` ${word.toLowerCase()} `),
  );
  const namePairs = [
    ...oldNames.flatMap((oldName) => newNames.map((newName): NamePair => [oldName, newName])),
    ...listHanPairs(normalizeText(passage), nearby.alignedText).filter(
      ([oldName, newName]) => isRecurring(newName) && !isInStory(oldName),
    ),
  ];

  return namePairs.map(([oldName, newName]) => {
    // A name of the same length can also be replaced where it crosses an edge of the quote.
    if (oldName.length === newName.length) {
      const renamed = passage.replaceAll(oldName, newName);
      const quoteEnd = passage.length - original.suffix.length;
      return extractQuote(renamed, original.prefix.length, quoteEnd);
    }
    return {
      prefix: original.prefix.replaceAll(oldName, newName),
      quote: original.quote.replaceAll(oldName, newName),
      suffix: original.suffix.replaceAll(oldName, newName),
    };
  });
}
