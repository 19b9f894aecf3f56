import { writeNote } from '@tuckleaf/core/annotations';
import { noteBodySchema } from '@tuckleaf/domain/reading';
import { describeNoteTarget } from '@tuckleaf/state/annotations/annotation-text';
import {
  getDraftKey,
  useDraftStore,
  useStoryDrafts,
  type NoteDraft,
} from '@tuckleaf/state/annotations/useNoteDrafts';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';
import { Button, TextArea } from '@tuckleaf/web-ui';
import { useState, type KeyboardEvent, type ReactNode } from 'react';
import { flushSync } from 'react-dom';

import { useDiscardDraft } from './useDiscardDraft';

interface NoteEditorProps {
  /** The note as it is stored. A new note has no `noteId` and an empty `body`. */
  saved: NoteDraft;
  renderClosed?: (openEditor: () => void) => ReactNode;
}

/** Every keystroke is stored as a draft, and the editor stays open for as long as one exists. */
export function NoteEditor({ saved, renderClosed }: NoteEditorProps) {
  const { saveDraft, removeDraft } = useDraftStore();
  const discardDraft = useDiscardDraft();
  const storedDraft = useStoryDrafts(saved.storyId).find(
    (other) => getDraftKey(other) === getDraftKey(saved),
  );
  const draft = storedDraft ?? { ...saved, baseBody: saved.body };
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [container, setContainer] = useState<HTMLDivElement | null>(null);

  function switchMode(shouldOpen: boolean) {
    flushSync(() => {
      setIsOpen(shouldOpen);
      setErrorMessage(undefined);
      if (!shouldOpen) removeDraft(saved);
    });
    container?.querySelector<HTMLElement>('textarea, button')?.focus();
  }

  const write = useLocalMutation((core, input: NoteDraft) => writeNote(core, input), {
    onSuccess: () => switchMode(false),
  });

  function changeBody(body: string) {
    setIsOpen(true);
    setErrorMessage(undefined);
    if (body === saved.body) removeDraft(saved);
    else saveDraft({ ...draft, body });
  }

  function saveNote() {
    const { error } = noteBodySchema.safeParse(draft.body);
    setErrorMessage(error?.issues[0]?.message);
    if (!error && !write.isPending) write.mutate(draft);
  }

  function cancelEdit() {
    if (storedDraft) discardDraft(storedDraft);
    switchMode(false);
  }

  function handleKeyDown(event: KeyboardEvent) {
    if (event.nativeEvent.isComposing) return;
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) saveNote();
    if (event.key === 'Escape') cancelEdit();
  }

  if (!isOpen && !storedDraft) {
    return renderClosed && <div ref={setContainer}>{renderClosed(() => switchMode(true))}</div>;
  }
  return (
    <div ref={setContainer} className="stack">
      <TextArea
        label={describeNoteTarget(saved.target)}
        rows={5}
        dir="auto"
        value={draft.body}
        error={errorMessage}
        readOnly={write.isPending}
        onChange={(event) => changeBody(event.target.value)}
        onKeyDown={handleKeyDown}
      />
      <div className="cluster">
        <Button size="compact" isBusy={write.isPending} onClick={saveNote}>
          Save note
        </Button>
        <Button size="compact" variant="secondary" onClick={cancelEdit}>
          Cancel
        </Button>
      </div>
    </div>
  );
}
