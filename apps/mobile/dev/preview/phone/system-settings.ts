import type { KeyValueStore } from '../../../src/platform/ports';
import { createSystemSettings, type SystemSettings } from '../../../src/platform/system-settings';

const OVERRIDES_KEY = 'setting-overrides';

/** Follows the browser's own state, except where a control has overridden it. */
export function createBrowserSystemSettings(storage: KeyValueStore) {
  const settings = createSystemSettings();
  const reducedMotionQuery = matchMedia('(prefers-reduced-motion: reduce)');
  let overrides = JSON.parse(storage.getString(OVERRIDES_KEY) ?? '{}') as Partial<SystemSettings>;

  function refreshSettings(): void {
    settings.setState({
      isReduceMotionEnabled: reducedMotionQuery.matches,
      ...overrides,
      isOnline: navigator.onLine && overrides.isOnline !== false,
      isForeground: !document.hidden && overrides.isForeground !== false,
    });
  }

  function overrideSettings(changes: Partial<SystemSettings>): void {
    overrides = { ...overrides, ...changes };
    storage.setString(OVERRIDES_KEY, JSON.stringify(overrides));
    refreshSettings();
  }

  addEventListener('online', refreshSettings);
  addEventListener('offline', refreshSettings);
  document.addEventListener('visibilitychange', refreshSettings);
  reducedMotionQuery.addEventListener('change', refreshSettings);
  overrideSettings({ isForeground: true });

  return { settings, overrideSettings };
}
