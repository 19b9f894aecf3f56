import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { executeSql } from '../../dev/test-database';
import { createAllRecords, createNote, createStory, editNote, STORY_ID } from '../support/changes';
import { sendRequest, signInDevice } from '../support/device';
import { setUpRealServer } from '../support/servers';

let logText = '';
const server = setUpRealServer(() => ({
  log: { level: 'debug', stream: { write: (line) => (logText += line) } },
}));

/** Makes every insert and update of `table` fail until the test ends. */
async function failWrites(table) {
  await executeSql(
    server.databaseUrl,
    `ALTER TABLE ${table} ADD CONSTRAINT fault CHECK (false) NOT VALID`,
  );
  onTestFinished(() =>
    executeSql(server.databaseUrl, `ALTER TABLE ${table} DROP CONSTRAINT fault`),
  );
}

beforeEach(() => {
  logText = '';
});

describe('logs', () => {
  it('hold no address, code, token, note, receipt or story id', async () => {
    const device = await signInDevice(server);
    const { email, accessToken, refreshToken } = device;
    await device.push(createStory(), createNote('A private note'));
    await device.send('POST', '/sync', '{"changes": A private note}');
    await device.send('POST', '/billing/receipt', {
      store: 'app_store',
      receipt: 'fake-receipt:1',
    });
    await device.deleteStory(STORY_ID, 10);
    await sendRequest(server, 'POST', '/auth/refresh', { body: { refreshToken } });

    expect(logText).toContain('/stories/:id');
    expect(logText).not.toMatch(new RegExp(`[" ]${server.getSignInCode(email)}\\b`));
    for (const secret of [email, accessToken, refreshToken, 'private', 'fake-receipt', STORY_ID]) {
      expect(logText).not.toContain(secret);
    }
  });

  it('describe a database error without the row that caused it', async () => {
    const device = await signInDevice(server);
    await failWrites('sync_record');
    const { body } = await device.push(createStory(), createNote('A private note'));
    expect(body).toEqual({
      error: 'internal_error',
      message: 'The server could not complete the request',
    });
    expect(logText).toContain('violates check constraint');
    expect(logText).not.toMatch(/private|Salt Road|story\//);
  });
});

describe('database failures', () => {
  it.each([
    ['a push', (device) => device.push(editNote('Edited', 10))],
    ["a story's deletion", (device) => device.deleteStory(STORY_ID, 10)],
  ])('roll back %s whose last write fails', async (_, sendChange) => {
    const device = await signInDevice(server);
    await device.push(...createAllRecords());
    const expected = await device.pullRecords();
    await failWrites('account');
    expect((await sendChange(device)).status).toBe(500);
    expect(await device.pullRecords()).toEqual(expected);
  });

  it('do not stop the server when its connections are closed', async () => {
    await executeSql(
      server.databaseUrl,
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
    );
    await expect
      .poll(async () => (await sendRequest(server, 'GET', '/health')).body, { timeout: 20_000 })
      .toEqual({ status: 'ok' });
  });
});
