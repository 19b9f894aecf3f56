import type { Timestamp } from '@tuckleaf/domain';

export interface Clock {
  now(): Timestamp;
}

export const systemClock: Clock = { now: () => Date.now() };
