import type { SyncAccount } from '@tuckleaf/core/sync';
import {
  describeLastSync,
  describeRefusedChanges,
  describeUnsentChanges,
  formatSyncedCount,
  getDisplayedStatus,
  SYNC_STATUS_LABELS,
} from '@tuckleaf/state/sync/sync-text';
import { useCore } from '@tuckleaf/state/useCore';
import { useRefusedRecordCount, useSyncCounts } from '@tuckleaf/state/useSyncCounts';
import { Check, Clock, CloudOff, RefreshCw, TriangleAlert } from 'lucide-react-native';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeadlineFigure } from '../../components/HeadlineFigure';
import { InlineError } from '../../components/InlineError';
import { ProgressBar } from '../../components/ProgressBar';
import { layout } from '../../theme/layout';
import { useAccount } from './useAccount';

const STATUS_BADGES = {
  idle: { icon: Check, tone: 'success' },
  waiting: { icon: Clock, tone: 'info' },
  syncing: { icon: RefreshCw, tone: 'info' },
  offline: { icon: CloudOff, tone: 'warning' },
  storageFull: { icon: TriangleAlert, tone: 'error' },
  failed: { icon: TriangleAlert, tone: 'error' },
} as const;

export function SyncStatusCard({ account }: { account: SyncAccount }) {
  const { clock } = useCore();
  const { syncStatus, syncNow } = useAccount();
  const { syncedStoryCount = 0, unsentCount = 0 } = useSyncCounts() ?? {};
  const refusedCount = useRefusedRecordCount();
  const { storyLimit } = account;
  const status = getDisplayedStatus(syncStatus, account, unsentCount);

  return (
    <Card style={layout.stack}>
      <HeadlineFigure
        caption="Synced stories"
        value={formatSyncedCount(account, syncedStoryCount)}
      />
      {storyLimit !== null && <ProgressBar percent={(100 * syncedStoryCount) / storyLimit} />}
      <View accessible aria-live="polite">
        <Badge label={SYNC_STATUS_LABELS[status]} {...STATUS_BADGES[status]} />
        <AppText variant="small" tone="textMuted">
          {describeLastSync(account, clock.now())}
        </AppText>
        {unsentCount > 0 && (
          <AppText variant="small" tone="textMuted">
            {describeUnsentChanges(unsentCount)}
          </AppText>
        )}
      </View>
      {refusedCount > 0 && <InlineError message={describeRefusedChanges(refusedCount)} />}
      <Button
        label="Sync now"
        icon={RefreshCw}
        variant="secondary"
        isBusy={syncStatus === 'syncing'}
        onPress={syncNow}
      />
    </Card>
  );
}
