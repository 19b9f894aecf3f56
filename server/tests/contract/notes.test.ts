import { beforeEach, expect, it } from 'vitest';

import {
  createNote,
  createStory,
  createTombstone,
  editNote,
  NOTE_ID,
  restoreRecord,
  STORY_ID,
} from '../support/changes';
import { clock, FUTURE_TIME } from '../support/clock';
import { signInTwoDevices } from '../support/device';
import { describeContract } from '../support/servers';

describeContract('notes', (server) => {
  let phone, tablet, baseRevision;
  const deleteNote = (updatedAt, revision = baseRevision) =>
    createTombstone(createNote(''), updatedAt, { baseRevision: revision });
  const pushNote = async (device, change) =>
    (await device.push(change)).body.records.find(({ id }) => id === NOTE_ID);

  async function pullTexts() {
    const notes = await tablet.pullType('note');
    return notes
      .map(({ body, isConflictCopy }) => (isConflictCopy ? `copy: ${body.value}` : body.value))
      .sort();
  }

  beforeEach(async () => {
    [phone, tablet] = await signInTwoDevices(server);
    await phone.push(createStory());
    baseRevision = (await pushNote(phone, createNote('Original'))).revision;
  });

  it('makes no copy for edits that follow each other across devices', async () => {
    const { revision } = await pushNote(tablet, editNote('Second', 10, baseRevision));
    await phone.push(editNote('Third', 20, revision));
    expect(await pullTexts()).toEqual(['Third']);
  });

  it("makes no copy for one device's edits when a reply was lost", async () => {
    await tablet.push(editNote('Second', 10, baseRevision));
    await tablet.push(editNote('Third', 20, baseRevision));
    expect(await pullTexts()).toEqual(['Third']);
  });

  it('makes no copy when two devices write the same text', async () => {
    await tablet.push(editNote('Same', 10, baseRevision));
    await phone.push(editNote('Same', 20, baseRevision));
    expect(await pullTexts()).toEqual(['Same']);
  });

  it('makes no copy when a device uploads an earlier text that it never edited', async () => {
    await phone.push(editNote('Second', 10, baseRevision));
    await tablet.push({ ...createNote('Original'), baseRevision });
    expect(await pullTexts()).toEqual(['Second']);
  });

  it.each([
    [20, ['Phone', 'copy: Tablet']],
    [5, ['Tablet', 'copy: Phone']],
  ])('keeps the loser of concurrent edits at 10 and %i as a copy', async (updatedAt, expected) => {
    await tablet.push(editNote('Tablet', 10, baseRevision));
    await phone.push(editNote('Phone', updatedAt, baseRevision));
    expect(await pullTexts()).toEqual(expected);
  });

  it('returns the copy, with the same target, in the reply', async () => {
    await tablet.push(editNote('Tablet', 10, baseRevision));
    const { body } = await phone.push(editNote('Phone', 5, baseRevision));
    expect(body.records).toMatchObject([
      { id: NOTE_ID },
      { isConflictCopy: true, target: createNote('').target },
    ]);
  });

  it('makes one copy however often both clamped edits are repeated', async () => {
    for (let index = 0; index < 3; index += 1) {
      await tablet.push(editNote('Tablet', FUTURE_TIME, baseRevision));
      await phone.push(editNote('Phone', FUTURE_TIME, baseRevision));
      clock.now += 1_000;
    }
    expect(await pullTexts()).toEqual(['Phone', 'copy: Tablet']);
  });

  it('keeps both texts when two devices create a note with one id', async () => {
    await tablet.push(restoreRecord(editNote('Tablet', 10), 10));
    expect(await pullTexts()).toEqual(['Tablet', 'copy: Original']);
  });

  it('deletes a note whose text the device has seen', async () => {
    await tablet.push(deleteNote(10));
    expect(await pullTexts()).toEqual([]);
  });

  it('keeps an edit that arrived before a later deletion', async () => {
    await tablet.push(editNote('Edited', 10, baseRevision));
    expect(await pushNote(phone, deleteNote(20))).toMatchObject({ body: { value: 'Edited' } });
  });

  it('restores a note for an edit that arrives after a later deletion', async () => {
    await phone.push(deleteNote(20));
    await tablet.push(editNote('Edited', 10, baseRevision));
    expect(await pullTexts()).toEqual(['Edited']);
  });

  it('stays deleted when the deleted edit is repeated', async () => {
    const { revision } = await pushNote(tablet, editNote('Edited', FUTURE_TIME, baseRevision));
    await phone.push(deleteNote(20, revision));
    await tablet.push(editNote('Edited', FUTURE_TIME, baseRevision));
    expect(await pullTexts()).toEqual([]);
  });

  it("stays deleted when the deleting device's earlier edit arrives late", async () => {
    await phone.push(deleteNote(20));
    await phone.push(editNote('Edited', 10, baseRevision));
    expect(await pullTexts()).toEqual([]);
  });

  it('stays deleted when a stale device uploads its unedited copy', async () => {
    await phone.push(deleteNote(20));
    await tablet.push({ ...createNote('Original'), baseRevision });
    expect(await pullTexts()).toEqual([]);
  });

  it("ignores a device's deletion that arrives after its own later edit", async () => {
    await phone.push(editNote('Edited', 20, baseRevision));
    await phone.push(deleteNote(10));
    expect(await pullTexts()).toEqual(['Edited']);
  });

  it("keeps a text that was uploaded again when the uploader's outdated edit arrives", async () => {
    await tablet.deleteStory(STORY_ID, 20);
    await tablet.push(restoreRecord(createStory(), 21), {
      ...createNote('Original'),
      baseRevision,
    });
    await tablet.push(editNote('Outdated', 10));
    expect(await pullTexts()).toEqual(['Outdated', 'copy: Original']);
  });

  it('restores a note on Undo', async () => {
    await phone.push(deleteNote(20));
    await phone.push(restoreRecord(editNote('Original', 1, baseRevision), 21));
    expect(await pullTexts()).toEqual(['Original']);
  });
});
