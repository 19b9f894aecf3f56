import type { Highlight } from '@tuckleaf/domain';

import { listHighlights, saveHighlights } from '../annotations/highlight-repository';
import { listNotes, saveNotes } from '../annotations/note-repository';
import type { CoreContext } from '../context';
import type { Transaction } from '../database/database';
import { anchorProgress } from './anchor-progress';
import { loadVersion } from './loaded-version';
import { mapHighlights } from './map-highlights';
import { findCurrentVersion } from './version-repository';
import { createTransition, type VersionTransition } from './version-transition';

/** Returns a transition that searches all of the current version, or `null` without its file. */
async function openCurrentVersion(
  { database, libraryFiles }: CoreContext,
  storyId: string,
): Promise<VersionTransition | null> {
  const version = await findCurrentVersion(database, storyId);
  if (!version || (await libraryFiles.getSize(version.filePath)) === null) return null;
  return createTransition(null, await loadVersion(database, libraryFiles, version.id));
}

async function orphanNotesBeyondEnd(
  transaction: Transaction,
  storyId: string,
  chapterCount: number,
) {
  const notes = await listNotes(transaction, [storyId]);
  const orphanedNotes = notes
    .filter((note) => note.scope === 'chapter' && !note.orphaned)
    .filter((note) => (note.chapterIndex ?? 0) >= chapterCount)
    .map((note) => ({ ...note, orphaned: true }));
  if (orphanedNotes.length > 0) await saveNotes(transaction, orphanedNotes);
}

/**
 * Fits pulled records to the current version: anchors the position and the orphaned highlights, and
 * orphans the notes of chapters that the version lacks. Call it outside a transaction.
 */
export async function anchorRecords(context: CoreContext, storyId: string): Promise<void> {
  const transition = await openCurrentVersion(context, storyId);
  if (!transition) return;
  await anchorProgress(context, transition.next);

  const anchorOrphans = async (highlights: Highlight[]) => {
    const orphans = highlights.filter((highlight) => highlight.orphaned);
    return (await mapHighlights(transition, orphans)).filter((highlight) => !highlight.orphaned);
  };
  await anchorOrphans(await listHighlights(context.database, [storyId]));

  await context.database.runTransaction(async (transaction) => {
    const current = await findCurrentVersion(transaction, storyId);
    // The activation of another version has anchored these records already.
    if (current?.id !== transition.next.id) return;
    const anchoredHighlights = await anchorOrphans(await listHighlights(transaction, [storyId]));
    if (anchoredHighlights.length > 0) await saveHighlights(transaction, anchoredHighlights);
    await orphanNotesBeyondEnd(transaction, storyId, current.chapterCount);
  });
}
