import { test as base, chromium, expect } from '@playwright/test';
import { startTestServer, type TestServer } from '@tuckleaf/api-client/dev/test-server';

import { findChromium } from '../../../../../dev/chromium';
import { signInOtherDevice, type OtherDevice } from '../../support/other-device';
import { ArchiveTab } from './archive-tab';
import { Extension } from './extension';

interface Fixtures {
  /** Time passes for the content script only in `tab.read`. */
  hasManualClock: boolean;
  email: string;
  tab: ArchiveTab;
  signedOutExtension: Extension;
  /** The extension, signed in to an empty account on the real server. */
  extension: Extension;
  otherDevice: OtherDevice;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'worker' },
  ],

  hasManualClock: [false, { option: true }],

  async context({ headless, hasManualClock }, provide) {
    const { EXTENSION_DIRECTORY, MANUAL_CLOCK_DIRECTORY } = process.env;
    const context = await chromium.launchPersistentContext('', {
      executablePath: findChromium(),
      headless,
      viewport: { width: 900, height: 600 },
      ignoreDefaultArgs: ['--disable-extensions'],
      args: [
        `--load-extension=${hasManualClock ? MANUAL_CLOCK_DIRECTORY : EXTENSION_DIRECTORY}`,
        // No name resolves, so even a request that Playwright cannot route stays on this machine.
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
      ],
    });
    const blockedUrls = [];
    const uncaughtErrors = [];
    context.on('weberror', (event) => uncaughtErrors.push(String(event.error())));
    await context.route(
      ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
      (route) => {
        blockedUrls.push(route.request().url());
        return route.abort();
      },
    );

    await provide(context);

    await context.close();
    expect({ blockedUrls, uncaughtErrors }).toEqual({ blockedUrls: [], uncaughtErrors: [] });
  },

  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  email: ({}, provide) => provide(`reader-${crypto.randomUUID().slice(0, 8)}@example.com`),

  tab: ({ page }, provide) => provide(new ArchiveTab(page)),

  async signedOutExtension({ context, page }, provide) {
    const worker = context.serviceWorkers()[0] ?? (await context.waitForEvent('serviceworker'));
    await provide(new Extension(context, new URL('popup.html', worker.url()).href, page));
  },

  async extension({ signedOutExtension, server, email }, provide) {
    await signedOutExtension.signIn(server, email);
    await provide(signedOutExtension);
  },

  otherDevice: async ({ server, email }, provide) =>
    provide(await signInOtherDevice(server, email)),
});

export { expect };
