import type { Session, TokenStore } from '@tuckleaf/api-client';
import { openDB, type DBSchema } from 'idb';

const SESSION_KEY = 'current';

interface SessionSchema extends DBSchema {
  sessions: { key: string; value: Session };
}

/** Unlike `localStorage`, IndexedDB never returns a token that another tab has replaced. */
export async function openTokenStore(): Promise<TokenStore> {
  const database = await openDB<SessionSchema>('tuckleaf-session', 1, {
    upgrade: (newDatabase) => void newDatabase.createObjectStore('sessions'),
  });
  return {
    loadSession: async () => (await database.get('sessions', SESSION_KEY)) ?? null,
    async saveSession(session) {
      await database.put('sessions', session, SESSION_KEY);
    },
    clearSession: () => database.clear('sessions'),
  };
}
