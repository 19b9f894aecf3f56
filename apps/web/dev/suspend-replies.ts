import type { RequestListener, Server } from 'node:http';

/** Leaves every request to `server` unanswered, until the returned function is called. */
export function suspendReplies(server: Server): () => void {
  const listeners = server.listeners('request') as RequestListener[];
  server.removeAllListeners('request');
  return () => listeners.forEach((listener) => server.on('request', listener));
}
