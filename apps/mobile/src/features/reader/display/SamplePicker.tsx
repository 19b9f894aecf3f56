import { RADIUS, SPACING } from '@tuckleaf/theme';
import { Check } from 'lucide-react-native';
import { StyleSheet, View, type TextStyle } from 'react-native';

import { AppText, MAX_FONT_SCALE } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Section } from '../../../components/Section';
import { Touchable } from '../../../components/Touchable';
import { useSystemState } from '../../../state/useSystemState';
import { useTheme } from '../../../theme/useTheme';

export interface SampleOption<Value> {
  value: Value;
  label: string;
  /** At the default text size. Tiles share the spare width, and wrap when there is none. */
  minWidth: number;
  backgroundColor?: string;
  textStyle: TextStyle;
}

interface SamplePickerProps<Value> {
  title: string;
  options: readonly SampleOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among tiles that each show "Aa" as the option would draw it. */
export function SamplePicker<Value extends string>({
  title,
  options,
  value,
  onChange,
}: SamplePickerProps<Value>) {
  const { palette } = useTheme();
  const fontScale = Math.min(useSystemState('fontScale'), MAX_FONT_SCALE);
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.group}>
        {options.map(({ value: optionValue, label, minWidth, backgroundColor, textStyle }) => {
          const isSelected = optionValue === value;
          return (
            <Touchable
              key={optionValue}
              label={label}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(optionValue)}
              style={[styles.option, { flexBasis: minWidth * fontScale }]}
            >
              <View
                aria-hidden
                style={[
                  styles.ring,
                  { borderColor: isSelected ? palette.accent : palette.surface },
                ]}
              >
                <View style={[styles.tile, { backgroundColor, borderColor: palette.border }]}>
                  <AppText variant="prose" style={[styles.sample, textStyle]}>
                    Aa
                  </AppText>
                </View>
                {isSelected && (
                  <View style={[styles.checkMark, { backgroundColor: palette.accent }]}>
                    <Icon icon={Check} size={12} tone="onAccent" />
                  </View>
                )}
              </View>
              <AppText variant="small" style={styles.label}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginHorizontal: -SPACING.xs },
  option: { flexGrow: 1, gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.field + 4 },
  tile: {
    minHeight: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  checkMark: { position: 'absolute', top: -4, right: -4, padding: 3, borderRadius: RADIUS.pill },
  sample: { fontSize: 20, lineHeight: 30 },
  label: { fontSize: 12, textAlign: 'center' },
});
