import type { RecordOf, SyncRecord } from '@tuckleaf/api-client';

import type { Transaction } from '../../database/database';
import { removeStories } from '../../deletion/deletion-repository';
import { updateStoryState } from '../../stories';
import { indexById, listIds } from '../field-index';
import {
  listInclusionStates,
  removeGenerations,
  type InclusionState,
} from '../inclusion-repository';
import { makeLocalOnly } from '../local-only';
import { queueStories } from '../outbox-repository';
import { listRemovableStoryIds } from '../record-repository';
import { getRecordKey, selectRecords, selectTombstones } from './received-batch';
import { assignWorkIds } from './work-ids';

/** How the received records of each story are treated. */
export interface StoryPlan {
  /** Absent from the library, or deleted here. */
  ignoredIds: Set<string | null>;
  /** Received records only fill in what these stories lack. */
  localOnlyIds: Set<string | null>;
  /** The received stories that sync from now on. */
  syncedIds: Set<string>;
  /** Excluded here, and about to be removed from the server. */
  excludedIds: Set<string>;
  /** Their chapter indexes refer to a stored version, or to one that an export describes. */
  versionedIds: Set<string>;
  storyIdsByWorkId: Map<string, string>;
}

async function applyStoryTombstones(
  transaction: Transaction,
  tombstones: readonly RecordOf<'tombstone'>[],
): Promise<void> {
  if (tombstones.length === 0) return;
  const removableIds = await listRemovableStoryIds(transaction, tombstones);
  // Before the removal, which would otherwise be queued as a deletion made on this device.
  await makeLocalOnly(transaction, listIds(tombstones));
  await removeGenerations(transaction, listIds(tombstones));
  if (removableIds.length > 0) await removeStories(transaction, removableIds);
}

function isLocalOnly(state: InclusionState): boolean {
  return !state.isSynced && state.removalKind === null;
}

/** Whether this device may hold records of `story` that the server lacks. */
function needsUpload(state: InclusionState, story: RecordOf<'story'>): boolean {
  if (!state.isInLibrary) return false;
  return state.generation === null ? !state.isSynced : state.generation !== story.generation;
}

/** Starts, stops and removes stories as `records` require, before any field is written. */
export async function reconcileStories(
  transaction: Transaction,
  records: readonly SyncRecord[],
): Promise<StoryPlan> {
  const stories = selectRecords(records, 'story');
  await applyStoryTombstones(transaction, selectTombstones(records, 'story'));
  await makeLocalOnly(transaction, listIds(stories.filter((story) => story.isSuspended)));

  const plan: StoryPlan = {
    ignoredIds: new Set(),
    localOnlyIds: new Set(),
    syncedIds: new Set(),
    excludedIds: new Set(),
    versionedIds: new Set(),
    storyIdsByWorkId: await assignWorkIds(transaction, stories),
  };
  const storiesById = indexById(stories);
  const storyIds = new Set(records.flatMap((record) => getRecordKey(record).storyId ?? []));
  const uploadIds: string[] = [];
  const newlySyncedIds: string[] = [];

  for (const state of await listInclusionStates(transaction, [...storyIds])) {
    const story = storiesById.get(state.id);
    if (state.removalKind === 'exclusion') plan.excludedIds.add(state.id);
    if (state.hasVersion) plan.versionedIds.add(state.id);
    if (state.removalKind === 'deletion' || (!story && !state.isInLibrary)) {
      plan.ignoredIds.add(state.id);
    } else if (story && !story.isSuspended) {
      if (state.removalKind === null) plan.syncedIds.add(state.id);
      if (needsUpload(state, story)) uploadIds.push(state.id);
      if (state.isInLibrary && isLocalOnly(state)) newlySyncedIds.push(state.id);
    } else if (isLocalOnly(state)) {
      plan.localOnlyIds.add(state.id);
    }
  }
  await queueStories(transaction, uploadIds);
  // A deletion that was confirmed for a local-only story must not reach the account's records.
  if (newlySyncedIds.length > 0) {
    await updateStoryState(transaction, newlySyncedIds, { deletedAt: null });
  }
  return plan;
}
