import { test as base, expect, type Page } from '@playwright/test';

import { PreviewApp } from './preview-app';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

interface Fixtures {
  /** Origins that the app may call, such as a test's own server. Add to it before the request. */
  allowedOrigins: Set<string>;
  /** The app, launched offline with an empty library. */
  app: PreviewApp;
  /** Launches another device, with storage of its own. */
  openDevice: (deviceName: string) => Promise<PreviewApp>;
}

async function launchApp(page: Page, deviceName: string) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  const app = new PreviewApp(page);
  await app.open(deviceName);
  await app.setSystem({ isOnline: false });
  return app;
}

export const test = base.extend<Fixtures>({
  baseURL: process.env.PREVIEW_URL,

  allowedOrigins: ({ baseURL }, provide) => provide(new Set([new URL(baseURL).origin])),

  async context({ context, allowedOrigins }, provide) {
    const blockedUrls = [];
    const uncaughtErrors = [];
    context.on('weberror', (event) =>
      uncaughtErrors.push(event.error().stack || event.error().message),
    );
    await context.route(
      ({ protocol, origin }) => protocol.startsWith('http') && !allowedOrigins.has(origin),
      (route) => {
        blockedUrls.push(route.request().url());
        return route.abort('internetdisconnected');
      },
    );

    await provide(context);

    expect(uncaughtErrors, 'uncaught errors').toEqual([]);
    expect(blockedUrls, 'requests outside the preview').toEqual([]);
  },

  app: async ({ page }, provide) => provide(await launchApp(page, 'first')),

  openDevice: ({ context }, provide) =>
    provide(async (deviceName) => launchApp(await context.newPage(), deviceName)),
});

export { expect };
export { captureVariants } from './screenshots';
