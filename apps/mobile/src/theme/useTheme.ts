import { LIGHT_THEME, type ColorTheme } from '@tuckleaf/theme';
import { createContext, use } from 'react';

/** Nest a second provider to restyle a subtree, as the Reader does for its bars and sheets. */
export const ThemeProvider = createContext<ColorTheme>(LIGHT_THEME);

export function useTheme(): ColorTheme {
  return use(ThemeProvider);
}
