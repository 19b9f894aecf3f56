import { createTimeSlicer } from '@tuckleaf/domain';

import type { RecordContext } from '../context';
import type { Transaction } from './database';

/** Every other query waits for a transaction, and each commit flushes the disk. */
const TRANSACTION_DURATION_MS = 50;

/** Does a small part of a long job, and returns whether any of the job may remain. */
export type BatchRunner = (transaction: Transaction) => Promise<boolean>;

/**
 * Repeats `runBatch` until its job is done or `signal` is aborted, in transactions that are short
 * on any device.
 */
export async function runBatches(
  { database, clock }: RecordContext,
  runBatch: BatchRunner,
  signal?: AbortSignal,
): Promise<void> {
  async function fillTransaction(transaction: Transaction): Promise<boolean> {
    while (await runBatch(transaction)) {
      if (clock.now() - transaction.startedAt >= TRANSACTION_DURATION_MS) return true;
    }
    return false;
  }

  const slicer = createTimeSlicer();
  while (!signal?.aborted && (await database.runTransaction(fillTransaction))) {
    await slicer.yieldIfExpired();
  }
}
