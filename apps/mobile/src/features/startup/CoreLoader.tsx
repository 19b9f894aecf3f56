import { useQuery, useQueryClient } from '@tanstack/react-query';
import { invalidateOnChanges } from '@tuckleaf/state/query-invalidation';
import { CoreProvider } from '@tuckleaf/state/useCore';
import { useEffect, type ReactNode } from 'react';

import { usePlatform } from '../../state/usePlatform';
import { openCore } from './open-core';
import { StartupFailure } from './StartupFailure';

/** Renders `children` once the library is open. The splash screen covers the wait. */
export function CoreLoader({ children }: { children: ReactNode }) {
  const platform = usePlatform();
  const queryClient = useQueryClient();
  const {
    data: core,
    error,
    isPending,
    refetch,
  } = useQuery({ queryKey: ['core'], queryFn: () => openCore(platform), gcTime: 0 });

  useEffect(() => {
    if (!isPending) void platform.systemActions.hideSplashScreen();
  }, [isPending, platform]);

  useEffect(() => core && invalidateOnChanges(queryClient, core.database), [core, queryClient]);

  if (error) return <StartupFailure error={error} onRetry={() => void refetch()} />;
  return core ? <CoreProvider value={core}>{children}</CoreProvider> : null;
}
