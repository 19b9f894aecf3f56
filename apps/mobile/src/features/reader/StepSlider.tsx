import Slider from '@react-native-community/slider';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface StepSliderProps {
  label: string;
  /** An integer from 0 to `maxStep`. */
  step: number;
  maxStep: number;
  valueText: string;
  /** The steps that one screen-reader swipe moves. */
  accessibilityIncrement?: number;
  isInverted?: boolean;
  onChange: (step: number) => void;
  onRelease?: (step: number) => void;
}

/** A slider over whole steps, which a screen reader reads as `valueText` and not as a percentage. */
export function StepSlider({
  label,
  step,
  maxStep,
  valueText,
  accessibilityIncrement = 1,
  isInverted,
  onChange,
  onRelease,
}: StepSliderProps) {
  const { palette } = useTheme();

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextStep = Math.min(Math.max(step + sign * accessibilityIncrement, 0), maxStep);
    onChange(nextStep);
    onRelease?.(nextStep);
  }

  return (
    <View
      accessible
      // On iOS, `role="slider"` does not set the adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maxStep}
      aria-valuenow={step}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.container}
    >
      <View aria-hidden>
        <Slider
          tapToSeek
          step={1}
          value={step}
          maximumValue={maxStep}
          inverted={isInverted}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.track}
          thumbTintColor={palette.accent}
          onValueChange={(value) => onChange(Math.round(value))}
          onSlidingComplete={(value) => onRelease?.(Math.round(value))}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, flexBasis: 0, minHeight: MIN_TOUCH_SIZE },
  slider: { height: MIN_TOUCH_SIZE },
});
