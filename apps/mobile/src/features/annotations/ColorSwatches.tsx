import { HIGHLIGHT_COLORS, type HighlightColor } from '@tuckleaf/domain';
import { COLOR_LABELS } from '@tuckleaf/state/annotations/annotation-text';
import { HIGHLIGHT_UNDERLINES, RADIUS, SPACING } from '@tuckleaf/theme';
import { CaseSensitive, Check } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/useTheme';
import { HighlightUnderline } from './HighlightUnderline';

interface ColorSwatchesProps {
  /** With a `value` the swatches are radio buttons; without one, each is an action. */
  value?: HighlightColor;
  onSelect: (color: HighlightColor) => void;
}

export function ColorSwatches({ value, onSelect }: ColorSwatchesProps) {
  const { highlights, palette } = useTheme();
  return (
    <View role={value ? 'radiogroup' : 'group'} aria-label="Highlight colour" style={styles.group}>
      {HIGHLIGHT_COLORS.map((color) => (
        <Touchable
          key={color}
          label={`${COLOR_LABELS[color]} highlight, ${HIGHLIGHT_UNDERLINES[color]} underline`}
          role={value ? 'radio' : 'button'}
          aria-checked={value && color === value}
          onPress={() => onSelect(color)}
          style={[
            styles.swatch,
            {
              backgroundColor: highlights[color],
              borderColor: color === value ? palette.text : highlights[color],
            },
          ]}
        >
          <Icon icon={color === value ? Check : CaseSensitive} size={22} />
          <HighlightUnderline color={color} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexGrow: 1, flexDirection: 'row', gap: SPACING.xs },
  swatch: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
});
