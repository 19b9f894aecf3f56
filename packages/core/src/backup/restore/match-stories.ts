import { deriveWorkStoryId, getTitleAuthorKey } from '@tuckleaf/domain';

import type { SqlReader } from '../../database/database';
import type { ExportedStory } from '../../export';
import { groupBy } from '../../group-by';
import { selectStory } from '../../imports/identify-story';
import type { StoryIdentity } from '../../imports/identity-repository';
import { listMatchCandidates, type MatchCandidate } from './restore-repository';

export interface MatchedStory {
  record: ExportedStory;
  /** The id in this library, which differs from `record.id` if the two began with other files. */
  storyId: string;
  /** `null` if the library lacks the story. */
  existing: MatchCandidate | null;
}

function getIdentity(record: ExportedStory) {
  return {
    id: record.id,
    sourceWorkId: record.sourceWorkId,
    titleAuthorKey: getTitleAuthorKey(record),
    fileHashes: record.versions.map((version) => version.fileHash),
  };
}

/** Matches by work id, then by story id or file, then as an import does. */
function selectCandidate(identity: StoryIdentity, candidates: MatchCandidate[]) {
  const { id, sourceWorkId } = identity;
  const compatible = candidates.filter(
    (story) => sourceWorkId === null || story.sourceWorkId === null,
  );
  const importMatch = selectStory(identity, candidates);
  return (
    candidates.find((story) => sourceWorkId !== null && story.sourceWorkId === sourceWorkId) ??
    compatible.find((story) => story.id === id) ??
    compatible.find((story) => story.sharesFile === 1) ??
    compatible.find((story) => story === importMatch)
  );
}

export async function matchStories(
  reader: SqlReader,
  records: readonly ExportedStory[],
): Promise<MatchedStory[]> {
  const entries = records.map((record) => ({ record, identity: getIdentity(record) }));
  const identities = entries.map((entry) => entry.identity);
  const getCandidates = groupBy(
    await listMatchCandidates(reader, identities),
    (candidate) => candidate.identityIndex,
  );

  return entries.map(({ record, identity }, index) => {
    const existing = selectCandidate(identity, getCandidates(index));
    if (existing) return { record, storyId: existing.id, existing };
    // An id that was derived from a title can belong to a different work in this library.
    const isIdUsed = getCandidates(index).some((story) => story.id === record.id);
    const { id, sourceWorkId } = record;
    const storyId = isIdUsed && sourceWorkId !== null ? deriveWorkStoryId(sourceWorkId) : id;
    return { record, storyId, existing: null };
  });
}

export function listStoryIds(stories: readonly { storyId: string }[]): string[] {
  return stories.map((story) => story.storyId);
}
