import type { SqlReader } from '../database/database';

export interface StoryIdentity {
  id: string;
  sourceWorkId: string | null;
  titleAuthorKey: string | null;
}

export interface StoryCandidate extends StoryIdentity {
  title: string;
}

/** Lists the stories that share any part of `identity`, those in their Undo window included. */
export function listStoryCandidates(
  reader: SqlReader,
  identity: StoryIdentity,
): Promise<StoryCandidate[]> {
  return reader.query<StoryCandidate>(
    `SELECT id, source_work_id AS sourceWorkId, title_author_key AS titleAuthorKey, title
     FROM story WHERE id = ? OR source_work_id = ? OR title_author_key = ?`,
    [identity.id, identity.sourceWorkId, identity.titleAuthorKey],
  );
}
