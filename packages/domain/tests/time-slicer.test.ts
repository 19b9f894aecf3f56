import { afterEach, expect, test, vi } from 'vitest';

import { createTimeSlicer, setSliceScheduler } from '../src/time-slicer';

afterEach(() => vi.useRealTimers());

test.each([
  { elapsedMs: 15, expectedYieldCount: 0 },
  { elapsedMs: 16, expectedYieldCount: 1 },
])(
  'after $elapsedMs ms, a slicer yields through the scheduler $expectedYieldCount times',
  async ({ elapsedMs, expectedYieldCount }) => {
    vi.useFakeTimers();
    const scheduler = vi.fn((callback) => callback());
    setSliceScheduler(scheduler);
    const slicer = createTimeSlicer();

    vi.advanceTimersByTime(elapsedMs);
    await slicer.yieldIfExpired();

    expect(scheduler).toHaveBeenCalledTimes(expectedYieldCount);
  },
);
