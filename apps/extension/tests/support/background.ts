import 'fake-indexeddb/auto';

import { createFakeServer } from '@tuckleaf/api-client/dev/fake-server';
import { IDBFactory } from 'fake-indexeddb';

import { openDatabase } from '../../src/background/database';
import { createRequestHandler } from '../../src/background/request-handler';
import { signInOtherDevice } from './other-device';

export const EMAIL = 'reader@example.com';

export const WORK = {
  sourceWorkId: '7000000001',
  title: 'The Late Ferry',
  fandoms: ['Harbour Street'],
  chaptersPublished: 3,
  chaptersTotal: null,
  isComplete: false,
  updatedAt: '2020-05-05',
};

/** Runs the background script's request handler, signed in to the in-memory server. */
export async function startBackground(serverOptions = {}) {
  globalThis.indexedDB = new IDBFactory();
  const server = createFakeServer(serverOptions);
  const database = await openDatabase();
  const browser = {
    isOnline: true,
    isAlarmSet: false,
    requestCount: 0,
    beforeReply: async () => {},
  };

  const sendRequest = createRequestHandler({
    database,
    defaultServerUrl: server.url,
    async fetch(url, init) {
      browser.requestCount += 1;
      if (!browser.isOnline) throw new TypeError('Failed to fetch');
      const response = await server.fetch(url, init);
      await browser.beforeReply();
      return response;
    },
    retryAlarm: {
      schedule: async () => (browser.isAlarmSet = true),
      cancel: async () => (browser.isAlarmSet = false),
    },
  });

  async function signIn(email: string) {
    await sendRequest({ type: 'requestCode', email });
    await sendRequest({ type: 'verifyCode', email, code: server.getSignInCode(email) });
  }

  await signIn(EMAIL);
  return {
    server,
    database,
    browser,
    sendRequest,
    signIn,
    otherDevice: await signInOtherDevice(server, EMAIL),
    synchronize: () => sendRequest({ type: 'synchronize' }),
    readTo: (chapterIndex: number, offsetRatio: number, { metadata = WORK, openedAt = 1 } = {}) =>
      sendRequest({
        type: 'recordReading',
        metadata,
        report: {
          openedAt,
          readingMs: 30_000,
          isOverride: false,
          position: { chapterIndex, offsetRatio, overallPercent: 10 },
        },
      }),
  };
}
