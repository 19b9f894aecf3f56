import { Outlet, ScrollRestoration } from 'react-router';

import { SyncProvider } from '../features/account/SyncProvider';
import { useAccountState } from '../features/account/useAccount';
import { AppShell } from '../features/shell/AppShell';
import { LibraryPage } from './LibraryPage';
import { LoadingPage } from './LoadingPage';
import { SignInPage } from './SignInPage';

/** Shows the requested page only to the account that owns the stored records. */
export function RootPage() {
  const state = useAccountState();
  switch (state.status) {
    case 'erasing':
      return <LoadingPage message="Removing the library from this browser…" />;
    case 'signedOut':
      return <SignInPage expiredAccount={null} />;
    case 'expired':
      return <SignInPage expiredAccount={state.account} />;
    case 'signedIn':
      return (
        <SyncProvider account={state.account}>
          <AppShell>
            <LibraryPage />
            <Outlet />
          </AppShell>
          <ScrollRestoration />
        </SyncProvider>
      );
  }
}
