import type { Story } from '@tuckleaf/domain';
import { useRequiredContext } from '@tuckleaf/state/useRequiredContext';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import { AnnotationEditorProvider } from '../annotations/AnnotationEditorProvider';
import {
  AnnotationEditorContext,
  useAnnotationEditor,
  type AnnotationEditor,
} from '../annotations/useAnnotationEditor';

interface EditRequest {
  story: Story;
  openEditor: (editor: AnnotationEditor) => void;
}

const EditRequestContext = createContext<((request: EditRequest) => void) | null>(null);

/**
 * An annotation editor loads all of one story's annotations, so a list of many stories mounts only
 * the editor that a `StoryEditorProxy` in `children` last asked for.
 */
export function NotebookEditorHost({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<EditRequest | null>(null);
  return (
    <EditRequestContext value={setRequest}>
      {children}
      {request && (
        <AnnotationEditorProvider
          key={request.story.id}
          version={{ storyId: request.story.id, versionId: request.story.currentVersionId }}
        >
          <EditorOpener request={request} />
        </AnnotationEditorProvider>
      )}
    </EditRequestContext>
  );
}

function EditorOpener({ request }: { request: EditRequest }) {
  const editor = useAnnotationEditor();
  useEffect(() => request.openEditor(editor), [request, editor]);
  return null;
}

/** Gives `children` an annotation editor for `story` that forwards each call to the host. */
export function StoryEditorProxy({ story, children }: { story: Story; children: ReactNode }) {
  const setRequest = useRequiredContext(EditRequestContext, 'EditRequestContext');
  const proxy = useMemo((): AnnotationEditor => {
    const forwardCall = (openEditor: EditRequest['openEditor']) =>
      setRequest({ story, openEditor });
    return {
      addNote: (target) => forwardCall((editor) => editor.addNote(target)),
      editNote: (note) => forwardCall((editor) => editor.editNote(note)),
      resumeDraft: (draft) => forwardCall((editor) => editor.resumeDraft(draft)),
      editHighlight: (highlightId) => forwardCall((editor) => editor.editHighlight(highlightId)),
    };
  }, [story, setRequest]);
  return <AnnotationEditorContext value={proxy}>{children}</AnnotationEditorContext>;
}
