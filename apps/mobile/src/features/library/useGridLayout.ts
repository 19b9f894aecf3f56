import { SPACING } from '@tuckleaf/theme';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLargeText } from '../../state/useSystemState';

export const TILE_GAP = SPACING.md;
const MIN_TILE_WIDTH = 104;
const MIN_WIDE_TILE_WIDTH = 128;
const MIN_LARGE_TEXT_TILE_WIDTH = 165;
const WIDE_SCREEN_WIDTH = 600;
const MIN_COLUMN_COUNT = 2;

export function useGridLayout(): { columnCount: number; tileWidth: number } {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const defaultWidth = width < WIDE_SCREEN_WIDTH ? MIN_TILE_WIDTH : MIN_WIDE_TILE_WIDTH;
  const minTileWidth = useIsLargeText() ? MIN_LARGE_TEXT_TILE_WIDTH : defaultWidth;
  const rowWidth = width - insets.left - insets.right - 2 * SPACING.gutter + TILE_GAP;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(rowWidth / (minTileWidth + TILE_GAP)));
  return { columnCount, tileWidth: rowWidth / columnCount - TILE_GAP };
}
