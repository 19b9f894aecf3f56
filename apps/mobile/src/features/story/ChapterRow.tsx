import type { Chapter } from '@tuckleaf/core/versions';
import { formatCount } from '@tuckleaf/domain/format';
import { BookOpen, Sparkles } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../theme/layout';
import { useTheme } from '../../theme/useTheme';

interface ChapterRowProps {
  chapter: Chapter;
  /** The saved position is in this chapter. */
  isCurrent: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ChapterRow({ chapter, isCurrent, ...props }: ChapterRowProps) {
  const { palette } = useTheme();
  const { title } = chapter;
  const chapterNumber = `Chapter ${chapter.index + 1}`;
  const words = formatCount(chapter.words, 'word');
  const nameParts = [title, words, chapter.isNew && 'New', isCurrent && 'You are here'];

  return (
    <View style={layout.column}>
      <Touchable
        {...props}
        label={nameParts.filter(Boolean).join(', ')}
        style={[styles.row, { borderColor: palette.border }]}
      >
        <AppText variant={isCurrent ? 'bodyStrong' : 'body'} numberOfLines={3}>
          {title}
        </AppText>
        <View style={layout.wrap}>
          <AppText variant="small" tone="textMuted" style={layout.shrink}>
            {title.startsWith(chapterNumber) ? words : `${chapterNumber} · ${words}`}
          </AppText>
          {isCurrent && <Badge label="You are here" icon={BookOpen} />}
          {chapter.isNew && <Badge label="New" icon={Sparkles} isTinted />}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 10, borderBottomWidth: 1 },
});
