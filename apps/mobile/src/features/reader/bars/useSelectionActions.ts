import { createHighlight, listHighlightNotes, QuoteTooLongError } from '@tuckleaf/core/annotations';
import { MAX_QUOTE_LENGTH, type HighlightColor, type TextRange } from '@tuckleaf/domain';
import { formatNumber } from '@tuckleaf/domain/format';
import { showErrorToast } from '@tuckleaf/state/query-client';
import { useCore } from '@tuckleaf/state/useCore';

import { useAnnotationEditor } from '../../annotations/useAnnotationEditor';
import { useReader } from '../state/useReader';

const TOO_LONG_MESSAGE = `A highlight holds up to ${formatNumber(MAX_QUOTE_LENGTH)} characters. Select a shorter passage.`;

function reportFailure(error: unknown) {
  showErrorToast(error, error instanceof QuoteTooLongError ? TOO_LONG_MESSAGE : undefined);
}

/** A failed action keeps the selection, so that it can be adjusted and tried again. */
export function useSelectionActions() {
  const core = useCore();
  const { content, clearSelection } = useReader();
  const { addNote, editNote } = useAnnotationEditor();

  async function openNoteEditor(highlightId: string) {
    clearSelection();
    const [note] = await listHighlightNotes(core.database, highlightId);
    if (note) editNote(note);
    else addNote({ scope: 'highlight', highlightId });
  }

  return {
    highlightRange(range: TextRange, color: HighlightColor) {
      createHighlight(core, content, range, color).then(clearSelection).catch(reportFailure);
    },
    annotateRange(range: TextRange) {
      createHighlight(core, content, range).then(openNoteEditor).catch(reportFailure);
    },
  };
}
