import { zodResolver } from '@hookform/resolvers/zod';
import { writeNoteFromVersion } from '@tuckleaf/core/annotations';
import { noteBodySchema } from '@tuckleaf/domain/reading';
import { useDraftStore, type NoteDraft } from '@tuckleaf/state/annotations/useNoteDrafts';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useAnnotationDeletion } from './useAnnotationDeletion';

const resolver = zodResolver(z.object({ body: noteBodySchema }));

/** The note editor's form. Changed text is kept as a draft until it is saved. */
export function useNoteForm(request: NoteDraft, closeEditor: () => void) {
  const { findDraft, saveDraft, removeDraft } = useDraftStore();
  const [draft] = useState(() => findDraft(request) ?? request);
  const deleteAnnotation = useAnnotationDeletion(draft.storyId);
  const { control, handleSubmit } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { body: draft.body },
  });
  const { field, fieldState } = useController({ control, name: 'body' });
  const isChanged = (body: string) => body.trim() !== '' && body !== draft.baseBody;

  const write = useLocalMutation(
    (core, body: string) => writeNoteFromVersion(core, draft, { ...draft, body }),
    {
      onSuccess() {
        removeDraft(draft);
        closeEditor();
      },
    },
  );

  function discardDraft() {
    removeDraft(draft);
    closeEditor();
    if (!isChanged(field.value)) return;
    const restoreDraft = () => saveDraft({ ...draft, body: field.value });
    showToast({ message: 'Draft discarded', action: { label: 'Undo', onPress: restoreDraft } });
  }

  return {
    body: field.value,
    error: fieldState.error?.message,
    hasDraft: isChanged(field.value),
    isSaving: write.isPending || write.isSuccess,
    changeBody(body: string) {
      field.onChange(body);
      if (isChanged(body)) saveDraft({ ...draft, body });
      else removeDraft(draft);
    },
    saveNote: () => void handleSubmit(({ body }) => write.mutate(body))(),
    discardDraft,
    deleteNote(noteId: string) {
      discardDraft();
      deleteAnnotation({ noteId });
    },
  };
}
