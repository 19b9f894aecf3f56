import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../src/limits';
import { clock, START_TIME } from '../support/clock';
import { signInDevice } from '../support/device';
import { setUpRealServer } from '../support/servers';
import { PRODUCT_ID, startStoreMocks } from '../support/store-mocks';

const RECEIPT = '1000';
const EXPIRY_TIME = START_TIME + 30 * DAY_MS;

const stores = await startStoreMocks();
const server = setUpRealServer(() => ({
  storeClients: stores.createClients(),
  log: { level: 'silent' },
}));
let buyer;

const setPurchase = (details, receipt = RECEIPT) =>
  stores.purchases.set(receipt, {
    state: 'active',
    productId: PRODUCT_ID,
    expiresAt: EXPIRY_TIME,
    ...details,
  });
const submitReceipt = (store, device = buyer, receipt = RECEIPT) =>
  device.send('POST', '/billing/receipt', { store, receipt });
const getTier = async () => (await server.signIn(buyer.email)).account.tier;

async function getTierAt(time) {
  clock.now = time;
  await server.app.runMaintenance();
  return getTier();
}

beforeEach(async () => {
  await server.database.$client.query('DELETE FROM subscription');
  stores.isDown = false;
  setPurchase();
  buyer = await signInDevice(server);
});

afterAll(() => stores.close());

describe.each(['app_store', 'google_play'])('a receipt from %s', (store) => {
  it.each(['active', 'cancelled', 'gracePeriod'])(
    'grants the unlimited tier when %s',
    async (state) => {
      setPurchase({ state });
      expect((await submitReceipt(store)).body.tier).toBe('unlimited');
    },
  );

  it.each([
    [{ state: 'expired', expiresAt: START_TIME - 1 }, 'receipt_expired'],
    [{ state: 'cancelled', expiresAt: START_TIME }, 'receipt_expired'],
    [{ state: 'refunded' }, 'receipt_expired'],
    [{ state: 'onHold' }, 'receipt_expired'],
    [{ productId: 'other' }, 'invalid_receipt'],
    [{ isTest: true }, 'invalid_receipt'],
  ])('with %j is refused as %s', async (details, error) => {
    setPurchase(details);
    expect(await submitReceipt(store)).toMatchObject({ status: 422, body: { error } });
    expect(await getTier()).toBe('free');
  });

  it('is refused if the store does not know it', async () => {
    expect((await submitReceipt(store, buyer, '404')).body.error).toBe('invalid_receipt');
  });

  it('may be a test purchase where those are allowed', async () => {
    setPurchase({ isTest: true });
    expect(await stores.createClients(true)[store].findPurchase(RECEIPT)).toMatchObject({
      isActive: true,
    });
  });

  it('gets 503 while the store is down', async () => {
    stores.isDown = true;
    expect((await submitReceipt(store)).status).toBe(503);
  });

  it('can be submitted again by its account', async () => {
    await submitReceipt(store);
    expect((await submitReceipt(store)).status).toBe(200);
  });

  it('goes to one of two accounts that offer it at once', async () => {
    const other = await signInDevice(server);
    const replies = await Promise.all([submitReceipt(store), submitReceipt(store, other)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('is reserved for the account that the purchase names, until that is deleted', async () => {
    const other = await signInDevice(server);
    setPurchase({ buyerId: buyer.userId });
    expect((await submitReceipt(store, other)).status).toBe(409);
    await submitReceipt(store);
    await buyer.send('DELETE', '/account');
    expect((await submitReceipt(store, other)).status).toBe(200);
  });

  it('loses the tier within six hours of a refund', async () => {
    await submitReceipt(store);
    setPurchase({ state: 'refunded' });
    expect(await getTierAt(START_TIME + 6 * HOUR_MS)).toBe('free');
  });

  it('loses the tier at its expiry time', async () => {
    await submitReceipt(store);
    expect(await getTierAt(EXPIRY_TIME - 1)).toBe('unlimited');
    setPurchase({ state: 'expired' });
    expect(await getTierAt(EXPIRY_TIME)).toBe('free');
  });

  it('keeps the tier after a renewal that the app never reports', async () => {
    await submitReceipt(store);
    setPurchase({ expiresAt: EXPIRY_TIME + 30 * DAY_MS });
    expect(await getTierAt(EXPIRY_TIME + 10 * DAY_MS)).toBe('unlimited');
  });

  it('regains the tier when a failed payment succeeds', async () => {
    await submitReceipt(store);
    setPurchase({ state: 'onHold' });
    expect(await getTierAt(EXPIRY_TIME)).toBe('free');
    setPurchase({ expiresAt: EXPIRY_TIME + 30 * DAY_MS });
    expect(await getTierAt(EXPIRY_TIME + DAY_MS)).toBe('unlimited');
  });

  it('keeps the tier for one day past its expiry while the store is down', async () => {
    await submitReceipt(store);
    stores.isDown = true;
    expect(await getTierAt(EXPIRY_TIME + DAY_MS - 1)).toBe('unlimited');
    expect(await getTierAt(EXPIRY_TIME + DAY_MS)).toBe('free');
  });
});

it("refuses another account's offer of an App Store renewal's transaction id", async () => {
  await submitReceipt('app_store');
  setPurchase({ originalId: RECEIPT }, '1001');
  expect((await submitReceipt('app_store', await signInDevice(server), '1001')).status).toBe(409);
});

it('revokes a Google Play token that a new purchase replaces', async () => {
  await submitReceipt('google_play');
  setPurchase({ originalId: RECEIPT }, '1001');
  await submitReceipt('google_play', await signInDevice(server), '1001');
  expect(await getTier()).toBe('free');
});

it('acknowledges a Google Play purchase', async () => {
  await submitReceipt('google_play');
  expect(stores.purchases.get(RECEIPT).isAcknowledged).toBe(true);
});
