import { STATS_RANGES } from '@tuckleaf/domain/account';
import { useSearchParams } from 'react-router';

import { PageHeading } from '../components/PageHeading';
import { SegmentedControl } from '../components/SegmentedControl';
import { useSyncState } from '../features/account/useAccount';
import { StatsContent, StatsExplanation } from '../features/stats/StatsContent';
import styles from './ColumnPage.module.css';

export function StatsPage() {
  const [parameters, setParameters] = useSearchParams();
  const range =
    STATS_RANGES.find(({ value }) => value === parameters.get('range'))?.value ?? 'week';
  const isUnlimited = useSyncState().account.tier === 'unlimited';

  return (
    <div className={styles.widePage}>
      <div className={styles.header}>
        <PageHeading title="Stats" />
        {isUnlimited && (
          <SegmentedControl
            label="Period"
            options={STATS_RANGES}
            value={range}
            onChange={(value) => setParameters({ range: value })}
          />
        )}
      </div>
      {isUnlimited ? <StatsContent range={range} /> : <StatsExplanation />}
    </div>
  );
}
