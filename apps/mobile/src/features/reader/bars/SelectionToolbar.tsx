import { getSection } from '@tuckleaf/domain/reading';
import type { ReaderSelection } from '@tuckleaf/reader';
import { SPACING } from '@tuckleaf/theme';
import { Copy, NotebookPen } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { layout } from '../../../theme/layout';
import { ColorSwatches } from '../../annotations/ColorSwatches';
import { useCopyText } from '../../annotations/useCopyText';
import { useReader } from '../state/useReader';
import { FloatingPanel } from './FloatingPanel';
import { useSelectionActions } from './useSelectionActions';

export function SelectionToolbar({ selection }: { selection: ReaderSelection }) {
  const { content, isReadOnly, clearSelection } = useReader();
  const { highlightRange, annotateRange } = useSelectionActions();
  const copyText = useCopyText();
  const chapterIndex =
    selection.range && getSection(content.sections, selection.range.sectionIndex).chapterIndex;
  const range =
    selection.range && chapterIndex !== null ? { ...selection.range, chapterIndex } : null;

  const copyButton = (
    <IconButton
      label="Copy"
      icon={Copy}
      onPress={() => {
        copyText(selection.text);
        clearSelection();
      }}
    />
  );

  return (
    <FloatingPanel role="toolbar" aria-label="Selected text" style={styles.toolbar}>
      {range && !isReadOnly ? (
        <>
          <ColorSwatches onSelect={(color) => highlightRange(range, color)} />
          <View style={styles.actions}>
            <Touchable
              label="Add note"
              onPress={() => annotateRange(range)}
              style={[layout.row, styles.noteButton]}
            >
              <Icon icon={NotebookPen} size={18} />
              <AppText variant="bodyStrong">Add note</AppText>
            </Touchable>
            {copyButton}
          </View>
        </>
      ) : (
        <>
          <AppText variant="small" tone="textMuted" style={styles.hint}>
            {isReadOnly
              ? 'This version is read-only.'
              : "Only a chapter's text can be highlighted."}
          </AppText>
          {copyButton}
        </>
      )}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.sm,
  },
  actions: { flexGrow: 1, flexDirection: 'row', justifyContent: 'space-between' },
  noteButton: { gap: 6, paddingHorizontal: 6 },
  hint: { flex: 1, paddingLeft: SPACING.sm },
});
