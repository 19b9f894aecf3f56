import { RADIUS, SPACING, type Palette } from '@tuckleaf/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { InlineIcon } from './Icon';

interface BadgeProps {
  label: string;
  icon: LucideIcon;
  tone?: keyof Palette;
  /** Draws the accent tint behind the badge. */
  isTinted?: boolean;
}

/** A state shown as an icon and a label, so that colour is never its only sign. */
export function Badge({ label, icon, tone = 'accent', isTinted = false }: BadgeProps) {
  const { palette } = useTheme();
  return (
    <View
      style={[styles.badge, isTinted && [styles.tinted, { backgroundColor: palette.accentTint }]]}
    >
      <InlineIcon icon={icon} size={14} tone={tone} />
      <AppText variant="badge" tone={tone} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  tinted: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.cover,
  },
});
