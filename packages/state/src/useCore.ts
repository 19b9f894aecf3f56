import type { RecordContext } from '@tuckleaf/core';
import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

/** An app that also has story files adds `withFiles` by module augmentation. */
export interface CoreTypes {
  recordsOnly: RecordContext;
}

export type Core = CoreTypes extends { withFiles: infer Context }
  ? Context
  : CoreTypes['recordsOnly'];

export const CoreProvider = createContext<Core | null>(null);

/** Returns the first argument of every core service. */
export function useCore(): Core {
  return useRequiredContext(CoreProvider, 'CoreProvider');
}
