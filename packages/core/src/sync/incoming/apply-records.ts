import type { SyncRecord } from '@tuckleaf/api-client';

import type { Transaction } from '../../database/database';
import { observeTimestamp } from '../../edits';
import { loadFieldIndex } from '../field-index';
import { saveReceivedTimestamps } from '../outbox-repository';
import type { DeviceIdentity } from '../sync-run';
import { applyHighlights } from './highlights';
import { applyNotes } from './notes';
import { applyPersonalTags } from './personal-tags';
import { applyProgress, applySessions } from './reading';
import { createReceivedBatch, getRecordKey } from './received-batch';
import { applyStories } from './stories';
import { reconcileStories } from './story-lifecycle';

/**
 * Writes a pulled page or a push's reply, in a number of statements that does not depend on the
 * number of records. `cursor` is the one that came with them.
 */
export async function applyRecords(
  transaction: Transaction,
  device: DeviceIdentity,
  { records, cursor }: { records: readonly SyncRecord[]; cursor: number },
): Promise<void> {
  if (records.length === 0) return;
  const plan = await reconcileStories(transaction, records);
  const applicable = records.filter((record) => !plan.ignoredIds.has(getRecordKey(record).storyId));
  const getRecordFields = await loadFieldIndex(transaction, applicable.map(getRecordKey));
  const batch = createReceivedBatch(applicable, getRecordFields, plan.localOnlyIds);

  await applyStories(transaction, batch, plan);
  await applyPersonalTags(transaction, batch);
  await applyHighlights(transaction, batch);
  await applyNotes(transaction, batch, plan);
  await applyProgress(transaction, batch, device);
  await applySessions(transaction, batch);

  await saveReceivedTimestamps(transaction, batch.acceptedFields);
  await observeTimestamp(
    transaction,
    batch.acceptedFields.reduce((latest, field) => Math.max(latest, field.updatedAt), cursor),
  );
}
