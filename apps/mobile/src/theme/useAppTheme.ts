import { definePreference } from '@tuckleaf/state/preference-store';
import { usePreference } from '@tuckleaf/state/usePreference';
import { DARK_THEME, LIGHT_THEME, type ColorTheme } from '@tuckleaf/theme';
import { useColorScheme } from 'react-native';
import { z } from 'zod';

export const APPEARANCE_PREFERENCE = definePreference(
  'appearance',
  z.enum(['system', 'light', 'dark']),
  'system',
);

/** Returns the theme for the system's light or dark setting, or for the user's override. */
export function useAppTheme(): ColorTheme {
  const [appearance] = usePreference(APPEARANCE_PREFERENCE);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
