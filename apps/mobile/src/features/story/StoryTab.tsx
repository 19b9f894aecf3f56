import { useIsFocused, useNavigation } from '@react-navigation/native';
import { listChapters } from '@tuckleaf/core/versions';
import { formatNumber } from '@tuckleaf/domain/format';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { SPACING } from '@tuckleaf/theme';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { ErrorState } from '../../components/ErrorState';
import { Section } from '../../components/Section';
import { layout } from '../../theme/layout';
import { MoreChaptersNotice } from '../account/MoreChaptersNotice';
import { ChapterRow } from './ChapterRow';
import { StoryDescription } from './StoryDescription';
import { StoryFacts } from './StoryFacts';
import { StoryHeader } from './StoryHeader';
import type { StoryDetails } from './useStoryDetails';

interface StoryTabProps {
  story: StoryDetails;
  hasHeader: boolean;
}

export const StoryTab = memo(function StoryTab({ story, hasHeader }: StoryTabProps) {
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
      {hasHeader && (
        <View style={styles.header}>
          <StoryHeader story={story} />
        </View>
      )}
      <View style={[layout.column, styles.overview]}>
        <StoryFacts story={story} />
        <MoreChaptersNotice story={story} fileChapterCount={chapters.length} />
        <StoryDescription story={story} />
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
    <AppList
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
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg },
  overview: { gap: SPACING.md, paddingTop: SPACING.md },
  chapterCaption: { marginTop: SPACING.sm },
});
