import { beforeEach, expect, it } from 'vitest';

import {
  createField,
  createHighlight,
  createNote,
  createStory,
  createTombstone,
  editHighlight,
  editNote,
  editStatus,
  restoreRecord,
  STORY_ID,
} from '../support/changes';
import { clock, FUTURE_TIME } from '../support/clock';
import { signInTwoDevices } from '../support/device';
import { describeContract } from '../support/servers';

describeContract('deletions', (server) => {
  let phone, tablet;

  beforeEach(async () => {
    [phone, tablet] = await signInTwoDevices(server);
    await phone.push(createStory(), createHighlight(), createNote('A note'));
  });

  it('leaves only a tombstone of a deleted story', async () => {
    expect((await phone.deleteStory(STORY_ID, 10)).status).toBe(204);
    expect(await tablet.pullRecords()).toEqual([createTombstone(createStory(), 10)]);
  });

  it('deletes a story without a client timestamp', async () => {
    await phone.send('DELETE', `/stories/${STORY_ID}`);
    expect(await tablet.pullRecords()).toMatchObject([{ type: 'tombstone', id: STORY_ID }]);
  });

  it("refuses a stale device's later edits to a deleted story", async () => {
    await phone.deleteStory(STORY_ID, 10);
    const { status, body } = await tablet.push(
      editStatus('Paused', 20),
      createNote('Another note'),
    );
    expect(status).toBe(200);
    expect(body.rejections.map(({ reason }) => reason)).toEqual(['story_deleted', 'story_deleted']);
    expect(body.records).toEqual([createTombstone(createStory(), 10)]);
  });

  it('keeps a story until a client that sets since has pulled its latest note', async () => {
    const { cursor } = await phone.pullPage();
    const { body } = await tablet.push(editNote('Written elsewhere', 5));
    const deleteSince = (since) => phone.send('DELETE', `/stories/${STORY_ID}?since=${since}`);
    expect(await deleteSince(cursor)).toMatchObject({
      status: 409,
      body: { error: 'story_changed' },
    });
    expect((await deleteSince(body.cursor)).status).toBe(204);
  });

  it('restores a story and its records when sync is enabled again', async () => {
    await phone.deleteStory(STORY_ID, 10);
    await phone.push(restoreRecord(createStory(), 11), createHighlight(), createNote('A note'));
    expect((await tablet.pullRecords()).map(({ type }) => type)).toEqual([
      'story',
      'highlight',
      'note',
    ]);
  });

  it('gives a restored story a new generation', async () => {
    const [before] = await tablet.pullType('story');
    await phone.deleteStory(STORY_ID, 10);
    await phone.push(restoreRecord(createStory(), 11));
    expect((await tablet.pullType('story'))[0].generation).toBeGreaterThan(before.generation);
  });

  it('ignores a repeated deletion after another device restored the story', async () => {
    await phone.deleteStory(STORY_ID, FUTURE_TIME);
    clock.now += 1_000;
    await tablet.push(restoreRecord(createStory(), clock.now));
    await phone.deleteStory(STORY_ID, FUTURE_TIME);
    expect(await tablet.pullType('story')).toHaveLength(1);
  });

  it('ignores a repeated creation from the future after a deletion', async () => {
    await phone.push(restoreRecord(createStory(), FUTURE_TIME));
    await tablet.deleteStory(STORY_ID, 10);
    await phone.push(restoreRecord(createStory(), FUTURE_TIME));
    expect(await tablet.pullType('story')).toEqual([]);
  });

  it.each([
    ['a later colour edit', editHighlight({ color: createField('pink', 20) })],
    ["a stale device's full copy", createHighlight()],
  ])('keeps a highlight deleted after %s', async (_, change) => {
    const tombstone = createTombstone(createHighlight(), 10);
    await phone.push(tombstone);
    expect((await tablet.push(change)).body.records).toEqual([tombstone]);
  });

  it('restores a highlight on Undo, even if the deletion is then repeated', async () => {
    await phone.push(createTombstone(createHighlight(), FUTURE_TIME));
    await phone.push(restoreRecord(createHighlight(), FUTURE_TIME + 1));
    await phone.push(createTombstone(createHighlight(), FUTURE_TIME));
    expect(await tablet.pullType('highlight')).toMatchObject([
      { anchor: createHighlight().anchor },
    ]);
  });

  it('asks for the whole record when it receives an edit of one that it lacks', async () => {
    await phone.deleteStory(STORY_ID, 10);
    await phone.push(restoreRecord(createStory(), 11));
    const { body } = await tablet.push(editHighlight({ color: createField('pink', 20) }));
    expect(body.rejections).toEqual([{ index: 0, storyId: STORY_ID, reason: 'incomplete' }]);
  });
});
