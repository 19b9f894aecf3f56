import { RADIUS } from '@tuckleaf/theme';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Touchable, type TouchableProps } from './Touchable';

function useCardStyle() {
  const { palette } = useTheme();
  return [styles.card, { backgroundColor: palette.surface, borderColor: palette.border }];
}

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useCardStyle(), style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return <Touchable {...props} style={[useCardStyle(), style]} />;
}

/** A card for `ListRow` and `SwitchRow` children, which have their own vertical padding. */
export function RowCard({ style, ...props }: ViewProps) {
  return <Card {...props} style={[styles.rowCard, style]} />;
}

const styles = StyleSheet.create({
  card: { padding: 14, borderWidth: 1, borderRadius: RADIUS.card },
  rowCard: { paddingVertical: 2 },
});
