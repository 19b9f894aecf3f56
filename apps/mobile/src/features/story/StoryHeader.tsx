import { SPACING } from '@tuckleaf/theme';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useIsLargeText } from '../../state/useSystemState';
import { layout } from '../../theme/layout';
import { UpdatedBadge } from '../library/cards/StoryBadges';
import { StoryCover } from '../library/cards/StoryCover';
import { useShowInLibrary } from '../library/useShowInLibrary';
import { ReadButtons } from './ReadButtons';
import type { StoryDetails } from './useStoryDetails';

/** A longer title is set in a smaller size. */
const MAX_DISPLAY_TITLE_LENGTH = 80;

export function StoryHeader({ story }: { story: StoryDetails }) {
  const isLargeText = useIsLargeText();
  const showInLibrary = useShowInLibrary();
  const titleVariant = story.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'heading' : 'title';

  return (
    <View style={[layout.column, styles.header]}>
      <View style={styles.identity}>
        {!isLargeText && <StoryCover story={story} width={76} />}
        <View style={styles.text}>
          <AppText role="heading" variant={titleVariant}>
            {story.title}
          </AppText>
          {story.authors.length > 0 && (
            <View style={[layout.wrap, styles.authors, !isLargeText && styles.touchOverlap]}>
              {story.authors.map((author, index) => (
                <Touchable
                  key={author}
                  label={`by ${author}, show in library`}
                  onPress={() => showInLibrary({ facet: 'author', value: author })}
                  style={styles.author}
                >
                  <AppText tone="textMuted">
                    {index === 0 && 'by '}
                    <AppText tone="textMuted" style={styles.authorName}>
                      {author}
                    </AppText>
                    {index < story.authors.length - 1 && ','}
                  </AppText>
                </Touchable>
              ))}
            </View>
          )}
          {story.hasUpdate && <UpdatedBadge newChapterCount={story.newChapterCount} />}
        </View>
      </View>
      <ReadButtons story={story} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 14, paddingBottom: SPACING.sm },
  identity: { flexDirection: 'row', gap: SPACING.lg },
  text: { flex: 1, justifyContent: 'center' },
  authors: { columnGap: SPACING.xs },
  /** An author's touch target is taller than a line of text at the default size. */
  touchOverlap: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  author: { maxWidth: '100%', justifyContent: 'center' },
  authorName: { textDecorationLine: 'underline' },
});
