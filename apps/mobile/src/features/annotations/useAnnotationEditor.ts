import type { Note } from '@tuckleaf/domain';
import type { NoteTarget } from '@tuckleaf/domain/reading';
import type { NoteDraft } from '@tuckleaf/state/annotations/useNoteDrafts';
import { useRequiredContext } from '@tuckleaf/state/useRequiredContext';
import { createContext } from 'react';

/** Opens the sheets that edit one story's annotations. */
export interface AnnotationEditor {
  addNote(target: NoteTarget): void;
  editNote(note: Note): void;
  resumeDraft(draft: NoteDraft): void;
  editHighlight(highlightId: string): void;
}

export const AnnotationEditorContext = createContext<AnnotationEditor | null>(null);

export function useAnnotationEditor(): AnnotationEditor {
  return useRequiredContext(AnnotationEditorContext, 'AnnotationEditorContext');
}
