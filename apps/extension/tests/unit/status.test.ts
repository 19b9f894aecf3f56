import { afterEach, expect, test, vi } from 'vitest';

import { startBackground, WORK } from '../support/background';

const workId = WORK.sourceWorkId;

afterEach(() => vi.restoreAllMocks());

test.each([
  { chapterIndex: 1, isComplete: true, expectedStatus: 'Reading' },
  { chapterIndex: 2, isComplete: true, expectedStatus: 'Finished' },
  { chapterIndex: 2, isComplete: false, expectedStatus: 'CaughtUp' },
])(
  'the end of chapter index $chapterIndex gives $expectedStatus',
  async ({ chapterIndex, isComplete, expectedStatus }) => {
    const { readTo, synchronize, otherDevice } = await startBackground();
    await readTo(chapterIndex, 1, { metadata: { ...WORK, isComplete } });
    await synchronize();
    expect(await otherDevice.getStatus(WORK)).toBe(expectedStatus);
  },
);

test('an automatic status loses to a choice that the extension has not pulled', async () => {
  const { readTo, synchronize, otherDevice } = await startBackground();
  await otherDevice.addStories(WORK);
  await otherDevice.setStatus(WORK, 'Dropped');
  await readTo(2, 1);
  await synchronize();
  expect(await otherDevice.getStatus(WORK)).toBe('Dropped');
});

test('Saved, picked while reading, lasts for the rest of the visit', async () => {
  const { readTo, sendRequest } = await startBackground();
  await readTo(0, 0.1);
  await sendRequest({ type: 'setStatus', workId, status: 'Saved' });
  expect((await readTo(0, 0.2)).story.status).toBe('Saved');
  expect((await readTo(0, 0.3, { openedAt: 2 })).story.status).toBe('Reading');
});

test('an automatic status follows an edit whose timestamp the server clamped', async () => {
  const { readTo, sendRequest, synchronize, otherDevice } = await startBackground();
  await readTo(0, 0.1);
  await synchronize();
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  await sendRequest({ type: 'setStatus', workId, status: 'Reading' });
  vi.restoreAllMocks();
  await synchronize();

  await readTo(2, 1);
  await synchronize();
  expect(await otherDevice.getStatus(WORK)).toBe('CaughtUp');
});

test('the end of an outdated page is not the end of the work', async () => {
  const { readTo, synchronize, otherDevice } = await startBackground();
  await otherDevice.addStories({ ...WORK, chaptersPublished: 4 });
  await synchronize();
  expect((await readTo(2, 1)).story.status).toBe('Reading');
});

test('a new chapter moves Caught up to Reading, and keeps the position', async () => {
  const { readTo, sendRequest } = await startBackground();
  await readTo(0, 1, { metadata: { ...WORK, chaptersPublished: 1 } });
  const { story } = await sendRequest({ type: 'openWork', metadata: WORK });
  expect(story).toMatchObject({ status: 'Reading', position: { chapterIndex: 0, offsetRatio: 1 } });
});
