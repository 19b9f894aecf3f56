import { describe, expect, it } from 'vitest';

import { createNote, createStories, createStory, editNote } from '../support/changes';
import { createEmail, sendRequest, signInDevice } from '../support/device';
import { setUpRealServer } from '../support/servers';

describe('two instances on one database', () => {
  const server = setUpRealServer(() => ({ instanceCount: 2 }));
  const getInstance = (index) => ({ ...server, url: server.urls[index % 2] });

  async function signInDevices(count) {
    const email = createEmail();
    const devices = [];
    for (let index = 0; index < count; index += 1) {
      devices.push(await signInDevice(getInstance(index), email));
    }
    return devices;
  }

  it('verifies on one instance a code that the other sent', async () => {
    const email = createEmail();
    await sendRequest(getInstance(0), 'POST', '/auth/code', { body: { email } });
    const body = { email, code: server.getSignInCode(email) };
    expect((await sendRequest(getInstance(1), 'POST', '/auth/verify', { body })).status).toBe(200);
  });

  it('holds the free limit under concurrent pushes', async () => {
    const devices = await signInDevices(16);
    await devices[0].push(...createStories(95));
    const replies = await Promise.all(
      devices.map((device, index) => device.push(...createStories(1, 100 + index))),
    );
    expect(replies.filter(({ status }) => status === 200)).toHaveLength(5);
    expect(replies.filter(({ status }) => status === 403)).toHaveLength(11);
    expect(await devices[0].pullType('story')).toHaveLength(100);
  });

  it('keeps every text of simultaneous edits to one note, once', async () => {
    const [author, ...editors] = await signInDevices(9);
    const { revision } = (await author.push(createStory(), createNote('Original'))).body.records[1];
    const texts = editors.map((_, index) => `Edit ${index}`);
    const pushEdits = () =>
      editors.map((device, index) => device.push(editNote(texts[index], 10, revision)));
    await Promise.all([...pushEdits(), ...pushEdits()]);
    expect((await author.pullType('note')).map(({ body }) => body.value).sort()).toEqual(texts);
  });

  it('skips no record when pulls overlap pushes', async () => {
    const [reader, ...writers] = await signInDevices(9);
    let isWriting = true;
    const writing = Promise.all(
      writers.map((device, index) => device.push(...createStories(10, index * 10))),
    ).finally(() => {
      isWriting = false;
    });
    const records = [];
    let since = 0;
    while (isWriting) {
      const page = await reader.pullPage(`since=${since}`);
      records.push(...page.records);
      since = page.cursor;
    }
    await writing;
    records.push(...(await reader.pullRecords(since)));
    expect(records.map(({ id }) => id).sort()).toEqual(createStories(80).map(({ id }) => id));
  });
});
