import { expect, test } from 'vitest';

import { createPromiseCache } from '../../src/promise-cache';

test('evicts the least recently used entry', async () => {
  const cache = createPromiseCache(2);
  const loadedKeys = [];

  for (const key of ['a', 'b', 'a', 'c', 'a', 'b']) {
    await cache.getOrLoad(key, async () => loadedKeys.push(key));
  }

  expect(loadedKeys).toEqual(['a', 'b', 'c', 'b']);
});

test('loads again after a failure', async () => {
  const cache = createPromiseCache(2);
  await expect(cache.getOrLoad('a', () => Promise.reject(new Error('Failed')))).rejects.toThrow();

  expect(await cache.getOrLoad('a', async () => 'loaded')).toBe('loaded');
});
