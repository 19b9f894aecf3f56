import { beforeEach, expect, it } from 'vitest';

import { createAllRecords, createStories, editStatus, STORY_ID } from '../support/changes';
import { clock } from '../support/clock';
import { signInTwoDevices } from '../support/device';
import { describeContract } from '../support/servers';

describeContract('pulling', (server) => {
  let phone, tablet;
  const listTypes = ({ records }) => records.map(({ type }) => type);

  beforeEach(async () => {
    [phone, tablet] = await signInTwoDevices(server);
  });

  it('delivers every record type to a second device, parents first', async () => {
    await phone.push(...createAllRecords().reverse());
    const expected = JSON.parse(JSON.stringify(createAllRecords()));
    expect(await tablet.pullRecords()).toMatchObject(expected);
  });

  it('delivers only what changed after the cursor, even if the server clock moved back', async () => {
    await phone.push(...createAllRecords());
    const { cursor } = await tablet.pullPage();
    clock.now -= 60_000;
    await phone.push(editStatus('Paused', 10));
    expect(await tablet.pullRecords(cursor)).toMatchObject([editStatus('Paused', 10)]);
  });

  it('keeps the cursor when nothing changed', async () => {
    const { cursor } = (await phone.push(...createAllRecords())).body;
    expect(await tablet.pullPage(`since=${cursor}`)).toEqual({
      records: [],
      cursor,
      hasMore: false,
    });
  });

  it('tells a pushing client which cursor its push follows', async () => {
    const { cursor } = (await phone.push(...createAllRecords())).body;
    expect((await tablet.push(editStatus('Paused', 10))).body.previousCursor).toBe(cursor);
  });

  it('splits one batch across pages without a gap or a duplicate', async () => {
    await phone.push(...createStories(6));
    const first = await tablet.pullPage('limit=3');
    const second = await tablet.pullPage(`limit=3&since=${first.cursor}`);
    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.records, ...second.records]).toMatchObject(createStories(6));
  });

  it('adds a story that changed later to the page of its records', async () => {
    await phone.push(...createAllRecords());
    await phone.push(editStatus('Paused', 10));
    expect(listTypes(await tablet.pullPage('limit=2'))).toEqual([
      'story',
      'personalTag',
      'storyTag',
    ]);
  });

  it('delivers only stories and progress in the light scope', async () => {
    await phone.push(...createAllRecords());
    expect(listTypes(await tablet.pullPage('scope=stories'))).toEqual(['story', 'progress']);
  });

  it('delivers story tombstones in the light scope', async () => {
    await phone.push(...createAllRecords());
    await phone.deleteStory(STORY_ID, 10);
    expect(listTypes(await tablet.pullPage('scope=stories'))).toEqual(['tombstone']);
  });
});
