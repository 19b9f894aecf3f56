import { toSyncedMetadata, type RecordOf } from '@tuckleaf/api-client';
import { EMPTY_METADATA, type StoryMetadata } from '@tuckleaf/domain';

import type { Transaction } from '../../database/database';
import { listStoriesByIds, saveStoryMetadata, type MetadataWrite } from '../../stories';
import { indexById, listIds } from '../field-index';
import { saveGenerations } from '../inclusion-repository';
import { saveStoryStates, type ReceivedStoryState } from '../record-repository';
import { selectRecords, type ReceivedBatch } from './received-batch';
import type { StoryPlan } from './story-lifecycle';

/** Compares the synced forms, so that a value which was truncated for the server stays whole here. */
function isSameMetadata(first: StoryMetadata, second: StoryMetadata): boolean {
  return JSON.stringify(toSyncedMetadata(first)) === JSON.stringify(toSyncedMetadata(second));
}

function acceptState(
  batch: ReceivedBatch,
  story: RecordOf<'story'>,
  plan: StoryPlan,
): ReceivedStoryState {
  const acceptField = (field: 'status' | 'userRating' | 'lastOpenedAt' | 'isDeleted') =>
    batch.acceptField(story, field, story[field].updatedAt);

  acceptField('isDeleted');
  return {
    id: story.id,
    addedAt: story.addedAt,
    ...(acceptField('status') && story.status.value),
    userRating: acceptField('userRating') ? story.userRating.value : undefined,
    lastOpenedAt: acceptField('lastOpenedAt') ? story.lastOpenedAt.value : undefined,
    syncEnabled: plan.syncedIds.has(story.id) ? true : undefined,
  };
}

export async function applyStories(
  transaction: Transaction,
  batch: ReceivedBatch,
  plan: StoryPlan,
): Promise<void> {
  const stories = selectRecords(batch.records, 'story');
  if (stories.length === 0) return;
  const localStories = indexById(await listStoriesByIds(transaction, listIds(stories)));

  const metadataWrites = stories.flatMap((story): MetadataWrite[] => {
    if (!batch.acceptField(story, 'metadata', story.metadata.updatedAt)) return [];
    const local = localStories.get(story.id);
    const metadata: StoryMetadata = { ...EMPTY_METADATA, ...local, ...story.metadata.value };
    const ownerId = plan.storyIdsByWorkId.get(metadata.sourceWorkId ?? '') ?? story.id;
    if (ownerId !== story.id) metadata.sourceWorkId = null;
    if (local && isSameMetadata(local, metadata)) return [];
    return [{ storyId: story.id, metadata, addedAt: story.addedAt }];
  });

  await saveStoryMetadata(transaction, metadataWrites);
  await saveStoryStates(
    transaction,
    stories.map((story) => acceptState(batch, story, plan)),
  );
  await saveGenerations(transaction, stories);
}
