import { APPEARANCE_PREFERENCE } from '@tuckleaf/state/appearance';
import { usePreference } from '@tuckleaf/state/usePreference';
import { DARK_THEME, LIGHT_THEME, type ColorTheme } from '@tuckleaf/theme';
import { useColorScheme } from 'react-native';

/** Returns the theme for the system's light or dark setting, or for the user's override. */
export function useAppTheme(): ColorTheme {
  const [appearance] = usePreference(APPEARANCE_PREFERENCE);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
}
