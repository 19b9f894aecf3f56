import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';

import { REFRESH_TOKEN_LIFETIME_MS } from '../../src/limits';
import { createAllRecords } from '../support/changes';
import { clock } from '../support/clock';
import { sendRequest, signInDevice } from '../support/device';
import { dumpTables, setUpRealServer } from '../support/servers';

describe('stored data', () => {
  const server = setUpRealServer();
  const postJson = (path, body) => sendRequest(server, 'POST', path, { body });

  async function countRows() {
    return Object.fromEntries(
      Object.entries(await dumpTables(server)).map(([name, rows]) => [name, rows.length]),
    );
  }

  it('leaves no row of a deleted account in any table', async () => {
    // The counters of the client's address belong to no account, so create them first.
    await signInDevice(server);
    const initialCounts = await countRows();
    const device = await signInDevice(server);
    await device.push(...createAllRecords());
    await device.send('POST', '/billing/receipt', {
      store: 'app_store',
      receipt: 'fake-receipt:1',
    });
    await postJson('/auth/code', { email: device.email });
    for (const [name, count] of Object.entries(await countRows())) {
      expect(count, name).toBeGreaterThan(initialCounts[name]);
    }

    await device.send('DELETE', '/account');
    expect(await countRows()).toEqual(initialCounts);
  });

  it('stores codes and refresh tokens only as hashes', async () => {
    const { email, refreshToken } = await signInDevice(server);
    const { body } = await postJson('/auth/refresh', { refreshToken });
    await postJson('/auth/code', { email });
    const dump = JSON.stringify(await dumpTables(server));
    expect(dump).toContain(email);
    for (const secret of [refreshToken, body.refreshToken, `"${server.getSignInCode(email)}"`]) {
      expect(dump).not.toContain(secret);
    }
  });

  it.each([
    [REFRESH_TOKEN_LIFETIME_MS - 1, 200],
    [REFRESH_TOKEN_LIFETIME_MS, 401],
  ])('answers a refresh token that was unused for %i ms with %i', async (ageMs, status) => {
    const { refreshToken } = await signInDevice(server);
    clock.now += ageMs;
    expect((await postJson('/auth/refresh', { refreshToken })).status).toBe(status);
  });

  it.each([
    ['no signature', (claims) => new UnsecuredJWT(claims).encode()],
    [
      'another key',
      (claims) => new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32)),
    ],
  ])("refuses a session's claims with %s", async (_, createToken) => {
    const token = await createToken(decodeJwt((await signInDevice(server)).accessToken));
    expect((await sendRequest(server, 'GET', '/account', { token })).status).toBe(401);
  });

  it('deletes expired codes, sessions and counters', async () => {
    await postJson('/auth/code', { email: (await signInDevice(server)).email });
    clock.now += 3 * REFRESH_TOKEN_LIFETIME_MS;
    await server.app.runMaintenance();
    expect(await countRows()).toMatchObject({ sign_in_code: 0, auth_session: 0, rate_limit: 0 });
  });
});
