import { AUTHOR_EDITS } from './author-edits';
import {
  createParagraph,
  createQuery,
  findSurvivingRange,
  isOverlapping,
  pickPassage,
  renderStory,
} from './tracked-story';

/** An edge may differ by a changed punctuation mark or space. */
const EDGE_TOLERANCE = 2;

/** Highlights a story, applies about half of the kinds of edit, and returns what is now true. */
export function createEditTrial(random, { writeParagraph, renamedTokens }) {
  const createParagraphs = (length) =>
    Array.from({ length }, () => createParagraph(writeParagraph()));
  const story = Array.from({ length: 5 }, () => createParagraphs(40));
  const passages = Array.from({ length: 40 }, () => [...pickPassage(random, story)]);
  const original = renderStory(story);
  const queries = passages.map((tokens) => createQuery(original, tokens));

  for (const applyEdit of Object.values(AUTHOR_EDITS)) {
    if (random.nextBoolean()) {
      applyEdit({ random, story, passages, createParagraphs, renamedTokens });
    }
  }

  const edited = renderStory(story);
  const highlights = passages.map((tokens, index) => ({
    query: queries[index],
    survivingRange: findSurvivingRange(edited, tokens),
    tokenRanges: tokens.map((token) => edited.ranges.get(token)),
  }));
  return { chapterTexts: edited.chapterTexts, highlights };
}

export function isAnchoredCorrectly({ anchor, survivingRange }) {
  return (
    anchor !== null &&
    isOverlapping(anchor, survivingRange) &&
    Math.abs(anchor.startOffset - survivingRange.startOffset) <= EDGE_TOLERANCE &&
    Math.abs(anchor.endOffset - survivingRange.endOffset) <= EDGE_TOLERANCE
  );
}

export function isAnchoredIncorrectly({ anchor, tokenRanges }) {
  return anchor !== null && !tokenRanges.some((range) => isOverlapping(anchor, range));
}
