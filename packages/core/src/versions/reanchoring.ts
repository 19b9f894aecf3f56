import { createTimeSlicer, type Highlight, type Note, type Progress } from '@tuckleaf/domain';
import type { HighlightCounts } from '@tuckleaf/domain/changes';

import { createNoteEdit } from '../annotations/annotation-edits';
import { listHighlights, saveHighlights } from '../annotations/highlight-repository';
import { listNotes, saveNotes } from '../annotations/note-repository';
import type { SqlReader, Transaction } from '../database/database';
import { recordEdits } from '../edits';
import {
  findDisplayPosition,
  findProgress,
  saveDisplayPosition,
  saveProgress,
} from '../progress/progress-repository';
import { findDetachedSource } from './detached-version-repository';
import { describeVersion } from './loaded-version';
import { mapDisplayPosition } from './map-display-position';
import { mapHighlights } from './map-highlights';
import { mapNotes } from './map-notes';
import { mapProgress } from './map-progress';
import { findOrigins, saveOrigins, type StoryOrigins } from './origin-repository';
import { createTransition, type VersionTransition } from './version-transition';

/** The records of a story that refer to its text. */
export interface AnchoredRecords {
  highlights: Highlight[];
  notes: Note[];
  progress: Progress | null;
  origins: StoryOrigins;
}

interface ReanchoringOptions {
  isUpdate: boolean;
  /** No device had a version as new as this one, so the synced notes take its chapter numbers. */
  isFirstToUpdate: boolean;
}

async function readRecords(reader: SqlReader, storyId: string): Promise<AnchoredRecords> {
  return {
    highlights: await listHighlights(reader, [storyId]),
    notes: await listNotes(reader, [storyId]),
    progress: await findProgress(reader, storyId),
    origins: await findOrigins(reader, storyId),
  };
}

export async function mapRecords(
  transition: VersionTransition,
  { highlights, notes, progress, origins }: AnchoredRecords,
  isUpdate: boolean,
): Promise<AnchoredRecords> {
  const mappedNotes = mapNotes(transition, notes, origins.notesById);
  const mappedProgress =
    progress && (await mapProgress(transition, { progress, origin: origins.position }, isUpdate));
  return {
    highlights: await mapHighlights(transition, highlights),
    notes: mappedNotes.notes,
    progress: mappedProgress?.progress ?? null,
    origins: { position: mappedProgress?.origin ?? null, notesById: mappedNotes.origins },
  };
}

/**
 * Like `mapRecords`. If `transition` attaches the first file of a story that was restored without
 * one, the position and the notes follow the chapters that the export describes.
 */
async function mapStoredRecords(
  reader: SqlReader,
  transition: VersionTransition,
  records: AnchoredRecords,
  isUpdate: boolean,
): Promise<AnchoredRecords> {
  const { previous, next } = transition;
  const source = previous ? null : await findDetachedSource(reader, next.storyId);
  if (!source?.chapters.length) return mapRecords(transition, records, isUpdate);

  const sourceTransition = await createTransition(describeVersion(next, source.chapters), next);
  return {
    ...(await mapRecords(sourceTransition, { ...records, highlights: [] }, false)),
    // Their offsets can come from another export, so each is searched for by its quote.
    highlights: await mapHighlights(transition, records.highlights),
  };
}

function isChanged(before: unknown, after: unknown): boolean {
  return JSON.stringify(before) !== JSON.stringify(after);
}

function listChanged<Item>(before: Item[], after: Item[]): Item[] {
  return after.filter((item, index) => isChanged(before[index], item));
}

async function commitProgress(
  transaction: Transaction,
  transition: VersionTransition,
  before: Progress | null,
  after: Progress,
): Promise<void> {
  const { previous, next } = transition;
  const position = previous && (await findDisplayPosition(transaction, next.storyId, previous.id));
  const mappedPosition = position && mapDisplayPosition(transition, position, after);
  if (isChanged(before, after)) await saveProgress(transaction, [after]);
  if (mappedPosition) {
    await saveDisplayPosition(transaction, next.storyId, { ...mappedPosition, versionId: next.id });
  }
}

/**
 * Maps the records once and discards the result. That reads the files and runs the searches outside
 * a transaction, and `transition` caches both.
 */
export async function prepareReanchoring(
  reader: SqlReader,
  transition: VersionTransition,
): Promise<void> {
  await mapRecords(transition, await readRecords(reader, transition.next.storyId), false);
}

/**
 * Reads the records again, so one that was written after `prepareReanchoring` moves too. Call it
 * before `transition.next` becomes current.
 */
export async function commitReanchoring(
  transaction: Transaction,
  transition: VersionTransition,
  { isUpdate, isFirstToUpdate }: ReanchoringOptions,
): Promise<HighlightCounts> {
  const { storyId } = transition.next;
  const slicer = createTimeSlicer();
  const before = await readRecords(transaction, storyId);
  const after = await mapStoredRecords(transaction, transition, before, isUpdate);

  const changedHighlights = listChanged(before.highlights, after.highlights);
  const changedNotes = listChanged(before.notes, after.notes);
  await slicer.yieldIfExpired();
  if (changedHighlights.length > 0) await saveHighlights(transaction, changedHighlights);
  if (changedNotes.length > 0) await saveNotes(transaction, changedNotes);
  if (isFirstToUpdate) {
    const movedNotes = changedNotes.filter((note) => !note.orphaned);
    const edits = movedNotes.map((note) => createNoteEdit(note, ['target']));
    await recordEdits(transaction, edits);
  }
  if (after.progress) {
    await commitProgress(transaction, transition, before.progress, after.progress);
  }
  if (isChanged(before.origins, after.origins)) {
    await saveOrigins(transaction, storyId, after.origins);
  }

  const keptHighlightCount = after.highlights.filter((highlight) => !highlight.orphaned).length;
  return {
    keptHighlightCount,
    orphanedHighlightCount: after.highlights.length - keptHighlightCount,
  };
}
