import { beforeEach, expect, it } from 'vitest';

import {
  createHighlight,
  createId,
  createNote,
  createSession,
  createStories,
  createStory,
  editNote,
  editStatus,
  STORY_ID,
} from '../support/changes';
import { signInTwoDevices } from '../support/device';
import { describeContract } from '../support/servers';

function defineTests(server) {
  let phone, tablet;

  beforeEach(async () => {
    [phone, tablet] = await signInTwoDevices(server);
    await phone.push(createStory(), createHighlight(), createNote('original'));
  });

  it('refuses a new record', async () => {
    const { body } = await phone.push(createSession(1_000_000, 10));
    expect(body.rejections).toEqual([{ index: 0, storyId: STORY_ID, reason: 'account_full' }]);
  });

  it('stores the edits in a batch with a refused record', async () => {
    await phone.push(createSession(1_000_000, 10), editStatus('Paused', 5));
    expect(await tablet.pullType('story')).toMatchObject([
      { status: { value: { status: 'Paused' } } },
    ]);
  });

  it('refuses an edit that needs a conflict copy, and keeps the stored text', async () => {
    const { body } = await tablet.push(editNote('concurrent', 5));
    expect(body.rejections).toMatchObject([{ reason: 'account_full' }]);
    expect(await tablet.pullType('note')).toMatchObject([{ body: { value: 'original' } }]);
  });

  it('accepts the deletion of an unknown story without storing a tombstone', async () => {
    expect(await phone.deleteStory(createId(1), 5)).toMatchObject({ status: 204 });
    expect(await tablet.pullType('tombstone')).toEqual([]);
  });

  it('has capacity for as many records as a deleted story had', async () => {
    await phone.deleteStory(STORY_ID, 5);
    const { body } = await phone.push(...createStories(3));
    expect(body.rejections).toMatchObject([{ index: 2 }]);
  });
}

describeContract('an account at the record limit', defineTests, { recordLimit: 3 });
