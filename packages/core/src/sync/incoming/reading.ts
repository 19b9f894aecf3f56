import type { RecordOf } from '@tuckleaf/api-client';
import type { Progress } from '@tuckleaf/domain';

import type { Transaction } from '../../database/database';
import { listProgress, saveProgress } from '../../progress/progress-repository';
import { saveSessions } from '../../sessions/session-repository';
import { listIds } from '../field-index';
import { queueAnchoring } from '../record-repository';
import type { DeviceIdentity } from '../sync-run';
import { selectRecords, type ReceivedBatch } from './received-batch';

export async function applyProgress(
  transaction: Transaction,
  batch: ReceivedBatch,
  device: DeviceIdentity,
): Promise<void> {
  const records = selectRecords(batch.records, 'progress');
  if (records.length === 0) return;
  const localRows = await listProgress(transaction, listIds(records));
  const localByStoryId = new Map(localRows.map((progress) => [progress.storyId, progress]));

  function keepsLocalRow(record: RecordOf<'progress'>): boolean {
    const local = localByStoryId.get(record.id);
    if (!local) return false;
    const { value, updatedAt } = record.position;
    const isSamePosition =
      value.chapterIndex === local.chapterIndex && value.offsetRatio === local.offsetRatio;
    // The server keeps this device's furthest position when the reader goes back from it.
    const isOwnPosition =
      value.deviceId === device.syncedDeviceId && local.deviceId === device.deviceId;
    // An update of the file moves the local row without changing its timestamp.
    const isAlreadyApplied =
      value.deviceId === local.deviceId &&
      updatedAt === local.updatedAt &&
      record.overriddenAt === batch.getLocalTimestamp(record, 'override');
    return isSamePosition || isOwnPosition || isAlreadyApplied;
  }

  const rows: Progress[] = [];
  for (const record of records) {
    const { value, updatedAt } = record.position;
    // An unsent position was reached without knowing this override, and must not be sent with it.
    if (!batch.acceptField(record, 'position', updatedAt)) continue;
    batch.acceptField(record, 'override', record.overriddenAt);
    if (!keepsLocalRow(record)) {
      rows.push({ ...value, storyId: record.id, textOffset: null, updatedAt });
    }
  }
  if (rows.length === 0) return;
  await saveProgress(transaction, rows);
  // Only a story with several versions can have the one that the position was saved in.
  await queueAnchoring(transaction, rows, { minVersionCount: 2 });
}

export async function applySessions(transaction: Transaction, batch: ReceivedBatch): Promise<void> {
  const sessions = selectRecords(batch.records, 'session')
    .filter((record) => batch.acceptField(record, 'session', record.session.updatedAt))
    .map(({ id, storyId, session }) => ({ id, storyId, ...session.value }));
  if (sessions.length > 0) await saveSessions(transaction, sessions);
}
