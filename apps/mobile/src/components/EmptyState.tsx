import { SPACING } from '@tuckleaf/theme';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../state/useSystemState';
import { useIsShortWindow } from '../theme/useIsShortWindow';
import { useTheme } from '../theme/useTheme';
import { AppText, MAX_TITLE_SCALE } from './AppText';
import { Icon } from './Icon';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons, shown at full width under the message. */
  children?: ReactNode;
}

/** It does not scroll or add gutters: put it in a `ScrollContent` or a list's empty slot. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { palette } = useTheme();
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  // In either case the icon would push the buttons off the screen.
  const hasIcon = !isShortWindow && !isLargeText;
  return (
    <View style={styles.container}>
      {hasIcon && (
        <View style={[styles.iconTile, { backgroundColor: palette.accentTint }]}>
          <Icon icon={icon} size={40} tone="accent" />
        </View>
      )}
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_TITLE_SCALE}
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText tone="textMuted" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  iconTile: {
    width: 88,
    height: 88,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: 26,
  },
  text: { textAlign: 'center' },
  actions: { gap: 10, marginTop: SPACING.md },
});
