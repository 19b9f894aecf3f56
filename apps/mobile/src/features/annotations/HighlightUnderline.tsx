import type { HighlightColor } from '@tuckleaf/domain';
import { HIGHLIGHT_UNDERLINES } from '@tuckleaf/theme';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useTheme } from '../../theme/useTheme';

const UNDERLINE_PATHS = {
  solid: 'M0 3h24',
  double: 'M0 1.5h24M0 4.5h24',
  dashed: 'M0 3h6m3 0h6m3 0h6',
  wavy: 'M0 3q2 -4 4 0t4 0t4 0t4 0t4 0t4 0',
};

/** A sample of a colour's underline. Native text has no wavy underline, and Android only a solid. */
export function HighlightUnderline({ color }: { color: HighlightColor }) {
  const { palette } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={24} height={6}>
        <Path
          d={UNDERLINE_PATHS[HIGHLIGHT_UNDERLINES[color]]}
          stroke={palette.text}
          strokeWidth={1.5}
          fill="none"
        />
      </Svg>
    </View>
  );
}
