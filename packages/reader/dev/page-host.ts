import type { Page } from '@playwright/test';

import {
  DEFAULT_DISPLAY_SETTINGS,
  type Presentation,
  type ReaderEvent,
  type ReaderLocation,
} from '../src';

export { writeDocument } from '../scripts/write-document';

export const DEFAULT_PRESENTATION: Presentation = {
  ...DEFAULT_DISPLAY_SETTINGS,
  textScale: 1,
  insets: { top: 60, right: 0, bottom: 60, left: 0 },
  isMotionReduced: false,
  isScreenReaderEnabled: false,
};

declare global {
  function sendToApp(message: string): void;
  /** Resolves with the next location that the document reports for `cause`. */
  function waitForLocation(cause: ReaderLocation['cause']): Promise<ReaderLocation>;
}

/** Runs inside the page. */
function installPageSide() {
  const resolvers = new Map<string, (location: ReaderLocation) => void>();
  window.waitForLocation = (cause) => new Promise((resolve) => resolvers.set(cause, resolve));
  const ReactNativeWebView = {
    postMessage(message: string) {
      sendToApp(message);
      const event = JSON.parse(message) as ReaderEvent;
      if (event.type === 'locationChanged') resolvers.get(event.location.cause)?.(event.location);
    },
  };
  Object.assign(window, { ReactNativeWebView });
}

/**
 * Makes a Playwright page exchange messages as Android's react-native-webview does. Call it before
 * loading the document. It returns the function that posts a message to the document.
 */
export async function connectPage(page: Page, onMessage: (message: string) => void) {
  const session = await page.context().newCDPSession(page);
  session.on('Runtime.bindingCalled', ({ payload }) => onMessage(payload));
  await session.send('Runtime.enable');
  await session.send('Runtime.addBinding', { name: 'sendToApp' });
  await page.addInitScript(installPageSide);

  return (data: string) => {
    const expression = `document.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
    // A reply to a prefetch can arrive after the page has closed.
    session.send('Runtime.evaluate', { expression }).catch(() => null);
  };
}
