import { definePreference } from '@tuckleaf/state/preference-store';
import { usePreference } from '@tuckleaf/state/usePreference';
import { z } from 'zod';

import { useSystemState } from '../state/useSystemState';

export const REDUCE_MOTION_PREFERENCE = definePreference(
  'reduceMotion',
  z.enum(['system', 'on', 'off']),
  'system',
);

/** Whether movement should be replaced by fades, by the system's setting or the user's override. */
export function useReducedMotion(): boolean {
  const [override] = usePreference(REDUCE_MOTION_PREFERENCE);
  const isEnabledInSystem = useSystemState('isReduceMotionEnabled');
  return override === 'system' ? isEnabledInSystem : override === 'on';
}
