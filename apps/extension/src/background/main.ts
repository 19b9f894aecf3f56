import type { ReadingResult } from '../messages/replies';
import { contentRequestSchema, popupRequestSchema } from '../messages/requests';
import { listenForRequests } from '../messages/transport';
import { openDatabase } from './database';
import { createRequestHandler } from './request-handler';
import { updateToolbarBadge } from './toolbar-badge';

/** Defined by the build. */
declare const DEFAULT_SERVER_URL: string | null;

const RETRY_ALARM_NAME = 'retry-outbox';

const pendingHandler = openDatabase().then((database) =>
  createRequestHandler({
    database,
    fetch,
    defaultServerUrl: DEFAULT_SERVER_URL,
    retryAlarm: {
      schedule: () => chrome.alarms.create(RETRY_ALARM_NAME, { periodInMinutes: 2 }),
      cancel: () => chrome.alarms.clear(RETRY_ALARM_NAME),
    },
  }),
);

function retryOutbox(): void {
  void pendingHandler.then((handleRequest) => handleRequest({ type: 'synchronize' }));
}

// The browser restarts a stopped script only for listeners that were added before any `await`.
chrome.alarms.onAlarm.addListener(retryOutbox);
chrome.runtime.onStartup.addListener(retryOutbox);
chrome.runtime.onInstalled.addListener(retryOutbox);

listenForRequests(async (message, { url, tab }) => {
  const isFromPopup = url?.startsWith(chrome.runtime.getURL('/'));
  const request = (isFromPopup ? popupRequestSchema : contentRequestSchema).parse(message);
  const handleRequest = await pendingHandler;
  const reply = await handleRequest(request);
  if (request.type === 'recordReading' && tab?.id !== undefined) {
    await updateToolbarBadge(tab.id, reply as ReadingResult);
  }
  return reply;
});
