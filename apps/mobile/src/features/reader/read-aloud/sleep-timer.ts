import type { Timestamp } from '@tuckleaf/domain';

const MINUTE_MS = 60_000;

export const SLEEP_DURATIONS = [15, 30, 60, 'chapterEnd'] as const;
/** A number of minutes, or the rest of the chapter. */
export type SleepDuration = (typeof SLEEP_DURATIONS)[number];

/** It is checked between sentences, so it needs no timeout and never cuts a sentence short. */
export interface SleepTimer {
  duration: SleepDuration;
  startedAt: Timestamp;
}

export function getMinutesLeft({ duration, startedAt }: SleepTimer, now: Timestamp): number | null {
  return duration === 'chapterEnd'
    ? null
    : Math.max(Math.ceil(duration - (now - startedAt) / MINUTE_MS), 0);
}

export function isSleepTimerExpired(
  timer: SleepTimer,
  now: Timestamp,
  isAtChapterEnd: boolean,
): boolean {
  return timer.duration === 'chapterEnd' ? isAtChapterEnd : getMinutesLeft(timer, now) === 0;
}
