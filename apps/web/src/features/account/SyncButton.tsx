import { getDisplayedStatus, SYNC_STATUS_LABELS } from '@tuckleaf/state/sync/sync-text';
import { useRefusedRecordCount, useSyncCounts } from '@tuckleaf/state/useSyncCounts';
import { Badge } from '@tuckleaf/web-ui';
import { Check, Clock, CloudOff, RefreshCw, TriangleAlert } from 'lucide-react';
import { Link } from 'react-router';

import chipStyles from '../../components/Chip.module.css';
import { PATHS } from '../../paths';
import { useSyncState } from './useAccount';

const STATUS_APPEARANCES = {
  idle: { icon: Check, tone: 'muted' },
  waiting: { icon: Clock, tone: 'info' },
  syncing: { icon: RefreshCw, tone: 'info' },
  offline: { icon: CloudOff, tone: 'warning' },
  storageFull: { icon: TriangleAlert, tone: 'error' },
  failed: { icon: TriangleAlert, tone: 'error' },
} as const;

export function SyncButton() {
  const { account, syncStatus, syncNow } = useSyncState();
  const status = getDisplayedStatus(syncStatus, account, useSyncCounts()?.unsentCount ?? 0);
  const label = SYNC_STATUS_LABELS[status];
  const refusedCount = useRefusedRecordCount();

  // Another sync would be refused too. Settings says what to do instead.
  if (status === 'waiting' && refusedCount > 0) {
    return (
      <Link to={PATHS.settings} className={chipStyles.chip}>
        <Badge label="Not all synced" icon={TriangleAlert} tone="warning" />
      </Link>
    );
  }
  return (
    <button
      type="button"
      aria-label={`Sync now: ${label}`}
      title="Sync now"
      className={chipStyles.chip}
      onClick={syncNow}
    >
      <Badge label={label} {...STATUS_APPEARANCES[status]} />
    </button>
  );
}
