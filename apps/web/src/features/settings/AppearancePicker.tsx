import { usePreference } from '@tuckleaf/state/usePreference';

import { SegmentedControl } from '../../components/SegmentedControl';
import { APPEARANCE } from '../../services/appearance';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function AppearancePicker() {
  const [appearance, setAppearance] = usePreference(APPEARANCE);
  return (
    <SegmentedControl
      label="Colour scheme"
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
