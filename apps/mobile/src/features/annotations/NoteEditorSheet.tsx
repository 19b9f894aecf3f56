import { MAX_NOTE_LENGTH } from '@tuckleaf/domain';
import { formatNumber } from '@tuckleaf/domain/format';
import { countNoteCharacters, type Annotations } from '@tuckleaf/domain/reading';
import { describeNoteTarget, getExcerpt } from '@tuckleaf/state/annotations/annotation-text';
import type { NoteDraft } from '@tuckleaf/state/annotations/useNoteDrafts';
import { showToast } from '@tuckleaf/state/toast-store';
import { Trash2 } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { layout } from '../../theme/layout';
import { HighlightQuote } from './HighlightQuote';
import { useNoteForm } from './useNoteForm';

interface NoteEditorSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed'> {
  draft: NoteDraft;
  annotations: Annotations;
}

export function NoteEditorSheet({ draft, annotations, onClose, ...props }: NoteEditorSheetProps) {
  const { target } = draft;
  const note = annotations.notes.find(({ id }) => id === draft.noteId);
  const highlight =
    target.scope === 'highlight' &&
    annotations.highlights.find(({ id }) => id === target.highlightId);
  const form = useNoteForm(draft, onClose);

  function closeAndKeepDraft() {
    if (form.hasDraft) showToast({ message: 'Kept as a draft' });
    onClose();
  }

  const footer = (
    <View style={[layout.row, styles.actions]}>
      {note && (
        <IconButton
          label="Delete note"
          icon={Trash2}
          tone="error"
          onPress={() => form.deleteNote(note.id)}
        />
      )}
      {form.hasDraft && (
        <Button
          label="Discard"
          labelContext="draft"
          variant="secondary"
          onPress={form.discardDraft}
          style={styles.discardButton}
        />
      )}
      <Button
        label="Save note"
        isBusy={form.isSaving}
        onPress={form.saveNote}
        style={styles.saveButton}
      />
    </View>
  );

  return (
    <Sheet
      {...props}
      title={describeNoteTarget(target)}
      footer={footer}
      onClose={closeAndKeepDraft}
    >
      {highlight && (
        <HighlightQuote color={highlight.color} quote={getExcerpt(highlight.quote)} lineCount={2} />
      )}
      <TextField
        label="Your note"
        multiline
        autoFocus
        editable={!form.isSaving}
        value={form.body}
        onChangeText={form.changeBody}
        error={form.error}
        hint={`${formatNumber(countNoteCharacters(form.body))} / ${formatNumber(MAX_NOTE_LENGTH)}`}
        style={styles.input}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // The input scrolls, so that the counter and the error stay above the keyboard.
  input: { maxHeight: 160 },
  actions: { flexWrap: 'wrap' },
  discardButton: { flexGrow: 1 },
  saveButton: { flexGrow: 4 },
});
