import { readFileSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { createAllRecords, createSession, editNote } from '../support/changes';
import { START_TIME } from '../support/clock';
import { signInDevice } from '../support/device';
import { setUpRealServer } from '../support/servers';

const readReleaseSql = (release) => readFileSync(`tests/fixtures/release-${release}.sql`, 'utf8');

describe.each(['1.0', '1.1'])('a database of release %s, after the migrations', (release) => {
  const server = setUpRealServer(() => ({ initialSql: readReleaseSql(release) }));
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

describe("a story of release 1.0 with characters that PostgreSQL's JSON operators refuse", () => {
  const metadata = { title: 'Null \0, lone \ud83d, literal \\u0000', fandoms: ['Starfall 🌠'] };
  const server = setUpRealServer(() => ({
    initialSql: readReleaseSql('1.0').replace(
      '{"title":"The Salt Road"}',
      JSON.stringify(metadata),
    ),
  }));

  it('has its fandom in the stats', async () => {
    const device = await signInDevice(server, 'reader@example.test');
    await device.push(createSession(START_TIME, 20));
    expect((await device.send('GET', '/stats')).body.topFandoms).toEqual([
      { name: 'Starfall 🌠', minutes: 20 },
    ]);
  });
});
