import { useNavigation } from '@react-navigation/native';
import type { NotebookEntry } from '@tuckleaf/core/notebook';
import { describeNoteTarget } from '@tuckleaf/state/annotations/annotation-text';
import { SPACING } from '@tuckleaf/theme';
import { Ellipsis } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { layout } from '../../theme/layout';
import { createHighlightRow, createNoteRow } from '../annotations/annotation-rows';
import { AnnotationRowView } from '../annotations/AnnotationRowView';
import { StoryHeading } from '../search/StoryHeading';
import { StoryEditorProxy } from './NotebookEditorHost';

interface NotebookRowProps {
  entry: NotebookEntry;
  hasStoryHeading: boolean;
  onOpenMenu: () => void;
}

function createEntryRow({ story, annotation }: NotebookEntry) {
  const hasFile = story.currentVersionId !== null;
  if ('highlight' in annotation) return createHighlightRow(annotation, hasFile);
  const row = createNoteRow(annotation, hasFile);
  const { scope } = annotation;
  return scope === 'story' ? { ...row, caption: describeNoteTarget({ scope }) } : row;
}

export function NotebookRow({ entry, hasStoryHeading, onOpenMenu }: NotebookRowProps) {
  const navigation = useNavigation();
  const { story } = entry;
  return (
    <View style={[layout.column, styles.row]}>
      {hasStoryHeading && (
        <View style={[layout.row, styles.heading]}>
          <StoryHeading story={story} />
          <IconButton label={`Actions for ${story.title}`} icon={Ellipsis} onPress={onOpenMenu} />
        </View>
      )}
      <StoryEditorProxy story={story}>
        <AnnotationRowView
          row={createEntryRow(entry)}
          index={0}
          onOpenPassage={(range) =>
            navigation.navigate('Reader', { storyId: story.id, target: { type: 'passage', range } })
          }
        />
      </StoryEditorProxy>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.sm },
  heading: { paddingVertical: SPACING.sm, paddingRight: SPACING.xs },
});
