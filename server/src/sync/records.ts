import type { z } from 'zod';

import type { SyncChangeSchema, SyncRecordSchema } from './record-schemas';

export type SyncChange = z.infer<typeof SyncChangeSchema>;
export type SyncRecord = z.infer<typeof SyncRecordSchema>;
export type RecordType = Exclude<SyncRecord['type'], 'tombstone'>;
export type ChangeOf<Type extends RecordType> = Extract<SyncChange, { type: Type }>;
export type RecordOf<Type extends RecordType> = Extract<SyncRecord, { type: Type }>;
export type Tombstone = Extract<SyncRecord, { type: 'tombstone' }>;

export interface Field<Value> {
  value: Value;
  updatedAt: number;
}

/** The state that the server needs to merge a record. Clients never receive it. */
export interface MergeState {
  /** The highest unclamped timestamp that each recent client sent for each field. */
  clients: { clientId: string; timestamps: Record<string, number> }[];
  /** The client that last wrote or deleted a note's body, or made a position's override. */
  authorId?: string;
  /** Recent revisions of a note that were replaced, deleted or kept as a conflict copy. */
  pastRevisions?: string[];
  /** The name of a deleted personal tag, which a later use of the tag restores. */
  deletedName?: Field<string>;
}

export interface StoredRecord {
  record: SyncRecord;
  mergeState: MergeState;
  /** The account's clock at the record's last write: unique within the account. */
  changedAt: number;
}

/** Parents come before the records that refer to them. */
const APPLY_ORDER: RecordType[] = [
  'story',
  'personalTag',
  'storyTag',
  'progress',
  'highlight',
  'note',
  'session',
];

export function getRecordType(record: SyncChange): RecordType {
  return record.type === 'tombstone' ? record.recordType : record.type;
}

export function createKey(type: RecordType, id: string): string {
  return `${type}/${id}`;
}

export function getKey(record: SyncChange): string {
  return createKey(getRecordType(record), record.id);
}

export function getStoryId(record: SyncChange): string | null {
  if (record.type === 'personalTag') return null;
  return 'storyId' in record && getRecordType(record) !== 'story' ? record.storyId : record.id;
}

export function getParentKeys(record: SyncChange): string[] {
  const storyId = getStoryId(record);
  if (storyId === null || getRecordType(record) === 'story') return [];
  const tagKeys =
    record.type === 'storyTag' ? [createKey('personalTag', record.personalTagId)] : [];
  return [createKey('story', storyId), ...tagKeys];
}

export function getApplyRank(record: SyncChange): number {
  return APPLY_ORDER.indexOf(getRecordType(record));
}

export function sortParentsFirst(records: SyncRecord[]): SyncRecord[] {
  return [...records].sort((first, second) => getApplyRank(first) - getApplyRank(second));
}

/** Returns the keys of the stories and tags that `records` refer to and do not include. */
export function getMissingParentKeys(records: SyncRecord[]): string[] {
  const parentKeys = new Set(records.flatMap(getParentKeys));
  for (const record of records) parentKeys.delete(getKey(record));
  return [...parentKeys];
}
