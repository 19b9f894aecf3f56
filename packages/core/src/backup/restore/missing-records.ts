import type { Note, Progress } from '@tuckleaf/domain';

import { listNotes } from '../../annotations';
import type { SqlReader } from '../../database/database';
import { groupByStory } from '../../group-by';
import type { FileStore } from '../../ports/files';
import { listProgress } from '../../progress';
import { listVersions, type StoryOrigins } from '../../versions';
import type { AnchoredRecords } from '../../versions/reanchoring';
import { anchorStory } from './anchor-story';
import { listStoryIds, type MatchedStory } from './match-stories';
import { createConflictCopy } from './merge-rules';
import { findStoredKeys } from './restore-repository';

/** A story with the records that the library lacks, located in its current version. */
export interface AnchoredStory extends MatchedStory, AnchoredRecords {
  localProgress: Progress | undefined;
}

/** A note whose text differs from the library's becomes a conflict copy. */
function selectNotes(
  { storyId, record }: MatchedStory,
  localNotes: Note[],
  storedIds: Set<string>,
) {
  const localIds = new Set(localNotes.map((note) => note.id));
  const localBodies = new Set(localNotes.map((note) => note.body));
  const notes: Note[] = [];
  const notesById: StoryOrigins['notesById'] = {};

  for (const exportedNote of record.notes) {
    const isStored = storedIds.has(exportedNote.id);
    if (isStored && localBodies.has(exportedNote.body)) continue;
    const original = { ...exportedNote, storyId };
    const note = isStored ? createConflictCopy(original) : original;
    if (localIds.has(note.id)) continue;
    notes.push(note);
    const origin = record.origins?.notesById[original.id];
    if (origin) notesById[note.id] = origin;
  }
  return { notes, origins: { position: record.origins?.position ?? null, notesById } };
}

/** Re-anchoring keeps `updatedAt` and `deviceId`, so they identify a position in any version. */
function selectProgress({ storyId, record: { progress } }: MatchedStory, local?: Progress) {
  const isSame = progress?.updatedAt === local?.updatedAt && progress?.deviceId === local?.deviceId;
  return progress && !isSame ? { ...progress, storyId } : null;
}

export async function anchorMissingRecords(
  reader: SqlReader,
  stories: readonly MatchedStory[],
  libraryFiles: FileStore,
): Promise<AnchoredStory[]> {
  const storyIds = listStoryIds(stories);
  const listIds = (field: 'highlights' | 'notes') =>
    stories.flatMap(({ record }) => record[field].map(({ id }) => id));
  const highlightIds = await findStoredKeys(reader, 'highlight', listIds('highlights'));
  const noteIds = await findStoredKeys(reader, 'note', listIds('notes'));
  const getNotes = groupByStory(await listNotes(reader, storyIds));
  const getProgress = groupByStory(await listProgress(reader, storyIds));
  const getVersions = groupByStory(await listVersions(reader, storyIds));

  const anchoredStories: AnchoredStory[] = [];
  for (const story of stories) {
    const { storyId, record } = story;
    const [localProgress] = getProgress(storyId);
    const records = {
      ...selectNotes(story, getNotes(storyId), noteIds),
      progress: selectProgress(story, localProgress),
      highlights: record.highlights
        .filter((highlight) => !highlightIds.has(highlight.id))
        .map((highlight) => ({ ...highlight, storyId })),
    };
    const request = { record, records, versions: getVersions(storyId) };
    const anchoredRecords = await anchorStory(reader, libraryFiles, request);
    anchoredStories.push({ ...story, ...anchoredRecords, localProgress });
  }
  return anchoredStories;
}
