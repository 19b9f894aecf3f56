import { decodeJwt } from 'jose';
import { expect, it } from 'vitest';

import { ACCESS_TOKEN_LIFETIME_MS, CODE_LIFETIME_MS, MAX_CODE_ATTEMPTS } from '../../src/limits';
import { clock } from '../support/clock';
import { createEmail, sendRequest, signInDevice, signInTwoDevices } from '../support/device';
import { describeContract } from '../support/servers';

describeContract('sign-in', (server) => {
  const postJson = (path, body) => sendRequest(server, 'POST', path, { body });
  const refreshSession = (refreshToken) => postJson('/auth/refresh', { refreshToken });

  async function requestCode(email = createEmail()) {
    await postJson('/auth/code', { email });
    return { email, code: server.getSignInCode(email) };
  }

  it('exchanges a code for a token that states its expiry and tier', async () => {
    const { body } = await postJson('/auth/verify', await requestCode());
    expect(decodeJwt(body.accessToken)).toMatchObject({
      sub: body.account.userId,
      tier: 'free',
      exp: (clock.now + ACCESS_TOKEN_LIFETIME_MS) / 1000,
    });
  });

  it('ignores the case and surrounding spaces of an address', async () => {
    const first = await signInDevice(server, 'reader@example.test');
    const second = await signInDevice(server, '  Reader@EXAMPLE.test ');
    expect(second.userId).toBe(first.userId);
  });

  it.each([
    'reader',
    'a@example.test, b@example.test',
    'a@example.test\r\nBcc: b@example.test',
    'a\0@example.test',
  ])('refuses the address %j', async (email) => {
    expect((await postJson('/auth/code', { email })).body.error).toBe('invalid_request');
  });

  it('answers alike whether or not an address has an account', async () => {
    const { email } = await signInDevice(server);
    expect(await postJson('/auth/code', { email })).toMatchObject({ status: 204, body: '' });
    expect(await postJson('/auth/code', { email: createEmail() })).toMatchObject({
      status: 204,
      body: '',
    });
  });

  it('accepts a code once, even from simultaneous requests', async () => {
    const request = await requestCode();
    const replies = await Promise.all([1, 2, 3].map(() => postJson('/auth/verify', request)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it('refuses a code that was sent to another address', async () => {
    const { code } = await requestCode();
    expect((await postJson('/auth/verify', { email: createEmail(), code })).body.error).toBe(
      'invalid_code',
    );
  });

  it.each([
    [CODE_LIFETIME_MS - 1, 200],
    [CODE_LIFETIME_MS, 400],
  ])('answers a code that is %i ms old with %i', async (ageMs, status) => {
    const request = await requestCode();
    clock.now += ageMs;
    expect((await postJson('/auth/verify', request)).status).toBe(status);
  });

  it.each([
    [MAX_CODE_ATTEMPTS - 1, 200],
    [MAX_CODE_ATTEMPTS, 400],
  ])('after %i wrong attempts, answers the right code with %i', async (attemptCount, status) => {
    const request = await requestCode();
    const code = request.code === '000000' ? '000001' : '000000';
    for (let index = 0; index < attemptCount; index += 1) {
      await postJson('/auth/verify', { ...request, code });
    }
    expect((await postJson('/auth/verify', request)).status).toBe(status);
  });

  it.each([
    [ACCESS_TOKEN_LIFETIME_MS - 1, 200],
    [ACCESS_TOKEN_LIFETIME_MS, 401],
  ])('answers an access token that is %i ms old with %i', async (ageMs, status) => {
    const device = await signInDevice(server);
    clock.now += ageMs;
    expect((await device.send('GET', '/account')).status).toBe(status);
  });

  it('issues a working access token on refresh', async () => {
    const { refreshToken, email } = await signInDevice(server);
    clock.now += ACCESS_TOKEN_LIFETIME_MS;
    const token = (await refreshSession(refreshToken)).body.accessToken;
    expect((await sendRequest(server, 'GET', '/account', { token })).body.email).toBe(email);
  });

  it('repeats a refresh whose reply was lost', async () => {
    const { refreshToken } = await signInDevice(server);
    const lostReply = await refreshSession(refreshToken);
    const reply = await refreshSession(refreshToken);
    expect(reply).toMatchObject({
      status: 200,
      body: { refreshToken: lostReply.body.refreshToken },
    });
  });

  it('revokes a refresh token once its successor is used', async () => {
    const { refreshToken } = await signInDevice(server);
    await refreshSession((await refreshSession(refreshToken)).body.refreshToken);
    expect((await refreshSession(refreshToken)).status).toBe(401);
  });

  it('signs out one device and leaves the other signed in', async () => {
    const [phone, tablet] = await signInTwoDevices(server);
    await postJson('/auth/sign-out', { refreshToken: phone.refreshToken });
    expect((await phone.send('GET', '/account')).status).toBe(401);
    expect((await refreshSession(phone.refreshToken)).status).toBe(401);
    expect((await tablet.send('GET', '/account')).status).toBe(200);
  });
});
