import { beforeEach, expect, it } from 'vitest';

import { createProgress, createStory } from '../support/changes';
import { clock, FUTURE_TIME } from '../support/clock';
import { signInTwoDevices } from '../support/device';
import { describeContract } from '../support/servers';

describeContract('progress', (server) => {
  let phone, tablet;

  async function pullPosition() {
    const [{ position }] = await tablet.pullType('progress');
    return [position.value.chapterIndex, position.value.offsetRatio];
  }

  beforeEach(async () => {
    [phone, tablet] = await signInTwoDevices(server);
    await phone.push(createStory(), createProgress(5, 0.5, 10));
  });

  it('keeps the furthest position against a later one that is behind', async () => {
    await tablet.push(createProgress(4, 0.9, 20));
    expect(await pullPosition()).toEqual([5, 0.5]);
  });

  it.each([
    [6, 0],
    [5, 0.6],
  ])('takes chapter %i at %d although it is older', async (chapterIndex, offsetRatio) => {
    await tablet.push(createProgress(chapterIndex, offsetRatio, 5));
    expect(await pullPosition()).toEqual([chapterIndex, offsetRatio]);
  });

  it('moves back for an override', async () => {
    await tablet.push(createProgress(0, 0, 20, 20));
    expect(await pullPosition()).toEqual([0, 0]);
  });

  it.each([
    ['before the override', 15],
    ['before the latest reading elsewhere', 25],
    ['by a clock that is ahead', FUTURE_TIME],
  ])('ignores a further position that was stamped %s', async (_description, updatedAt) => {
    await tablet.push(createProgress(0, 0.5, 30, 20));
    await phone.push(createProgress(5, 0.6, updatedAt));
    expect(await pullPosition()).toEqual([0, 0.5]);
  });

  it('takes a further position that was reached offline after the override', async () => {
    await tablet.push(createProgress(0, 0, 20, 20));
    await phone.push(createProgress(9, 0, 30));
    expect(await pullPosition()).toEqual([9, 0]);
  });

  it('keeps a further position that was reached after an override made offline', async () => {
    await phone.push(createProgress(9, 0, 30));
    await tablet.push(createProgress(0, 0, 20, 20));
    expect(await pullPosition()).toEqual([9, 0]);
  });

  it('moves back for an override made offline whose reading is the latest', async () => {
    await phone.push(createProgress(9, 0, 30));
    await tablet.push(createProgress(1, 0, 40, 20));
    expect(await pullPosition()).toEqual([1, 0]);
  });

  it('advances for a device that has seen the override', async () => {
    await tablet.push(createProgress(0, 0, 20, 20));
    await phone.push(createProgress(1, 0, 30, 20));
    expect(await pullPosition()).toEqual([1, 0]);
  });

  it('keeps the later of two overrides', async () => {
    await tablet.push(createProgress(0, 0, 30, 30));
    await phone.push(createProgress(2, 0, 20, 20));
    expect(await pullPosition()).toEqual([0, 0]);
  });

  it('advances for the author of a clamped override whose reply was lost', async () => {
    await tablet.push(createProgress(0, 0, FUTURE_TIME, FUTURE_TIME));
    await tablet.push(createProgress(1, 0, FUTURE_TIME + 1, FUTURE_TIME));
    expect(await pullPosition()).toEqual([1, 0]);
  });

  it('does not let the repeat of a clamped override undo a later override', async () => {
    await tablet.push(createProgress(3, 0, FUTURE_TIME, FUTURE_TIME));
    clock.now += 1_000;
    await phone.push(createProgress(1, 0, clock.now, clock.now));
    await tablet.push(createProgress(3, 0, FUTURE_TIME, FUTURE_TIME));
    expect(await pullPosition()).toEqual([1, 0]);
  });
});
