import { isApiError } from './api-error';
import type { SessionManager } from './session-manager';
import type { PullPage, PullQuery, PushResult, SyncChange } from './types';

/** The account that an outbox and a cursor belong to. */
export interface SyncIdentity {
  userId: string;
  /** Random, and new at each sign-in. The server recognises repeated edits by it. */
  clientId: string;
}

/** Every call rejects with `signed_out` unless the identity's account is the one signed in. */
export interface SyncApi {
  /** Resolves on 403 `limit_reached` too, because the rest of the batch is stored. */
  pushChanges(changes: SyncChange[]): Promise<PushResult>;
  pullChanges(query: PullQuery): Promise<PullPage>;
  /**
   * `updatedAt` is the timestamp of the local deletion. With `since`, it rejects with
   * `story_changed` if the story has changes after that cursor.
   */
  deleteStory(storyId: string, updatedAt: number, since?: number): Promise<void>;
}

export function createSyncApi(
  { sendAuthorized }: SessionManager,
  { userId, clientId }: SyncIdentity,
): SyncApi {
  return {
    async pushChanges(changes) {
      try {
        return await sendAuthorized(
          { method: 'post', path: '/sync', body: { clientId, changes } },
          userId,
        );
      } catch (error) {
        if (!isApiError(error, 'limit_reached')) throw error;
        return error.reply as typeof error.reply & PushResult;
      }
    },
    pullChanges: (query) => sendAuthorized({ method: 'get', path: '/sync', query }, userId),
    deleteStory: (id, updatedAt, since) =>
      sendAuthorized(
        { method: 'delete', path: '/stories/{id}', id, query: { clientId, updatedAt, since } },
        userId,
      ),
  };
}
