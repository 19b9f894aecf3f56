import {
  DEFAULT_DISPLAY_SETTINGS,
  displaySettingsSchema,
  type DisplaySettings,
} from '@tuckleaf/reader';
import { definePreference } from '@tuckleaf/state/preference-store';
import { usePreference } from '@tuckleaf/state/usePreference';

import { useAppTheme } from '../../../theme/useAppTheme';

const DISPLAY_PREFERENCE = definePreference(
  'readerDisplay',
  displaySettingsSchema.nullable(),
  null,
);
const DEFAULT_DARK_SETTINGS: DisplaySettings = { ...DEFAULT_DISPLAY_SETTINGS, theme: 'night' };

/** Until the user changes a setting, the reader theme follows the interface's light or dark. */
export function useDisplaySettings(): [
  DisplaySettings,
  (changes: Partial<DisplaySettings>) => void,
] {
  const [storedSettings, setStoredSettings] = usePreference(DISPLAY_PREFERENCE);
  const { isDark } = useAppTheme();
  const settings = storedSettings ?? (isDark ? DEFAULT_DARK_SETTINGS : DEFAULT_DISPLAY_SETTINGS);
  return [settings, (changes) => setStoredSettings({ ...settings, ...changes })];
}
