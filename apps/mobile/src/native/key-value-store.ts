import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStore } from '../platform/ports';

export function createNativeKeyValueStore(): KeyValueStore {
  const storage = createMMKV();
  return {
    getString: (key) => storage.getString(key),
    setString: (key, value) => storage.set(key, value),
    removeKey: (key) => void storage.remove(key),
  };
}
