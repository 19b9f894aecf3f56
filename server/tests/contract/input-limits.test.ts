import { beforeEach, expect, it } from 'vitest';

import { MAX_BODY_BYTES, MAX_PUSH_BODY_BYTES } from '../../src/limits';
import {
  createField,
  createHighlight,
  createLink,
  createNote,
  createStories,
  createStory,
  createTag,
  STORY_ID,
  TAG_ID,
} from '../support/changes';
import { signInDevice } from '../support/device';
import { describeContract } from '../support/servers';

const createText = (codePointCount) => '🍂'.repeat(codePointCount);
const createStoryWith = (metadata) => createStory({ metadata: createField(metadata, 2) });

function createMetadataOfJsonLength(length) {
  const metadata = { freeformTags: Array(200).fill('t'.repeat(300)), summary: '' };
  return { ...metadata, summary: 's'.repeat(length - JSON.stringify(metadata).length) };
}

describeContract('input limits', (server) => {
  let phone;

  beforeEach(async () => {
    phone = await signInDevice(server);
    await server.setTier(phone.email, 'unlimited');
    await phone.push(createStory());
  });

  it.each([
    ['title', 1_000, (size) => [createStoryWith({ title: createText(size) })]],
    ['summary', 5_000, (size) => [createStoryWith({ summary: createText(size) })]],
    ['archive tag', 300, (size) => [createStoryWith({ fandoms: [createText(size)] })]],
    [
      'tag list',
      1_000,
      (size) => [createStoryWith({ freeformTags: Array(size).fill('Slow Burn') })],
    ],
    ['metadata', 64_000, (size) => [createStoryWith(createMetadataOfJsonLength(size))]],
    ['quote', 5_000, (size) => [createHighlight({ quote: createText(size) })]],
    ['prefix', 32, (size) => [createHighlight({ prefix: createText(size) })]],
    ['suffix', 32, (size) => [createHighlight({ suffix: createText(size) })]],
    ['note', 10_000, (size) => [createNote(createText(size))]],
    ['personal tag', 40, (size) => [createTag(TAG_ID, createText(size))]],
    ['batch', 500, (size) => createStories(size)],
  ])('accepts a %s of size %i and refuses one more', async (_, limit, createChanges) => {
    expect((await phone.push(...createChanges(limit))).status).toBe(200);
    expect((await phone.push(...createChanges(limit + 1))).status).toBe(400);
  });

  it.each([
    ['/sync', MAX_PUSH_BODY_BYTES, '{"clientId":"a","changes":[]}', 200],
    ['/auth/code', MAX_BODY_BYTES, '{"email":"a@example.test"}', 204],
  ])(
    'accepts a body for %s of %i bytes and refuses one more',
    async (path, limit, json, status) => {
      expect((await phone.send('POST', path, json.padEnd(limit))).status).toBe(status);
      expect((await phone.send('POST', path, json.padEnd(limit + 1))).body.error).toBe(
        'payload_too_large',
      );
    },
  );

  it('accepts a page size of 500 and refuses one more', async () => {
    expect((await phone.send('GET', '/sync?limit=500')).status).toBe(200);
    expect((await phone.send('GET', '/sync?limit=501')).status).toBe(400);
  });

  it.each([
    ['chapter text', createStoryWith({ chapters: ['Once upon a time'] })],
    ['a file path', createStory({ filePath: 'story.epub' })],
    ['highlight offsets', createHighlight({ startOffset: 4 })],
    ['an unknown type', { type: 'chapter', id: STORY_ID }],
    ['a link whose id names another story', { ...createLink(), storyId: TAG_ID }],
    ['an impossible date', createStoryWith({ updatedAt: '2027-02-30' })],
  ])('refuses %s, names the change and stores nothing', async (_, change) => {
    const reply = await phone.push(createNote('A note'), change);
    expect(reply).toMatchObject({
      status: 400,
      body: { error: 'invalid_request', invalidIndexes: [1] },
    });
    expect(await phone.pullType('note')).toEqual([]);
  });

  it.each(['{', 'null', '[]'])('refuses the body %s', async (body) => {
    expect((await phone.send('POST', '/sync', body)).body.error).toBe('invalid_request');
  });

  it.each(['-1', '1.5', 'yesterday', '1e30'])('refuses since=%s', async (since) => {
    expect((await phone.send('GET', `/sync?since=${since}`)).status).toBe(400);
  });

  it.each([
    ['U+0000', 'a\0b'],
    ['a lone high surrogate', 'a\ud83c'],
    ['a lone low surrogate', '\udf42b'],
    ['quotes, backslashes and markup', `'";\\u0000 {a,b} <b>$1</b>`],
  ])('returns text with %s unchanged', async (_, text) => {
    await phone.push(
      createStoryWith({ title: text }),
      createHighlight({ prefix: text }),
      createNote(text),
    );
    expect(await phone.pullRecords()).toMatchObject([
      { metadata: { value: { title: text } } },
      { anchor: { value: { prefix: text } } },
      { body: { value: text } },
    ]);
  });
});
