import { FREE_STORY_LIMIT } from '../../limits';
import type { ChangeOf, Field, RecordOf, Tombstone } from '../records';
import type { Rejection } from '../schemas';
import type { FieldMerger } from './field-merger';
import { mergeMetadata } from './metadata';
import type { RecordSet } from './record-set';
import { acceptTombstone, isRestoredBy } from './tombstones';

type Story = RecordOf<'story'>;

const DEFAULT_STATUS: Story['status'] = {
  value: { status: 'Saved', finishedAt: null },
  updatedAt: 0,
};
const DEFAULT_NULL = { value: null, updatedAt: 0 };

function hasFreeSlot({ tier, counters }: RecordSet): boolean {
  return tier === 'unlimited' || counters.syncedStoryCount < FREE_STORY_LIMIT;
}

function createStory(merger: FieldMerger, change: ChangeOf<'story'>): Story | undefined {
  if (!change.metadata || !change.isDeleted) return undefined;
  return {
    type: 'story',
    id: change.id,
    addedAt: Math.min(change.addedAt ?? merger.now, merger.now),
    metadata: merger.acceptField('metadata', change.metadata),
    status: merger.acceptField('status', change.status ?? DEFAULT_STATUS),
    userRating: merger.acceptField('userRating', change.userRating ?? DEFAULT_NULL),
    lastOpenedAt: merger.acceptField('lastOpenedAt', change.lastOpenedAt ?? DEFAULT_NULL),
    isDeleted: merger.acceptField('isDeleted', change.isDeleted),
    generation: merger.now,
    isSuspended: false,
  };
}

function updateStory(merger: FieldMerger, stored: Story, change: ChangeOf<'story'>): Story {
  /** Any value replaces a default, including one that has no timestamp itself. */
  function mergeOverDefault<Value>(
    fieldName: string,
    defaultField: Field<Value>,
    storedField: Field<Value>,
    incoming: Field<Value> | undefined,
  ): Field<Value> {
    const isDefault = JSON.stringify(storedField) === JSON.stringify(defaultField);
    return isDefault && incoming
      ? merger.acceptField(fieldName, incoming)
      : merger.mergeField(fieldName, storedField, incoming);
  }

  return {
    ...stored,
    addedAt: Math.min(stored.addedAt, change.addedAt ?? stored.addedAt),
    metadata: mergeMetadata(stored.metadata, merger.acceptNewField('metadata', change.metadata)),
    status: mergeOverDefault('status', DEFAULT_STATUS, stored.status, change.status),
    userRating: mergeOverDefault('userRating', DEFAULT_NULL, stored.userRating, change.userRating),
    lastOpenedAt: mergeOverDefault(
      'lastOpenedAt',
      DEFAULT_NULL,
      stored.lastOpenedAt,
      change.lastOpenedAt,
    ),
    isDeleted: merger.mergeField('isDeleted', stored.isDeleted, change.isDeleted),
  };
}

/** The new `generation` tells clients to upload what they edited while the story was suspended. */
export function resumeStory(story: Story, now: number): Story {
  return { ...story, generation: now, isSuspended: false };
}

export function mergeStory(
  records: RecordSet,
  merger: FieldMerger,
  change: ChangeOf<'story'>,
): Rejection['reason'] | undefined {
  let stored = records.findRecord('story', change.id);
  if (stored?.type === 'story') {
    if (stored.isSuspended) {
      if (!change.isDeleted || !hasFreeSlot(records)) return 'limit_reached';
      stored = resumeStory(stored, records.now);
    }
    records.saveRecord(updateStory(merger, stored, change), merger.getState());
    return undefined;
  }
  if (stored && !isRestoredBy(merger, stored, change.isDeleted)) return 'story_deleted';
  const story = createStory(merger, change);
  if (!story) return 'incomplete';
  if (!hasFreeSlot(records)) return 'limit_reached';
  records.saveRecord(story, merger.getState());
  return undefined;
}

/**
 * A deletion applies whatever its timestamp, unless the same client has superseded it. A client
 * that keeps the story local-only sets `since`, so that it first pulls what it would destroy.
 */
export function deleteStory(
  records: RecordSet,
  merger: FieldMerger,
  { since, ...change }: Tombstone,
): 'story_changed' | undefined {
  const tombstone = acceptTombstone(merger, change);
  if (!tombstone) return undefined;
  const stored = records.findRecord('story', change.id);
  if (stored?.type === 'story') {
    if (since !== undefined && records.hasChangesAfter(change.id, since)) return 'story_changed';
    records.purgeChildren(change.id);
  }
  const isStoredLater = stored?.type === 'tombstone' && stored.updatedAt > tombstone.updatedAt;
  records.saveRecord(isStoredLater ? stored : tombstone, merger.getState());
  return undefined;
}
