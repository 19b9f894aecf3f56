import type { CoreContext } from '@tuckleaf/core';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

export const CoreProvider = createContext<CoreContext | null>(null);

/** Returns the first argument of every core service. */
export function useCore(): CoreContext {
  return useRequiredContext(CoreProvider, 'CoreProvider');
}
