import { SPACING } from '@tuckleaf/theme';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../../components/AppText';
import { useSystemState } from '../../../state/useSystemState';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { TEXT_STYLES } from '../../../theme/typography';

/** A phone in landscape is below this height, and every phone in portrait is above it. */
const MIN_TWO_LINE_WINDOW_HEIGHT = 500;

interface BarHeights {
  topBarHeight: number;
  footerHeight: number;
  /** Each bar fits one line of text, not two. */
  isSingleLine: boolean;
}

/** They depend only on the text scale and the window, so nothing in a bar can reflow the page. */
export function useBarHeights(): BarHeights {
  const scale = Math.min(useSystemState('fontScale'), MAX_FONT_SCALE);
  const { width, height } = useWindowDimensions();
  const isSingleLine = width > height && height < MIN_TWO_LINE_WINDOW_HEIGHT;
  const { bodyStrong, mono, small } = TEXT_STYLES;
  const getHeight = (firstLineHeight: number, secondLineHeight: number) =>
    Math.ceil(
      Math.max((firstLineHeight + (isSingleLine ? 0 : secondLineHeight)) * scale, MIN_TOUCH_SIZE),
    );

  return {
    topBarHeight: getHeight(bodyStrong.lineHeight, mono.lineHeight) + SPACING.xs,
    footerHeight: getHeight(small.lineHeight, small.lineHeight),
    isSingleLine,
  };
}
