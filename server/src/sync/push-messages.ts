import { v4 as createUuid } from 'uuid';

import { FREE_STORY_LIMIT } from '../limits';
import type { DeleteStoryQuery, PushRequest, PushResult } from './schemas';

/** A deletion without `clientId` and `updatedAt` is stamped by the server and is never a repeat. */
export function createStoryDeletion(storyId: string, query: DeleteStoryQuery): PushRequest {
  const { clientId = createUuid(), updatedAt = Number.MAX_SAFE_INTEGER } = query;
  return {
    clientId,
    changes: [{ type: 'tombstone', recordType: 'story', id: storyId, storyId, updatedAt }],
  };
}

export function createPushReply(result: PushResult) {
  if (!result.rejections.some(({ reason }) => reason === 'limit_reached')) {
    return { statusCode: 200, body: result } as const;
  }
  const message = `Free sync covers ${FREE_STORY_LIMIT} stories`;
  return { statusCode: 403, body: { error: 'limit_reached', message, ...result } } as const;
}
