import { toSyncedMetadata } from '@tuckleaf/api-client';
import type { ServerControls } from '@tuckleaf/api-client/dev/fake-server';
import { signInClient } from '@tuckleaf/api-client/dev/signed-in-client';
import { deriveWorkStoryId } from '@tuckleaf/domain';

/** Signs in to the same account as the extension, and reads and edits it through the API. */
export async function signInOtherDevice(server: ServerControls, email: string) {
  const { api, sync, pullRecords } = await signInClient(server, email);

  let latestTimestamp = 0;
  const issueTimestamp = () => (latestTimestamp = Math.max(latestTimestamp + 1, Date.now()));
  const stampValue = (value) => ({ value, updatedAt: issueTimestamp() });
  const getStoryId = ({ sourceWorkId }) => deriveWorkStoryId(sourceWorkId);

  async function findRecord(type: string, work) {
    return (await pullRecords(type)).find(({ id }) => id === getStoryId(work));
  }

  return {
    pullRecords,
    getMetadata: async (work) => (await findRecord('story', work))?.metadata.value,
    getStatus: async (work) => (await findRecord('story', work))?.status.value.status,
    getRating: async (work) => (await findRecord('story', work))?.userRating.value,
    getPosition: async (work) => (await findRecord('progress', work))?.position.value,

    addStories: (...works) =>
      sync.pushChanges(
        works.map((work) => ({
          type: 'story',
          id: getStoryId(work),
          metadata: stampValue(toSyncedMetadata(work)),
          isDeleted: stampValue(false),
        })),
      ),
    setStatus: (work, status) =>
      sync.pushChanges([
        { type: 'story', id: getStoryId(work), status: stampValue({ status, finishedAt: null }) },
      ]),
    setPosition: (work, chapterIndex: number, offsetRatio: number) =>
      sync.pushChanges([
        {
          type: 'progress',
          id: getStoryId(work),
          position: stampValue({
            chapterIndex,
            offsetRatio,
            overallPercent: 50,
            deviceId: 'phone',
          }),
          overriddenAt: issueTimestamp(),
        },
      ]),
    addNote: (work, body: string) =>
      sync.pushChanges([
        {
          type: 'note',
          id: crypto.randomUUID(),
          storyId: getStoryId(work),
          isConflictCopy: false,
          target: stampValue({ scope: 'story', chapterIndex: null, highlightId: null }),
          body: stampValue(body),
          isDeleted: stampValue(false),
        },
      ]),
    deleteStory: (work) => sync.deleteStory(getStoryId(work), issueTimestamp()),
    deleteAccount: api.deleteAccount,
  };
}

export type OtherDevice = Awaited<ReturnType<typeof signInOtherDevice>>;

export function createWorks(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    sourceWorkId: String(8_000_000_000 + index),
    title: `Story ${index}`,
  }));
}
