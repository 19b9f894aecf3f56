import type { StatsChart } from '@tuckleaf/domain/account';
import { formatNumber } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

const MAX_BAR_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
/** With more bars than this, a label no longer fits on each. */
const MAX_LABELLED_BAR_COUNT = 7;

function ChartLabel({ text = '' }: { text: string | undefined }) {
  return (
    <AppText variant="mono" tone="textMuted" maxFontSizeMultiplier={1.2} style={styles.label}>
      {text}
    </AppText>
  );
}

export function BarChart({
  chart: { title, bars, description },
  hasTitle,
}: {
  chart: StatsChart;
  hasTitle: boolean;
}) {
  const { palette } = useTheme();
  const peakMinutes = Math.max(0, ...bars.map((bar) => bar.minutes));
  const isDense = bars.length > MAX_LABELLED_BAR_COUNT;

  const getBarStyle = (minutes: number) => ({
    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / Math.max(1, peakMinutes)),
    backgroundColor: minutes > 0 ? palette.accent : palette.track,
  });

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      {hasTitle && (
        <AppText variant="small" tone="textMuted">
          {isDense && peakMinutes > 0 ? `${title} · up to ${formatNumber(peakMinutes)}` : title}
        </AppText>
      )}
      <View style={[styles.bars, isDense && styles.denseBars]}>
        {bars.map(({ date, minutes }) => (
          <View key={date} style={styles.column}>
            {!isDense && <ChartLabel text={String(minutes)} />}
            <View style={[styles.bar, getBarStyle(minutes)]} />
          </View>
        ))}
      </View>
      <View style={[styles.axis, isDense && styles.denseAxis]}>
        {isDense ? (
          <>
            <ChartLabel text={bars[0]?.axisLabel} />
            <ChartLabel text={bars.at(-1)?.axisLabel} />
          </>
        ) : (
          bars.map(({ date, axisLabel }) => (
            <View key={date} style={layout.fill}>
              <ChartLabel text={axisLabel} />
            </View>
          ))
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  denseBars: { gap: 2 },
  column: { flex: 1, gap: SPACING.xs },
  bar: { borderRadius: 7 },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  denseAxis: { paddingHorizontal: SPACING.sm / 2 },
  // A label may use the gaps beside its bar, so that large text does not split a number.
  label: { textAlign: 'center', marginHorizontal: -SPACING.sm / 2 },
});
