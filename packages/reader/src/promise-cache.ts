interface PromiseCache<Key, Value> {
  getOrLoad(key: Key, load: () => Promise<Value>): Promise<Value>;
}

/** Keeps the `capacity` most recently used results. A rejection is evicted so that it is retried. */
export function createPromiseCache<Key, Value>(capacity: number): PromiseCache<Key, Value> {
  const promises = new Map<Key, Promise<Value>>();

  return {
    getOrLoad(key, load) {
      const promise =
        promises.get(key) ??
        load().catch((error: unknown) => {
          promises.delete(key);
          throw error;
        });
      promises.delete(key);
      promises.set(key, promise);
      for (const staleKey of [...promises.keys()].slice(0, -capacity)) promises.delete(staleKey);
      return promise;
    },
  };
}
