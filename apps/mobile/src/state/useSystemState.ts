import { useSyncExternalStore } from 'react';

import type { Observable, SystemState } from '../platform/ports';
import { usePlatform } from './usePlatform';

type SystemValues = { [Name in keyof SystemState]: ReturnType<SystemState[Name]['getValue']> };

/** From this text scale, rows of controls no longer fit side by side on a phone. */
const LARGE_TEXT_SCALE = 1.4;

export function useSystemState<Name extends keyof SystemValues>(name: Name): SystemValues[Name] {
  const { subscribe, getValue } = usePlatform().systemState[name] as Observable<SystemValues[Name]>;
  return useSyncExternalStore(subscribe, getValue);
}

export function useIsLargeText(): boolean {
  return useSystemState('fontScale') >= LARGE_TEXT_SCALE;
}
