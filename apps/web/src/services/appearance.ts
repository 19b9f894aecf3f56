import { APPEARANCE_PREFERENCE } from '@tuckleaf/state/appearance';
import type { PreferenceStore } from '@tuckleaf/state/preference-store';

export function followAppearance(preferences: PreferenceStore): void {
  const applyAppearance = () => {
    document.documentElement.dataset.theme = preferences.getValue(APPEARANCE_PREFERENCE);
  };
  applyAppearance();
  preferences.subscribe(applyAppearance);
}
