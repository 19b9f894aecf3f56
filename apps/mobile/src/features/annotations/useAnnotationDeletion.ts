import {
  deleteHighlight,
  deleteNote,
  restoreAnnotationsFromVersion,
} from '@tuckleaf/core/annotations';
import { findCurrentVersion } from '@tuckleaf/core/versions';
import type { Annotations } from '@tuckleaf/domain/reading';
import { showErrorToast } from '@tuckleaf/state/query-client';
import { showToast } from '@tuckleaf/state/toast-store';
import { useLocalMutation } from '@tuckleaf/state/useLocalMutation';

type DeletionRequest = { highlightId: string } | { noteId: string };

function describeDeletion({ highlights, notes }: Annotations): string {
  if (highlights.length === 0) return 'Note deleted';
  return notes.length === 0 ? 'Highlight deleted' : 'Highlight and note deleted';
}

/** Returns a function that deletes a highlight or a note, and offers Undo. */
export function useAnnotationDeletion(storyId: string): (request: DeletionRequest) => void {
  const deletion = useLocalMutation(async (core, request: DeletionRequest) => {
    const [version, deleted] = await Promise.all([
      findCurrentVersion(core.database, storyId),
      'noteId' in request
        ? deleteNote(core, request.noteId)
        : deleteHighlight(core, request.highlightId),
    ]);
    const source = { storyId, versionId: version?.id ?? null };
    const undoDeletion = () =>
      void restoreAnnotationsFromVersion(core, source, deleted).catch(showErrorToast);
    showToast({
      message: describeDeletion(deleted),
      action: { label: 'Undo', onPress: undoDeletion },
    });
  });
  return deletion.mutate;
}
