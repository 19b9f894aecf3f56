import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SystemState } from './ports';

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

/** Presents each field of `settings` as an observable that reports only its own changes. */
export function observeSystemSettings(settings: StoreApi<SystemSettings>): SystemState {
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
