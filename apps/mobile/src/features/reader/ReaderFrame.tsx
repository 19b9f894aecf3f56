import { useIsFocused, useNavigation } from '@react-navigation/native';
import { READER_THEMES } from '@tuckleaf/theme';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastHost } from '../../components/ToastHost';
import { layout } from '../../theme/layout';
import { AndroidSystemBars, getIosStatusBarOptions } from '../../theme/system-bars';
import { ThemeProvider } from '../../theme/useTheme';
import { useDisplaySettings } from './display/useDisplaySettings';

/**
 * The root of the Reader, in the reader theme. Unlike `Screen` it ignores the keyboard, which
 * would otherwise repaginate the text behind the note editor.
 */
export function ReaderFrame({ children }: { children: ReactNode }) {
  const [settings] = useDisplaySettings();
  const theme = READER_THEMES[settings.theme];
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  useLayoutEffect(() => {
    navigation.setOptions(getIosStatusBarOptions(theme.isDark));
  }, [navigation, theme.isDark]);
  return (
    <ThemeProvider value={theme}>
      <View style={[layout.fill, { backgroundColor: theme.palette.background }]}>
        <View style={{ position: 'absolute', ...insets }}>{children}</View>
        {isFocused && <AndroidSystemBars />}
        <View style={styles.toastArea}>{isFocused && <ToastHost />}</View>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  // Raises toasts above the scrubber and the selection toolbar.
  toastArea: { flex: 1, marginBottom: 72, pointerEvents: 'box-none' },
});
