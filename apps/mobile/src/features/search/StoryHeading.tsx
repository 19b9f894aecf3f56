import { useNavigation } from '@react-navigation/native';
import type { Story } from '@tuckleaf/domain';
import { listBylines } from '@tuckleaf/domain/filters';
import { getCoverColor, SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../theme/layout';

/** Names the story of the passages under it, and opens its details. */
export function StoryHeading({ story }: { story: Story }) {
  const navigation = useNavigation();
  const byline = listBylines(story).join(' · ');
  const coverColor = getCoverColor(story.fandoms[0] ?? story.title);
  return (
    <Touchable
      label={[story.title, byline, 'story details'].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('StoryDetails', { storyId: story.id })}
      style={styles.heading}
    >
      <View style={[styles.colorBar, { backgroundColor: coverColor }]} />
      <View style={layout.fill}>
        <AppText variant="heading" numberOfLines={2}>
          {story.title}
        </AppText>
        {byline !== '' && (
          <AppText variant="small" tone="textMuted" numberOfLines={1}>
            {byline}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  colorBar: { width: 5, alignSelf: 'stretch', marginVertical: SPACING.xs, borderRadius: 3 },
});
