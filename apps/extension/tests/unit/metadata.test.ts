import { expect, test } from 'vitest';

import { startBackground, WORK } from '../support/background';

const LISTING = {
  type: 'openListing',
  works: [
    {
      workId: WORK.sourceWorkId,
      chapterCounts: { chaptersPublished: 5, chaptersTotal: null, isComplete: false },
    },
  ],
};

async function startWithStory(storedFields = {}) {
  const background = await startBackground();
  await background.otherDevice.addStories({ ...WORK, ...storedFields });
  await background.synchronize();
  return background;
}

async function getMetadataAfterVisit(storedFields, pageFields) {
  const { sendRequest, synchronize, otherDevice } = await startWithStory(storedFields);
  await sendRequest({ type: 'openWork', metadata: { ...WORK, ...pageFields } });
  await synchronize();
  return otherDevice.getMetadata(WORK);
}

test('fields that the page lacks keep their values', async () => {
  const storedFields = { summary: 'A ferry is late.', warnings: ['Major Character Death'] };
  expect(await getMetadataAfterVisit(storedFields, { title: 'Renamed' })).toMatchObject({
    ...storedFields,
    title: 'Renamed',
  });
});

test.each(['2020-05-04', '2020-05-06'])(
  'the date %s from another time zone is not an update',
  async (updatedAt) => {
    expect(await getMetadataAfterVisit({}, { updatedAt })).toMatchObject({
      updatedAt: '2020-05-05',
    });
  },
);

test("a new chapter counts although the page's date is a day behind", async () => {
  expect(
    await getMetadataAfterVisit({}, { updatedAt: '2020-05-04', chaptersPublished: 4 }),
  ).toMatchObject({ chaptersPublished: 4 });
});

test('an older page changes nothing', async () => {
  expect(
    await getMetadataAfterVisit(
      {},
      { updatedAt: '2020-04-01', chaptersPublished: 2, title: 'Old' },
    ),
  ).toMatchObject(WORK);
});

test("a series keeps the EPUB's part number", async () => {
  const series = [{ name: 'Crossings', part: 4 }];
  expect(
    await getMetadataAfterVisit({ series }, { series: [{ name: 'Crossings', part: 3 }] }),
  ).toMatchObject({ series });
});

test('a work outside the library leaves no trace when it is listed or opened', async () => {
  const { sendRequest, database } = await startBackground();
  await sendRequest(LISTING);
  await sendRequest({ type: 'openWork', metadata: WORK });
  expect(await database.getAll('entries')).toEqual([]);
});

test("chapters stay new in listings until the work's page is opened", async () => {
  const { sendRequest, synchronize } = await startWithStory();
  await sendRequest(LISTING);
  await synchronize();
  expect(await sendRequest(LISTING)).toMatchObject([{ newChapterCount: 2 }]);
  await sendRequest({ type: 'openWork', metadata: { ...WORK, chaptersPublished: 5 } });
  expect(await sendRequest(LISTING)).toMatchObject([{ newChapterCount: 0 }]);
});

test('chapters are no longer new once the phone has imported them', async () => {
  const { sendRequest, synchronize, otherDevice } = await startWithStory();
  await sendRequest(LISTING);
  await otherDevice.addStories({ ...WORK, chaptersPublished: 5, updatedAt: '2020-06-01' });
  await synchronize();
  expect(await sendRequest(LISTING)).toMatchObject([{ newChapterCount: 0 }]);
});

test('a listing changes nothing during a pause', async () => {
  const { sendRequest, synchronize, otherDevice } = await startWithStory();
  await sendRequest({ type: 'setPaused', isPaused: true });
  await sendRequest(LISTING);
  await synchronize();
  expect(await otherDevice.getMetadata(WORK)).toMatchObject(WORK);
});
