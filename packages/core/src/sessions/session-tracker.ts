import type { ReadingSession } from '@tuckleaf/domain';
import {
  extendSession,
  isSessionExpired,
  startSession,
  type ActiveSession,
  type SessionActivity,
} from '@tuckleaf/domain/reading';
import { v4 as createUuid } from 'uuid';

import type { RecordContext } from '../context';
import { recordEdits } from '../edits';
import { saveSessions } from './session-repository';

interface SessionTracker {
  /** Extends the active session, or starts one. It writes nothing. */
  recordActivity(activity: Omit<SessionActivity, 'occurredAt'>): void;
  /** Ends the active session now, or at its latest activity if it has been idle too long. */
  endSession(): void;
  /** Saves the sessions as they stand, so a killed process needs no recovery. */
  flush(): Promise<void>;
}

export function createSessionTracker(context: RecordContext, storyId: string): SessionTracker {
  const unsavedSessions = new Map<string, ReadingSession>();
  let active: { id: string; session: ActiveSession } | null = null;

  function recordActivity(activity: Omit<SessionActivity, 'occurredAt'>): void {
    const occurredAt = context.clock.now();
    if (active === null || isSessionExpired(active.session, occurredAt)) {
      // The first page turn after an idle period still counts the words of that page.
      const wordOffset = active?.session.furthestWordOffset ?? activity.wordOffset;
      active = { id: createUuid(), session: startSession(occurredAt, wordOffset) };
    }
    active.session = extendSession(active.session, { ...activity, occurredAt });

    const { id } = active;
    const { startedAt, endedAt } = active.session;
    const wordsRead = Math.round(active.session.wordsRead);
    if (endedAt > startedAt || wordsRead > 0) {
      unsavedSessions.set(id, { id, storyId, startedAt, endedAt, wordsRead });
    }
  }

  return {
    recordActivity,

    endSession() {
      if (active) recordActivity({ wordOffset: active.session.furthestWordOffset, isJump: false });
      active = null;
    },

    async flush() {
      const sessions = [...unsavedSessions.values()];
      if (sessions.length === 0) return;
      await context.database.runTransaction(async (transaction) => {
        await saveSessions(transaction, sessions);
        await recordEdits(
          transaction,
          sessions.map(({ id }) => ({
            recordType: 'session',
            recordId: id,
            storyId,
            fields: ['session'],
          })),
        );
      });
      for (const session of sessions) {
        if (unsavedSessions.get(session.id) === session) unsavedSessions.delete(session.id);
      }
    },
  };
}
