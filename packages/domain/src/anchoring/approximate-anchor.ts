import type { TextQuote, TextRange } from '../annotations';
import { extractQuote } from '../reading/quotes';
import { createAnchorPattern, type AnchorPattern } from './anchor-pattern';
import { keepLikelyTexts, listCandidates, type Candidate } from './candidates';
import type { AnchorQuery } from './exact-anchor';
import { getMaxScore, hasClearLead, isConvincing } from './match-confidence';
import { getSourceOffset, type NormalizedText } from './normalized-text';
import { matchPassage } from './passage-match';
import { listRenamedQuotes } from './replaced-names';
import { getSourceRange } from './source-range';

/** A match in the query's own chapter that agrees this well ends the search. */
const MIN_LOCAL_AGREEMENT = 0.9;
const MIN_LOCAL_SEED_FRACTION = 0.5;
const MIN_SEED_FRACTION = 0.22;

/** Returns the likeliest candidate, the best match, and the best match at another location. */
function searchTexts(pattern: AnchorPattern, texts: readonly string[], minSeedFraction: number) {
  const candidates = listCandidates(pattern, texts, minSeedFraction);
  const locations = candidates.map(({ chapterIndex, offset }) => ({
    chapterIndex,
    ...matchPassage(pattern, texts[chapterIndex] ?? '', offset),
  }));
  // If the quote's old location is vacant, a weaker match elsewhere is a repetition and no move.
  const vacancyScore = Math.max(0, ...locations.map((location) => location.vacancyScore));
  const [best, ...others] = locations
    .flatMap(({ chapterIndex, match }) => (match ? { ...match, chapterIndex } : []))
    .sort((left, right) => right.score - left.score);
  const rival = others.find(
    ({ chapterIndex, start, end }) =>
      chapterIndex !== best?.chapterIndex || start >= best.end || end <= best.start,
  );
  const isRepetition = (best?.score ?? 0) * pattern.characterWeight <= vacancyScore;
  return { candidate: candidates[0], best: isRepetition ? undefined : best, rival };
}

/** Returns `original` with a replaced name, if that agrees better with the text at `candidate`. */
function findRenamedQuote(
  original: TextQuote,
  { chapterIndex, offset }: Candidate,
  chapters: readonly NormalizedText[],
): TextQuote | undefined {
  const chapter = chapters[chapterIndex];
  if (!chapter) return undefined;
  const start = getSourceOffset(chapter, Math.max(offset, 0));
  const nearby = extractQuote(chapter.source, start, start + original.quote.length);
  const sources = chapters.map(({ source }) => source);
  const renamedQuotes = listRenamedQuotes(
    original,
    nearby.prefix + nearby.quote + nearby.suffix,
    sources,
  );
  if (renamedQuotes.length === 0) return undefined;

  const [best] = [original, ...renamedQuotes]
    .map((quote) => {
      const pattern = createAnchorPattern(quote);
      const score = matchPassage(pattern, chapter.text, offset).match?.score ?? 0;
      return { quote, agreement: score / getMaxScore(pattern) };
    })
    .sort((left, right) => right.agreement - left.agreement);
  return best?.quote === original ? undefined : best?.quote;
}

/** Finds a quote that was edited, or whose context was. Returns `null` for a doubtful match. */
export function findApproximateAnchor(
  query: AnchorQuery,
  chapters: readonly NormalizedText[],
): TextRange | null {
  const pattern = createAnchorPattern(query);
  if (pattern.quote === '') return null;

  const texts = chapters.map(({ text }) => text);
  const local = searchTexts(
    pattern,
    texts.map((text, index) => (index === query.chapterIndex ? text : '')),
    MIN_LOCAL_SEED_FRACTION,
  );
  const isSettled = (local.best?.score ?? 0) >= getMaxScore(pattern) * MIN_LOCAL_AGREEMENT;
  const { candidate, best, rival } = isSettled
    ? local
    : searchTexts(pattern, keepLikelyTexts(pattern, texts, query.chapterIndex), MIN_SEED_FRACTION);

  const renamedQuote = !isSettled && candidate && findRenamedQuote(query, candidate, chapters);
  const renamedAnchor =
    renamedQuote && findApproximateAnchor({ ...query, ...renamedQuote }, chapters);
  if (renamedAnchor) return renamedAnchor;

  const chapter = best && chapters[best.chapterIndex];
  if (!best || !chapter || (rival && !hasClearLead(pattern, best, rival))) return null;
  const { startOffset, endOffset } = getSourceRange(chapter, best, query);
  const found = createAnchorPattern(extractQuote(chapter.source, startOffset, endOffset));
  return isConvincing(pattern, best, found)
    ? { chapterIndex: best.chapterIndex, startOffset, endOffset }
    : null;
}
