import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { createTestDatabase } from '../../dev/test-database';
import { createStory } from '../support/changes';
import { createEmail, sendRequest } from '../support/device';
import { startSmtpServer } from '../support/smtp-server';

const runCommand = promisify(execFile);
const WAIT_OPTIONS = { timeout: 40_000 };

describe('the production build', () => {
  let database, smtp, env, server;
  const postJson = (path, body, token) => sendRequest(server, 'POST', path, { body, token });
  const runSetTier = (...parameters) =>
    runCommand('node', ['dist/set-tier.js', ...parameters], { env });

  async function startProcess() {
    const child = spawn('node', ['dist/server.js'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
    let output = '';
    child.stdout.on('data', (chunk) => (output += chunk));
    const url = await vi.waitUntil(() => /listening at ([^"]+)/.exec(output)?.[1], WAIT_OPTIONS);
    const stop = () => child.kill('SIGTERM') && once(child, 'exit');
    return { url, fetch, stop, getOutput: () => output };
  }

  async function signIn(email) {
    await postJson('/auth/code', { email });
    const [, code] = /code is (\d{6})/.exec(smtp.messages.at(-1).source);
    return (await postJson('/auth/verify', { email, code })).body;
  }

  beforeAll(async () => {
    [database, smtp] = await Promise.all([
      createTestDatabase(),
      startSmtpServer(),
      runCommand('npm', ['run', 'build']),
    ]);
    env = {
      PATH: process.env.PATH,
      DATABASE_URL: database.url,
      TOKEN_SECRET: 's'.repeat(32),
      SMTP_URL: smtp.url,
      MAIL_FROM: 'Tuckleaf <sign-in@example.test>',
      PORT: '0',
    };
    server = await startProcess();
  });

  afterAll(async () => {
    await server.stop();
    await Promise.all([smtp.close(), database.drop()]);
  });

  it('signs in with a code that arrives over SMTP', async () => {
    const email = createEmail();
    expect((await signIn(email)).account.email).toBe(email);
    expect(smtp.messages.at(-1)).toEqual({
      recipients: [email],
      source: expect.stringContaining('From: Tuckleaf <sign-in@example.test>'),
    });
  });

  it('answers 503 when the mail server refuses, and logs no address', async () => {
    expect((await postJson('/auth/code', { email: 'refused@example.test' })).status).toBe(503);
    await vi.waitUntil(() => server.getOutput().includes('550 No mailbox'), WAIT_OPTIONS);
    expect(server.getOutput()).not.toContain('refused@');
  });

  it.each(['app_store', 'google_play'])(
    'grants nothing without credentials for %s',
    async (store) => {
      const { accessToken: token } = await signIn(createEmail());
      expect(
        (await postJson('/billing/receipt', { store, receipt: 'fake-receipt:1' }, token)).status,
      ).toBe(503);
      expect((await sendRequest(server, 'GET', '/account', { token })).body.tier).toBe('free');
    },
  );

  it("sets an account's tier with the operator command", async () => {
    const { accessToken: token, account } = await signIn(createEmail());
    await runSetTier(account.email.toUpperCase(), 'unlimited');
    expect((await sendRequest(server, 'GET', '/account', { token })).body.tier).toBe('unlimited');
  });

  it('fails the operator command for an unknown address', async () => {
    await expect(runSetTier('nobody@example.test', 'free')).rejects.toThrow(
      'No account has the address',
    );
  });

  it('gives stories a new generation when the operator requests an upload', async () => {
    const { accessToken: token } = await signIn(createEmail());
    const { cursor, records } = (
      await postJson('/sync', { clientId: 'a', changes: [createStory()] }, token)
    ).body;
    await runCommand('node', ['dist/request-upload.js'], { env });
    const { body } = await sendRequest(server, 'GET', `/sync?since=${cursor}`, { token });
    expect(body.records[0].generation).toBeGreaterThan(records[0].generation);
  });

  it('refuses to start without a secret', async () => {
    const start = runCommand('node', ['dist/server.js'], { env: { ...env, TOKEN_SECRET: '' } });
    await expect(start).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('TOKEN_SECRET'),
    });
  });

  it('finishes an open push before it exits on SIGTERM', async () => {
    const { accessToken: token } = await signIn(createEmail());
    const instance = await startProcess();
    const blocker = new pg.Client(database.url);
    await blocker.connect();
    await blocker.query('BEGIN; LOCK TABLE sync_record');
    const push = sendRequest(instance, 'POST', '/sync', {
      token,
      body: { clientId: 'a', changes: [createStory()] },
    });
    const waitingLocks =
      "SELECT FROM pg_locks WHERE relation = 'sync_record'::regclass AND NOT granted";
    await vi.waitUntil(async () => (await blocker.query(waitingLocks)).rowCount, WAIT_OPTIONS);

    const exit = instance.stop();
    await vi.waitUntil(
      () => fetch(`${instance.url}/health`).then(({ ok }) => !ok, Boolean),
      WAIT_OPTIONS,
    );
    await blocker.end();
    expect((await push).status).toBe(200);
    expect(await exit).toEqual([0, null]);
  });
});
