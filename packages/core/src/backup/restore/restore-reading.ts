import type { Progress, Timestamp } from '@tuckleaf/domain';

import type { Transaction } from '../../database/database';
import { recordEdits, type RecordEdit } from '../../edits';
import { groupByStory } from '../../group-by';
import { saveProgress } from '../../progress';
import { saveSessions } from '../../sessions';
import { savePositionOrigin } from '../../versions';
import { listStoryIds, type MatchedStory } from './match-stories';
import { mergeUserState, shouldRestoreProgress } from './merge-rules';
import type { AnchoredStory } from './missing-records';
import {
  findStoredKeys,
  listUserStates,
  saveUserStates,
  type UserState,
} from './restore-repository';

const SYNCED_STATE_FIELDS = ['status', 'userRating', 'lastOpenedAt'] as const;

/** Merges positions, statuses, ratings and dates. Only a value that changes counts as an edit. */
export async function restoreReadingState(
  transaction: Transaction,
  stories: readonly AnchoredStory[],
  savedAt: Timestamp,
): Promise<void> {
  const getStates = groupByStory(await listUserStates(transaction, listStoryIds(stories)));
  const states: UserState[] = [];
  const positions: Progress[] = [];
  const edits: RecordEdit[] = [];

  for (const { storyId, record, progress, localProgress, origins } of stories) {
    const [local] = getStates(storyId);
    if (!local) continue;
    const isProgressRestored =
      progress !== null && shouldRestoreProgress(localProgress, progress, local.addedAt);
    if (isProgressRestored) {
      positions.push(progress);
      edits.push({ recordType: 'progress', recordId: storyId, storyId, fields: ['position'] });
      if (origins.position) await savePositionOrigin(transaction, storyId, origins.position);
    }
    const state = mergeUserState(local, record, isProgressRestored);
    const fields = SYNCED_STATE_FIELDS.filter((field) => state[field] !== local[field]);
    if (fields.length > 0) edits.push({ recordType: 'story', recordId: storyId, storyId, fields });
    if (fields.length > 0 || state.addedAt !== local.addedAt) states.push(state);
  }

  await saveProgress(transaction, positions);
  await saveUserStates(transaction, states);
  await recordEdits(transaction, edits, savedAt);
}

export async function restoreSessions(
  transaction: Transaction,
  stories: readonly MatchedStory[],
  savedAt: Timestamp,
): Promise<void> {
  const sessions = stories.flatMap(({ storyId, record }) =>
    record.sessions.map((session) => ({ ...session, storyId })),
  );
  const sessionIds = sessions.map((session) => session.id);
  const storedIds = await findStoredKeys(transaction, 'reading_session', sessionIds);
  const missingSessions = sessions.filter((session) => !storedIds.has(session.id));
  await saveSessions(transaction, missingSessions);
  await recordEdits(
    transaction,
    missingSessions.map(({ id, storyId }) => ({
      recordType: 'session',
      recordId: id,
      storyId,
      fields: ['session'],
    })),
    savedAt,
  );
}
