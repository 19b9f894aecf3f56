import { useRequiredContext } from '@tuckleaf/state/useRequiredContext';
import { createContext } from 'react';

import type { AppPlatform } from '../platform/app-platform';

export const PlatformProvider = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  return useRequiredContext(PlatformProvider, 'PlatformProvider');
}
