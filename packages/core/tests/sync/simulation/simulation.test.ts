import { startTestServer } from '@tuckleaf/api-client/dev/test-server';
import { afterAll, expect, test } from 'vitest';

import { runSimulation } from './run-simulation';

const seedCount = Number(process.env.SYNC_SEED_COUNT ?? 10);
const seeds = Array.from({ length: seedCount }, (_, index) => index + 1);

const clock = { time: 0 };
const server = await startTestServer({ instanceCount: 2, getTime: () => clock.time });
afterAll(() => server.close(), 60_000);

test.each(seeds)(
  'three devices converge and lose no note text with seed %i',
  async (seed) => {
    const { deviceStates, restoredState, lostTexts } = await runSimulation(server, clock, seed);

    expect(lostTexts).toEqual([]);
    for (const state of deviceStates) expect(state).toEqual(restoredState);
  },
  60_000,
);
