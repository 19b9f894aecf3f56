import { v4 as createUuid } from 'uuid';

import { HttpError } from '../errors';
import { FREE_STORY_LIMIT } from '../limits';
import type { DeleteStoryQuery, PushRequest, PushResult } from './schemas';

/** A deletion without `clientId` and `updatedAt` is stamped by the server and is never a repeat. */
export function createStoryDeletion(storyId: string, query: DeleteStoryQuery): PushRequest {
  const { clientId = createUuid(), updatedAt = Number.MAX_SAFE_INTEGER, since } = query;
  return {
    clientId,
    changes: [{ type: 'tombstone', recordType: 'story', id: storyId, storyId, updatedAt, since }],
  };
}

export function assertStoryDeleted({ rejections }: PushResult): void {
  if (rejections.length > 0) {
    throw new HttpError('story_changed', 'The story has changes after the cursor in since');
  }
}

export function createPushReply(result: PushResult) {
  if (!result.rejections.some(({ reason }) => reason === 'limit_reached')) {
    return { statusCode: 200, body: result } as const;
  }
  const message = `Free sync covers ${FREE_STORY_LIMIT} stories`;
  return { statusCode: 403, body: { error: 'limit_reached', message, ...result } } as const;
}
