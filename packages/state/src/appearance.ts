import { z } from 'zod';

import { definePreference } from './preference-store';

export const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export const APPEARANCE_PREFERENCE = definePreference(
  'appearance',
  z.enum(APPEARANCE_OPTIONS.map(({ value }) => value)),
  'system',
);
