import { useQuery } from '@tanstack/react-query';
import { isApiError, type Stats } from '@tuckleaf/api-client';
import { describeApiError, listStatsCharts, type StatsRange } from '@tuckleaf/domain/account';
import { formatMinutes, formatNumber } from '@tuckleaf/domain/format';
import { createStatsQuery } from '@tuckleaf/state/stats-query';
import { Notice, ProgressBar } from '@tuckleaf/web-ui';
import { ChartColumn, Lock } from 'lucide-react';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Figures } from '../../components/Figures';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { useAccountService, useSyncState } from '../account/useAccount';
import { BarChart } from './BarChart';
import styles from './Stats.module.css';

export function StatsExplanation() {
  return (
    <EmptyState
      icon={ChartColumn}
      title="Stats come with Unlimited"
      message="Unlimited adds your reading time, words read, stories finished and top fandoms, and syncs any number of stories. Subscribe in the Tuckleaf app, under Stats."
    />
  );
}

function TopFandoms({ fandoms }: { fandoms: Stats['topFandoms'] }) {
  const maxMinutes = Math.max(1, ...fandoms.map((fandom) => fandom.minutes));
  return (
    <div className="card">
      <Section title="Top fandoms">
        {fandoms.length === 0 && (
          <p className="text-muted">Read a synced story, and its fandom appears here.</p>
        )}
        {fandoms.map(({ name, minutes }) => (
          <div key={name} className={styles.fandom}>
            <p>{name}</p>
            <p className="text-mono">{formatMinutes(minutes)}</p>
            <div aria-hidden>
              <ProgressBar label={name} percent={(100 * minutes) / maxMinutes} />
            </div>
          </div>
        ))}
      </Section>
    </div>
  );
}

export function StatsContent({ range }: { range: StatsRange }) {
  const { api } = useAccountService();
  const { account } = useSyncState();
  const { data: stats, error, refetch } = useQuery(createStatsQuery(api, account.userId, range));

  if (isApiError(error, 'payment_required')) return <StatsExplanation />;
  if (!stats) {
    return error ? (
      <ErrorState
        title="Couldn't load your stats"
        message={describeApiError(error)}
        onRetry={refetch}
      />
    ) : (
      <Skeleton label="Loading stats" />
    );
  }

  const figures = [
    { label: 'Minutes read', value: formatNumber(stats.minutes) },
    { label: 'Words read', value: formatNumber(stats.wordsRead) },
    { label: 'Stories finished', value: formatNumber(stats.storiesFinished) },
  ];
  return (
    <div className="stack">
      {error && (
        <Notice tone="warning" title="These may be out of date">
          {describeApiError(error)}
        </Notice>
      )}
      <Figures figures={figures} />
      <div className={styles.columns}>
        <div className="stack">
          {listStatsCharts(range, stats).map((chart) => (
            <BarChart key={chart.title} chart={chart} />
          ))}
        </div>
        <TopFandoms fandoms={stats.topFandoms} />
      </div>
      <p className="cluster text-small text-muted">
        <Lock aria-hidden size="1.2em" />
        Only you can see these.
      </p>
    </div>
  );
}
