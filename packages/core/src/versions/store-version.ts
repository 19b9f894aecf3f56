import {
  createTextSketch,
  createTimeSlicer,
  EMPTY_METADATA,
  type Story,
  type Timestamp,
} from '@tuckleaf/domain';
import {
  compareVersions,
  summarizeComparison,
  type ChangeSummary,
  type HighlightCounts,
} from '@tuckleaf/domain/changes';
import type { Epub, ParsedEpub } from '@tuckleaf/epub';
import { v4 as createUuid } from 'uuid';

import type { CoreContext } from '../context';
import type { Transaction } from '../database/database';
import type { FileStore } from '../ports/files';
import { saveStoryMetadata } from '../stories/metadata-repository';
import { recordStoryEdits } from '../stories/story-edits';
import { findStory, updateStoryState } from '../stories/story-repository';
import { activateVersion } from './activate-version';
import { insertChapters, type SketchedChapter } from './chapter-repository';
import type { LoadedVersion } from './loaded-version';
import { prepareReanchoring } from './reanchoring';
import { applyFileMetadata } from './version-metadata';
import { insertVersion, isStoryStored, type VersionFile } from './version-repository';
import {
  createTransition,
  loadTransition,
  refreshTransition,
  type VersionTransition,
} from './version-transition';

export interface VersionContent extends ParsedEpub {
  chapterTexts: string[];
}

export interface VersionRequest {
  /** An existing story, or the id to create one with. */
  storyId: string;
  content: VersionContent;
  file: VersionFile;
  /** If false, a story that has a current version keeps it, and the file is only stored. */
  shouldActivate: boolean;
  /** Skips loading the story and its records. The commit still finds a story created meanwhile. */
  isNewStory?: boolean;
  /** Defaults to the current time. */
  importedAt?: Timestamp;
}

interface PreparedVersion {
  transition: VersionTransition;
  shouldActivate: boolean;
  libraryFiles: FileStore;
}

export interface VersionResult extends HighlightCounts {
  versionId: string;
  /** The version that was current before; `null` for a story's first file. */
  previousVersionId: string | null;
  change: ChangeSummary | null;
}

const NO_HIGHLIGHTS: HighlightCounts = { keptHighlightCount: 0, orphanedHighlightCount: 0 };

export async function readVersionContent(epub: Epub): Promise<VersionContent> {
  const chapterTexts: string[] = [];
  const parsedEpub = await epub.readSections((section) => {
    if (section.kind === 'chapter') chapterTexts.push(section.text);
  });
  return { ...parsedEpub, chapterTexts };
}

async function buildVersion(
  { storyId, content, file }: VersionRequest,
  importedAt: Timestamp,
): Promise<LoadedVersion> {
  const { chapterTexts, ...parsedEpub } = content;
  const versionId = createUuid();
  const slicer = createTimeSlicer();
  const chapters: SketchedChapter[] = [];
  for (const { chapterIndex: index, title, textHash, words, textLength } of content.sections) {
    if (index === null) continue;
    const textSketch = createTextSketch(chapterTexts[index] ?? '');
    const identity = { id: createUuid(), versionId, index };
    chapters.push({ ...identity, title, textHash, textSketch, words, textLength, isNew: false });
    await slicer.yieldIfExpired();
  }

  return {
    ...parsedEpub,
    ...file,
    id: versionId,
    storyId,
    importedAt,
    chapterCount: chapters.length,
    words: content.metadata.words ?? 0,
    sourceUpdatedAt: content.metadata.updatedAt ?? null,
    isFileMissing: false,
    isCurrent: false,
    previousVersionId: null,
    change: null,
    chapters,
    readChapterText: (chapterIndex) => Promise.resolve(chapterTexts[chapterIndex] ?? ''),
  };
}

/** Does the slow part of storing a file, in time slices. Call it outside a transaction. */
export async function prepareVersion(
  { database, libraryFiles, clock }: CoreContext,
  request: VersionRequest,
): Promise<PreparedVersion> {
  const { shouldActivate, isNewStory = false, importedAt = clock.now() } = request;
  // Without these yields, the last slice of one step and the first of the next would run together.
  const slicer = createTimeSlicer();
  const version = await buildVersion(request, importedAt);
  await slicer.yieldIfExpired();
  const transition = isNewStory
    ? await createTransition(null, version)
    : await loadTransition(database, libraryFiles, version);
  await slicer.yieldIfExpired();
  if (shouldActivate && !isNewStory) await prepareReanchoring(database, transition);
  await slicer.yieldIfExpired();
  return { transition, shouldActivate, libraryFiles };
}

/** Marks the chapters that this update brings, and those of earlier updates that are unread. */
function markNewChapters({ previous, next, matches }: VersionTransition): SketchedChapter[] {
  if (!previous) return next.chapters;
  return next.chapters.map((chapter) => {
    const { previousIndex = null, isNew = false } = matches[chapter.index] ?? {};
    const wasNew = previousIndex !== null && previous.chapters[previousIndex]?.isNew === true;
    return { ...chapter, isNew: isNew || wasNew };
  });
}

/** Creates the story of `version`, with `version` as its current one. */
async function insertStory(
  transaction: Transaction,
  version: LoadedVersion,
): Promise<VersionResult> {
  const { id: versionId, storyId } = version;
  const slicer = createTimeSlicer();
  const metadata = applyFileMetadata(EMPTY_METADATA, version.metadata);
  await saveStoryMetadata(transaction, [{ storyId, metadata, addedAt: transaction.startedAt }]);
  await insertVersion(transaction, version);
  await insertChapters(transaction, version.chapters, slicer);
  await updateStoryState(transaction, [storyId], { currentVersionId: versionId });
  // The default status and rating are no edits, so they cannot overwrite a synced record's.
  await recordStoryEdits(transaction, [storyId], ['metadata', 'isDeleted']);
  return { versionId, previousVersionId: null, change: null, ...NO_HIGHLIGHTS };
}

/** Importing a story whose deletion can still be undone brings it back with its records. */
async function undeleteStory(transaction: Transaction, storyId: string): Promise<Story | null> {
  if (!(await isStoryStored(transaction, storyId))) return null;
  await updateStoryState(transaction, [storyId], { deletedAt: null });
  return findStory(transaction, storyId);
}

/** Writes the story, the version, its chapters and the re-anchored records. */
export async function commitVersion(
  transaction: Transaction,
  prepared: PreparedVersion,
): Promise<VersionResult> {
  const story = await undeleteStory(transaction, prepared.transition.next.storyId);
  if (!story) return insertStory(transaction, prepared.transition.next);

  const slicer = createTimeSlicer();
  const transition = await refreshTransition(
    transaction,
    prepared.libraryFiles,
    prepared.transition,
  );
  const { previous, next, matches } = transition;
  const previousVersionId = previous?.id ?? null;
  const change = previous && summarizeComparison(compareVersions(previous, next, matches));
  const cause = change?.isOlderCopy || change?.isMostTextRemoved ? 'regression' : 'update';

  await insertVersion(transaction, { ...next, previousVersionId, change });
  await insertChapters(
    transaction,
    cause === 'update' ? markNewChapters(transition) : next.chapters,
    slicer,
  );

  const counts =
    prepared.shouldActivate || !previous
      ? await activateVersion(transaction, story, transition, cause)
      : NO_HIGHLIGHTS;
  return { versionId: next.id, previousVersionId, change, ...counts };
}
