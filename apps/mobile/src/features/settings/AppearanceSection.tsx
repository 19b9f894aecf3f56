import { APPEARANCE_OPTIONS, APPEARANCE_PREFERENCE } from '@tuckleaf/state/appearance';
import { usePreference } from '@tuckleaf/state/usePreference';

import { AppText } from '../../components/AppText';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { REDUCE_MOTION_PREFERENCE } from '../../theme/useReducedMotion';

const REDUCE_MOTION_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
] as const;

export function AppearanceSection() {
  const [appearance, setAppearance] = usePreference(APPEARANCE_PREFERENCE);
  const [reduceMotion, setReduceMotion] = usePreference(REDUCE_MOTION_PREFERENCE);
  return (
    <>
      <Section title="Appearance">
        <SegmentedControl
          label="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
      </Section>
      <Section title="Reduce motion">
        <SegmentedControl
          label="Reduce motion"
          options={REDUCE_MOTION_OPTIONS}
          value={reduceMotion}
          onChange={setReduceMotion}
        />
        <AppText variant="small" tone="textMuted">
          Pages and screens fade instead of curling or sliding.
        </AppText>
      </Section>
    </>
  );
}
