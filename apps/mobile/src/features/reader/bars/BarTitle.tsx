import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '../../../components/AppText';
import { layout } from '../../../theme/layout';
import { useBarHeights } from './useBarHeights';

interface BarTitleProps extends Pick<AppTextProps, 'role' | 'aria-label' | 'tone'> {
  caption: string;
  children: ReactNode;
}

/** The title of a top bar, with `caption` under it, or beside it when the bar has one line. */
export function BarTitle({ caption, ...props }: BarTitleProps) {
  const { isSingleLine } = useBarHeights();
  return (
    <View style={isSingleLine ? layout.row : styles.stacked}>
      <AppText {...props} variant="bodyStrong" numberOfLines={1} style={layout.shrink} />
      <AppText variant="mono" tone="textMuted" numberOfLines={1}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps a right-to-left title above its caption.
  stacked: { alignItems: 'flex-start' },
});
