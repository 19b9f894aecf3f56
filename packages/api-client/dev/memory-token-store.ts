import type { Session, TokenStore } from '../src';

export function createMemoryTokenStore(): TokenStore {
  let storedSession: Session | null = null;
  return {
    loadSession: async () => storedSession,
    saveSession: async (session) => {
      storedSession = session;
    },
    clearSession: async () => {
      storedSession = null;
    },
  };
}
