import { listTagSections } from '@tuckleaf/domain/filters';
import { SPACING } from '@tuckleaf/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { StoryLinks } from './StoryLinks';
import { StoryTagSection } from './StoryTagSection';
import type { StoryDetails } from './useStoryDetails';

/** The summary, the archive's tags and the links. */
export const StoryDescription = memo(function StoryDescription({ story }: { story: StoryDetails }) {
  return (
    <>
      {story.summary !== '' && (
        <View style={styles.summary}>
          {story.summary.split(/\n+/).map((paragraph, index) => (
            <AppText key={index} variant="prose">
              {paragraph}
            </AppText>
          ))}
        </View>
      )}
      {listTagSections(story).map((section) => (
        <StoryTagSection key={section.title} {...section} />
      ))}
      <StoryLinks story={story} />
    </>
  );
});

const styles = StyleSheet.create({ summary: { gap: SPACING.sm, marginBottom: SPACING.xs } });
