import { createContext } from 'react';

import type { AppPlatform } from '../platform/app-platform';
import { useRequiredContext } from './useRequiredContext';

export const PlatformProvider = createContext<AppPlatform | null>(null);

export function usePlatform(): AppPlatform {
  return useRequiredContext(PlatformProvider, 'PlatformProvider');
}
