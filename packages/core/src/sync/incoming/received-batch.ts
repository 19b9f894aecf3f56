import type { RecordOf, SyncRecord } from '@tuckleaf/api-client';
import type { Timestamp } from '@tuckleaf/domain';

import type { RecordType } from '../../edits';
import type { GetRecordFields } from '../field-index';
import type { FieldTimestamp, RecordKey } from '../outbox-repository';

export function getRecordKey(record: SyncRecord): RecordKey {
  const { id } = record;
  switch (record.type) {
    case 'tombstone':
      return { type: record.recordType, id, storyId: record.storyId };
    case 'story':
    case 'progress':
      return { type: record.type, id, storyId: id };
    case 'personalTag':
      return { type: record.type, id, storyId: null };
    case 'highlight':
    case 'note':
    case 'storyTag':
    case 'session':
      return { type: record.type, id, storyId: record.storyId };
  }
}

export function selectRecords<Type extends SyncRecord['type']>(
  records: readonly SyncRecord[],
  type: Type,
): RecordOf<Type>[] {
  return records.filter((record): record is RecordOf<Type> => record.type === type);
}

export function selectTombstones(records: readonly SyncRecord[], type: RecordType) {
  return selectRecords(records, 'tombstone').filter(({ recordType }) => recordType === type);
}

export type ReceivedBatch = ReturnType<typeof createReceivedBatch>;

/**
 * Decides which received fields replace the local ones, and collects their timestamps. A field is
 * protected if it is in the outbox, or if it has a local value in a story that does not sync.
 */
export function createReceivedBatch(
  records: readonly SyncRecord[],
  getRecordFields: GetRecordFields,
  localOnlyStoryIds: ReadonlySet<string | null>,
) {
  const acceptedFields: FieldTimestamp[] = [];

  function isProtected(key: RecordKey, field: string): boolean {
    const state = getRecordFields(key)[field];
    return (
      state !== undefined && (state.outboxState !== null || localOnlyStoryIds.has(key.storyId))
    );
  }

  /** Returns whether the caller must apply the field's value. */
  function acceptField(record: SyncRecord, field: string, updatedAt: Timestamp): boolean {
    const key = getRecordKey(record);
    if (isProtected(key, field)) return false;
    acceptedFields.push({ type: key.type, id: key.id, storyId: key.storyId, field, updatedAt });
    return true;
  }

  return {
    records,
    acceptedFields,
    acceptField,
    isProtected: (record: SyncRecord, field: string) => isProtected(getRecordKey(record), field),
    getLocalTimestamp: (record: SyncRecord, field: string) =>
      getRecordFields(getRecordKey(record))[field]?.updatedAt,

    /** Returns the ids to remove. A record with an unsent Undo or unsent text stays. */
    acceptTombstones: (type: RecordType) =>
      selectTombstones(records, type)
        .filter((tombstone) => !isProtected(getRecordKey(tombstone), 'body'))
        .filter((tombstone) => acceptField(tombstone, 'isDeleted', tombstone.updatedAt))
        .map((tombstone) => tombstone.id),
  };
}
