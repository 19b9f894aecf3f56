import { Button } from '@tuckleaf/web-ui';
import { Library, RefreshCw } from 'lucide-react';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useSyncState } from '../account/useAccount';

export function EmptyLibrary() {
  const { account, syncStatus, syncNow } = useSyncState();

  if (account.lastSyncAt === null) {
    return syncStatus === 'idle' || syncStatus === 'syncing' ? (
      <Skeleton label="Fetching your library" />
    ) : (
      <ErrorState
        title="Couldn't fetch your library"
        message="Check your connection and free storage space, then try again."
        onRetry={syncNow}
      />
    );
  }
  return (
    <EmptyState
      icon={Library}
      title="No synced stories yet"
      message={`In the Tuckleaf app, open Settings, then Account & Sync, and sign in as ${account.email}. Works that you read with the browser extension appear here too.`}
    >
      <Button icon={RefreshCw} isBusy={syncStatus === 'syncing'} onClick={syncNow}>
        Check again
      </Button>
    </EmptyState>
  );
}
