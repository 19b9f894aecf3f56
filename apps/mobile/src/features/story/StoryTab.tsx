import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { listChapters } from '@tuckleaf/core/versions';
import { listTagSections } from '@tuckleaf/domain/filters';
import { formatNumber } from '@tuckleaf/domain/format';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { SPACING } from '@tuckleaf/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ErrorState } from '../../components/ErrorState';
import { Section } from '../../components/Section';
import { layout } from '../../theme/layout';
import { MoreChaptersNotice } from '../account/MoreChaptersNotice';
import { ChapterRow } from './ChapterRow';
import { StoryFacts } from './StoryFacts';
import { StoryLinks } from './StoryLinks';
import { StoryTagSection } from './StoryTagSection';
import type { StoryDetails } from './useStoryDetails';

export function StoryTab({ story, header }: { story: StoryDetails; header: ReactNode }) {
  const navigation = useNavigation();
  const versionId = story.currentVersionId;
  const chapterQuery = useLocalQuery({
    queryKey: ['storyChapters', versionId],
    topics: ['versions', 'progress'],
    queryFn: async (core) => (versionId === null ? [] : listChapters(core.database, versionId)),
    enabled: useIsFocused(),
    gcTime: 0,
  });
  const chapters = chapterQuery.data ?? [];

  const openChapter = (chapterIndex: number) =>
    navigation.navigate('Reader', { storyId: story.id, target: { type: 'chapter', chapterIndex } });

  const overview = (
    <>
      {header}
      <View style={[layout.column, styles.overview]}>
        <StoryFacts story={story} />
        <MoreChaptersNotice story={story} fileChapterCount={chapters.length} />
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
        {chapters.length > 0 && (
          <View style={styles.chapterCaption}>
            <Section title={`Chapters · ${formatNumber(chapters.length)}`} />
          </View>
        )}
        {chapterQuery.isError && (
          <ErrorState
            title="Couldn't load the chapters"
            onRetry={() => void chapterQuery.refetch()}
          />
        )}
      </View>
    </>
  );

  return (
    <FlashList
      data={chapters}
      keyExtractor={(chapter) => chapter.id}
      renderItem={({ item }) => (
        <ChapterRow
          chapter={item}
          isCurrent={item.index === story.chapterIndex}
          isDisabled={!story.hasFile}
          onPress={() => openChapter(item.index)}
        />
      )}
      ListHeaderComponent={overview}
      contentContainerStyle={styles.list}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.gutter },
  overview: { gap: SPACING.md, paddingTop: SPACING.md },
  summary: { gap: SPACING.sm, marginBottom: SPACING.xs },
  chapterCaption: { marginTop: SPACING.sm },
});
