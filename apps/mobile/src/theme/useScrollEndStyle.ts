import { SPACING } from '@tuckleaf/theme';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Content scrolls under the home bar. This padding brings its end clear of that bar. */
export function useScrollEndStyle() {
  return { paddingBottom: useSafeAreaInsets().bottom + SPACING.lg };
}
