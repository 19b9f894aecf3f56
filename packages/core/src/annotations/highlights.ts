import {
  MAX_QUOTE_LENGTH,
  type Highlight,
  type HighlightColor,
  type TextRange,
} from '@tuckleaf/domain';
import { extractQuote, getSectionIndex } from '@tuckleaf/domain/reading';
import { v4 as createUuid } from 'uuid';

import { writeInCurrentVersion, type StoryContent } from '../content';
import type { CoreContext, RecordContext } from '../context';
import type { Transaction } from '../database/database';
import { recordEdits } from '../edits';
import { createHighlightEdit } from './annotation-edits';
import { findHighlightIdAt, listHighlightsByIds, saveHighlights } from './highlight-repository';

export class QuoteTooLongError extends Error {
  override readonly name = 'QuoteTooLongError';
}

async function editColor(transaction: Transaction, highlightId: string, color: HighlightColor) {
  const [highlight] = await listHighlightsByIds(transaction, [highlightId]);
  if (!highlight || highlight.color === color) return;
  await saveHighlights(transaction, [{ ...highlight, color }]);
  await recordEdits(transaction, [createHighlightEdit(highlight, ['color'])]);
}

async function insertHighlight(
  transaction: Transaction,
  highlight: Highlight,
  color: HighlightColor | undefined,
): Promise<string> {
  // A second highlight on the same range would hide the first one and its notes.
  const existingId = highlight.orphaned ? null : await findHighlightIdAt(transaction, highlight);
  if (existingId !== null) {
    if (color) await editColor(transaction, existingId, color);
    return existingId;
  }
  await saveHighlights(transaction, [highlight]);
  await recordEdits(transaction, [
    createHighlightEdit(highlight, ['anchor', 'color', 'isDeleted']),
  ]);
  return highlight.id;
}

/**
 * Highlights `range` of `content`, which need not be the current version, and returns the id.
 * Without `color`, a highlight that already has this range keeps its colour.
 */
export async function createHighlight(
  context: CoreContext,
  content: StoryContent,
  range: TextRange,
  color?: HighlightColor,
): Promise<string> {
  const { chapterIndex, startOffset, endOffset } = range;
  if (endOffset - startOffset > MAX_QUOTE_LENGTH) {
    throw new QuoteTooLongError(`range ${startOffset}-${endOffset} exceeds MAX_QUOTE_LENGTH`);
  }
  const { text } = await content.loadSection(getSectionIndex(content.sections, chapterIndex));
  if (startOffset < 0 || startOffset >= endOffset || endOffset > text.length) {
    throw new RangeError(`range ${startOffset}-${endOffset} is empty or outside 0-${text.length}`);
  }

  const highlight: Highlight = {
    id: createUuid(),
    storyId: content.storyId,
    chapterIndex,
    startOffset,
    endOffset,
    ...extractQuote(text, startOffset, endOffset),
    color: color ?? 'yellow',
    orphaned: false,
    createdAt: context.clock.now(),
  };
  return writeInCurrentVersion(context, content, {
    value: highlight,
    mapValue: (mapper) => mapper.mapHighlight(highlight),
    writeValue: (transaction, mapped) => insertHighlight(transaction, mapped, color),
  });
}

export function recolorHighlight(
  context: RecordContext,
  highlightId: string,
  color: HighlightColor,
): Promise<void> {
  return context.database.runTransaction((transaction) =>
    editColor(transaction, highlightId, color),
  );
}
