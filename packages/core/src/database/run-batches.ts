import { createTimeSlicer } from '@tuckleaf/domain';

import type { RecordContext } from '../context';
import type { Transaction } from './database';

const DEFAULT_COMMIT_INTERVAL_MS = 40;

/** Does a small part of a long job, and returns whether any of the job may remain. */
export type BatchRunner = (transaction: Transaction) => Promise<boolean>;

interface BatchOptions {
  /** Other queries wait about this long. A shorter interval means more flushes to disk. */
  commitIntervalMs?: number;
  signal?: AbortSignal;
}

/** Repeats `runBatch` until its job is done, in transactions that are short on any device. */
export async function runBatches(
  { database, clock }: RecordContext,
  runBatch: BatchRunner,
  { commitIntervalMs = DEFAULT_COMMIT_INTERVAL_MS, signal }: BatchOptions = {},
): Promise<void> {
  async function fillTransaction(transaction: Transaction): Promise<boolean> {
    while (await runBatch(transaction)) {
      if (clock.now() - transaction.startedAt >= commitIntervalMs) return true;
    }
    return false;
  }

  const slicer = createTimeSlicer();
  while (!signal?.aborted && (await database.runTransaction(fillTransaction))) {
    await slicer.yieldIfExpired();
  }
}
