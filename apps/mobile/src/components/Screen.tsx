import { SPACING } from '@tuckleaf/theme';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout } from '../theme/layout';
import { useScrollEndStyle } from '../theme/useScrollEndStyle';
import { useTheme } from '../theme/useTheme';

/** The root of a screen, clear of the keyboard and the notch. Its body handles the bottom inset. */
export function Screen({ children }: { children: ReactNode }) {
  const { palette } = useTheme();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // An edge-to-edge Android window is not resized for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: palette.background }]}
    >
      <View style={[layout.fill, safeAreaStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a screen, as a centred column of sections. */
export function ScrollContent({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content, useScrollEndStyle()]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.gutter },
});
