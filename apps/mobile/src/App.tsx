import { QueryClientProvider } from '@tanstack/react-query';
import { createPreferenceStore } from '@tuckleaf/state/preference-store';
import { createQueryClient } from '@tuckleaf/state/query-client';
import { clearToasts } from '@tuckleaf/state/toast-store';
import { PreferenceProvider } from '@tuckleaf/state/usePreference';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetQueueProvider } from './components/SheetQueueProvider';
import { ToastHost } from './components/ToastHost';
import { SyncProvider } from './features/account/SyncProvider';
import { ImportProvider } from './features/import/ImportProvider';
import { TextIndexProvider } from './features/search/TextIndexProvider';
import { CoreLoader } from './features/startup/CoreLoader';
import { AppNavigator } from './navigation/AppNavigator';
import type { AppPlatform } from './platform/app-platform';
import { PlatformProvider } from './state/usePlatform';
import { layout } from './theme/layout';
import { AndroidSystemBars } from './theme/system-bars';
import { useAppTheme } from './theme/useAppTheme';
import { ThemeProvider } from './theme/useTheme';

export function App({ platform }: { platform: AppPlatform }) {
  const [queryClient] = useState(createQueryClient);
  const [preferences] = useState(() => createPreferenceStore(platform.keyValueStore));

  // Android can unmount the app and keep its process, and with it all module state.
  useEffect(
    () => () => {
      queryClient.clear();
      clearToasts();
    },
    [queryClient],
  );

  return (
    <GestureHandlerRootView style={layout.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformProvider value={platform}>
          <PreferenceProvider value={preferences}>
            <QueryClientProvider client={queryClient}>
              <SheetQueueProvider>
                <ThemedApp />
              </SheetQueueProvider>
            </QueryClientProvider>
          </PreferenceProvider>
        </PlatformProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp() {
  const theme = useAppTheme();
  return (
    <ThemeProvider value={theme}>
      <AndroidSystemBars />
      <CoreLoader>
        <ImportProvider>
          <SyncProvider>
            <TextIndexProvider>
              <AppNavigator />
            </TextIndexProvider>
          </SyncProvider>
        </ImportProvider>
      </CoreLoader>
      <ToastHost />
    </ThemeProvider>
  );
}
