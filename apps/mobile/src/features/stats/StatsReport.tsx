import type { Stats } from '@tuckleaf/api-client';
import { listStatsCharts, type StatsRange } from '@tuckleaf/domain/account';
import { formatNumber } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { Lock } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HeadlineFigure } from '../../components/HeadlineFigure';
import { Icon } from '../../components/Icon';
import { layout } from '../../theme/layout';
import { BarChart } from './BarChart';
import { TopFandoms } from './TopFandoms';

function Figure({ label, value }: { label: string; value: number }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="figure">{formatNumber(value)}</AppText>
      <AppText variant="small" tone="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function StatsReport({ range, stats }: { range: StatsRange; stats: Stats }) {
  return (
    <>
      <Card style={layout.stack}>
        <HeadlineFigure caption="Minutes read" value={formatNumber(Math.round(stats.minutes))} />
        {listStatsCharts(range, stats).map((chart) => (
          <BarChart key={chart.title} chart={chart} hasTitle={range !== 'week'} />
        ))}
      </Card>
      <Card style={styles.figures}>
        <Figure label="Words read" value={stats.wordsRead} />
        <Figure label="Stories finished" value={stats.storiesFinished} />
      </Card>
      <TopFandoms fandoms={stats.topFandoms} />
      <View style={layout.row}>
        <Icon icon={Lock} size={14} tone="textMuted" />
        <AppText variant="small" tone="textMuted" style={layout.fill}>
          Only you can see these. They count synced stories.
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1, minWidth: '45%' },
});
