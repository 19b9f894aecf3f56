import { BUTTON_HEIGHT, RADIUS, SPACING, type Palette } from '@tuckleaf/theme';
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { InlineIcon } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

const VARIANT_TONES: Record<ButtonVariant, { fill?: keyof Palette; content: keyof Palette }> = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'elevated', content: 'text' },
  danger: { fill: 'error', content: 'onAccent' },
  plain: { content: 'accent' },
};

interface ButtonProps {
  label: string;
  /** Appended to the accessible name, to distinguish buttons that have the same label. */
  labelContext?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  labelContext,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { palette } = useTheme();
  const { fill, content } = VARIANT_TONES[variant];
  return (
    <Touchable
      label={labelContext ? `${label}, ${labelContext}` : label}
      onPress={() => onPress()}
      isDisabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, fill && { backgroundColor: palette[fill] }, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[content]} />
      ) : (
        icon && <InlineIcon icon={icon} size={18} tone={content} />
      )}
      <AppText variant="bodyStrong" tone={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
