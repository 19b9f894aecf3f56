import { RADIUS, SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

/** Placeholder cards for content that is loading. */
export function Skeleton({ rowCount = 4, rowHeight = 96 }: SkeletonProps) {
  const lineStyle = { backgroundColor: useTheme().palette.track };
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={layout.stack}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card
          key={index}
          style={[styles.row, { height: rowHeight, opacity: 1 - index / (rowCount + 1) }]}
        >
          <View style={[styles.titleLine, lineStyle]} />
          <View style={[styles.textLine, lineStyle]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: SPACING.md, paddingVertical: 0 },
  titleLine: { width: '45%', height: 14, borderRadius: RADIUS.pill },
  textLine: { width: '75%', height: 10, borderRadius: RADIUS.pill, opacity: 0.6 },
});
