import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createAllRecords, editNote } from '../support/changes';
import { signInDevice } from '../support/device';
import { setUpRealServer } from '../support/servers';

describe('a database of release 1.0, after the migrations', () => {
  const server = setUpRealServer(() => ({
    initialSql: readFileSync('tests/fixtures/release-1.0.sql', 'utf8'),
  }));
  const signIn = () => signInDevice(server, 'reader@example.test');

  it('keeps the account and its subscription', async () => {
    expect(await (await signIn()).getAccount()).toMatchObject({
      tier: 'unlimited',
      syncedStoryCount: 1,
    });
  });

  it('keeps a record of every type', async () => {
    const records = await (await signIn()).pullRecords();
    expect(records).toMatchObject(createAllRecords().map(({ type, id }) => ({ type, id })));
  });

  it('merges an edit of a stored note without a conflict', async () => {
    const device = await signIn();
    const [{ body, revision }] = await device.pullType('note');
    await device.push(editNote(`${body.value}, edited`, 10, revision));
    expect(await device.pullType('note')).toMatchObject([
      { body: { value: 'A private note, edited' } },
    ]);
  });
});
