import type { ChapterChange } from '@tuckleaf/domain/changes';
import { SPACING } from '@tuckleaf/theme';
import { ChevronRight } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { layout } from '../../theme/layout';
import { CHANGE_APPEARANCES, ChangeBadge } from './ChangeBadge';

interface ChangeCardProps {
  kind: ChapterChange['kind'];
  title: string;
  detail: string;
  onPress?: () => void;
}

export function ChangeCard({ kind, title, detail, onPress }: ChangeCardProps) {
  const label = `${title}, ${CHANGE_APPEARANCES[kind].label}, ${detail}`;
  const content = (
    <View style={styles.content}>
      <AppText variant="bodyStrong">{title}</AppText>
      <View style={layout.wrap}>
        <ChangeBadge kind={kind} />
        <AppText variant="small" tone="textMuted" style={layout.shrink}>
          {detail}
        </AppText>
      </View>
    </View>
  );

  return onPress ? (
    <TouchableCard label={label} onPress={onPress} style={layout.row}>
      {content}
      <Icon icon={ChevronRight} size={18} tone="textMuted" />
    </TouchableCard>
  ) : (
    <Card accessible role="group" aria-label={label} style={layout.row}>
      {content}
    </Card>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, gap: SPACING.xs } });
