import { SPACING } from '@tuckleaf/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** One line of chips. It scrolls sideways into its parent's gutters when they do not all fit. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
});
