import type { ReaderFont } from '@tuckleaf/reader';
import { usePreference } from '@tuckleaf/state/usePreference';
import { READER_THEME_NAMES, READER_THEMES } from '@tuckleaf/theme';
import { Platform, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { SwitchRow } from '../../../components/SwitchRow';
import { useSystemState } from '../../../state/useSystemState';
import { FONTS } from '../../../theme/typography';
import { useReaderSheet } from '../sheets/useReaderSheet';
import { SamplePicker, type SampleOption } from './SamplePicker';
import { SpacingSliders } from './SpacingSliders';
import { useDisplaySettings } from './useDisplaySettings';
import { KEEP_AWAKE_PREFERENCE } from './useKeepAwake';

const THEME_OPTIONS = READER_THEME_NAMES.map((value) => {
  const { label, palette } = READER_THEMES[value];
  return {
    value,
    label,
    minWidth: 66,
    backgroundColor: palette.background,
    textStyle: { color: palette.text },
  };
});

const SYSTEM_SERIF = Platform.OS === 'ios' ? 'ui-serif' : 'serif';

const FONT_OPTIONS: SampleOption<ReaderFont>[] = [
  { value: 'serif', label: 'Serif', minWidth: 46, textStyle: { fontFamily: FONTS.serif } },
  { value: 'sans', label: 'Sans', minWidth: 46, textStyle: { fontFamily: FONTS.regular } },
  {
    value: 'dyslexic',
    label: 'OpenDyslexic',
    minWidth: 80,
    textStyle: { fontFamily: FONTS.dyslexic },
  },
  { value: 'legible', label: 'Atkinson', minWidth: 50, textStyle: { fontFamily: FONTS.legible } },
  { value: 'system', label: 'System', minWidth: 46, textStyle: { fontFamily: SYSTEM_SERIF } },
];

const MODE_OPTIONS = [
  { value: 'paged', label: 'Paged' },
  { value: 'scroll', label: 'Scroll' },
] as const;

const SWITCH_SETTINGS = [
  { name: 'isJustified', label: 'Justify text' },
  { name: 'foldsAuthorNotes', label: "Fold author's notes" },
  { name: 'collapsesBlankParagraphs', label: 'Collapse blank paragraphs' },
] as const;

export function DisplaySheet() {
  const sheetProps = useReaderSheet('display');
  const [settings, changeSettings] = useDisplaySettings();
  const [keepsAwake, setKeepsAwake] = usePreference(KEEP_AWAKE_PREFERENCE);
  const isScreenReaderEnabled = useSystemState('isScreenReaderEnabled');

  return (
    <Sheet {...sheetProps} title="Display" size="half">
      <SamplePicker
        title="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => changeSettings({ theme })}
      />
      <SamplePicker
        title="Font"
        options={FONT_OPTIONS}
        value={settings.font}
        onChange={(font) => changeSettings({ font })}
      />
      <SpacingSliders />
      {isScreenReaderEnabled ? (
        <AppText variant="small" tone="textMuted">
          The text scrolls while a screen reader is on.
        </AppText>
      ) : (
        <SegmentedControl
          label="Reading mode"
          options={MODE_OPTIONS}
          value={settings.mode}
          onChange={(mode) => changeSettings({ mode })}
        />
      )}
      <View>
        {SWITCH_SETTINGS.map(({ name, label }) => (
          <SwitchRow
            key={name}
            label={label}
            value={settings[name]}
            onChange={(value) => changeSettings({ [name]: value })}
          />
        ))}
        <SwitchRow label="Keep screen awake" value={keepsAwake} onChange={setKeepsAwake} />
      </View>
    </Sheet>
  );
}
