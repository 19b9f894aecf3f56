import { takeBatch, type SyncChange } from '@tuckleaf/api-client';

import type { SqlReader, Transaction } from '../../database/database';
import type { RecordType } from '../../edits';
import { listIds, loadFieldIndex } from '../field-index';
import {
  listQueuedRecords,
  settleFields,
  type FieldTimestamp,
  type RecordKey,
} from '../outbox-repository';
import type { DeviceIdentity, SyncRun } from '../sync-run';
import { markTagsSynced } from '../tag-repository';
import { BUILDER_LOADERS } from './change-builders';

const CHILD_TYPES: RecordType[] = ['progress', 'highlight', 'note', 'storyTag', 'session'];

export interface OutboxEntry {
  change: SyncChange;
  /** The outbox rows that `change` carries. */
  fields: FieldTimestamp[];
}

/** Stories go before their records. Edits of tags go last, after the links that they affect. */
async function listNextRecords(reader: SqlReader, maxCount: number): Promise<RecordKey[]> {
  const keys: RecordKey[] = [];
  for (const types of [['story'], CHILD_TYPES, ['personalTag']] as const) {
    const limit = maxCount - keys.length;
    keys.push(...(await listQueuedRecords(reader, { types, limit })));
  }
  return keys;
}

/** Also takes the records that have nothing to send out of the outbox. */
async function buildEntries(
  transaction: Transaction,
  device: DeviceIdentity,
  keys: readonly RecordKey[],
): Promise<OutboxEntry[]> {
  if (keys.length === 0) return [];
  const getRecordFields = await loadFieldIndex(transaction, keys);
  const entries: OutboxEntry[] = [];
  const obsoleteFields: FieldTimestamp[] = [];

  for (const type of new Set(keys.map((key) => key.type))) {
    const keysOfType = keys.filter((key) => key.type === type);
    const buildChange = await BUILDER_LOADERS[type](transaction, keysOfType, device);
    for (const key of keysOfType) {
      const recordFields = getRecordFields(key);
      const fields = Object.values(recordFields).flatMap((field) =>
        field?.outboxState ? field : [],
      );
      const change = buildChange(key, recordFields);
      if (change) entries.push({ change, fields });
      else obsoleteFields.push(...fields);
    }
  }
  await settleFields(transaction, obsoleteFields, null);
  return entries;
}

function getRequiredTagId(change: SyncChange): string | undefined {
  if (change.type === 'storyTag') return change.personalTagId;
  return change.type === 'tombstone' ? change.replacedBy : undefined;
}

/** Returns the changes of the next push, with the tags that they refer to; `[]` if there is none. */
export async function readNextBatch(
  transaction: Transaction,
  run: SyncRun,
): Promise<OutboxEntry[]> {
  const { device, requestSizes } = run;
  const keys = await listNextRecords(transaction, requestSizes.push);
  if (keys.length === 0) return [];
  const queuedEntries = await buildEntries(transaction, device, keys);
  if (queuedEntries.length === 0) return readNextBatch(transaction, run);

  const tagIds = new Set(queuedEntries.flatMap(({ change }) => getRequiredTagId(change) ?? []));
  const tagKeys = [...tagIds].map((id): RecordKey => ({ type: 'personalTag', id, storyId: null }));
  await markTagsSynced(transaction, listIds(tagKeys));
  const entries = [
    ...(await buildEntries(transaction, device, tagKeys)),
    ...queuedEntries.filter(({ change }) => !tagIds.has(change.id)),
  ];
  return entries.slice(0, takeBatch(entries.map((entry) => entry.change)).length);
}
