import { beforeEach, describe, expect, it } from 'vitest';

import { HOUR_MS, MINUTE_MS, RATE_LIMITS } from '../../src/limits';
import { clock } from '../support/clock';
import { createEmail, sendRequest, signInDevice } from '../support/device';
import { setUpRealServer } from '../support/servers';

describe('rate limits across two instances', () => {
  const server = setUpRealServer(() => ({
    instanceCount: 2,
    rateLimits: RATE_LIMITS,
    trustedProxies: ['127.0.0.1'],
  }));
  let requestCount = 0;
  const sendAlternately = (...request) =>
    sendRequest({ ...server, url: server.urls[requestCount++ % 2] }, ...request);
  const requestCode = (email, forwardedFor = '192.0.2.1') =>
    sendAlternately('POST', '/auth/code', {
      body: { email },
      headers: { 'x-forwarded-for': forwardedFor },
    });

  /** Returns how many of `count` requests were refused. */
  async function countRefusals(count, sendAttempt) {
    let refusalCount = 0;
    for (let index = 0; index < count; index += 1) {
      if ((await sendAttempt(index)).status === 429) refusalCount += 1;
    }
    return refusalCount;
  }

  beforeEach(() => server.database.$client.query('DELETE FROM rate_limit'));

  it('sends 5 codes an hour to one address, whatever its spelling or client', async () => {
    const sendAttempt = (index) =>
      requestCode(index % 2 ? 'A@example.test' : 'a@example.test ', `192.0.2.${index}`);
    expect(await countRefusals(6, sendAttempt)).toBe(1);
  });

  it('sends 15 codes a day to one address', async () => {
    const sendHourly = () => {
      clock.now += HOUR_MS;
      return requestCode('a@example.test');
    };
    expect(await countRefusals(16, sendHourly)).toBe(1);
  });

  it('says when to retry, and accepts a request then', async () => {
    await countRefusals(5, () => requestCode('a@example.test'));
    clock.now += 59 * MINUTE_MS;
    const { headers, body } = await requestCode('a@example.test');
    expect([headers.get('retry-after'), body.retryAfterSeconds]).toEqual(['60', 60]);
    clock.now += MINUTE_MS;
    expect((await requestCode('a@example.test')).status).toBe(204);
  });

  it.each([
    ['one IPv4 address', () => '192.0.2.1'],
    ['one IPv6 network', (index) => `2001:db8::${index + 1}`],
    [
      'a client that forges earlier forwarding entries',
      (index) => `198.51.100.${index}, 192.0.2.1`,
    ],
  ])('sends 30 codes an hour for %s', async (_, getForwardedFor) => {
    expect(
      await countRefusals(31, (index) => requestCode(createEmail(), getForwardedFor(index))),
    ).toBe(1);
    expect((await requestCode(createEmail(), '192.0.2.2')).status).toBe(204);
  });

  it('accepts 120 sign-in requests a minute from one client', async () => {
    const body = { email: createEmail(), code: '000000' };
    expect(await countRefusals(121, () => sendAlternately('POST', '/auth/verify', { body }))).toBe(
      1,
    );
  });

  it('accepts 20 receipts an hour from one account', async () => {
    const options = {
      token: (await signInDevice(server)).accessToken,
      body: { store: 'app_store', receipt: '1' },
    };
    expect(
      await countRefusals(21, () => sendAlternately('POST', '/billing/receipt', options)),
    ).toBe(1);
  });

  it('accepts 1,200 requests a minute from one account, and limits no other', async () => {
    const [device, other] = [await signInDevice(server), await signInDevice(server)];
    const sendAttempt = () => sendAlternately('GET', '/account', { token: device.accessToken });
    const refusalCounts = await Promise.all(
      [1, 2, 3, 4].map(() => countRefusals(300, sendAttempt)),
    );
    expect(refusalCounts).toEqual([0, 0, 0, 0]);
    expect([(await sendAttempt()).status, (await other.send('GET', '/account')).status]).toEqual([
      429, 200,
    ]);
  });
});
