import { deriveWorkStoryId } from '@tuckleaf/domain';

import { CURRENT, type Account, type Database } from './database';
import { createEntry, type StoryEntry } from './story-entry';

export async function loadWorkEntry(database: Database, workId: string): Promise<StoryEntry> {
  const storyId = deriveWorkStoryId(workId);
  return (await database.get('entries', storyId)) ?? createEntry(storyId);
}

function isEmptyEntry({ story, outbox, stopReason }: StoryEntry): boolean {
  return !story && !stopReason && outbox.length === 0;
}

/**
 * Lets `mutate` change the account and the entries of `storyIds`, and saves them in the same
 * transaction. Without an account, it calls nothing and returns `undefined`.
 */
export async function updateEntries<Result>(
  database: Database,
  storyIds: readonly string[],
  mutate: (entries: StoryEntry[], account: Account) => Result,
): Promise<Result | undefined> {
  const transaction = database.transaction(['account', 'entries'], 'readwrite');
  const accountStore = transaction.objectStore('account');
  const entryStore = transaction.objectStore('entries');
  const account = await accountStore.get(CURRENT);
  if (!account) return undefined;

  const entries = await Promise.all(
    [...new Set(storyIds)].map(async (id) => (await entryStore.get(id)) ?? createEntry(id)),
  );
  const result = mutate(entries, account);
  await Promise.all([
    accountStore.put(account, CURRENT),
    // A work that was only glanced at leaves no entry.
    ...entries.map((entry) =>
      isEmptyEntry(entry) ? entryStore.delete(entry.storyId) : entryStore.put(entry),
    ),
    transaction.done,
  ]);
  return result;
}

export function updateWorkEntry<Result>(
  database: Database,
  workId: string,
  mutate: (entry: StoryEntry, account: Account) => Result,
): Promise<Result | undefined> {
  return updateEntries(
    database,
    [deriveWorkStoryId(workId)],
    ([entry], account) => entry && mutate(entry, account),
  );
}
