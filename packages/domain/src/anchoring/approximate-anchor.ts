import type { TextQuote, TextRange } from '../annotations';
import { extractQuote } from '../reading/quotes';
import { createAnchorPattern, type AnchorPattern } from './anchor-pattern';
import { keepLikelyTexts, listCandidates, type Candidate } from './candidates';
import { listOccurrences, type AnchorQuery } from './exact-anchor';
import type { IndexedStory } from './indexed-story';
import { getMaxScore, hasScoreMargin, isConfidentMatch } from './match-confidence';
import { getSourceOffset, normalizeText, type NormalizedText } from './normalized-text';
import { matchPassage, type PassageMatch } from './passage-match';
import { listRenamedQuotes } from './replaced-names';
import { getSourceRange } from './source-range';

/** A match in the query's own chapter that agrees this well ends the search. */
const MIN_LOCAL_AGREEMENT = 0.9;
const MIN_LOCAL_SEED_FRACTION = 0.5;
const MIN_SEED_FRACTION = 0.22;
/** Two errors turn a short quote into many other words, such as "what" into "hand". */
const MIN_COINCIDENCE_ERROR_RATE = 0.25;
const MAX_RENAME_COUNT = 3;

type LocatedMatch = PassageMatch & { chapterIndex: number };

/** Returns the likeliest candidate, and the matches with the best first. */
function searchTexts(pattern: AnchorPattern, texts: readonly string[], minSeedFraction: number) {
  const candidates = listCandidates(pattern, texts, minSeedFraction);
  const locations = candidates.map(({ chapterIndex, offset }) => ({
    chapterIndex,
    ...matchPassage(pattern, texts[chapterIndex] ?? '', offset),
  }));
  // If the quote was deleted from its context, a weaker match elsewhere is only a repetition.
  const deletionScore = Math.max(0, ...locations.map((location) => location.deletionScore));
  const matches = locations
    .flatMap(({ chapterIndex, match }) => (match ? { ...match, chapterIndex } : []))
    .filter(({ score }) => score * pattern.characterWeight > deletionScore)
    .sort((left, right) => right.score - left.score);
  return { candidate: candidates[0], matches };
}

/** Returns the range of the best of `matches`, if it is confident and no other comes close. */
function selectRange(
  query: AnchorQuery,
  pattern: AnchorPattern,
  matches: readonly LocatedMatch[],
  chapters: readonly NormalizedText[],
): TextRange | null {
  const isRepeated = (passage: string) =>
    chapters.flatMap(({ text }) => listOccurrences(text, passage)).length > 1;

  function getConfidentRange({ chapterIndex, ...match }: LocatedMatch): TextRange | null {
    const chapter = chapters[chapterIndex];
    if (!chapter) return null;
    const { startOffset, endOffset } = getSourceRange(chapter, match, query);
    const found = createAnchorPattern(extractQuote(chapter.source, startOffset, endOffset));
    return isConfidentMatch(pattern, match, found, isRepeated)
      ? { chapterIndex, startOffset, endOffset }
      : null;
  }
  const isCandidate = (match: LocatedMatch) =>
    match.errors < pattern.quote.length * MIN_COINCIDENCE_ERROR_RATE ||
    getConfidentRange(match) !== null;

  const best = matches.find(isCandidate);
  if (!best) return null;
  const runnerUp = matches
    .filter(
      ({ chapterIndex, start, end }) =>
        chapterIndex !== best.chapterIndex || start >= best.end || end <= best.start,
    )
    .find(isCandidate);
  return runnerUp && !hasScoreMargin(pattern, best, runnerUp) ? null : getConfidentRange(best);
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
    {
      source: nearby.prefix + nearby.quote + nearby.suffix,
      alignedText: chapter.text.slice(Math.max(offset - normalizeText(original.prefix).length, 0)),
    },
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
  story: IndexedStory,
  renameCount = 0,
): TextRange | null {
  const pattern = createAnchorPattern(query);
  if (pattern.quote === '') return null;

  const { chapters } = story;
  const local = searchTexts(
    pattern,
    chapters.map(({ text }, index) => (index === query.chapterIndex ? text : '')),
    MIN_LOCAL_SEED_FRACTION,
  );
  const isSettled = (local.matches[0]?.score ?? 0) >= getMaxScore(pattern) * MIN_LOCAL_AGREEMENT;
  const { candidate, matches } = isSettled
    ? local
    : searchTexts(pattern, keepLikelyTexts(pattern, story, query.chapterIndex), MIN_SEED_FRACTION);

  const canRename = !isSettled && renameCount < MAX_RENAME_COUNT;
  const renamedQuote = canRename && candidate && findRenamedQuote(query, candidate, chapters);
  const renamedAnchor =
    renamedQuote && findApproximateAnchor({ ...query, ...renamedQuote }, story, renameCount + 1);
  if (renamedAnchor) return renamedAnchor;
  return selectRange(query, pattern, matches, chapters);
}
