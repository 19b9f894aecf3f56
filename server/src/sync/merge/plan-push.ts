import {
  createKey,
  getApplyRank,
  getKey,
  getParentKeys,
  getRecordType,
  getStoryId,
  sortParentsFirst,
  type RecordType,
  type StoredRecord,
  type SyncChange,
  type Tombstone,
} from '../records';
import type { PushRequest, PushResult, Rejection } from '../schemas';
import { FieldMerger } from './field-merger';
import { mergeHighlight } from './highlights';
import { deleteNote, mergeNote } from './notes';
import { deletePersonalTag, mergePersonalTag, mergeStoryTag } from './personal-tags';
import { mergeProgress } from './progress';
import { RecordSet, type SyncAccount, type WritePlan } from './record-set';
import { mergeSession } from './sessions';
import { deleteStory, mergeStory } from './stories';
import { acceptTombstone, isDeletedBy } from './tombstones';

/** The union of three sets of an account's records. */
export interface RecordSelection {
  keys?: string[];
  types?: RecordType[];
  /** Stories whose every record is selected. */
  storyIds?: string[];
}

function isTombstoneOf(type: RecordType, change: SyncChange): boolean {
  return change.type === 'tombstone' && change.recordType === type;
}

/** Returns the stored records that `planPush` needs in order to merge `changes`. */
export function getPushSelection(changes: SyncChange[]): RecordSelection {
  const keys = [
    ...new Set(changes.flatMap((change) => [getKey(change), ...getParentKeys(change)])),
  ];
  const storyIds = changes
    .filter(
      (change) =>
        change.type === 'storyTag' || (change.type === 'tombstone' && change.since !== undefined),
    )
    .flatMap((change) => getStoryId(change) ?? []);
  if (changes.some((change) => isTombstoneOf('personalTag', change))) {
    return { keys, storyIds, types: ['personalTag', 'storyTag'] };
  }
  const hasLinks = changes.some((change) => change.type === 'storyTag');
  return { keys, storyIds, types: hasLinks ? ['personalTag'] : [] };
}

function mergeTombstone(
  records: RecordSet,
  merger: FieldMerger,
  change: Tombstone,
): Rejection['reason'] | undefined {
  if (change.recordType === 'story') return deleteStory(records, merger, change);
  if (change.recordType === 'note') return deleteNote(records, merger, change);
  if (change.recordType === 'personalTag') return deletePersonalTag(records, merger, change);
  const tombstone = acceptTombstone(merger, change);
  if (tombstone && isDeletedBy(records.findRecord(change.recordType, change.id), tombstone)) {
    records.saveRecord(tombstone, merger.getState());
  }
  return undefined;
}

function checkParentStory(records: RecordSet, change: SyncChange): Rejection['reason'] | undefined {
  const storyId = getStoryId(change);
  if (storyId === null || getRecordType(change) === 'story') return undefined;
  const story = records.findRecord('story', storyId);
  if (!story) return 'incomplete';
  if (story.type === 'tombstone') return 'story_deleted';
  return story.isSuspended ? 'limit_reached' : undefined;
}

/** Returns the reason if `change` is refused. */
function mergeChange(
  records: RecordSet,
  clientId: string,
  change: SyncChange,
): Rejection['reason'] | undefined {
  if (records.isFull && !records.findByKey(getKey(change))) {
    // A deletion is never refused, and this one has nothing to delete.
    return change.type === 'tombstone' ? undefined : 'account_full';
  }
  const merger = new FieldMerger(records.getMergeState(change), clientId, records.now);
  switch (change.type) {
    case 'story':
      return mergeStory(records, merger, change);
    case 'progress':
      return mergeProgress(records, merger, change);
    case 'highlight':
      return mergeHighlight(records, merger, change);
    case 'note':
      return mergeNote(records, merger, change);
    case 'personalTag':
      return mergePersonalTag(records, merger, change);
    case 'storyTag':
      return mergeStoryTag(records, merger, change);
    case 'session':
      return mergeSession(records, merger, change);
    case 'tombstone':
      return mergeTombstone(records, merger, change);
  }
}

/**
 * Deleted stories come first, to free their slots. Deleted tags come last, and the latest of them
 * first, so that each finds its replacement.
 */
function getMergeRank(change: SyncChange): number {
  if (isTombstoneOf('story', change)) return -1;
  return isTombstoneOf('personalTag', change) ? Number.MAX_SAFE_INTEGER : getApplyRank(change);
}

function compareMergeOrder(first: SyncChange, second: SyncChange): number {
  const getDeletionTime = (change: SyncChange) =>
    change.type === 'tombstone' ? change.updatedAt : 0;
  return (
    getMergeRank(first) - getMergeRank(second) || getDeletionTime(second) - getDeletionTime(first)
  );
}

/** Merges a batch into `storedRecords`, without side effects. */
export function planPush(
  account: SyncAccount,
  storedRecords: StoredRecord[],
  { clientId, changes }: PushRequest,
  currentTime: number,
  recordLimit: number,
): { plan: WritePlan; result: PushResult } {
  const records = new RecordSet(account, storedRecords, currentTime, recordLimit);
  const replyKeys = new Set(changes.map(getKey));
  const rejections: Rejection[] = [];
  const storyRejections = new Map<string | null, Rejection['reason']>();
  const entries = [...changes.entries()].sort(([, first], [, second]) =>
    compareMergeOrder(first, second),
  );

  for (const [index, change] of entries) {
    const storyId = getStoryId(change);
    const reason =
      storyRejections.get(storyId) ??
      checkParentStory(records, change) ??
      mergeChange(records, clientId, change);
    if (!reason) continue;
    rejections.push({ index, storyId, reason });
    if (change.type === 'story') storyRejections.set(storyId, reason);
    for (const key of getParentKeys(change)) replyKeys.add(key);
  }

  const plan = records.getWritePlan();
  for (const { record } of plan.writes) {
    replyKeys.add(getKey(record));
    // A link can move to a renamed tag that this client has not pulled yet.
    if (record.type === 'storyTag') replyKeys.add(createKey('personalTag', record.personalTagId));
  }
  const result = {
    records: sortParentsFirst([...replyKeys].flatMap((key) => records.findByKey(key) ?? [])),
    rejections: rejections.sort((first, second) => first.index - second.index),
    previousCursor: account.clock,
    cursor: plan.counters.clock,
  };
  return { plan, result };
}
