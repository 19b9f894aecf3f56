import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useSystemState } from '../../../state/useSystemState';
import { layout } from '../../../theme/layout';
import { StepSlider, type StepSliderProps } from '../StepSlider';

const LABEL_WIDTH = 118;
const VALUE_WIDTH = 46;
/** At the default text size, the narrowest window that fits the slider between its texts. */
const MIN_INLINE_WIDTH = 350;

export function SliderRow(props: StepSliderProps) {
  const fontScale = useSystemState('fontScale');
  const isInline = useWindowDimensions().width >= MIN_INLINE_WIDTH * fontScale;
  return (
    <View>
      <View style={layout.row}>
        <AppText
          aria-hidden
          variant="small"
          style={isInline ? { width: LABEL_WIDTH * fontScale } : layout.fill}
        >
          {props.label}
        </AppText>
        {isInline && <StepSlider {...props} />}
        <AppText
          aria-hidden
          variant="mono"
          tone="textMuted"
          style={[styles.value, { minWidth: VALUE_WIDTH * fontScale }]}
        >
          {props.valueText}
        </AppText>
      </View>
      {!isInline && <StepSlider {...props} />}
    </View>
  );
}

const styles = StyleSheet.create({ value: { textAlign: 'right' } });
