import { RADIUS } from '@tuckleaf/theme';
import { Check } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme/useTheme';

/** The check circle in the corner of a cover. */
export function SelectionMark({ isSelected }: { isSelected: boolean }) {
  const { palette } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: palette.accent, borderColor: palette.surface }
    : { backgroundColor: palette.surface, borderColor: palette.textMuted };
  return (
    <View style={[styles.mark, colorStyle]}>
      {isSelected && <Icon icon={Check} size={16} tone="onAccent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    bottom: -6,
    right: -6,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
