import { expect, it } from 'vitest';

import { runBatches } from '../../src/database/run-batches';
import { createTestContext } from '../support/context';

/** Runs a job of four batches, and returns the transaction of each batch that ran. */
async function runJob({ batchDuration, isAbortedByBatch = false }) {
  let now = 0;
  const context = await createTestContext({ clock: { now: () => now } });
  const controller = new AbortController();
  const transactions = [];
  async function runBatch(transaction) {
    now += batchDuration;
    if (isAbortedByBatch) controller.abort();
    return transactions.push(transaction) < 4;
  }

  await runBatches(context, runBatch, { signal: controller.signal });
  return transactions;
}

it('commits fast batches together', async () => {
  const transactions = await runJob({ batchDuration: 1 });

  expect(transactions).toHaveLength(4);
  expect(new Set(transactions).size).toBe(1);
});

it('commits each slow batch alone', async () => {
  expect(new Set(await runJob({ batchDuration: 1_000 })).size).toBe(4);
});

it('starts no transaction after an abort', async () => {
  expect(await runJob({ batchDuration: 1_000, isAbortedByBatch: true })).toHaveLength(1);
});
