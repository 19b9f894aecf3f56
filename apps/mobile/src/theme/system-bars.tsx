import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { NavigationBar } from '@zoontek/react-native-navigation-bar';
import { Platform, StatusBar } from 'react-native';

import { useTheme } from './useTheme';

/**
 * On iOS the visible screen styles the status bar. `StatusBar` would use an application-wide call
 * that is deprecated, and that Info.plist turns off.
 */
export function getIosStatusBarOptions(isDark: boolean): NativeStackNavigationOptions {
  return Platform.OS === 'ios' ? { statusBarStyle: isDark ? 'light' : 'dark' } : {};
}

/** Matches both bars to the theme, in a sheet's window too. The last one mounted applies. */
export function AndroidSystemBars() {
  const barStyle = useTheme().isDark ? 'light-content' : 'dark-content';
  if (Platform.OS !== 'android') return null;
  return (
    <>
      <StatusBar barStyle={barStyle} />
      <NavigationBar barStyle={barStyle} />
    </>
  );
}
