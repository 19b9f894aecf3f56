import type { Stats } from '@tuckleaf/api-client';
import { formatNumber } from '@tuckleaf/domain/format';
import { SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Section } from '../../components/Section';
import { useIsLargeText } from '../../state/useSystemState';
import { layout } from '../../theme/layout';

export function TopFandoms({ fandoms }: { fandoms: Stats['topFandoms'] }) {
  const isLargeText = useIsLargeText();
  const peakMinutes = Math.max(1, ...fandoms.map((fandom) => fandom.minutes));

  return (
    <Section title="Top fandoms">
      <Card style={layout.stack}>
        {fandoms.length === 0 && (
          <AppText tone="textMuted">Read a synced story, and its fandom appears here.</AppText>
        )}
        {fandoms.map(({ name, minutes }) => (
          <View key={name} accessible style={!isLargeText && styles.row}>
            <AppText style={!isLargeText && layout.fill}>{name}</AppText>
            <View style={[layout.row, !isLargeText && layout.fill]}>
              <ProgressBar percent={(100 * minutes) / peakMinutes} style={layout.fill} />
              <AppText variant="mono" tone="textMuted" style={styles.minutes}>
                {`${formatNumber(Math.round(minutes))} min`}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  minutes: { minWidth: '42%', textAlign: 'right' },
});
