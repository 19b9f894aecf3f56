import { SPACING } from '@tuckleaf/theme';

import { MAX_FONT_SCALE } from '../../../components/AppText';
import { useSystemState } from '../../../state/useSystemState';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { TEXT_STYLES } from '../../../theme/typography';

/** The heights depend only on the text scale, so nothing that a bar shows can reflow the page. */
export function useBarHeights(): { topBarHeight: number; footerHeight: number } {
  const scale = Math.min(useSystemState('fontScale'), MAX_FONT_SCALE);
  const titleHeight = (TEXT_STYLES.bodyStrong.lineHeight + TEXT_STYLES.mono.lineHeight) * scale;
  return {
    topBarHeight: Math.ceil(Math.max(titleHeight, MIN_TOUCH_SIZE)) + SPACING.xs,
    footerHeight: Math.ceil(Math.max(2 * TEXT_STYLES.small.lineHeight * scale, MIN_TOUCH_SIZE)),
  };
}
