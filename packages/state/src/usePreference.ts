import { createContext, useCallback, useSyncExternalStore } from 'react';

import type { Preference, PreferenceStore } from './preference-store';
import { useRequiredContext } from './useRequiredContext';

export const PreferenceProvider = createContext<PreferenceStore | null>(null);

/** Like `useState`, for a value that all components share and that survives a restart. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (value: Value) => void] {
  const store = useRequiredContext(PreferenceProvider, 'PreferenceProvider');
  const value = useSyncExternalStore(store.subscribe, () => store.getValue(preference));
  const setValue = useCallback(
    (next: Value) => store.setValue(preference, next),
    [store, preference],
  );
  return [value, setValue];
}
