import { FREE_LIMIT_MESSAGE, TIER_LABELS } from '@tuckleaf/domain/account';
import {
  describeLastSync,
  describeUnsentChanges,
  formatSyncedCount,
} from '@tuckleaf/state/sync/sync-text';
import { useCore } from '@tuckleaf/state/useCore';
import { useSyncCounts } from '@tuckleaf/state/useSyncCounts';
import { Notice, ProgressBar } from '@tuckleaf/web-ui';

import { Section } from '../../components/Section';
import { useSyncState } from './useAccount';

export function SyncSummary() {
  const { clock } = useCore();
  const { account } = useSyncState();
  const { syncedStoryCount = 0, unsentCount = 0 } = useSyncCounts() ?? {};
  const { storyLimit, tier } = account;

  return (
    <div className="card">
      <Section title={`Synced stories · ${TIER_LABELS[tier]}`}>
        <p className="text-display">{formatSyncedCount(account, syncedStoryCount)}</p>
        {storyLimit !== null && (
          <ProgressBar
            label="Share of the free limit"
            percent={(100 * syncedStoryCount) / storyLimit}
          />
        )}
        <div className="text-small text-muted">
          <p>{describeLastSync(account, clock.now())}</p>
          {unsentCount > 0 && <p>{describeUnsentChanges(unsentCount)}</p>}
        </div>
        {storyLimit !== null && syncedStoryCount >= storyLimit && (
          <Notice title={FREE_LIMIT_MESSAGE}>
            Choose which ones in the Tuckleaf app, under Account &amp; Sync.
          </Notice>
        )}
      </Section>
    </div>
  );
}
