import { useNavigation } from '@react-navigation/native';
import { SPACING } from '@tuckleaf/theme';
import { BookOpen } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useIsLargeText } from '../../state/useSystemState';
import { layout } from '../../theme/layout';
import { ImportButton } from '../import/ImportButton';
import { FileMissingBadge } from '../library/cards/StoryBadges';
import type { StoryDetails } from './useStoryDetails';

function getReadLabel(chapterIndex: number | null, isLargeText: boolean): string {
  if (chapterIndex === null) return 'Read';
  return isLargeText ? 'Continue' : `Continue · Chapter ${chapterIndex + 1}`;
}

export function ReadButtons({ story }: { story: StoryDetails }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { id: storyId, chapterIndex } = story;

  if (!story.hasFile) {
    return (
      <Card style={layout.row}>
        <View style={styles.notice}>
          <FileMissingBadge />
          <AppText variant="small" tone="textMuted">
            Import its EPUB to read it here. Your record is kept.
          </AppText>
        </View>
        <ImportButton />
      </Card>
    );
  }

  return (
    <View style={styles.buttons}>
      <Button
        label={getReadLabel(chapterIndex, isLargeText)}
        icon={isLargeText ? undefined : BookOpen}
        onPress={() => navigation.navigate('Reader', { storyId })}
        style={styles.primaryButton}
      />
      {chapterIndex !== null && (
        <Button
          label="From start"
          variant="secondary"
          onPress={() => navigation.navigate('Reader', { storyId, target: { type: 'start' } })}
          style={styles.secondaryButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  primaryButton: { flexGrow: 4, maxWidth: '100%' },
  secondaryButton: { flexGrow: 1 },
});
