import { QueryClientProvider } from '@tanstack/react-query';
import { CoreProvider } from '@tuckleaf/state/useCore';
import { PreferenceProvider } from '@tuckleaf/state/usePreference';
import { createBrowserRouter, RouterProvider } from 'react-router';

import { AccountProvider } from './features/account/useAccount';
import { CrashPage } from './pages/CrashPage';
import { NotFoundPage } from './pages/NotFoundPage';
import { RootPage } from './pages/RootPage';
import { SettingsPage } from './pages/SettingsPage';
import { StatsPage } from './pages/StatsPage';
import { StoryPage } from './pages/StoryPage';
import { PATHS } from './paths';
import type { Services } from './services/open-services';

const router = createBrowserRouter([
  {
    Component: RootPage,
    ErrorBoundary: CrashPage,
    children: [
      // RootPage renders the library itself, so that it keeps its rows behind the other pages.
      { path: PATHS.library, element: null },
      { path: PATHS.story, Component: StoryPage },
      { path: PATHS.stats, Component: StatsPage },
      { path: PATHS.settings, Component: SettingsPage },
      { path: '*', Component: NotFoundPage },
    ],
  },
]);

export function App({ services }: { services: Services }) {
  return (
    <QueryClientProvider client={services.queryClient}>
      <CoreProvider value={services.core}>
        <PreferenceProvider value={services.preferences}>
          <AccountProvider value={services.accounts}>
            {/* Controls take their values from the address, so a navigation must render at once. */}
            <RouterProvider router={router} useTransitions={false} />
          </AccountProvider>
        </PreferenceProvider>
      </CoreProvider>
    </QueryClientProvider>
  );
}
