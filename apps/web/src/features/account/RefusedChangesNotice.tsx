import { formatCount } from '@tuckleaf/domain/format';
import { useRefusedRecordCount } from '@tuckleaf/state/useSyncCounts';
import { Button, Notice } from '@tuckleaf/web-ui';

import { useSyncState } from './useAccount';

export function RefusedChangesNotice() {
  const { syncStatus, syncNow } = useSyncState();
  const refusedCount = useRefusedRecordCount();
  if (refusedCount === 0) return null;

  const action = (
    <Button variant="secondary" size="compact" isBusy={syncStatus === 'syncing'} onClick={syncNow}>
      Try again
    </Button>
  );
  return (
    <Notice tone="warning" title="Some changes haven't synced" action={action}>
      The server didn&apos;t accept {formatCount(refusedCount, 'change')}, which this browser keeps.
      Your account may be full. To make room, take a story out of sync in the Tuckleaf app.
    </Notice>
  );
}
