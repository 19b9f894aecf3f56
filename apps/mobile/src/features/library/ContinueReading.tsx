import { useIsFocused, useNavigation } from '@react-navigation/native';
import { findStoryToContinue } from '@tuckleaf/core/library';
import { formatCount, formatPercent } from '@tuckleaf/domain/format';
import { SUMMARY_TOPICS } from '@tuckleaf/state/library/useLiveQuery';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { RADIUS, SPACING } from '@tuckleaf/theme';
import { BookOpen } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { useIsLargeText } from '../../state/useSystemState';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';
import { StoryCover } from './cards/StoryCover';

export function ContinueReading() {
  const navigation = useNavigation();
  const { palette } = useTheme();
  const isLargeText = useIsLargeText();
  const { data: story } = useLocalQuery({
    queryKey: ['storyToContinue'],
    topics: SUMMARY_TOPICS,
    queryFn: findStoryToContinue,
    enabled: useIsFocused(),
  });
  if (!story) return null;

  const detail =
    story.newChapterCount > 0
      ? formatCount(story.newChapterCount, 'new chapter')
      : formatPercent(story.overallPercent);
  const position = `Chapter ${(story.chapterIndex ?? 0) + 1} · ${detail}`;

  return (
    <View style={styles.section}>
      <Section title="Continue reading">
        <TouchableCard
          label={`Continue reading ${story.title}, ${position}`}
          onPress={() => navigation.navigate('Reader', { storyId: story.id })}
          style={styles.card}
        >
          {!isLargeText && <StoryCover story={story} width={44} />}
          <View style={layout.fill}>
            <AppText variant="heading" numberOfLines={2}>
              {story.title}
            </AppText>
            <AppText variant="small" tone="textMuted">
              {position}
            </AppText>
          </View>
          <View style={[styles.readIcon, { backgroundColor: palette.accent }]}>
            <Icon icon={BookOpen} size={18} tone="onAccent" />
          </View>
        </TouchableCard>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.xs },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  readIcon: { padding: 13, borderRadius: RADIUS.pill },
});
