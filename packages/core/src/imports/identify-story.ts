import {
  deriveStoryId,
  EMPTY_METADATA,
  getTitleAuthorKey,
  type StoryMetadata,
} from '@tuckleaf/domain';

import type { SqlReader } from '../database/database';
import {
  listStoryCandidates,
  type StoryCandidate,
  type StoryIdentity,
} from './identity-repository';

interface StoryMatch {
  storyId: string;
  /** `null` if the library has no story for the file. */
  existingTitle: string | null;
}

export function selectStory(
  file: StoryIdentity,
  candidates: readonly StoryCandidate[],
): StoryCandidate | undefined {
  if (file.sourceWorkId !== null) {
    return (
      candidates.find((story) => story.sourceWorkId === file.sourceWorkId) ??
      candidates.find((story) => story.sourceWorkId === null)
    );
  }
  // If several works share the title and the author, the file could be any of them, and joins none.
  return candidates.length === 1 ? candidates[0] : candidates.find(({ id }) => id === file.id);
}

/**
 * Finds the story that a file belongs to. Equal work ids always match and different ones never do.
 * Where the file or the story has no work id, the title and the first author decide.
 */
export async function identifyStory(
  reader: SqlReader,
  statedMetadata: Partial<StoryMetadata>,
  fileHash: string,
): Promise<StoryMatch> {
  const metadata = { ...EMPTY_METADATA, ...statedMetadata };
  const identity: StoryIdentity = {
    id: deriveStoryId(metadata, fileHash),
    sourceWorkId: metadata.sourceWorkId,
    titleAuthorKey: getTitleAuthorKey(metadata),
  };
  const story = selectStory(identity, await listStoryCandidates(reader, identity));
  return { storyId: story?.id ?? identity.id, existingTitle: story?.title ?? null };
}
