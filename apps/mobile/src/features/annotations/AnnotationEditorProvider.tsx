import type { VersionReference } from '@tuckleaf/core/content';
import { getNoteTarget } from '@tuckleaf/domain/reading';
import type { NoteDraft } from '@tuckleaf/state/annotations/useNoteDrafts';
import { useMemo, useState, type ReactNode } from 'react';

import { HighlightSheet } from './HighlightSheet';
import { NoteEditorSheet } from './NoteEditorSheet';
import { AnnotationEditorContext, type AnnotationEditor } from './useAnnotationEditor';
import { useAnnotations } from './useAnnotations';

interface AnnotationEditorProviderProps {
  version: VersionReference;
  /** An editing sheet has left the screen. */
  onClosed?: () => void;
  children: ReactNode;
}

/** Hosts the editing sheets. A list inside a sheet needs a provider inside that sheet. */
export function AnnotationEditorProvider({
  version,
  onClosed,
  children,
}: AnnotationEditorProviderProps) {
  const { storyId, versionId } = version;
  const annotations = useAnnotations(version).data ?? { highlights: [], notes: [] };
  const [openSheet, setOpenSheet] = useState<'note' | 'highlight' | null>(null);
  const [highlightId, setHighlightId] = useState<string | null>(null);
  const [noteRequest, setNoteRequest] = useState<{ key: number; draft: NoteDraft } | null>(null);

  const editor = useMemo((): AnnotationEditor => {
    function openDraft(draft: NoteDraft) {
      setNoteRequest((previous) => ({ key: (previous?.key ?? 0) + 1, draft }));
      setOpenSheet('note');
    }
    return {
      resumeDraft: openDraft,
      addNote: (target) => openDraft({ storyId, versionId, noteId: null, target, body: '' }),
      editNote: (note) =>
        openDraft({
          storyId,
          versionId,
          noteId: note.id,
          target: getNoteTarget(note),
          body: note.body,
          baseBody: note.body,
        }),
      editHighlight(id) {
        setHighlightId(id);
        setOpenSheet('highlight');
      },
    };
  }, [storyId, versionId]);

  const sheetProps = {
    annotations,
    onClose: () => setOpenSheet(null),
    onClosed: openSheet === null ? onClosed : undefined,
  };
  return (
    <AnnotationEditorContext value={editor}>
      {children}
      <HighlightSheet
        {...sheetProps}
        isOpen={openSheet === 'highlight'}
        highlightId={highlightId}
      />
      {noteRequest && (
        <NoteEditorSheet
          key={noteRequest.key}
          {...sheetProps}
          isOpen={openSheet === 'note'}
          draft={noteRequest.draft}
        />
      )}
    </AnnotationEditorContext>
  );
}
