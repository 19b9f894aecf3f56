import { listChapters } from '@tuckleaf/core/versions';
import type { Section } from '@tuckleaf/domain';
import { formatMinutes } from '@tuckleaf/domain/format';
import { estimateMinutes } from '@tuckleaf/domain/reading';
import { useLocalQuery } from '@tuckleaf/state/useLocalQuery';
import { RADIUS, SPACING } from '@tuckleaf/theme';
import { BookOpen, Sparkles } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../../components/AppList';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { layout } from '../../../theme/layout';
import { useTheme } from '../../../theme/useTheme';
import { getSectionTitle } from '../section-text';
import { useReader, useReaderState } from '../state/useReader';
import { useReaderSheet } from './useReaderSheet';

const ROWS_ABOVE_CURRENT = 2;

export function ContentsSheet() {
  return (
    <Sheet {...useReaderSheet('contents')} title="Contents" size="full">
      <ContentsList />
    </Sheet>
  );
}

function ContentsList() {
  const { content, jumpTo, closeSheet } = useReader();
  const currentIndex = useReaderState((state) => state.position.sectionIndex);
  const { data: chapters } = useLocalQuery({
    queryKey: ['chapters', content.versionId],
    topics: ['versions', 'progress'],
    queryFn: (core) => listChapters(core.database, content.versionId),
  });

  return (
    <AppList
      data={content.sections}
      initialScrollIndex={Math.max(currentIndex - ROWS_ABOVE_CURRENT, 0)}
      contentContainerStyle={styles.content}
      renderItem={({ item: section, index: sectionIndex }) => (
        <ContentsRow
          section={section}
          isCurrent={sectionIndex === currentIndex}
          isNew={section.chapterIndex !== null && chapters?.[section.chapterIndex]?.isNew === true}
          onPress={() => {
            jumpTo({ sectionIndex, textOffset: 0 });
            closeSheet();
          }}
        />
      )}
    />
  );
}

interface ContentsRowProps {
  section: Section;
  isCurrent: boolean;
  isNew: boolean;
  onPress: () => void;
}

function ContentsRow({ section, isCurrent, isNew, onPress }: ContentsRowProps) {
  const { palette } = useTheme();
  const title = getSectionTitle(section);
  const duration = section.kind === 'chapter' && formatMinutes(estimateMinutes(section.words));
  return (
    <Touchable
      label={[title, isCurrent && 'Reading now', isNew && 'New', duration]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[layout.row, styles.row, isCurrent && { backgroundColor: palette.accentTint }]}
    >
      <View style={layout.fill}>
        <AppText variant={isCurrent ? 'bodyStrong' : 'body'} numberOfLines={3}>
          {title}
        </AppText>
        <View style={layout.wrap}>
          {isCurrent && <Badge label="Reading now" icon={BookOpen} />}
          {isNew && <Badge label="New" icon={Sparkles} />}
        </View>
      </View>
      <AppText variant="mono" tone="textMuted">
        {duration}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.sm },
  row: {
    minHeight: 50,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
});
