import { DISPLAY_RANGES, READER_MARGINS, type ReaderMargin } from '@tuckleaf/reader';
import { View } from 'react-native';

import { SliderRow } from './SliderRow';
import { useDisplaySettings } from './useDisplaySettings';

const NUMERIC_SETTINGS = [
  { name: 'fontSize', label: 'Size', formatValue: (value: number) => `${value} pt` },
  { name: 'lineSpacing', label: 'Line spacing', formatValue: (value: number) => value.toFixed(1) },
  {
    name: 'paragraphSpacing',
    label: 'Paragraph spacing',
    formatValue: (value: number) => `${value.toFixed(1)} em`,
  },
] as const;

const MARGIN_LABELS: Record<ReaderMargin, string> = { small: 'S', medium: 'M', large: 'L' };

export function SpacingSliders() {
  const [settings, changeSettings] = useDisplaySettings();
  return (
    <View>
      {NUMERIC_SETTINGS.map(({ name, label, formatValue }) => {
        const { min, max, step: stepSize } = DISPLAY_RANGES[name];
        const toStep = (value: number) => Math.round((value - min) / stepSize);
        return (
          <SliderRow
            key={name}
            label={label}
            step={toStep(settings[name])}
            maxStep={toStep(max)}
            valueText={formatValue(settings[name])}
            onChange={(step) =>
              changeSettings({ [name]: Number((min + step * stepSize).toFixed(1)) })
            }
          />
        );
      })}
      <SliderRow
        label="Margins"
        step={READER_MARGINS.indexOf(settings.margin)}
        maxStep={READER_MARGINS.length - 1}
        valueText={MARGIN_LABELS[settings.margin]}
        onChange={(step) => changeSettings({ margin: READER_MARGINS[step] ?? settings.margin })}
      />
    </View>
  );
}
