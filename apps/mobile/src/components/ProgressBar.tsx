import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** Omit it when text beside the bar states the same value; the bar is then decorative. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ percent, label, style }: ProgressBarProps) {
  const { palette } = useTheme();
  const value = Math.min(100, Math.max(0, Math.floor(percent)));
  const accessibilityProps =
    label === undefined
      ? { 'aria-hidden': true }
      : ({
          accessible: true,
          role: 'progressbar',
          'aria-label': label,
          'aria-valuemin': 0,
          'aria-valuemax': 100,
          'aria-valuenow': value,
        } as const);

  return (
    <View {...accessibilityProps} style={[styles.track, { backgroundColor: palette.track }, style]}>
      <View style={[styles.track, { width: `${value}%`, backgroundColor: palette.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 4, borderRadius: 2 } });
