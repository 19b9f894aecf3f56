import type { KeyValueStore } from '../../../src/platform/ports';

export function createBrowserKeyValueStore(keyPrefix: string): KeyValueStore {
  return {
    getString: (key) => localStorage.getItem(`${keyPrefix}/${key}`) ?? undefined,
    setString: (key, value) => localStorage.setItem(`${keyPrefix}/${key}`, value),
    removeKey: (key) => localStorage.removeItem(`${keyPrefix}/${key}`),
  };
}
