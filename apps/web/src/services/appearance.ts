import { definePreference, type PreferenceStore } from '@tuckleaf/state/preference-store';
import { z } from 'zod';

export const APPEARANCE = definePreference(
  'appearance',
  z.enum(['system', 'light', 'dark']),
  'system',
);

export function followAppearance(preferences: PreferenceStore): void {
  const applyAppearance = () => {
    document.documentElement.dataset.theme = preferences.getValue(APPEARANCE);
  };
  applyAppearance();
  preferences.subscribe(applyAppearance);
}
