import { SPACING } from '@tuckleaf/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../theme/layout';

interface Fact {
  icon: LucideIcon;
  title: string;
  description: string;
}

export function FactCard({ facts }: { facts: readonly Fact[] }) {
  return (
    <Card style={styles.card}>
      {facts.map(({ icon, title, description }) => (
        <View key={title} accessible style={styles.fact}>
          <Icon icon={icon} tone="accent" />
          <View style={layout.fill}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="small" tone="textMuted">
              {description}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  fact: { flexDirection: 'row', gap: SPACING.md },
});
