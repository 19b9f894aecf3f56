import { FREE_STORY_LIMIT } from '../../limits';
import type { RecordOf, StoredRecord } from '../records';
import { RecordSet, type SyncAccount, type WritePlan } from './record-set';
import { resumeStory } from './stories';

/** Whether the tier has changed in a way that suspends or resumes stories. */
export function isStoryLimitStale(account: SyncAccount): boolean {
  return account.tier === 'free'
    ? account.syncedStoryCount > FREE_STORY_LIMIT
    : account.suspendedStoryCount > 0;
}

function compareByRecency(first: RecordOf<'story'>, second: RecordOf<'story'>): number {
  return (
    (second.lastOpenedAt.value ?? 0) - (first.lastOpenedAt.value ?? 0) ||
    second.addedAt - first.addedAt ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * A downgrade suspends all but the most recently read stories, and an upgrade resumes them. No
 * record is deleted, because the server may hold its only copy.
 */
export function planStoryLimit(
  account: SyncAccount,
  storedStories: StoredRecord[],
  currentTime: number,
): WritePlan {
  const records = new RecordSet(account, storedStories, currentTime);
  const stories = records.listRecords('story');
  if (account.tier === 'unlimited') {
    const suspendedStories = stories.filter((story) => story.isSuspended);
    for (const story of suspendedStories) records.saveRecord(resumeStory(story, records.now));
  } else {
    const syncedStories = stories.filter((story) => !story.isSuspended).sort(compareByRecency);
    for (const story of syncedStories.slice(FREE_STORY_LIMIT)) {
      records.saveRecord({ ...story, isSuspended: true });
    }
  }
  return records.getWritePlan();
}

export function planNewGeneration(
  account: SyncAccount,
  storedStories: StoredRecord[],
  currentTime: number,
): WritePlan {
  const records = new RecordSet(account, storedStories, currentTime);
  for (const story of records.listRecords('story')) {
    records.saveRecord({ ...story, generation: records.now });
  }
  return records.getWritePlan();
}
