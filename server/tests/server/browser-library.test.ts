import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, describe, expect, it } from 'vitest';

import { createStories } from '../support/changes';
import { sendRequest, signInDevice } from '../support/device';
import { setUpRealServer } from '../support/servers';

const INDEX_HTML = '<!doctype html><title>Tuckleaf</title>';
const parentDirectory = mkdtempSync(join(tmpdir(), 'tuckleaf-web-'));
const webDirectory = join(parentDirectory, 'dist');
mkdirSync(join(webDirectory, 'assets'), { recursive: true });
writeFileSync(join(webDirectory, 'index.html'), INDEX_HTML);
writeFileSync(join(webDirectory, 'assets', 'sqlite-1a2b.wasm'), '\0asm');
writeFileSync(join(webDirectory, '.env'), 'private');
writeFileSync(join(parentDirectory, 'outside.txt'), 'private');

const server = setUpRealServer(() => ({
  webDirectory,
  allowedOrigins: ['https://library.example.test'],
}));
const requestPath = (path, accept = '*/*') =>
  sendRequest(server, 'GET', path, { headers: { accept } });

afterAll(() => rmSync(parentDirectory, { recursive: true }));

describe('the browser library', () => {
  it.each(['/', '/stories/123?tab=notes', '/settings'])(
    'answers the page %s with index.html',
    async (path) => {
      const { status, body, headers } = await requestPath(path, 'text/html');
      expect([status, body, headers.get('cache-control')]).toEqual([200, INDEX_HTML, 'no-cache']);
    },
  );

  it.each(['/account', '/sync', '/stats'])('leaves %s to the API', async (path) => {
    expect((await requestPath(path, 'text/html')).body.error).toBe('unauthorized');
  });

  it('answers a missing asset with 404', async () => {
    expect((await requestPath('/assets/missing.js')).status).toBe(404);
  });

  it.each(['/.env', '/..%2foutside.txt', '/%00'])('does not serve %s', async (path) => {
    expect([400, 404]).toContain((await requestPath(path)).status);
  });

  it('serves WebAssembly with its type, cached for a year', async () => {
    expect(
      Object.fromEntries((await requestPath('/assets/sqlite-1a2b.wasm')).headers),
    ).toMatchObject({
      'content-type': 'application/wasm',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it('permits its own scripts, workers and WebAssembly, and nothing inline', async () => {
    const directives = (await requestPath('/')).headers.get('content-security-policy').split(';');
    expect(directives).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "script-src 'self' 'wasm-unsafe-eval'",
        "worker-src 'self'",
        "frame-ancestors 'none'",
      ]),
    );
  });

  it('sends security headers', async () => {
    expect(Object.fromEntries((await requestPath('/')).headers)).toMatchObject({
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
      'cross-origin-opener-policy': 'same-origin',
      'cross-origin-embedder-policy': 'require-corp',
      'strict-transport-security': expect.stringContaining('max-age='),
    });
  });
});

describe('API replies', () => {
  it.each([
    ['chrome-extension://abcdefghijklmnopabcdefghijklmnop', true],
    ['moz-extension://3c1f6b1e-7a0b-4d53-9d0e-0b6a5f0c2e11', true],
    ['https://library.example.test', true],
    ['https://other.example.test', false],
  ])('to a preflight from %s allow it: %s', async (origin, isAllowed) => {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    const reply = await sendRequest(server, 'OPTIONS', '/account', { headers });
    expect(reply.headers.get('access-control-allow-origin')).toBe(isAllowed ? origin : null);
  });

  it('are compressed and never cached', async () => {
    const device = await signInDevice(server);
    await device.push(...createStories(100));
    expect(Object.fromEntries((await device.send('GET', '/sync')).headers)).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'no-store',
    });
  });
});
