import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SystemState } from '../../src/platform/ports';

export type SystemSettings = {
  [Name in keyof SystemState]: ReturnType<SystemState[Name]['getValue']>;
};

const DEFAULT_SETTINGS: SystemSettings = {
  isForeground: true,
  isOnline: true,
  isScreenReaderEnabled: false,
  isReduceMotionEnabled: false,
  fontScale: 1,
};

export function createSystemSettings(overrides: Partial<SystemSettings> = {}) {
  return createStore<SystemSettings>(() => ({ ...DEFAULT_SETTINGS, ...overrides }));
}

/** Presents `settings`, which a test or a preview control changes, as the system's state. */
export function createFakeSystemState(settings: StoreApi<SystemSettings>): SystemState {
  function observeSetting<Name extends keyof SystemSettings>(name: Name) {
    return {
      getValue: () => settings.getState()[name],
      subscribe: (listener: () => void) =>
        settings.subscribe((current, previous) => {
          if (current[name] !== previous[name]) listener();
        }),
    };
  }

  return {
    isForeground: observeSetting('isForeground'),
    isOnline: observeSetting('isOnline'),
    isScreenReaderEnabled: observeSetting('isScreenReaderEnabled'),
    isReduceMotionEnabled: observeSetting('isReduceMotionEnabled'),
    fontScale: observeSetting('fontScale'),
  };
}
