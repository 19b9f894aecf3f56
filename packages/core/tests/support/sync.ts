import { createApiClient } from '@tuckleaf/api-client';
import { createFakeServer } from '@tuckleaf/api-client/dev/fake-server';
import { createMemoryTokenStore } from '@tuckleaf/api-client/dev/memory-token-store';

import { createHighlight, listNotes, writeNote } from '../../src/annotations';
import { deleteStories, purgeStoryRecords } from '../../src/deletion';
import { listPersonalTagsOfStories } from '../../src/personal-tags';
import { openStory, savePosition } from '../../src/reading';
import { findStory } from '../../src/stories';
import { answerSyncOffer, createSyncEngine, includeStories, linkAccount } from '../../src/sync';
import { anchorRecords } from '../../src/versions';
import { createTestContext, saveTestStory } from './context';
import { importChapters } from './reading';

export const EMAIL = 'reader@example.com';
export const DECLINED_OFFER = { includesRecentStories: false, includesNewImports: false };

/** Adds an API client, a sync engine and a log of their requests to `context`. */
export function connectDevice(context, server, tokenStore = createMemoryTokenStore()) {
  const requests = [];
  const network = { fetch: server.fetch };
  const api = createApiClient({
    serverUrl: server.url,
    tokenStore,
    getTime: context.clock.now,
    fetch(url, init) {
      requests.push({ url, method: init.method, body: init.body ?? '' });
      return network.fetch(url, init);
    },
  });
  const device = {
    ...context,
    api,
    requests,
    network,
    limitNoticeCount: 0,
    ...createSyncEngine(context, {
      api,
      anchorRecords: (storyId) => anchorRecords(context, storyId),
      onLimitReached: () => (device.limitNoticeCount += 1),
    }),
    async signIn(email = EMAIL) {
      await api.requestCode(email);
      await linkAccount(
        context,
        server.url,
        await api.verifyCode(email, server.getSignInCode(email)),
      );
    },
  };
  return device;
}

export async function createSignedInDevice(server, options = {}) {
  const device = connectDevice(await createTestContext(options), server);
  await device.signIn();
  return device;
}

export async function signInAndDecline(device, email = EMAIL) {
  await device.signIn(email);
  await answerSyncOffer(device, DECLINED_OFFER);
}

export async function synchronizeInOrder(...devices) {
  for (const device of devices) await device.synchronize();
}

/** Two devices that sync one story. With `fileCount`, that many of them have its file. */
export async function createSyncedPair({ fileCount = 0 } = {}) {
  const server = createFakeServer();
  const first = await createSignedInDevice(server, { deviceId: 'first' });
  const second = await createSignedInDevice(server, { deviceId: 'second' });
  const storyId =
    fileCount > 0 ? (await importChapters(first, [1, 2, 3])).storyId : await saveTestStory(first);
  if (fileCount > 1) await importChapters(second, [1, 2, 3]);
  await includeStories(first, [storyId]);
  await synchronizeInOrder(first, second, first);
  return { server, first, second, storyId };
}

export async function saveStoryNote(device, storyId, body, noteId = null) {
  return (await writeNote(device, { storyId, noteId, target: { scope: 'story' }, body })).id;
}

export async function highlightPassage(device, storyId, chapterIndex = 1) {
  const { content } = await openStory(device, storyId);
  return createHighlight(device, content, { chapterIndex, startOffset: 200, endOffset: 260 });
}

/** Saves a position in the chapter with the 1-based `chapterNumber`. */
export async function readToChapter(device, storyId, chapterNumber, { isOverride = false } = {}) {
  const { content } = await openStory(device, storyId);
  const position = { sectionIndex: chapterNumber, textOffset: 500 };
  await savePosition(device, content, {
    position,
    isReadToEnd: false,
    isArrivalAtEnd: false,
    isOverride,
  });
}

export async function purgeStories(device, storyIds) {
  await deleteStories(device, storyIds);
  await purgeStoryRecords(device, storyIds);
}

export function getStory(device, storyId) {
  return findStory(device.database, storyId);
}

export async function listNoteBodies(device, storyId) {
  return (await listNotes(device.database, [storyId])).map((note) => note.body).sort();
}

export async function listTagNames(device, storyId) {
  return (await listPersonalTagsOfStories(device.database, [storyId])).map((tag) => tag.name);
}

export function getSentText(device) {
  return device.requests.map((request) => request.body).join('\n');
}

/** Runs `action` once, after the server has handled the next matching request and before its reply. */
export function interceptReply(device, method, action) {
  const { fetch } = device.network;
  device.network.fetch = async (url, init) => {
    const response = await fetch(url, init);
    if (init.method === method && url.includes('/sync')) {
      device.network.fetch = fetch;
      await action();
    }
    return response;
  };
}
