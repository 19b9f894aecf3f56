import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { isApiError, isTransientError } from '@tuckleaf/api-client';
import { describeApiError, STATS_RANGES, type StatsRange } from '@tuckleaf/domain/account';
import { createStatsQuery } from '@tuckleaf/state/stats-query';
import { CloudOff } from 'lucide-react-native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { ErrorState } from '../../components/ErrorState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { useSystemState } from '../../state/useSystemState';
import { layout } from '../../theme/layout';
import { useAccount, type SignedInState } from '../account/useAccount';
import { StatsExplanation } from './StatsExplanation';
import { StatsReport } from './StatsReport';

const MAX_RETRY_COUNT = 1;
const OFFLINE_MESSAGE =
  "Your reading time is still being counted. Stats load when you're back online.";

function UnlimitedStats({ signedIn: { api, account } }: { signedIn: SignedInState }) {
  const [range, setRange] = useState<StatsRange>('week');
  const isOnline = useSystemState('isOnline');
  const {
    data: stats,
    error,
    refetch,
  } = useQuery({
    ...createStatsQuery(api, account.userId, range),
    enabled: useIsFocused() && isOnline,
    retry: (failureCount, failure) => failureCount < MAX_RETRY_COUNT && isTransientError(failure),
    gcTime: Infinity,
  });
  const { syncNow } = useAccount();
  const isTierOutdated = isApiError(error, 'payment_required');

  useEffect(() => {
    if (isTierOutdated) syncNow();
  }, [isTierOutdated, syncNow]);
  if (isTierOutdated) return <StatsExplanation />;

  const isOffline = !isOnline || isApiError(error, 'offline');
  const hasFailed = isOffline || error !== null;
  return (
    <View style={layout.stack}>
      <SegmentedControl label="Period" options={STATS_RANGES} value={range} onChange={setRange} />
      {stats && hasFailed && (
        <Badge
          label={isOffline ? 'Offline. These may be out of date.' : "Couldn't refresh these."}
          icon={CloudOff}
          tone="warning"
        />
      )}
      {stats && <StatsReport range={range} stats={stats} />}
      {!stats && !hasFailed && <Skeleton />}
      {!stats && hasFailed && (
        <ErrorState
          title={isOffline ? 'Offline' : "Couldn't load your stats"}
          message={isOffline ? OFFLINE_MESSAGE : describeApiError(error)}
          onRetry={() => void refetch()}
        />
      )}
    </View>
  );
}

export function StatsContent() {
  const { isLoading, signedIn } = useAccount();
  if (isLoading) return <Skeleton />;
  return signedIn?.account.tier === 'unlimited' ? (
    <UnlimitedStats signedIn={signedIn} />
  ) : (
    <StatsExplanation />
  );
}
