import { MAX_CONTENT_WIDTH, SPACING } from '@tuckleaf/theme';
import { Platform, StyleSheet } from 'react-native';

export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;

/** Layout styles that many components share. */
export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  /** Chips carry their own vertical spacing, as part of their touch target. */
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  stack: { gap: SPACING.md },
  /** A centred column with gutters and a readable line length. */
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.gutter,
  },
});
