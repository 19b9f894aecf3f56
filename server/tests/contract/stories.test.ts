import { beforeEach, expect, it } from 'vitest';

import {
  createAllRecords,
  createField,
  createStory,
  editStatus,
  editStory,
} from '../support/changes';
import { clock, FUTURE_TIME } from '../support/clock';
import { signInTwoDevices } from '../support/device';
import { describeContract } from '../support/servers';

describeContract('story fields', (server) => {
  let phone, tablet;
  const pullStory = async () => (await tablet.pullType('story'))[0];
  const pullStatus = async () => (await pullStory()).status.value.status;
  const editMetadata = (metadata, updatedAt) =>
    editStory({ metadata: createField(metadata, updatedAt) });

  beforeEach(async () => {
    [phone, tablet] = await signInTwoDevices(server);
    await phone.push(createStory({ addedAt: 500 }));
  });

  it('keeps edits that two devices made to different fields', async () => {
    await phone.push(editStatus('Paused', 20));
    await tablet.push(editStory({ userRating: createField(4, 10) }));
    expect(await pullStory()).toMatchObject({
      status: { value: { status: 'Paused' } },
      userRating: { value: 4 },
    });
  });

  it('answers a losing edit with the winning value', async () => {
    await phone.push(editStatus('Paused', 20));
    const { body } = await tablet.push(editStatus('Dropped', 10));
    expect(body.records).toMatchObject([editStatus('Paused', 20)]);
  });

  it.each([
    ['Paused', 'Dropped'],
    ['Dropped', 'Paused'],
  ])('decides a tie the same way when %s arrives before %s', async (first, second) => {
    await phone.push(editStatus(first, 20));
    await tablet.push(editStatus(second, 20));
    expect(await pullStatus()).toBe('Paused');
  });

  it('clamps a timestamp from the future', async () => {
    clock.now += 1_000;
    await phone.push(editStatus('Paused', FUTURE_TIME));
    expect((await pullStory()).status.updatedAt).toBe(clock.now);
  });

  it('keeps the order of clamped edits when the server clock moves back', async () => {
    await phone.push(editStatus('Paused', FUTURE_TIME));
    clock.now -= 60_000;
    await phone.push(editStatus('Dropped', FUTURE_TIME + 1));
    expect(await pullStatus()).toBe('Dropped');
  });

  it('does not let the repeat of a clamped edit undo a later edit', async () => {
    await phone.push(editStatus('Paused', FUTURE_TIME));
    clock.now += 1_000;
    await tablet.push(editStatus('Dropped', clock.now));
    clock.now += 1_000;
    await phone.push(editStatus('Paused', FUTURE_TIME));
    expect(await pullStatus()).toBe('Dropped');
  });

  it('writes nothing for a repeated batch', async () => {
    const first = await phone.push(...createAllRecords());
    const second = await phone.push(...createAllRecords());
    expect(second.body).toEqual({ ...first.body, previousCursor: first.body.cursor });
  });

  it("does not let a fresh import's defaults overwrite a synced record", async () => {
    await phone.push({ ...editStatus('Finished', 10), userRating: createField(5, 0) });
    await tablet.push(
      createStory({
        ...editStatus('Saved', 0),
        userRating: createField(null, 0),
        addedAt: 900,
        isDeleted: createField(false, 900),
      }),
    );
    expect(await pullStory()).toMatchObject({
      ...editStatus('Finished', 10),
      userRating: { value: 5 },
      addedAt: 500,
    });
  });

  it.each([
    ['an earlier archive date', { updatedAt: '2027-01-01', chaptersPublished: 9 }],
    ['the same date and fewer chapters', { updatedAt: '2027-02-01', chaptersPublished: 5 }],
    ['no date and fewer chapters', { chaptersPublished: 5 }],
  ])('keeps metadata against a later edit with %s', async (_, older) => {
    const newer = { title: 'New title', updatedAt: '2027-02-01', chaptersPublished: 6 };
    await phone.push(editMetadata(newer, 10));
    await tablet.push(editMetadata({ title: 'Old title', ...older }, 20));
    expect((await pullStory()).metadata.value).toEqual(newer);
  });

  it('treats an absent metadata property as unknown, and an empty one as stated', async () => {
    await phone.push(editMetadata({ summary: 'A summary', characters: ['Kael'] }, 10));
    await tablet.push(editMetadata({ characters: [] }, 20));
    expect((await pullStory()).metadata.value).toMatchObject({
      summary: 'A summary',
      characters: [],
    });
  });

  it('lets older metadata fill in what newer metadata lacks', async () => {
    await phone.push(editMetadata({ updatedAt: '2027-02-01' }, 10));
    await tablet.push(editMetadata({ updatedAt: '2027-01-01', summary: 'A summary' }, 20));
    expect((await pullStory()).metadata.value).toMatchObject({
      updatedAt: '2027-02-01',
      summary: 'A summary',
    });
  });
});
