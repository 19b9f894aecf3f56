import { randomUUID } from 'node:crypto';

import { signInClient, stampValue } from '@tuckleaf/api-client/dev/signed-in-client';

/** Another client of the account, which calls `server` without an app. */
export async function connectRemoteDevice(server, email: string) {
  const { api, sync, pullRecords } = await signInClient(server, email);

  return {
    api,
    pullRecords,
    async pushStories(storyCount: number, metadata = {}) {
      const storyIds = Array.from({ length: storyCount }, () => randomUUID());
      await sync.pushChanges(
        storyIds.map((id, index) => ({
          type: 'story',
          id,
          addedAt: 1,
          metadata: stampValue({
            title: `Synced story ${index + 1}`,
            authors: ['inkandember'],
            ...metadata,
          }),
          isDeleted: stampValue(false),
        })),
      );
      return storyIds;
    },
    pushMetadata: (id: string, metadata) =>
      sync.pushChanges([{ type: 'story', id, metadata: stampValue(metadata) }]),
    pushPosition(id: string, chapterIndex: number) {
      const position = stampValue({
        chapterIndex,
        offsetRatio: 0,
        overallPercent: 60,
        deviceId: 'remote',
      });
      return sync.pushChanges([{ type: 'progress', id, position, overriddenAt: 0 }]);
    },
    pushSession(storyId: string, { minutes, wordsRead, daysAgo = 1 }) {
      const startedAt = Date.now() - daysAgo * 24 * 60 * 60_000;
      const session = stampValue({ startedAt, endedAt: startedAt + minutes * 60_000, wordsRead });
      return sync.pushChanges([{ type: 'session', id: randomUUID(), storyId, session }]);
    },
  };
}
