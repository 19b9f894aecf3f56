import { RADIUS, type Palette } from '@tuckleaf/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  variant?: 'plain' | 'primary';
  tone?: keyof Palette;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'plain',
  tone = 'text',
  isDisabled,
}: IconButtonProps) {
  const { palette } = useTheme();
  const isPrimary = variant === 'primary';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      isDisabled={isDisabled}
      style={[styles.button, isPrimary && { backgroundColor: palette.accent }]}
    >
      <Icon icon={icon} size={22} tone={isPrimary ? 'onAccent' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
