import type { RecordContext } from '../context';
import type { Transaction } from '../database/database';
import { advanceEditClock } from '../edits';
import { recordStoryEdits, updateStoryState } from '../stories';
import { requireSyncAccount } from './account';
import {
  getSyncCounts,
  saveSyncAccount,
  type SyncAccount,
  type SyncCounts,
} from './account-repository';
import { listIds } from './field-index';
import {
  deleteRemovals,
  insertExclusions,
  listInclusionStates,
  listLocalOnlyStoryIds,
  listSyncedStoryIds,
} from './inclusion-repository';
import { queueStories } from './outbox-repository';

interface InclusionResult {
  includedCount: number;
  /** The stories that stay local-only because the free limit has no slot for them. */
  refusedCount: number;
}

interface OfferAnswer {
  includesRecentStories: boolean;
  includesNewImports: boolean;
}

/** Returns how many local-only stories the account has capacity for. */
export function countIncludableStories(
  { storyLimit }: SyncAccount,
  { storyCount, syncedStoryCount }: SyncCounts,
): number {
  return Math.max(0, Math.min(storyLimit ?? Infinity, storyCount) - syncedStoryCount);
}

async function writeInclusions(
  transaction: Transaction,
  storyIds: readonly string[],
): Promise<InclusionResult> {
  const account = await requireSyncAccount(transaction);
  // Choosing a story answers the offer, which would otherwise hold it back.
  await saveSyncAccount(transaction, { ...account, isOfferPending: false });
  const { syncedStoryCount } = await getSyncCounts(transaction);
  const states = await listInclusionStates(transaction, storyIds);
  const candidateIds = listIds(states.filter((state) => state.isInLibrary && !state.isSynced));
  const freeSlotCount = Math.max(0, (account.storyLimit ?? Infinity) - syncedStoryCount);
  const includedIds = candidateIds.slice(0, freeSlotCount);

  await updateStoryState(transaction, includedIds, { syncEnabled: true });
  await deleteRemovals(transaction, 'exclusion', includedIds);
  await recordStoryEdits(transaction, includedIds, ['isDeleted']);
  await queueStories(transaction, includedIds);
  return {
    includedCount: includedIds.length,
    refusedCount: candidateIds.length - includedIds.length,
  };
}

/** Turns sync on for as many of `storyIds`, in order, as the account has capacity for. */
export function includeStories(
  { database }: RecordContext,
  storyIds: readonly string[],
): Promise<InclusionResult> {
  return database.runTransaction((transaction) => writeInclusions(transaction, storyIds));
}

/** Makes the stories local-only at once: only the removal of their server records is still sent. */
export function excludeStories(
  { database }: RecordContext,
  storyIds: readonly string[],
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const syncedIds = await listSyncedStoryIds(transaction, storyIds);
    await updateStoryState(transaction, syncedIds, { syncEnabled: false });
    await advanceEditClock(transaction);
    await insertExclusions(transaction, syncedIds);
  });
}

/** Applies the choice that follows a sign-in, which also lets the outbox be sent. */
export function answerSyncOffer(
  { database }: RecordContext,
  { includesRecentStories, includesNewImports }: OfferAnswer,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const account = await requireSyncAccount(transaction);
    await saveSyncAccount(transaction, { ...account, includesNewImports, isOfferPending: false });
    if (includesRecentStories) {
      await writeInclusions(transaction, await listLocalOnlyStoryIds(transaction));
    }
  });
}
