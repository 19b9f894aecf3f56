import { SPACING } from '@tuckleaf/theme';
import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { layout } from '../../theme/layout';
import { useScrollEndStyle } from '../../theme/useScrollEndStyle';
import { IncludeInSyncRow } from '../account/inclusion/IncludeInSyncRow';
import { AnnotationsSection } from '../annotations/AnnotationsSection';
import { PersonalTagsSection } from '../personal-tags/PersonalTagsSection';
import { VersionsRow } from '../versions/VersionsRow';
import { RatingPicker } from './RatingPicker';
import { ReadingProgress } from './ReadingProgress';
import { StatusPicker } from './StatusPicker';
import type { StoryDetails } from './useStoryDetails';

interface RecordTabProps {
  story: StoryDetails;
  hasTitle: boolean;
}

export const RecordTab = memo(function RecordTab({ story, hasTitle }: RecordTabProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useScrollEndStyle()}>
      <View style={[layout.column, styles.sections]}>
        {hasTitle && (
          <AppText role="heading" variant="heading" numberOfLines={2}>
            {story.title}
          </AppText>
        )}
        <StatusPicker story={story} />
        <Card style={styles.progressCard}>
          <ReadingProgress story={story} />
          <RatingPicker story={story} />
        </Card>
        <PersonalTagsSection storyId={story.id} />
        <AnnotationsSection storyId={story.id} />
        <VersionsRow storyId={story.id} />
        <IncludeInSyncRow story={story} />
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg, paddingTop: SPACING.lg },
  progressCard: { gap: SPACING.xs, marginTop: -SPACING.sm, paddingBottom: 6 },
});
