import { createFakeServer } from '@tuckleaf/api-client/dev/fake-server';
import { expect, test } from 'vitest';

import { generateStories } from '../../dev/generate-library';
import { seedLibrary } from '../../dev/seed-library';
import { listHighlights } from '../../src/annotations';
import { setUserRating } from '../../src/library';
import { addPersonalTag } from '../../src/personal-tags';
import { openStory } from '../../src/reading';
import { countRefusedRecords, excludeStories, getSyncCounts, includeStories } from '../../src/sync';
import { saveTestStory } from '../support/context';
import { importChapters } from '../support/reading';
import {
  createSignedInDevice,
  createSyncedPair,
  getSentText,
  getStory,
  highlightPassage,
  listNoteBodies,
  readToChapter,
  saveStoryNote,
  synchronizeInOrder,
} from '../support/sync';

test("no request carries chapter text beyond a highlight's quote, prefix and suffix", async () => {
  const first = await createSignedInDevice(createFakeServer());
  const { storyId } = await importChapters(first, [1, 2, 3], { summary: 'A summary.' });
  await includeStories(first, [storyId]);
  await highlightPassage(first, storyId);
  await readToChapter(first, storyId, 2);

  await first.synchronize();

  const [{ quote, prefix, suffix }] = await listHighlights(first.database, [storyId]);
  const { content } = await openStory(first, storyId);
  const chapterTexts = await Promise.all([0, 1, 2].map((index) => content.readChapterText(index)));
  const passages = chapterTexts.flatMap((text) => text.match(/[^]{16}/g));
  const sentExcerpts = new Set();
  for (const { body } of first.requests.filter((request) => request.body)) {
    JSON.parse(body, (_, value) => {
      if (typeof value === 'string' && passages.some((passage) => value.includes(passage))) {
        sentExcerpts.add(value);
      }
    });
  }
  expect(sentExcerpts).toEqual(new Set([quote, prefix, suffix]));
});

test('nothing of a local-only story is sent', async () => {
  const { first } = await createSyncedPair();
  const storyId = await saveTestStory(first, { sourceWorkId: '2', title: 'secret title' });
  await saveStoryNote(first, storyId, 'secret note');
  await addPersonalTag(first, [storyId], 'secret tag');

  await first.synchronize();

  expect(getSentText(first)).not.toMatch(new RegExp(`secret|${storyId}`));
});

test('a change that fails validation stays unsent, and does not block the others', async () => {
  const { first, second, storyId } = await createSyncedPair();
  const invalidId = await saveTestStory(first, { sourceWorkId: '2', publishedAt: 'not a date' });
  await saveStoryNote(first, invalidId, 'waits for its story');
  await includeStories(first, [invalidId]);
  await saveStoryNote(first, storyId, 'valid');

  await synchronizeInOrder(first, second);

  expect(await listNoteBodies(second, storyId)).toEqual(['valid']);
  expect(await getSyncCounts(first.database)).toMatchObject({ unsentCount: 2 });
});

/** A device whose account is full, with a refused note on `storyId`. */
async function createFullAccount() {
  const server = createFakeServer({ recordLimit: 3 });
  const device = await createSignedInDevice(server);
  const storyId = await saveTestStory(device);
  const otherId = await saveTestStory(device, { sourceWorkId: '2' });
  await saveStoryNote(device, otherId, 'stored');
  await includeStories(device, [storyId, otherId]);
  await device.synchronize();
  await saveStoryNote(device, storyId, 'refused');
  return { device, otherDevice: await createSignedInDevice(server), storyId, otherId };
}

test('a record that a full account refuses stays on the device, and blocks no edit', async () => {
  const { device, otherDevice, storyId } = await createFullAccount();
  await setUserRating(device, storyId, 4);

  await synchronizeInOrder(device, otherDevice);

  expect(await listNoteBodies(device, storyId)).toEqual(['refused']);
  expect(await countRefusedRecords(device.database)).toBe(1);
  expect(await getStory(otherDevice, storyId)).toMatchObject({ userRating: 4 });
});

test('a refused record is sent once the account has capacity', async () => {
  const { device, otherDevice, storyId, otherId } = await createFullAccount();
  await device.synchronize();

  await excludeStories(device, [otherId]);
  await synchronizeInOrder(device, otherDevice);

  expect(await listNoteBodies(otherDevice, storyId)).toEqual(['refused']);
});

test('a batch that times out is sent again in smaller requests', async () => {
  const { server, first, second, storyId } = await createSyncedPair();
  for (let index = 0; index < 30; index += 1) await saveStoryNote(first, storyId, `note ${index}`);
  first.network.fetch = (url, init) =>
    JSON.parse(init.body ?? '{}').changes?.length > 25
      ? Promise.reject(new Error('The request timed out'))
      : server.fetch(url, init);
  await expect(first.synchronize()).rejects.toMatchObject({ code: 'offline' });

  await synchronizeInOrder(first, second);

  expect(await listNoteBodies(second, storyId)).toHaveLength(30);
});

/** Returns the number of statements of a first sync on the pushing and on the pulling device. */
async function countStatements(storyCount) {
  const server = createFakeServer();
  let statementCount = 0;
  const wrapConnection = (connection) => ({
    ...connection,
    execute(sql, parameters) {
      statementCount += 1;
      return connection.execute(sql, parameters);
    },
  });
  const pusher = await createSignedInDevice(server, { wrapConnection });
  const puller = await createSignedInDevice(server, { wrapConnection });
  const stories = [...generateStories(1, storyCount)];
  const storyIds = stories.map((story) => story.id);
  await seedLibrary(pusher, stories);
  await addPersonalTag(pusher, storyIds, 'comfort');
  for (const storyId of storyIds) await saveStoryNote(pusher, storyId, 'note');
  await includeStories(pusher, storyIds);

  const counts = [];
  for (const device of [pusher, puller]) {
    statementCount = 0;
    await device.synchronize();
    counts.push(statementCount);
  }
  return counts;
}

test('the number of statements for one page does not depend on its size', async () => {
  expect(await countStatements(30)).toEqual(await countStatements(2));
});
