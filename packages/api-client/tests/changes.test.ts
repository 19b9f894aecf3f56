import { EMPTY_METADATA } from '@tuckleaf/domain';
import { describe, expect, it } from 'vitest';

import { createFakeServer } from '../dev/fake-server';
import { takeBatch, toSyncedMetadata } from '../src';

const createStory = (metadata) => ({
  type: 'story',
  id: crypto.randomUUID(),
  metadata: { value: metadata, updatedAt: 1 },
});

async function getPushStatus(changes) {
  const server = createFakeServer();
  const { accessToken } = await server.signIn('reader@example.test');
  const response = await server.fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}` },
    body: JSON.stringify({ clientId: 'client', changes }),
  });
  return response.status;
}

describe('toSyncedMetadata', () => {
  it('omits everything that a plain file does not state', () => {
    expect(toSyncedMetadata({ ...EMPTY_METADATA, title: 'The Salt Road' })).toEqual({
      title: 'The Salt Road',
    });
  });

  it('keeps the empty lists of a source that states tags by kind', () => {
    const metadata = { fandoms: ['Starfall'], relationships: [], series: [] };
    expect(toSyncedMetadata(metadata)).toEqual(metadata);
  });

  it('keeps the open chapter total of a work in progress', () => {
    const metadata = { isComplete: false, chaptersTotal: null };
    expect(toSyncedMetadata(metadata)).toEqual(metadata);
  });

  it("copies none of a story's other properties", () => {
    expect(toSyncedMetadata({ words: 10, currentVersionId: 'version' })).toEqual({ words: 10 });
  });

  it('shortens oversized metadata until the server accepts it', async () => {
    const text = '🍂'.repeat(6_000);
    const metadata = toSyncedMetadata({
      title: text,
      summary: text,
      rating: text,
      freeformTags: Array(1_200).fill('t'.repeat(400)),
    });
    expect(metadata.title).toBe('🍂'.repeat(1_000));
    expect(await getPushStatus([createStory(metadata)])).toBe(200);
  });
});

describe('takeBatch', () => {
  it('takes as many small changes as the server accepts', async () => {
    const changes = Array.from({ length: 600 }, () => createStory({}));
    const batch = takeBatch(changes);
    expect(await getPushStatus(batch)).toBe(200);
    expect(await getPushStatus(changes.slice(0, batch.length + 1))).toBe(400);
  });

  it('keeps large changes in three-byte characters within the body limit', async () => {
    const changes = Array.from({ length: 200 }, () => createStory({ summary: '葉'.repeat(5_000) }));
    expect(await getPushStatus(changes)).toBe(413);
    expect(await getPushStatus(takeBatch(changes))).toBe(200);
  });
});
