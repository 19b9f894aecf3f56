import { test as base, expect } from '@playwright/test';
import { signInClient } from '@tuckleaf/api-client/dev/signed-in-client';
import { startTestServer, type TestServer } from '@tuckleaf/api-client/dev/test-server';

import { BrowserLibrary } from './browser-library';
import { EMAIL, pushSampleLibrary } from './sample-library';

interface Fixtures {
  /** Raise `offsetMs` to move the server's clock forward. */
  serverClock: { offsetMs: number };
  /** The most records that an account on `server` may hold. */
  recordLimit: number | undefined;
  /** The real server, with the release build and a PostgreSQL database of its own. */
  server: TestServer;
  /** Another client of the account, which has pushed the sample library. */
  remote: Awaited<ReturnType<typeof signInClient>>;
  /** A tab that has not opened the app. */
  visitor: BrowserLibrary;
  /** The same tab, signed in and showing the sample library. */
  library: BrowserLibrary;
  openTab: (path: string) => Promise<BrowserLibrary>;
}

/** A test fails on an uncaught error, a policy violation or a request that leaves this machine. */
export const test = base.extend<Fixtures>({
  serverClock: ({ browserName: _browserName }, provide) => provide({ offsetMs: 0 }),

  recordLimit: [undefined, { option: true }],

  async server({ serverClock, recordLimit }, provide) {
    const server = await startTestServer({
      webDirectory: process.env.WEB_DIRECTORY,
      recordLimit,
      getTime: () => Date.now() + serverClock.offsetMs,
    });
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async context({ context }, provide) {
    const failures = [];
    context.on('weberror', (event) => failures.push(String(event.error().stack || event.error())));
    await context.addInitScript(() => {
      document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
        throw new Error(`${violatedDirective} blocked ${blockedURI}`);
      });
    });
    await context.route(
      ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
      (route) => {
        failures.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(context);
    expect(failures).toEqual([]);
  },

  async remote({ server }, provide) {
    const remote = await signInClient(server, EMAIL);
    await pushSampleLibrary(remote.sync);
    await provide(remote);
  },

  visitor: ({ page, server }, provide) => provide(new BrowserLibrary(page, server)),

  async library({ visitor, remote: _remote }, provide) {
    await visitor.signIn(EMAIL);
    await provide(visitor);
  },

  openTab: ({ context, server }, provide) =>
    provide(async (path) => {
      const tab = new BrowserLibrary(await context.newPage(), server);
      await tab.openPath(path);
      return tab;
    }),
});

export { expect };
