import { APPEARANCE_OPTIONS, APPEARANCE_PREFERENCE } from '@tuckleaf/state/appearance';
import { usePreference } from '@tuckleaf/state/usePreference';

import { SegmentedControl } from '../../components/SegmentedControl';

export function AppearancePicker() {
  const [appearance, setAppearance] = usePreference(APPEARANCE_PREFERENCE);
  return (
    <SegmentedControl
      label="Colour scheme"
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={setAppearance}
    />
  );
}
