import type { ChangeOf } from '@tuckleaf/api-client';

import { listIds } from '../field-index';
import {
  deleteRemovals,
  removeGenerations,
  type Removal,
  type RemovalKind,
} from '../inclusion-repository';
import { pullChanges } from '../incoming/pull';
import { makeLocalOnly } from '../local-only';
import type { SyncRun } from '../sync-run';
import { applyPushResult } from './push';

/** Returns whether the server accepted every removal. */
async function pushTombstones(
  run: SyncRun,
  kind: RemovalKind,
  removals: readonly Removal[],
  since?: number,
): Promise<boolean> {
  const tombstones = removals.map(({ id, updatedAt }): ChangeOf<'tombstone'> => ({
    type: 'tombstone',
    recordType: 'story',
    id,
    storyId: id,
    updatedAt,
    since,
  }));
  const result = await run.api.pushChanges(tombstones);
  const refusedIds = new Set(result.rejections.map((rejection) => rejection.storyId));
  const removedIds = listIds(removals).filter((id) => !refusedIds.has(id));
  await run.runTransaction(async (transaction, account) => {
    await deleteRemovals(transaction, kind, removedIds);
    if (kind === 'exclusion') {
      await makeLocalOnly(transaction, removedIds);
      await removeGenerations(transaction, removedIds);
    }
    await applyPushResult(transaction, run, account, result);
  });
  return refusedIds.size === 0;
}

export async function sendDeletions(run: SyncRun, deletions: readonly Removal[]): Promise<void> {
  const [deletion] = deletions;
  if (!deletion || deletions.length > 1) {
    await pushTombstones(run, 'deletion', deletions);
    return;
  }
  await run.api.deleteStory(deletion.id, deletion.updatedAt);
  await run.runTransaction((transaction) => deleteRemovals(transaction, 'deletion', [deletion.id]));
}

/** The server refuses an exclusion until this device has pulled everything that it would destroy. */
export async function sendExclusions(
  run: SyncRun,
  exclusions: readonly Removal[],
  cursor: number,
): Promise<void> {
  if (!(await pushTombstones(run, 'exclusion', exclusions, cursor))) await pullChanges(run);
}
