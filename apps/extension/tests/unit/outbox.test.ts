import { describe, expect, test } from 'vitest';

import { EMAIL, startBackground, WORK } from '../support/background';
import { createWorks, signInOtherDevice } from '../support/other-device';

const workId = WORK.sourceWorkId;

async function startWithUnsentReading() {
  const background = await startBackground();
  background.browser.isOnline = false;
  await background.readTo(1, 0.5);
  await background.synchronize();
  background.browser.isOnline = true;
  return background;
}

test('the retry alarm stays set until the outbox is sent', async () => {
  const { browser, synchronize } = await startWithUnsentReading();
  expect(browser.isAlarmSet).toBe(true);
  await synchronize();
  expect(browser.isAlarmSet).toBe(false);
});

test("the popup's polling does not repeat a failed push", async () => {
  const { browser, sendRequest } = await startWithUnsentReading();
  browser.isOnline = false;
  browser.requestCount = 0;
  await sendRequest({ type: 'getOverview' });
  await sendRequest({ type: 'getWorkState', workId });
  await sendRequest({ type: 'synchronize' });
  expect(browser.requestCount).toBe(1);
});

test('an edit made during a push is not lost', async () => {
  const { browser, readTo, sendRequest, synchronize, otherDevice } = await startBackground();
  browser.beforeReply = async () => {
    browser.beforeReply = async () => {};
    await sendRequest({ type: 'setRating', workId, userRating: 5 });
  };
  await readTo(0, 0.5);
  await synchronize();
  expect(await otherDevice.getRating(WORK)).toBe(5);
});

test('after its session ends, the same account sends its outbox', async () => {
  const { database, signIn, synchronize, otherDevice } = await startWithUnsentReading();
  await database.clear('session');
  await signIn(EMAIL);
  await synchronize();
  expect(await otherDevice.getPosition(WORK)).toMatchObject({ chapterIndex: 1 });
});

test("another account never receives the first one's outbox", async () => {
  const { server, database, signIn, synchronize } = await startWithUnsentReading();
  await database.clear('session');
  await signIn('second@example.com');
  await synchronize();
  const secondAccount = await signInOtherDevice(server, 'second@example.com');
  expect(await secondAccount.pullRecords()).toEqual([]);
});

test('a reply that arrives after Sign out stores nothing', async () => {
  const { browser, database, sendRequest, synchronize, otherDevice } = await startBackground();
  await otherDevice.addStories(WORK);
  browser.beforeReply = async () => {
    browser.beforeReply = async () => {};
    await sendRequest({ type: 'signOut' });
  };
  await synchronize();
  for (const storeName of ['entries', 'account', 'session']) {
    expect(await database.getAll(storeName), storeName).toEqual([]);
  }
});

test('a session that the server ends asks for sign-in and stops recording', async () => {
  const { readTo, sendRequest, synchronize, otherDevice } = await startBackground();
  await otherDevice.deleteAccount();
  await synchronize();
  expect(await sendRequest({ type: 'getOverview' })).toMatchObject({
    email: null,
    expiredAccount: { email: EMAIL },
  });
  expect(await readTo(0, 0.5)).toMatchObject({ isAccepted: false, story: null });
});

describe('after the server ends the session', () => {
  async function startWithEndedSession() {
    const background = await startBackground();
    await background.readTo(1, 0.5);
    await background.synchronize();
    await background.otherDevice.deleteAccount();
    await background.synchronize();
    return background;
  }

  test('a listing gets no label', async () => {
    const { sendRequest } = await startWithEndedSession();
    const works = [{ workId, chapterCounts: null }];
    expect(await sendRequest({ type: 'openListing', works })).toEqual([]);
  });

  test("a work's page gets no position", async () => {
    const { sendRequest } = await startWithEndedSession();
    expect(await sendRequest({ type: 'openWork', metadata: WORK })).toMatchObject({ story: null });
  });
});

test('an earlier position does not replace a further one', async () => {
  const { readTo } = await startBackground();
  await readTo(1, 0.5);
  expect((await readTo(0, 0.9)).story.position).toMatchObject({ chapterIndex: 1 });
});

test("reading goes on from another device's re-read", async () => {
  const { readTo, synchronize, otherDevice } = await startBackground();
  await readTo(2, 0.5);
  await synchronize();
  await otherDevice.setPosition(WORK, 0, 0.1);
  await synchronize();
  await readTo(0, 0.2);
  await synchronize();
  expect(await otherDevice.getPosition(WORK)).toMatchObject({ chapterIndex: 0, offsetRatio: 0.2 });
});

test('only a click restores a story that another device removed', async () => {
  const { readTo, sendRequest, synchronize, otherDevice } = await startBackground();
  await otherDevice.addStories(WORK);
  await otherDevice.deleteStory(WORK);
  await readTo(0, 0.5);
  await synchronize();
  expect(await otherDevice.pullRecords('story')).toEqual([]);
  expect(await readTo(0, 0.6)).toMatchObject({ story: null, stopReason: 'removed' });

  await sendRequest({ type: 'trackWork', metadata: WORK });
  await synchronize();
  expect(await otherDevice.getMetadata(WORK)).toMatchObject(WORK);
});

test('a story that the free limit refuses blocks no other', async () => {
  const { readTo, synchronize, otherDevice } = await startBackground();
  const works = createWorks(100);
  await otherDevice.addStories(...works);
  await readTo(0, 0.5);
  await readTo(1, 0.5, { metadata: { ...WORK, ...works[0] } });
  await synchronize();
  expect(await readTo(0, 0.6)).toMatchObject({ refusalReason: 'limit_reached' });
  expect(await otherDevice.getPosition(works[0])).toMatchObject({ chapterIndex: 1 });
});

test('a refused story is sent on the first visit after an upgrade', async () => {
  const { server, readTo, synchronize, otherDevice } = await startBackground();
  await otherDevice.addStories(...createWorks(100));
  await readTo(1, 0.5);
  await synchronize();
  await server.setTier(EMAIL, 'unlimited');
  await readTo(0, 0, { openedAt: 2 });
  await synchronize();
  expect(await otherDevice.getPosition(WORK)).toMatchObject({ chapterIndex: 1 });
});

test('changes that a full account refuses stay in the outbox', async () => {
  const { readTo, synchronize, otherDevice } = await startBackground({ recordLimit: 1 });
  await otherDevice.addStories(WORK);
  await readTo(1, 0.5);
  await synchronize();
  expect(await readTo(0, 0)).toMatchObject({
    refusalReason: 'account_full',
    story: { position: { chapterIndex: 1 } },
  });
});

test('a change that the server finds invalid does not block the outbox', async () => {
  const { readTo, sendRequest, synchronize, otherDevice } = await startBackground();
  await readTo(0, -1);
  await synchronize();
  expect(await otherDevice.getStatus(WORK)).toBe('Reading');
  expect(await sendRequest({ type: 'getOverview' })).toMatchObject({ queuedStoryCount: 0 });
});

test('a story that the server lacks is sent again in full', async () => {
  const { server, database, readTo, signIn, synchronize } = await startBackground();
  await readTo(0, 0.5);
  await synchronize();
  // An account that never had the story stands in for a server restored from a backup.
  const [entry] = await database.getAll('entries');
  await signIn('restored@example.com');
  await database.put('entries', entry);

  await readTo(0, 0.6);
  await synchronize();
  const restoredAccount = await signInOtherDevice(server, 'restored@example.com');
  expect(await restoredAccount.getMetadata(WORK)).toMatchObject(WORK);
  expect(await restoredAccount.getPosition(WORK)).toMatchObject({ offsetRatio: 0.6 });
});
