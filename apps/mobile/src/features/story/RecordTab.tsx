import { SPACING } from '@tuckleaf/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { layout } from '../../theme/layout';
import { IncludeInSyncRow } from '../account/inclusion/IncludeInSyncRow';
import { AnnotationsSection } from '../annotations/AnnotationsSection';
import { PersonalTagsSection } from '../personal-tags/PersonalTagsSection';
import { VersionsRow } from '../versions/VersionsRow';
import { RatingPicker } from './RatingPicker';
import { ReadingProgress } from './ReadingProgress';
import { StatusPicker } from './StatusPicker';
import type { StoryDetails } from './useStoryDetails';

export function RecordTab({ story, header }: { story: StoryDetails; header: ReactNode }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {header}
      <View style={[layout.column, styles.sections]}>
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
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xl },
  progressCard: { gap: SPACING.xs, marginTop: -SPACING.sm, paddingBottom: 6 },
});
