import { RADIUS, SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../state/useSystemState';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { palette } = useTheme();
  const isLargeText = useIsLargeText();
  const selectedStyle = { backgroundColor: palette.accentTint, borderColor: palette.accent };

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, { backgroundColor: palette.elevated }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isLargeText && styles.equalWidth,
              isSelected ? selectedStyle : { borderColor: palette.elevated },
            ]}
          >
            <AppText
              variant={isSelected ? 'smallStrong' : 'label'}
              tone={isSelected ? 'accent' : 'textMuted'}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.field },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  equalWidth: { flexBasis: 0 },
});
