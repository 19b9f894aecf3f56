import type { Timestamp } from '../story';

export const SESSION_IDLE_TIMEOUT_MS = 5 * 60_000;

/** A reading session in progress. `endedAt` is the time of its latest activity. */
export interface ActiveSession {
  startedAt: Timestamp;
  endedAt: Timestamp;
  wordsRead: number;
  /** The furthest `wordOffset` since the latest jump. Only words beyond it count as read. */
  furthestWordOffset: number;
}

export interface SessionActivity {
  occurredAt: Timestamp;
  /** The number of the story's words before the position. */
  wordOffset: number;
  isJump: boolean;
}

export function startSession(startedAt: Timestamp, wordOffset: number): ActiveSession {
  return { startedAt, endedAt: startedAt, wordsRead: 0, furthestWordOffset: wordOffset };
}

/** A clock that was set back also expires the session, so its duration is never negative. */
export function isSessionExpired(session: ActiveSession, now: Timestamp): boolean {
  return now < session.endedAt || now - session.endedAt >= SESSION_IDLE_TIMEOUT_MS;
}

export function extendSession(session: ActiveSession, activity: SessionActivity): ActiveSession {
  const { occurredAt, wordOffset, isJump } = activity;
  const newWords = isJump ? 0 : Math.max(wordOffset - session.furthestWordOffset, 0);
  return {
    startedAt: session.startedAt,
    endedAt: occurredAt,
    wordsRead: session.wordsRead + newWords,
    furthestWordOffset: isJump ? wordOffset : session.furthestWordOffset + newWords,
  };
}
