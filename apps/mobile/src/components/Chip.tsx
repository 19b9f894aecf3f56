import { formatNumber } from '@tuckleaf/domain/format';
import { SPACING, type Palette } from '@tuckleaf/theme';
import { Check, Minus, type LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { InlineIcon } from './Icon';
import { Touchable } from './Touchable';

export type ChipState = 'default' | 'selected' | 'excluded';

interface ChipAppearance {
  fill: keyof Palette;
  border: keyof Palette;
  content: keyof Palette;
  icon?: LucideIcon;
}

const APPEARANCES: Record<ChipState, ChipAppearance> = {
  default: { fill: 'surface', border: 'border', content: 'text' },
  selected: { fill: 'accentTint', border: 'accent', content: 'accent', icon: Check },
  excluded: { fill: 'surface', border: 'error', content: 'error', icon: Minus },
};

/** No-break spaces, so that a count never wraps onto a line of its own. */
const COUNT_SEPARATOR = '\u00a0\u00a0';

interface ChipProps {
  label: string;
  /** Appended to the accessible name, such as "remove filter". */
  labelContext?: string;
  onPress: () => void;
  state?: ChipState;
  /** A checkbox or radio reports any state but `default` as checked. */
  role?: 'button' | 'checkbox' | 'radio';
  count?: number;
  /** Shown in the default state; the other states have their own icons. */
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  labelContext,
  onPress,
  state = 'default',
  role = 'button',
  count,
  icon,
  trailingIcon,
}: ChipProps) {
  const { palette } = useTheme();
  const { fill, border, content, icon: leadingIcon = icon } = APPEARANCES[state];
  const isExcluded = state === 'excluded';
  const countText = count === undefined ? '' : formatNumber(count);
  const nameParts = [`${label} ${countText}`.trim(), isExcluded && 'excluded', labelContext];

  return (
    <Touchable
      label={nameParts.filter(Boolean).join(', ')}
      role={role}
      aria-checked={role === 'button' ? undefined : state !== 'default'}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isExcluded && styles.excludedChip,
          { backgroundColor: palette[fill], borderColor: palette[border] },
        ]}
      >
        {leadingIcon && <InlineIcon icon={leadingIcon} size={15} tone={content} />}
        <AppText variant="label" tone={content} style={layout.shrink}>
          <AppText variant="label" tone={content} style={isExcluded && styles.excludedLabel}>
            {label}
          </AppText>
          {countText !== '' && (
            <AppText variant="small" tone="textMuted">
              {COUNT_SEPARATOR + countText}
            </AppText>
          )}
        </AppText>
        {trailingIcon && <InlineIcon icon={trailingIcon} size={15} tone={content} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: 18,
  },
  excludedChip: { borderStyle: 'dashed' },
  excludedLabel: { textDecorationLine: 'line-through' },
});
