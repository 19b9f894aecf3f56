import { beforeEach, expect, it } from 'vitest';

import openApi from '../../openapi.json';
import {
  createAllRecords,
  createNote,
  createSession,
  createStory,
  editNote,
  STORY_ID,
} from '../support/changes';
import { clock } from '../support/clock';
import { sendRequest, signInDevice } from '../support/device';
import { describeContract } from '../support/servers';

const PROTECTED_ROUTES = Object.entries(openApi.paths)
  .filter(([path]) => !path.startsWith('/auth/') && path !== '/health')
  .flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => [method.toUpperCase(), path.replace('{id}', STORY_ID)]),
  );

describeContract('accounts', (server) => {
  let owner, other, ownerRecords;

  beforeEach(async () => {
    [owner, other] = [await signInDevice(server), await signInDevice(server)];
    await owner.push(...createAllRecords(), createSession(clock.now - 3_600_000, 30, 500));
    ownerRecords = await owner.pullRecords();
  });

  it.each(PROTECTED_ROUTES)('requires a valid token for %s %s', async (method, path) => {
    expect((await sendRequest(server, method, path)).status).toBe(401);
    expect((await sendRequest(server, method, path, { token: 'a.b.c' })).status).toBe(401);
  });

  it("reports each account's own details", async () => {
    const freeTier = { tier: 'free', storyLimit: 100 };
    expect(await owner.getAccount()).toEqual({
      ...freeTier,
      userId: owner.userId,
      email: owner.email,
      syncedStoryCount: 1,
    });
    expect(await other.getAccount()).toEqual({
      ...freeTier,
      userId: other.userId,
      email: other.email,
      syncedStoryCount: 0,
    });
  });

  it("pulls none of another account's records", async () => {
    expect(await other.pullRecords()).toEqual([]);
  });

  it("neither reveals nor changes another account's record in a push with its id", async () => {
    const { body } = await other.push(editNote('Replaced', 9));
    expect(body).toMatchObject({ records: [], rejections: [{ reason: 'incomplete' }] });
    expect(await owner.pullRecords()).toEqual(ownerRecords);
  });

  it('keeps records with the same ids apart in two accounts', async () => {
    await other.push(createStory(), createNote('Mine'));
    expect(await other.pullType('note')).toMatchObject([{ body: { value: 'Mine' } }]);
    expect(await owner.pullRecords()).toEqual(ownerRecords);
  });

  it("does not delete another account's story", async () => {
    await other.push(createStory());
    await other.deleteStory(STORY_ID, 9);
    expect(await owner.pullRecords()).toEqual(ownerRecords);
  });

  it("counts none of another account's reading", async () => {
    await server.setTier(other.email, 'unlimited');
    expect((await other.send('GET', '/stats')).body).toMatchObject({ minutes: 0, wordsRead: 0 });
  });

  it('gives a receipt to the first account that offers it, and no other', async () => {
    const receipt = { store: 'app_store', receipt: `fake-receipt:${owner.userId}` };
    expect((await owner.send('POST', '/billing/receipt', receipt)).body).toMatchObject({
      tier: 'unlimited',
      storyLimit: null,
    });
    expect((await other.send('POST', '/billing/receipt', receipt)).status).toBe(409);
    expect([(await owner.getAccount()).tier, (await other.getAccount()).tier]).toEqual([
      'unlimited',
      'free',
    ]);
  });

  it('refuses an unknown receipt', async () => {
    const reply = await owner.send('POST', '/billing/receipt', {
      store: 'google_play',
      receipt: 'unknown',
    });
    expect(reply).toMatchObject({ status: 422, body: { error: 'invalid_receipt' } });
  });

  it('deletes one account and leaves the other whole', async () => {
    expect((await other.send('DELETE', '/account')).status).toBe(204);
    expect((await other.send('GET', '/account')).status).toBe(401);
    expect(await owner.pullRecords()).toEqual(ownerRecords);
  });

  it('starts empty when the address of a deleted account signs in again', async () => {
    await owner.send('DELETE', '/account');
    const device = await signInDevice(server, owner.email);
    expect(device.userId).not.toBe(owner.userId);
    expect(await device.pullRecords()).toEqual([]);
  });
});
