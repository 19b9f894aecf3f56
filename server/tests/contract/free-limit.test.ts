import { beforeEach, expect, it } from 'vitest';

import {
  createId,
  createNote,
  createStories,
  createStory,
  createTombstone,
  editStatus,
  restoreRecord,
  STORY_ID,
} from '../support/changes';
import { signInDevice } from '../support/device';
import { describeContract } from '../support/servers';

describeContract('the free limit', (server) => {
  let phone;
  const pullExtraStory = async () =>
    (await phone.pullType('story')).find(({ id }) => id === STORY_ID);

  /** Adds a 101st story, which was never opened, and then ends the unlimited tier. */
  async function downgradeWithExtraStory() {
    await server.setTier(phone.email, 'unlimited');
    await phone.push(createStory(), createNote('A note'));
    await server.setTier(phone.email, 'free');
  }

  beforeEach(async () => {
    phone = await signInDevice(server);
    expect((await phone.push(...createStories(100, 1))).status).toBe(200);
  });

  it('refuses the 101st story and its records with 403 limit_reached', async () => {
    const rejection = { storyId: STORY_ID, reason: 'limit_reached' };
    expect(await phone.push(createStory(), createNote('A note'))).toMatchObject({
      status: 403,
      body: {
        error: 'limit_reached',
        message: 'Free sync covers 100 stories',
        records: [],
        rejections: [rejection, rejection],
      },
    });
  });

  it('stores the rest of a batch that holds a refused story', async () => {
    const edit = { ...editStatus('Paused', 10), id: createId(1) };
    await phone.push(createStory(), edit);
    expect((await phone.pullType('story')).at(-1)).toMatchObject(edit);
  });

  it('frees a slot when a story is deleted', async () => {
    await phone.deleteStory(createId(1), 10);
    expect((await phone.push(createStory())).status).toBe(200);
  });

  it('lets a deletion free a slot for a story in the same batch', async () => {
    const tombstone = createTombstone(createStory({ id: createId(1) }), 10);
    expect((await phone.push(createStory(), tombstone)).status).toBe(200);
  });

  it('needs a slot to restore a deleted story', async () => {
    await phone.deleteStory(STORY_ID, 10);
    expect((await phone.push(restoreRecord(createStory(), 11))).status).toBe(403);
  });

  it('accepts the same change after an upgrade, with the same token', async () => {
    await phone.push(createStory());
    await server.setTier(phone.email, 'unlimited');
    await phone.push(createStory());
    expect((await phone.getAccount()).syncedStoryCount).toBe(101);
  });

  it('suspends all but the 100 most recently read stories after a downgrade', async () => {
    await server.setTier(phone.email, 'unlimited');
    await phone.push(...createStories(2, 101));
    await server.setTier(phone.email, 'free');
    const suspended = (await phone.pullType('story')).filter((story) => story.isSuspended);
    expect(suspended.map(({ id }) => id).sort()).toEqual([createId(1), createId(2)]);
    expect((await phone.getAccount()).syncedStoryCount).toBe(100);
  });

  it("keeps a suspended story's records readable", async () => {
    await downgradeWithExtraStory();
    expect(await phone.pullType('note')).toHaveLength(1);
  });

  it.each([editStatus('Paused', 10), createNote('Edited')])(
    'refuses a $type change to a suspended story',
    async (change) => {
      await downgradeWithExtraStory();
      expect((await phone.push(change)).status).toBe(403);
    },
  );

  it('resumes a suspended story that is included again in a free slot', async () => {
    await downgradeWithExtraStory();
    await phone.deleteStory(createId(1), 10);
    await phone.push(restoreRecord(createStory(), 11));
    expect((await pullExtraStory()).isSuspended).toBe(false);
  });

  it('resumes suspended stories with a new generation on an upgrade', async () => {
    await downgradeWithExtraStory();
    const { generation } = await pullExtraStory();
    await server.setTier(phone.email, 'unlimited');
    const story = await pullExtraStory();
    expect(story.isSuspended).toBe(false);
    expect(story.generation).toBeGreaterThan(generation);
  });
});
