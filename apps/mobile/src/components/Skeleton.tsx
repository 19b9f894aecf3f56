import { RADIUS } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { layout } from '../theme/layout';
import { useTheme } from '../theme/useTheme';

interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
}

/** Placeholder rows for content that is loading. */
export function Skeleton({ rowCount = 4, rowHeight = 96 }: SkeletonProps) {
  const { palette } = useTheme();
  return (
    <View accessible role="progressbar" aria-label="Loading" aria-busy style={layout.stack}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.row,
            {
              height: rowHeight,
              backgroundColor: palette.elevated,
              opacity: 1 - index / (rowCount + 1),
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { borderRadius: RADIUS.card } });
