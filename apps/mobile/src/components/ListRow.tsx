import { SPACING, type Palette } from '@tuckleaf/theme';
import { ChevronRight, type LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'label' | 'role' | 'aria-checked' | 'isDisabled'
> {
  onPress: () => void;
  description?: string;
  /** A short value, such as a count, at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  tone?: keyof Palette;
  /** Replaces the chevron; `null` shows nothing. It must not be a control of its own. */
  accessory?: ReactNode;
}

export function ListRow({
  label,
  onPress,
  description,
  value,
  icon,
  tone = 'text',
  accessory = <Icon icon={ChevronRight} size={18} tone="textMuted" />,
  ...props
}: ListRowProps) {
  return (
    <Touchable
      {...props}
      label={[label, description, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <View style={layout.fill}>
        <AppText tone={tone}>{label}</AppText>
        {description ? (
          <AppText variant="small" tone="textMuted">
            {description}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="mono" tone="textMuted" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 10,
  },
  value: { maxWidth: '40%' },
});
