import type { Timestamp } from '@tuckleaf/domain';

import { saveHighlights, saveNotes } from '../../annotations';
import { createHighlightEdit, createNoteEdit } from '../../annotations/annotation-edits';
import type { Transaction } from '../../database/database';
import { recordEdits } from '../../edits';
import { saveNoteOrigins } from '../../versions';
import type { AnchoredStory } from './missing-records';

export async function restoreAnnotationRecords(
  transaction: Transaction,
  stories: readonly AnchoredStory[],
  savedAt: Timestamp,
): Promise<{ highlightCount: number; noteCount: number }> {
  const highlights = stories.flatMap((story) => story.highlights);
  const notes = stories.flatMap((story) => story.notes);
  await saveHighlights(transaction, highlights);
  await saveNotes(transaction, notes);
  const edits = [
    ...highlights.map((item) => createHighlightEdit(item, ['anchor', 'color', 'isDeleted'])),
    ...notes.map((item) => createNoteEdit(item, ['target', 'body', 'isDeleted'])),
  ];
  await recordEdits(transaction, edits, savedAt);

  for (const { storyId, origins } of stories) {
    const hasOrigins = Object.keys(origins.notesById).length > 0;
    if (hasOrigins) await saveNoteOrigins(transaction, storyId, origins.notesById);
  }
  return { highlightCount: highlights.length, noteCount: notes.length };
}
